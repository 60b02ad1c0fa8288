import { randomUUID } from 'node:crypto';
import dayjs from 'dayjs';
import { ApiError, conflict } from '../http/errors.js';
import { HOUR } from '../http/rateLimits.js';
import { planList } from './productList/index.js';

const PREVIEWS = {
    name: 'product-lists',
    points: 200,
    seconds: HOUR,
    message: 'That is too many lists. Try again {when}.',
};

const currentImport = (books, where) =>
    books.table('ProductImport').findOne(where, { attributes: ['id', 'status', 'progress'], raw: true });

export async function previewList({ services, member, body }) {
    await services.rateLimits.spend(PREVIEWS, member.businessId);
    const { preview, refusal } = await planList(services, member.businessId, { file: body });
    if (refusal) throw new ApiError(422, 'unreadable_list', refusal);
    return preview;
}

/** The file waits for its confirmation in place of any earlier one. */
export async function holdList({ books, body, prepared, enqueue, now }) {
    if (await currentImport(books, { status: 'importing' })) {
        throw conflict('import_under_way', 'Another list is being imported. Try again in a minute.');
    }
    const { businessId } = books;
    const held = { id: randomUUID(), status: 'previewed', progress: 0 };
    await books.table('ProductImport').destroy();
    await books.table('ProductImport').create({ ...held, file: body }, { returning: false });
    const runAt = dayjs(now).add(1, 'day').toDate();
    await enqueue('dropImport', { businessId, id: held.id }, { runAt, jobKey: `dropImport ${businessId}` });
    return { ...held, ...prepared };
}

export async function showImport({ books, params: { id } }) {
    const found = await currentImport(books, { id });
    if (!found) throw new ApiError(404, 'not_found', 'This preview has expired. Choose the file again.');
    return found;
}

export async function confirmImport(call) {
    const { books, enqueue } = call;
    const { id, status } = await showImport(call);
    if (status === 'previewed') {
        await books.sql(`UPDATE product_imports SET status = 'importing' WHERE business_id = $businessId`);
        await enqueue('importProducts', { businessId: books.businessId, id }, { maxAttempts: 5 });
    }
    return showImport(call);
}
