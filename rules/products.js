import { areVariants, goodsName, shapeOf, shareAWord } from './goodsNames.js';
import { pieceBarcodeOf, replacedPacking } from './invoiceLines.js';
import { LIMITS } from './limits.js';
import { learnPacking } from './packings.js';
import { barcodeKey, describeBarcode } from './scanning/index.js';
import { foldText } from './text.js';

/** Equal for two lines with the same code and description. */
export const wordingOf = ({ code, description }) => `${foldText(code)}\t${foldText(description)}`;

const byCode = (supplierId, code) => `code ${supplierId ?? ''} ${foldText(code)}`;
const byName = (supplierId, description) => `name ${supplierId ?? ''} ${goodsName(description)}`;
const byMisreading = (supplierId, line) => `read ${supplierId ?? ''} ${wordingOf(line)}`;

export const barcodeLookupKey = (barcode) => `bar ${barcodeKey(barcode)}`;

// Long enough for any real text, and short enough for a database index.
const cut = (key) => (key.length > 600 ? [...key].slice(0, 600).join('') : key);

/** Every key under which a product is found, on the phone and on the server. */
export function productKeys({ supplierId, code, description, barcodes, misreadings, isListed }) {
    const keys = [
        ...misreadings.map((misreading) => byMisreading(supplierId, misreading)),
        ...(code ? [byCode(supplierId, code)] : []),
        ...barcodes.map(barcodeLookupKey),
        byName(supplierId, description),
        // An imported list may not name its supplier as the invoice does.
        ...(isListed ? [code ? byCode(null, code) : byName(null, description)] : []),
    ];
    return [...new Set(keys.map(cut))];
}

export const hasBarcode = (product, barcode) =>
    product.barcodes.some((known) => barcodeKey(known) === barcodeKey(barcode));

/** The barcode to fill in on a line. A taught scale label is a pattern, which a line cannot hold. */
export const newestBarcode = (product) =>
    product?.barcodes.filter((barcode) => describeBarcode(barcode) === barcode).at(-1) ?? null;

/** The lookups that lead from an invoice line to its product, best first, each with what must also hold. */
function lookups(line, supplierId) {
    const any = () => true;
    const sameBarcode = (product) =>
        !pieceBarcodeOf(line) || !product.barcodes.length || hasBarcode(product, line.barcode);
    const likeCode = (product) => !line.code || !product.code || shapeOf(line.code) === shapeOf(product.code);
    // A code with no supplier behind it may be anyone's, so the description has to agree too.
    const alike = (product) => sameBarcode(product) && shareAWord(line.description, product.description);
    // An imported list may hold the shop's own codes, which can equal one of the supplier's by chance.
    const plausible = ({ isListed, description }) => !isListed || shareAWord(line.description, description);
    const sameName = (product) => goodsName(line.description) === goodsName(product.description);
    const sameGoods = (product) => plausible(product) && !areVariants(line.description, product.description);
    // Under a code that stands for one product only, any description is that product's.
    const soleGoods = (product, _, all) =>
        plausible(product) && !line.isCodeShared && (product.isListed || all.length === 1);
    // A person who puts a corrected wording back says that it was no misreading.
    const isReadRight = (product) => wordingOf(correctionOf(product, line) ?? {}) === wordingOf(line);
    return [
        [byMisreading(supplierId, line), isReadRight],
        !line.readAs && [byMisreading(supplierId, line), any],
        ...[sameName, sameGoods, soleGoods].map(
            (accepts) => supplierId && line.code && [byCode(supplierId, line.code), accepts],
        ),
        line.barcode && [barcodeLookupKey(line.barcode), any],
        [byName(supplierId, line.description), (product) => likeCode(product) && sameBarcode(product)],
        line.code && [
            byCode(null, line.code),
            (product) => alike(product) && (!line.isCodeShared || sameGoods(product)),
        ],
        supplierId && [byName(null, line.description), sameBarcode],
    ]
        .filter(Boolean)
        .map(([key, accepts]) => ({ key: cut(key), accepts }));
}

export const lineKeys = (line, supplierId) => lookups(line, supplierId).map(({ key }) => key);

/** The product that an invoice line stands for. `productsAt(key)` lists the products under one key. */
export function matchProduct(line, supplierId, productsAt) {
    for (const { key, accepts } of lookups(line, supplierId)) {
        const product = productsAt(key).find(accepts);
        if (product) return product;
    }
    return null;
}

