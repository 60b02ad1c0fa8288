import { fetchInvoicePage } from '../services/receipts.js';
import { takingTurns } from './takingTurns.js';

/** What only this phone holds of a receipt: its invoice files, pictures of its pages, and a draft's edits. */
export class Paperwork {
    #parts;
    #inTurn = takingTurns();

    /** @param parts `{ locker, files, api }` */
    constructor(parts) {
        this.#parts = parts;
    }

    /** The Extraction screen's unconfirmed edits, or null. */
    readEdits = (receiptId) => this.#inTurn(() => this.#parts.locker.get(`edits:${receiptId}`));

    saveEdits = (receiptId, edits) => this.#inTurn(() => this.#parts.locker.set(`edits:${receiptId}`, edits));

    async #refs(kind, receiptId) {
        return (await this.#parts.locker.get(`${kind}:${receiptId}`)) ?? [];
    }

    #note = (kind, receiptId, refs) =>
        this.#inTurn(async () =>
            this.#parts.locker.set(`${kind}:${receiptId}`, [...(await this.#refs(kind, receiptId)), refs]),
        );

    noteUploads = (receiptId, refs) => this.#note('uploads', receiptId, refs);

    /** Refs of the files that were last picked for a receipt on this phone, while they are kept. */
    uploads = async (receiptId) => (await this.#refs('uploads', receiptId)).at(-1) ?? [];

    /** A uri for one of `receipt.reading.pages`. It is fetched once and then opens offline. */
    async pageUri(receipt, number) {
        const { files, api } = this.#parts;
        const ref = {
            id: `${receipt.reading.id}-${number}`,
            name: `page-${number + 1}.jpg`,
            type: 'image/jpeg',
        };
        if (!(await files.uriOf(ref))) {
            const bytes = await fetchInvoicePage(api, receipt.id, number);
            await this.#note('pages', receipt.id, [ref]);
            await files.keepBytes({ ...ref, bytes });
        }
        return files.uriOf(ref);
    }

    /** Deletes the 'edits', 'uploads' or 'pages' of each receipt for which `isNeeded(kind, id)` fails. */
    tidy = (isNeeded) =>
        this.#inTurn(async () => {
            const { locker, files } = this.#parts;
            for (const name of ['edits:', 'uploads:', 'pages:'].flatMap(locker.names)) {
                const [kind, receiptId] = name.split(':');
                if (isNeeded(kind, receiptId)) continue;
                const refs = kind === 'edits' ? [] : (await this.#refs(kind, receiptId)).flat();
                for (const ref of refs) await files.discard(ref);
                await locker.remove([name]);
            }
        });
}
