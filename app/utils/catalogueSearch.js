import { foldText, searchWords } from '@tallybay/rules';

const SLICE_MS = 12;
const RECORDS_PER_LOOK_AT_CLOCK = 256;

const productTexts = new WeakMap();

function textOfProduct(product) {
    if (!product) return '';
    if (!productTexts.has(product)) {
        productTexts.set(
            product,
            foldText([product.description, product.code, ...product.barcodes].join(' ')),
        );
    }
    return productTexts.get(product);
}

const byText = (a, b) => Number(a.text > b.text) - Number(a.text < b.text);

/**
 * Finds the products or box links that hold each word of `search`, and returns their `total` and the first
 * `limit` by description. It yields every few milliseconds and never sorts them all, so typing stays smooth.
 */
export function* searchCatalogue(catalogue, records, { search, limit }) {
    const words = searchWords(search);
    let best = [];
    let cutOff = null;
    let total = 0;
    let sliceEnd = performance.now() + SLICE_MS;

    for (let place = 0; place < records.length; place += 1) {
        if (place % RECORDS_PER_LOOK_AT_CLOCK === 0 && performance.now() > sliceEnd) {
            yield;
            sliceEnd = performance.now() + SLICE_MS;
        }
        const record = records[place];
        const text = record.boxBarcode
            ? `${textOfProduct(catalogue.product(record.productId))} ${record.boxBarcode.toLowerCase()}`
            : textOfProduct(record);
        if (!words.every((word) => text.includes(word))) continue;
        total += 1;
        if (cutOff === null || text < cutOff) best.push({ record, text });
        if (best.length === 2 * limit) {
            best = best.sort(byText).slice(0, limit);
            cutOff = best[limit - 1].text;
        }
    }
    return {
        total,
        found: best
            .sort(byText)
            .slice(0, limit)
            .map(({ record }) => record),
    };
}
