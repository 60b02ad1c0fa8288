import { sendChanges } from '../services/changes.js';
import { fetchWholeReceipt, pullChanges } from '../services/receipts.js';
import { newestFirst, RECENT_CLOSED_KEPT } from './Mirror.js';
import { takingTurns } from './takingTurns.js';

const POSITIONS_PER_PULL = 50;
const START_OF_LOG = '0.0';

const seqOf = (position) => parseInt(position, 10);
const isFirstCopy = (cursor) => !cursor || cursor.split('.').length > 2;
const isAhead = (cursor, other) =>
    !isFirstCopy(cursor) && !isFirstCopy(other) && seqOf(cursor) > seqOf(other);

/** The steps of syncing, each safe to fail or be cut off at any point. `Sync` says when they run. */
export class Exchange {
    #parts;
    #inTurn = takingTurns();
    #batchLimit = Infinity;
    #unavailable = new Set();
    /** Goes up when the mirror is thrown away, so that answers asked for before then are ignored. NaN once ended. */
    #era = 0;

    /** @param parts `{ api, files, mirror, outbox, picture, writer }` */
    constructor(parts) {
        this.#parts = parts;
    }

    get hasFirstCopy() {
        return !isFirstCopy(this.#parts.mirror.cursor);
    }

    /** Lets calls in flight come to nothing, and resolves when nothing more will be written. */
    end() {
        this.#era = NaN;
        return this.#inTurn(() => {});
    }

    async #whenAnswered(call, use) {
        const era = this.#era;
        const answer = await call;
        return this.#inTurn(() => era !== this.#era || use(answer));
    }

    /** Moves this phone's changes one step on, from sent to settled. False if all are settled. */
    async sendStep() {
        const { mirror, outbox } = this.#parts;
        // A cursor comes first, so that what this phone sends returns as changes.
        if (mirror.cursor && (await this.push())) return true;
        if (mirror.cursor && !outbox.acknowledged().length) return false;
        await this.pull();
        if (this.#lacksOwnWork()) await this.completeOne();
        return true;
    }

    /** A discarded draft's invoice need not leave the phone, and one that was sent long ago no longer can. */
    async #isNeedlessUpload({ files: refs, receiptId, isResent }) {
        const { files, picture } = this.#parts;
        if (!refs) return false;
        return !picture.receipt(receiptId) || (isResent && !(await files.uriOf(refs[0])));
    }

