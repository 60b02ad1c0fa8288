/** Notes that an act is being done. False if it was done before, so that a repeat changes nothing. */
export async function claimAct(books, id) {
    const claimed = await books.sql(
        `WITH claimed AS (INSERT INTO acts VALUES ($businessId, $id) ON CONFLICT DO NOTHING RETURNING id)
        SELECT id FROM claimed`,
        { id },
    );
    return claimed.length > 0;
}
