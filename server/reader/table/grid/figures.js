import { looksLikeMoney } from '../arithmetic.js';
import { COUNT_ROLES, MONEY_ROLES } from '../headings/roles.js';
import { best, sample, shareOf, sum } from '../lists.js';
import { readingsOf } from '../page/numbers.js';
import { isVaried } from './cells.js';
import { byLooks, countLikeness, twinOf } from './looks.js';
import { explainRow } from './proof.js';

const MOST_ROWS_TRIED = 16;
const MOST_COLUMNS_TRIED = 14;
const ARITHMETIC_WEIGHT = 6;
const USUAL_ORDER = 0.35;
const LEAST_PROOF = 0.25;
// One times a price proves little about which column holds the one.
const PROOF_OF_ONE = 0.75;
// Among small whole numbers, as in a grid of sizes, some product fits by chance.
const PROOF_OF_SMALL_NUMBERS = 0.2;

// What a heading says for or against a column's being the quantity, the price or the amount.
// A role that is not listed rules the column out.
const HEADING_SUPPORT = {
    quantity: {
        shipped: 2.6,
        quantity: 2.2,
        pieces: 1.8,
        cases: 1.6,
        ordered: 1.2,
        weight: 0.6,
        undefined: 0,
        number: 0,
        pack: -1.5,
        item: -0.5,
        amount: -2.5,
        position: -2.5,
        price: -3,
    },
    price: {
        price: 1,
        undefined: 0,
        amount: -0.3,
        pieces: -1,
        tax: -1.5,
        weight: -1.5,
        discount: -2,
        quantity: -3,
    },
    amount: { amount: 1, undefined: 0, price: -0.3, tax: -1.2, discount: -1.5 },
};

function proofOf(rows, figures) {
    return (
        sum(rows, (numbers) => {
            const count = numbers.get(figures.quantity);
            if (!count) return 0;
            const proofs = readingsOf(count).map((one) => explainRow(numbers, one, figures)?.proof ?? 0);
            return (
                Math.max(...proofs) *
                (count.value === 1 || numbers.get(figures.price)?.value === 1 ? PROOF_OF_ONE : 1)
            );
        }) / rows.length
    );
}

const holdsMoney = (column, rows) =>
    shareOf(rows, (numbers) => numbers.has(column) && looksLikeMoney(numbers.get(column))) > 1 / 3;

const isFactor = (column, rows) => shareOf(rows, (numbers) => numbers.get(column)?.token.isFactor) >= 0.4;

function byArithmetic(columns, rows) {
    const isCandidate = (column) =>
        column.holdsFigures &&
        (columns.length <= MOST_COLUMNS_TRIED || column.role || isFactor(column, rows));
    const numeric = columns.filter(isCandidate).slice(0, MOST_COLUMNS_TRIED);
    const [quantities, prices, amounts] = Object.values(HEADING_SUPPORT).map((support) =>
        numeric.filter((column) => column.role in support),
    );
    const options = quantities.flatMap((quantity) => {
        const likeness = countLikeness(quantity, columns, rows);
        return prices.flatMap((price) =>
            amounts
                .filter(
                    (amount) =>
                        new Set([quantity, price, amount]).size === 3 &&
                        amount.left > price.left &&
                        (amount.left > quantity.left || amount.role),
                )
                .map((amount) => {
                    const figures = { quantity, price, amount };
                    const proof =
                        proofOf(rows, figures) *
                        (MONEY_ROLES.includes(price.role) || holdsMoney(amount, rows)
                            ? 1
                            : PROOF_OF_SMALL_NUMBERS);
                    const support = sum(
                        Object.entries(figures),
                        ([name, column]) => HEADING_SUPPORT[name][column.role],
                    );
                    return {
                        figures,
                        proof,
                        score:
                            ARITHMETIC_WEIGHT * proof +
                            support +
                            likeness +
                            (quantity.left < price.left ? USUAL_ORDER : 0),
                    };
                }),
        );
    });
    return best(
        options.filter(({ proof }) => proof >= LEAST_PROOF),
        ({ score }) => score,
    );
}

function byHeadings(columns, rows) {
    const filled = (column) => shareOf(rows, (numbers) => numbers.has(column));
    const support = (column) =>
        HEADING_SUPPORT.quantity[column.role] * filled(column) +
        countLikeness(column, columns, rows) +
        (column.meanings.includes('total') ? 0.1 : 0);
    const quantity = best(
        columns.filter((column) => column.holdsFigures && COUNT_ROLES.includes(column.role)),
        support,
    );
    const [price, amount] = ['price', 'amount'].map((role) =>
        best(
            columns.filter(
                (column) =>
                    column.role === role && (column.isEmpty || column.leaders.some(({ number }) => number)),
            ),
            filled,
        ),
    );
    return {
        // With no quantity to multiply, a lone "Price" is what the line costs.
        figures: quantity || amount ? { quantity, price, amount } : { amount: price },
        score: quantity ? support(quantity) + (price ? 1 : 0) + (amount ? 1 : 0) : -Infinity,
    };
}

/**
 * Picks the columns of quantity, price and amount: the three for which the arithmetic works best, given what
 * their headings say, or by headings alone in a table with no arithmetic. Any of them may be undefined.
 * A `twin` is another column that could as well be the quantity.
 */
export function chooseFigureColumns(columns, seedNumbers) {
    const rows = sample(seedNumbers, MOST_ROWS_TRIED);
    const headed = byHeadings(columns, rows);
    const worked = byArithmetic(columns, rows);
    const isWorked = worked?.score > headed.score;
    const { figures } = isWorked ? worked : headed;
    const { quantity } = figures;

    // What was delivered, under a heading that is not known, mostly repeats what was ordered.
    const ordered = columns.find(({ role }) => role === 'ordered');
    const isMakeshift =
        quantity === ordered || !(isWorked || ['shipped', 'quantity'].includes(quantity?.role));
    const delivered = ordered && isMakeshift && twinOf(ordered, columns, rows);
    if (delivered) return { ...figures, quantity: delivered, twin: ordered };
    // In a table of one line, a class or a flag of 1 multiplies out as well as the count does.
    const isSameCount = (column) =>
        COUNT_ROLES.includes(column.role) &&
        rows.every((numbers) => numbers.get(column)?.value === numbers.get(quantity)?.value);
    if (isWorked) return { ...figures, quantity: (!quantity.role && columns.find(isSameCount)) || quantity };

    const looked = byLooks(columns, rows);
    if (quantity?.role === 'weight' && looked?.isHeaded && isVaried(looked.leaders.map((token) => [token]))) {
        return { ...figures, quantity: looked, twin: quantity };
    }
    return { ...figures, twin: twinOf(quantity, columns, rows), quantity: quantity ?? looked };
}
