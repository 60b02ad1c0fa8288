import { formatMoment } from '../../utils/dates.js';

/** How a ReportSend is shown: `{ label, icon, tone, note, canRetry }`. */
export function sendLook({ status, error, isUnsent, sentAt }, isOnline) {
    if (status === 'failed') {
        return { label: 'Failed', icon: 'alert-circle', tone: 'danger', note: error, canRetry: true };
    }
    if (status === 'sent') {
        return error
            ? { label: 'Partly sent', icon: 'warning', tone: 'warning', note: error, canRetry: true }
            : { label: 'Sent', icon: 'checkmark-circle', tone: 'success', note: formatMoment(sentAt) };
    }
    const queued = { label: 'Queued', icon: 'time', tone: 'brand' };
    if (isUnsent && !isOnline) return { ...queued, icon: 'cloud-offline', note: 'Will process when online' };
    return error
        ? { ...queued, tone: 'warning', note: `${error} Tallybay keeps trying.` }
        : { ...queued, note: 'On its way' };
}
