const MAKESHIFT_ROLES = ['ordered', 'weight'];

/** Whether nothing but the order of the columns tells a count from its pack size. */
const maySwap = (count, pack) =>
    !pack.token.isMultiplier && (count.role ? pack.role === 'cases' : pack.role !== 'pack');

function rivalsIn({ row, numbers }, { count, pack, evidence }, layout) {
    // Timber is billed as "20 @ 4.8m".
    const at = row.tokens.indexOf(count.token);
    if (row.tokens[at - 1]?.text === '@') return [row.tokens[at - 2]?.number ?? []].flat();
    if (pack) return maySwap(count, pack) ? [pack] : [];
    // A fraction at a price of "3" is more likely three at that price.
    const price = numbers.get(layout.price);
    if (count.value % 1 && /^\d\d?$/.test(price?.token.text)) return [price];
    const isMakeshift = evidence !== 'proven' && MAKESHIFT_ROLES.includes(count.role);
    return isMakeshift ? [...numbers.values()].filter(({ role }) => !role) : [];
}

/** Another whole number of the row that could as well be its count, if there is one. */
export const rivalCountOf = (entry, choice, layout) =>
    rivalsIn(entry, choice, layout).find(
        ({ value, percent }) => value !== choice.count.value && Number.isInteger(value) && !percent,
    )?.value;
