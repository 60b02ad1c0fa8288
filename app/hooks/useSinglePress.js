import { useRef, useState } from 'react';

/** Wraps a press handler so that further presses are ignored until its promise settles. */
export function useSinglePress(onPress) {
    // The ref stops a second tap that arrives before React has drawn the busy state.
    const underWay = useRef(false);
    const [running, setRunning] = useState(false);

    async function press() {
        if (underWay.current) return;
        const outcome = onPress?.();
        if (!outcome?.then) return;
        underWay.current = true;
        setRunning(true);
        try {
            await outcome;
        } finally {
            underWay.current = false;
            setRunning(false);
        }
    }

    return [press, running];
}
