import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readTable } from '../../../server/reader/table/index.js';
import { inShort, reads, readTyped, typedPage } from './typedPage.js';

reads(
    "a line printer's rules",
    `
CODE  !DESIGNATION       !  QTE!   PRIX!  MONTANT!T
00196 !TERRINE DE LAPIN  !   12!   1.90!    22.80!1
01974 !CHOCOLAT NOIR     !  100!   1.25!   125.00!1`,
    ['00196 | TERRINE DE LAPIN | 12 pcs', '01974 | CHOCOLAT NOIR | 100 pcs'],
);

reads(
    'a bar inside a name',
    `
Description                     Qty    Price    Amount
Memory card | fast, with case     2     8.00     16.00`,
    ['Memory card | fast, with case | 2 pcs'],
);

reads(
    'two tables side by side',
    `
Item         Quantity       Item         Quantity
Bloomer            10       Croissant          24
Baguette           15       Scone               8`,
    ['Bloomer | 10 pcs', 'Baguette | 15 pcs', 'Croissant | 24 pcs', 'Scone | 8 pcs'],
);

reads(
    'a form whose only words like headings are in its letterhead',
    `
            Cust. Ref           A/C Ref      Our Order
            PO1270              BG7616       SO304525

1    PS548 White bulb                10      1     16.40     16.40
2    HA588 Cable adapter             36     36      3.50    126.00
3    NK379 Network switch             2      2     18.95     37.90`,
    ['PS548 | White bulb | 1 pcs', 'HA588 | Cable adapter | 36 pcs', 'NK379 | Network switch | 2 pcs'],
);

reads(
    'a table with no headings and two discounts in one cell',
    `
5968213    Sedia operativa     NR     2,00     50,000    40+10     54,00
6142296    Lampada led         NR     4,00      2,500    40+10      5,40
7365086    Penna a sfera       NR     8,00      1,250       30      7,00`,
    ['5968213 | Sedia operativa | 2 pcs', '6142296 | Lampada led | 4 pcs', '7365086 | Penna a sfera | 8 pcs'],
);

reads(
    'names above their figures, when the total has a name that it does not know',
    `
Description
  Qty     Price    Amount
Sesame paste
   12      2.50     30.00
Short rice
    6      2.00     12.00
Red vinegar
    2      0.50      1.00
Yhteensä            43.00`,
    ['Sesame paste | 12 pcs', 'Short rice | 6 pcs', 'Red vinegar | 2 pcs'],
);

reads(
    'goods whose amount happens to be the sum so far',
    `
Description      Qty     Price     Amount
Apples             2      5.00      10.00
Pears              2      5.00      10.00
Melons             1     20.00      20.00
Grapes             1      4.00       4.00`,
    ['Apples | 2 pcs', 'Pears | 2 pcs', 'Melons | 1 pcs', 'Grapes | 1 pcs'],
);

reads(
    'names under a heading that speaks of lots too',
    `
Product / Lot            Qty     Price     Amount
Smoked mackerel            4      3.00      12.00
Pickled herring            6      2.50      15.00`,
    ['Smoked mackerel | 4 pcs', 'Pickled herring | 6 pcs'],
);

reads(
    'more of a name that only opens as a note does',
    `
Désignation                   Qté     Prix     Total
Bougie parfumée                 6     4,20     25,20
Lot de trois en coffret
Savon                          12     1,80     21,60`,
    ['Bougie parfumée Lot de trois en coffret | 6 pcs', 'Savon | 12 pcs'],
);

const withFooter = (rows) =>
    `Code      Description            Qty\n${rows}${'\n'.repeat(82)}Mill 30   Bank of Specimen       172`;

reads(
    'no item in the footer of each page',
    [
        withFooter('A100      Paper towels             4\nA200      Bin liners               3'),
        withFooter('A300      Hand soap                6\nA400      Floor cloths             2'),
    ],
    [
        'A100 | Paper towels | 4 pcs',
        'A200 | Bin liners | 3 pcs',
        'A300 | Hand soap | 6 pcs',
        'A400 | Floor cloths | 2 pcs',
    ],
);

