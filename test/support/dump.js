const rowsAsText = (filter) => `
    SELECT string_agg(
        table_name || query_to_xml(format('SELECT * FROM %I.%I AS t ${filter} ORDER BY t::text', table_schema, table_name, $1::text), true, true, '')::text,
        '' ORDER BY table_name) AS text`;

/** Every row of every table as one text, the job queue's too. `sql` is a test server's. */
export async function dumpDatabase(sql) {
    const [{ text }] = await sql(
        `${rowsAsText('')} FROM information_schema.tables
        WHERE table_type = 'BASE TABLE' AND table_schema NOT IN ('pg_catalog', 'information_schema')`,
        [''],
    );
    return text;
}

/** Every row of one business as one text. */
export async function dumpBusiness(sql, businessId) {
    const [{ text }] = await sql(
        `SELECT (SELECT businesses::text FROM businesses WHERE id::text = $1) || text AS text FROM (
            ${rowsAsText('WHERE business_id = %L')} FROM information_schema.columns
            WHERE table_schema = 'public' AND column_name = 'business_id') AS parts`,
        [businessId],
    );
    return text;
}
