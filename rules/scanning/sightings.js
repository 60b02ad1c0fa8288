import { barcodeKey } from './barcodeKey.js';

const OUT_OF_VIEW_MS = 800;
const FOCUSING_MS = 1200;

/** Decides which of the camera's frames are scans. Times are milliseconds on a clock that never steps back. */
export function createSightings() {
    const inView = new Map();

    function forgetThoseGone(now) {
        for (const [key, { seenAt }] of inView) if (now - seenAt >= OUT_OF_VIEW_MS) inView.delete(key);
    }

    return {
        /**
         * True once for each time that a code comes into view. One that is not `trusted` must be seen twice,
         * and one seen while `paused` has to leave the view first.
         */
        isScan(text, now, { trusted = true, paused = false } = {}) {
            forgetThoseGone(now);
            // By key, so that a carton showing its GTIN both as ITF-14 and as GS1-128 counts once.
            const key = barcodeKey(text);
            const earlier = inView.get(key);
            const isScan = !paused && !earlier?.spent && (trusted || earlier !== undefined);
            inView.set(key, { seenAt: now, spent: isScan || paused || earlier?.spent });
            return isScan;
        },

        /** A code that is in view when the camera stops has not left it if it is there on restarting. */
        cameraStopped(now) {
            forgetThoseGone(now);
            for (const sighting of inView.values()) sighting.seenAt = Infinity;
        },

        cameraStarted(now) {
            for (const sighting of inView.values()) {
                sighting.seenAt = Math.min(sighting.seenAt, now + FOCUSING_MS);
            }
        },
    };
}
