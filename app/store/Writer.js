import { Refusal } from './faults.js';
import { takingTurns } from './takingTurns.js';

/**
 * The one way in which the user's acts are stored. They take turns, so each sees the one before it, and
 * none shows or resolves until it is on the phone's disk.
 */
export class Writer {
    #parts;

    inTurn = takingTurns();

    /** @param parts `{ outbox, picture, newId, userId, onWritten }` */
    constructor(parts) {
        this.#parts = parts;
    }

    async #store(changes) {
        const { outbox, picture, onWritten } = this.#parts;
        await outbox.add(changes);
        picture.add(changes);
        onWritten();
    }

    /** Stores changes, each `{ type, receiptId, targetId, body }`, all or none. Call it in turn. */
    commit = (...changes) => {
        const { newId, userId } = this.#parts;
        const at = new Date().toISOString();
        return this.#store(changes.map((change) => ({ id: newId(), at, userId, ...change })));
    };

    #refused(ids) {
        const wanted = new Set(ids);
        return this.#parts.outbox.setAside.map(({ change }) => change).filter(({ id }) => wanted.has(id));
    }

    async #forget(changes) {
        await this.#parts.outbox.forgetRefused(changes.map(({ id }) => id));
        this.#parts.picture.refresh();
    }

    retryRefused = (ids) =>
        this.inTurn(async () => {
            const changes = this.#refused(ids);
            if (!changes.length) return;
            await this.#store(changes.map((change) => ({ ...change })));
            await this.#forget(changes);
        });

    dismissRefused = (ids) => this.inTurn(() => this.#forget(this.#refused(ids)));

    /** Resolves when all acts so far are stored, and refuses any later one. */
    end() {
        const finished = this.inTurn(() => {});
        this.inTurn = () => Promise.reject(new Refusal('Not saved: you have been signed out.'));
        return finished;
    }
}
