import { EMPTY_TALLY, invoiceFields } from '@tallybay/rules';

const TYPED_LINE = { confidence: 1, doubts: [], region: null };

const invoiceOf = (body) =>
    Object.fromEntries(
        Object.entries(body).filter(([name]) => name in invoiceFields || name === 'supplierId'),
    );

const newDraft = ({ body, at, userId }) => ({
    id: body.id,
    supplierId: null,
    supplierName: '',
    supplierVat: null,
    invoiceNumber: '',
    invoiceDate: null,
    ...invoiceOf(body),
    source: body.source,
    sourceFileRefs: [],
    extractionStatus: body.source === 'manual' ? 'skipped' : 'pending',
    reading: {},
    status: 'draft',
    tally: EMPTY_TALLY,
    createdBy: userId,
    createdAt: at,
    closedAt: null,
    revision: 0,
});

const change = (receipt, fields) => (receipt.header = { ...receipt.header, ...fields });

function appendLines({ lines }, added) {
    for (const line of added) {
        if (!lines.has(line.id)) lines.set(line.id, { ...TYPED_LINE, ...line, position: lines.size });
    }
}

function changeLine({ lines }, id, fields) {
    const line = lines.get(lines.get(id)?.mergedInto ?? id);
    if (line) lines.set(line.id, { ...line, ...fields });
}

function confirm(receipt, body) {
    const { header, lines } = receipt;
    if (header.status !== 'draft') return appendLines(receipt, body.lines);
    const kept = body.lines.map((line, position) => ({
        ...TYPED_LINE,
        ...lines.get(line.id),
        ...line,
        position,
        leftOut: null,
        removed: false,
    }));
    receipt.lines = new Map(kept.map((line) => [line.id, line]));
    const extractionStatus = header.extractionStatus === 'pending' ? 'skipped' : header.extractionStatus;
    return change(receipt, { ...invoiceOf(body), extractionStatus, status: 'receiving', removed: false });
}

const BEING_SENT = { extractionStatus: 'pending', reading: { isUnsent: true } };

/** A change that knows its outcome without the server carries it as `foreseen`. */
function read(receipt, { refusal, foreseen = BEING_SENT }) {
    if (receipt.header.status !== 'draft') return;
    change(receipt, refusal ? { extractionStatus: 'failed', reading: { failure: refusal } } : foreseen);
}

function queueReport({ reports }, report, refusal) {
    reports.set(report.id, {
        ...report,
        status: refusal ? 'failed' : 'queued',
        error: refusal?.message ?? null,
        isUnsent: true,
    });
}

const EFFECTS = {
    saveReceipt: (receipt, { body }) => body.status === 'receiving' && confirm(receipt, body),
    editReceipt: (receipt, { body }) => change(receipt, invoiceOf(body)),
    discardReceipt: (receipt) => change(receipt, { removed: true }),
    uploadInvoice: read,
    lookUpInvoice: read,
    addLine: (receipt, { body }) => appendLines(receipt, [body.line]),
    editLine: (receipt, { targetId, body }) => changeLine(receipt, targetId, body),
    removeLine: (receipt, { targetId }) => changeLine(receipt, targetId, { removed: true }),
    close: (receipt, { at, userId }) =>
        receipt.header.status === 'receiving' &&
        change(receipt, { status: 'closed', closedAt: at, closedBy: userId }),
    reopen: (receipt) =>
        change(receipt, { status: 'receiving', closedAt: null, closedBy: null, changedAfterClosing: false }),
    markSeen: (receipt, { body }) =>
        receipt.header.lateChanges <= body.lateChanges && change(receipt, { changedAfterClosing: false }),
    sendReport: (receipt, { body, at, userId, refusal }) =>
        receipt.reports.has(body.id) ||
        queueReport(receipt, { ...body, requestedAt: at, requestedBy: userId }, refusal),
    retryReport: (receipt, { targetId }) =>
        receipt.reports.has(targetId) && queueReport(receipt, receipt.reports.get(targetId)),
};

/** The types of change whose refusal shows on the receipt itself, as a failed reading or a failed send. */
export const SHOWN_WHEN_REFUSED = ['uploadInvoice', 'lookUpInvoice', 'sendReport'];

/**
 * A receipt's `{ header, lines, reports }` as they will be once the server has taken `changes`.
 * The server's copy may hold some of them already, so each effect is safe to apply twice.
 */
export function foresee({ header, lines, reports }, changes) {
    const receipt = { header, lines: new Map(lines), reports: new Map(reports) };
    for (const made of changes) {
        if (made.type === 'saveReceipt') receipt.header ??= newDraft(made);
        if (receipt.header) EFFECTS[made.type](receipt, made);
    }
    return receipt;
}