test('gives each item the code below it, though that stands nearer to the next', () => {
    const page = typedPage(`
Description         Qty     Price     Amount
Soy candle            2      7.50      15.00
SKU: DLS-029
Stoneware mug         1      5.90       5.90
SKU: MTK-097
Cotton bag            5      3.20      16.00
SKU: FTR-055
Linen napkin          4      2.00       8.00
SKU: LNN-310`);
    for (const word of page.words.filter(({ text }) => /SKU|-/.test(text))) {
        Object.assign(word, { top: word.top + 2, bottom: word.bottom + 2 });
    }
    assert.deepEqual(readTable([page]).lines.map(inShort), [
        'DLS-029 | Soy candle | 2 pcs',
        'MTK-097 | Stoneware mug | 1 pcs',
        'FTR-055 | Cotton bag | 5 pcs',
        'LNN-310 | Linen napkin | 4 pcs',
    ]);
});

reads(
    'no item in the terms of payment',
    `
Description                    Qty    Price    Amount
Blue widget                      1    30.00     30.00

Payable by 14 May, less 2%             0.71     34.99`,
    ['Blue widget | 1 pcs'],
);

reads(
    'a list in a letter',
    `
Veuillez trouver le détail des vins déposés ce jour :
– 36 Sancerre blanc à 11,20 €                     403,20 €
– 6 Sancerre rouge vieilles vignes à 31,00 €      186,00 €`,
    ['Sancerre blanc | 36 pcs', 'Sancerre rouge vieilles vignes | 6 pcs'],
);

reads(
    'a heading whose two rows are one term',
    `
Cantidad   Clave        Código    Concepto          Precio    Importe
           Prod/Serv
       5   50151513     AC0112    Aceite vegetal     40.00     200.00
       2   50161509     AZ0050    Azúcar             10.00      20.00`,
    ['AC0112 | Aceite vegetal | 5 pcs', 'AZ0050 | Azúcar | 2 pcs'],
);

reads(
    'no name in a banner of equals signs',
    `
PROD   DESCRIPTION
           UNITS     COST     AMOUNT
============ SALES =================
1340   WHITE SANDWICH
              24     2.40      57.60
1882   WHOLE WHEAT
              14     3.00      42.00`,
    ['1340 | WHITE SANDWICH | 24 pcs', '1882 | WHOLE WHEAT | 14 pcs'],
);

reads(
    'an item whose words are much like headings',
    `
Artigo     Designação                       Qtd.    Uni.
BC-10      Base para copos                    40    Uni.
CT-SR      Caixa de peças com fecho           15    Uni.`,
    ['BC-10 | Base para copos | 40 pcs', 'CT-SR | Caixa de peças com fecho | 15 pcs'],
);

reads(
    'goods, and no freight, under the heading of each delivery',
    `
Désignation                    Qté      Prix    Montant
Livraison du lundi 4 mai
  Carottes en botte             12      1,50      18,00
  Navets violets                 5      2,00      10,00
Livraison du jeudi 7 mai
  Poireaux                       8      1,25      10,00
  Livraison                      1      6,00       6,00`,
    ['Carottes en botte | 12 pcs', 'Navets violets | 5 pcs', 'Poireaux | 8 pcs'],
);

const RATES = `
Description            Qty     Rate    Amount
Night shifts             4    90.00    360.00
Meal vouchers           20     6.00    120.00
                              Total    480.00`;

reads('no goods in a payslip', `PAYSLIP\n${RATES}`, []);

reads('an invoice that names its price list', `INVOICE 4471      Price list 2\n${RATES}`, [
    'Night shifts | 4 pcs',
    'Meal vouchers | 20 pcs',
]);

reads(
    'no goods in a card slip',
    `
CORNER STORES
TERMINAL 44120877
VISA DEBIT        CONTACTLESS
SALE                GBP 64.37
CASHBACK            GBP 50.00
TOTAL              GBP 114.37`,
    [],
);

reads(
    'no item in a total that opens with its unit',
    `
Lieferschein 2204
Nr.   Artikel                 Menge
112   Brioche                   120
340   Bauernkruste                5
Stück gesamt                    125`,
    ['112 | Brioche | 120 pcs', '340 | Bauernkruste | 5 pcs'],
);

test('reads no goods in the tax summary on the last of two photos', () => {
    const heading = 'Code     Désignation          Quantité     Prix     Montant';
    const first = `${heading}
10442    Crème liquide              12     3,00       36,00
10871    Beurre doux                10     6,40       64,00`;
    const last = `${heading}
20118    Liquide vaisselle           4    25,00      100,00
20377    Sacs poubelle               5    20,00      100,00


Code     Base HT       Taux     Montant TVA     Total HT
2         200,00      20,00           40,00     TVA normale
1         100,00       5,50            5,50     TVA réduite`;
    assert.deepEqual(
        readTyped([first, last], 'ocr').lines.map(({ code }) => code),
        ['10442', '10871', '20118', '20377'],
    );
});
