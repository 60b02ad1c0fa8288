import { useInfiniteQuery } from '@tanstack/react-query';
import { useShift } from '../contexts/ShiftContext.js';
import { searchReceipts } from '../services/receipts.js';

const NONE = [];
const flatten = ({ pages }) => pages.flatMap((page) => page.receipts);

/** Receipts from the server that pass `filters`, a page at a time, as `DeliveryList` takes them. */
export function useReceiptHistory(filters, { enabled = true } = {}) {
    const { api } = useShift();
    const { data, error, isFetching, isPending, isFetchingNextPage, hasNextPage, fetchNextPage, refetch } =
        useInfiniteQuery({
            queryKey: ['receipt-history', filters],
            queryFn: ({ pageParam }) => searchReceipts(api, { ...filters, after: pageParam }),
            initialPageParam: undefined,
            getNextPageParam: ({ receipts, more }) => (more ? receipts.at(-1).id : undefined),
            select: flatten,
            enabled,
        });
    return {
        receipts: (enabled && data) || NONE,
        older: {
            error: enabled ? error : null,
            isLoading: isFetching && (isPending || isFetchingNextPage),
            more: () => enabled && hasNextPage && !isFetching && !error && fetchNextPage(),
            retry: () => (hasNextPage ? fetchNextPage() : refetch()),
        },
    };
}
