import { barcodeKey, canTakeBackBoxLink } from '@tallybay/rules';
import { checkRole } from '../http/access.js';
import { notFound } from '../http/errors.js';
import { getProduct } from './products.js';
import { presentBoxLink } from './records.js';

async function getLink(books, where) {
    const link = await books.table('BoxLink').findOne(where);
    if (!link) throw notFound('box link');
    return link;
}

async function update(books, values, where) {
    const links = await books.table('BoxLink').update(values, where);
    books.changes.catalogue(
        'boxLinks',
        links.map(({ id }) => id),
    );
    return links[0];
}

/** The phone has asked before overwriting, so a link of the same box code gives way. */
export async function linkBox({ books, body, user, now }) {
    const links = books.table('BoxLink');
    const repeated = body.id && (await links.findOne({ id: body.id }));
    if (repeated) return presentBoxLink(repeated);

    const { id: productId } = await getProduct(books, body.productId);
    const boxKey = barcodeKey(body.boxBarcode);
    const earlier = await links.findOne({ boxKey, removed: false });
    if (earlier) await update(books, { removed: true }, { id: earlier.id });
    const link = await links.create({ ...body, boxKey, productId, createdBy: user.id, createdAt: now });
    books.changes.catalogue('boxLinks', [link.id]);
    return presentBoxLink(link);
}

export async function editBoxLink({ books, params, body }) {
    const link = await getLink(books, { id: params.id, removed: false });
    const { id: productId } = await getProduct(books, body.productId ?? link.productId);
    return presentBoxLink(await update(books, { ...body, productId }, { id: link.id }));
}

export async function removeBoxLink({ books, params }) {
    const link = await getLink(books, { id: params.id });
    await update(books, { removed: true }, { id: link.id });
}

export async function takeBackBoxLink(call) {
    const { books, params, user, member, now } = call;
    const link = await getLink(books, { id: params.id });
    if (!canTakeBackBoxLink(link, user.id, now)) checkRole(member, 'manager');
    await removeBoxLink(call);
}
