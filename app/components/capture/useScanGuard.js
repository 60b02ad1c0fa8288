import { createBurstWatch } from '@tallybay/rules';
import { useLayoutEffect, useRef, useState } from 'react';
import { frontListener } from './handheldListeners.js';
import { useFrameClock } from './useFrameClock.js';

/**
 * Props for a visible field that a handheld may fire into. The scan is taken out of the field again and
 * handed to the screen's `HandheldInput`, and its Enter submits nothing. With `keepsPastes`, pasted text stays.
 */
export function useScanGuard({ value, onChangeText, onSubmit, onBlur, keepsPastes }) {
    const now = useFrameClock();
    const [watch] = useState(createBurstWatch);
    // Keys can arrive faster than React draws them.
    const text = useRef(value);
    useLayoutEffect(() => {
        text.current = value;
    }, [value]);

    function show(typed) {
        text.current = typed;
        onChangeText(typed);
    }

    function catchScan(typedOnly = keepsPastes) {
        const burst = watch.end(now());
        if (!burst || (burst.pasted && typedOnly)) return false;
        show(burst.before);
        frontListener()?.hear(burst.scan);
        return true;
    }

    return {
        value,
        onChangeText(typed) {
            const oneLine = typed.replace(/[\r\n\t]+$/, '');
            if (oneLine !== text.current) watch.note(text.current, oneLine, now());
            if (oneLine === typed || !catchScan()) show(typed);
        },
        onSubmitEditing: () => catchScan() || onSubmit?.(text.current),
        onBlur() {
            catchScan(true);
            onBlur?.(text.current);
            setTimeout(() => frontListener()?.takeFocus());
        },
    };
}
