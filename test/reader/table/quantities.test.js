import assert from 'node:assert/strict';
import { test } from 'node:test';
import { reads, readTyped } from './typedPage.js';

reads(
    'the quantity that the heading names, beside a pack cell such as "8 x"',
    `
Art.-Nr.   Menge   Gebinde Bezeichnung        Preis    Gesamt
40112          1       8 x Mandeldrink         1,50     12,00
40277          1       6 x Roggenmehl          2,10     12,60
40391          3      12 x Tomatenmark         0,80     28,80
40405          1      10 x Linsen rot          1,90     19,00`,
    [
        '40112 | Mandeldrink | 1 case of 8',
        '40277 | Roggenmehl | 1 case of 6',
        '40391 | Tomatenmark | 3 case of 12',
        '40405 | Linsen rot | 1 case of 10',
    ],
);

test('reads a count and a pack size that no heading tells apart, with a doubt', () => {
    const { lines } = readTyped(`
40112    Almond drink       2       8      1.50     24.00
40277    Rye flour          3       6      2.10     37.80`);
    assert.deepEqual(
        lines.map(({ code, quantity, packSize }) => [code, quantity * packSize]),
        [
            ['40112', 16],
            ['40277', 18],
        ],
    );
    for (const { doubts, packSize } of lines) {
        assert.deepEqual(doubts, [`The quantity could also be ${packSize}.`]);
    }
});

reads(
    '"10+2" as goods billed and free, and as two discounts',
    `
Codice   Descrizione         Quantità    Prezzo    Sconto    Importo
A410     Acqua frizzante         10+2      4,00                40,00
A522     Aranciata                  5     20,00      10+5      85,50
A637     Chinotto                   3      7,00                21,00`,
    ['A410 | Acqua frizzante | 10+2 pcs?', 'A522 | Aranciata | 5 pcs', 'A637 | Chinotto | 3 pcs'],
);

reads(
    'a row with no code that says "free" in place of its price',
    `
Code     Description         Qty     Price    Amount
T410     Green tea             4      3.50     14.00
T522     Black tea             6      3.00     18.00
T637     White tea             2      5.00     10.00
         Tasting cups          2      FREE`,
    [
        'T410 | Green tea | 4 pcs',
        'T522 | Black tea | 6 pcs',
        'T637 | White tea | 2 pcs',
        'Tasting cups | 2 pcs?',
    ],
);

reads(
    'a free row whose count follows its price',
    `
Codice   Descrizione                            Importo
T410     Tè verde            € 3,50 x 4 pz      € 14,00
T522     Tè nero             € 3,00 x 6 pz      € 18,00
T637     Teiera                 € 0,00 x 2       € 0,00`,
    ['T410 | Tè verde | 4 pcs', 'T522 | Tè nero | 6 pcs', 'T637 | Teiera | 2 pcs'],
);

reads(
    'prices that follow the letters of a currency, and a discount written "10,00-%"',
    `
Description       Qty         Rate      Discount         Amount
Hand hoe            4    KES 350,00      10,00-%    KES 1260,00
Twine               6    KES 120,00      20,00-%     KES 576,00`,
    ['Hand hoe | 4 pcs', 'Twine | 6 pcs'],
    'ocr',
);

reads(
    'an unknown column that mostly repeats what was ordered, with a doubt where it does not',
    `
Code     Description        Ordered     Aboard
T410     Green tea                4          4
T522     Black tea                6          5`,
    ['T410 | Green tea | 4 pcs', 'T522 | Black tea | 5 pcs?'],
);

reads(
    'a roll on which only multiples have a count, before their name',
    `
Seife mild                    0,95 1
2x 1,15 Zahnseide             2,30 1
3x 2,00 Schwammtuch           6,00 1
Kerzen rot                    1,75 1
SUMME EUR                    11,00`,
    ['Seife mild | 1 pcs', 'Zahnseide | 2 pcs', 'Schwammtuch | 3 pcs', 'Kerzen rot | 1 pcs'],
);

reads(
    'whole cases and loose pieces in one column',
    `
Item    Description      Pack    Qty     Price    Amount
10021   Dry cider          12    2/0     30.00     60.00
10387   Pear cider         12    0/6      3.00     18.00`,
    ['10021 | Dry cider | 2 case of 12', '10387 | Pear cider | 6 pcs of 12'],
);

reads(
    'counts that carry their label, on a roll',
    `
Blue mug                      10.00
Qty: 2
Red bowl                      12.00
Qty:3
Green plate
  Qty 4 @ 3.10 each           12.40
Total                         34.40`,
    ['Blue mug | 2 pcs', 'Red bowl | 3 pcs', 'Green plate | 4 pcs'],
);

reads(
    'a weight at a price per pound, and doubts an offer it does not understand',
    `
PEARS
  2.50 lb @ 1 lb /0.80        2.00
OAT RINGS                     5.00
  2 @ 2/5.00
TOTAL                         7.00`,
    ['PEARS | 2.5 kg?', 'OAT RINGS 2/5.00 | 1 pcs?'],
);

reads(
    'no item from the weight of the whole delivery',
    `
Artikel   Bezeichnung        Menge  Einheit
A-100     Holzkiste             40  Stk
Gesamtgewicht                  800  kg`,
    ['A-100 | Holzkiste | 40 pcs'],
);

