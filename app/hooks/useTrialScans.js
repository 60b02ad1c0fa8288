import { useState } from 'react';
import { judgeScan } from '../utils/judgeScan.js';
import { useAnnouncement } from './useAnnouncement.js';
import { useFeedback } from './useFeedback.js';

const SCANS_SHOWN = 10;

/** The latest `scans` of the scanner test, each with its verdict, and the `listeners` that hear them. */
export function useTrialScans() {
    const signal = useFeedback();
    const [scans, setScans] = useState([]);
    useAnnouncement(scans[0] && `${scans[0].verdict.label}. ${scans[0].text}`);

    const note = (hasEnding) => (text) => {
        const verdict = judgeScan({ text, hasEnding });
        signal(verdict.isGood ? 'counted' : 'error');
        setScans((earlier) =>
            [{ text, verdict, turn: (earlier[0]?.turn ?? 0) + 1 }, ...earlier].slice(0, SCANS_SHOWN),
        );
    };

    return { scans, listeners: { onScan: note(true), onUnfinished: note(false) } };
}
