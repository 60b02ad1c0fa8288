import { explainAmount } from './arithmetic.js';
import { meaningsIn, roleOf, termsOf } from './headings/roles.js';
import { gtinIn, looksLikeCode } from './items/codes.js';
import { readIdentities } from './items/identity.js';
import { isFigure } from './items/times.js';
import { splitRuns, takeWhile, tally } from './lists.js';
import { signed } from './page/numbers.js';
import { phrasesOf, textOf } from './page/tokens.js';
import { measureOf } from './vocabulary/measures.js';

const MOST_WORDS_IN_A_LABEL = 4;
const MOST_FIELDS_BEFORE_A_COUNT = 10;
const COUNTS = ['shipped', 'quantity'];
const NAMES = ['description', 'item'];
const OPENERS = ['position', 'code', 'supplierCode', ...NAMES, ...COUNTS];

/** How many of a phrase's words are a label: those up to a colon, or the heading words before any number. */
function labelLength(phrase) {
    const toColon = phrase.slice(0, MOST_WORDS_IN_A_LABEL).findIndex(({ text }) => text.endsWith(':')) + 1;
    const words = takeWhile(phrase, ({ number }) => !number);
    return toColon || (termsOf(words).every(({ meanings }) => meanings.length) ? words.length : 0);
}

/** A row's labels, each with what follows it as far as the next. */
function fieldsIn(row) {
    const fields = [];
    for (const phrase of phrasesOf(row.tokens)) {
        const length = fields.at(-1)?.value.length === 0 ? 0 : labelLength(phrase);
        const label = phrase.slice(0, length);
        if (length) {
            fields.push({ row, label: textOf(label), value: [], role: roleOf(meaningsIn(termsOf(label))) });
        }
        fields.at(-1)?.value.push(...phrase.slice(length));
    }
    return fields.filter(({ value }) => value.length);
}

/** Cuts the fields into records, each of which starts with the label that starts the first. */
function findRecords(fields) {
    const firstCount = fields.findIndex(({ role }) => COUNTS.includes(role));
    const leading = fields
        .slice(0, firstCount + 1)
        .slice(-MOST_FIELDS_BEFORE_A_COUNT)
        .reverse();
    const uses = tally(fields.map(({ label }) => label));
    const opener =
        leading.find(({ role }) => role === 'position') ??
        leading.findLast(
            ({ role, label }) => OPENERS.includes(role) && uses.get(label) >= uses.get(leading[0].label),
        );
    const startsRecord = ({ label }, before) => label === opener.label && before.label !== label;
    return opener ? splitRuns(fields.slice(fields.indexOf(opener)), startsRecord) : [];
}

function toItem(fields) {
    const field = (...roles) =>
        roles.map((wanted) => fields.find(({ role }) => role === wanted)).find(Boolean);
    const figure = (role) =>
        fields
            .filter((one) => one.role === role)
            .flatMap(({ value }) => value)
            .find(isFigure);
    const [counted, named] = [field(...COUNTS), field(...NAMES, 'position')];
    // A name with no label follows the position's number.
    const name = named?.value.slice(named.role === 'position' ? 1 : 0);
    const token = counted?.value.find(isFigure);
    if (!token || !name?.length) return [];

    const bareCodes = fields.filter(
        ({ role, value }) =>
            role !== 'aside' &&
            value.length === 1 &&
            value[0].kind === 'code' &&
            /\D/.test(value[0].text) &&
            looksLikeCode(value[0].text),
    );
    const codes = ['supplierCode', 'code'].flatMap((wanted) => fields.filter(({ role }) => role === wanted));
    const code = codes.find(({ value }) => !gtinIn(value[0].text)) ?? bareCodes[0];
    const [identity] = readIdentities([
        {
            nameLines: [name],
            codeLines: code ? [code.value] : [],
            runs: fields.filter((one) => one !== bareCodes[0]).map(({ row }) => row.tokens),
        },
    ]);
    const [price, amount] = [figure('price')?.number, figure('amount')?.number];
    const unit = [...counted.value, ...(field('unit')?.value ?? [])].find(
        ({ kind }) => kind === 'unit',
    )?.text;
    const isProven = price && amount && explainAmount(token.number.value, price, amount, {});
    return {
        ...identity,
        quantity: signed(token.number),
        count: { ...token.number, token },
        unit,
        measure: unit && measureOf(unit),
        amount: amount && signed(amount),
        evidence: isProven ? 'proven' : 'printed',
        joining: { isClear: true },
        row: counted.row,
        rows: fields.filter((one) => [code, named, counted].includes(one)).map(({ row }) => row),
    };
}

/** Reads a document that has no table, but gives each item as rows of "Description: …" and "Quantity: …". */
export function readRecords(rows) {
    const items = findRecords(rows.flatMap(fieldsIn)).flatMap(toItem);
    return items.length ? { items, extras: [], isCountHeaded: true, isLabelled: true } : null;
}
