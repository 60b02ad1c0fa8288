import ipaddr from 'ipaddr.js';
import { RateLimiterPostgres } from 'rate-limiter-flexible';
import { hashOf } from '../accounts/secrets.js';
import { ApiError } from './errors.js';

export const MINUTE = 60;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** The subject that stands for a client. One IPv6 line owns a whole /64, so that counts as one. */
export function clientOf(ip) {
    if (!ipaddr.isValid(ip)) return ip;
    const address = ipaddr.process(ip);
    return address.kind() === 'ipv6' ? address.parts.slice(0, 4).join(':') : address.toString();
}

function tooMany({ message }, { msBeforeNext }) {
    const seconds = Math.max(1, Math.ceil(msBeforeNext / 1000));
    const wait =
        seconds > HOUR ? [Math.ceil(seconds / HOUR), 'hour'] : [Math.ceil(seconds / MINUTE), 'minute'];
    const when = new Intl.RelativeTimeFormat('en-GB').format(...wait);
    return new ApiError(429, 'too_many_requests', message.replace('{when}', when), {
        'Retry-After': seconds,
    });
}

/** Drops every count of a subject, in the given transaction. */
export const forgetLimits = ({ sql }, subject) =>
    sql('DELETE FROM rate_limits WHERE right(key, length($hash)) = $hash', { hash: hashOf(subject) });

/**
 * Counts in PostgreSQL, so a limit holds across processes, and under a hash, so the table holds no address.
 * A rule is `{ name, points, seconds, message }`, where "{when}" in the message becomes "in 5 minutes".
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

    async function spend(rule, subject) {
        try {
            await limiter(rule).consume(hashOf(subject));
        } catch (refusal) {
            throw refusal instanceof Error ? refusal : tooMany(rule, refusal);
        }
    }

    const refund = (rule, subject) => limiter(rule).reward(hashOf(subject));

    /**
     * Runs `attempt`, and counts it only if it fails with one of the rule's `wrongCodes`. It is paid for first
     * and refunded after, so that parallel guesses cannot slip by.
     */
    async function guess(rule, subject, attempt) {
        const result = await spend(rule, subject)
            .then(attempt)
            .catch(async (failure) => {
                if (failure instanceof ApiError && !rule.wrongCodes.includes(failure.code)) {
                    await refund(rule, subject);
                }
                throw failure;
            });
        await refund(rule, subject);
        return result;
    }

    return { spend, refund, guess, forget: (rule, subject) => limiter(rule).delete(hashOf(subject)) };
}
