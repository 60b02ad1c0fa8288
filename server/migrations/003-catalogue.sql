CREATE TABLE suppliers (
    business_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
    id uuid NOT NULL,
    name text NOT NULL,
    name_key text NOT NULL,
    vat_number text,
    vat_key text NOT NULL,
    email text,
    merged_into uuid,
    removed boolean NOT NULL DEFAULT false,
    revision integer NOT NULL DEFAULT 1,
    PRIMARY KEY (business_id, id)
);
CREATE INDEX ON suppliers (business_id, name_key);
CREATE INDEX ON suppliers (business_id, vat_key);
CREATE TRIGGER revise BEFORE UPDATE ON suppliers FOR EACH ROW EXECUTE FUNCTION next_revision();

CREATE TABLE products (
    business_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
    id uuid NOT NULL,
    supplier_id uuid,
    code text NOT NULL,
    description text NOT NULL,
    unit text NOT NULL,
    pack_size integer,
    barcodes text[] NOT NULL DEFAULT '{}',
    misreadings jsonb NOT NULL DEFAULT '[]',
    is_listed boolean NOT NULL DEFAULT false,
    merged_into uuid,
    removed boolean NOT NULL DEFAULT false,
    revision integer NOT NULL DEFAULT 1,
    PRIMARY KEY (business_id, id)
);
CREATE TRIGGER revise BEFORE UPDATE ON products FOR EACH ROW EXECUTE FUNCTION next_revision();

CREATE TABLE product_keys (
    business_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
    key text COLLATE "C" NOT NULL,
    product_id uuid NOT NULL,
    PRIMARY KEY (business_id, key, product_id)
);
CREATE INDEX ON product_keys (business_id, product_id);

CREATE TABLE box_links (
    business_id uuid NOT NULL,
    id uuid NOT NULL,
    box_barcode text NOT NULL,
    box_key text COLLATE "C" NOT NULL,
    product_id uuid NOT NULL,
    pieces_per_box integer NOT NULL CHECK (pieces_per_box BETWEEN 2 AND 9999),
    created_by uuid,
    created_at timestamptz NOT NULL,
    removed boolean NOT NULL DEFAULT false,
    revision integer NOT NULL DEFAULT 1,
    PRIMARY KEY (business_id, id),
    FOREIGN KEY (business_id, product_id) REFERENCES products ON DELETE CASCADE
);
CREATE UNIQUE INDEX ON box_links (business_id, box_key) WHERE NOT removed;
CREATE INDEX ON box_links (business_id, product_id);
CREATE TRIGGER revise BEFORE UPDATE ON box_links FOR EACH ROW EXECUTE FUNCTION next_revision();
