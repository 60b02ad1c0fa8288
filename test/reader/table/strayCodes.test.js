import { finds, reads } from './typedPage.js';

reads(
    'a code after a label that it does not know',
    `
Description             Qty     Price    Amount
Garden twine              6      1.50      9.00
Quickfind: GT-2041
Plant labels              2      3.00      6.00
Quickfind: PL-0077`,
    ['GT-2041 | Garden twine | 6 pcs', 'PL-0077 | Plant labels | 2 pcs'],
);

reads(
    'no code in a serial number or a span of dates',
    `
Description             Qty     Price    Amount
Label printer             1     90.00     90.00
S/N: AC40F895733
Card reader               2     30.00     60.00
S/N: GP84H258503
01.05.24-31.05.24`,
    ['Label printer | 1 pcs', 'Card reader | 2 pcs'],
);

reads(
    'codes beyond the amounts under a heading that it does not know',
    `
Description        Qty     Price    Amount    Tunnus
Copy paper          12      4.00     48.00    AC-6149
Wall paint           2     19.00     38.00    TL-1280`,
    ['AC-6149 | Copy paper | 12 pcs', 'TL-1280 | Wall paint | 2 pcs'],
);

reads(
    'codes that only some names begin with',
    `
Description              Qty     Price    Amount
CHA-01 Oak chair           4     45.00    180.00
Round table                1    120.00    120.00
STO-22 Bar stool           2     25.00     50.00
Desk lamp                  2     15.00     30.00
Wool rug                   1     90.00     90.00`,
    [
        'CHA-01 | Oak chair | 4 pcs',
        'Round table | 1 pcs',
        'STO-22 | Bar stool | 2 pcs',
        'Desk lamp | 2 pcs',
        'Wool rug | 1 pcs',
    ],
);

reads(
    'codes with a check digit under two letters that could mean a tariff',
    `
C.N.       Descripción        Cant    Precio   Importe
141105.7   Crema dental          3      1,30      3,90
103862.3   Jabón neutro          2      2,10      4,20`,
    ['141105.7 | Crema dental | 3 pcs', '103862.3 | Jabón neutro | 2 pcs'],
);

finds(
    'the column whose codes keep to their goods, rather than the delivery numbers',
    `
Ref       Product         Code      Qty    Price    Amount
D44120    White loaf      WL800      10     1.00     10.00
D44120    Brown loaf      BL800       5     1.20      6.00
D44188    White loaf      WL800      12     1.00     12.00`,
    ['WL800 | White loaf | 10 pcs', 'BL800 | Brown loaf | 5 pcs', 'WL800 | White loaf | 12 pcs'],
);

reads(
    'codes with more letters than the names',
    `
Product      SKU               Price    Qty    Subtotal
Hoodie       MH01-XS-Black     52.00      2      104.00
Tee          MS04-M-Orange     29.00      3       87.00`,
    ['MH01-XS-Black | Hoodie | 2 pcs', 'MS04-M-Orange | Tee | 3 pcs'],
);

reads(
    'labelled codes in small letters or with spaces',
    `
Product                 Quantity     Total
Logo shirt                     2     36.00
SKU: shirt-logo
Baseball cap                   3     48.00
SKU: CAP BLUE 01`,
    ['shirt-logo | Logo shirt | 2 pcs', 'CAP BLUE 01 | Baseball cap | 3 pcs'],
);

reads(
    'a labelled code and a unit in one row, which is no heading',
    `
#   Description          Qty      Rate     Amount
1   Basmati rice       10.00      4.50      45.00
    SKU : RICE-5         bag
2   Sugar              50.00      0.40      20.00
    SKU : SUG-1           kg`,
    ['RICE-5 | Basmati rice | 10 pcs', 'SUG-1 | Sugar | 50 kg'],
);

reads(
    'codes without digits where the heading promises codes',
    `
SKU / Product           Qty      Price      Total
TEAGRN
Green tea                10       2.00      20.00
COFARB
Arabica beans             4       6.00      24.00`,
    ['TEAGRN | Green tea | 10 pcs', 'COFARB | Arabica beans | 4 pcs'],
);

reads(
    "the supplier's code under the buyer's",
    `
Pos.  Ihre Art.-Nr.     Bezeichnung       Menge    Preis    Gesamt
      Unsere Art.-Nr.
1     K-7781            Dichtung flach       10     1,00     10,00
      500.123
2     K-7790            Dichtung rund        20     1,20     24,00
      500.124`,
    ['500.123 | Dichtung flach | 10 pcs', '500.124 | Dichtung rund | 20 pcs'],
);

