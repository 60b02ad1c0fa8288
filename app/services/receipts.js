import { answerOf } from './apiClient.js';

// Less than a call's timeout, so that a quiet wait is not taken for a lost connection.
const LONG_POLL_SECONDS = 10;

export const pullChanges = (api, { since, acknowledged = [], wait, signal }) =>
    answerOf(
        api.get('/receipts', {
            params: {
                since: since ?? '',
                history: 'recent',
                acknowledged: acknowledged.join(',') || undefined,
                wait: wait ? LONG_POLL_SECONDS : undefined,
            },
            signal,
        }),
    );

export const searchReceipts = (api, params) => answerOf(api.get('/receipt-history', { params }));

/** A receipt with its lines, reports, products and every event. */
export async function fetchWholeReceipt(api, id) {
    const receipt = await answerOf(api.get(`/receipts/${id}`));
    let events = [];
    while (events.length < receipt.eventCount) {
        const page = await answerOf(
            api.get(`/receipts/${id}/scan-events`, { params: { after: events.length } }),
        );
        events = events.concat(page.events);
        if (!page.more) break;
    }
    return { ...receipt, events };
}

export const fetchInvoicePage = async (api, id, number) =>
    new Uint8Array(
        await answerOf(
            api.get(`/receipts/${id}/pages/${number}`, { responseType: 'arraybuffer', timeout: 60_000 }),
        ),
    );
