import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { EmptyBay, GhostCards, LoadFailure, Page, SlimHeader } from '../components/common/index.js';
import { DeliveryList } from '../components/delivery/index.js';
import { useReceiptHistory } from '../hooks/useReceiptHistory.js';

function NoReceipts({ older: { isLoading, error, retry } }) {
    if (isLoading) return <GhostCards count={4} />;
    if (!error) {
        return (
            <EmptyBay picture="search" title="No receipts here" message="Go back for the other figures." />
        );
    }
    return <LoadFailure title="These receipts cannot be listed" error={error} onRetry={retry} />;
}

/** The receipts behind one of the Overview's figures. */
export function FigureReceiptsScreen({ route }) {
    const { title, subtitle, filters } = route.params;
    const { receipts, older } = useReceiptHistory(filters);
    const queryClient = useQueryClient();
    // A receipt that was just dealt with leaves the list.
    useFocusEffect(
        useCallback(() => {
            queryClient.invalidateQueries(
                { queryKey: ['receipt-history', filters], exact: true },
                { cancelRefetch: false },
            );
        }, [queryClient, filters]),
    );

    return (
        <Page scroll={false} header={<SlimHeader title={title} subtitle={subtitle} />}>
            <DeliveryList
                receipts={receipts}
                older={older}
                ListEmptyComponent={<NoReceipts older={older} />}
            />
        </Page>
    );
}
