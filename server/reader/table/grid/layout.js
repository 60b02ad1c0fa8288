import { COUNT_ROLES, MONEY_ROLES } from '../headings/roles.js';
import { isFigure } from '../items/times.js';
import { countOf, mostOf, sample, shareOf } from '../lists.js';
import { hasText, textOf } from '../page/tokens.js';
import { measureOf } from '../vocabulary/measures.js';
import { cellsOf, figuresIn, filledCells, numbersOf } from './cells.js';
import { findColumns, LEAST_ROWS_TO_SHOW_A_COLUMN } from './columns.js';
import { settledRole } from './contents.js';
import { decimalsOf, fixedDecimalsOf } from './decimals.js';
import { decksOf } from './decks.js';
import { chooseFigureColumns } from './figures.js';
import { labelColumns } from './labels.js';
import { chooseNameColumns } from './naming.js';
import { numberWithRole, provenCount } from './proof.js';
import { findSeeds } from './seeds.js';

const MOST_SEEDS = 120;
const USUAL_SHARE = 0.7;
const PER_THOUSAND = /(^|[/ ])1[.,]?000( |$)|‰|^(M|TH)$|\/(M|[tT][mno]?)$/;

const isCountAndWord = (cell) => cell.length === 2 && countOf(cell, isFigure) === 1;

function learnDecimals(columns, seeds, isOcr) {
    const isWeight = (cell) =>
        cell.length <= 2 && cell.some(({ text, number }) => measureOf(number?.unit ?? text) === 'kg');
    const table = {
        isOcr,
        isPerThousand:
            columns.some((column) => column.isPerThousand) && columns.some(({ role }) => role === 'price'),
        isWeighed: seeds.some((cells) => [...cells.values()].some(isWeight)),
    };
    for (const column of columns) {
        const figures = figuresIn(column, seeds);
        Object.assign(
            column,
            decimalsOf(figures, column, table),
            isOcr && { fixedDecimals: fixedDecimalsOf(figures) },
        );
    }
    const money = columns.filter(({ role }) => MONEY_ROLES.includes(role));
    if (money.some(({ decimals }) => decimals === 0)) for (const column of money) column.decimals ??= 0;
}

/** How the table does its sums. Only the `forms` that it is known to use may excuse or correct a misread row. */
function habitsOf(seedNumbers, figures) {
    const counts = seedNumbers.flatMap((numbers) => numbers.get(figures.quantity) ?? []);
    const lostItsMark = ({ decimals }) => !decimals && mostOf(counts, (count) => count.decimals);
    const proofs = seedNumbers.flatMap((numbers) => provenCount(numbers, figures) ?? []);
    const forms = proofs.filter(({ count }) => !lostItsMark(count)).map(({ form }) => form);
    const isBased = countOf(forms, (form) => form === 'based') >= Math.min(2, seedNumbers.length);
    const packs = seedNumbers
        .filter((numbers) => numberWithRole(numbers, 'pack')?.value > 1)
        .map((numbers) => numbers.get(figures.quantity)?.value / numberWithRole(numbers, 'pack').value);
    return {
        forms: new Set([
            'plain',
            ...forms.filter((form) => form !== 'twiceAdjusted' && (form !== 'based' || isBased)),
        ]),
        // Pieces come in whole packs, so quantities that mostly do not are counting the packs.
        countsPacks: mostOf(packs, (share) => !Number.isInteger(share)),
        isProven: forms.length >= seedNumbers.length / 2,
        countDecimals: Math.max(
            0,
            ...counts.map(({ value, decimals }) => (Number.isInteger(value) ? 0 : decimals)),
        ),
    };
}

/** Fractions that a price multiplies, under no more of a heading than "Net", are weights. */
const isNetWeight = ({ quantity, price }) =>
    price?.role === 'price' &&
    quantity?.meanings.join() === 'qualifier' &&
    quantity.leaders.some(({ number }) => number?.value % 1);

/** Labels in the letterhead can pass for headings, but they do not name the goods or reach all the columns. */
function isHeadedWell(usual, { names, code, quantity, price, amount }) {
    const missesFigures = ![quantity, price, amount].some((column) => column?.isHeaded);
    if (missesFigures && usual.some(({ role }) => COUNT_ROLES.includes(role))) return false;
    return (
        [...names, names[0]?.isTight && code].some((column) =>
            ['description', 'item'].includes(column?.role),
        ) ||
        mostOf(usual, (column) => column.isHeaded || (column.holdsUnits && column.isTight && !names.length))
    );
}

/**
 * Learns from the surest rows of a section where its `columns` are, which of them are `usual`ly filled, and
 * which hold the `quantity`, `price`, `amount`, `code`, `barcode`, `position` and `names`.
 */
export function learnLayout(section) {
    const allSeeds = findSeeds(section);
    const decks = decksOf(section.heading, allSeeds);
    const found = findColumns(sample(allSeeds, MOST_SEEDS), decks.figures);
    if (!found.length) return null;

    const columns = labelColumns(found, decks);
    const rows = allSeeds.slice(0, MOST_SEEDS);
    const [{ isOcr }] = rows;
    const seeds = rows.map((row) => cellsOf(row, columns));
    columns.forEach((column) => {
        // A count's unit may be one that is not known.
        column.holdsFigures ||=
            COUNT_ROLES.includes(column.role) && mostOf(filledCells(column, seeds), isCountAndWord);
        column.role = settledRole(column, filledCells(column, seeds), columns);
        column.isPerThousand ||=
            !COUNT_ROLES.includes(column.role) &&
            filledCells(column, seeds).some((cell) => cell.length <= 3 && PER_THOUSAND.test(textOf(cell)));
    });
    learnDecimals(columns, seeds, isOcr);

    const seedNumbers = seeds.map((cells) => numbersOf(cells, isOcr));
    const figures = chooseFigureColumns(columns, seedNumbers);
    if (!Object.values(figures).some(Boolean)) return null;
    if (isNetWeight(figures)) Object.assign(figures.quantity, { role: 'weight', meanings: ['weight'] });
    const naming = chooseNameColumns(columns, seeds, figures);
    const textual = columns.filter(({ role }) => !['unit', 'tax'].includes(role));
    const usual = columns.filter((column) => filledCells(column, seeds).length >= USUAL_SHARE * seeds.length);
    if (section.heading && !isHeadedWell(usual, { ...figures, ...naming })) return null;
    return {
        columns,
        usual,
        ...figures,
        ...naming,
        ...habitsOf(seedNumbers, { columns, ...figures }),
        hasDecks: Boolean(decks.names),
        hasFewRows: seeds.length < LEAST_ROWS_TO_SHOW_A_COLUMN,
        hasIdentifiers: [naming.code, naming.barcode, naming.position].some((one) => usual.includes(one)),
        lacksPositions:
            !usual.includes(naming.position) && columns.some(({ meanings }) => meanings.includes('position')),
        hasMoney: usual.includes(figures.price) || usual.includes(figures.amount),
        isNamedInRow:
            shareOf(seeds, (cells) => hasText(textual.flatMap((column) => cells.get(column)))) >= USUAL_SHARE,
    };
}
