import { CallFailure } from './apiClient.js';

// An upload may take minutes on a slow link, so it is given up only when it stops moving.
const UPLOAD_STALL_MS = 60_000;

const ofReceipt =
    (method, path = () => '') =>
    (change) => [method, `/receipts/${change.receiptId}${path(change)}`];

/** The method and path for each type of change in the outbox. Its `body` goes as it is. */
const REQUESTS = {
    saveReceipt: () => ['post', '/receipts'],
    editReceipt: ofReceipt('patch'),
    discardReceipt: ofReceipt('delete'),
    uploadInvoice: ofReceipt('post', () => '/extract'),
    lookUpInvoice: () => ['post', '/invoice-qr'],
    addLine: ofReceipt('post', () => '/lines'),
    editLine: ofReceipt('patch', ({ targetId }) => `/lines/${targetId}`),
    removeLine: ofReceipt('delete', ({ targetId }) => `/lines/${targetId}`),
    scan: ofReceipt('post', () => '/scan-events'),
    close: ofReceipt('post', () => '/close'),
    reopen: ofReceipt('post', () => '/reopen'),
    markSeen: ofReceipt('post', () => '/seen'),
    sendReport: ofReceipt('post', () => '/reports'),
    retryReport: ofReceipt('post', ({ targetId }) => `/reports/${targetId}/retry`),
    teachBarcode: ({ targetId }) => ['post', `/products/${targetId}/barcodes`],
    forgetBarcode: ({ targetId }) => ['post', `/products/${targetId}/barcodes/forget`],
    linkBox: () => ['post', '/box-links'],
    editBoxLink: ({ targetId }) => ['patch', `/box-links/${targetId}`],
    removeBoxLink: ({ targetId }) => ['delete', `/box-links/${targetId}`],
    takeBackBoxLink: ({ targetId }) => ['post', `/box-links/${targetId}/take-back`],
    addSupplier: () => ['post', '/suppliers'],
    editSupplier: ({ targetId }) => ['patch', `/suppliers/${targetId}`],
    removeSupplier: ({ targetId }) => ['delete', `/suppliers/${targetId}`],
};

async function upload(api, request, refs, files) {
    const data = new FormData();
    for (const ref of refs) {
        if (!(await files.uriOf(ref))) {
            throw new CallFailure({
                status: 410,
                code: 'file_gone',
                message: 'The invoice is no longer on this phone.',
            });
        }
        data.append('files', await files.formPart(ref));
    }
    const stall = new AbortController();
    let timer;
    function onUploadProgress() {
        clearTimeout(timer);
        timer = setTimeout(() => stall.abort(), UPLOAD_STALL_MS);
    }
    onUploadProgress();
    const headers = { ...request.headers, 'Content-Type': 'multipart/form-data' };
    return api
        .request({ ...request, data, headers, timeout: 0, signal: stall.signal, onUploadProgress })
        .finally(() => clearTimeout(timer));
}

/** Sends one change, or a run of scans on one receipt, and gives its position in the server's log. */
export async function sendChanges(api, changes, files) {
    const [first] = changes;
    const [method, url] = REQUESTS[first.type](first);
    const request =
        first.type === 'scan'
            ? { method, url, data: { events: changes.flatMap(({ body }) => body.events) } }
            : { method, url, data: first.body, headers: { 'Idempotency-Key': first.id } };
    const response = await (first.files?.length
        ? upload(api, request, first.files, files)
        : api.request(request));
    return response.headers['change-position'];
}
