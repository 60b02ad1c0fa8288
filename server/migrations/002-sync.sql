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

-- It hangs from the counter, since whoever holds that must never wait for the business's row.
CREATE TABLE changes (
    business_id uuid NOT NULL REFERENCES change_counters ON DELETE CASCADE,
    seq bigint NOT NULL,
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
        INSERT INTO change_counters AS counter VALUES (NEW.business_id, 1, NEW.mark)
        ON CONFLICT (business_id) DO UPDATE SET seq = counter.seq + 1, mark = excluded.mark
        RETURNING seq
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
