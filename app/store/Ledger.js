import {
    addQuantities,
    countAfresh,
    countEvent,
    latestTypedIds,
    needsRecount,
    perCaseOf,
} from '@tallybay/rules';

export const scanIdOf = (event) => event.scanId ?? event.id;

const inOrder = ({ stored, waiting }) => [
    ...stored.sort((a, b) => a.ordinal - b.ordinal),
    ...waiting.values(),
];

/**
 * One receipt's events: those that the server has stored and those still waiting on this phone. An event
 * counts once, by its id. Adding one costs the same however many there are.
 */
export class Ledger {
    #lines = new Map();
    #storedIds = new Set();
    #storedUndos = new Set();
    #scans = new Map();

    #line(lineId) {
        if (!this.#lines.has(lineId)) {
            this.#lines.set(lineId, {
                stored: [],
                storedSum: 0,
                waiting: new Map(),
                corrections: new Map(),
                perCases: new Set(),
                count: 0,
            });
        }
        return this.#lines.get(lineId);
    }

    #file(event) {
        const line = this.#line(event.lineId);
        const others = this.eventsOf(scanIdOf(event)).filter(({ id }) => id !== event.id);
        this.#scans.set(scanIdOf(event), [...others, event]);
        if (event.typedQty != null || event.undoes) line.corrections.set(event.id, event);
        // A balance that the server added for a change of unit is in no unit that a line can have.
        if (event.perCase) line.perCases.add(event.isBalancing ? 0 : event.perCase);
        line.history = null;
        return line;
    }

    /** Waiting events follow the stored ones, as they will on the server. */
    #recount(lineId) {
        const line = this.#line(lineId);
        line.count = Math.max(0, line.storedSum);
        line.history = null;
        for (const event of line.waiting.values()) {
            if (this.#isOutdated(event)) line.waiting.delete(event.id);
            else line.count = countEvent(line.count, event).count;
        }
    }

    #isOutdated = (event) => this.#storedIds.has(event.id) || this.#storedUndos.has(event.undoes);

    /** Each of these three gives the ids of the lines that it touched. */
    addStored(events) {
        const touched = new Set();
        for (const event of events) {
            if (this.#storedIds.has(event.id)) continue;
            this.#storedIds.add(event.id);
            if (event.undoes) this.#storedUndos.add(event.undoes);
            const line = this.#file(event);
            line.stored.push(event);
            line.storedSum = addQuantities(line.storedSum, event.qtyAdded);
            touched.add(event.lineId);
        }
        touched.forEach((lineId) => this.#recount(lineId));
        return touched;
    }

    addWaiting(events) {
        for (const event of events) {
            if (this.#isOutdated(event) || this.#line(event.lineId).waiting.has(event.id)) continue;
            const line = this.#file(event);
            line.waiting.set(event.id, event);
            line.count = countEvent(line.count, event).count;
        }
        return new Set(events.map(({ lineId }) => lineId));
    }

    dropWaiting(events) {
        const touched = new Set();
        for (const event of events) {
            const line = this.#line(event.lineId);
            if (!line.waiting.delete(event.id)) continue;
            line.corrections.delete(event.id);
            this.#scans.delete(scanIdOf(event));
            touched.add(event.lineId);
        }
        touched.forEach((lineId) => this.#recount(lineId));
        return touched;
    }

    waiting = () => [...this.#lines.values()].flatMap((line) => [...line.waiting.values()]);

    /** A line's count in its present unit. The running sum holds while everything was counted in that one. */
    count(line) {
        const own = this.#lines.get(line.id);
        if (!own) return 0;
        const isConverted = [...own.perCases].some((perCase) => perCase !== perCaseOf(line));
        return isConverted ? countAfresh(inOrder(own), line) : own.count;
    }

    #corrections = (lineId) => [...(this.#lines.get(lineId)?.corrections.values() ?? [])];

    needsRecount = (lineId) =>
        this.#lines.get(lineId)?.corrections.size > 1 && needsRecount(this.#corrections(lineId));

    latestTypedIds = (lineId) => latestTypedIds(this.#corrections(lineId));

    eventsOf = (scanId) => this.#scans.get(scanId) ?? [];

    isUndone = (event) => this.#corrections(event.lineId).some(({ undoes }) => undoes === event.id);

    /** A line's events, newest first, each with `isUndone`. The order is the server's, never a clock's. */
    history(lineId) {
        const line = this.#line(lineId);
        if (!line.history) {
            const events = inOrder(line);
            const undone = new Set(events.map(({ undoes }) => undoes));
            line.history = events.reverse().map((event) => ({ ...event, isUndone: undone.has(event.id) }));
        }
        return line.history;
    }
}
