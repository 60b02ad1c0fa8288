import { QueryClientProvider } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { createContext, useContext, useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { useBackgroundSync } from '../hooks/useBackgroundSync.js';
import { Shift } from '../store/Shift.js';
import { useDevice } from './DeviceContext.js';

const ShiftContext = createContext(null);

/** Holds who is signed in, and keeps their store in step with the server. */
export function ShiftProvider({ children }) {
    const device = useDevice();
    const shift = useMemo(() => new Shift({ ...device, newId: randomUUID }), [device]);
    const state = useSyncExternalStore(shift.subscribe, () => shift.state);
    const [fault, setFault] = useState(null);

    useEffect(() => {
        shift.start().catch(setFault);
        return () => void shift.end();
    }, [shift]);
    useBackgroundSync(shift, state);

    const value = useMemo(() => {
        const { signIn, signOut, refreshProfile, preferences } = shift;
        return {
            ...state,
            isManager: state.profile?.role === 'manager',
            signIn,
            signOut,
            refreshProfile,
            preferences,
        };
    }, [shift, state]);

    if (fault) throw fault;
    return (
        <QueryClientProvider client={shift.queryClient}>
            <ShiftContext value={value}>{children}</ShiftContext>
        </QueryClientProvider>
    );
}

/**
 * `{ stage, profile, isManager, api, store, ended, signIn(token), signOut(), refreshProfile() }`.
 * `profile` is the answer of GET /me, kept on the phone.
 */
export const useShift = () => useContext(ShiftContext);
