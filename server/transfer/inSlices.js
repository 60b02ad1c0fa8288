// Few enough that other requests are served between one slice and the next.
const ROWS_PER_SLICE = 500;

/** The rows of a long query on a business's tables, a slice at a time. The last slice may be empty. */
export async function* inSlices({ books, sql }, query, bind) {
    await books.sql(`DECLARE sliced NO SCROLL CURSOR FOR ${query}`, bind);
    let rows;
    do {
        rows = await sql(`FETCH ${ROWS_PER_SLICE} FROM sliced`);
        yield rows;
    } while (rows.length === ROWS_PER_SLICE);
    await sql('CLOSE sliced');
}
