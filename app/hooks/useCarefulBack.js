import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useCarefulClose } from '../components/modals/index.js';

/** Asks before a screen with unsaved typing is left, by its Back button, Android's or a swipe. */
export function useCarefulBack(isDirty) {
    const navigation = useNavigation();
    const wayOut = useRef(null);
    const leave = useCarefulClose(isDirty, () => navigation.dispatch(wayOut.current));
    usePreventRemove(isDirty, ({ data }) => {
        wayOut.current = data.action;
        leave();
    });
}
