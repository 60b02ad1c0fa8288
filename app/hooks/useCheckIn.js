import { useFocusEffect } from '@react-navigation/native';
import { addQuantities, LIMITS, lineState } from '@tallybay/rules';
import { useCallback, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useCovered, useToast } from '../components/modals/index.js';
import { Watched } from '../store/Watched.js';
import { signed, spoken } from '../utils/lineWords.js';
import { useFailureWords } from './useFailureWords.js';
import { useFeedback } from './useFeedback.js';
import { useStore } from './useStore.js';

const SIGNALS = { correct: 'complete', over: 'over' };
const TAKEN_BACK = {
    tone: 'neutral',
    icon: 'arrow-undo',
    title: 'Undone',
    message: 'That scan no longer counts.',
};

const sumOf = (items, field) => items.reduce((sum, item) => addQuantities(sum, item[field]), 0);

/** The lines that a scan was shared over, as one. */
const together = (lines) => ({
    ...lines[0],
    receivedQty: sumOf(lines, 'receivedQty'),
    expectedQty: sumOf(lines, 'expectedQty'),
});

const whyUnreadable = (text) =>
    text.length > LIMITS.scanLength
        ? 'That code is too long to be a barcode.'
        : 'That scan could not be read. Scan it again.';

/**
 * Holds `{ line, added, result }` for the last change of a count, or `{ title, message }`. As React state it
 * would redraw the whole screen, a pass later than the row.
 */
class LastScan extends Watched {
    #latest = null;

    read = () => this.#latest;

    show(latest) {
        this.#latest = latest;
        this.announce();
    }
}

/** What happens at the Scan screen. `question` is a scan that waits for the user to say what it is. */
export function useCheckIn(receiptId) {
    const store = useStore();
    const explain = useFailureWords();
    const signal = useFeedback();
    const toast = useToast();
    const covered = useCovered();
    const [lastScan] = useState(() => new LastScan());
    const [question, setQuestion] = useState(null);

    // Another screen may change the count that the strip shows.
    useFocusEffect(useCallback(() => () => lastScan.show(null), [lastScan]));

    const refuse = useCallback(
        (message) => {
            signal('error');
            lastScan.show({ tone: 'danger', icon: 'alert', title: 'Not counted', message });
            AccessibilityInfo.announceForAccessibility(`Not counted. ${message}`);
        },
        [signal, lastScan],
    );

    /** Reports a result of the store's, which it gives only once the count is on disk. */
    const confirm = useCallback(
        (result) => {
            const lineIds = new Set(result.adds.map(({ lineId }) => lineId));
            const lines = [...lineIds].map(store.delivery(receiptId).line).filter(Boolean);
            if (!lines.length) return lastScan.show(TAKEN_BACK);
            const [line, added] = [together(lines), sumOf(result.adds, 'qty')];
            if (result.scanId) signal(SIGNALS[lineState(line)] ?? 'counted');
            lastScan.show({ line, added, result });
            AccessibilityInfo.announceForAccessibility(`${signed(added)}. ${spoken(line)}`);
            return true;
        },
        [store, receiptId, signal, lastScan],
    );

    async function count(text) {
        const result = await store.scan(receiptId, text);
        if (result.adds.length) return confirm(result);
        if (result.code === null) return refuse(whyUnreadable(text));
        signal('error');
        lastScan.show({
            tone: 'warning',
            icon: 'help',
            title: 'Not counted',
            message: result.caseLine
                ? 'Its line is in cases of unknown size.'
                : 'The last code matched no line.',
        });
        return setQuestion((waiting) => waiting ?? { ...result, text });
    }

    const fail = useCallback((error) => refuse(explain(error)), [refuse, explain]);
    const enter = (text) => count(text).catch(fail);

    function scan(text) {
        if (!covered) return enter(text);
        signal('error');
        return toast('Scan not counted. Finish this first, then scan it again.', { tone: 'danger' });
    }

    function undo({ lesson, scanId }) {
        const undone = lesson ? store.takeBackMatch(receiptId, lesson) : store.undoScan(receiptId, scanId);
        return undone.then(
            (result) => confirm({ ...result, forgotMatch: Boolean(lesson) && !lesson.wasKnown }),
            (error) => toast(explain(error), { tone: 'danger' }),
        );
    }

    const markArrived = useCallback(
        (line) => store.setCount(receiptId, line.id, line.expectedQty).then(confirm, fail),
        [store, receiptId, confirm, fail],
    );

    return {
        lastScan,
        question,
        covered,
        scan,
        enter,
        confirm,
        refuse,
        undo,
        markArrived,
        dropQuestion: () => setQuestion(null),
        isKnown: (text) => store.preview(receiptId, text).outcome !== 'unknown',
    };
}
