import { randomUUID } from 'node:crypto';
import { createApiClient } from '@tallybay/app/services/apiClient.js';
import { openStore } from '@tallybay/app/store/openStore.js';
import { receiptBody } from '../fixtures/receipts.js';
import { memoryStorage } from './memoryStorage.js';

/** The app's real store, for a signed-in test client. It syncs only when the test says so. */
export async function openPhoneStore({ url }, client, { storage = memoryStorage(), adapter, ...rest } = {}) {
    client.userId ??= (await client.get('/me')).user.id;
    return openStore({
        storage,
        api: createApiClient({ apiUrl: url, token: client.token, adapter }),
        newId: randomUUID,
        userId: client.userId,
        businessId: client.business.id,
        reportCrash: (error) => Promise.reject(error),
        ...rest,
    });
}

/** A store with no server behind it. */
export const openLoneStore = (options) =>
    openPhoneStore({ url: 'http://127.0.0.1' }, { userId: 'user', business: { id: 'business' } }, options);

/** Sends all that waits and pulls until nothing is left. */
export async function syncFully({ exchange }) {
    while (
        (await exchange.sendStep()) ||
        (await exchange.pull()) ||
        (await exchange.completeOne()) ||
        (await exchange.sendStep())
    );
}

/** Starts receiving a typed invoice, and gives its delivery. */
export async function receiveOnPhone(store, lines, fields) {
    const { id, source, status, ...invoice } = receiptBody(lines, fields);
    const receiptId = await store.startDraft({ source });
    await store.startReceiving(receiptId, invoice);
    return store.delivery(receiptId);
}

export async function countsOnPhone(store, receiptId) {
    await store.load(receiptId);
    return store.delivery(receiptId).lines.map((line) => line.receivedQty);
}
