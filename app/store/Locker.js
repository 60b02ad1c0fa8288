import { StorageFault } from './faults.js';

// Android cannot read a row of 2 MB, and a character takes up to three bytes.
const PIECE_LENGTH = 250_000;
// AsyncStorage compares each key of one read with all the others.
const KEYS_PER_READ = 250;

function cutIntoPieces(text) {
    const pieces = [];
    for (let from = 0; from < text.length; from += pieces.at(-1).length) {
        const splitsAPair = text.codePointAt(from + PIECE_LENGTH - 1) > 0xffff;
        pieces.push(text.slice(from, from + PIECE_LENGTH + Number(splitsAPair)));
    }
    return pieces;
}

/**
 * JSON values under one prefix of the phone's key-value store. Only a single key is written atomically
 * there, so a long value goes in pieces and counts from the moment that its head is written.
 */
export class Locker {
    #storage;
    #prefix;
    #names = new Set();
    #pieces = new Map();

    static async open(storage, prefix) {
        const locker = new Locker();
        locker.#storage = storage;
        locker.#prefix = prefix;
        for (const key of await storage.getAllKeys()) {
            if (!key.startsWith(prefix)) continue;
            const [name, piece] = key.slice(prefix.length).split('#');
            if (piece) locker.#notePiece(name, key);
            else locker.#names.add(name);
        }
        await locker.remove([...locker.#pieces.keys()].filter((name) => !locker.#names.has(name)));
        return locker;
    }

    #notePiece(name, key) {
        this.#pieces.set(name, [...(this.#pieces.get(name) ?? []), key]);
    }

    names = (start = '') => [...this.#names].filter((name) => name.startsWith(start));

    async getMany(names) {
        const read = async (keys) => (await this.#storage.multiGet(keys)).map(([, text]) => text);
        const values = [];
        for (let from = 0; from < names.length; from += KEYS_PER_READ) {
            const keys = names.slice(from, from + KEYS_PER_READ).map((name) => this.#prefix + name);
            for (const text of await read(keys)) {
                const value = JSON.parse(text);
                values.push(value?.$pieces ? JSON.parse((await read(value.$pieces)).join('')) : value);
            }
        }
        return values;
    }

    get = async (name) => (this.#names.has(name) ? (await this.getMany([name]))[0] : null);

    async set(name, value) {
        const outdated = this.#pieces.get(name) ?? [];
        const text = JSON.stringify(value);
        const $pieces = [];
        try {
            let number = 0;
            for (const piece of text.length > PIECE_LENGTH ? cutIntoPieces(text) : []) {
                let key;
                do key = `${this.#prefix}${name}#${(number += 1)}`;
                while (outdated.includes(key));
                this.#notePiece(name, key);
                $pieces.push(key);
                await this.#storage.setItem(key, piece);
            }
            await this.#storage.setItem(
                this.#prefix + name,
                $pieces.length ? JSON.stringify({ $pieces }) : text,
            );
        } catch (cause) {
            // iOS keeps a value that it failed to write, and would store it along with the next one.
            if (!this.#names.has(name)) await this.#storage.removeItem(this.#prefix + name).catch(() => {});
            throw new StorageFault(cause);
        }
        this.#names.add(name);
        if (!outdated.length) return;
        // The value is stored. Pieces that cannot be removed now go with its next write.
        await this.#storage.multiRemove(outdated).then(
            () => this.#pieces.set(name, $pieces),
            () => {},
        );
    }

    async remove(names) {
        if (!names.length) return;
        const heads = names.map((name) => this.#prefix + name);
        const pieces = names.flatMap((name) => this.#pieces.get(name) ?? []);
        try {
            await this.#storage.multiRemove(heads);
            for (const name of names) this.#names.delete(name);
            if (pieces.length) await this.#storage.multiRemove(pieces);
        } catch (cause) {
            throw new StorageFault(cause);
        }
        for (const name of names) this.#pieces.delete(name);
    }
}
