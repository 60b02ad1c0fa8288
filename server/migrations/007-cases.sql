-- How many of an event's units made a case when it was counted, so that it keeps its worth if its line changes.
ALTER TABLE scan_events ADD per_case integer;

-- By supplier, what people said that one billed unit of the product holds.
ALTER TABLE products ADD packings jsonb;
