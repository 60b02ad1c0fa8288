import { Catalogue } from './Catalogue.js';
import { Delivery } from './Delivery.js';
import { SHOWN_WHEN_REFUSED } from './foresee.js';
import { newestFirst } from './Mirror.js';

const IDLE_DELIVERIES_KEPT = 8;

function byReceipt(changes) {
    const groups = new Map();
    for (const change of changes.filter(({ receiptId }) => receiptId)) {
        if (!groups.has(change.receiptId)) groups.set(change.receiptId, []);
        groups.get(change.receiptId).push(change);
    }
    return groups;
}

const isScan = (change) => change.type === 'scan';

/** What the screens show: the mirror of the server with the outbox laid over it. */
export class Picture {
    #mirror;
    #outbox;
    #announce;
    #open = new Map();
    /** The unsettled changes other than scans, which are many and are counted apart. */
    #edits = [];
    #list = null;
    #catalogueRead = null;

    catalogue = new Catalogue();

    constructor({ mirror, outbox, announce }) {
        this.#mirror = mirror;
        this.#outbox = outbox;
        this.#announce = () => {
            this.#list = null;
            announce();
        };
    }

    /** Every receipt on the phone, newest first. */
    get receipts() {
        if (!this.#list) {
            const ids = new Set([...this.#mirror.headers.keys(), ...this.#open.keys()]);
            this.#list = [...ids].map(this.receipt).filter(Boolean).sort(newestFirst);
        }
        return this.#list;
    }

    receipt = (id) => {
        if (this.#open.has(id)) return this.#open.get(id).delivery.receipt;
        const header = this.#mirror.headers.get(id);
        return header && !header.removed ? header : null;
    };

    isOpen = (id) => this.#open.has(id);

    /** `{ delivery, loaded }` for a receipt. The delivery is there at once and fills as it is read. */
    open(id) {
        if (this.#open.has(id)) return this.#open.get(id);
        const entry = { holders: 0, isRead: false };
        const mine = ({ receiptId }) => receiptId === id;
        const scans = () => this.#outbox.unsettled().filter((change) => mine(change) && isScan(change));
        const refused = () =>
            this.#outbox.setAside
                .filter(({ change }) => mine(change) && SHOWN_WHEN_REFUSED.includes(change.type))
                .map(({ change, code, message }) => ({ ...change, refusal: { code, message } }));

        entry.delivery = new Delivery({
            header: () => this.#mirror.headers.get(id),
            changes: () => [...this.#edits.filter(mine), ...refused()],
            scans,
            isWhole: () =>
                entry.isRead &&
                (this.#mirror.whole.has(id) || this.#edits.some((change) => mine(change) && change.creates)),
            product: (productId) => this.catalogue.product(productId),
        });
        this.#open.set(id, entry);
        entry.delivery.rebuild();
        entry.delivery.addScans(scans());

        const stored = [];
        entry.loaded = this.#mirror
            .readReceipt(id, (pairs) => stored.push(pairs))
            .then(() => {
                entry.isRead = true;
                entry.delivery.absorb(stored.flat());
                this.#announce();
            });
        return entry;
    }

    /** Keeps a receipt in memory until the function that this gives is called. */
    hold(id) {
        const entry = this.open(id);
        entry.holders += 1;
        return () => {
            entry.holders -= 1;
            const busy = byReceipt(this.#outbox.outstanding());
            const idle = [...this.#open].filter(([other, { holders }]) => !holders && !busy.has(other));
            for (const [other] of idle.slice(0, -IDLE_DELIVERIES_KEPT)) this.#open.delete(other);
        };
    }

    loadCatalogue() {
        return (this.#catalogueRead ??= this.#mirror
            .readCatalogue((pairs) => this.catalogue.absorb(pairs))
            .then(() => {
                this.catalogue.isLoaded = true;
                this.#replayCatalogue();
                this.#announce();
            }));
    }

    #rebuildAll() {
        for (const { delivery } of this.#open.values()) delivery.rebuild();
    }

    #replayCatalogue() {
        this.catalogue.replay(this.#edits);
        this.#rebuildAll();
    }

    refresh() {
        this.#rebuildAll();
        this.#announce();
    }

    /** Builds the picture from the mirror and the outbox as they are now. */
    async draw() {
        const held = [...this.#open].filter(([, { holders }]) => holders);
        this.#open.clear();
        this.#edits = this.#outbox.unsettled().filter((change) => !isScan(change));
        this.catalogue.replay(this.#edits);
        for (const [id, { holders }] of held) this.open(id).holders = holders;
        const busy = byReceipt(this.#outbox.outstanding());
        await Promise.all([...busy.keys()].map((id) => this.open(id).loaded));
        this.#announce();
    }

    /** Shows changes that were just stored in the outbox. */
    add(changes) {
        const edits = changes.filter((change) => !isScan(change));
        this.#edits.push(...edits);
        for (const change of edits) this.catalogue.apply(change);
        if (edits.length) this.#rebuildAll();
        for (const [id, own] of byReceipt(changes)) this.open(id).delivery.addScans(own.filter(isScan));
        this.#announce();
    }

    /** Stops showing changes that have left the outbox, settled or refused. */
    drop(changes) {
        const gone = new Set(changes);
        for (const [id, own] of byReceipt(changes)) this.open(id).delivery.dropScans(own.filter(isScan));
        if (!changes.every(isScan)) {
            this.#edits = this.#edits.filter((change) => !gone.has(change));
            this.#replayCatalogue();
        }
        this.#announce();
    }

    /** Shows a page from the server at once, and resolves when it is stored. */
    absorb(page) {
        const { catalogue, byReceipt: pairs, written } = this.#mirror.absorb(page);
        for (const [id, own] of pairs) this.#open.get(id)?.delivery.absorb(own);
        if (catalogue.length && this.#catalogueRead) {
            this.catalogue.absorb(catalogue);
            this.#replayCatalogue();
        }
        if (pairs.size || catalogue.length) this.#announce();
        return written;
    }
}
