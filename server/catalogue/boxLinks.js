import { barcodeKey, canTakeBackBoxLink, learnFromBoxEdit } from '@tallybay/rules';
import { checkRole } from '../http/access.js';
import { notFound } from '../http/errors.js';
import { changeProduct, getProduct } from './products.js';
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

/** The links that these barcodes have now. */
export const findBoxLinks = (books, barcodes) =>
    books.table('BoxLink').findAll({ boxKey: barcodes.map(barcodeKey), removed: false }, { raw: true });

/** Stores links, each in place of any that its box code has. */
export async function saveBoxLinks(books, links) {
    const earlier = await findBoxLinks(
        books,
        links.map((link) => link.boxBarcode),
    );
    // By id: in an UPDATE's list of values, Sequelize would take a barcode's "$1" for a parameter.
    if (earlier.length) await update(books, { removed: true }, { id: earlier.map(({ id }) => id) });
    const saved = await books
        .table('BoxLink')
        .bulkCreate(links.map((link) => ({ ...link, boxKey: barcodeKey(link.boxBarcode) })));
    books.changes.catalogue(
        'boxLinks',
        saved.map(({ id }) => id),
    );
    return saved;
}

/** The phone has asked before overwriting, so a link of the same box code gives way. */
export async function linkBox({ books, body, user, now }) {
    const repeated = body.id && (await books.table('BoxLink').findOne({ id: body.id }));
    if (repeated) return presentBoxLink(repeated);

    const { id: productId } = await getProduct(books, body.productId);
    const [link] = await saveBoxLinks(books, [{ ...body, productId, createdBy: user.id, createdAt: now }]);
    return presentBoxLink(link);
}

export async function editBoxLink({ books, params, body }) {
    const link = await getLink(books, { id: params.id, removed: false });
    const { id: productId } = await changeProduct(books, body.productId ?? link.productId, (product) =>
        learnFromBoxEdit(product, link, body),
    );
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
