import dayjs from 'dayjs';
import { SUPPLIERS } from './shop.js';

const DAYS = 35;
const DELIVERIES_A_DAY = [2, 3, 1, 0, 2, 4, 1, 2, 0];
/** How many days ago each delivery came, oldest first. */
const AGES = Array.from({ length: DAYS }, (_, age) =>
    Array(DELIVERIES_A_DAY[age % DELIVERIES_A_DAY.length]).fill(age),
)
    .flat()
    .reverse();
// Shortages after this delivery are left unreported, so that a manager has something to attend to.
const LAST_REPORTED = AGES.length - 10;

/** Ids are fixed, so that a seeding which was cut short can be sent again without doubling anything. */
const fixedId = (...numbers) =>
    `de300000-0000-4000-8000-${numbers.map((number) => String(number).padStart(4, '0')).join('')}`;

const KIND = { receipt: 1, line: 2, event: 3, close: 4, supplier: 5, report: 6 };

export const supplierIdOf = (supplier) => fixedId(KIND.supplier, SUPPLIERS.indexOf(supplier), 0);

function arrived({ products, shortEvery }, visit, place) {
    const { quantity } = products[place];
    if (visit % shortEvery !== 0 || place !== (visit / shortEvery) % 2) return quantity;
    return visit % 3 === 0 && place === 0 ? 0 : Math.floor(quantity * 0.75);
}

function delivery(number, now) {
    const supplier = SUPPLIERS[number % SUPPLIERS.length];
    const visit = Math.floor(number / SUPPLIERS.length) + 1;
    const isLatest = number === AGES.length - 1;
    const began = now.subtract(AGES[number], 'day').subtract(20 + AGES.length - number, 'minute');

    const lines = supplier.products.map(({ quantity, price, ...product }, place) => ({
        ...product,
        id: fixedId(KIND.line, number, place),
        expectedQty: quantity,
    }));
    const events = lines.slice(0, isLatest ? 1 : undefined).map((line, place) => ({
        id: fixedId(KIND.event, number, place),
        lineId: line.id,
        kind: 'manual',
        qtyAdded: arrived(supplier, visit, place),
        at: began.add(place + 1, 'minute').toISOString(),
    }));

    const cameShort = events.some(({ qtyAdded }, place) => qtyAdded < lines[place].expectedQty);
    const report = { id: fixedId(KIND.report, number, 0), recipients: [supplier.email] };

    return {
        receipt: {
            id: fixedId(KIND.receipt, number, 0),
            source: 'manual',
            status: 'receiving',
            supplierName: supplier.name,
            invoiceNumber: `${supplier.prefix}-${4000 + number * 13}`,
            invoiceDate: began.format('YYYY-MM-DD'),
            createdAt: began.toISOString(),
            lines,
        },
        events: events.filter(({ qtyAdded }) => qtyAdded > 0),
        close: isLatest
            ? null
            : { id: fixedId(KIND.close, number, 0), at: began.add(15, 'minute').toISOString() },
        report: cameShort && number <= LAST_REPORTED ? report : null,
    };
}

/** Five weeks of deliveries, oldest first. Some came short, and the latest is still being counted. */
export const pastDeliveries = (now = dayjs()) => AGES.map((_, number) => delivery(number, now));