reads(
    'a labelled code beside the position of the only item',
    `
      Description           Quantity     Price      Total
001   Docking station              2     60.00     120.00
      Item Code: C10009`,
    ['C10009 | Docking station | 2 pcs'],
);

const HEADINGS = 'Code         Description          Qty    Price    Amount\n';
const GLOVES = `${HEADINGS}GLV-NIT-     Nitrile gloves         4     8.00     32.00
BLU-M
GLV-NIT-     Nitrile gloves         2     9.00     18.00



Page 1 of 2`;
const OVERLEAF = `BLK-L        large
APR-200      Apron                  3     2.00      6.00`;

for (const [what, top] of [
    ['with', HEADINGS],
    ['without', ''],
]) {
    reads(
        `a code that a page break cuts in two, ${what} headings overleaf`,
        [GLOVES, top + OVERLEAF],
        [
            'GLV-NIT-BLU-M | Nitrile gloves | 4 pcs',
            'GLV-NIT-BLK-L | Nitrile gloves large | 2 pcs',
            'APR-200 | Apron | 3 pcs',
        ],
    );
}

reads('a code whose end is on a missing page, doubted', GLOVES, [
    'GLV-NIT-BLU-M | Nitrile gloves | 4 pcs',
    'GLV-NIT- | Nitrile gloves | 2 pcs?',
]);

reads(
    'a short barcode where the other items have long ones',
    `
Product            Qty    Price     Total
Whole milk          12     0.90     10.80
9520000000011
Rye bread            5     1.50      7.50
9520000000028
Chewing gum         10     0.50      5.00
95200002`,
    [
        '9520000000011 | Whole milk | 12 pcs',
        '9520000000028 | Rye bread | 5 pcs',
        '95200002 | Chewing gum | 10 pcs',
    ],
);

reads(
    'barcodes that are printed in groups',
    `
Description       UPC                  Qty    Price    Amount
Glass cleaner     0 12345 67890 5        6     2.00     12.00
Facial tissue     0 12345 00001 0       12     1.00     12.00`,
    ['012345678905 | Glass cleaner | 6 pcs', '012345000010 | Facial tissue | 12 pcs'],
);

reads(
    'short codes in brackets',
    `
Produkt                   Anzahl   Preis    Summe
Filterkaffee (10-B)            4    6,00    24,00
Entkalker (EK1)                2    5,00    10,00`,
    ['10-B | Filterkaffee | 4 pcs', 'EK1 | Entkalker | 2 pcs'],
);

reads(
    'further sizes of an item under its code and name, doubted',
    `
SKU      Product       Size    Colour     Qty    Price    Total
TS-1     Tee shirt     S       Black        2     5.00    10.00
                       M       Black        4     5.00    20.00
                       L       White        3     5.00    15.00
HD-2     Hoodie        M       Grey         3    14.00    42.00`,
    [
        'TS-1 | Tee shirt | 2 pcs',
        'TS-1 | Tee shirt Black | 4 pcs?',
        'TS-1 | Tee shirt White | 3 pcs?',
        'HD-2 | Hoodie | 3 pcs',
    ],
);

reads(
    'codes in groups that share a heading with barcodes',
    `
Artikelnummer / EAN             Bezeichnung     Menge    Preis     Wert
0057 8 40      9520000000011    Schraube          600     0,10    60,00
0317 8         9520000000028    Mutter            500     0,04    20,00`,
    ['0057 8 40 | 9520000000011 | Schraube | 600 pcs', '0317 8 | 9520000000028 | Mutter | 500 pcs'],
);

reads(
    'codes with letters a space before them',
    `
Teilenummer     Benennung         Anz     Netto     Summe
BRS 0986-479    Bremsscheibe        2     32,00     64,00
LMA 44560       Generator           1    200,00    200,00
ZKE 7956        Zündkerze           4      7,10     28,40
PFD 44560       Altteilpfand        1     60,00     60,00`,
    ['BRS 0986-479 | Bremsscheibe | 2 pcs', 'LMA 44560 | Generator | 1 pcs', 'ZKE 7956 | Zündkerze | 4 pcs'],
);

