const MINUTE = 60_000;
const YEAR = 365 * 24 * 60 * MINUTE;

/**
 * Turns a time on the caller's clock into ours. `Sent-At` says what that clock showed when the request
 * left, so a phone that is set wrong still files its work under the right day.
 */
export function phoneClock(sentAt, now) {
    const drift = now - new Date(sentAt);
    const shift = Math.abs(drift) > 2 * MINUTE ? drift : 0;
    return (moment) => {
        const time = new Date(moment).getTime() + shift;
        return time <= now.getTime() && time > now - 10 * YEAR ? new Date(time) : now;
    };
}
