CREATE TABLE receipts (
    business_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
    id uuid NOT NULL,
    supplier_id uuid,
    supplier_name text NOT NULL DEFAULT '',
    supplier_vat text,
    invoice_number text NOT NULL DEFAULT '',
    invoice_date date,
    invoice_key text,
    duplicate_of uuid,
    search_text text NOT NULL DEFAULT '',
    source text NOT NULL CHECK (source IN ('photo', 'pdf', 'qr', 'manual')),
    source_file_refs text[] NOT NULL DEFAULT '{}',
    extraction_status text NOT NULL CHECK (extraction_status IN ('pending', 'done', 'failed', 'skipped')),
    reading jsonb NOT NULL DEFAULT '{}',
    status text NOT NULL CHECK (status IN ('draft', 'receiving', 'closed')),
    tally jsonb NOT NULL,
    event_count integer NOT NULL DEFAULT 0,
    created_by uuid,
    created_at timestamptz NOT NULL,
    closed_by uuid,
    closed_at timestamptz,
    late_changes integer NOT NULL DEFAULT 0,
    late_changes_seen integer NOT NULL DEFAULT 0,
    removed boolean NOT NULL DEFAULT false,
    revision integer NOT NULL DEFAULT 1,
    PRIMARY KEY (business_id, id)
) WITH (fillfactor = 85);
-- Each has a condition, so that the planner cannot take it for a look-up by id while the table is small.
CREATE INDEX ON receipts (business_id, created_at, id) WHERE NOT removed;
CREATE INDEX ON receipts (business_id, created_at, id) WHERE status <> 'closed' AND NOT removed;
CREATE INDEX ON receipts (business_id, closed_at) WHERE closed_at IS NOT NULL;
CREATE INDEX ON receipts (business_id, invoice_key) WHERE invoice_key IS NOT NULL;
CREATE TRIGGER revise BEFORE UPDATE ON receipts FOR EACH ROW EXECUTE FUNCTION next_revision();

CREATE TABLE receipt_lines (
    business_id uuid NOT NULL,
    receipt_id uuid NOT NULL,
    id uuid NOT NULL,
    position integer NOT NULL,
    product_id uuid,
    code text NOT NULL,
    barcode text,
    description text NOT NULL,
    expected_qty numeric(9, 3) NOT NULL CHECK (expected_qty >= 0),
    received_qty numeric(18, 3) NOT NULL DEFAULT 0 CHECK (received_qty >= 0),
    unit text NOT NULL,
    pack_size integer,
    billed_cases numeric(9, 3),
    confidence double precision NOT NULL DEFAULT 1,
    doubts text[] NOT NULL DEFAULT '{}',
    region jsonb,
    left_out text,
    is_extra boolean NOT NULL DEFAULT false,
    note text,
    merged_into uuid,
    removed boolean NOT NULL DEFAULT false,
    revision integer NOT NULL DEFAULT 1,
    PRIMARY KEY (business_id, receipt_id, id),
    FOREIGN KEY (business_id, receipt_id) REFERENCES receipts ON DELETE CASCADE
) WITH (fillfactor = 85);
CREATE INDEX ON receipt_lines (business_id, product_id) WHERE product_id IS NOT NULL;
-- Phones sum the events themselves, so a new count is no new revision unless it brings the line back.
CREATE TRIGGER revise BEFORE UPDATE ON receipt_lines FOR EACH ROW
    WHEN (OLD.received_qty = NEW.received_qty OR OLD.removed) EXECUTE FUNCTION next_revision();

CREATE TABLE scan_events (
    business_id uuid NOT NULL,
    id uuid NOT NULL,
    receipt_id uuid NOT NULL,
    ordinal integer NOT NULL,
    line_id uuid,
    scanned_code text NOT NULL DEFAULT '',
    qty_added numeric(9, 3) NOT NULL,
    kind text NOT NULL CHECK (kind IN ('unit', 'box', 'manual', 'undo')),
    scan_id uuid,
    undoes uuid,
    typed_qty numeric(9, 3),
    seen uuid[],
    is_balancing boolean NOT NULL DEFAULT false,
    device_id text,
    user_id uuid,
    at timestamptz NOT NULL,
    PRIMARY KEY (business_id, id),
    FOREIGN KEY (business_id, receipt_id) REFERENCES receipts ON DELETE CASCADE
);
-- The condition always holds. It hides this index from look-ups by id, which take it while the table is small.
CREATE UNIQUE INDEX ON scan_events (business_id, receipt_id, ordinal) WHERE receipt_id IS NOT NULL;
CREATE UNIQUE INDEX ON scan_events (business_id, undoes) WHERE undoes IS NOT NULL;

CREATE TABLE invoice_files (
    business_id uuid NOT NULL,
    receipt_id uuid NOT NULL,
    position integer NOT NULL,
    content_type text NOT NULL,
    bytes bytea NOT NULL,
    PRIMARY KEY (business_id, receipt_id, position),
    FOREIGN KEY (business_id, receipt_id) REFERENCES receipts ON DELETE CASCADE
);

CREATE TABLE invoice_pages (
    business_id uuid NOT NULL,
    receipt_id uuid NOT NULL,
    position integer NOT NULL,
    jpeg bytea NOT NULL,
    PRIMARY KEY (business_id, receipt_id, position),
    FOREIGN KEY (business_id, receipt_id) REFERENCES receipts ON DELETE CASCADE
);

-- These are compressed already.
ALTER TABLE invoice_files ALTER bytes SET STORAGE EXTERNAL;
ALTER TABLE invoice_pages ALTER jpeg SET STORAGE EXTERNAL;
