import { countLines, invoiceFields, lineToCount } from '@tallybay/rules';
import { invoiceDetails } from './invoiceDetails.js';
import { replaceDraftLines } from './lineRecords.js';
import { noteChangedLines, updateReceipt } from './receiptRecords.js';

/** What an earlier reading of pages put there gives way; what was typed or came from a tax code stays. */
function readFields(receipt, result) {
    const open = Object.keys(invoiceFields).filter(
        (name) => !receipt[name] || receipt.reading.guessed?.includes(name),
    );
    return Object.fromEntries(
        open.map((name) => [
            name,
            invoiceFields[name].safeParse(result[name]).data ?? invoiceFields[name].parse(null),
        ]),
    );
}

/** The pages that these lines were read from have been replaced, so they no longer point at a place. */
async function keepEarlierLines(books, draft, reading) {
    const kept = await books
        .table('ReceiptLine')
        .update({ region: null }, { receiptId: draft.id, removed: false });
    const values = { extractionStatus: 'done', reading: { ...draft.reading, ...reading } };
    return updateReceipt(books, draft, values, { lines: kept.map(({ id }) => id) });
}

/** Puts what the reader or a tax service gave on a draft. `reading` adds to what the receipt says of it. */
export async function applyReading(context, draft, result, reading) {
    const { books } = context;
    const { lines, leftOut, failure, isCreditNote, mayMissLines = false } = result;
    if (!lines.length && countLines(draft.tally)) {
        return keepEarlierLines(books, draft, { ...reading, failure });
    }

    const fields = readFields(draft, result);
    const lineIds = await replaceDraftLines(books, draft, [...lines, ...leftOut].map(lineToCount));
    return noteChangedLines(books, draft, lineIds, {
        ...(await invoiceDetails(context, draft, fields, { confirmed: false })),
        extractionStatus: lines.length ? 'done' : 'failed',
        reading: {
            ...reading,
            failure,
            mayMissLines,
            isCreditNote: isCreditNote || (draft.source === 'qr' && Boolean(draft.reading.isCreditNote)),
            guessed: reading.isLookup ? [] : Object.keys(fields),
        },
    });
}
