import { meaningsIn, roleOf } from '../headings/roles.js';
import { shareOf } from '../lists.js';
import { boxAround, centreOf, heightOf, overlap } from '../page/geometry.js';
import { openingOf } from '../page/openings.js';
import { lettersIn } from '../page/tokens.js';
import { looksOfTokens, roughly, sortOfRow } from './looks.js';

const ROWS_COMPARED_EITHER_SIDE = 12;
const MOST_TERMS_IN_A_CELL = 3;
// In character widths.
const ALIGNED = { text: 0.4, ocr: 1 };
// In text heights.
const WIDEST_PITCH = 4;

const named = (prefix, values) => Object.keys(values).map((name) => `${prefix}${name} ${values[name]}`);
const inThirds = (items, passes) => (items.length ? Math.round(3 * shareOf(items, passes)) : undefined);

function ofRow({ row, sort, letters, looks, heading, isPastSum }, lines) {
    const [up, down] = [-1, 1].map((step) => {
        const other = lines[row.index + step]?.row;
        return Math.min(
            WIDEST_PITCH,
            other?.page === row.page ? Math.abs(other.middle - row.middle) / row.height : Infinity,
        );
    });
    const sortAt = (index) => `${lines[index]?.sort} ${lines[index]?.letters > 0}`;
    const start = heading?.rows.at(-1).index;
    return [
        ...named('row.', {
            sort,
            letters: [sort, letters],
            phrases: Math.min(6, looks[0].phrase.phrasesLeft),
            opening: openingOf(row.tokens),
            start: looks[0].sort,
            place: [Boolean(heading), isPastSum],
            up: Math.round(2 * up),
            down: Math.round(2 * down),
            nearer: roughly(Math.trunc(6 * (down - up))),
            rules: [row.isRuledOff, lines[row.index + 1]?.row.isRuledOff],
            depth: roughly(row.index - start),
            firstRows: [sortAt(start + 1), sortAt(start + 2)],
            headingRows: heading?.rows.length,
        }),
        ...[-3, -2, -1, 1, 2, 3]
            .filter((step) => lines[row.index + step])
            .map((step) => `row${step} ${sortAt(row.index + step)}`),
    ];
}

function ofToken({ token, sort, form, meanings, factor, wordAt, wordsLeft, phrase }, at, { looks, row }) {
    const isCode = (look) => look.sort === 'likelyCode' && look.wordAt === 0;
    return named('', {
        sort,
        form,
        meanings,
        factor,
        factorSort: [factor, sort],
        length: roughly(token.text.length),
        digits: roughly(token.text.replace(/\D/g, '').length),
        value: token.number && roughly(token.number.value),
        money: token.number?.money,
        multiplier: token.isMultiplier,
        inPhrase: [Math.min(3, wordAt), Math.min(3, wordsLeft)],
        phraseAt: Math.min(6, phrase.phraseAt),
        phrasesLeft: Math.min(7, phrase.phrasesLeft),
        phraseLetters: phrase.letters,
        phraseOpening: phrase.opening,
        lettersBefore: roughly(lettersIn(row.tokens.slice(0, at)) / 3),
        lettersAfter: roughly(lettersIn(row.tokens.slice(at + 1)) / 3),
        otherCodes: [looks.slice(0, at).some(isCode), looks.slice(at + 1).some(isCode)],
    });
}

const ofNeighbours = (_, at, { looks }) =>
    [-2, -1, 1, 2].flatMap((step) => {
        const { sort, meanings, factor, form } = looks[at + step] ?? {};
        const isTight = looks[at + step + (step < 0 ? 1 : 0)]?.token.tight;
        return named(`word${step}.`, {
            sort: [sort, isTight],
            meanings,
            factor,
            form: Math.abs(step) === 1 && form,
        });
    });

