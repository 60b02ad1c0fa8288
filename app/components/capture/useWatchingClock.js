import { useEffect, useState } from 'react';

const TICK_MS = 80;
const LONGEST_TICK_MS = 110;

function createClock() {
    let watched = 0;
    let tickedAt = performance.now();
    const now = () => watched + Math.min(performance.now() - tickedAt, LONGEST_TICK_MS);
    function tick() {
        watched = now();
        tickedAt = performance.now();
    }
    return { now, tick };
}

/**
 * Gives a clock that stands still while the phone is too busy to draw. Frames go unread then too, and that
 * must not pass for a barcode leaving the view.
 */
export function useWatchingClock() {
    const [clock] = useState(createClock);

    useEffect(() => {
        let timer;
        let frame;
        function tick() {
            clock.tick();
            timer = setTimeout(() => (frame = requestAnimationFrame(tick)), TICK_MS);
        }
        tick();
        return () => {
            clearTimeout(timer);
            globalThis.cancelAnimationFrame(frame);
        };
    }, [clock]);

    return clock.now;
}
