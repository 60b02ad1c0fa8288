import {
    barcodeKey,
    indexBoxLinks,
    learnFromBoxEdit,
    learnFromEdit,
    learnFromLine,
    matchProduct,
    matchSupplier,
    newProduct,
    ProductIndex,
    withBarcode,
    withoutBarcode,
} from '@tallybay/rules';
import { keepLatest } from './Shelf.js';

const emptyLayer = () => ({
    products: new ProductIndex(),
    suppliers: new Map(),
    links: new Map(),
    linkIds: new Map(),
});

function putLink(layer, link) {
    layer.links.set(link.id, link);
    const key = barcodeKey(link.boxBarcode);
    layer.linkIds.set(key, [...(layer.linkIds.get(key) ?? []).filter((id) => id !== link.id), link.id]);
}

/** The business's suppliers, products and box links: the server's, with this phone's changes on top. */
export class Catalogue {
    #stored = emptyLayer();
    #own = emptyLayer();
    #lists = {};

    /** Whether the phone's stored copy has been read. It is read after the first screen is up. */
    isLoaded = false;

    product(id) {
        const current = this.#stored.products.get(id)?.mergedInto ?? id;
        return this.#own.products.get(current) ?? this.#stored.products.get(current);
    }

    productsAt = (key) => [
        ...this.#own.products.at(key),
        ...this.#stored.products.at(key).filter(({ id }) => !this.#own.products.get(id)),
    ];

    matchProduct = (line, supplierId) => matchProduct(line, supplierId, this.productsAt);

    supplier = (id) => this.#live('suppliers', id);

    matchSupplier = (named) => matchSupplier(this.suppliers, named);

    boxLink = (id) => this.#live('links', id);

    /** The link that a box's barcode has now, if any. */
    boxLinkFor(barcode) {
        const key = barcodeKey(barcode);
        const ids = [this.#stored, this.#own].flatMap((layer) => layer.linkIds.get(key) ?? []);
        return ids.map(this.boxLink).filter(Boolean).at(-1);
    }

    /** Stands in for an index of every link, so that none has to be rebuilt when one is added. */
    boxIndex = {
        get: (key) => {
            const link = this.boxLinkFor(key);
            return link && indexBoxLinks([this.#withProduct(link)]).get(key);
        },
    };

    #withProduct(link) {
        const product = this.product(link.productId);
        return { ...link, productId: product?.id ?? link.productId, unitBarcodes: product?.barcodes };
    }

    #live(kind, id) {
        const record = this.#own[kind].get(id) ?? this.#stored[kind].get(id);
        return record?.removed ? undefined : record;
    }

    #list(kind) {
        const own = this.#own[kind];
        return (this.#lists[kind] ??= [...this.#stored[kind].values()]
            .filter(({ id }) => !own.get(id))
            .concat([...own.values()])
            .filter(({ removed }) => !removed));
    }

    get suppliers() {
        return this.#list('suppliers');
    }

    get products() {
        return this.#list('products');
    }

    get boxLinks() {
        return this.#list('links');
    }

    /** Takes in `[kind, record]` pairs from the server. Follow it with `replay`. */
    absorb(pairs) {
        const stored = this.#stored;
        for (const [kind, record] of pairs) {
            if (kind === 'supplier') keepLatest(stored.suppliers, record);
            else if (kind === 'boxLink' && keepLatest(stored.links, record)) putLink(stored, record);
            else if (kind === 'product' && !(stored.products.get(record.id)?.revision >= record.revision)) {
                stored.products.set(record);
            }
        }
    }

    forgetStored() {
        this.#stored = emptyLayer();
    }

    /** Lays this phone's unsettled changes over the server's records afresh. */
    replay(changes) {
        this.#own = emptyLayer();
        this.#lists = {};
        for (const change of changes) this.apply(change);
    }

    /** Lays one more change on top. */
    apply(change) {
        this.#effects[change.type]?.(change);
        this.#lists = {};
    }

    #changeProduct(id, revise, fallback) {
        const product = this.product(id) ?? fallback;
        if (product) this.#own.products.set(revise(product));
    }

    #learn = (line, supplierId) =>
        this.#changeProduct(
            line.productId,
            (product) => learnFromLine(product, line, supplierId),
            newProduct(line.productId, line, supplierId),
        );

    #addSupplier = (supplier) =>
        this.supplier(supplier.id) ||
        this.#own.suppliers.set(supplier.id, { vatNumber: null, email: null, ...supplier });

    #changeSupplier = (id, fields) =>
        this.supplier(id) && this.#own.suppliers.set(id, { ...this.supplier(id), ...fields });

    #changeLink = (id, fields) => this.boxLink(id) && putLink(this.#own, { ...this.boxLink(id), ...fields });

    #nameSupplier = ({ supplierId: id, supplierName: name, supplierVat }) =>
        id && this.#addSupplier({ id, name, vatNumber: supplierVat ?? null });

    #effects = {
        saveReceipt: ({ body }) => {
            this.#nameSupplier(body);
            for (const line of body.lines ?? []) this.#learn(line, body.supplierId);
        },
        editReceipt: ({ body }) => this.#nameSupplier(body),
        addLine: ({ body, supplierId }) => this.#learn(body.line, supplierId),
        editLine: ({ body, before, supplierId }) =>
            this.#changeProduct(body.productId ?? before.productId, (product) =>
                learnFromEdit(product, before, { ...before, ...body }, supplierId),
            ),
        teachBarcode: ({ targetId, body }) =>
            this.#changeProduct(targetId, (product) => withBarcode(product, body.barcode)),
        forgetBarcode: ({ targetId, body }) =>
            this.#changeProduct(targetId, (product) => withoutBarcode(product, body.barcode)),
        linkBox: ({ body, userId, at }) =>
            this.#stored.links.has(body.id) ||
            putLink(this.#own, { ...body, createdBy: userId, createdAt: at }),
        editBoxLink: ({ targetId, body }) => {
            const link = this.boxLink(targetId);
            if (!link) return;
            this.#changeProduct(body.productId ?? link.productId, (product) =>
                learnFromBoxEdit(product, link, body),
            );
            this.#changeLink(targetId, body);
        },
        removeBoxLink: ({ targetId }) => this.#changeLink(targetId, { removed: true }),
        takeBackBoxLink: ({ targetId }) => this.#changeLink(targetId, { removed: true }),
        addSupplier: ({ body }) => this.#addSupplier(body),
        editSupplier: ({ targetId, body }) => this.#changeSupplier(targetId, body),
        removeSupplier: ({ targetId }) => this.#changeSupplier(targetId, { removed: true }),
    };
}
