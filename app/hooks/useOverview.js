import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useShift } from '../contexts/ShiftContext.js';
import { fetchOverview } from '../services/reports.js';

const REFRESH_MS = 60_000;

/** A period's figures, asked for afresh whenever the screen comes to the front and kept for offline use. */
export function useOverview(period) {
    const { api } = useShift();
    return useQuery({
        queryKey: ['overview', period],
        queryFn: () => fetchOverview(api, period),
        enabled: useIsFocused(),
        refetchInterval: REFRESH_MS,
        gcTime: Infinity,
        meta: { remember: true },
    });
}
