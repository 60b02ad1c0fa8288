import { useEffect, useState } from 'react';

const LONGEST_FRAME_MS = 34;
const RUNS_ON_MS = 2500;

function createClock() {
    let time = 0;
    let restsAt = 0;
    let frame = null;

    function awaitFrame() {
        const since = performance.now();
        frame = requestAnimationFrame(() => {
            time += Math.min(performance.now() - since, LONGEST_FRAME_MS);
            frame = null;
            if (time < restsAt) awaitFrame();
        });
    }

    return {
        now() {
            restsAt = time + RUNS_ON_MS;
            if (frame === null) awaitFrame();
            return time;
        },
        stop() {
            if (frame !== null) globalThis.cancelAnimationFrame(frame);
            frame = null;
        },
    };
}

/**
 * Gives `now()`, which measures pauses of up to two seconds but stands still while the phone is too busy to
 * draw. A stall must not pass for a barcode leaving the view, or make a scanner seem as slow as a person.
 */
export function useFrameClock() {
    const [clock] = useState(createClock);
    useEffect(() => clock.stop, [clock]);
    return clock.now;
}
