CREATE TABLE report_sends (
    business_id uuid NOT NULL,
    id uuid NOT NULL,
    receipt_id uuid NOT NULL,
    recipients text[] NOT NULL,
    delivered_to text[] NOT NULL DEFAULT '{}',
    status text NOT NULL CHECK (status IN ('queued', 'sent', 'failed')),
    error text,
    requested_by uuid,
    requested_at timestamptz NOT NULL,
    sent_at timestamptz,
    revision integer NOT NULL DEFAULT 1,
    PRIMARY KEY (business_id, id),
    FOREIGN KEY (business_id, receipt_id) REFERENCES receipts ON DELETE CASCADE
);
CREATE INDEX ON report_sends (business_id, receipt_id);
CREATE TRIGGER revise BEFORE UPDATE ON report_sends FOR EACH ROW EXECUTE FUNCTION next_revision();

-- A business has one import at a time. Its file is dropped when the import ends.
CREATE TABLE product_imports (
    business_id uuid PRIMARY KEY REFERENCES businesses ON DELETE CASCADE,
    id uuid NOT NULL,
    status text NOT NULL CHECK (status IN ('previewed', 'importing', 'done', 'failed')),
    progress double precision NOT NULL,
    file bytea
);
