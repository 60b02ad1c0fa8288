import {
    CHARGE_ENDINGS,
    CHARGE_FILLERS,
    CHARGE_NAMES,
    CHARGE_OPENINGS,
    CHARGE_SUFFIXES,
    INCLUSIONS,
} from '../vocabulary/chargeWords.js';
import { spell } from '../vocabulary/lexicon.js';

const MOST_WORDS_IN_A_CHARGE = 4;

/** The kind of charge that a description names, if any. In doubt it names none: goods must not go missing. */
export function chargeNamed(description) {
    const words = description
        .split(/[\s/,:()]+/)
        .map(spell)
        .filter((word) => word && !/\d/.test(word));
    const named = words.slice(INCLUSIONS.has(words[0]) ? 1 : 0);
    const opening =
        CHARGE_OPENINGS.opening(named) ??
        Object.keys(CHARGE_SUFFIXES).find((kind) =>
            CHARGE_SUFFIXES[kind].some((end) => named[0]?.endsWith(end)),
        );
    if (opening) return opening;
    const telling = words.filter((word) => !CHARGE_FILLERS.has(word));
    const name = CHARGE_NAMES.meaningOf(
        telling.every((word) => CHARGE_NAMES.meaningOf(word)) ? telling[0] : telling.join(''),
    );
    const mayEndInCharge =
        words.length <= MOST_WORDS_IN_A_CHARGE && !words.some((word) => INCLUSIONS.has(word));
    return name ?? (mayEndInCharge ? CHARGE_ENDINGS.meaningOf(words.at(-1)) : undefined);
}

/**
 * Why an invoice row is nothing to receive, or null if it is goods.
 * @returns {'freight' | 'deposit' | 'discount' | 'fee' | 'not-shipped' | 'return' | null}
 */
export function reasonToLeaveOut({ description, quantity, amount, barcode }) {
    const charge = chargeNamed(description);
    // "Postage stamps" and "Discount stickers" come by the dozen and have barcodes. So may a deposit.
    if (charge && (charge === 'deposit' || !(barcode && quantity > 1))) return charge;
    if (quantity === 0) return 'not-shipped';
    if (quantity < 0) return 'return';
    if (amount < 0) return quantity > 1 ? 'return' : 'discount';
    return null;
}
