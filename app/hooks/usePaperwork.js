import { useQuery } from '@tanstack/react-query';
import { useDevice } from '../contexts/DeviceContext.js';
import { useStore } from './useStore.js';

export const paperworkKey = (receiptId) => ['paperwork', receiptId];

/** Reads something of a receipt from `store.paperwork`, once for as long as it is on screen. */
export function usePaperwork(receiptId, name, read, options) {
    const { paperwork } = useStore();
    return useQuery({
        queryKey: [...paperworkKey(receiptId), name],
        queryFn: () => read(paperwork),
        staleTime: Infinity,
        gcTime: 0,
        retry: false,
        refetchOnReconnect: true,
        ...options,
    });
}

/** The files that this phone still holds of a receipt, each `{ ref, uri, isPhoto }`; undefined at first. */
export function useUploads(receiptId) {
    const { files } = useDevice();
    const locate = async (ref) => ({
        ref,
        uri: await files.uriOf(ref),
        isPhoto: ref.type.startsWith('image/'),
    });
    return usePaperwork(receiptId, 'uploads', async (paperwork) => {
        const uploads = await Promise.all((await paperwork.uploads(receiptId)).map(locate));
        return uploads.filter(({ uri }) => uri);
    }).data;
}
