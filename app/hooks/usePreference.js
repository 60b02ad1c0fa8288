import { useCallback, useSyncExternalStore } from 'react';
import { useShift } from '../contexts/ShiftContext.js';

/** `[value, setValue]` for a choice that this phone remembers. */
export function usePreference(name) {
    const { preferences } = useShift();
    const value = useSyncExternalStore(preferences.subscribe, () => preferences.values[name]);
    return [value, useCallback((chosen) => preferences.set(name, chosen), [preferences, name])];
}
