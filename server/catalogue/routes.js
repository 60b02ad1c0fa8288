import {
    boxLinkEditSchema,
    boxLinkSchema,
    pageSchema,
    productBarcodeSchema,
    supplierEditSchema,
    supplierSchema,
} from '@tallybay/rules';
import { editBoxLink, linkBox, removeBoxLink, takeBackBoxLink } from './boxLinks.js';
import { forgetBarcode, teachBarcode } from './products.js';
import { cataloguePage } from './records.js';
import { addSupplier, editSupplier, removeSupplier } from './suppliers.js';

const listing = (path, kind) => ({
    route: `GET ${path}`,
    summary: `One page of \`{${kind}, more}\`.`,
    access: 'member',
    query: pageSchema,
    async handle({ books, query }) {
        const { records, more } = await cataloguePage(books, kind, query.after);
        return { [kind]: records, more };
    },
});

export const catalogueRoutes = [
    listing('/suppliers', 'suppliers'),
    {
        route: 'POST /suppliers',
        summary: 'Adds a Supplier, or answers the one with that name or VAT number.',
        access: 'manager',
        status: 201,
        body: supplierSchema,
        handle: addSupplier,
    },
    {
        route: 'PATCH /suppliers/:id',
        summary: 'Edits a Supplier.',
        access: 'manager',
        body: supplierEditSchema,
        handle: editSupplier,
    },
    {
        route: 'DELETE /suppliers/:id',
        summary: 'Removes a Supplier; its receipts stay.',
        access: 'manager',
        handle: removeSupplier,
    },
    listing('/products', 'products'),
    {
        route: 'POST /products/:id/barcodes',
        summary: 'Teaches a Product one more unit barcode.',
        access: 'member',
        body: productBarcodeSchema,
        handle: teachBarcode,
    },
    {
        route: 'POST /products/:id/barcodes/forget',
        summary: 'Takes a unit barcode back.',
        access: 'member',
        body: productBarcodeSchema,
        handle: forgetBarcode,
    },
    listing('/box-links', 'boxLinks'),
    {
        route: 'POST /box-links',
        summary: 'Creates a BoxLink, in place of any with the same box code.',
        access: 'member',
        status: 201,
        body: boxLinkSchema,
        handle: linkBox,
    },
    {
        route: 'PATCH /box-links/:id',
        summary: 'Edits a BoxLink. Past counts stay as they are.',
        access: 'manager',
        body: boxLinkEditSchema,
        handle: editBoxLink,
    },
    {
        route: 'DELETE /box-links/:id',
        summary: 'Deletes a BoxLink.',
        access: 'manager',
        handle: removeBoxLink,
    },
    {
        route: 'POST /box-links/:id/take-back',
        summary: 'Undoes a BoxLink that the caller made in the last seven days.',
        access: 'member',
        handle: takeBackBoxLink,
    },
];
