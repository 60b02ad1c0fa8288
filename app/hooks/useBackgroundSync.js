import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDevice } from '../contexts/DeviceContext.js';

// Lets the first screen draw before the catalogue is read and old receipts are cleared away.
const CHORES_AFTER_MS = 600;

// Syncing finds out whether the server is there. Left to itself, NetInfo would keep asking Google.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Syncs whenever the app is in front or the network returns, and does the store's chores once it is open. */
export function useBackgroundSync(shift, { store, profile }) {
    const { crashReporter } = useDevice();
    const isSignedIn = Boolean(profile);

    useEffect(() => {
        if (!isSignedIn) return undefined;
        // Offline, the stored profile stands until the next try.
        const refreshProfile = () => shift.refreshProfile().catch(() => {});
        function catchUp() {
            store?.sync.resume();
            refreshProfile();
        }
        catchUp();

        let network;
        const stopNetwork = NetInfo.addEventListener(({ isConnected, type }) => {
            const now = isConnected === false ? 'none' : type;
            if (now === 'none') store?.sync.noteNoNetwork();
            else if (network && now !== network) catchUp();
            network = now;
        });
        const appState = AppState.addEventListener('change', (state) => {
            focusManager.setFocused(state === 'active');
            if (state === 'active') catchUp();
            if (state === 'background') store?.sync.rest();
        });
        const stopStatus = store?.subscribe(() => {
            const { isOnline } = store.sync.status;
            if (isOnline && !onlineManager.isOnline()) refreshProfile();
            onlineManager.setOnline(isOnline);
        });
        return () => {
            stopNetwork();
            appState.remove();
            stopStatus?.();
        };
    }, [shift, store, isSignedIn]);

    useEffect(() => {
        if (!store) return undefined;
        const doChores = () => store.loadCatalogue().then(store.tidy).catch(crashReporter.report);
        const timer = setTimeout(doChores, CHORES_AFTER_MS);
        return () => clearTimeout(timer);
    }, [store, crashReporter]);
}
