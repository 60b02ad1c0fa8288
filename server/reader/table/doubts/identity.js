import { isCodeStated } from '../items/identity.js';
import { countOf, median, mostOf, shareOf, tally } from '../lists.js';
import { LIKELY, meanChanceOf, UNLIKELY } from '../opinion/chances.js';
import { isWord, shapeOf } from '../page/tokens.js';
import { spell } from '../vocabulary/lexicon.js';

const LEAST_CODES_ALIKE = { count: 3, share: 0.7 };

// How far the network must bear out a part of a line.
const LEAST_AGREEMENT = { code: 0.63, noCode: 0.8, name: 0.5 };

/** A fault in reading a table mostly spoils all its items, so the others' agreement counts as much as an item's own. */
const agreementOf = ({ agreement, usual }) => (agreement + usual.agreement) / 2;

function doubtAboutCode({ code, overruledCode, review }) {
    const other = overruledCode || (review.code.rivalry > UNLIKELY && review.code.rival);
    if (other) return `The code ${code ? 'could also' : 'may'} be ${other}.`;
    return code ? 'It is not clear that this is the code.' : 'No code was found, but the line may have one.';
}

const nameRowsOf = ({ rows }) =>
    countOf(rows, ({ tokens }) => meanChanceOf(tokens.filter(isWord), 'name') > LIKELY);

/** One word under a heading for codes, in text that cannot be misread, is the code whatever its shape. */
const isPlainlyStated = (item) => isCodeStated(item) && !item.row.isOcr && !/[ \p{Ll}]/u.test(item.code);

/** The codes that stand beside unlike names, as a lot or a tax class would. */
function sharedCodes(items) {
    const startOf = ({ description }) => spell(description).slice(0, 2);
    const starts = new Map(items.map((item) => [item.code, startOf(item)]));
    return new Set(
        items.filter((item) => item.code && starts.get(item.code) !== startOf(item)).map(({ code }) => code),
    );
}

/** The codes whose shape no other has, in a table where most have the same. */
function oddCodes(items) {
    const codes = items.flatMap(({ code }) => code || []);
    const counts = tally(codes.map(shapeOf));
    const isUniform =
        Math.max(...counts.values()) >=
        Math.max(LEAST_CODES_ALIKE.count, LEAST_CODES_ALIKE.share * codes.length);
    return new Set(codes.filter((code) => isUniform && counts.get(shapeOf(code)) === 1));
}

/** What is usual for a table's codes and names, and which codes stand out. */
export const namingHabitsOf = (items) => ({
    usualNameRows: median(items.map(nameRowsOf)),
    sharedCodes: sharedCodes(items),
    oddCodes: oddCodes(items),
    stacksCodes: mostOf(items, (item) => item.hasMoreInCodeCell),
    hasOneName:
        new Set(items.map((item) => item.description)).size <=
        new Set(items.map((item) => item.code)).size / 3,
    isMostlyCoded: shareOf(items, (item) => item.code) >= 0.5,
    isMostlyBarcoded: shareOf(items, (item) => item.barcode) >= LEAST_CODES_ALIKE.share,
});

export const IDENTITY_CHECKS = [
    {
        applies: ({ code, overruledCode, review }) =>
            overruledCode || agreementOf(review.code) < LEAST_AGREEMENT[code ? 'code' : 'noCode'],
        confidence: 0.75,
        doubt: doubtAboutCode,
    },
    {
        applies: ({ description, isDitto, review }) =>
            description && !isDitto && agreementOf(review.name) < LEAST_AGREEMENT.name,
        confidence: 0.7,
        doubt: () => 'The description may be the wrong text for this line.',
    },
    {
        applies: (item, table) =>
            /^[-_/]|[-_/]$/.test(item.code) || (item.hasMoreInCodeCell && !table.stacksCodes),
        confidence: 0.7,
        doubt: () => 'Part of the code may be missing.',
    },
    {
        applies: (item, table) => table.oddCodes.has(item.code) && !isPlainlyStated(item),
        confidence: 0.75,
        doubt: () => 'The code does not look like the others.',
    },
    {
        applies: (item, table) => !item.code && (!item.barcode || item.row.isOcr) && table.isMostlyCoded,
        confidence: 0.7,
        doubt: () => 'No code was found, though other lines have one.',
    },
    {
        applies: (item) => item.isDitto,
        confidence: 0.75,
        doubt: () => 'This row has no name, so it takes the one above.',
    },
    {
        applies: (item) => item.joining.isUnsure,
        confidence: 0.7,
        doubt: () => 'The description may belong to the line above or below.',
    },
    {
        applies: (item, table) =>
            table.total === 'differs' && nameRowsOf(item) > Math.max(1, table.usualNameRows),
        confidence: 0.75,
        doubt: () => 'This may be two lines read as one.',
    },
    {
        applies: (item, table) => table.sharedCodes.has(item.code),
        confidence: 0.75,
        doubt: () => 'Other goods have the same code.',
    },
    {
        applies: (item, table) => item.description && table.hasOneName,
        confidence: 0.75,
        doubt: () => 'Other goods have the same description.',
    },
    { applies: (item) => !item.description, confidence: 0.4, doubt: () => 'No description was found.' },
    {
        applies: (item) =>
            item.description && (!/(\p{L}\P{L}*){3}/u.test(item.description) || item.joining.mayLackStart),
        confidence: 0.7,
        doubt: () => 'Part of the description may be missing.',
    },
];
