import { LIMITS } from '@tallybay/rules';

const CONTENT = String.raw`\d+(?:[.,]\d+)?\s?(?:[mck]?[gl]|grs?|lt|ltr|oz|lbs?|γρ|λτ)`;
const PIECES = 'u|un|ud|uds|unid|unidades|pcs?|pk|ct|pz|st|stk|szt|τεμ|τμχ';
const PATTERNS = [
    String.raw`(?<!\p{L})(?:c/|(?:[mc]l|gr|kg|lt) ?[\d.,]+ ?x) ?(\d+)(?![\d.,\p{L}])`,
    String.raw`(?<![\d.,x×])(\d+)\s?[x×*/]\s?${CONTENT}(?!\p{L})`,
    String.raw`${CONTENT}\s?[x×*]\s?(\d+)(?![\d.,])`,
    String.raw`(?<![\d.,x×])(\d+)\s?(?:${PIECES})(?!\p{L})`,
    String.raw`(?<!\d\s?|\p{L})[x×*]\s?(\d+)$`,
].map((pattern) => new RegExp(pattern, 'iu'));

export const isPackSize = (value) =>
    Number.isInteger(value) && value >= LIMITS.piecesPerBox.min && value <= LIMITS.piecesPerBox.max;

/** The pieces in a case, where a description gives them as "24 x 330 ml", "125g*8" or "12 pcs"; else undefined. */
export const packSizeIn = (description) =>
    PATTERNS.map((pattern) => Number(pattern.exec(description)?.[1])).find(isPackSize);
