import { reads } from './typedPage.js';

reads(
    'fractions',
    `
Description        Qty   Unit    Price    Amount
Cheddar          1 1/2   kg       8.00     12.00
Brie                 2   kg       9.00     18.00
Feta                 ½   kg       6.00      3.00`,
    ['Cheddar | 1.5 kg', 'Brie | 2 kg', 'Feta | 0.5 kg'],
);

const SPIRITS = ['Dry gin | 30 pcs of 12', 'Dark rum | 1 case of 6', 'Vodka | 3 pcs of 12'];

reads(
    'cases and loose pieces in one cell',
    `
Description     Pack   Cases/Units    Price    Amount
Dry gin           12           2/6   120.00    300.00
Dark rum           6           1/0    90.00     90.00
Vodka             12           0/3    96.00     24.00`,
    SPIRITS,
);

reads(
    'cases and loose pieces in two columns',
    `
Description     Pack   Cases  Bottles    Price    Amount
Dry gin           12       2        6   120.00    300.00
Dark rum           6       1             90.00     90.00
Vodka             12                3    96.00     24.00`,
    SPIRITS,
);

reads(
    'cases and loose pieces with no prices, doubted',
    `
Code     Description          Cs/Btl
A100     Dry gin 12x70cl         2/6
A200     Dark rum                1/0
A300     Vodka                   3/3`,
    ['A100 | Dry gin 12x70cl | 30 pcs?', 'A200 | Dark rum | 1 case', 'A300 | Vodka | 3 case?'],
);

reads(
    'a stroke between count and unit',
    `
Description      Qty/Unit      Price      Total
Long rice        10/bag        20.00     200.00
Palm oil         4/ctn         30.00     120.00`,
    ['Long rice | 10 pcs', 'Palm oil | 4 case'],
);

reads(
    'packs times their weight, at a price by weight',
    `
Description              Qty     Price     Amount
Chicken breast    3 x 2.5 kg      6.00      45.00
Beef mince        2 x 5.0 kg      7.00      70.00`,
    ['Chicken breast | 7.5 kg', 'Beef mince | 10 kg'],
);

reads(
    'an item with a row for each lot',
    `
Description       Batch     Qty    Price   Amount
Paracetamol       B2231      60     0.50    50.00
                  B2240      40
Ibuprofen         C1102      24     0.75    18.00`,
    ['Paracetamol | 100 pcs', 'Ibuprofen | 24 pcs'],
);

reads(
    'what was shipped under what was ordered',
    `
Description         Ordered     Price    Extension
                    Shipped
Safety glasses           24      2.10        42.00
                         20
Ear plugs                10      1.80        18.00
                         10`,
    ['Safety glasses | 20 pcs', 'Ear plugs | 10 pcs'],
);

reads(
    'a count that a short unit lets slip to the right',
    `
Ref.     Mercancía        Pedido     Entregado
34729    Tónica                1        1 Caja
38162    Mosto blanco          1        1 Caja
44053    Barril rubia          4          4 Un
99816    Aceite                5        3 Caja`,
    [
        '34729 | Tónica | 1 case',
        '38162 | Mosto blanco | 1 case',
        '44053 | Barril rubia | 4 pcs',
        '99816 | Aceite | 3 case',
    ],
);

reads(
    'money without cents',
    `
Glosa             Cantidad   Precio   Descuento    Valor
Arroz largo             12      927         334   10.790
Leche entera             5      911           0    4.555`,
    ['Arroz largo | 12 pcs', 'Leche entera | 5 pcs'],
);

reads(
    'a discount that is printed under its item',
    `
Description         Qty     Price     Amount
Coffee pods          10     19.00     171.00
Discount 10%
Coffee beans          2     15.50      31.00`,
    ['Coffee pods | 10 pcs', 'Coffee beans | 2 pcs'],
);

reads(
    'weights after their prices on a roll that prints its counts so',
    `
Beurre doux        2,46 x    2     4,92
Lait entier        0,94 x    4     3,76
Jambon blanc       8,56 x1,57     13,44
TOTAL                             22,12`,
    ['Beurre doux | 2 pcs', 'Lait entier | 4 pcs', 'Jambon blanc | 1.57 kg'],
);

reads(
    'what was delivered under an abbreviation, beside the contents of a case',
    `
Art.      best.   gel.  Gebinde        Bezeichnung
410228        3      3  6 x 1 l        Vollmilch
163380        4      2  6 x 250 g      Mandelmus`,
    ['410228 | Vollmilch | 3 case of 6', '163380 | Mandelmus | 2 case of 6'],
);

reads(
    'a count under the name of its unit',
    `
Clave    Descripción          Sacos     Kilos
G-21     Harina ponedoras        40      1000
MZ-3     Maíz partido            20       600`,
    ['G-21 | Harina ponedoras | 40 pcs', 'MZ-3 | Maíz partido | 20 pcs'],
);

reads(
    'no count in the pack size that ends a name on a roll',
    `
>> CREMERIE
CAMEMBERT 250G
     6 x 2,84             17,04
OEUF PLEIN AIR X90        21,50
SEL FIN 1KG
    10 x 1,32             13,20
TOTAL                     51,74`,
    ['CAMEMBERT 250G | 6 pcs', 'OEUF PLEIN AIR X90 | 1 pcs', 'SEL FIN 1KG | 10 pcs'],
);

reads(
    'a price with a duty for each unit on top',
    `
Libellé          Qté     Prix    Droits    Montant
Amer bière         2    9,840     3,420      26,52
Eau gazeuse       72    0,655                47,16`,
    ['Amer bière | 2 pcs', 'Eau gazeuse | 72 pcs'],
);

reads(
    'cases under an unknown heading, before the pieces of one',
    `
Designação       Atados    U/V    Preço     Valor
Arroz agulha          2     12    1,240     29,76
Cerveja mini          4     30    0,415     49,80`,
    ['Arroz agulha | 2 case of 12', 'Cerveja mini | 4 case of 30'],
);

reads(
    'weights in a photo where only some goods are counted too',
    `
Code     Description        Pieces    Weight
X-114    Pork chops             30     11.45
A-020    Lamb cutlets                   8.20
M-301    Beef mince                     6.50
K-077    Chicken skewers       150     15.00`,
    [
        'X-114 | Pork chops | 30 pcs',
        'A-020 | Lamb cutlets | 8.2 kg',
        'M-301 | Beef mince | 6.5 kg',
        'K-077 | Chicken skewers | 150 pcs',
    ],
    'ocr',
);
