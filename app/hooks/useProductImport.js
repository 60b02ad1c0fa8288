import { LIMITS } from '@tallybay/rules';
import { useMutation, useQuery } from '@tanstack/react-query';
import { getDocumentAsync } from 'expo-document-picker';
import { useState } from 'react';
import { useDevice } from '../contexts/DeviceContext.js';
import { useShift } from '../contexts/ShiftContext.js';
import { confirmImport, fetchImport, previewImport } from '../services/productImports.js';
import { ShownError } from '../utils/ShownError.js';

const PROGRESS_EVERY_MS = 700;

/** The way from a picked file, over its `preview` or the `error` in it, to the `run` of its import. */
export function useProductImport() {
    const { api } = useShift();
    const { files } = useDevice();
    const [started, setStarted] = useState();

    const upload = useMutation({
        async mutationFn({ uri, size }) {
            if (size > LIMITS.productListBytes) {
                throw new ShownError(
                    `A list can be at most ${LIMITS.productListBytes / 2 ** 20} MB. Split it in two.`,
                );
            }
            const bytes = await files.readBytes(uri).catch((cause) => {
                throw new ShownError('It could not be opened. Save it to the phone first.', { cause });
            });
            return previewImport(api, bytes);
        },
    });

    const run = useQuery({
        queryKey: ['product-import', started?.id],
        queryFn: () => fetchImport(api, started.id),
        initialData: started,
        enabled: ({ state }) => state.data?.status === 'importing',
        refetchInterval: PROGRESS_EVERY_MS,
    });

    return {
        fileName: upload.variables?.name,
        isChecking: upload.isPending,
        error: upload.error,
        preview: upload.data,
        run: run.data && { ...run.data, error: run.error },

        async pick() {
            // Phones disagree on the type of a CSV file, and a filter would grey out some good ones.
            const { assets } = await getDocumentAsync({ base64: false });
            if (!assets) return;
            setStarted(undefined);
            upload.mutate(assets[0]);
        },

        confirm: async () => setStarted(await confirmImport(api, upload.data.id)),
    };
}
