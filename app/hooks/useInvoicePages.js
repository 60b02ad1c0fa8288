import { usePaperwork, useUploads } from './usePaperwork.js';

/** How many pages of a receipt's invoice can be shown; undefined until the phone has looked. */
export function usePageCount(receipt) {
    const photos = useUploads(receipt.id)?.filter(({ isPhoto }) => isPhoto);
    return receipt.reading.pages?.length || photos?.length;
}

/** A query for the uri of a page as the reader saw it, which is what a line's `region` refers to. */
export function useReadPage(receipt, number) {
    const read = (paperwork) => paperwork.pageUri(receipt, number);
    return usePaperwork(receipt.id, `page ${number} of ${receipt.reading.id}`, read, {
        enabled: Boolean(receipt.reading.pages?.[number]),
    });
}

/** The best picture of a page that can be had: the reader's, or else the photo on this phone. */
export function usePagePicture(receipt, number) {
    const { data, error, isFetching, refetch } = useReadPage(receipt, number);
    const upload = useUploads(receipt.id)?.[number];
    const uri = data ?? (upload?.isPhoto ? upload.uri : null);
    return { uri, isAsRead: Boolean(data), error: uri || isFetching ? null : error, retry: refetch };
}

/** Fetches the pages of `lines` ahead, since they may be checked where there is no signal. */
export function usePagesAhead(receipt, lines) {
    const numbers = [...new Set(lines.flatMap(({ region }) => region?.page ?? []))];
    async function fetchAll(paperwork) {
        for (const number of numbers) await paperwork.pageUri(receipt, number);
        return numbers;
    }
    usePaperwork(receipt.id, `pages ahead of ${receipt.reading.id}`, fetchAll, {
        enabled: numbers.length > 0 && Boolean(receipt.reading.pages?.length),
    });
}