/** A line whose barcode is a known box code takes that box's product, and keeps no barcode. */
export function withoutBoxCode(line, boxLinkFor) {
    const link = line.barcode && boxLinkFor(line.barcode);
    return link ? { ...line, barcode: null, productId: link.productId } : line;
}

/** The product with one more unit barcode. Past the limit, the oldest gives way. */
export const withBarcode = (product, barcode) =>
    hasBarcode(product, barcode)
        ? product
        : { ...product, barcodes: [...product.barcodes, barcode].slice(-LIMITS.barcodesPerProduct) };

export const withoutBarcode = (product, barcode) => ({
    ...product,
    barcodes: product.barcodes.filter((known) => barcodeKey(known) !== barcodeKey(barcode)),
});

export const newProduct = (id, { code, description, unit }, supplierId) => ({
    id,
    supplierId: supplierId ?? null,
    code,
    description,
    unit,
    packSize: null,
    barcodes: [],
    misreadings: [],
});

const MISREADINGS_KEPT = 10;

/**
 * The product with what a confirmed line teaches about it: its barcode, the pieces in its case, and
 * how the reader spelt it before a person put that right. The same object if nothing is new.
 */
export function learnFromLine(product, line, supplierId) {
    let learned = learnPacking(product, line, supplierId);
    if (pieceBarcodeOf(line)) learned = withBarcode(learned, line.barcode);
    if (line.readAs) {
        const key = wordingOf(line.readAs);
        const others = product.misreadings.filter((misreading) => wordingOf(misreading) !== key);
        const misreadings = [
            ...others,
            { ...line.readAs, as: { code: line.code, description: line.description } },
        ];
        learned = { ...learned, misreadings: misreadings.slice(-MISREADINGS_KEPT) };
        // A product that was made from the wrong wording takes the right one.
        const wrong = [key, wordingOf(correctionOf(product, line.readAs) ?? line.readAs)];
        if (wrong.includes(wordingOf(product))) learned = { ...learned, ...misreadings.at(-1).as };
    }
    return learned;
}

/** What the reader gave for a line that is being reworded, also if this is not its first correction. */
function readingBehind({ misreadings }, before, after) {
    const isReworded = before.code !== after.code || before.description !== after.description;
    if (!isReworded || before.productId !== after.productId) return null;
    const { code, description } =
        misreadings.filter(({ as }) => wordingOf(as) === wordingOf(before)).at(-1) ?? before;
    return { code, description };
}

/** The product after a person corrected one of its lines. A barcode struck out is forgotten. */
export function learnFromEdit(product, before, after, supplierId) {
    const packedAs = replacedPacking(before, after);
    // If what were taken for pieces are cases, the barcode beside them may be a case's.
    const [was, is] = [before, after].map((line) =>
        packedAs === undefined ? line.barcode : pieceBarcodeOf(line),
    );
    const lessons = {
        packedAs,
        barcode: was === is ? null : is,
        readAs: readingBehind(product, before, after),
    };
    const kept = was && was !== is ? withoutBarcode(product, was) : product;
    return learnFromLine(kept, { ...after, ...lessons }, supplierId);
}

/** The code and description that a person once gave to this very reading, if any. */
export const correctionOf = (product, line) =>
    product.misreadings.find((misreading) => wordingOf(misreading) === wordingOf(line))?.as;

// A key that more products share tells them apart no better, and trying them all would be quadratic.
export const PRODUCTS_TRIED_PER_KEY = 20;

/** Products by id and by lookup key. */
export class ProductIndex {
    #byId = new Map();
    #idsByKey = new Map();

    constructor(products = []) {
        for (const product of products) this.set(product);
    }

    get = (id) => this.#byId.get(id);

    /** The product that an id stands for now, which differs once it was merged into another. */
    current = (id) => this.get(this.get(id)?.mergedInto ?? id);

    at = (key) => (this.#idsByKey.get(key) ?? []).slice(0, PRODUCTS_TRIED_PER_KEY).map(this.get);

    values = () => this.#byId.values();

    set(product) {
        const [before, after] = [this.get(product.id), product].map((version) =>
            version && !version.removed ? productKeys(version) : [],
        );
        this.#byId.set(product.id, product);
        for (const key of before.filter((old) => !after.includes(old))) {
            const ids = this.#idsByKey.get(key);
            ids.splice(ids.indexOf(product.id), 1);
        }
        for (const key of after.filter((fresh) => !before.includes(fresh))) {
            const ids = this.#idsByKey.get(key);
            if (ids) ids.push(product.id);
            else this.#idsByKey.set(key, [product.id]);
        }
    }
}
