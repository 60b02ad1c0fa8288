import { finds, reads } from './typedPage.js';

reads(
    'a table with tax rows inside it and a summary by tax code',
    `
Sl   Description of Goods        HSN/SAC    Quantity      Rate   per        Amount
No.
1    Cotton gauze roll           30059040     40 Nos     85.00   Nos      3,400.00
       Batch : G2291                          40 Nos
2    Nitrile gloves medium       40151900    500 Box    310.00   Box   1,55,000.00
                                                                       1,58,400.00
                     CGST                                    6   %        9,504.00
                     SGST                                    6   %        9,504.00
                    Total                        540                   1,77,408.00

HSN/SAC          Taxable      Central Tax          State Tax             Total
                  Value      Rate    Amount      Rate    Amount       Tax Amount
30059040        3,400.00      6%     204.00       6%     204.00           408.00
40151900     1,55,000.00      6%   9,300.00       6%   9,300.00        18,600.00`,
    ['Cotton gauze roll | 40 pcs', 'Nitrile gloves medium | 500 case'],
);

reads(
    'columns that are one space apart, with tax codes among them',
    `
CÓDIGO DESCRIÇÃO DO PRODUTO      NCM/SH   CST CFOP UN  QUANT. V.UNIT. V.TOTAL BC.ICMS V.ICMS ICMS
7731   FILTRO DE AR MOTOR 1.6    84213100 000 5102 PC  2,0000 31,5000   63,00   63,00  11,34 18,00
802    CORREIA DENTADA 120       40103500 000 5102 PC 10,0000 48,9000  489,00  489,00  88,02 18,00
15540  VELA DE IGNICAO           85111000 060 5405 JG  1,0000 72,0000   72,00    0,00   0,00  0,00`,
    [
        '7731 | FILTRO DE AR MOTOR 1.6 | 2 pcs',
        '802 | CORREIA DENTADA 120 | 10 pcs',
        '15540 | VELA DE IGNICAO | 1 pcs',
    ],
);

reads(
    'a table ruled with characters, whose columns are numbered',
    `
|Lp|Nazwa towaru      |PKWiU     |Ilość|J.m.|Cena netto|Wartość netto|VAT|
|1 |2                 |3         |4    |5   |6         |7            |8  |
|--|------------------|----------|-----|----|----------|-------------|---|
|1.|Tuja szmaragd 80  |01.30.10.0|  120|szt.|     14,50|     1 740,00| 8%|
|2.|Kora sosnowa 50 l |16.10.23.0|    7|szt.|     11,00|        77,00|23%|
                                            |     Razem|     1 817,00|`,
    ['Tuja szmaragd 80 | 120 pcs', 'Kora sosnowa 50 l | 7 pcs'],
);

reads(
    'headings that span several columns',
    `
                                    Quantity                    Price
Part       Description       Ordered   Shipped   B/O       List       Net     Extension
HX-220     Hex bolt zinc         200       150    50       0.40      0.32         48.00
WS-8       Spring washer         500       500     0       0.10      0.08         40.00`,
    ['HX-220 | Hex bolt zinc | 150 pcs', 'WS-8 | Spring washer | 500 pcs'],
);

reads(
    "the supplier's code rather than the buyer's",
    `
Pos  Ihre Art.-Nr.  Unsere Art.-Nr.  Bezeichnung        Menge  ME     Preis    Betrag
1    K-100          884201           Kabelbinder        5,000  Stk     2,00     10,00
2    K-230          884377           Isolierband       12,000  Stk     1,50     18,00`,
    ['884201 | Kabelbinder | 5 pcs', '884377 | Isolierband | 12 pcs'],
);

