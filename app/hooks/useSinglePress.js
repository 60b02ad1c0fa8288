import { useRef, useState } from 'react';
import { useToast } from '../contexts/ToastContext.js';
import { useFailureWords } from './useFailureWords.js';

/**
 * Wraps a press handler so that further presses are ignored until its promise settles.
 * A failure is shown, so a tap never ends in silence.
 */
export function useSinglePress(onPress) {
    const explain = useFailureWords();
    const toast = useToast();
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
        } catch (error) {
            toast(explain(error), { tone: 'danger' });
        } finally {
            underWay.current = false;
            setRunning(false);
        }
    }

    return [press, running];
}
