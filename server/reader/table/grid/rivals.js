const MAKESHIFT_ROLES = ['ordered', 'weight'];
const LARGEST_USUAL_COUNT = 999;

/** Whether nothing but the order of the columns tells a count from its pack size. */
const maySwap = (count, pack) =>
    !pack.token.isMultiplier &&
    (count.role ? ['cases', count.role].includes(pack.role) : pack.role !== 'pack');

/** Cases and their pieces say the same thing. */
const isMultiple = (a, b) => Number.isInteger(Math.max(a.value, b.value) / Math.min(a.value, b.value));

/** A product does not show which factor is the price. A fraction at a price of "3" is more likely three of them. */
function mayBeCount(price, count) {
    if (price.money || count.unit) return false;
    const isWhole = Number.isInteger(price.value);
    if (count.role || price.role) return count.value % 1 && isWhole && price.decimals !== 2;
    const isFirst = price.token.left < count.token.left;
    return count.value % 1 ? isWhole || isFirst : count.decimals > 0 && isWhole && isFirst;
}

/** Whether a number's heading, or the lack of one, leaves it as good a claim as the count has. */
function competes(other, { count, evidence }, { code, names, twin }) {
    const isProven = evidence === 'proven';
    if (other.role === 'shipped') {
        return Number.isInteger(count.value) && !(isProven && isMultiple(other, count));
    }
    if (count.role === 'shipped' || (isProven && count.role)) return false;
    if (other.column === twin) return true;
    if (other.role === 'quantity' || (other.role && other.role === count.role)) {
        return !isMultiple(other, count);
    }
    if (other.role || isProven || [code, ...names].includes(other.column)) return false;
    return MAKESHIFT_ROLES.includes(count.role) && other.value <= LARGEST_USUAL_COUNT;
}

function rivalsIn({ row, cells, numbers, countsBelow = [] }, choice, layout) {
    const { count, pack } = choice;
    // Timber is billed as "20 @ 4.8m".
    const at = row.tokens.indexOf(count.token);
    if (row.tokens[at - 1]?.text === '@') return [row.tokens[at - 2]?.number ?? []].flat();
    if (pack) return maySwap(count, pack) && Number.isInteger(pack.value) ? [pack] : [];
    // "2.000" at a price for a thousand multiplies out as 2 just as well.
    if (
        count.decimals === 3 &&
        count.token?.number?.decimals === 0 &&
        !row.isOcr &&
        count.column?.leaders?.some(({ text }) => /^\d+$/.test(text))
    ) {
        return [count.token.number];
    }
    const inName = layout.names
        .flatMap((column) => cells.get(column))
        .slice(1)
        .filter(({ kind, tight }) => kind === 'number' && !tight);
    if (inName.length > 1 && !count.role) return [inName[0].number];
    const isStacked = ['ordered', 'shipped'].every((meaning) => count.column?.meanings.includes(meaning));
    if (isStacked && choice.evidence !== 'proven' && countsBelow.length) return countsBelow;
    const price = numbers.get(layout.price);
    if (price && count.token && mayBeCount(price, count)) return [price];
    return [...numbers.values()].filter(
        (other) =>
            ![count.column, layout.price, layout.amount].includes(other.column) &&
            Number.isInteger(other.value) &&
            !other.percent &&
            !other.money &&
            competes(other, choice, layout),
    );
}

/** Another number of the row that could as well be its count, if there is one. */
export const rivalCountOf = (entry, choice, layout) =>
    rivalsIn(entry, choice, layout).find(({ value }) => value !== choice.count.value)?.value;
