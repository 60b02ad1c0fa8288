import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribe(onChange) {
    const subscription = AppState.addEventListener('change', onChange);
    return () => subscription.remove();
}

/** False while the app is in the background. */
export const useAppActive = () =>
    useSyncExternalStore(subscribe, () => AppState.currentState !== 'background');
