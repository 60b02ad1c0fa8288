import isEqual from 'fast-deep-equal';
import { ShownError } from '../utils/ShownError.js';
import { Loop } from './Loop.js';

const FAULTS_BEFORE_ATTENTION = 3;

/** Runs the exchange with the server in the background, and says how it is going. */
export class Sync {
    #parts;
    #status = null;
    #isOnline = true;
    #faults = new Map();
    #poll = null;

    #sender = this.#loop(() => this.#parts.exchange.sendStep());

    #watcher = this.#loop(async () => {
        const { exchange } = this.#parts;
        const wasOffline = !this.#isOnline;
        const wasCompleting = await exchange.completeOne();
        this.#poll = new AbortController();
        const { signal } = this.#poll;
        const wait = !wasCompleting && !wasOffline;
        return exchange.pull({ wait, signal }).then(
            () => {
                if (wasOffline && !signal.aborted) this.#sender.wake();
                return true;
            },
            (failure) => (signal.aborted ? false : Promise.reject(failure)),
        );
    });

    /** @param parts `{ exchange, outbox, mirror, announce, reportCrash }` */
    constructor(parts) {
        this.#parts = parts;
    }

    /** `step` says whether it had a word with the server. */
    #loop(step) {
        const succeed = async () => {
            if (!(await step())) return false;
            this.#faults.delete(step);
            this.#setOnline(true);
            return true;
        };
        return new Loop(succeed, (error) => {
            const times = (this.#faults.get(step)?.times ?? 0) + 1;
            const isExpected = error instanceof ShownError;
            if (!isExpected && times === 1) this.#parts.reportCrash(error);
            if (error.isOffline) this.#faults.delete(step);
            else {
                this.#faults.set(step, {
                    times,
                    message: isExpected ? error.message : 'Something went wrong while syncing.',
                });
            }
            this.#setOnline(!error.isOffline);
        });
    }

    #setOnline(isOnline) {
        this.#isOnline = isOnline;
        this.#parts.announce();
    }

    /** `state` is 'synced', 'waiting' or 'attention'; `fault` says what keeps going wrong, if anything. */
    get status() {
        const { outbox, mirror, exchange } = this.#parts;
        const fault =
            [...this.#faults.values()].find(({ times }) => times >= FAULTS_BEFORE_ATTENTION)?.message ?? null;
        const counts = { waiting: outbox.unsentCount, refused: outbox.setAside.length };
        const calm = counts.waiting ? 'waiting' : 'synced';
        const status = {
            ...counts,
            state: counts.refused || fault ? 'attention' : calm,
            fault,
            isOnline: this.#isOnline,
            hasReceipts: Boolean(mirror.cursor),
            hasCatalogue: exchange.hasFirstCopy,
        };
        if (!isEqual(status, this.#status)) this.#status = status;
        return this.#status;
    }

    /** Starts syncing, or tries again at once: the app has come to the front or the network is back. */
    resume = () => {
        this.#poll?.abort();
        this.#sender.wake();
        this.#watcher.wake();
    };

    /** In the background the phone still sends, but does not hold a connection open. */
    rest = () => {
        this.#watcher.stop();
        this.#poll?.abort();
    };

    stop() {
        this.#sender.stop();
        this.rest();
    }

    noteNewWork = () => this.#sender.nudge();

    noteNoNetwork = () => this.#setOnline(false);

    /** Pulls now, for a user who asked. Rejects if the server cannot be reached. */
    refresh = async () => {
        this.resume();
        await this.#parts.exchange.pull();
    };
}