reads(
    'thousands in a column whose fractions have the other mark',
    `
Codice     Descrizione               U.M.    Quantità
VT0820     Vite 8.8 zincata          NR         2.000
DM0800     Dado 8.8 medio            NR           800
RP0824     Rondella larga            KG         12,50`,
    [
        'VT0820 | Vite 8.8 zincata | 2000 pcs',
        'DM0800 | Dado 8.8 medio | 800 pcs',
        'RP0824 | Rondella larga | 12.5 kg',
    ],
);

reads(
    'letters of tax after the amounts as no units',
    `
Aantal  Omschrijving          Prijs   Bedrag
     4  Kroketten             16,00    64,00  L
     3  Bakjes van karton     12,00    36,00  H
     2  Frituurvet            20,00    40,00  L`,
    ['Kroketten | 4 pcs', 'Bakjes van karton | 3 pcs', 'Frituurvet | 2 pcs'],
);

reads(
    'counts that are flush right with their units',
    `
Artikel    Omschrijving          Besteld     Geleverd
OF-7008    Oliefilter                  5         3 st
DR-3316    Distributieriem             1         1 st
MO-5305    Motorolie                   2     2 bussen`,
    ['OF-7008 | Oliefilter | 3 pcs', 'DR-3316 | Distributieriem | 1 pcs', 'MO-5305 | Motorolie | 2 pcs'],
);

reads(
    'thousands by the language of a note with no prices, whatever its standards look like',
    `
Lieferschein 80417
Material   Bezeichnung                       Liefermenge   ME
104020     Flachstahl, Zeugnis 3.1                   377   KG
150160     Träger, Zeugnis 3.1                     1.194   KG
710212     Rohr 1.4301                                73   KG`,
    [
        '104020 | Flachstahl, Zeugnis 3.1 | 377 kg',
        '150160 | Träger, Zeugnis 3.1 | 1194 kg',
        '710212 | Rohr 1.4301 | 73 kg',
    ],
);

reads(
    'no decimal comma in an English invoice that has points',
    `
Invoice number 5512
Item no.    Description            Shipped      Price      Amount
GL-2338     Gloss text paper         6,000     182.40    1,094.40
CV-1218     Smooth cover             2,500     139.75      349.38
EN-1024     Window envelopes        10,000      31.20      312.00`,
    [
        'GL-2338 | Gloss text paper | 6000 pcs',
        'CV-1218 | Smooth cover | 2500 pcs',
        'EN-1024 | Window envelopes | 10000 pcs',
    ],
);

for (const [heading, counts] of [
    ['Delivered/Ordered', ['2/3', '6/6', '1/2']],
    ['Ordered/Delivered', ['3/2', '6/6', '2/1']],
]) {
    reads(
        `what came under "${heading}"`,
        `
Code     Description         ${heading}
40112    Natural yoghurt            ${counts[0]}
40277    Whole milk                 ${counts[1]}
40391    Mild cheddar               ${counts[2]}`,
        ['40112 | Natural yoghurt | 2 pcs', '40277 | Whole milk | 6 pcs', '40391 | Mild cheddar | 1 pcs'],
    );
}

reads(
    'pieces beside the length that they multiply with',
    `
Material    Description         Pieces    Length mm    Total LM
CO42-MON    Corrugated sheet        24        5,850     140.400
RC55-MON    Roll top ridge           6        6,000      36.000
VG40-MON    Valley gutter            2        4,800       9.600`,
    [
        'CO42-MON | Corrugated sheet | 24 pcs',
        'RC55-MON | Roll top ridge | 6 pcs',
        'VG40-MON | Valley gutter | 2 pcs',
    ],
);

reads(
    'thousands and decimals in one column, each by its mark',
    `
Lieferschein 80417
Material    Bezeichnung                 Menge
100-4471    O-Ring 24,99 x 3,53         2.500 ST
220-0918    Wellendichtring               120 ST
510-0032    Rundschnur                 75,000 M`,
    [
        '100-4471 | O-Ring 24,99 x 3,53 | 2500 pcs',
        '220-0918 | Wellendichtring | 120 pcs',
        '510-0032 | Rundschnur | 75 pcs',
    ],
);

reads(
    'the unit from its column, not from the letter that opens the next cell',
    `
Code        Description        Unit    Quantity    Batch
DC-0112     Cold rolled coil   KG           318    H 26 441
S2-8020     Zinc coated coil   KG           294    A 26 450
HR-3000     Hot rolled coil    KG           300    B 26 462`,
    [
        'DC-0112 | Cold rolled coil | 318 kg',
        'S2-8020 | Zinc coated coil | 294 kg',
        'HR-3000 | Hot rolled coil | 300 kg',
    ],
);

test('reads a single line whose class is 1, as its count is', () => {
    const { lines } = readTyped(`
Colis   Désignation             Cat   Provenance    P.U. TTC    MT TTC
    1   Piques à brochette        1   THAILANDE       17.000     17.00`);
    assert.deepEqual(
        lines.map(({ quantity, unit }) => [quantity, unit]),
        [[1, 'case']],
    );
});
