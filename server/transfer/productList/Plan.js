import { randomUUID } from 'node:crypto';
import {
    barcodeKey,
    companyKey,
    foldText,
    hasBarcode,
    LIMITS,
    matchProduct,
    newProduct,
    ProductIndex,
    PRODUCTS_TRIED_PER_KEY,
    shareAWord,
    withBarcode,
} from '@tallybay/rules';
import { Claims } from './Claims.js';
import { BadFile, BadRow } from './faults.js';

const MOST_NEW_SUPPLIERS = 2000;

const shareABarcode = (product, { barcodes }) => barcodes.some((barcode) => hasBarcode(product, barcode));

const sameName = (a, b) => foldText(a.description) === foldText(b.description);

const keysOf = (supplierId, { code, barcodes }) => ({
    code: code && `code ${supplierId} ${foldText(code)}`,
    barcodes: barcodes.map((barcode) => `bar ${supplierId} ${barcodeKey(barcode)}`),
});

/** Works out what a list's rows would add to a catalogue. It only ever adds, so a second run finds nothing. */
export class Plan {
    #claims;
    #stored;
    #storedLinks;
    #supplierIds;
    #idsByKey = new Map();
    #boxSizes = new Map();
    #boxesSeen = new Set();

    newSuppliers = [];
    /** New and changed products by id. */
    products = new Map();
    /** New and replaced box links by their barcode's key. */
    boxLinks = new Map();

    constructor(catalogue) {
        this.#claims = new Claims(catalogue);
        this.#stored = new Map(catalogue.products.map((product) => [product.id, product]));
        this.#storedLinks = new Map(catalogue.boxLinks.map((link) => [barcodeKey(link.boxBarcode), link]));
        this.#supplierIds = new Map(catalogue.suppliers.map(({ id, name }) => [companyKey(name), id]));
        for (const product of catalogue.products) this.#file(product);
    }

    stored = (id) => this.#stored.get(id);

    #product = (id) => this.products.get(id) ?? this.stored(id);

    #at = (key) => (this.#idsByKey.get(key) ?? []).map(this.#product);

    #file({ id, supplierId, ...product }) {
        const { code, barcodes } = keysOf(supplierId, product);
        for (const key of [code, ...barcodes].filter(Boolean)) {
            const ids = this.#idsByKey.get(key) ?? [];
            if (ids.length < PRODUCTS_TRIED_PER_KEY && !ids.includes(id))
                this.#idsByKey.set(key, [...ids, id]);
        }
    }

    #keep(product) {
        if (product === this.#product(product.id)) return;
        this.products.set(product.id, product);
        this.#file(product);
    }

    #productOf(row, supplierId) {
        const keys = keysOf(supplierId, row);
        const sameCode = this.#at(keys.code);
        const sameBarcode = keys.barcodes.flatMap(this.#at).filter(({ code }) => !code || !row.code);
        return (
            sameCode.find((product) => sameName(product, row)) ??
            sameCode.find((product) => shareABarcode(product, row)) ??
            sameCode.find(({ description }) => shareAWord(description, row.description)) ??
            sameBarcode.find((product) => row.barcodes.every((barcode) => hasBarcode(product, barcode))) ??
            sameBarcode[0]
        );
    }

    add(row) {
        const supplierKey = companyKey(row.supplier);
        const supplierId = supplierKey ? (this.#supplierIds.get(supplierKey) ?? randomUUID()) : null;
        const known = this.#productOf(row, supplierId) ?? {
            ...newProduct(randomUUID(), { ...row, unit: 'pcs' }, supplierId),
            isListed: true,
        };
        if (new Set([...known.barcodes, ...row.barcodes].map(barcodeKey)).size > LIMITS.barcodesPerProduct)
            throw new BadRow(`A product has at most ${LIMITS.barcodesPerProduct} barcodes.`);
        this.#claims.stake(row, supplierId);

        if (supplierKey && !this.#supplierIds.has(supplierKey))
            this.#addSupplier(supplierKey, { id: supplierId, name: row.supplier });
        // A product that came from an invoice keeps the wording by which the next invoice finds it.
        const { description } = known.isListed && row.code && !sameName(known, row) ? row : known;
        const code = known.code || row.code;
        const isReworded = description !== known.description || code !== known.code;
        const product = row.barcodes.reduce(
            withBarcode,
            isReworded ? { ...known, code, description } : known,
        );
        this.#keep(product);

        const sizes = this.#boxSizes.get(product.id) ?? new Set();
        this.#boxSizes.set(product.id, row.pieces && row.code ? sizes.add(row.pieces) : sizes);
        if (row.boxBarcode) this.#link(row, product);
    }

    #addSupplier(key, supplier) {
        if (this.newSuppliers.push(supplier) > MOST_NEW_SUPPLIERS)
            throw new BadFile(
                `The list names over ${MOST_NEW_SUPPLIERS} new suppliers. Check its supplier column.`,
            );
        this.#supplierIds.set(key, supplier.id);
    }

    #link({ row, boxBarcode, pieces }, product) {
        const boxKey = barcodeKey(boxBarcode);
        if (this.#boxesSeen.has(boxKey)) return;
        this.#boxesSeen.add(boxKey);
        const link = this.#storedLinks.get(boxKey);
        const linked = link && this.#product(link.productId);
        const isSame =
            link?.piecesPerBox === pieces && (linked === product || shareABarcode(linked, product));
        if (isSame) return;
        const replaces = link && {
            row,
            name: product.description,
            message: `Box ${boxBarcode} counts ${link.piecesPerBox} × ${linked.description} now. It will count ${pieces} of this product.`,
        };
        this.boxLinks.set(boxKey, {
            boxBarcode,
            productId: product.id,
            piecesPerBox: pieces,
            replaces,
        });
    }

    /** Call once after the last row. Gives how many of the list's products stay as they are. */
    finish() {
        for (const [id, [packSize, otherSize]] of this.#boxSizes) {
            const product = this.#product(id);
            const mayChange = product.packSize !== packSize && (product.isListed || !product.packSize);
            if (packSize && !otherSize && mayChange) this.#keep({ ...product, packSize });
        }
        this.#teachEarlierProducts();
        return [...this.#boxSizes.keys()].filter((id) => !this.products.has(id)).length;
    }

    /** Products that invoices made before the import get the barcodes that they would have found in it. */
    #teachEarlierProducts() {
        const untaught = [...this.#stored.keys()]
            .map(this.#product)
            .filter(({ isListed, barcodes }) => !isListed && !barcodes.length);
        if (!untaught.length) return;
        const listed = [...this.#boxSizes.keys()]
            .map(this.#product)
            .filter(({ barcodes }) => barcodes.length);
        const index = new ProductIndex(listed.map((product) => ({ ...product, misreadings: [] })));
        for (const product of untaught) {
            const twin = matchProduct(product, product.supplierId, index.at);
            if (twin)
                this.#keep({
                    ...product,
                    barcodes: twin.barcodes,
                    packSize: product.packSize ?? twin.packSize,
                });
        }
    }
}
