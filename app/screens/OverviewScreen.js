import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { GhostCards, LoadFailure, Notice, Page, TallHeader } from '../components/common/index.js';
import { formatSpan, OverviewBody, periodName, PeriodPicker } from '../components/overview/index.js';
import { SyncMark } from '../components/sync/index.js';
import { useOverview } from '../hooks/useOverview.js';
import { useSinglePress } from '../hooks/useSinglePress.js';
import { useIsOnline } from '../hooks/useStore.js';
import { formatAge } from '../utils/dates.js';

export function OverviewScreen() {
    const [period, setPeriod] = useState('30-days');
    const { data: overview, dataUpdatedAt, error, refetch } = useOverview(period);
    const [refresh, isRefreshing] = useSinglePress(refetch);
    const isOffline = !useIsOnline() || error?.isOffline;
    const subtitle = overview ? formatSpan(overview) : periodName(period);

    return (
        <Page
            header={
                <TallHeader title="Overview" subtitle={subtitle} icon="stats-chart" right={<SyncMark />} />
            }
            refreshControl={<RefreshControl refreshing={isRefreshing} onRefresh={refresh} />}
        >
            <PeriodPicker period={period} onChange={setPeriod} />
            {overview && (isOffline || error) && (
                <Notice
                    tone="neutral"
                    icon={isOffline ? 'cloud-offline' : 'time'}
                    title={`Figures from ${formatAge(dataUpdatedAt)}`}
                    message={isOffline ? 'They will update when you are back online.' : error.message}
                />
            )}
            {overview && <OverviewBody key={period} overview={overview} />}
            {!overview && !error && <GhostCards count={4} />}
            {!overview && error && (
                <LoadFailure title="No figures for this period yet" error={error} onRetry={refetch} />
            )}
        </Page>
    );
}
