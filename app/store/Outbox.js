import { LIMITS } from '@tallybay/rules';

const ENTRIES_PER_BUNDLE = 200;
const BUNDLES_KEPT = 100;

const numberOf = (name) => Number(name.split(':')[1]);
const inOrder = (names) => names.sort((a, b) => numberOf(a) - numberOf(b));

/**
 * The changes made on this phone, in order. One act of the user is one stored entry, which is both the
 * change and its place in the queue. A change is sent, then acknowledged, then settled once a pull has
 * brought it back. Settled entries are kept for a while, in case the server is restored from a backup.
 */
export class Outbox {
    #locker;
    #lastNumber = 0;
    #settledThrough = 0;
    #resendThrough = 0;
    /** `{ number, change, position }` for each change that is not settled; the acknowledged come first. */
    #queue = [];
    #acknowledgedCount = 0;

    /** `{ change, code, message }` for each change that the server refused for good. */
    setAside = [];

    static async open(locker) {
        const outbox = new Outbox();
        outbox.#locker = locker;
        outbox.setAside = (await locker.getMany(locker.names('refused:'))).sort((a, b) => a.order - b.order);
        await outbox.#load();
        return outbox;
    }

    async #load() {
        const locker = this.#locker;
        const { through = 0, resendThrough = 0 } = (await locker.get('settled')) ?? {};
        const unsettled = (start) =>
            locker.getMany(locker.names(start).filter((name) => numberOf(name) > through));
        const stored = [...(await unsettled('sent:')).flat(), ...(await unsettled('out:'))];
        const entries = [...new Map(stored.map((entry) => [entry.number, entry])).values()]
            .filter(({ number }) => number > through)
            .sort((a, b) => a.number - b.number);

        const refused = new Set(this.setAside.map(({ change }) => change.id));
        this.#queue = entries.flatMap(({ number, changes }) =>
            changes
                .filter(({ id }) => !refused.has(id))
                .map((change) => ({
                    number,
                    change: number <= resendThrough ? { ...change, isResent: true } : change,
                })),
        );
        this.#acknowledgedCount = 0;
        this.#settledThrough = through;
        this.#resendThrough = resendThrough;
        this.#lastNumber = Math.max(this.#lastNumber, through, entries.at(-1)?.number ?? 0);
    }

    unsettled = () => this.#queue.map(({ change }) => change);

    /** The unsettled changes and the refused ones. */
    outstanding = () => [...this.#queue, ...this.setAside].map(({ change }) => change);

    unsent = () => this.#queue.slice(this.#acknowledgedCount).map(({ change }) => change);

    acknowledged = () => this.#queue.slice(0, this.#acknowledgedCount).map(({ change }) => change);

    isRefused = (change) => this.setAside.some((refused) => refused.change === change);

    get unsentCount() {
        return this.#queue.length - this.#acknowledgedCount;
    }

    async add(changes) {
        const number = this.#lastNumber + 1;
        await this.#locker.set(`out:${number}`, { number, changes });
        this.#lastNumber = number;
        for (const change of changes) this.#queue.push({ number, change });
    }

    /** The next change to send, or the next run of scans on one receipt, at most `most` of them. */
    nextBatch(most) {
        const batch = [];
        let events = 0;
        for (let at = this.#acknowledgedCount; at < this.#queue.length && batch.length < most; at += 1) {
            const { change } = this.#queue[at];
            if (change.type !== 'scan') return batch.length ? batch : [change];
            events += change.body.events.length;
            if (
                batch.length &&
                (events > LIMITS.eventsPerUpload || change.receiptId !== batch[0].receiptId)
            ) {
                break;
            }
            batch.push(change);
        }
        return batch;
    }

    #isNext = (change) => this.#queue[this.#acknowledgedCount]?.change === change;

    acknowledge(batch, position) {
        if (!this.#isNext(batch[0])) return;
        const from = this.#acknowledgedCount;
        this.#acknowledgedCount += batch.length;
        for (const item of this.#queue.slice(from, this.#acknowledgedCount)) item.position = position;
    }

    /** The oldest positions that the server has acknowledged and no pull has yet confirmed. */
    positions = (most) =>
        [...new Set(this.#queue.slice(0, this.#acknowledgedCount).map(({ position }) => position))].slice(
            0,
            most,
        );

    /** Settles the leading changes whose position passes `hasArrived`, and gives them. */
    async settle(hasArrived) {
        let count = 0;
        while (count < this.#acknowledgedCount && hasArrived(this.#queue[count].position)) count += 1;
        if (!count) return [];
        const { number } = this.#queue[count - 1];
        const through = this.#queue[count]?.number === number ? number - 1 : number;
        await this.#locker.set('settled', { through, resendThrough: this.#resendThrough });
        this.#settledThrough = through;
        this.#acknowledgedCount -= count;
        return this.#queue.splice(0, count).map(({ change }) => change);
    }

    /** Packs settled entries into bundles, so that they do not slow the app's start, and drops the oldest. */
    async packSettled() {
        const locker = this.#locker;
        const loose = inOrder(locker.names('out:').filter((name) => numberOf(name) <= this.#settledThrough));
        for (let end = ENTRIES_PER_BUNDLE; end <= loose.length; end += ENTRIES_PER_BUNDLE) {
            const names = loose.slice(end - ENTRIES_PER_BUNDLE, end);
            await locker.set(`sent:${numberOf(names.at(-1))}`, await locker.getMany(names));
            await locker.remove([...names, ...inOrder(locker.names('sent:')).slice(0, -BUNDLES_KEPT)]);
        }
    }

    /** Strikes the changes that pass `test` from the settled entries that are still kept. */
    async forgetSettled(test) {
        const locker = this.#locker;
        const strike = (entry) => ({ ...entry, changes: entry.changes.filter((change) => !test(change)) });
        const names = ['sent:', 'out:'].flatMap((start) => locker.names(start));
        for (const name of names.filter((other) => numberOf(other) <= this.#settledThrough)) {
            const stored = await locker.get(name);
            if (![stored].flat().some(({ changes }) => changes.some(test))) continue;
            await locker.set(name, Array.isArray(stored) ? stored.map(strike) : strike(stored));
        }
    }

    async refuse(change, { code, message }) {
        if (!this.#isNext(change)) return;
        const refused = { change, code, message, order: (this.setAside.at(-1)?.order ?? 0) + 1 };
        await this.#locker.set(`refused:${change.id}`, refused);
        this.setAside = [...this.setAside, refused];
        const [{ number }] = this.#queue.splice(this.#acknowledgedCount, 1);

        // Struck from its entry as well, or it would return once the user has dismissed it.
        const entry = await this.#locker.get(`out:${number}`);
        const changes = entry?.changes.filter(({ id }) => id !== change.id);
        if (entry) await this.#locker.set(`out:${number}`, { number, changes });
    }

    async forgetRefused(ids) {
        await this.#locker.remove(ids.map((id) => `refused:${id}`));
        const gone = new Set(ids);
        this.setAside = this.setAside.filter(({ change }) => !gone.has(change.id));
    }

    /** Queues all that is still kept again, for a server that has lost some of it. */
    async rewind() {
        await this.#locker.set('settled', { through: 0, resendThrough: this.#lastNumber });
        await this.#load();
    }
}
