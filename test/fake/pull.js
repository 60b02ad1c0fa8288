import { once } from 'node:events';
import { invalid } from './refusals.js';
import { shownEvent } from './scans.js';

/** A first copy holds the receipts' headers, and a later pull each changed receipt with its changed parts. */
async function pull({ shop, query: { since = '', wait } }) {
    if (!/^(\d+\.\d+)?$/.test(since)) throw invalid('Not a cursor from this server');
    if (Number(wait) && since === shop.position) {
        await once(shop, 'change', { signal: AbortSignal.timeout(wait * 1000) }).catch(() => {});
    }

    const seen = parseInt(since, 10);
    const wanted = (records) =>
        records.filter(({ revision, removed }) => (since ? revision > seen : !removed));
    const withParts = (receipt) => ({
        ...receipt,
        isNew: receipt.firstRevision > seen,
        lines: wanted(shop.partsOf('lines', receipt)),
        events: wanted(shop.partsOf('events', receipt)).map(shownEvent),
        reports: wanted(shop.partsOf('reports', receipt)),
    });
    return {
        receipts: since ? wanted(shop.receipts).map(withParts) : wanted(shop.receipts),
        suppliers: wanted(shop.suppliers),
        products: wanted(shop.products),
        boxLinks: wanted(shop.boxLinks),
        profileChanged: shop.members.some(({ revision }) => revision > seen),
        cursor: shop.position,
        more: false,
    };
}

export const pullRoutes = { 'GET /receipts': { handle: pull } };
