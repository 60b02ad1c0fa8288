const GTIN_SHAPE = /^(\d{8}|\d{12,14})$/;
const EIGHT_DIGIT_PADDING = '000000';

export function checkDigit(digits) {
    let sum = 0;
    for (let place = 0; place < digits.length; place += 1) {
        sum += digits[digits.length - 1 - place] * (place % 2 ? 1 : 3);
    }
    return String((10 - (sum % 10)) % 10);
}

export const isGtin = (code) => GTIN_SHAPE.test(code) && checkDigit(code.slice(0, -1)) === code.at(-1);

/** The UPC-A that a UPC-E abbreviates: its seventh digit says where the zeros were left out. */
function expandUpcE(code) {
    const [body, rule, check] = [code.slice(0, 6), Number(code[6]), code[7]];
    if (rule <= 2) return `${body.slice(0, 3)}${rule}0000${body.slice(3)}${check}`;
    if (rule <= 4) return `${body.slice(0, rule + 1)}00000${body.slice(rule + 1)}${check}`;
    return `${body}0000${rule}${check}`;
}

/** The 14 digits that an EAN-8, UPC-E, UPC-A, EAN-13 or GTIN-14 stands for, or null for any other code. */
export function toGtin14(code) {
    if (!GTIN_SHAPE.test(code)) return null;
    const padded = code.padStart(14, '0');
    // Eight digits can be valid both as EAN-8 and as UPC-E, so the padded spelling is expanded too.
    if (padded.startsWith(EIGHT_DIGIT_PADDING) && padded[6] <= '1') {
        const expanded = `00${expandUpcE(padded.slice(6))}`;
        if (isGtin(expanded) && !expanded.startsWith(EIGHT_DIGIT_PADDING)) return expanded;
    }
    return isGtin(padded) ? padded : null;
}

/** A GTIN-14 in the length that is printed under its bars. */
export const shortGtin = (gtin) => gtin.replace(/^(0{6}|0{1,2})/, '');
