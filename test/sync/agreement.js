import assert from 'node:assert/strict';
import { addQuantities, barcodeKey, companyKey, tallyLines } from '@tallybay/rules';

const only = (names) => (record) =>
    Object.fromEntries(names.split(' ').map((name) => [name, record[name] ?? null]));
const byId = (records) => records.toSorted((a, b) => a.id.localeCompare(b.id));

const receiptFacts = only(
    'id status supplierId supplierName invoiceNumber tally changedAfterClosing closedBy',
);
const lineFacts = only('id productId code description expectedQty receivedQty unit isExtra note');
const eventFacts = only('id qtyAdded kind');
const CATALOGUE = {
    suppliers: ['/suppliers', only('id name')],
    products: ['/products', only('id code barcodes')],
    boxLinks: ['/box-links', only('id boxBarcode productId piecesPerBox')],
};

export async function serverFacts(client) {
    const facts = { receipts: [] };
    for (const { id } of byId((await client.get('/receipt-history')).receipts)) {
        const receipt = await client.get(`/receipts/${id}`);
        const { events } = await client.get(`/receipts/${id}/scan-events`);
        const lines = receipt.lines.map((line) => ({
            ...lineFacts(line),
            events: events.filter(({ lineId }) => lineId === line.id).map(eventFacts),
        }));
        facts.receipts.push({ ...receiptFacts(receipt), lines });
    }
    for (const [kind, [path, shown]] of Object.entries(CATALOGUE)) {
        facts[kind] = byId((await client.get(path))[kind]).map(shown);
    }
    return facts;
}

export async function phoneFacts(store) {
    await store.loadCatalogue();
    const facts = { receipts: [] };
    for (const { id } of byId(store.receipts())) {
        await store.load(id);
        const { receipt, lines, ledger } = store.delivery(id);
        const withEvents = (line) => ({
            ...lineFacts(line),
            events: ledger.history(line.id).toReversed().map(eventFacts),
        });
        facts.receipts.push({ ...receiptFacts(receipt), lines: lines.map(withEvents) });
    }
    for (const [kind, [, shown]] of Object.entries(CATALOGUE)) {
        facts[kind] = byId(store.catalogue[kind]).map(shown);
    }
    return facts;
}

const assertDistinct = (values, what) =>
    assert.deepEqual([...new Set(values)], values, `${what} stands twice`);

/** Counts are the sums of their events, and nothing that two phones both made stands twice. */
export function assertSound({ receipts, suppliers, boxLinks }) {
    for (const { lines, tally } of receipts) {
        assert.deepEqual(tally, tallyLines(lines));
        for (const { receivedQty, events } of lines) {
            assert.equal(receivedQty, events.map(({ qtyAdded }) => qtyAdded).reduce(addQuantities, 0));
            assert.ok(receivedQty >= 0);
        }
        assertDistinct(
            lines.filter(({ isExtra }) => isExtra).map(({ productId }) => productId),
            'An extra line',
        );
    }
    assertDistinct(
        suppliers.map(({ name }) => companyKey(name)),
        'A supplier',
    );
    assertDistinct(
        boxLinks.map(({ boxBarcode }) => barcodeKey(boxBarcode)),
        'A box link',
    );
}
