import { LIMITS, tidyText } from '@tallybay/rules';
import { statedLine } from '../reader/statedLine.js';
import { reasonToLeaveOut } from '../reader/table/index.js';

/**
 * Sorts a service's rows, `{ code?, description, quantity, unit?, reason?, doubt? }`, into `{ lines, leftOut }`.
 * One unreadable row fails them all, since a list with a gap would pass for the whole invoice.
 */
export function linesFromRows(rows, isCreditNote) {
    if (rows.length > LIMITS.linesPerReceipt) return { failure: 'too-large' };
    const billed = rows.filter(({ quantity }) => quantity !== 0);
    if (!billed.every(({ description, quantity }) => tidyText(description) && Number.isFinite(quantity))) {
        return { failure: 'changed' };
    }

    const lines = [];
    const leftOut = [];
    for (const row of billed) {
        const line = statedLine(row);
        // On a credit note, goods going back are the lines themselves.
        const { quantity } = isCreditNote ? line : row;
        const reason = row.reason ?? reasonToLeaveOut({ description: line.description, quantity });
        if (reason) leftOut.push({ ...line, reason });
        else lines.push(line);
    }
    return { lines, leftOut, failure: lines.length ? null : 'empty' };
}
