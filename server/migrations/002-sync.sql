-- Phones keep the copy of a record with the highest revision, in whatever order copies reach them.
CREATE FUNCTION next_revision() RETURNS trigger LANGUAGE plpgsql AS '
BEGIN
    NEW.revision = OLD.revision + 1;
    RETURN NEW;
END';

-- Its row stays locked until commit, so a business's changes commit in the order of their numbers.
CREATE TABLE change_counters (
    business_id uuid PRIMARY KEY REFERENCES businesses ON DELETE CASCADE,
    seq bigint NOT NULL,
    mark integer NOT NULL
);

-- It hangs from the counter, since whoever holds that must never wait for the business's row.
CREATE TABLE changes (
    business_id uuid NOT NULL REFERENCES change_counters ON DELETE CASCADE,
    seq bigint NOT NULL,
    mark integer NOT NULL,
    weight integer NOT NULL,
    touched jsonb NOT NULL,
    PRIMARY KEY (business_id, seq)
);

CREATE TABLE acts (
    business_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
    id uuid NOT NULL,
    PRIMARY KEY (business_id, id)
);
