import { leadingFields } from './gs1Fields.js';

// What scanners send for the separator (FNC1): its name, or a sign that GS1 values cannot hold.
const SEPARATORS = /(?:[<{[](?:GS|FNC1|F1|0?29|(?:0x)?1D)[>}\]]|\\(?:x|u00)1D|%1D|[ ~|^#$@`\\\]§¦␝↔])+/gi;

/** The fields that bear on a count: GTINs, counts and measures. */
const TELLING = /^(0[12]|3[07]|3[1-6]\d\d)$/;
const MOST_READINGS = 64;
const LONGEST_TO_REDIVIDE = 120;

const isGtinField = ([ai]) => ai === '01' || ai === '02';
const fieldsIn = (reading) => reading.match(/\d+=\d+/g)?.map((field) => field.split('=')) ?? [];

/** The fields as GS1's rules divide them, up to the first one that breaks those rules. */
function readByTheRules(elements) {
    const fields = [];
    let rest = elements;
    while (rest) {
        const field = leadingFields(rest).find(({ closed }) => closed);
        if (!field) break;
        fields.push([field.ai, field.value]);
        rest = field.rest;
    }
    return { fields, rest };
}

/** The telling fields of every way to divide `elements` if separators may be missing. */
function possibleReadings(elements, known = new Map([['', ['']]])) {
    if (!known.has(elements)) {
        const readings = leadingFields(elements).flatMap(({ ai, value, rest }) =>
            possibleReadings(rest, known).map((tail) => (TELLING.test(ai) ? `${ai}=${value} ${tail}` : tail)),
        );
        known.set(elements, [...new Set(readings)].slice(0, MOST_READINGS));
    }
    return known.get(elements);
}

/** The fields on which all readings that hold a GTIN agree, so that nothing is guessed. */
function certainFields(elements) {
    if (elements.length > LONGEST_TO_REDIVIDE) return [];
    const all = possibleReadings(elements);
    if (all.length === MOST_READINGS) return [];
    const [first = [], ...others] = all.map(fieldsIn).filter((fields) => fields.some(isGtinField));
    return first.filter(([ai, value]) =>
        others.every((fields) => fields.some((field) => field[0] === ai && field[1] === value)),
    );
}

/** The `[ai, value]` pairs of a GS1 element string as a scanner sends it. */
export function readElements(text) {
    const elements = text.replace(SEPARATORS, ' ').trim();
    const { fields, rest } = readByTheRules(elements);
    if (!rest && fields.some(isGtinField)) return fields;
    // An unlisted or damaged field spoils nothing before it, but text that is no field at all does.
    return /^\d\d|^$/.test(rest) ? [...fields, ...certainFields(elements)] : [];
}
