/**
 * SQL that runs `select` once for each id in `list`, as `wanted.id`. It forces one probe of the index for
 * each: given ANY, the planner scans a whole receipt or business that its statistics have not yet seen.
 */
export const forEachId = (list, select) =>
    `SELECT found.* FROM unnest(${list}::uuid[]) AS wanted (id), LATERAL (${select} LIMIT 1) AS found`;
