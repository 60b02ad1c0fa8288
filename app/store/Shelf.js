import { takingTurns } from './takingTurns.js';

const RECORDS_PER_PART = 500;
const SMALL_PARTS_ALLOWED = 24;
const PARTS_PER_READ = 8;

/** Keeps `record` in a map by id unless a later revision is there. Says whether it did. */
export function keepLatest(records, record) {
    const known = records.get(record.id);
    if (known && !(known.revision < record.revision)) return false;
    records.set(record.id, record);
    return true;
}

/**
 * The server's records as `[kind, record]` pairs, stored as a journal: a pull appends one small part
 * and never rewrites the rest. The latest revision wins in any order, so a crash between two writes
 * can only leave a record there twice.
 */
export class Shelf {
    #locker;
    #name;
    #parts;
    #lastNumber;
    #inTurn = takingTurns();

    constructor(locker, name) {
        this.#locker = locker;
        this.#name = `shelf:${name}:`;
        this.#parts = locker.names(this.#name).map((key) => {
            const [number, size] = key.slice(this.#name.length).split(':').map(Number);
            return { key, number, size };
        });
        this.#lastNumber = Math.max(0, ...this.#parts.map(({ number }) => number));
    }

    async #write(pairs) {
        for (let from = 0; from < pairs.length; from += RECORDS_PER_PART) {
            const part = pairs.slice(from, from + RECORDS_PER_PART);
            const key = `${this.#name}${(this.#lastNumber += 1)}:${part.length}`;
            await this.#locker.set(key, part);
            this.#parts.push({ key, size: part.length });
        }
    }

    async #replace(parts, pairs) {
        const old = new Set(parts);
        await this.#write(pairs);
        await this.#locker.remove([...old].map(({ key }) => key));
        this.#parts = this.#parts.filter((part) => !old.has(part));
    }

    async #readLatest(parts, onPairs) {
        const byKind = new Map();
        // A few at a time, so that the screen stays alive while a large catalogue loads.
        for (let from = 0; from < parts.length; from += PARTS_PER_READ) {
            const keys = parts.slice(from, from + PARTS_PER_READ).map(({ key }) => key);
            const pairs = (await this.#locker.getMany(keys)).flatMap((part) => part ?? []);
            onPairs?.(pairs);
            for (const [kind, record] of pairs) {
                if (!byKind.has(kind)) byKind.set(kind, new Map());
                keepLatest(byKind.get(kind), record);
            }
        }
        return [...byKind].flatMap(([kind, records]) =>
            [...records.values()].map((record) => [kind, record]),
        );
    }

    append = (pairs) =>
        this.#inTurn(async () => {
            await this.#write(pairs);
            const small = this.#parts.filter(({ size }) => size < RECORDS_PER_PART);
            if (small.length > SMALL_PARTS_ALLOWED) await this.#replace(small, await this.#readLatest(small));
        });

    /** Hands every stored pair to `onPairs`, outdated ones too. */
    read = (onPairs) =>
        this.#inTurn(async () => {
            const latest = await this.#readLatest(this.#parts, onPairs);
            const stored = this.#parts.reduce((sum, { size }) => sum + size, 0);
            // Tidying is a saving, so a full disk must not make the reading fail.
            if (stored > 2 * latest.length + RECORDS_PER_PART) {
                await this.#replace(this.#parts, latest).catch(() => {});
            }
        });

    keepOnly = (test) =>
        this.#inTurn(async () =>
            this.#replace(this.#parts, (await this.#readLatest(this.#parts)).filter(test)),
        );

    clear = () => this.#inTurn(() => this.#replace(this.#parts, []));
}
