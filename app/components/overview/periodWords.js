import dayjs from 'dayjs';
import { formatDay } from '../../utils/dates.js';

/** "30 days", "December 2026" or "2026" */
export function periodName(period) {
    if (/^\d{4}-/.test(period)) return dayjs(period).format('MMMM YYYY');
    return period.replace('-', ' ');
}

/** "4 – 10 Jan 2027", or the month's name for a whole one. */
export function formatSpan({ firstDay, lastDay }) {
    const [first, last] = [dayjs(firstDay), dayjs(lastDay)];
    if (firstDay === lastDay) return first.format('ddd D MMM YYYY');
    if (last.diff(first, 'month') > 3) return `${first.format('MMM YYYY')} – ${last.format('MMM YYYY')}`;
    if (!first.isSame(last, 'month')) return `${first.format('D MMM')} – ${formatDay(last)}`;
    const isWhole = first.date() === 1 && last.date() === last.daysInMonth();
    return isWhole ? first.format('MMMM YYYY') : `${first.date()} – ${formatDay(last)}`;
}

/** The per cent of deliveries with nothing short. It reads 100 only if none was. */
export const shareComplete = ({ deliveries, short }) =>
    Math.min(Math.round((100 * (deliveries - short)) / deliveries), short ? 99 : 100);
