import { mostOf } from '../lists.js';

const MAKESHIFT_ROLES = ['ordered', 'weight'];
const LARGEST_USUAL_COUNT = 999;

/** Timber is billed as "20 @ 4.8m". */
function beforeAtSign({ row: { tokens } }, { count }) {
    const at = tokens.indexOf(count.token);
    return tokens[at - 1]?.text === '@' && tokens[at - 2]?.number;
}

/** A pack size that nothing but the order of the columns tells from the count. */
const swappedPack = (_, { count, pack }) =>
    Number.isInteger(pack?.value) &&
    !pack.token.isMultiplier &&
    (count.role ? ['cases', count.role].includes(pack.role) : pack.role !== 'pack') &&
    pack;

/** Among whole counts, "2.000" at a price for a thousand multiplies out as 2 just as well. */
const asThousands = ({ row }, { count: { decimals, token, column } }) =>
    !row.isOcr &&
    decimals === 3 &&
    token?.number?.decimals === 0 &&
    column?.leaders?.some(({ text }) => /^\d+$/.test(text)) &&
    token.number;

/** Cells of figures that were taken for more of the name. */
function figureInName({ cells }, { count }, { names }) {
    const name = names.flatMap((column) => cells.get(column));
    const figures = name.slice(1).filter(({ kind, tight }) => kind === 'number' && !tight);
    return figures.length > 1 && !count.role && figures[0].number;
}

const stackedCount = ({ countsBelow }, { count, evidence }) =>
    evidence !== 'proven' &&
    ['ordered', 'shipped'].every((meaning) => count.column?.meanings.includes(meaning)) &&
    countsBelow?.[0];

/** A product does not show which factor is the price. A fraction at a price of "3" is more likely three of them. */
function swappedPrice({ numbers }, { count, pack }, layout) {
    const price = numbers.get(layout.price);
    if (!price || price.money || !count.token || count.unit || pack) return undefined;
    if (count.role === 'price') return price;
    const areOthersWhole = mostOf(layout.quantity?.leaders ?? [], ({ number }) => number?.decimals === 0);
    if (areOthersWhole && price.decimals > 1 && price.value % 1) return undefined;
    const isWhole = Number.isInteger(price.value);
    if (count.role || price.role) return count.value % 1 && isWhole && price.decimals !== 2 && price;
    const isFirst = price.token.left < count.token.left;
    return (count.value % 1 ? isWhole || isFirst : count.decimals > 0 && isWhole && isFirst) && price;
}

/** Cases and their pieces say the same thing. */
const isMultiple = (a, b) => Number.isInteger(Math.max(a.value, b.value) / Math.min(a.value, b.value));

/** Whether a number's heading, or the lack of one, leaves it as good a claim as the count has. */
function competes(other, { count, evidence }, { code, names, quantity, twin }) {
    const isProven = evidence === 'proven';
    if (other.role === 'shipped') {
        return Number.isInteger(count.value) && !(isProven && isMultiple(other, count));
    }
    if (count.role === 'shipped' || (isProven && count.role && count.role !== 'ordered')) return false;
    if (twin && [quantity, twin].includes(other.column)) return !isProven || count.column === twin;
    if (other.role) {
        return (
            ['quantity', count.role].includes(other.role) &&
            !((count.role || !count.column?.isHeaded) && isMultiple(other, count))
        );
    }
    if (isProven || [code, ...names].includes(other.column)) return false;
    return MAKESHIFT_ROLES.includes(count.role) && other.value <= LARGEST_USUAL_COUNT;
}

const otherColumn = ({ numbers }, choice, layout) =>
    [...numbers.values()].find(
        (other) =>
            ![choice.count.column, layout.price, layout.amount].includes(other.column) &&
            other.value !== choice.count.value &&
            Number.isInteger(other.value) &&
            !(other.percent || other.money || choice.pack) &&
            competes(other, choice, layout),
    );

const SOURCES = [
    beforeAtSign,
    swappedPack,
    asThousands,
    figureInName,
    stackedCount,
    swappedPrice,
    otherColumn,
];

/** Another number of the row that could as well be its count, if there is one. */
export const rivalCountOf = (entry, choice, layout) =>
    SOURCES.map((source) => source(entry, choice, layout)).find(
        (rival) => rival && rival.value !== choice.count.value,
    )?.value;
