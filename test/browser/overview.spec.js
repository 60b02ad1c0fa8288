import { parse } from 'csv-parse/sync';
import { receiveDelivery } from '../fixtures/deliveries.js';
import { expect, expectAccessible, test } from './support/index.js';
import { withMoves } from './support/moves.js';

const PRODUCTS = ['Feta', 'Honey', 'Olives'];
const EXPECTED = 5;

const HISTORY = [
    [40, 'Olive Grove', [0, 0, 0]],
    [20, 'Northern Dairy', [5, 5, 5]],
    [12, 'Olive Grove', [5, 2, 5]],
    [11, 'Hill Apiary', [5, 6, 5]],
    [4, 'Northern Dairy', [5, 4, 9]],
    [3, 'Olive Grove', [0, 1, 5]],
    [3, 'Olive Grove', [5, 5, 5]],
    [1, 'Hill Apiary', [5, 5, 5]],
].map(([daysAgo, supplier, got], place) => ({ daysAgo, supplier, got, number: `INV-${place}` }));

const isShort = ({ got }) => got.some((count) => count < EXPECTED);
const within = (days) => HISTORY.filter(({ daysAgo }) => daysAgo < days);

test('the Overview agrees with a count made here, opens its receipts and lasts offline', async ({
    openPhone,
    manager,
}) => {
    for (const { daysAgo, supplier, got, number } of HISTORY) {
        await receiveDelivery(
            manager,
            PRODUCTS.map((description, place) => ({ description, expectedQty: EXPECTED, got: got[place] })),
            {
                supplierName: supplier,
                invoiceNumber: number,
                closedAt: new Date(Date.now() - daysAgo * 86_400_000),
            },
        );
    }
    const { page, button, tap, tab, text, shareBy } = withMoves(await openPhone({ as: manager }));
    const month = within(30);
    const short = month.filter(isShort);
    const complete = month.filter((delivery) => !isShort(delivery));
    const differing = month.filter(({ got }) => got.some((count) => count !== EXPECTED));
    const from = (name, deliveries) => deliveries.filter(({ supplier }) => supplier === name);
    const shortOf = (name) => month.filter(({ got }) => got[PRODUCTS.indexOf(name)] < EXPECTED);

    await tab('Overview');
    await expect(button(/ deliver(y|ies) short/)).toHaveText([/Olive Grove/, /Northern Dairy/]);
    await expect(button(/Short on/)).toHaveText([/Honey/, /Feta/]);
    await expectAccessible(page);

    const figures = [
        [`Deliveries: ${month.length}$`, month],
        [`Complete: ${Math.round((100 * complete.length) / month.length)}%`, complete],
        [`Short: ${short.length}$`, short],
        [`Never reported ${differing.length} receipts`, differing],
        [
            `Olive Grove: ${from('Olive Grove', short).length} of ${from('Olive Grove', month).length} `,
            from('Olive Grove', short),
        ],
        [`Honey: Short on ${shortOf('Honey').length} `, shortOf('Honey')],
        ['2 deliveries, 1 short', month.filter(({ daysAgo }) => daysAgo === 3)],
    ];
    await tap('Earlier day');
    for (const [figure, deliveries] of figures) {
        await tap(new RegExp(figure));
        await expect(button(/INV-/)).toHaveText(deliveries.map(({ number }) => new RegExp(number)).reverse());
        await tap('Back');
    }

    await tab('7 days');
    await expect(button(`Deliveries: ${within(7).length}`)).toBeVisible();
    const rows = parse((await shareBy(/Export as CSV/)).bytes, { bom: true, columns: true });
    expect(rows.map((row) => Number(row.Received))).toEqual(within(7).flatMap(({ got }) => got));

    await page.route('**/api/**', (route) => route.abort());
    await page.clock.setSystemTime(Date.now() + 3 * 3_600_000);
    await page.reload();
    await tab('Overview');
    await expect(text('Figures from 3 hours ago')).toBeVisible();
    await expect(button(`Deliveries: ${month.length}`)).toBeVisible();
    await tap('Another period');
    await expectAccessible(page);
    await page.getByRole('radio', { name: 'Whole year' }).click();
    await expect(text('No figures for this period yet')).toBeVisible();
});
