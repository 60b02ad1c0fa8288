/**
 * Notes that an act is being done. False if it was done before, so that a repeat changes nothing. The same id
 * on another route or record is another act. Release 1.0 noted acts under the id alone.
 */
export async function claimAct(books, route, { actId, params }) {
    const claimed = await books.sql(
        `WITH claimed AS (
            INSERT INTO acts SELECT $businessId, md5($act)::uuid
            WHERE NOT EXISTS (SELECT FROM acts WHERE business_id = $businessId AND id = $actId)
            ON CONFLICT DO NOTHING RETURNING id
        ) SELECT id FROM claimed`,
        { actId, act: [actId, route, ...Object.values(params)].join(' ') },
    );
    return claimed.length > 0;
}
