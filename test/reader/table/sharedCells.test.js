import { reads } from './typedPage.js';

reads(
    'names under their figures, beside colours with numbers',
    `
Style     Colour       Units     Price    Amount
W4410     031 Oat         12      4.00     48.00
Wool pullover
M2075     410 Navy         8      5.50     44.00
Ribbed cardigan
A0090     600 Rust         6      2.25     13.50
Lined mitten`,
    ['W4410 | Wool pullover | 12 pcs', 'M2075 | Ribbed cardigan | 8 pcs', 'A0090 | Lined mitten | 6 pcs'],
);

reads(
    'a price and its count under "Price"',
    `
Items                      Price      Total
Fig candle         £7.50 × 12        £90.00
Pine candle        £7.25 × 10        £72.50
Rose candle        £7.50 × 20       £150.00`,
    ['Fig candle | 12 pcs', 'Pine candle | 10 pcs', 'Rose candle | 20 pcs'],
);

reads(
    'prices two rows below their counts',
    `
Qty   Description                       Price    Amount
 60   Art. MA23-075     Lot 26140
      Red table wine
      13% vol, dry                       5.00    300.00

 30   Art. PE25-075     Lot 26088
      White table wine
      12% vol, dry                       4.00    120.00`,
    ['MA23-075 | Red table wine | 60 pcs', 'PE25-075 | White table wine | 30 pcs'],
);

reads(
    "a heading shared with the buyer's number, and a price base as no code",
    `
Artikel / Ihre Nr.    Bezeichnung     Menge    Preis     PE      Wert
1014520               Leitung           300    68,40    100    205,20
2273203               Klemme            200    11,90   1000      2,38`,
    ['1014520 | Leitung | 300 pcs', '2273203 | Klemme | 200 pcs'],
);

reads(
    'codes under lots, and pieces beside their weight',
    `
Charge     Bezeichnung      Stück      Gewicht
Art-Nr
260114     Bergkäse             2     6,842 kg
31060
260611     Butter              40    10,000 kg
10250
260529     Quark                6     2,915 kg
44012`,
    ['31060 | Bergkäse | 2 pcs', '10250 | Butter | 40 pcs', '44012 | Quark | 6 pcs'],
);

reads(
    'codes of a named kind under their barcodes',
    `
Cod. articolo         Descrizione    Quantità   Prezzo    Totale
9520000000011 (EN)    Casseruola         6,00    18,40    110,40
0412.24 (SA)
9520000000028 (EN)    Cucchiaino        24,00     3,15     75,60
7700.06 (SA)`,
    ['0412.24 | 9520000000011 | Casseruola | 6 pcs', '7700.06 | 9520000000028 | Cucchiaino | 24 pcs'],
);

reads(
    'labelled values whose names follow their positions',
    `
Position 1      Schlauch mit Ventil
Artikel-Nr.     331.0417      Liefermenge    25 Stk

Position 2      Kette verzinkt
Artikel-Nr.     208.1190      Liefermenge    5 Stk`,
    ['331.0417 | Schlauch mit Ventil | 25 pcs', '208.1190 | Kette verzinkt | 5 pcs'],
);

reads(
    'a single line whose code starts with 1',
    `
Pos    Artikel-Nr.     Bezeichnung       Menge    Preis    Betrag
010    100412          Vollmilch
                                            48     1,09     52,32`,
    ['100412 | Vollmilch | 48 pcs'],
);

reads(
    'a single line whose name is one word and a size',
    `
Aantal   Product             Fust       Nummer
     2   Trostomaat 5 kg     EPS 16     11040`,
    ['11040 | Trostomaat 5 kg | 2 pcs'],
);
