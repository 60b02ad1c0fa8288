import { randomUUID } from 'node:crypto';
import { LIMITS } from '@tallybay/rules';
import multer from 'multer';
import { ApiError, invalid, notFound } from '../http/errors.js';
import { HOUR } from '../http/rateLimits.js';
import { Reply } from '../http/replies.js';
import { cause } from '../reader/causes.js';
import { presentReceipt } from './present.js';
import { lockReceipt, refuseIfClosed, updateReceipt } from './receiptRecords.js';

const READINGS_PER_BUSINESS = {
    name: 'readings',
    points: 600,
    seconds: HOUR,
    message: 'Your business has sent a lot of invoices this hour. Try again {when}.',
};

const takeFiles = multer({
    limits: { fileSize: LIMITS.fileBytes + 1, files: LIMITS.photosPerInvoice, fields: 10, fieldSize: 1024 },
}).array('files');

const CAUSE_OF_LIMIT = { LIMIT_FILE_SIZE: 'too-large', LIMIT_FILE_COUNT: 'too-many-photos' };
const STATUS_OF_CAUSE = { 'too-large': 413, 'unsupported-type': 415 };

const refuse = ({ code, message }) =>
    new ApiError(STATUS_OF_CAUSE[code] ?? 422, code.replaceAll('-', '_'), message);

const uploadRefusal = ({ code }) =>
    code in CAUSE_OF_LIMIT
        ? refuse(cause(CAUSE_OF_LIMIT[code]))
        : invalid('Send the invoice as multipart form data in the field "files".');

export const parseUpload = (request, response, next) =>
    takeFiles(request, response, (error) => next(error && uploadRefusal(error)));

export async function checkUpload({ services, member, files }) {
    await services.rateLimits.spend(READINGS_PER_BUSINESS, member.businessId);
    return files.length ? services.reader.check(files.map(({ buffer }) => buffer)) : {};
}

async function replaceFiles(books, receiptId, files, contentTypes) {
    for (const table of ['InvoiceFile', 'InvoicePage']) await books.table(table).destroy({ receiptId });
    for (const [position, { buffer }] of files.entries()) {
        const file = { receiptId, position, contentType: contentTypes[position], bytes: buffer };
        await books.table('InvoiceFile').create(file, { returning: false });
    }
    return files.map((_, position) => `/receipts/${receiptId}/files/${position}`);
}

/** Stores the files and queues their reading. With no files, the stored ones are read again. */
export async function queueReading({ books, params, files, prepared: { refusal, contentTypes }, enqueue }) {
    const receipt = await lockReceipt(books, params.id);
    refuseIfClosed(receipt);
    if (!files.length && !receipt.sourceFileRefs.length) {
        throw invalid('Attach a PDF or photos of the invoice.');
    }
    const isDraft = receipt.status === 'draft';

    if (refusal) {
        // Kept on the draft, so that every phone shows why nothing was read. Lines that it has already stay.
        if (isDraft) {
            await updateReceipt(books, receipt, {
                extractionStatus: receipt.extractionStatus === 'done' ? 'done' : 'failed',
                reading: { ...receipt.reading, failure: refusal, isRefused: true },
            });
        }
        return refuse(refusal);
    }

    const { guessed, isCreditNote, mayMissLines } = receipt.reading;
    const reading = { id: randomUUID(), guessed, isCreditNote, mayMissLines };
    const sourceFileRefs = files.length
        ? await replaceFiles(books, receipt.id, files, contentTypes)
        : receipt.sourceFileRefs;
    await enqueue('readInvoice', {
        businessId: books.businessId,
        receiptId: receipt.id,
        readingId: reading.id,
    });
    return presentReceipt(
        await updateReceipt(books, receipt, {
            reading,
            sourceFileRefs,
            ...(isDraft && { extractionStatus: 'pending' }),
        }),
    );
}

async function getNumbered(books, table, { id, number }) {
    const row =
        /^\d{1,3}$/.test(number) &&
        (await books.table(table).findOne({ receiptId: id, position: Number(number) }));
    if (!row) throw notFound('page');
    return row;
}

export async function showPage({ books, params }) {
    return new Reply({ type: 'image/jpeg', body: (await getNumbered(books, 'InvoicePage', params)).jpeg });
}

export async function showFile({ books, params }) {
    const { contentType, bytes } = await getNumbered(books, 'InvoiceFile', params);
    return new Reply({ type: contentType, body: bytes, fileName: `invoice.${contentType.split('/')[1]}` });
}
