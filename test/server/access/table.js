import { makeInvoice } from '../../fixtures/invoices/index.js';
import { ean, filesForm } from '../../fixtures/receipts.js';

const { pdf } = await makeInvoice({ seed: 1, lineCount: 1 });

const ACT = { id: '<new>' };
const line = { id: '<new line>', productId: '<any product>', description: 'Rice', expectedQty: 2 };
const event = { id: '<new scan>', lineId: '<line>', qtyAdded: 1, kind: 'unit', at: new Date().toISOString() };
const undo = { ...event, id: '<new>', kind: 'undo', qtyAdded: -1, undoes: '<scan>' };

/**
 * One row for each route: `[who may call it, a path, { body, upload, status, endsStaff }]`.
 * - `<receipt>` is the id of such a record. Another business's must answer 404.
 * - `<any product>` is an id that a phone may have made offline. Another business's must mean nothing.
 * - `<new receipt>` is an id that the caller makes up. Taking another business's must not touch that record.
 * `status` is what those who may call it get, if not success. `endsStaff` gives the row people of its own.
 */
// prettier-ignore
export const ACCESS = {
    'GET /health': ['public', '/health'],
    'GET /privacy': ['public', '/privacy'],
    'GET /delete-my-data': ['public', '/delete-my-data'],
    'POST /delete-my-data': ['public', '/delete-my-data', { status: [400] }],
    'GET /erasures/:id': ['public', '/erasures/<any user>'],
    'POST /auth/code': ['public', '/auth/code', { body: { email: '<new>@example.com' } }],
    'POST /auth/verify': ['public', '/auth/verify', { body: { email: 'a@example.com', code: '000000' }, status: [400] }],

    'POST /auth/sign-out': ['user', '/auth/sign-out', { endsStaff: true }],
    'POST /auth/sign-out-elsewhere': ['user', '/auth/sign-out-elsewhere'],
    'GET /me': ['user', '/me'],
    'GET /me/data': ['user', '/me/data'],
    'POST /me/deletion-request': ['user', '/me/deletion-request', { body: { successorId: '<member>' } }],
    'DELETE /me/deletion-request': ['user', '/me/deletion-request'],
    'POST /businesses': ['user', '/businesses', { body: { name: 'Corner Shop', vatNumber: '1' }, status: [201, 409], endsStaff: true }],
    'POST /businesses/invite-preview': ['user', '/businesses/invite-preview', { body: { inviteCode: '00000000' }, status: [404] }],
    'POST /businesses/join': ['user', '/businesses/join', { body: { inviteCode: '00000000' }, status: [404] }],

    'PATCH /business': ['manager', '/business', { body: { id: '<new business>', name: 'Corner Shop' } }],
    'POST /business/invite-code': ['manager', '/business/invite-code'],
    'POST /business/invitations': ['manager', '/business/invitations', { body: { email: '<new>@example.com' } }],
    'POST /business/leave': ['member', '/business/leave', { body: { successorId: '<member>' }, endsStaff: true }],
    'PATCH /members/:id': ['manager', '/members/<member>', { body: { role: 'manager' } }],
    'DELETE /members/:id': ['manager', '/members/<member>'],

    'GET /receipts': ['member', '/receipts?since='],
    'GET /receipt-history': ['member', '/receipt-history?supplierId=<any supplier>'],
    'POST /receipts': ['member', '/receipts', { body: { id: '<new receipt>', source: 'manual', status: 'receiving', supplierId: '<any supplier>', lines: [line] } }],
    'GET /receipts/:id': ['member', '/receipts/<receipt>'],
    'PATCH /receipts/:id': ['member', '/receipts/<receipt>', { body: { supplierId: '<any supplier>' } }],
    'DELETE /receipts/:id': ['member', '/receipts/<draft>'],
    'POST /receipts/:id/extract': ['member', '/receipts/<draft>/extract', { upload: filesForm([pdf]) }],
    'GET /receipts/:id/files/:number': ['member', '/receipts/<receiptWithPages>/files/0'],
    'GET /receipts/:id/pages/:number': ['member', '/receipts/<receiptWithPages>/pages/0'],
    'POST /receipts/:id/lines': ['member', '/receipts/<receipt>/lines', { body: { line } }],
    'PATCH /receipts/:id/lines/:lineId': ['member', '/receipts/<receipt>/lines/<line>', { body: { note: 'Dented' } }],
    'DELETE /receipts/:id/lines/:lineId': ['member', '/receipts/<receipt>/lines/<line>'],
    'POST /receipts/:id/scan-events': ['member', '/receipts/<receipt>/scan-events', { body: { events: [event, undo] } }],
    'GET /receipts/:id/scan-events': ['member', '/receipts/<receipt>/scan-events'],
    'POST /receipts/:id/close': ['member', '/receipts/<receipt>/close', { body: ACT }],
    'POST /receipts/:id/reopen': ['manager', '/receipts/<closedReceipt>/reopen', { body: ACT }],
    'POST /receipts/:id/seen': ['manager', '/receipts/<closedReceipt>/seen', { body: { lateChanges: 0 } }],
    'POST /invoice-qr': ['member', '/invoice-qr', { body: { text: 'hello', receiptId: '<draft>' } }],

    'GET /suppliers': ['member', '/suppliers'],
    'POST /suppliers': ['manager', '/suppliers', { body: { id: '<new supplier>', name: 'Dairy <new>' } }],
    'PATCH /suppliers/:id': ['manager', '/suppliers/<supplier>', { body: { email: 'orders@example.com' } }],
    'DELETE /suppliers/:id': ['manager', '/suppliers/<supplier>'],
    'GET /products': ['member', '/products'],
    'POST /products/:id/barcodes': ['member', '/products/<product>/barcodes', { body: { barcode: 'A1' } }],
    'POST /products/:id/barcodes/forget': ['member', '/products/<product>/barcodes/forget', { body: { barcode: 'A1' } }],
    'GET /box-links': ['member', '/box-links'],
    'POST /box-links': ['member', '/box-links', { body: { id: '<new boxLink>', boxBarcode: 'B1', productId: '<product>', piecesPerBox: 6 } }],
    'PATCH /box-links/:id': ['manager', '/box-links/<boxLink>', { body: { productId: '<product>' } }],
    'DELETE /box-links/:id': ['manager', '/box-links/<boxLink>'],
    'POST /box-links/:id/take-back': ['member', '/box-links/<boxLink>/take-back'],

    'POST /receipts/:id/reports': ['member', '/receipts/<receipt>/reports', { body: { id: '<new report>', recipients: ['a@example.com'] } }],
    'POST /receipts/:id/reports/:reportId/retry': ['member', '/receipts/<receipt>/reports/<report>/retry'],
    'GET /receipts/:id/report': ['member', '/receipts/<receipt>/report'],
    'GET /receipts/:id/report/pages': ['member', '/receipts/<receipt>/report/pages'],
    'GET /receipts/:id/export': ['member', '/receipts/<receipt>/export'],
    'GET /overview': ['manager', '/overview'],
    'GET /export': ['manager', '/export'],
    'POST /product-imports': ['manager', '/product-imports', { upload: new Blob([`Description,Barcode\nRice,${ean(1)}`]) }],
    'GET /product-imports/:id': ['manager', '/product-imports/<productImport>'],
    'POST /product-imports/:id/confirm': ['manager', '/product-imports/<productImport>/confirm'],
};
