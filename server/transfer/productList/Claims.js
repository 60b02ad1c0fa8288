import { barcodeKey, foldText } from '@tallybay/rules';
import { BadRow, quoted } from './faults.js';

/** What each code stands for so far, so that a row which says otherwise is refused rather than guessed at. */
export class Claims {
    #claims = new Map();

    constructor({ products, boxLinks }) {
        for (const { boxBarcode } of boxLinks)
            this.#claims.set(`scan ${barcodeKey(boxBarcode)}`, { meaning: 'box' });
        for (const barcode of products.flatMap(({ barcodes }) => barcodes))
            this.#claims.set(`scan ${barcodeKey(barcode)}`, { meaning: 'unit' });
    }

    stake({ row, code, description, barcodes, boxBarcode, pieces }, supplierId) {
        const name = foldText(description);
        const [unitKey, boxKey] = [barcodes[0], boxBarcode].map((barcode) => barcode && barcodeKey(barcode));
        const claims = [
            code && [`code ${supplierId} ${foldText(code)}`, name, code, 'the code of another product'],
            ...barcodes.flatMap((barcode) => [
                [`scan ${barcodeKey(barcode)}`, 'unit', barcode, 'the barcode of a box'],
                [
                    `unit ${supplierId} ${barcodeKey(barcode)}`,
                    name,
                    barcode,
                    'the barcode of another product',
                ],
            ]),
            boxKey && [`scan ${boxKey}`, 'box', boxBarcode, 'the barcode of a single item'],
            boxKey && [`pieces ${boxKey}`, pieces, boxBarcode, 'a box of another size'],
            boxKey && [`box ${boxKey}`, name, boxBarcode, 'the box of another product', unitKey],
        ].filter(Boolean);

        for (const [key, meaning, text, otherwise, alias] of claims) {
            const first = this.#claims.get(key);
            // Two suppliers word one product differently, but its barcode tells that the box is the same.
            if (!first || first.meaning === meaning || (alias && first.alias === alias)) continue;
            throw new BadRow(
                `${quoted(text)} is ${otherwise} ${first.row ? `on row ${first.row}` : 'in Box links'}.`,
            );
        }
        for (const [key, meaning, , , alias] of claims) {
            if (!this.#claims.has(key)) this.#claims.set(key, { row, meaning, alias });
        }
    }
}
