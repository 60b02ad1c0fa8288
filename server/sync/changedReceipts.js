import { Op } from 'sequelize';
import { presentEvent, presentLine, presentReceipt } from '../receipts/present.js';
import { presentReport } from '../reports/present.js';

function mergeByReceipt(touched) {
    const merged = new Map();
    for (const { receiptId, lines, reports, events, created } of touched.filter((entry) => entry.receiptId)) {
        if (!merged.has(receiptId)) merged.set(receiptId, { receiptId, lines: [], reports: [], created });
        const change = merged.get(receiptId);
        change.lines.push(...lines);
        change.reports.push(...reports);
        if (events) change.events = [change.events?.[0] ?? events[0], events[1]];
    }
    return merged;
}

const PARTS = [
    { name: 'lines', table: 'ReceiptLine', present: presentLine, where: (id) => ({ id }) },
    { name: 'reports', table: 'ReportSend', present: presentReport, where: (id) => ({ id }) },
    {
        name: 'events',
        table: 'ScanEvent',
        present: presentEvent,
        where: (range) => ({ ordinal: { [Op.between]: range } }),
    },
];

/** The receipts that log entries name, each with only the lines, events and reports that changed. */
export async function changedReceipts(books, touched) {
    const changes = mergeByReceipt(touched);
    if (!changes.size) return [];

    const receipts = new Map();
    for (const receipt of await books.table('Receipt').findAll({ id: [...changes.keys()] })) {
        const isNew = Boolean(changes.get(receipt.id).created);
        receipts.set(receipt.id, { ...presentReceipt(receipt), isNew, lines: [], reports: [], events: [] });
    }
    for (const { name, table, present, where } of PARTS) {
        const wanted = [...changes.values()]
            .filter((change) => change[name]?.length)
            .map((change) => ({ receiptId: change.receiptId, ...where(change[name]) }));
        const rows = wanted.length ? await books.table(table).findAll({ [Op.or]: wanted }) : [];
        for (const row of rows) receipts.get(row.receiptId)[name].push(present(row));
    }
    return [...receipts.values()];
}
