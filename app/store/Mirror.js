import { keepLatest, Shelf } from './Shelf.js';

export const RECENT_CLOSED_KEPT = 100;

const pairsOf = (kind, records = []) => records.map((record) => [kind, record]);

export const newestFirst = (a, b) => (a.createdAt + a.id < b.createdAt + b.id ? 1 : -1);

/**
 * The phone's stored copy of the server's records. Only the receipts' headers are read at the start;
 * the catalogue and each receipt's lines and events are read when they are needed.
 */
export class Mirror {
    #locker;
    #shelves = new Map();

    headers = new Map();
    /** The ids of the receipts whose every line and event is on the phone. */
    whole = new Set();
    cursor = null;
    /** False once it has taken in anything, even if that was never stored. */
    isEmpty = false;

    static async open(locker) {
        const mirror = new Mirror();
        mirror.#locker = locker;
        mirror.cursor = await locker.get('cursor');
        if (!mirror.cursor) await mirror.clear();
        await mirror.#shelf('headers').read((pairs) => mirror.#noteHeaders(pairs));
        return mirror;
    }

    #shelf(name) {
        if (!this.#shelves.has(name)) this.#shelves.set(name, new Shelf(this.#locker, name));
        return this.#shelves.get(name);
    }

    #shelfNames = () => [
        ...new Set([
            ...this.#locker.names('shelf:').map((name) => name.split(':')[1]),
            ...this.#shelves.keys(),
        ]),
    ];

    #noteHeaders(pairs) {
        for (const [kind, record] of pairs) {
            if (kind === 'whole') this.whole.add(record.id);
            else keepLatest(this.headers, record);
        }
    }

    readCatalogue = (onPairs) => this.#shelf('catalogue').read(onPairs);

    readReceipt = (id, onPairs) => this.#shelf(id).read(onPairs);

    /**
     * Takes in a page from the server. Gives its `catalogue` pairs and the pairs `byReceipt` at once, and
     * `written`, which resolves when all is stored. Headers go last, since they vouch for the rest.
     */
    absorb({ receipts, suppliers, products, boxLinks }) {
        const catalogue = [
            ...pairsOf('supplier', suppliers),
            ...pairsOf('product', products),
            ...pairsOf('boxLink', boxLinks),
        ];
        const byReceipt = new Map();
        const headers = [];
        for (const { lines, leftOut, events, reports, isNew, ...header } of receipts) {
            byReceipt.set(header.id, [
                ...pairsOf('line', lines),
                ...pairsOf('line', leftOut),
                ...pairsOf('event', events),
                ...pairsOf('report', reports),
            ]);
            headers.push(['receipt', header], ...(isNew ? [['whole', { id: header.id }]] : []));
        }
        this.#noteHeaders(headers);
        this.isEmpty = false;

        const parts = [['catalogue', catalogue], ...byReceipt].filter(([, pairs]) => pairs.length);
        const written = Promise.all(parts.map(([name, pairs]) => this.#shelf(name).append(pairs))).then(() =>
            this.#shelf('headers').append(headers),
        );
        return { catalogue, byReceipt, written };
    }

    async moveCursor(cursor) {
        if (cursor !== this.cursor) await this.#locker.set('cursor', cursor);
        this.cursor = cursor;
    }

    async dropReceipts(ids) {
        const gone = new Set(ids);
        for (const id of ids) {
            this.headers.delete(id);
            this.whole.delete(id);
        }
        if (gone.size) await this.#shelf('headers').keepOnly(([, { id }]) => !gone.has(id));
        const isUnused = (name) =>
            name !== 'headers' && name !== 'catalogue' && !this.headers.has(name) && !this.whole.has(name);
        for (const name of this.#shelfNames().filter(isUnused)) await this.#shelf(name).clear();
    }

    /** Rewrites every shelf with only the latest copy of each record, which `onRecord` is shown. */
    async dropOutdated(onRecord) {
        for (const name of this.#shelfNames()) {
            await this.#shelf(name).keepOnly(([, record]) => {
                onRecord(record);
                return true;
            });
        }
    }

    /** The cursor goes first: without one, whatever is left is cleared at the next start. */
    async clear() {
        await this.#locker.remove(this.#locker.names('cursor'));
        this.cursor = null;
        this.headers.clear();
        this.whole.clear();
        for (const name of this.#shelfNames()) await this.#shelf(name).clear();
        this.isEmpty = true;
    }
}
