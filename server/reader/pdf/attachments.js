import { inflateSync } from 'node:zlib';

const MOST_UNLISTED = 5;
const MOST_UNLISTED_BYTES = 20_000_000;
const EMBEDDED_STREAM = /\/Type\s*\/EmbeddedFile\b.{0,1000}?>>\s*stream\r?\n/gs;

function unpacked(stream) {
    try {
        return inflateSync(stream, { maxOutputLength: MOST_UNLISTED_BYTES });
    } catch {
        return stream;
    }
}

/** pdf.js does not follow a file that is only "associated" (/AF). Its stream is never packed inside another object. */
function unlistedFiles(bytes) {
    if (!bytes.includes('/EmbeddedFile')) return [];
    return [...bytes.toString('latin1').matchAll(EMBEDDED_STREAM)]
        .slice(-MOST_UNLISTED)
        .map(({ 0: opening, index }) => index + opening.length)
        .map((start) => ({ content: unpacked(bytes.subarray(start, bytes.indexOf('endstream', start))) }))
        .reverse();
}

/** The files in the document's list and pinned to its first page, or else any that its bytes hold. */
export async function attachmentsOf(document, bytes) {
    const [listed, pinned] = await Promise.allSettled([
        document.getAttachments(),
        document.getPage(1).then((page) => page.getAnnotations({ intent: 'any' })),
    ]);
    const files = [
        ...Object.values(listed.value ?? {}),
        ...(pinned.value ?? []).map(({ file }) => file),
    ].filter((file) => file?.content);
    return files.length ? files : unlistedFiles(bytes);
}
