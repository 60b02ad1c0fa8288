const CENT = 0.0101;
const MOST_PRICE_ROUNDING = 0.012;
const LEAST_AMOUNT_ROUNDED_TO_UNITS = 200;
const PRICE_BASES = [100, 1000, 10];
const MOST_EXTRAS = 4;
const MOST_NUMBERS_IN_A_ROW = 12;

/** How much a match in each form proves: the more numbers a form may draw on, the likelier it is chance. */
const PROOF = { plain: 1, adjusted: 0.9, packed: 0.85, based: 0.7, twiceAdjusted: 0.6, free: 0.2 };

/** A test of whether a worked-out value is the printed amount, given how price and amount were rounded. */
function matcher(price, amount) {
    const rounding = price.decimals
        ? Math.min((0.5 * 10 ** -Math.max(price.decimals, 2)) / price.value, MOST_PRICE_ROUNDING)
        : 0;
    const slack = !amount.decimals && amount.value >= LEAST_AMOUNT_ROUNDED_TO_UNITS ? 0.51 : CENT;
    return (value) => Math.abs(value - amount.value) <= slack + value * rounding;
}

export const isProduct = (quantity, price, amount) =>
    price.value > 0 && amount.value > 0 && matcher(price, amount)(quantity * price.value);

/** What `value` becomes if `number` is a discount or a tax: as a rate, a sum, or a sum for each unit. */
function adjustments(value, quantity, { value: by, percent, role }) {
    const results = [];
    if (by <= 100 && role !== 'tax') results.push(value * (1 - by / 100));
    if (by <= 30 && role !== 'discount') results.push(value * (1 + by / 100), value / (1 + by / 100));
    if (!percent) results.push(value - by, value + by, value - by * quantity);
    return results;
}

function withExtras(value, extras) {
    return extras.reduce(
        (values, extra) => values.flatMap((one) => [one + extra.value, one - extra.value]),
        [value],
    );
}

/**
 * Finds how quantity × price makes the amount, drawing on the row's other numbers.
 * @param {{adjusters?: object[], packs?: object[]}} others possible discounts and taxes, and pack sizes
 * @returns {{form: string, proof: number, pack?: object} | null}
 */
export function explainAmount(quantity, price, amount, { adjusters = [], packs = [] }) {
    const found = (form, pack) => ({ form, proof: PROOF[form], pack });
    if (!amount.value) return found('free');
    if (!price.value || price.percent || !quantity) return null;
    const matches = matcher(price, amount);
    const full = quantity * price.value;
    if (matches(full)) return found('plain');

    const usable = adjusters.filter((number) => number.value);
    const adjusts = (value, by = usable) =>
        by.some((number) => adjustments(value, quantity, number).some(matches));
    if (adjusts(full)) return found('adjusted');
    const pack = packs.find(({ value }) => value && (matches(full * value) || adjusts(full * value)));
    if (pack) return found('packed', pack);
    if (PRICE_BASES.some((base) => matches(full / base) || adjusts(full / base))) return found('based');

    const twice = usable.some((first, at) =>
        adjustments(full, quantity, first).some((value) => adjusts(value, usable.slice(at + 1))),
    );
    const extras = usable.filter(({ percent, role }) => !percent && role !== 'tax').slice(0, MOST_EXTRAS);
    return twice || withExtras(full, extras).some(matches) ? found('twiceAdjusted') : null;
}

const looksLikeMoney = (number) => number.decimals >= 2 || number.money || number.value >= 100;

/**
 * Finds two numbers of a row whose product, perhaps less a rate between them, is a later number of it.
 * It needs no columns, so it is what marks out the rows that columns are learnt from.
 * @returns {object[] | null} the tokens of the two factors and of the amount
 */
export function multiplies(tokens, { plainly = false } = {}) {
    const figures = tokens
        .filter((token) => token.kind === 'number' && token.number.value)
        .slice(-MOST_NUMBERS_IN_A_ROW);
    const numbers = figures.map((token) => token.number);
    for (let last = numbers.length - 1; last >= 2; last -= 1) {
        const amount = numbers[last];
        if (amount.percent || !looksLikeMoney(amount)) continue;
        for (let second = last - 1; second >= 1; second -= 1) {
            const rates = plainly ? [] : numbers.slice(second + 1, last).filter(({ value }) => value < 100);
            const shares = [1, ...rates.map(({ value }) => 1 - value / 100)];
            for (let first = second - 1; first >= 0; first -= 1) {
                const [a, b] = [numbers[first], numbers[second]];
                const [count, price] = a.decimals > b.decimals && Number.isInteger(b.value) ? [b, a] : [a, b];
                // A whole number beside the count may be the size of its pack.
                const packs = plainly
                    ? []
                    : [first - 1, first + 1, second + 1]
                          .filter(
                              (at) =>
                                  at !== second &&
                                  at < last &&
                                  numbers[at]?.decimals === 0 &&
                                  Math.abs(at - numbers.indexOf(count)) === 1 &&
                                  price.decimals,
                          )
                          .map((at) => numbers[at].value);
                if (
                    !a.percent &&
                    !b.percent &&
                    [...shares, ...packs].some((share) => isProduct(count.value * share, price, amount))
                ) {
                    return [figures[first], figures[second], figures[last]];
                }
            }
        }
    }
    return null;
}
