import { hasGoods } from './lineState.js';
import { LIMITS } from './limits.js';
import { addQuantities, subtractQuantities } from './quantity.js';

/** How many of a line's units make a billed case, if it has cases. Each event notes this as `perCase`. */
export const perCaseOf = ({ unit, billedCases, packSize }) =>
    unit === 'case' ? 1 : (billedCases && packSize) || undefined;

/** `count` plus an event's worth on the line as it is now: counted cases as their pieces, or the reverse. */
export function addEvent(count, { qtyAdded, perCase }, { unit, packSize }) {
    if (perCase === 1 && unit === 'pcs') {
        const pieces = Math.min(Math.round(Math.abs(qtyAdded) * (packSize ?? 1)), LIMITS.quantity);
        return addQuantities(count, Math.sign(qtyAdded) * pieces);
    }
    // By way of whole pieces, so that twelve twelfths make exactly one case.
    return perCase > 1 && unit === 'case'
        ? addQuantities(0, (Math.round(count * perCase) + qtyAdded) / perCase)
        : addQuantities(count, qtyAdded);
}

/**
 * The count after one more event. Two phones can each take away the same unit, or count in different units;
 * `balance` is then what a balancing event must add so that the events still sum to the count.
 */
export function countEvent(before, event, line = {}) {
    const count = Math.max(0, addEvent(before, event, line));
    return { count, balance: subtractQuantities(count, addQuantities(before, event.qtyAdded)) };
}

/** What people's events, oldest first, come to on a line whose unit or pack size has changed. */
export const countAfresh = (events, line) =>
    events.reduce((count, event) => (event.isBalancing ? count : countEvent(count, event, line).count), 0);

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
