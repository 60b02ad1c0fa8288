import { hasGoods } from './lineState.js';
import { addQuantities } from './quantity.js';

/**
 * The count after one more event. Two phones can each take away the same unit; `balance` is then
 * what a balancing event must add so that the events still sum to the count.
 */
export function countEvent(count, { qtyAdded }) {
    const sum = addQuantities(count, qtyAdded);
    return sum < 0 ? { count: 0, balance: -sum } : { count: sum, balance: 0 };
}

/** A draft, or an open receipt whose counts are all 0. */
export const canDiscard = (receipt) => receipt.status !== 'closed' && !hasGoods(receipt.tally);

const isTyped = (event) => event.typedQty != null;

/** The typed quantities of a line that no later one has replaced; a new one lists these as `seen`. */
export function latestTypedIds(events) {
    const typed = events.filter(isTyped);
    const replaced = new Set(typed.flatMap((event) => event.seen ?? []));
    return typed.map((event) => event.id).filter((id) => !replaced.has(id));
}

/** Whether two quantities stand on a line that were each typed without sight of the other. */
export function needsRecount(events) {
    const undone = new Set(events.map((event) => event.undoes));
    const typed = new Map(events.filter(isTyped).map((event) => [event.id, event]));
    const standing = [...typed.values()].filter((event) => !undone.has(event.id));
    const replaced = new Set(standing.flatMap((event) => event.seen ?? []));
    // A Set's loop also visits what is added during it, so this follows `seen` all the way back.
    replaced.forEach((id) => typed.get(id)?.seen?.forEach((earlier) => replaced.add(earlier)));
    return standing.filter((event) => !replaced.has(event.id)).length > 1;
}