function ofHeading({ token, sort }, _, { heading, row }) {
    if (!heading) return [];
    const over = heading.lines.flat().flatMap((terms) => {
        if (terms.length > MOST_TERMS_IN_A_CELL) {
            return terms.filter((term) => overlap(term, token) > -row.characterWidth);
        }
        return overlap(boxAround(terms), token) > 0 ? terms : [];
    });
    const others = heading.lines
        .flat(2)
        .filter((term) => !over.includes(term) && term.meanings.some((meaning) => meaning !== 'qualifier'))
        .sort((a, b) => a.left - b.left);
    const role = over.length ? roleOf(meaningsIn(over)) : 'none';
    return [
        ...named('heading.', {
            role,
            roleSort: [role, sort],
            left: [!over.length, others.findLast(({ left }) => left < token.left)?.meanings],
            right: [!over.length, others.find(({ left }) => left >= token.left)?.meanings],
        }),
        ...over.map(({ tokens }) => `heading.word ${tokens[0].spelling}`),
        ...new Set(meaningsIn(over).map((meaning) => `heading.says ${meaning}`)),
        ...new Set(meaningsIn(others).map((meaning) => `heading.elsewhere ${meaning}`)),
    ];
}

function ofColumn({ token, sort }, _, { row, peers }, lines) {
    const slack = row.characterWidth * ALIGNED[row.isOcr ? 'ocr' : 'text'];
    const linesUp = ({ token: other }) =>
        Math.min(
            Math.abs(other.left - token.left),
            Math.abs(other.right - token.right),
            Math.abs(centreOf(other) - centreOf(token)),
        ) < slack;
    const column = peers.flatMap(({ looks }) => looks.find(linesUp) ?? []);
    const share = (passes) => inThirds(column, (look) => passes(look.token, look));
    const rises = ({ number, top }) => (number?.value - token.number?.value) * (top - token.top) > 0;
    return [
        ...named('column.', {
            length: roughly(column.length),
            fill: Math.round((3 * column.length) / peers.length),
            sameSort: [sort, share((other, look) => look.sort === sort)],
            sameLength: share(({ text }) => text.length === token.text.length),
            sameText: share(({ text }) => text === token.text),
            factors: share(({ isFactor }) => isFactor),
            words: share(({ kind }) => kind === 'word'),
            codes: share(({ kind }) => kind === 'code'),
            fractions: share(({ number }) => number?.value % 1),
            rises: [Math.min(3, column.length), share(rises)],
        }),
        ...[-1, 1].flatMap((step) => {
            const { sort: otherSort, token: other } = lines[row.index + step]?.looks.find(linesUp) ?? {};
            const size =
                other &&
                Math.sign(Math.trunc((row.isOcr ? 4 : 30) * (heightOf(other) / heightOf(token) - 1)));
            return named(`column${step}.`, { sort: otherSort, type: [other?.style === token.style, size] });
        }),
    ];
}

/**
 * Gives the function that lists what the network knows of a row: the traits `shared` by its tokens, and each
 * token's `own`. None rests on the columns or items that the rules find, so that the two can check each other.
 */
export function traitsIn(rows, headings) {
    const openerAt = new Map(
        headings.filter(({ opensItems }) => opensItems).map((one) => [one.rows[0], one]),
    );
    const lines = [];
    for (const row of rows) {
        const above = lines.at(-1);
        lines.push({
            row,
            looks: looksOfTokens(row),
            sort: sortOfRow(row),
            letters: Math.min(3, Math.round(lettersIn(row.tokens) / 6)),
            heading: openerAt.get(row) ?? above?.heading,
            isPastSum: !openerAt.has(row) && Boolean(above?.isPastSum || above?.row.sumKind),
        });
    }
    return ({ index }) => {
        const isPeer = (other) =>
            other !== lines[index] &&
            ['sort', 'heading'].every((trait) => other[trait] === lines[index][trait]);
        const peers = lines
            .slice(Math.max(0, index - ROWS_COMPARED_EITHER_SIDE), index + ROWS_COMPARED_EITHER_SIDE + 1)
            .filter(isPeer);
        const line = { ...lines[index], peers };
        return {
            shared: ofRow(line, lines),
            own: line.looks.map((look, at) =>
                [ofToken, ofNeighbours, ofHeading, ofColumn].flatMap((traits) =>
                    traits(look, at, line, lines),
                ),
            ),
        };
    };
}
