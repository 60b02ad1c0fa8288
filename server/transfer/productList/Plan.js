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
import { Claims, sameName } from './Claims.js';
import { BadFile, BadRow } from './faults.js';
import { SupplierMaps } from './SupplierMaps.js';

const MOST_NEW_SUPPLIERS = 2000;

const shareABarcode = (product, { barcodes }) => barcodes.some((barcode) => hasBarcode(product, barcode));

function fileUnder(map, key, id) {
    const ids = map.get(key);
    if (!ids) map.set(key, [id]);
    else if (ids.length < PRODUCTS_TRIED_PER_KEY && !ids.includes(id)) ids.push(id);
}

function refuseTooManyBarcodes(barcodes) {
    const most = LIMITS.barcodesPerProduct;
    if (barcodes.length > most && new Set(barcodes.map(barcodeKey)).size > most) {
        throw new BadRow(`A product has at most ${most} barcodes.`);
    }
}

const listedProduct = ({ code, description }, supplierId) =>
    Object.assign(newProduct(randomUUID(), { code, description, unit: 'pcs' }, supplierId), {
        isListed: true,
    });

/** Works out what a list's rows would add to a catalogue. It only ever adds, so a second run finds nothing. */
export class Plan {
    #claims;
    #stored;
    #storedLinks;
    #supplierIds;
    #filed = new SupplierMaps();
    #companyKeys = new Map();
    /** For each of the list's products: up to two of its box sizes, since only a sole one is its pack size. */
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

    #file({ id, supplierId, code, barcodes }) {
        const { byCode, byBarcode } = this.#filed.of(supplierId);
        if (code) fileUnder(byCode, foldText(code), id);
        for (const barcode of barcodes) fileUnder(byBarcode, barcodeKey(barcode), id);
    }

    #keep(product) {
        if (product === this.#product(product.id)) return;
        this.products.set(product.id, product);
        this.#file(product);
    }

    #productOf(row, supplierId) {
        const { byCode, byBarcode } = this.#filed.of(supplierId);
        const sameCode = (byCode.get(foldText(row.code)) ?? []).map(this.#product);
        const sameBarcode = row.barcodes
            .flatMap((barcode) => byBarcode.get(barcodeKey(barcode)) ?? [])
            .map(this.#product)
            .filter(({ code }) => !code || !row.code);
        return (
            sameCode.find((product) => sameName(product, row)) ??
            sameCode.find((product) => shareABarcode(product, row)) ??
            sameCode.find(({ description }) => shareAWord(description, row.description)) ??
            sameBarcode.find((product) => row.barcodes.every((barcode) => hasBarcode(product, barcode))) ??
            sameBarcode[0]
        );
    }

    add(row) {
        if (!this.#companyKeys.has(row.supplier)) {
            this.#companyKeys.set(row.supplier, companyKey(row.supplier));
        }
        const supplierKey = this.#companyKeys.get(row.supplier);
        const supplierId = supplierKey ? (this.#supplierIds.get(supplierKey) ?? randomUUID()) : null;
        const known = this.#productOf(row, supplierId) ?? listedProduct(row, supplierId);
        refuseTooManyBarcodes([...known.barcodes, ...row.barcodes]);
        this.#claims.stake(row, supplierId);

        if (supplierKey && !this.#supplierIds.has(supplierKey)) {
            this.#addSupplier(supplierKey, { id: supplierId, name: row.supplier });
        }
        // A product that came from an invoice keeps the wording by which the next invoice finds it.
        const { description } = known.isListed && row.code && !sameName(known, row) ? row : known;
        const code = known.code || row.code;
        const isReworded = description !== known.description || code !== known.code;
        const product = row.barcodes.reduce(
            withBarcode,
            isReworded ? { ...known, code, description } : known,
        );
        this.#keep(product);

        const sizes = this.#boxSizes.get(product.id) ?? [];
        const isNewSize = row.pieces && row.code && !sizes.includes(row.pieces);
        this.#boxSizes.set(product.id, isNewSize ? [...sizes, row.pieces].slice(0, 2) : sizes);
        if (row.boxBarcode) this.#link(row, product);
    }

    #addSupplier(key, supplier) {
        if (this.newSuppliers.push(supplier) > MOST_NEW_SUPPLIERS) {
            throw new BadFile(
                `The list names over ${MOST_NEW_SUPPLIERS} new suppliers. Check its supplier column.`,
            );
        }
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
            if (twin) {
                this.#keep({
                    ...product,
                    barcodes: twin.barcodes,
                    packSize: product.packSize ?? twin.packSize,
                });
            }
        }
    }
}
