import { LIMITS } from '@tallybay/rules';
import { useState } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { Logo, Page, TallHeader } from '../components/common/index.js';
import { DeliveryList, NoDeliveries } from '../components/delivery/index.js';
import { SearchField, Segments } from '../components/inputs/index.js';
import { FirstSteps } from '../components/onboarding/index.js';
import { SyncMark } from '../components/sync/index.js';
import { useShift } from '../contexts/ShiftContext.js';
import { useReceiptList } from '../hooks/useReceiptList.js';
import { useSinglePress } from '../hooks/useSinglePress.js';
import { size, space } from '../utils/tokens.js';

export function DeliveriesScreen() {
    const { profile, store } = useShift();
    const [filter, setFilter] = useState('all');
    const [search, setSearch] = useState('');
    const { receipts, older, openCount, isBare } = useReceiptList(filter, search);
    const [refresh, isRefreshing] = useSinglePress(store.sync.refresh);

    const filters = [
        { value: 'all', label: 'All' },
        { value: 'open', label: 'Open', count: openCount || undefined },
        { value: 'closed', label: 'Closed' },
    ];
    const header = (
        <TallHeader
            title="Receipts"
            subtitle={profile.business.name}
            emblem={<Logo size={size.discSmall} />}
            right={<SyncMark />}
        />
    );

    return (
        <Page scroll={false} header={header}>
            <DeliveryList
                receipts={receipts}
                older={older}
                refreshControl={<RefreshControl refreshing={isRefreshing} onRefresh={refresh} />}
                ListHeaderComponent={
                    <View style={styles.tools}>
                        <FirstSteps />
                        {!isBare && (
                            <>
                                <SearchField
                                    label="Search supplier or invoice"
                                    placeholder="Supplier or invoice"
                                    value={search}
                                    onChangeText={setSearch}
                                    maxLength={LIMITS.nameLength}
                                />
                                <Segments
                                    label="Show"
                                    options={filters}
                                    value={filter}
                                    onChange={setFilter}
                                />
                            </>
                        )}
                    </View>
                }
                ListEmptyComponent={
                    <NoDeliveries
                        filter={isBare ? 'all' : filter}
                        search={isBare ? '' : search}
                        older={older}
                    />
                }
            />
        </Page>
    );
}

const styles = StyleSheet.create({
    tools: { gap: space.md },
});
