-- Phones keep the copy of a record with the highest revision, in whatever order copies reach them.
CREATE FUNCTION next_revision() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    NEW.revision = OLD.revision + 1;
    RETURN NEW;
END $$;

CREATE TABLE change_counters (
    business_id uuid PRIMARY KEY REFERENCES businesses ON DELETE CASCADE,
    seq bigint NOT NULL,
    mark integer NOT NULL
);

CREATE FUNCTION start_counter() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO change_counters VALUES (NEW.id, 0, 0);
    RETURN NULL;
END $$;

CREATE TRIGGER start_counter AFTER INSERT ON businesses FOR EACH ROW EXECUTE FUNCTION start_counter();

CREATE SEQUENCE unnumbered_changes INCREMENT -1;

-- It hangs from the counter, so that an upload of scans never waits for the business's row.
CREATE TABLE changes (
    business_id uuid NOT NULL REFERENCES change_counters ON DELETE CASCADE,
    seq bigint NOT NULL DEFAULT nextval('unnumbered_changes'),
    mark integer NOT NULL,
    weight integer NOT NULL,
    touched jsonb NOT NULL,
    PRIMARY KEY (business_id, seq)
);

-- A change gets its number as it commits, under its business's counter, so numbers follow the order of
-- commits and the counter is never held while the database waits for the server.
CREATE FUNCTION number_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    WITH counted AS (
        UPDATE change_counters SET seq = seq + 1, mark = NEW.mark WHERE business_id = NEW.business_id RETURNING seq
    )
    UPDATE changes SET seq = counted.seq FROM counted WHERE business_id = NEW.business_id AND changes.seq = NEW.seq;
    PERFORM pg_notify('tallybay_changes', NEW.business_id::text);
    RETURN NULL;
END $$;

CREATE CONSTRAINT TRIGGER number AFTER INSERT ON changes DEFERRABLE INITIALLY DEFERRED
    FOR EACH ROW EXECUTE FUNCTION number_change();

CREATE TABLE acts (
    business_id uuid NOT NULL REFERENCES businesses ON DELETE CASCADE,
    id uuid NOT NULL,
    PRIMARY KEY (business_id, id)
);