reads(
    'codes above the amounts, at the end of the row of the name',
    `
Product                       Code
Qty       Price             Amount
Pitta bread                   1017
 36        1.50              54.00
Sandwich roll                 2110
120        0.25              30.00`,
    ['1017 | Pitta bread | 36 pcs', '2110 | Sandwich roll | 120 pcs'],
);

reads(
    'short codes in brackets after the names, but no pack size',
    `
Description                  Qty     Price    Amount
Smoked paprika [3017]          6      1.50      9.00
Bay leaves (No. 482)           2      3.00      6.00
Star anise (Nr. 77A)           3      2.00      6.00
Paper bags (250)               1      4.00      4.00`,
    [
        '3017 | Smoked paprika | 6 pcs',
        '482 | Bay leaves | 2 pcs',
        '77A | Star anise | 3 pcs',
        'Paper bags (250) | 1 pcs?',
    ],
);

reads(
    'codes under a heading that names brands too',
    `
Marca / Referencia   Descripción            Cantidad    Precio   Importe
K17216               Interruptor bipolar       12,00      2,00     24,00
R60240               Diferencial                4,00     30,00    120,00`,
    ['K17216 | Interruptor bipolar | 12 pcs', 'R60240 | Diferencial | 4 pcs'],
);

reads(
    'the code whose note calls it the supplier’s',
    `
Cod. articolo                    Descrizione         Quantità   Prezzo    Totale
85362010 (TARIC)                 Interruttore           12,00     5,00     60,00
IM0816 (Cod. art. fornitore)
39172310 (TARIC)                 Tubo corrugato         30,00     0,50     15,00
TC0020 (Cod. art. fornitore)`,
    ['IM0816 | Interruttore | 12 pcs', 'TC0020 | Tubo corrugato | 30 pcs'],
);

finds(
    'a code of letters alone, where the other items open with theirs',
    `
Quantity   Product details                Price     Total
      20   CEM025P                         7.00    140.00
           General purpose cement
       2   AGGBSBB                        58.00    116.00
           Building sand
      12   PB125SE                        13.00    156.00
           Square edge wallboard`,
    [
        'CEM025P | General purpose cement | 20 pcs',
        'AGGBSBB | Building sand | 2 pcs',
        'PB125SE | Square edge wallboard | 12 pcs',
    ],
);

finds(
    'short codes before the vintages that open the names',
    `
Nr.     Artikel                        Flaschen     Preis     Betrag
19B     2022 Grüner Veltliner                72      8,00     576,00
49T     2023 Riesling Alte Reben              6      9,50      57,00
59H     2021 Zweigelt Reserve                60     12,00     720,00`,
    [
        '19B | 2022 Grüner Veltliner | 72 pcs',
        '49T | 2023 Riesling Alte Reben | 6 pcs',
        '59H | 2021 Zweigelt Reserve | 60 pcs',
    ],
);

finds(
    'a name that is only a type and a size',
    `
Code      Qty    U/Price   Amount
3012       10       0.60     6.00
PVC ELBOW 20MM
11874       5       0.80     4.00
SEAL TAPE YELLOW
41108       2      14.90    29.80
WD-40 277ML
90312       6       1.00     6.00
SAND PAPER FINE`,
    [
        '3012 | PVC ELBOW 20MM | 10 pcs',
        '11874 | SEAL TAPE YELLOW | 5 pcs',
        '41108 | WD-40 277ML | 2 pcs',
        '90312 | SAND PAPER FINE | 6 pcs',
    ],
);

reads(
    'the code that a label calls the supplier’s, under the buyer’s',
    `
Pos    Referenzen           Beschreibung      Preis    Menge    Betrag
1      Art-Nr-Kunde:        Laserdrucker     300,00        2    600,00
       700041882
       Art-Nr-Lieferant:
       552019473
2      Art-Nr-Kunde:        Farbdrucker      150,00        3    450,00
       700041907
       Art-Nr-Lieferant:
       552027718`,
    ['552019473 | Laserdrucker | 2 pcs', '552027718 | Farbdrucker | 3 pcs'],
);

finds(
    'codes that stand under the positions',
    `
Pos      Beschreibung        Preis    Menge    Betrag
1        Kunstrasen           3,00        3      9,00
KR3M
2        Gartenschlauch       5,50        5     27,50
GS25
3        Pflanzkübel          5,00       20    100,00
PKT5`,
    ['KR3M | Kunstrasen | 3 pcs', 'GS25 | Gartenschlauch | 5 pcs', 'PKT5 | Pflanzkübel | 20 pcs'],
);
