import {
    fitsUnit,
    formatQuantity,
    fromThousandths,
    isGtin,
    LIMITS,
    recogniseUnit,
    tidyText,
    textWithin,
    toThousandths,
} from '@tallybay/rules';
import { packSizeIn } from './table/index.js';

const DOUBTFUL_CONFIDENCE = 0.5;

function countingUnit(billedUnit, quantity) {
    const word = tidyText(billedUnit).slice(0, 30).toWellFormed();
    const unit = recogniseUnit(word);
    const billed = formatQuantity(quantity);
    if (word && !unit) {
        return { unit: 'pcs', doubt: `Billed as ${billed} ${word}, a unit that Tallybay cannot count in.` };
    }
    if (fitsUnit(quantity, unit)) return { unit: unit ?? 'pcs' };
    return unit
        ? { unit, doubt: `${billed} is not a whole number. Check the quantity and the unit.` }
        : { unit: 'kg', doubt: `The invoice gives no unit, so ${billed} is taken to be kilograms.` };
}

function countableQuantity(billed) {
    const quantity = Math.min(Math.max(fromThousandths(toThousandths(billed)), 0.001), LIMITS.quantity);
    const isChanged = Math.abs(quantity - billed) > 1e-6;
    return {
        quantity,
        doubt: isChanged && `Billed as ${billed}; this is the nearest quantity that can be counted.`,
    };
}

/**
 * The line for a row that an e-invoice or a tax service states exactly:
 * `{ code?, barcode?, description, quantity, unit?, packSize?, doubt? }`.
 */
export function statedLine(row) {
    const code = textWithin(row.code, LIMITS.codeLength) ?? '';
    const description = tidyText(tidyText(row.description).slice(0, LIMITS.descriptionLength));
    const { quantity, doubt: quantityDoubt } = countableQuantity(Math.abs(row.quantity));
    const { unit, doubt: unitDoubt } = countingUnit(row.unit, quantity);
    const packSize = unit === 'case' && (row.packSize ?? packSizeIn(description));
    const doubts = [row.doubt, quantityDoubt, unitDoubt].filter(Boolean);
    return {
        code,
        // One in ten of a supplier's own eight-digit codes would pass for an EAN-8.
        barcode: row.barcode ?? (code.length > 8 && isGtin(code) ? code : null),
        description,
        quantity,
        unit,
        ...(packSize && { packSize }),
        confidence: doubts.length ? DOUBTFUL_CONFIDENCE : 1,
        doubts,
    };
}
