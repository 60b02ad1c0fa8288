import { useFocusEffect } from '@react-navigation/native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useCallback, useId } from 'react';

/** Keeps the display on while the screen is in front. A phone that is saving its battery may decline. */
export function useScreenAwake() {
    const tag = useId();
    useFocusEffect(
        useCallback(() => {
            activateKeepAwakeAsync(tag).catch(() => {});
            return () => deactivateKeepAwake(tag).catch(() => {});
        }, [tag]),
    );
}
