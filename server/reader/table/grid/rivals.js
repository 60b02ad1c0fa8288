const MAKESHIFT_ROLES = ['ordered', 'weight'];

/** Whether nothing but the order of the columns tells a count from its pack size. */
const maySwap = (count, pack) =>
    !pack.token.isMultiplier && (count.role ? pack.role === 'cases' : pack.role !== 'pack');

function rivalsIn({ row, numbers }, { count, pack, evidence }) {
    // Timber is billed as "20 @ 4.8m".
    const at = row.tokens.indexOf(count.token);
    if (row.tokens[at - 1]?.text === '@') return [row.tokens[at - 2]?.number ?? []].flat();
    if (pack) return maySwap(count, pack) ? [pack] : [];
    const isMakeshift = evidence !== 'proven' && MAKESHIFT_ROLES.includes(count.role);
    return isMakeshift ? [...numbers.values()].filter(({ role }) => !role) : [];
}

/** Another whole number of the row that could as well be its count, if there is one. */
export const rivalCountOf = (entry, choice) =>
    rivalsIn(entry, choice).find(
        ({ value, percent }) => value !== choice.count.value && Number.isInteger(value) && !percent,
    )?.value;
