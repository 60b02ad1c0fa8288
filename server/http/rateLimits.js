import { createHash } from 'node:crypto';
import { RateLimiterPostgres } from 'rate-limiter-flexible';
import { ApiError } from './errors.js';

// Hashed, so that the table holds no address.
const keyOf = (subject) => createHash('sha256').update(String(subject)).digest('base64url');

/**
 * Counts in PostgreSQL, so a limit holds across processes. A rule is `{ name, points, seconds, message }`.
 * Spending is outside the request's transaction: a refused request still counts.
 */
export function createRateLimits({ pool }) {
    const limiter = ({ name, points, seconds }) =>
        new RateLimiterPostgres({
            storeClient: pool,
            storeType: 'pool',
            tableName: 'rate_limits',
            tableCreated: true,
            clearExpiredByTimeout: false,
            keyPrefix: name,
            points,
            duration: seconds,
        });

    return {
        async spend(rule, subject, points = 1) {
            try {
                await limiter(rule).consume(keyOf(subject), points);
            } catch (refusal) {
                if (refusal instanceof Error) throw refusal;
                const headers = { 'Retry-After': Math.ceil(refusal.msBeforeNext / 1000) };
                throw new ApiError(429, 'too_many_requests', rule.message, headers);
            }
        },

        forget: (rule, subject) => limiter(rule).delete(keyOf(subject)),
    };
}
