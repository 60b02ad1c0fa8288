import { hasGoods, indexLines, retally, tallyLines } from '@tallybay/rules';
import isEqual from 'fast-deep-equal';
import { foresee } from './foresee.js';
import { Ledger } from './Ledger.js';
import { keepLatest } from './Shelf.js';

const unlessEqual = (before, after) => (isEqual(before, after) ? before : after);

/**
 * One receipt as the user sees it: the server's copy with this phone's unsettled changes on top.
 * Each value keeps its identity until it changes, so a scan redraws only its own line.
 */
export class Delivery {
    #sources;
    #storedLines = new Map();
    #storedReports = new Map();
    #counted = new Map();
    #mergedInto = new Map();
    #header = null;
    #tally = tallyLines([]);
    #lines = null;
    #lineIndex = null;

    ledger = new Ledger();
    /** The Receipt with its `tally`; null if there is none, or no longer. */
    receipt = null;
    /** Whether all its lines and events are at hand. */
    isWhole = false;
    /** The lines to count, without their counts, so that scans leave this as it is. */
    outline = [];
    /** A draft's rows that are not goods. */
    leftOut = [];
    reports = [];

    /** @param sources `{ header(), changes(), scans(), isWhole(), product(id) }` */
    constructor(sources) {
        this.#sources = sources;
    }

    /** A line with its `receivedQty`, `needsRecount` and its product's `barcodes`. */
    line = (id) => this.#counted.get(this.#mergedInto.get(id) ?? id) ?? null;

    get lines() {
        return (this.#lines ??= this.outline.map(({ id }) => this.#counted.get(id)));
    }

    get lineIndex() {
        return (this.#lineIndex ??= indexLines(this.outline));
    }

    /** Takes in `[kind, record]` pairs from the server. */
    absorb(pairs) {
        const events = [];
        let isRearranged = false;
        for (const [kind, record] of pairs) {
            if (kind === 'event') events.push(record);
            else if (keepLatest(kind === 'line' ? this.#storedLines : this.#storedReports, record)) {
                isRearranged = true;
            }
        }
        if (isRearranged) this.#followMerges();
        const touched = this.ledger.addStored(events);
        if (this.#headerChanged() || isRearranged || !this.isWhole) this.rebuild();
        else this.#recount(touched);
    }

    /** A pull after a scan brings a header that differs only in its figures, which are worked out here. */
    #headerChanged() {
        const { tally, revision, eventCount, ...rest } = this.#sources.header() ?? {};
        const changed = !isEqual(rest, this.#header);
        this.#header = rest;
        return changed;
    }

    #followMerges() {
        const merged = [...this.#storedLines.values()].filter((line) => line.mergedInto);
        if (merged.length === this.#mergedInto.size) return;
        this.#mergedInto = new Map(merged.map(({ id, mergedInto }) => [id, mergedInto]));
        this.ledger.dropWaiting(this.ledger.waiting());
        this.ledger.addWaiting(this.#eventsOf(this.#sources.scans()));
    }

    #eventsOf = (scans) =>
        scans.flatMap(({ body, userId }) =>
            body.events.map((event) => ({
                ...event,
                userId,
                lineId: this.#mergedInto.get(event.lineId) ?? event.lineId,
            })),
        );

    addScans = (scans) => this.#recount(this.ledger.addWaiting(this.#eventsOf(scans)));

    dropScans = (scans) => this.#recount(this.ledger.dropWaiting(this.#eventsOf(scans)));

    #withCount(line) {
        const counted = {
            ...line,
            receivedQty: this.ledger.count(line),
            needsRecount: this.ledger.needsRecount(line.id),
        };
        return unlessEqual(this.#counted.get(line.id), counted);
    }

    #recount(lineIds) {
        for (const id of lineIds) {
            const before = this.#counted.get(id);
            if (id && (!before || before.removed)) return this.rebuild();
            const after = before && this.#withCount(before);
            if (after === before) continue;
            this.#counted.set(id, after);
            this.#tally = retally(this.#tally, before, after);
            this.#lines = null;
        }
        return this.receipt && this.#show(this.receipt);
    }

    #show(header) {
        const figures = this.isWhole && { tally: this.#tally };
        this.receipt = unlessEqual(this.receipt, { ...header, ...figures });
    }

    rebuild() {
        const sources = this.#sources;
        const stored = { header: sources.header(), lines: this.#storedLines, reports: this.#storedReports };
        const { header, lines, reports } = foresee(stored, sources.changes());

        // Counted goods keep a line, and its receipt, that someone else removed meanwhile.
        const rows = [...lines.values()]
            .filter((line) => !line.removed || this.ledger.count(line) > 0)
            .sort((a, b) => a.position - b.position)
            .map(({ receivedQty, revision, receiptId, sawOpen, readAs, packedAs, isCodeShared, ...line }) => {
                const product = sources.product(line.productId);
                return {
                    ...line,
                    productId: product?.id ?? line.productId,
                    barcodes: product?.barcodes ?? [],
                };
            });
        const isGoods = (line) => !line.leftOut || line.removed;
        const outline = unlessEqual(this.outline, rows.filter(isGoods));
        if (outline !== this.outline) this.#lineIndex = null;
        this.outline = outline;
        this.leftOut = unlessEqual(
            this.leftOut,
            rows.filter((line) => !isGoods(line)),
        );

        this.#lines = unlessEqual(
            this.#lines,
            outline.map((line) => this.#withCount(line)),
        );
        this.#counted = new Map(this.#lines.map((line) => [line.id, line]));
        this.#tally = tallyLines(this.#lines);
        this.reports = unlessEqual(
            this.reports,
            [...reports.values()].sort((a, b) => (a.requestedAt < b.requestedAt ? 1 : -1)),
        );
        this.isWhole = sources.isWhole();

        if (header && (!header.removed || hasGoods(this.#tally))) this.#show(header);
        else this.receipt = null;
    }
}
