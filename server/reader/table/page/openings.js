import { monthNamed } from '@tallybay/rules';
import { findLabels } from '../../header/labels.js';
import { countOf } from '../lists.js';
import { CHARGE_NAMES, CHARGE_OPENINGS } from '../vocabulary/chargeWords.js';
import { HEADING_WORDS } from '../vocabulary/headingWords.js';
import { PAYMENT_WORDS, ROW_WORDS } from '../vocabulary/rowWords.js';
import { phrasesOf, textOf, withoutMarks } from './tokens.js';

const MOST_WORDS_IN_A_TITLE = 5;
const MOST_WORDS_IN_A_BARE_NOTE = 3;
const LEAST_WORDS_IN_A_SENTENCE = 4;
const SHORTEST_NAME_OF_A_PAPER = 5;
const OWNERS = ['buyer', 'supplier'];
const COUNTS = ['quantity', 'pieces', 'cases', 'weight'];
const REASON_BY_TITLE = { returns: 'return', outstanding: 'not-shipped' };

const LABELLED_SUM = /: -?[\d.,]+[.,]\d\d( \p{Sc})?$/u;
const LABELLED_REFERENCE = /^(\S{1,4} ){0,2}\S+( \S+)? ?: ?\p{Lu}{0,3}(\d{5}|\d\d[./-]\d\d[./-]\d\d)/u;

/** What the first words of a phrase announce: one of the meanings of `ROW_WORDS`, or undefined. */
export function openingOf(tokens) {
    const words = withoutMarks(tokens);
    if (!words.length || words[0].number) return undefined;
    const spellings = words.map((word) => word.spelling);
    const [first, rest] = [HEADING_WORDS.meaningOf(spellings[0]), ROW_WORDS.opening(spellings.slice(1))];
    // "Your order", and "Stück gesamt".
    const leadsOn = OWNERS.includes(first) || (rest === 'total' && COUNTS.includes(first));
    const meaning = ROW_WORDS.opening(spellings) ?? (leadsOn ? rest : undefined);
    return meaning ?? (words[0].confidence < 1 ? ROW_WORDS.misread(words[0].spelling) : undefined);
}

function endsInSpeltDate(text) {
    const [, word] = /\b\d\d?(?:er|\.)? (?:de )?(\p{L}{3,})(?: de)?(?: \d{4})?$/u.exec(text) ?? [];
    return Boolean(word && monthNamed(word));
}

/** Whether a line says something about an item (its lot, a date, a reference) without being part of its name. */
export function isNote(tokens) {
    const text = textOf(tokens);
    // "Lot de 6 verres à vin" and "Carrier bags, small and large" only open as notes do.
    const isProse =
        tokens.length > MOST_WORDS_IN_A_BARE_NOTE &&
        !/\d{3}|\d[.,/-]\d|[:%#]/.test(textOf(tokens.slice(0, 6)));
    return (
        (openingOf(tokens) === 'note' && (!isProse || endsInSpeltDate(text))) ||
        [LABELLED_REFERENCE, LABELLED_SUM].some((form) => form.test(text))
    );
}

/** `total` or `carried` for a row with such a label, at the start of a phrase or just before a sum of money. */
export function sumKindOf(tokens) {
    const labels = tokens.filter(
        (token, at) => token.text.endsWith(':') && tokens[at + 1]?.number?.decimals >= 2,
    );
    return [...phrasesOf(tokens), ...labels.map((label) => [label])]
        .map(openingOf)
        .find((meaning) => meaning === 'total' || meaning === 'carried');
}

/** Why the items under a row are left out, if it is a title such as "Returns" or "Back orders". */
export function reasonInTitle({ tokens }) {
    const isTitle =
        tokens.length <= MOST_WORDS_IN_A_TITLE &&
        tokens.every((token, at) => !token.number && (token.tight || at === 0));
    return isTitle
        ? tokens.map((_, at) => REASON_BY_TITLE[openingOf(tokens.slice(at))]).find(Boolean)
        : undefined;
}

/** A heading that speaks of deposits, and of no goods, stands over an account of crates and kegs. */
export function reasonInHeading({ isHeading, tokens }) {
    const namesGoods = ({ spelling }) =>
        HEADING_WORDS.guess(spelling).some((one) => ['description', 'item'].includes(one));
    const namesDeposits = ({ spelling }) =>
        (CHARGE_OPENINGS.meaningOf(spelling) ?? CHARGE_NAMES.meaningOf(spelling)) === 'deposit';
    return isHeading && tokens.some(namesDeposits) && !tokens.some(namesGoods) ? 'deposit' : undefined;
}

/** The phrase, such as "Out of stock" or "To follow", by which rows say that their goods did not come. */
export const absenceIn = (rows) =>
    rows
        .flatMap(({ tokens }) => phrasesOf(tokens))
        .find((phrase) => !/\d/.test(textOf(phrase)) && openingOf(phrase) === 'outstanding');

export const speaksOfPayment = ({ tokens }) =>
    countOf(tokens, ({ number }) => !number) >= LEAST_WORDS_IN_A_SENTENCE &&
    tokens.some(({ spelling }) => PAYMENT_WORDS.has(spelling));

/** Whether a row calls the paper an invoice or a delivery note, by its title or beside its number. */
export function namesPaper({ tokens, isOcr }) {
    const text = textOf(tokens);
    return findLabels(text, isOcr)
        .filter(
            ({ of, key }) => ['invoice', 'delivery'].includes(of) && key.length >= SHORTEST_NAME_OF_A_PAPER,
        )
        .some(({ field, end }) => field === 'title' || /\d/.test(text.slice(end)));
}
