import { LIMITS } from '@tallybay/rules';

export const PDF = 'application/pdf';

/** What a file is by its first bytes, whatever its name says; null unless the reader takes it. */
export function contentTypeOf(bytes) {
    const start = bytes.toString('latin1', 0, 1024);
    if (start.startsWith('\xff\xd8\xff')) return 'image/jpeg';
    if (start.startsWith('\x89PNG')) return 'image/png';
    if (/^RIFF.{4}WEBP/s.test(start)) return 'image/webp';
    // PDF viewers allow junk before the header, so some programs get away with writing it.
    return start.includes('%PDF-') ? PDF : null;
}

/** The cause for refusing these files that shows without opening any of them, or null. */
export function faultOfSet(files) {
    const types = files.map(contentTypeOf);
    const pdfs = types.filter((type) => type === PDF).length;
    if (!files.length) return 'no-files';
    if (files.some((file) => file.length === 0)) return 'empty-file';
    if (files.some((file) => file.length > LIMITS.fileBytes)) return 'too-large';
    if (types.includes(null)) return 'unsupported-type';
    if (pdfs > 1) return 'several-pdfs';
    if (pdfs && files.length > 1) return 'mixed-files';
    return files.length > LIMITS.photosPerInvoice ? 'too-many-photos' : null;
}
