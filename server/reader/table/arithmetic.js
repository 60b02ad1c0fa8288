const CENT = 0.0101;
const MOST_PRICE_ROUNDING = 0.012;
const LEAST_AMOUNT_ROUNDED_TO_UNITS = 200;
const PRICE_BASES = [100, 1000, 10];
const MOST_ADJUSTERS_PAIRED = 6;
const MOST_EXTRAS = 4;
const MOST_NUMBERS_IN_A_ROW = 12;

/** How much a match in each form proves: the more numbers a form may draw on, the likelier it is chance. */
const PROOF = { plain: 1, adjusted: 0.9, packed: 0.85, based: 0.7, twiceAdjusted: 0.6, free: 0.2 };

/** Whether a worked-out value is the printed amount, given how the price and the amount were rounded. */
function isAmount(value, price, amount) {
    const miss = Math.abs(value - amount.value);
    const slack = !amount.decimals && amount.value >= LEAST_AMOUNT_ROUNDED_TO_UNITS ? 0.51 : CENT;
    if (miss > slack + value * MOST_PRICE_ROUNDING) return false;
    const places = Number(price.value.toFixed(2)) === price.value ? 2 : price.decimals;
    const priceRounding = price.decimals ? 0.5 / 10 ** places / price.value : 0;
    return miss <= slack + value * priceRounding;
}

export const isProduct = (quantity, price, amount) =>
    price.value > 0 && amount.value > 0 && isAmount(quantity * price.value, price, amount);

const afterRates = (value, rates) => rates.reduce((rest, rate) => rest * (1 - rate / 100), value);

/** What `value` becomes if `number` is a discount or a tax: as a rate, rates ("10+5"), a sum, or a sum for each unit. */
function adjustments(value, quantity, { value: by, percent, role, plus }) {
    if (plus) return [afterRates(value, [by, ...plus])];
    const results = [];
    if (by <= 100 && role !== 'tax') results.push(value * (1 - by / 100));
    if (by <= 30 && role !== 'discount') results.push(value * (1 + by / 100), value / (1 + by / 100));
    if (!percent) results.push(value - by, value + by, value - by * quantity, value + by * quantity);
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
    const matches = (value) => isAmount(value, price, amount);
    const full = quantity * price.value;
    if (matches(full)) return found('plain');

    const usable = adjusters.filter((number) => number.value);
    const adjusts = (value, by = usable) =>
        by.some((number) => adjustments(value, quantity, number).some(matches));
    if (adjusts(full)) return found('adjusted');
    const pack = packs.find(({ value }) => value && (matches(full * value) || adjusts(full * value)));
    if (pack) return found('packed', pack);
    // Beside an amount with cents, a large price with none has more likely lost its mark.
    const mayBeBased = price.decimals > 0 || price.value < 100 || !amount.decimals;
    if (mayBeBased && PRICE_BASES.some((base) => matches(full / base) || adjusts(full / base))) {
        return found('based');
    }

    if (usable.length > MOST_ADJUSTERS_PAIRED) return null;
    const twice = usable.some((first, at) =>
        adjustments(full, quantity, first).some((value) => adjusts(value, usable.slice(at + 1))),
    );
    const extras = usable.filter(({ percent, role }) => !percent && role !== 'tax').slice(0, MOST_EXTRAS);
    return twice || withExtras(full, extras).some(matches) ? found('twiceAdjusted') : null;
}

export const looksLikeMoney = (number) => number.decimals >= 2 || number.money || number.value >= 100;

/** Whether two of a row's numbers make a third, with a rate that stands before it or a pack size beside the count. */
function makesAmount(numbers, first, second, last, plainly) {
    const isPriceFirst =
        numbers[first].decimals > numbers[second].decimals && Number.isInteger(numbers[second].value);
    const countAt = isPriceFirst ? second : first;
    const count = numbers[countAt];
    const price = numbers[isPriceFirst ? first : second];
    if (count.percent || price.percent) return false;
    if (isProduct(count.value, price, numbers[last])) return true;
    for (let at = 0; at < last && !plainly; at += 1) {
        const { value, decimals, plus = [] } = numbers[at];
        const isRate = at > second && value < 100;
        const isPack = Math.abs(at - countAt) === 1 && !decimals && price.decimals > 0;
        if (isRate && isProduct(afterRates(count.value, [value, ...plus]), price, numbers[last])) return true;
        if (isPack && isProduct(count.value * value, price, numbers[last])) return true;
    }
    return false;
}

/**
 * Finds two numbers of a row whose product is a later number of it. It needs no columns, so it is what marks
 * out the rows that columns are learnt from. `plainly` allows for no discount or pack.
 * @returns {object[] | null} the tokens of the two factors and of the amount
 */
export function multiplies(tokens, { plainly = false } = {}) {
    const figures = tokens
        .filter((token) => token.kind === 'number' && token.number.value)
        .slice(-MOST_NUMBERS_IN_A_ROW);
    const numbers = figures.map((token) => token.number);
    for (let last = numbers.length - 1; last >= 2; last -= 1) {
        if (numbers[last].percent || !looksLikeMoney(numbers[last])) continue;
        for (let second = last - 1; second >= 1; second -= 1) {
            for (let first = second - 1; first >= 0; first -= 1) {
                if (makesAmount(numbers, first, second, last, plainly)) {
                    return [figures[first], figures[second], figures[last]];
                }
            }
        }
    }
    return null;
}
