import { useRef, useState } from 'react';
import { useDevice } from '../contexts/DeviceContext.js';
import { useToast } from '../contexts/ToastContext.js';
import { ShownError } from '../utils/ShownError.js';

/**
 * Wraps a press handler so that further presses are ignored until its promise settles.
 * A failure is shown, and reported unless it was expected, so a tap never ends in silence.
 */
export function useSinglePress(onPress) {
    const device = useDevice();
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
            const isExpected = error instanceof ShownError;
            toast(isExpected ? error.message : 'That did not work. Please try again.', { tone: 'danger' });
            if (!isExpected) device.crashReporter.report(error);
        } finally {
            underWay.current = false;
            setRunning(false);
        }
    }

    return [press, running];
}
