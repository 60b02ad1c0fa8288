import dayjs from 'dayjs';
import relativeTime from 'dayjs/plugin/relativeTime.js';

dayjs.extend(relativeTime);

/** "8 Jan 2027" */
export const formatDay = (when) => dayjs(when).format('D MMM YYYY');

/** "14:05" */
export const formatTime = (when) => dayjs(when).format('HH:mm');

/** "Today", "Yesterday", "8 Jan", and the year too when it is not this one. */
export function formatRecentDay(when, now = new Date()) {
    const day = dayjs(when);
    if (day.isSame(now, 'day')) return 'Today';
    if (day.add(1, 'day').isSame(now, 'day')) return 'Yesterday';
    return day.isSame(now, 'year') ? day.format('D MMM') : formatDay(day);
}

/** "Today, 14:05" */
export const formatMoment = (when, now) => `${formatRecentDay(when, now)}, ${formatTime(when)}`;

/** "5 minutes ago". Another phone's clock may run ahead, so the future reads "just now". */
export function formatAge(when, now = new Date()) {
    return dayjs(now).diff(when, 'minute') < 1 ? 'just now' : dayjs(when).from(now);
}