    /** Sends the next batch. False if nothing was waiting. */
    async push() {
        const { api, files, outbox, picture } = this.#parts;
        const batch = outbox.nextBatch(this.#batchLimit);
        if (!batch.length) return false;
        if (await this.#isNeedlessUpload(batch[0])) {
            outbox.acknowledge(batch, START_OF_LOG);
            return true;
        }

        const sending = sendChanges(api, batch, files).then(
            (position) => ({ position }),
            (failure) => (failure.isRefusal ? failure : Promise.reject(failure)),
        );
        await this.#whenAnswered(sending, async (answer) => {
            // A refusal with a position was recorded on the receipt, and shows there.
            if (answer.position) outbox.acknowledge(batch, answer.position);
            else if (batch.length === 1) {
                await outbox
                    .refuse(batch[0], answer)
                    .finally(() => outbox.isRefused(batch[0]) && picture.drop(batch));
            }
            // Halving a refused batch finds the one scan at fault, and the rest go on.
            this.#batchLimit = answer.position ? Infinity : Math.ceil(batch.length / 2);
        });
        return true;
    }

    /** Brings one page of changes and settles what it confirms. True if there is more to bring. */
    async pull({ wait = false, signal } = {}) {
        const { api, mirror, outbox, picture } = this.#parts;
        const since = mirror.cursor;
        const acknowledged = wait ? [] : outbox.positions(POSITIONS_PER_PULL);
        const pulling = pullChanges(api, { since, acknowledged, wait, signal }).catch((failure) =>
            failure.code === 'server_restored' ? null : Promise.reject(failure),
        );

        return this.#whenAnswered(pulling, async (page) => {
            // The server went back to a backup, so it is sent everything again.
            if (!page) return this.#startOver(() => outbox.rewind());
            // A copy has one starting point. Records from any other may have been deleted unnoticed.
            if (!since && mirror.cursor) return true;
            if (!since && !mirror.isEmpty) return this.#startOver();

            await picture.absorb(page);
            // Two pulls can be under way. The slower one's records are kept, but not its cursor.
            if (mirror.cursor === since || isAhead(page.cursor, mirror.cursor)) {
                await mirror.moveCursor(page.cursor);
            }
            // A first copy holds only headers, so it confirms nothing until the lines have followed.
            if (!this.#lacksOwnWork()) {
                const hasArrived = (position) =>
                    acknowledged.includes(position) && seqOf(position) <= seqOf(page.cursor);
                picture.drop(await outbox.settle(hasArrived));
                await outbox.packSettled();
            }
            await this.#resendWhatNowFits(page);
            this.#parts.onPage(page);
            return page.more;
        });
    }

    /** Pulls all that has changed, and then runs `task` while nothing else from the server is stored. */
    async whenCaughtUp(task) {
        const era = this.#era;
        while (era === this.#era && (await this.pull()));
        await this.#inTurn(() => era === this.#era && task());
    }

    #isLacking = (id) => {
        const { mirror } = this.#parts;
        const header = mirror.headers.get(id);
        return Boolean(header) && !header.removed && !mirror.whole.has(id) && !this.#unavailable.has(header);
    };

    #lacksOwnWork = () =>
        !this.hasFirstCopy ||
        this.#parts.outbox.acknowledged().some(({ receiptId }) => this.#isLacking(receiptId));

    /** Throws the mirror away, so that the next pull takes a fresh copy. */
    async #startOver(beforehand) {
        const { mirror, picture, writer } = this.#parts;
        this.#era += 1;
        await writer.inTurn(async () => {
            try {
                await beforehand?.();
                await mirror.clear();
                picture.catalogue.forgetStored();
            } finally {
                await picture.draw();
            }
        });
        return true;
    }

    /** After a restore, work on a colleague's receipt is refused until their phone has resent the receipt. */
    async #resendWhatNowFits({ receipts, products }) {
        const { outbox, writer } = this.#parts;
        const fits = ({ receiptId }) =>
            receiptId ? receipts.some(({ id }) => id === receiptId) : products.length > 0;
        const ids = outbox.setAside
            .filter(({ change }) => change.isResent && fits(change))
            .map(({ change }) => change.id);
        if (ids.length) await writer.retryRefused(ids);
    }

    /** Fetches a receipt with all its lines and events. */
    async download(id) {
        // Without a cursor first, what changes between this copy and the cursor would never arrive.
        while (!this.#parts.mirror.cursor && !Number.isNaN(this.#era)) await this.pull();
        return this.#whenAnswered(fetchWholeReceipt(this.#parts.api, id), ({ products, ...receipt }) =>
            this.#parts.picture.absorb({ receipts: [{ ...receipt, isNew: true }], products }),
        );
    }

    /** Completes one receipt of which only the header is here, open ones first. False if none is left. */
    async completeOne() {
        const { mirror, picture } = this.#parts;
        const lacking = [...mirror.headers.values()]
            .filter(({ id }) => this.#isLacking(id))
            .sort(newestFirst);
        const next =
            lacking.find(({ id }) => picture.isOpen(id)) ??
            lacking.find(({ status }) => status !== 'closed') ??
            lacking[0];
        if (!next) return false;
        await this.download(next.id).catch((failure) =>
            failure.isRefusal ? this.#unavailable.add(next) : Promise.reject(failure),
        );
        return true;
    }

    /** Drops discarded receipts and all but the latest closed ones; those load again on demand. */
    prune() {
        const { mirror, picture } = this.#parts;
        return this.#inTurn(() => {
            const headers = [...mirror.headers.values()].sort(newestFirst);
            const old = headers.filter(({ status }) => status === 'closed').slice(RECENT_CLOSED_KEPT);
            const ids = [...old, ...headers.filter(({ removed }) => removed)].map(({ id }) => id);
            return mirror.dropReceipts(ids.filter((id) => !picture.isOpen(id)));
        });
    }
}
