import { useIsFocused } from '@react-navigation/native';
import { useEffect, useSyncExternalStore } from 'react';
import { useShift } from '../contexts/ShiftContext.js';

/** The phone's store. `store/actions` lists what it can do. */
export const useStore = () => useShift().store;

/** Follows one value of the store. `read(store)` must give the same object for as long as nothing changed. */
export function useStored(read) {
    const store = useStore();
    return useSyncExternalStore(store.subscribe, () => read(store));
}

const NEVER = () => () => {};

/** Like `useStored`, but a screen that is covered is not redrawn by every scan made on top of it. */
export function useStoredInFront(read) {
    const store = useStore();
    return useSyncExternalStore(useIsFocused() ? store.subscribe : NEVER, () => read(store));
}

/** `{ state, waiting, refused, fault, isOnline, hasReceipts, hasCatalogue }` */
export const useSyncStatus = () => useStoredInFront((store) => store.sync.status);

export const useIsOnline = () => useStored((store) => store.sync.status.isOnline);

/** The business's 'suppliers', 'products' or 'boxLinks'; null while they are read from the phone. */
export function useCatalogue(kind) {
    const store = useStore();
    useEffect(() => void store.loadCatalogue(), [store]);
    return useStored(({ catalogue }) => (catalogue.isLoaded ? catalogue[kind] : null));
}
