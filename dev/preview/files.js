import { clear, createStore, del, get, set } from 'idb-keyval';

const store = createStore('tallybay-files', 'files');

async function keepBytes({ id = crypto.randomUUID(), name, type, bytes }) {
    await set(id, bytes, store);
    return { id, name, type, size: bytes.byteLength };
}

async function fileOf({ id, name, type }) {
    const bytes = await get(id, store);
    return bytes ? new File([bytes], name, { type }) : null;
}

async function readBytes(uri) {
    const response = await fetch(uri);
    return new Uint8Array(await response.arrayBuffer());
}

/** Stands in for `app/device/files.js`: files live in IndexedDB, and sharing one downloads it. */
export const files = {
    keep: async ({ uri, name, type }) => keepBytes({ name, type, bytes: await readBytes(uri) }),
    keepBytes,
    readBytes,

    async uriOf(ref) {
        const file = await fileOf(ref);
        return file && URL.createObjectURL(file);
    },

    async formPart(ref) {
        const file = await fileOf(ref);
        if (!file) throw new Error('The file is no longer in this browser.');
        return file;
    },

    discard: (ref) => del(ref.id, store),
    discardAll: () => clear(store),

    async share({ name, type, bytes }) {
        const href = URL.createObjectURL(new Blob([bytes], { type }));
        Object.assign(document.createElement('a'), { href, download: name }).click();
    },
};
