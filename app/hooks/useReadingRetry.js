import { usePaperwork, useUploads } from './usePaperwork.js';
import { useStore } from './useStore.js';

/** The action that tries a failed reading again, or null where that cannot help or this phone lacks the means. */
export function useReadingRetry({ id }, { retry }) {
    const store = useStore();
    const taxCode = usePaperwork(id, 'tax code', (paperwork) => paperwork.taxCode(id)).data;
    const refs = useUploads(id)?.map(({ ref }) => ref);

    if (retry === 'lookup' && taxCode) return () => store.lookUpInvoice(id, taxCode);
    if (retry === 'upload' && refs?.length) return () => store.readInvoice(id, refs);
    return retry === 'reading' ? () => store.readInvoice(id) : null;
}
