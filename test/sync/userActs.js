import { repacked } from '@tallybay/rules';
import { ean } from '../fixtures/receipts.js';

const GOODS = [0, 1, 2, 3, 4].map((number) => ({
    code: `G-${number}`,
    description: `Goods ${number}`,
    unit: ['pcs', 'pcs', 'case', 'case', 'kg'][number],
    barcode: number % 2 ? null : ean(number),
    unitCode: ean(number),
    boxCode: `BOX-${number}`,
}));
const SUPPLIERS = ['Olive Grove Foods', 'OLIVE GROVE FOODS Ltd.', 'Hill Dairy'];
const STRAYS = [ean(90), ean(91)];

const someLines = (dice) =>
    Array.from({ length: 2 + dice.below(3) }, () => ({
        ...dice.pick(GOODS),
        expectedQty: 1 + dice.below(12),
    }));

const onReceipt = (status, act) => async (store, dice) => {
    const receipt = dice.pick(
        store
            .receipts()
            .filter((one) => one.status === status)
            .sort((a, b) => a.id.localeCompare(b.id)),
    );
    if (!receipt) return;
    await store.load(receipt.id);
    await act(store, dice, receipt.id);
};

const onLine = (act) =>
    onReceipt('receiving', (store, dice, receiptId) => {
        const line = dice.pick(store.delivery(receiptId).lines);
        const goods = GOODS.find(({ code }) => code === line?.code) ?? dice.pick(GOODS);
        return line && act(store, dice, receiptId, line, goods);
    });

const confirm = (store, dice, receiptId) =>
    store.startReceiving(receiptId, {
        supplierName: dice.pick(SUPPLIERS),
        invoiceNumber: `N${dice.below(9)}`,
        lines: someLines(dice),
    });

async function scanOrTeach(store, receiptId, code, lesson) {
    const { outcome } = await store.scan(receiptId, code);
    if (outcome === 'unknown') await store.teach(receiptId, code, lesson);
}

/** `[weight, act(store, dice)]` for all that a user does on a phone. */
const ACTS = [
    [2, async (store, dice) => confirm(store, dice, await store.startDraft({ source: 'manual' }))],
    [1, (store) => store.startDraft({ source: 'manual' })],
    [2, onReceipt('draft', confirm)],
    [
        10,
        onLine((store, _dice, id, line, goods) =>
            scanOrTeach(store, id, goods.unitCode, { lineId: line.id }),
        ),
    ],
    [
        4,
        onLine((store, dice, id, line, goods) =>
            scanOrTeach(store, id, goods.boxCode, { lineId: line.id, piecesPerBox: dice.pick([6, 12]) }),
        ),
    ],
    [
        4,
        onReceipt('receiving', (store, dice, id) => {
            const code = dice.pick(STRAYS);
            return scanOrTeach(store, id, code, {
                extra: { description: `Stray ${code}`, barcode: code, unit: 'pcs' },
            });
        }),
    ],
    [4, onLine((store, dice, id, line) => store.adjustCount(id, line.id, dice.pick([1, -1, -1])))],
    [
        3,
        onLine((store, dice, id, line) =>
            store.setCount(id, line.id, dice.below(5) + (line.unit === 'kg' ? 0.1 : 0)),
        ),
    ],
    [4, onLine((store, _dice, id, line) => store.undoLast(id, line.id))],
    [
        1,
        onLine((store, dice, id, line, goods) =>
            store.takeBackMatch(id, { lineId: line.id, barcode: dice.pick([goods.unitCode, goods.boxCode]) }),
        ),
    ],
    [
        2,
        onLine((store, dice, id, line) =>
            store.editLine(
                id,
                line.id,
                dice.pick([{ note: `Note ${dice.below(9)}` }, { expectedQty: 1 + dice.below(9) }]),
            ),
        ),
    ],
    [
        3,
        onLine((store, dice, id, line) =>
            line.unit === 'kg' || line.isExtra
                ? null
                : store.editLine(id, line.id, repacked(line, dice.pick([0, 1, 6, 12]))),
        ),
    ],
    [1, onReceipt('receiving', (store, dice, id) => store.addLine(id, someLines(dice)[0]))],
    [1, onLine((store, _dice, id, line) => store.removeLine(id, line.id))],
    [
        1,
        onReceipt('receiving', (store, dice, id) =>
            store.editReceipt(id, { supplierName: dice.pick(SUPPLIERS) }),
        ),
    ],
    [1, onReceipt('receiving', (store, _dice, id) => store.closeReceipt(id))],
    [2, onReceipt('closed', (store, _dice, id) => store.reopenReceipt(id))],
    [1, onReceipt('receiving', (store, _dice, id) => store.discardReceipt(id))],
    [1, (store) => store.retryRefused(store.refused().map(({ change }) => change.id))],
];

export const [[, startReceipt]] = ACTS;

export const USER_ACTS = ACTS.flatMap(([weight, act]) => Array(weight).fill(act));