reads(
    'codes that stand after the name, beside pack and size',
    `
QTY     PACK  SIZE     ITEM DESCRIPTION              ITEM CODE   UNIT PRICE  EXTENDED PRICE
                       *** DAIRY ***
 2 CS      4  5 LB     CHEESE CHEDDAR SHRED            2406189        61.20          122.40
 1 CS     12  32 OZ    CREAM HEAVY 40%                 4828802        58.75           58.75
                       GROUP TOTAL****                                               181.15
                       *** FROZEN ***
 3 CS      6  5 LB     POTATO FRY 3/8                  1994138        33.10           99.30`,
    [
        '2406189 | CHEESE CHEDDAR SHRED | 2 case of 4',
        '4828802 | CREAM HEAVY 40% | 1 case of 12',
        '1994138 | POTATO FRY 3/8 | 3 case of 6',
    ],
);

reads(
    'item names that serve as codes',
    `
Item        Description                     Qty      Rate     Amount
MULCH       Cedar mulch, large bag           12      4.50     54.00T
EDGING      Steel lawn edging                 3     19.00     57.00T`,
    ['MULCH | Cedar mulch, large bag | 12 pcs', 'EDGING | Steel lawn edging | 3 pcs'],
);

reads(
    '"Amount" as the heading of quantities',
    `
Product                   Amount       Price        Total
Rye bread                      6      € 2,10      € 12,60
Seeded roll                   40      € 0,45      € 18,00`,
    ['Rye bread | 6 pcs', 'Seeded roll | 40 pcs'],
);

reads(
    'the total of a grid of sizes',
    `
Style     Description     Colour     S    M    L   XL   Total     Price     Value
TS-101    Crew T-shirt    Navy       2    4    4    2      12      5.25     63.00
HD-330    Zip hoodie      Grey            3    3            6     14.00     84.00
CP-007    Canvas cap      Red             5                 5      3.10     15.50`,
    ['TS-101 | Crew T-shirt | 12 pcs', 'HD-330 | Zip hoodie | 6 pcs', 'CP-007 | Canvas cap | 5 pcs'],
);

reads(
    'headings in a language it does not know',
    `
Sıra  Stok Kodu   Mal Hizmet          Miktar     Birim Fiyat   KDV Oranı   KDV Tutarı      Tutar
1     ZY-5510     Zeytin yağı 1 L     12 Adet      180,00 TL      %10,00    216,00 TL   2.160,00 TL
2     CY-0042     Siyah çay 500 g      5 Adet       95,50 TL      %10,00     47,75 TL     477,50 TL
3     UN-0900     Buğday unu           1 Adet       60,00 TL      %10,00      6,00 TL      60,00 TL`,
    [
        'ZY-5510 | Zeytin yağı 1 L | 12 pcs',
        'CY-0042 | Siyah çay 500 g | 5 pcs',
        'UN-0900 | Buğday unu | 1 pcs',
    ],
);

reads(
    'names made of part numbers and values',
    `
No.  Part No.   Description              Qty    Unit Price   Ext. Price
1    C25804     10K 1% 0603 100mW      5,000        0.0011         5.50
2    C14663     100nF 50V X7R 0603     4,000        0.0024         9.60
3    C2286      LED 0603 20mA            100        0.0054         0.54`,
    [
        'C25804 | 10K 1% 0603 100mW | 5000 pcs',
        'C14663 | 100nF 50V X7R 0603 | 4000 pcs',
        'C2286 | LED 0603 20mA | 100 pcs',
    ],
);

reads(
    'a table with dates and order numbers before the codes',
    `
Date         Order No   Code     Details             Qty     Each      Net     VAT
03/02/2026   550122     4410     Whole milk 2L        18     1.32    23.76    0.00
05/02/2026   550187     4472     Salted butter         6     1.95    11.70    0.00`,
    ['4410 | Whole milk 2L | 18 pcs', '4472 | Salted butter | 6 pcs'],
);

finds(
    'a table beside a column of addresses',
    `
Example Tools Ltd        Description             Qty      Price      Total
14 Sample Road           Claw hammer               2       9.50      19.00
Leeds                    Tape measure 5 m         10       3.20      32.00
Tel 0113 496 0000        Spirit level              1      12.00      12.00
                                                       Subtotal      63.00`,
    ['Claw hammer | 2 pcs', 'Tape measure 5 m | 10 pcs', 'Spirit level | 1 pcs'],
);

