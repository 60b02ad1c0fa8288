const CATALOGUE_IDS_PER_ENTRY = 500;

/** Collects what one transaction touches, as the entries that the change log stores. */
export class ChangeSet {
    #catalogue = new Map();
    #receipts = new Map();
    #profile = false;

    /** @param {'suppliers' | 'products' | 'boxLinks'} kind */
    catalogue(kind, ids) {
        if (!this.#catalogue.has(kind)) this.#catalogue.set(kind, new Set());
        for (const id of ids) this.#catalogue.get(kind).add(id);
    }

    /** The receipt itself, and with it the ids of `lines` and `reports` and a range of `events` ordinals. */
    receipt(receiptId, { lines = [], reports = [], ...rest } = {}) {
        const before = this.#receipts.get(receiptId) ?? { receiptId, lines: [], reports: [] };
        this.#receipts.set(receiptId, {
            ...before,
            ...rest,
            lines: [...new Set([...before.lines, ...lines])],
            reports: [...before.reports, ...reports],
        });
    }

    /** The business's details or its members. */
    profile() {
        this.#profile = true;
    }

    /** Each entry with its `weight`, the number of records that a pull of it carries. */
    entries() {
        const entries = this.#profile ? [{ weight: 1, touched: { profile: true } }] : [];
        for (const [kind, touchedIds] of this.#catalogue) {
            const ids = [...touchedIds];
            for (let from = 0; from < ids.length; from += CATALOGUE_IDS_PER_ENTRY) {
                const part = ids.slice(from, from + CATALOGUE_IDS_PER_ENTRY);
                entries.push({ weight: part.length, touched: { [kind]: part } });
            }
        }
        for (const touched of this.#receipts.values()) {
            const [first, last] = touched.events ?? [1, 0];
            entries.push({ weight: 2 + touched.lines.length + last - first, touched });
        }
        return entries;
    }
}
