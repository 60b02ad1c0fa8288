import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useCarefulClose } from '../components/modals/index.js';

/**
 * Asks before a screen with unsaved typing is left, by its Back button, Android's or a swipe.
 * Once the typing is saved, `leave()` goes back with no question.
 */
export function useCarefulBack(isDirty) {
    const navigation = useNavigation();
    const [isLeaving, setIsLeaving] = useState(false);
    const wayOut = useRef(null);
    const askToLeave = useCarefulClose(isDirty, () => navigation.dispatch(wayOut.current));

    usePreventRemove(isDirty && !isLeaving, ({ data }) => {
        wayOut.current = data.action;
        askToLeave();
    });
    useEffect(() => {
        if (isLeaving) navigation.goBack();
    }, [isLeaving, navigation]);

    return { isLeaving, leave: () => setIsLeaving(true) };
}
