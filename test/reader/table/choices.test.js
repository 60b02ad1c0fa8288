import assert from 'node:assert/strict';
import { test } from 'node:test';
import { finds, reads, readTyped } from './typedPage.js';

reads(
    'codes without the positions that touch them',
    `
Pos Art.Nr.   Bezeichnung        Menge    Preis    Betrag
   1HM20      Hammer                 2     8,00     16,00
   2ZG145     Zange                  5     6,00     30,00`,
    ['HM20 | Hammer | 2 pcs', 'ZG145 | Zange | 5 pcs'],
);

reads(
    'the code before the name rather than a reference after the figures',
    `
Observaciones :      Entrega :     Ref. :
Producto    Descripción        Bultos     Ref. Loto
PX10442     Guisante fino           2     55120
PX20871     Espinaca hoja           1     55377`,
    ['PX10442 | Guisante fino | 2 case', 'PX20871 | Espinaca hoja | 1 case'],
    'ocr',
);

reads(
    'the first of two like columns of codes, doubted',
    `
Code      Reference    Description        Qty
40112     TX-9         Hand towel          10
40377     40377        Bath mat             4`,
    ['40112 | Hand towel | 10 pcs?', '40377 | Bath mat | 4 pcs'],
);

reads(
    'what is delivered now, not what came before',
    `
                                      Previously     Now
Code     Description       Ordered    delivered      delivered
H-10     Door hinge            100           40             60
H-22     Door stop              20            0             15`,
    ['H-10 | Door hinge | 60 pcs', 'H-22 | Door stop | 15 pcs'],
);

reads(
    'the total of a grid of sizes that has no prices',
    `
Style    Description      S    M    L   XL    Total
JP-4     Wool jumper      2    3    6    1       12
SK-9     Pleated skirt    1    2    2    4        9`,
    ['JP-4 | Wool jumper | 12 pcs', 'SK-9 | Pleated skirt | 9 pcs'],
);

reads(
    'quantities as cases when they are no multiples of the pack',
    `
Code     Description       Pack   Size     Qty    Price    Value
3301     Ginger beer         24   330ml      3    11.00    33.00
3410     Ready salted        32   25g        2     9.50    19.00`,
    ['3301 | Ginger beer | 3 case of 24', '3410 | Ready salted | 2 case of 32'],
);

reads(
    'quantities as pieces when they fill whole packs',
    `
Code     Désignation        PCB    Qté     P.U.    Montant
3301     Jus de poire         6     18     2,00      36,00
3410     Galettes            12     24     1,50      36,00`,
    ['3301 | Jus de poire | 18 pcs of 6', '3410 | Galettes | 24 pcs of 12'],
);

reads(
    'a size as no pack',
    `
Code     Description       Size     Qty    Price    Value
W100     Dry sherry        75cl       4     7.00    28.00
W230     Ruby port         50cl       3     9.00    27.00`,
    ['W100 | Dry sherry | 4 pcs', 'W230 | Ruby port | 3 pcs'],
);

reads(
    'thousands beside a column that says what the price is for',
    `
Artikel   Omschrijving      Aantal     Prijs   Per       Bedrag
Z-26      Papieren zak       2.500     40,00   /1000     100,00
D-23      Gebaksdoos           300     20,00   /100       60,00`,
    ['Z-26 | Papieren zak | 2500 pcs', 'D-23 | Gebaksdoos | 300 pcs'],
);

finds(
    'names under their figures although a remark stands above the first',
    `
Item           Qty     Price    Amount
     Sent by van on Monday
6205-RS         10      8.00     80.00
BALL BEARING
B54              4     12.00     48.00
V-BELT
Total                           128.00`,
    ['6205-RS | BALL BEARING | 10 pcs', 'B54 | V-BELT | 4 pcs'],
);

reads(
    'codes without the note on their kind',
    `
Cod. articolo        Descrizione        Quantità    Prezzo    Totale
VT-410 (INTERNO)     Vite zincata          50,00      0,10      5,00
DD-22 (INTERNO)      Dado esagonale        20,00      0,05      1,00`,
    ['VT-410 | Vite zincata | 50 pcs', 'DD-22 | Dado esagonale | 20 pcs'],
);

reads(
    'codes that have the same place under every name',
    `
Product                        Qty     Price    Total
Apple juice 250ml                2     12.00    24.00
JUI2040 / 9520000000011
Corn chips                       3      9.00    27.00
SNA1177 / 9520000000028`,
    ['JUI2040 | 9520000000011 | Apple juice 250ml | 2 pcs', 'SNA1177 | 9520000000028 | Corn chips | 3 pcs'],
);

reads(
    'years as no codes, and a word in place of a price',
    `
Vin               Millésime     Qté     Prix      Total
Chinon rouge      2021           12     7,00      84,00
Anjou blanc       2022            6     6,00      36,00
Rosé sec          2023            2     offert     0,00`,
    ['Chinon rouge | 12 pcs', 'Anjou blanc | 6 pcs', 'Rosé sec | 2 pcs'],
);

test('reads names that could stand above or below their figures, doubted', () => {
    const { lines } = readTyped(`
Code        Qty    Price    Amount
GARDEN TOOLS
GH-015        2    18.00     36.00
GARDEN HOSE
BN-001        3     6.50     19.50
BRASS NOZZLE`);
    assert.deepEqual(
        lines.map(({ code, quantity }) => [code, quantity]),
        [
            ['GH-015', 2],
            ['BN-001', 3],
        ],
    );
    for (const { doubts } of lines) {
        assert.match(doubts.join(), /description may belong to the line above or below/);
    }
});

reads(
    '"2 x 6" as cases of six',
    `
Art.-Nr.  Bezeichnung        Menge     Einh.
4711      Apfelsaft          2 x 6     Fl
4720      Zucker             5         kg`,
    ['4711 | Apfelsaft | 2 case of 6', '4720 | Zucker | 5 kg'],
);

reads(
    'a labelled code rather than a column of tax letters',
    `
Beschreibung              Menge    Preis   St. Code   Gesamt
Netzwerkkabel                 3     2,00   S            6,00
Artikelnummer: NK-220
Speicherkarte                 5     8,00   S           40,00
Artikelnummer: SK-064`,
    ['NK-220 | Netzwerkkabel | 3 pcs', 'SK-064 | Speicherkarte | 5 pcs'],
);

reads(
    'a name from two columns with the code between them',
    `
Product            SKU        Description       Qty     Rate    Amount
Plum tomatoes      TM-519     Peeled, tinned      2    17.00     34.00
Whole milk         MK-675     Chilled             4     5.00     20.00`,
    ['TM-519 | Plum tomatoes Peeled, tinned | 2 pcs', 'MK-675 | Whole milk Chilled | 4 pcs'],
);
