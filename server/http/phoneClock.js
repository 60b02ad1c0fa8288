const MINUTE = 60_000;
const YEAR = 365 * 24 * 60 * MINUTE;

/**
 * Turns a time on the caller's clock into ours. `Sent-At` says what that clock showed when the request
 * left, so a phone that is set wrong still files its work under the right day.
 */
export function phoneClock(sentAt, now) {
    const drift = now - new Date(sentAt);
    const shift = Math.abs(drift) > 2 * MINUTE ? drift : 0;
    const latest = now.getTime();
    return (moment) => {
        const time = Date.parse(moment) + shift;
        return time <= latest && time > latest - 10 * YEAR ? new Date(time) : now;
    };
}
