import { recogniseUnit } from '@tallybay/rules';
import { reasonToLeaveOut } from '../table/index.js';
import { CHARGE_FILLERS } from '../table/vocabulary/chargeWords.js';
import { spell } from '../table/vocabulary/lexicon.js';

/** The kind of charge that a name looks like, or null. */
export const chargeLike = (description) => reasonToLeaveOut({ description });

/** Whether a name says nothing but its charge: "Pfand Kiste 20 x 0,5l" does, "Postage stamps" does not. */
function namesOnlyCharge(description) {
    const words = description.split(/[\s/,:()]+/);
    const last = words.findIndex((_, at) => chargeLike(words.slice(0, at + 1).join(' ')));
    const saysMore = (word) =>
        /\p{L}{3}/u.test(word) &&
        !CHARGE_FILLERS.has(spell(word)) &&
        !recogniseUnit(word) &&
        !chargeLike(word);
    return !words.slice(last + 1).some(saysMore);
}

/**
 * Whether the rest of a row bears out a name that looks like a charge, as goods have such names too.
 * `areGoodsCoded` says that every other row has an article code or a barcode.
 */
export function isSurelyCharge({ description, code, barcode, quantity }, { amount, areGoodsCoded }) {
    const kind = chargeLike(description);
    if (kind === 'discount' && amount > 0) return false;
    // A deposit is counted by the crate and may have a barcode. Other charges are billed once.
    const isBilledAsCharge = kind === 'deposit' || (quantity === 1 && !barcode);
    return isBilledAsCharge && (namesOnlyCharge(description) || (areGoodsCoded && !code && !barcode));
}
