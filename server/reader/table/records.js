import { explainAmount } from './arithmetic.js';
import { meaningsIn, roleOf, termsOf } from './headings/roles.js';
import { gtinIn, looksLikeCode } from './items/codes.js';
import { readIdentities } from './items/identity.js';
import { isFigure } from './items/times.js';
import { splitRuns } from './lists.js';
import { signed } from './page/numbers.js';
import { measureOf } from './vocabulary/measures.js';

const MOST_WORDS_IN_A_LABEL = 4;
const MOST_FIELDS_BEFORE_A_COUNT = 10;
const COUNTS = ['shipped', 'quantity'];
const NAMES = ['description', 'item'];
const OPENERS = ['position', 'code', 'supplierCode', ...NAMES, ...COUNTS];

function toField(row) {
    const length = row.tokens.slice(0, MOST_WORDS_IN_A_LABEL).findIndex(({ text }) => text.endsWith(':')) + 1;
    const value = row.tokens.slice(length);
    return length && value.length
        ? { row, value, role: roleOf(meaningsIn(termsOf(row.tokens.slice(0, length)))) }
        : [];
}

/** Cuts the fields into records, each of which starts with the label that starts the first. */
function findRecords(fields) {
    const firstCount = fields.findIndex(({ role }) => COUNTS.includes(role));
    const leading = fields
        .slice(0, firstCount + 1)
        .slice(-MOST_FIELDS_BEFORE_A_COUNT)
        .reverse();
    const opener =
        leading.find(({ role }) => role === 'position') ??
        leading.findLast(({ role }) => OPENERS.includes(role));
    const startsRecord = ({ role }, before) => role === opener.role && before.role !== role;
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
    const [counted, name] = [field(...COUNTS), field(...NAMES)?.value];
    const token = counted?.value.find(isFigure);
    if (!token || !name) return [];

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
        { nameLines: [name], codeLines: code ? [code.value] : [], runs: fields.map(({ row }) => row.tokens) },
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
        row: counted.row,
        rows: [field(...NAMES).row, counted.row],
    };
}

/** Reads a document that has no table, but gives each item as rows of "Description: …" and "Quantity: …". */
export function readRecords(rows) {
    const items = findRecords(rows.flatMap(toField)).flatMap(toItem);
    return items.length ? { items, extras: [], isCountHeaded: true } : null;
}
