import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore, useStored } from './useStore.js';

/**
 * Follows one value of a receipt's Delivery, such as `receipt`, `outline`, `lines`, `line(id)`, `leftOut`,
 * `reports` or `ledger.history(id)`, and redraws only when that value changes.
 */
export const useDelivery = (receiptId, read) => useStored((store) => read(store.delivery(receiptId)));

/**
 * Keeps a receipt in memory for a screen, fetching it if the phone lacks it.
 * `state` is 'loading', 'ready', 'gone' or 'unreachable'.
 */
export function useDeliveryLoad(receiptId) {
    const store = useStore();
    const isWhole = useStored(({ delivery, catalogue }) => delivery(receiptId).isWhole && catalogue.isLoaded);
    const exists = useDelivery(receiptId, ({ receipt }) => Boolean(receipt));
    useEffect(() => store.hold(receiptId), [store, receiptId]);

    const { error, isFetching, refetch } = useQuery({
        queryKey: ['delivery', receiptId],
        queryFn: () => store.load(receiptId).then(() => true),
        enabled: !isWhole,
        gcTime: 0,
    });

    if (isWhole) return { state: exists ? 'ready' : 'gone' };
    if (!error || isFetching) return { state: 'loading' };
    return { state: error.status === 404 ? 'gone' : 'unreachable', error, retry: refetch };
}
