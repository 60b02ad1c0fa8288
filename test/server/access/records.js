import { randomInt, randomUUID } from 'node:crypto';
import { previewList } from '../../fixtures/deliveries.js';
import { closeReceipt, createReceipt, ean, scanEvent, sendScans } from '../../fixtures/receipts.js';
import { addReceiver } from '../../support/client.js';
import { memberOf } from '../../support/team.js';

const anyBarcode = () => ean(randomInt(1e9));

const newReceipt = ({ manager, mark }, fields) =>
    createReceipt(manager, [{ description: `${mark} oil`, barcode: anyBarcode() }], {
        supplierName: `${mark} ${randomUUID()}`,
        ...fields,
    });

/** How each kind of record is made in a shop. Every text carries the shop's `mark`, so a leak shows. */
const MAKERS = {
    receipt: (shop) => newReceipt(shop),
    draft: (shop) => newReceipt(shop, { status: 'draft', source: 'pdf' }),
    line: async (_shop, get) => (await get('receipt')).lines[0],
    product: async (_shop, get) => ({ id: (await get('line')).productId }),
    supplier: async (_shop, get) => ({ id: (await get('receipt')).supplierId }),
    closedReceipt: async (shop) => closeReceipt(shop.manager, await newReceipt(shop)),
    user: ({ manager }) => ({ id: manager.userId }),
    business: ({ manager }) => manager.business,
    productImport: ({ manager, mark }) =>
        previewList(manager, `Description,Barcode\n${mark} tea,${anyBarcode()}`),

    member: async ({ server, manager }) => memberOf(await addReceiver(server, await manager.get('/me'))),

    async scan({ author }, get) {
        const event = scanEvent(await get('line'));
        await sendScans(author, await get('receipt'), [event]);
        return event;
    },

    boxLink: async ({ author }, get) =>
        author.post('/box-links', {
            boxBarcode: anyBarcode(),
            productId: (await get('product')).id,
            piecesPerBox: 6,
        }),

    report: async ({ manager, mark }, get) =>
        manager.post(`/receipts/${(await get('receipt')).id}/reports`, {
            id: randomUUID(),
            recipients: [`${mark}@example.com`],
        }),

    async receiptWithPages({ server, manager, mark }, get) {
        const receipt = await get('receipt');
        await server.sql(
            `WITH page AS (INSERT INTO invoice_pages VALUES ($1, $2, 0, $3))
            INSERT INTO invoice_files VALUES ($1, $2, 0, 'image/jpeg', $3)`,
            [manager.business.id, receipt.id, Buffer.from(mark)],
        );
        return receipt;
    },
};

/** Gives `get(kind)`, which makes a record on first use. Scans and box links are made by `author`. */
export function freshRecords(shop, author = shop.manager) {
    const made = {};
    const get = (kind) => (made[kind] ??= MAKERS[kind]({ ...shop, author }, get));
    return get;
}
