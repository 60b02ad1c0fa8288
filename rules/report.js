import { groupByState, lineState } from './lineState.js';
import { formatAmount, formatQuantity, subtractQuantities } from './quantity.js';

/** "1 line", "2 lines" */
export const countOf = (count, one, many = `${one}s`) =>
    `${formatQuantity(count)} ${count === 1 ? one : many}`;

const VERDICTS = { missing: 'missing', partial: 'short', over: 'over', extra: 'extra' };

/** A line's figures as a report words them. */
export function describeReportLine(line) {
    const state = lineState(line);
    const difference = subtractQuantities(line.receivedQty, line.expectedQty);
    const [expected, received] = [line.expectedQty, line.receivedQty].map(formatQuantity);
    return {
        state,
        expected,
        received,
        difference: `${difference > 0 ? '+' : ''}${formatQuantity(difference)}`,
        verdict:
            state === 'correct'
                ? null
                : `${formatAmount(Math.abs(difference), line.unit)} ${VERDICTS[state]}`,
        counts: state === 'extra' ? 'Not on the invoice' : `Expected ${expected}, received ${received}`,
    };
}

function outcomeOf({ missing, partial, over, extra, correct }) {
    const found = [
        [missing.length + partial.length, 'short'],
        [over.length, 'over'],
        [extra.length, 'not on the invoice'],
    ].filter(([count]) => count > 0);
    if (!found.length) return correct.length ? 'Everything arrived as invoiced' : 'Nothing was counted';
    return found
        .map(([count, word], place) => `${place ? formatQuantity(count) : countOf(count, 'line')} ${word}`)
        .join(', ');
}

/** What a receipt's report says. The phone's preview, the mail and the PDF all take their words from here. */
export function describeReport({ business, receipt, lines }) {
    const groups = groupByState(lines);
    const { missing, partial, over, extra, correct } = groups;
    const discrepancies = [...missing, ...partial, ...over, ...extra];
    const invoiced = discrepancies.length - extra.length + correct.length;
    const isProvisional = receipt.status !== 'closed';
    const title = isProvisional ? 'Provisional delivery report' : 'Delivery report';
    const outcome = outcomeOf(groups);
    const invoice = receipt.invoiceNumber && `invoice ${receipt.invoiceNumber}`;
    const delivery = [
        'the delivery',
        receipt.supplierName && `from ${receipt.supplierName}`,
        `against ${invoice || 'its invoice'}`,
    ];
    const summary = [
        `${business.name} ${isProvisional ? 'is checking' : 'checked'} ${delivery.filter(Boolean).join(' ')}.`,
        invoiced > 0 &&
            `${formatQuantity(correct.length)} of ${countOf(invoiced, 'line')} arrived as invoiced.`,
        isProvisional && 'Counting is not finished, so these figures may change.',
    ];
    return {
        title,
        subject: `${[title, invoice].filter(Boolean).join(', ')}: ${outcome} (${business.name})`,
        outcome,
        summary: summary.filter(Boolean).join(' '),
        request:
            !isProvisional && missing.length + partial.length > 0
                ? 'Please send a credit note for the goods that are short, or say when they will arrive.'
                : null,
        isProvisional,
        groups,
        discrepancies,
    };
}

/** "delivery-INV-204.pdf" */
export const receiptFileName = ({ invoiceNumber }, extension) =>
    `${['delivery', ...(invoiceNumber.match(/[\p{L}\p{N}]+/gu) ?? [])].join('-')}.${extension}`;

export const periodFileName = ({ firstDay, lastDay }) => `deliveries-${firstDay}-to-${lastDay}.csv`;
