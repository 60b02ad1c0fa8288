import { reads } from './typedPage.js';

reads(
    'a net price with three decimals, and a title that is a number, as no codes',
    `
Title                   Qty    Price    Disc    Unit Net     Value
The Long Shore            6     9.99   45.00       5.495     32.97
Amis, N
1984                      2    10.99   45.00       6.045     12.09
Orwell, G`,
    ['The Long Shore Amis, N | 6 pcs', '1984 Orwell, G | 2 pcs'],
);

const FLOWERS = 'Roses Tulips Asters Lilies Pinks Irises Stocks Daisies Peonies Violets Ferns'.split(' ');
const inCrate = (name, at) => `  2   ${571 + Math.floor(at / 2) * 13}    ${name.padEnd(17)} 1.50      3.00`;

reads(
    'types of crate that unlike goods share as no codes',
    `
Qty   Fust   Product          Price    Amount
${FLOWERS.map(inCrate).join('\n')}`,
    FLOWERS.map((name) => `${name} | 2 pcs`),
);

reads(
    'a lot written "L.26041" as no code',
    `
Description              Qty    Price    Amount
White wine L.26041        60     6.80    408.00
Red wine, dry             24     7.90    189.60
Pink wine                  6     7.00     42.00
Cider L.26012 sweet       12     6.20     74.40`,
    [
        'White wine L.26041 | 60 pcs',
        'Red wine, dry | 24 pcs',
        'Pink wine | 6 pcs',
        'Cider L.26012 sweet | 12 pcs',
    ],
);

reads(
    'a customs code in two groups as no code',
    `
Nazwa             Kod CN     Ilość    Cena   Wartość
Płyn do szyb     3402 50        24    4,50    108,00
Ręcznik          4818 10        14    9,00    126,00
Mydło            3402 50         6    2,00     12,00`,
    ['Płyn do szyb | 24 pcs', 'Ręcznik | 14 pcs', 'Mydło | 6 pcs'],
);

reads(
    'a code of another shape under its heading, and a line that says it is free, without doubts',
    `
Code       Description          Qty    Price    Amount
HV-2041    Oak tray               2     6.00     12.00
HV-2207B   Ash bowl               3     7.00     21.00
HV-3118    Elm spoon              4     2.00      8.00
HV-5502    Wax, no charge tin     1`,
    [
        'HV-2041 | Oak tray | 2 pcs',
        'HV-2207B | Ash bowl | 3 pcs',
        'HV-3118 | Elm spoon | 4 pcs',
        'HV-5502 | Wax, no charge tin | 1 pcs',
    ],
);

reads(
    'fractions under "Net" as weights',
    `
Producto      Bruto    Tara     Neto    Precio    Importe
Tomate        28,40    4,80    23,60      1,15      27,14
Melón         67,00    9,00    58,00      0,50      29,00`,
    ['Tomate | 23.6 kg', 'Melón | 58 kg'],
);

reads(
    'cases that are billed by a weight on the next row',
    `
Code      Description       Qty    Price    Amount
303181    Butter              2    18.00     36.00
148601    Cheese              3     4.50     92.88
                  20.640
467628    Milk                4     7.90     31.60`,
    ['303181 | Butter | 2 pcs', '148601 | Cheese 20.640 | 3 pcs', '467628 | Milk | 4 pcs'],
);

reads(
    'codes above the names, after a brand',
    `
Brand   Item / Description      Qty    Price    Amount
FRB     VS1200-12
        Ball valve               30     2.00     60.00

GTL     0418.22
        Combed hemp               5     4.60     23.00

PLS     C4087
        Plastic bend             40     1.10     44.00`,
    ['VS1200-12 | Ball valve | 30 pcs', '0418.22 | Combed hemp | 5 pcs', 'C4087 | Plastic bend | 40 pcs'],
);

reads(
    'a headed roll with single pieces, and its tax summary before the total',
    `
ARTICULO               IMPORTE IVA
ZUMO DE UVA
    12 x 1,50            18,00  10
PIPAS CON SAL             6,00  10
CERVEZA RUBIA
     5 x 2,00            10,00  21
PAN DE MOLDE
     6 x 1,00             6,00  10
      IVA     BASE     CUOTA
      10%    30,00      3,00
      21%    10,00      2,10
TOTAL                    45,10`,
    ['ZUMO DE UVA | 12 pcs', 'PIPAS CON SAL | 1 pcs', 'CERVEZA RUBIA | 5 pcs', 'PAN DE MOLDE | 6 pcs'],
);

reads(
    'counts under "Exp." as what was sent',
    `
Commandé   Exp.   Code      Description
       3      3   ER-540    Sirop ambré
       2      1   ER-250    Beurre doux`,
    ['ER-540 | Sirop ambré | 3 pcs', 'ER-250 | Beurre doux | 1 pcs'],
);

reads(
    '"Dt1" as a heading, not as dinars',
    `
Ref.     Denominación    Pedidas   Servidas   Dt1   Dt2
20418    Cuaderno             60         40    30     5`,
    ['20418 | Cuaderno | 40 pcs'],
);

reads(
    'names above figures whose row opens with a lot',
    `
Produit                 Poids net     Prix    Total HT
BAR DE LIGNE
  Lot 352-114               9.850    20.00      197.00

SOLE PORTION
  Lot 352-117               5.200    30.00      156.00`,
    ['BAR DE LIGNE | 9.85 kg', 'SOLE PORTION | 5.2 kg'],
);

reads(
    'units before their counts and sizes',
    `
Quantità    Descrizione              Lotto
   PZ 20    Penne rigate gr.500      079-94
    PZ 1    Riso fino kg.1           730-56
    PZ 3    Frollini gr.350          173-47`,
    ['Penne rigate gr.500 | 20 pcs', 'Riso fino kg.1 | 1 pcs', 'Frollini gr.350 | 3 pcs'],
);

reads(
    'codes in groups under a heading of two words',
    `
Codice articolo    Descrizione      Quantità
UB 0042 013        Chiave fissa           12
UB 0051 C17        Pinza piatta            6`,
    ['UB 0042 013 | Chiave fissa | 12 pcs', 'UB 0051 C17 | Pinza piatta | 6 pcs'],
);