reads(
    'a delivery note with no prices, and nothing from its footer',
    `
Codice      Descrizione                  U.M.      Q.tà
LAM-20      Lamiera zincata 2,00 mm      KG       2.450
TUB-40      Tubo quadro 40x40            PZ          60

Aspetto dei beni       Colli       Peso lordo       Porto
A vista                    4          2.910,5       Franco
Firma del conducente                                 14`,
    ['LAM-20 | Lamiera zincata 2,00 mm | 2450 kg', 'TUB-40 | Tubo quadro 40x40 | 60 pcs'],
);

reads(
    'a packing slip of two columns',
    `
Qty    Item
2      Enamel mug
12     Beeswax candle, small
1      Linen apron`,
    ['Enamel mug | 2 pcs', 'Beeswax candle, small | 12 pcs', 'Linen apron | 1 pcs'],
);

reads(
    'a packing slip that counts "2 of 2"',
    `
ITEMS                                  QUANTITY
Enamel mug                               2 of 2
MUG-014

Linen apron                              1 of 3
APR-220`,
    ['MUG-014 | Enamel mug | 2 pcs', 'APR-220 | Linen apron | 1 pcs'],
);

reads(
    'a list with neither headings nor prices, doubting each line',
    `
40112    Harina de trigo        10  UD
40377    Azúcar moreno           4  UD
51200    Levadura fresca         2  CAJ`,
    [
        '40112 | Harina de trigo | 10 pcs?',
        '40377 | Azúcar moreno | 4 pcs?',
        '51200 | Levadura fresca | 2 case?',
    ],
);

reads(
    'a table with no quantities as one of each, doubted',
    `
Description                         Amount
Oak shelf                            45.00
Wall bracket set                     12.50
Total                                57.50`,
    ['Oak shelf | 1 pcs?', 'Wall bracket set | 1 pcs?'],
);

reads(
    'a second page that has no headings and other margins',
    [
        `
Code     Description           Qty     Price    Amount
A100     Paper towels            4      2.50     10.00
A200     Bin liners              3      1.20      3.60
A250     Sponges                 5      0.50      2.50
                       Carried forward           16.10`,
        `
                                   Brought forward           16.10
            A300     Hand soap               6      1.10      6.60
            A400     Floor cleaner           2      3.40      6.80
                                   Total                     29.50`,
    ],
    [
        'A100 | Paper towels | 4 pcs',
        'A200 | Bin liners | 3 pcs',
        'A250 | Sponges | 5 pcs',
        'A300 | Hand soap | 6 pcs',
        'A400 | Floor cleaner | 2 pcs',
    ],
);

reads(
    'codes with spaces in them',
    `
Pos.   Artikel-Nr.      Bezeichnung              Menge     Preis   PE      Wert
1      0057 8 30        Sechskantschraube          200     12,40  100     24,80
2      0890 108 7       Bremsenreiniger             24      2,95    1     70,80
3      702 611 150      Trennscheibe                50     89,00  100     44,50`,
    [
        '0057 8 30 | Sechskantschraube | 200 pcs',
        '0890 108 7 | Bremsenreiniger | 24 pcs',
        '702 611 150 | Trennscheibe | 50 pcs',
    ],
);

reads(
    'a code in groups of digits',
    `
Réf.        Désignation          Qté      Prix     Total
31 204 56   Vis inox             200      0,05     10,00
31 877 02   Cheville nylon       500      0,04     20,00
42 150 10   Maillet                1     12,00     12,00`,
    ['31 204 56 | Vis inox | 200 pcs', '31 877 02 | Cheville nylon | 500 pcs', '42 150 10 | Maillet | 1 pcs'],
);

reads(
    'headings that stand right under the title of the paper',
    `
TAX INVOICE
Item       Description      Qty     Price    Amount
200417     Marker pen         2      3.50      7.00
100231     Copy paper         3     12.00     36.00`,
    ['200417 | Marker pen | 2 pcs', '100231 | Copy paper | 3 pcs'],
);
