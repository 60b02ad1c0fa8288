import { ROLLING_PERIODS } from '@tallybay/rules';

export const CLOSED_IN_PERIOD = 'closed_at >= $closedFrom AND closed_at < $closedBefore';

function spanOf(period) {
    if (/^\d{4}$/.test(period)) return { first: `${period}-01-01`, unit: 'month', count: 12, step: 'month' };
    if (/^\d{4}-/.test(period)) return { first: `${period}-01`, unit: 'month', count: 1, step: 'day' };
    return { first: null, ...ROLLING_PERIODS[period] };
}

/** A period's first and last day in the business's time zone, and the moments that bound it. */
export async function resolvePeriod({ books, sql, now }, period) {
    const { timeZone } = await books.business();
    const { first, unit, count, step } = spanOf(period);
    const [bounds] = await sql(
        `SELECT start::date::text AS "firstDay", ((start + span)::date - 1)::text AS "lastDay",
            start AT TIME ZONE $timeZone AS "closedFrom",
            (start + span) AT TIME ZONE $timeZone AS "closedBefore",
            (start - span) AT TIME ZONE $timeZone AS "earlierFrom"
        FROM CAST('1 ' || $unit::text AS interval) AS one, CAST(one * $count::int AS interval) AS span,
            coalesce($first::timestamp,
                date_trunc($unit, $now::timestamptz AT TIME ZONE $timeZone) + one - span) AS start`,
        { first, unit, count, now, timeZone },
    );
    return { ...bounds, step, timeZone };
}
