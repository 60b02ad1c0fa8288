import { transact } from '../database/transact.js';
import { cause, failedReading } from '../reader/causes.js';
import { applyReading } from './reading.js';
import { updateReceipt } from './receiptRecords.js';

const MOST_ATTEMPTS = 4;

/** Runs `step` unless the receipt was discarded or given other files since this reading was queued. */
const whileCurrent = (services, { businessId, receiptId, readingId }, step) =>
    transact(services, async ({ models, transaction, booksOf }) => {
        if (!(await models.Business.count({ where: { id: businessId }, transaction }))) return null;
        const books = booksOf(businessId);
        const business = await books.business({ lock: true });
        const receipt = await books.table('Receipt').findOne({ id: receiptId }, { lock: 'NO KEY UPDATE' });
        const isCurrent = receipt?.reading.id === readingId && !receipt.reading.pages;
        return isCurrent ? step({ books, business }, receipt) : null;
    });

async function loadFiles({ books, business }, receipt) {
    const files = await books
        .table('InvoiceFile')
        .findAll({ receiptId: receipt.id }, { order: ['position'] });
    return {
        files: files.map(({ bytes }) => bytes),
        buyer: { name: business.name, vatNumber: business.vatNumber },
    };
}

/** Once a person has confirmed lines, a late result adds only the pictures of the pages. */
async function storeResult(context, receipt, { pages, ...result }) {
    const table = context.books.table('InvoicePage');
    await table.destroy({ receiptId: receipt.id });
    for (const [position, { jpeg }] of pages.entries()) {
        await table.create({ receiptId: receipt.id, position, jpeg }, { returning: false });
    }
    const reading = { id: receipt.reading.id, pages: pages.map(({ width, height }) => ({ width, height })) };
    if (receipt.status === 'draft') await applyReading(context, receipt, result, reading);
    else await updateReceipt(context.books, receipt, { reading });
}

/** The job that reads a receipt's files. */
export async function readInvoice(services, job, { attempt }) {
    const input = await whileCurrent(services, job, loadFiles);
    if (!input) return;

    let reported = Promise.resolve();
    function onProgress(progress) {
        const note = ({ books }, receipt) =>
            updateReceipt(books, receipt, { reading: { ...receipt.reading, progress } });
        reported = reported
            .then(() => whileCurrent(services, job, note))
            .catch((error) => services.log.warn({ err: error }, 'could not note a reading’s progress'));
    }

    const result =
        attempt > MOST_ATTEMPTS
            ? failedReading(cause('crashed'))
            : await services.reader.read(input.files, { buyer: input.buyer, onProgress, withPages: true });
    if (result.trace) services.log.error({ trace: result.trace }, 'the reader crashed');
    await reported;
    await whileCurrent(services, job, (context, receipt) => storeResult(context, receipt, result));
}
