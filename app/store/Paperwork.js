import { fetchInvoicePage } from '../services/receipts.js';
import { takingTurns } from './takingTurns.js';

const FILE_KINDS = ['uploads', 'pages'];
const KINDS = [...FILE_KINDS, 'edits', 'taxCode'];

/** What only this phone holds of a receipt: its files or tax code, pictures of its pages, and a draft's edits. */
export class Paperwork {
    #parts;
    #inTurn = takingTurns();
    #opening = new Map();

    /** @param parts `{ locker, files, api }` */
    constructor(parts) {
        this.#parts = parts;
    }

    /** The Extraction screen's unconfirmed edits, or null. */
    readEdits = (receiptId) => this.#inTurn(() => this.#parts.locker.get(`edits:${receiptId}`));

    saveEdits = (receiptId, edits) => this.#inTurn(() => this.#parts.locker.set(`edits:${receiptId}`, edits));

    /** The code that a draft was started from, kept for asking again. Null on any other phone. */
    taxCode = (receiptId) => this.#parts.locker.get(`taxCode:${receiptId}`);

    saveTaxCode = (receiptId, code) =>
        this.#inTurn(() => this.#parts.locker.set(`taxCode:${receiptId}`, code));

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
    pageUri(receipt, number) {
        const id = `${receipt.reading.id}-${number}`;
        if (!this.#opening.has(id)) {
            this.#opening.set(
                id,
                this.#openPage(id, receipt, number).finally(() => this.#opening.delete(id)),
            );
        }
        return this.#opening.get(id);
    }

    async #openPage(id, receipt, number) {
        const { files, api } = this.#parts;
        const ref = { id, name: `page-${number + 1}.jpg`, type: 'image/jpeg' };
        if (!(await files.uriOf(ref))) {
            const bytes = await fetchInvoicePage(api, receipt.id, number);
            await this.#note('pages', receipt.id, [ref]);
            await files.keepBytes({ ...ref, bytes });
        }
        return files.uriOf(ref);
    }

    /** Deletes each kind of each receipt's paperwork for which `isNeeded(kind, id)` fails. */
    tidy = (isNeeded) =>
        this.#inTurn(async () => {
            const { locker, files } = this.#parts;
            for (const name of KINDS.flatMap((kind) => locker.names(`${kind}:`))) {
                const [kind, receiptId] = name.split(':');
                if (isNeeded(kind, receiptId)) continue;
                const refs = FILE_KINDS.includes(kind) ? (await this.#refs(kind, receiptId)).flat() : [];
                for (const ref of refs) await files.discard(ref);
                await locker.remove([name]);
            }
        });
}
