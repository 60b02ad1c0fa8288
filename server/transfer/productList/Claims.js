import { barcodeKey, foldText } from '@tallybay/rules';
import { BadRow, quoted } from './faults.js';
import { SupplierMaps } from './SupplierMaps.js';

const STORED = {};

export const sameName = (a, b) =>
    a.description === b.description || foldText(a.description) === foldText(b.description);

const clash = (text, meaning, { row }) =>
    new BadRow(`${quoted(text)} is ${meaning} ${row ? `on row ${row}` : 'in Box links'}.`);

const keepFirst = (map, key, row) => map.has(key) || map.set(key, row);

/** The first row to use each code, so that a row which says otherwise is refused rather than guessed at. */
export class Claims {
    #products = new SupplierMaps();
    #units = new Map();
    #boxes = new Map();
    #storedBoxes;

    constructor({ products, boxLinks }) {
        for (const barcode of products.flatMap(({ barcodes }) => barcodes)) {
            this.#units.set(barcodeKey(barcode), STORED);
        }
        const boxKeys = boxLinks.map(({ boxBarcode }) => barcodeKey(boxBarcode));
        this.#storedBoxes = new Set(boxKeys.filter((key) => !this.#units.has(key)));
    }

    #checkProduct(row, { byCode, byBarcode }) {
        const first = byCode.get(foldText(row.code));
        if (first && !sameName(first, row)) throw clash(row.code, 'the code of another product', first);
        for (const barcode of row.barcodes) {
            const key = barcodeKey(barcode);
            const box = this.#storedBoxes.has(key) ? STORED : this.#boxes.get(key);
            if (box) throw clash(barcode, 'the barcode of a box', box);
            const owner = byBarcode.get(key);
            if (owner && !sameName(owner, row)) throw clash(barcode, 'the barcode of another product', owner);
        }
    }

    #checkBox(row) {
        const { boxBarcode } = row;
        const key = barcodeKey(boxBarcode);
        if (this.#units.has(key)) {
            throw clash(boxBarcode, 'the barcode of a single item', this.#units.get(key));
        }
        const first = this.#boxes.get(key);
        if (!first) return;
        if (first.pieces !== row.pieces) throw clash(boxBarcode, 'a box of another size', first);
        // Two suppliers word one product differently, but its barcode tells that the box is the same.
        const [ours, theirs] = [row, first].map(({ barcodes: [barcode] }) => barcode && barcodeKey(barcode));
        const isSameProduct = sameName(first, row) || (ours && ours === theirs);
        if (!isSameProduct) throw clash(boxBarcode, 'the box of another product', first);
    }

    stake(row, supplierId) {
        const own = this.#products.of(supplierId);
        this.#checkProduct(row, own);
        if (row.boxBarcode) {
            this.#checkBox(row);
            keepFirst(this.#boxes, barcodeKey(row.boxBarcode), row);
        }
        if (row.code) keepFirst(own.byCode, foldText(row.code), row);
        for (const key of row.barcodes.map(barcodeKey)) {
            keepFirst(this.#units, key, row);
            keepFirst(own.byBarcode, key, row);
        }
    }
}
