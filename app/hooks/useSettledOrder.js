import { isPartOfDelivery, lineState } from '@tallybay/rules';
import isEqual from 'fast-deep-equal';
import { useEffect, useState } from 'react';
import { useStore } from './useStore.js';

const SETTLE_MS = 900;
const GROUPS = { extra: 1, correct: 2 };

/** Open lines, then extra ones, then complete ones, each in the invoice's order. */
function orderOf(lines) {
    const groups = [[], [], []];
    for (const line of lines) if (isPartOfDelivery(line)) groups[GROUPS[lineState(line)] ?? 0].push(line.id);
    return groups.flat();
}

function createFinger() {
    let isDown = false;
    let movedAt = -Infinity;
    const moved = () => void (movedAt = performance.now());
    return {
        moved,
        down: () => void (isDown = true),
        up() {
            isDown = false;
            moved();
        },
        isAway: () => !isDown && performance.now() - movedAt >= SETTLE_MS,
    };
}

/**
 * The `order` of a receipt's line ids. It follows the counts a moment late, and not at all until the `finger`
 * on a row and the `drag` of the list are both away.
 */
export function useSettledOrder(receiptId) {
    const store = useStore();
    const [finger] = useState(createFinger);
    const [drag] = useState(createFinger);
    const [order, setOrder] = useState(() => orderOf(store.delivery(receiptId).lines));

    useEffect(() => {
        let timer = null;
        const settleSoon = () => void (timer ??= setTimeout(settle, SETTLE_MS));
        function settle() {
            timer = null;
            if (!finger.isAway() || !drag.isAway()) return settleSoon();
            const settled = orderOf(store.delivery(receiptId).lines);
            return setOrder((shown) => (isEqual(shown, settled) ? shown : settled));
        }
        const unsubscribe = store.subscribe(settleSoon);
        settleSoon();
        return () => {
            unsubscribe();
            clearTimeout(timer);
        };
    }, [store, receiptId, finger, drag]);

    return { order, finger, drag };
}
