import { useIsFocused } from '@react-navigation/native';
import { useEffect, useId, useSyncExternalStore } from 'react';
import { Watched } from '../store/Watched.js';
import { useAppActive } from './useAppActive.js';

const { subscribe, announce } = new Watched();
const wanting = [];

/**
 * Whether this view may run the camera now: it is in front, and was the last to want it. On Android a second
 * camera view takes the camera from the first, which stays black until it is mounted again.
 */
export function useCameraTurn(isShown = true) {
    const id = useId();
    const inFront = useIsFocused();
    const isWanted = useAppActive() && inFront && isShown;

    useEffect(() => {
        if (!isWanted) return undefined;
        wanting.push(id);
        announce();
        return () => {
            wanting.splice(wanting.indexOf(id), 1);
            announce();
        };
    }, [id, isWanted]);

    return useSyncExternalStore(subscribe, () => wanting.at(-1) === id) && isWanted;
}
