import { pick } from '../http/replies.js';
import { ATTENTION_SQL, linesIn, OUTCOME_SQL, SHORT_LINE_SQL } from '../receipts/search.js';
import { CLOSED_IN_PERIOD, resolvePeriod } from './period.js';

const RANKED = 20;

const RECEIPTS = 'receipts WHERE business_id = $businessId AND NOT removed';
const IN_PERIOD = `${RECEIPTS} AND ${CLOSED_IN_PERIOD}`;
const COUNTS = `count(*)::int AS deliveries, count(*) FILTER (WHERE ${OUTCOME_SQL.short})::int AS short`;

const TREND = `
    WITH steps AS (
        SELECT start, greatest(start::date, $firstDay::date) AS first,
            least((start + one)::date - 1, $lastDay::date) AS last
        FROM CAST('1 ' || $step::text AS interval) AS one,
            generate_series(date_trunc($step, $firstDay::date::timestamp), $lastDay::date::timestamp, one) AS start
    ), counted AS (
        SELECT date_trunc($step, closed_at AT TIME ZONE $timeZone) AS start, ${COUNTS}
        FROM ${IN_PERIOD} GROUP BY 1
    )
    SELECT first::text AS "firstDay", last::text AS "lastDay",
        first::timestamp AT TIME ZONE $timeZone AS "closedFrom",
        (last + 1)::timestamp AT TIME ZONE $timeZone AS "closedBefore",
        coalesce(deliveries, 0) AS deliveries, coalesce(short, 0) AS short
    FROM steps LEFT JOIN counted USING (start) ORDER BY start`;

const EARLIER = `SELECT ${COUNTS} FROM ${RECEIPTS} AND closed_at >= $earlierFrom AND closed_at < $closedFrom`;

const SUPPLIERS = `
    SELECT supplier_id AS id, ${COUNTS}, sum(${linesIn('missing', 'partial')})::int AS "shortLines",
        (SELECT name FROM suppliers WHERE business_id = $businessId AND id = supplier_id)
    FROM ${IN_PERIOD} GROUP BY supplier_id HAVING bool_or(${OUTCOME_SQL.short})
    ORDER BY short DESC, "shortLines" DESC, name LIMIT ${RANKED}`;

const PRODUCTS = `
    WITH counted AS (
        SELECT product_id AS id, count(*)::int AS short
        FROM (SELECT id FROM ${IN_PERIOD} AND ${OUTCOME_SQL.short}) AS receipt,
            LATERAL (SELECT DISTINCT product_id FROM receipt_lines
                WHERE business_id = $businessId AND receipt_id = receipt.id AND ${SHORT_LINE_SQL}) AS line
        GROUP BY product_id ORDER BY short DESC, product_id LIMIT ${RANKED}
    )
    SELECT id, code, description, short
    FROM counted JOIN products USING (id) WHERE business_id = $businessId ORDER BY short DESC, description`;

// A failed send or a late change waits for a manager however old its receipt is.
const ATTENTION = `SELECT
    (SELECT count(*)::int FROM ${IN_PERIOD} AND ${ATTENTION_SQL.unreported}) AS unreported,
    (SELECT count(*)::int FROM ${RECEIPTS} AND ${ATTENTION_SQL.failedSend}) AS "failedSend",
    (SELECT count(*)::int FROM ${RECEIPTS} AND ${ATTENTION_SQL.changedAfterClosing}) AS "changedAfterClosing"`;

export async function showOverview(call) {
    const { books, query } = call;
    const period = await resolvePeriod(call, query.period);
    const rows = (sql) => books.sql(sql, period);
    const row = async (sql) => (await rows(sql))[0];
    return {
        period: query.period,
        ...pick(period, ['firstDay', 'lastDay', 'closedFrom', 'closedBefore', 'step']),
        ...(await row(`SELECT ${COUNTS} FROM ${IN_PERIOD}`)),
        earlier: await row(EARLIER),
        trend: await rows(TREND),
        suppliers: await rows(SUPPLIERS),
        products: await rows(PRODUCTS),
        attention: await row(ATTENTION),
    };
}
