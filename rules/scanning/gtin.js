const GTIN_SHAPE = /^(\d{8}|\d{12,14})$/;

export function checkDigit(digits) {
    const sum = [...digits].reverse().reduce((total, digit, place) => total + digit * (place % 2 ? 1 : 3), 0);
    return String((10 - (sum % 10)) % 10);
}

export const isGtin = (code) => GTIN_SHAPE.test(code) && checkDigit(code.slice(0, -1)) === code.at(-1);
