import { checkDigit } from '@tallybay/rules';

// Every name here is made up, and GS1 keeps the prefix 952 for demonstrations.
const withCheckDigit = (digits) => digits + checkDigit(digits);

export const BUSINESS = { name: 'Demo Corner Market', vatNumber: 'GB999999973' };
export const MANAGER = 'manager@demo.example';
export const RECEIVER = 'receiver@demo.example';

/** Each row of `goods` is a description, the usual quantity, a price, and a unit unless it is pieces. */
function supplier({ number, prefix, goods, ...details }) {
    const products = goods.map(([description, quantity, price, unit = 'pcs'], place) => {
        const item = number * 1000 + 101 + place * 7;
        const barcode = unit === 'pcs' ? withCheckDigit(`95212340${item}`) : null;
        return { code: `${prefix}${item}`, barcode, description, quantity, price, unit };
    });
    return { ...details, prefix, products };
}

export const SUPPLIERS = [
    supplier({
        number: 1,
        prefix: 'HW',
        name: 'Demo Harbour Wholesale Ltd',
        email: 'accounts@harbour.example',
        shortEvery: 7,
        goods: [
            ['Espresso beans 1 kg', 3, 11.9],
            ['Strawberry jam 340 g', 2, 1.85],
            ['Chopped tomatoes 400 g', 24, 0.52],
            ['Basmati rice 1 kg', 5, 1.95],
            ['Dark chocolate 100 g', 4, 1.2],
            ['Mature cheddar, cut to weight', 2.5, 8.4, 'kg'],
        ],
    }),
    supplier({
        number: 2,
        prefix: 'MD',
        name: 'Demo Meadow Dairy',
        email: 'orders@meadow.example',
        shortEvery: 2,
        goods: [
            ['Whole milk 1 l', 48, 0.82],
            ['Greek yoghurt 500 g', 18, 1.3],
            ['Salted butter 250 g', 20, 1.65],
            ['Free-range eggs, large', 30, 1.4],
        ],
    }),
    supplier({
        number: 3,
        prefix: 'OF',
        name: 'Demo Orchard Fresh',
        email: 'office@orchard.example',
        shortEvery: 5,
        goods: [
            ['Gala apples', 18, 1.1, 'kg'],
            ['Vine tomatoes', 12.5, 1.9, 'kg'],
            ['Blueberries 150 g', 16, 1.45],
        ],
    }),
    supplier({
        number: 4,
        prefix: 'SD',
        name: 'Demo Springwell Drinks',
        email: 'sales@springwell.example',
        shortEvery: Infinity,
        goods: [
            ['Sparkling water 500 ml', 72, 0.3],
            ['Orange juice 1 l', 24, 1.15],
            ['Ginger beer 330 ml', 48, 0.55],
        ],
    }),
];

/** The supplier of the demo invoice. */
export const [WHOLESALER] = SUPPLIERS;

const boxed = WHOLESALER.products[2];

/** A case that the demo leaves unknown, for a newcomer to teach. */
export const BOX = { product: boxed, pieces: 12, barcode: withCheckDigit(`1${boxed.barcode.slice(0, -1)}`) };
