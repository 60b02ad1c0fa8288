import { reads } from './typedPage.js';

reads(
    'headings among words it does not know',
    `
S.N  HSN    Product Name       Pack   Mfr    Batch    Exp    Qty  Free    MRP    PTR   Sch%  GST    Amount
1    3004   PARACET 500 TAB    10'S   ALKM   PT2231   08/27   20     2  32.00  22.86   0.00   12    457.20
2    3004   COUGH SYRUP        100ML  CIPL   CS0912   01/28    5     0  98.00  70.00   0.00   12    350.00`,
    ['PARACET 500 TAB | 20+2 pcs?', 'COUGH SYRUP | 5 pcs'],
);

reads(
    'a table right under a row of order details',
    `
P.O. Number     Terms      Rep      Ship         Via       F.O.B.
44120           Net 30     JB       2/3/2026     UPS       Origin
Quantity     Item Code     Description              Price Each      Amount
       4     FLT-16        Air filter 16x25               7.25       29.00
       1     BLT-A42       V-belt A42                    11.00       11.00
                           Sales Tax                     6.00%        2.40
                                                    Total           $42.40`,
    ['FLT-16 | Air filter 16x25 | 4 pcs', 'BLT-A42 | V-belt A42 | 1 pcs'],
);

reads(
    'a form whose empty rows print zeros',
    `
No.   Description           Qty    Unit price     Total
1     Printer paper          10          3.50     35.00
2     Stapler                 2          6.00     12.00
3                                                  0.00
4                             0          0.00      0.00
5                                                     -
                                     Subtotal     47.00`,
    ['Printer paper | 10 pcs', 'Stapler | 2 pcs'],
);

reads(
    'numbered groups of items with their own sums',
    `
Pos.    Bezeichnung                Menge  Einheit       EP          GP
1       Elektromaterial                                          95,00
1.1     Steckdose weiß                10  Stk         3,50       35,00
1.2     Leitung NYM 3x1,5            100  m           0,60       60,00
2       Werkzeug                                                 18,00
2.1     Abisolierzange                 1  Stk        18,00       18,00
        Nettobetrag                                             113,00`,
    ['Steckdose weiß | 10 pcs', 'Leitung NYM 3x1,5 | 100 pcs', 'Abisolierzange | 1 pcs'],
);

reads(
    'part numbers of supplier and maker in one cell',
    `
Line   Ordered  Shipped   Item Number / Description        Unit Price     Amount
1           10       10   PART: 296-1395-5-ND                 0.45000       4.50
                          MFG : Example Semi / LM358P
                          DESC: IC OPAMP GP 2 CIRCUIT
                          COO : MEXICO   ECCN: EAR99
2          100      100   PART: 311-10KGRCT-ND                0.01200       1.20
                          MFG : Example Passive / RC0603
                          DESC: RES 10K OHM 5%`,
    ['296-1395-5-ND | IC OPAMP GP 2 CIRCUIT | 10 pcs', '311-10KGRCT-ND | RES 10K OHM 5% | 100 pcs'],
);

reads(
    'a unit before the quantity and a currency before the price',
    `
Descrizione                    Quantità        Prezzo          Importo
Farina 00 sacco                kg 250,00    EUR  0,62     EUR   155,00
Lievito fresco                 nr  12,00    EUR  1,10     EUR    13,20`,
    ['Farina 00 sacco | 250 kg', 'Lievito fresco | 12 pcs'],
);

reads(
    'counts with a times sign in the first column',
    `
Aantal   Omschrijving              Bedrag      Totaal     Btw
2 x      Koffiebonen 1 kg         € 14,00     € 28,00      9%
10 x     Melkcups                  € 1,20     € 12,00      9%
1 x      Roerstaafjes              € 3,00      € 3,00     21%`,
    ['Koffiebonen 1 kg | 2 pcs', 'Melkcups | 10 pcs', 'Roerstaafjes | 1 pcs'],
);

reads(
    'tax keys that stand before the codes',
    `
Cantidad   Unidad   Clave Prod/Serv   No. Identificación   Descripción        Valor unitario    Importe
   12.00   H87      50202306          REF-600              Refresco cola               11.00     132.00
           Impuesto: IVA   Base: 132.00   Tasa: 0.160000   Importe: 21.12
    3.00   H87      50181900          PAN-02               Pan de caja                 40.00     120.00
           Impuesto: IVA   Base: 120.00   Tasa: 0.160000   Importe: 19.20`,
    ['REF-600 | Refresco cola | 12 pcs', 'PAN-02 | Pan de caja | 3 pcs'],
);

reads(
    'a column of codes in which some are barcodes',
    `
Código          Descrição             Qtd    Vl. Unit    Vl. Total
9520000000011   Biscoito maisena       10        3,20        32,00
9520000000028   Leite condensado        6        5,50        33,00
4471            Pão francês            20        0,60        12,00`,
    [
        '9520000000011 | 9520000000011 | Biscoito maisena | 10 pcs',
        '9520000000028 | 9520000000028 | Leite condensado | 6 pcs',
        '4471 | Pão francês | 20 pcs',
    ],
);

reads(
    'a name on the row above its code and figures',
    `
Code        Qty    Price    Disc    Amount
GARDEN HOSE 15M
GH-015        2    18.00    0.00     36.00
BRASS NOZZLE
BN-001        1     6.50    0.00      6.50
Total                                42.50`,
    ['GH-015 | GARDEN HOSE 15M | 2 pcs', 'BN-001 | BRASS NOZZLE | 1 pcs'],
);

reads(
    'the quantity on one row and the money on the next',
    `
Pos  Artikel    Bezeichnung             Menge ME
                          Preis   Rabatt         Betrag
1    88-1200    Dichtband 10 m             12 ST
                           2,50     10 %          27,00
2    88-4410    Silikon weiß                6 ST
                           4,00                   24,00`,
    ['88-1200 | Dichtband 10 m | 12 pcs', '88-4410 | Silikon weiß | 6 pcs'],
);

reads(
    'a roll with count, name and amount only',
    `
QTY ITEM                  TOTAL
  2 Filter coffee          5.00
  1 Cheese toastie         4.20
     1 No butter
  3 Flapjack               6.00
Subtotal                  15.20`,
    ['Filter coffee | 2 pcs', 'Cheese toastie 1 No butter | 1 pcs', 'Flapjack | 3 pcs'],
);

reads(
    'headings with spaces between their letters',
    `
C O D E     D E S C R I P T I O N      Q T Y     U N I T
K-100       Pine batten                   40     pcs
K-220       Wood screws                    2     box`,
    ['K-100 | Pine batten | 40 pcs', 'K-220 | Wood screws | 2 case'],
);

reads(
    'headings that hold tax rates',
    `
Item            Qty     Rate     CGST 9%    SGST 9%     Total
Steel bucket      4   100.00       36.00      36.00    472.00`,
    ['Steel bucket | 4 pcs'],
);

reads(
    'headings that begin with "Total"',
    `
Item No.   Description      Qty/Ctn    Ctns    Total Qty    N.W. (kg)    G.W. (kg)
MG-11      Ceramic mug           36      10          360       120.00       131.00
PL-27      Dinner plate          24       5          120        84.00        90.50
Total                                    15          480       204.00       221.50`,
    ['MG-11 | Ceramic mug | 360 pcs of 36', 'PL-27 | Dinner plate | 120 pcs of 24'],
);

reads(
    'an invoice that is followed by its packing list once',
    [
        `
Code    Description        Qty    Price    Amount
B10     Oat bar             24     0.50     12.00
B22     Nut bar              3     0.60      1.80
                                  Total     13.80`,
        `
Packing list

Code      Description          Qty     Bin
B10       Oat bar               24     A-01
B22       Nut bar                3     A-07`,
    ],
    ['B10 | Oat bar | 24 pcs', 'B22 | Nut bar | 3 pcs'],
);

reads(
    'a document that gives each item as labelled rows',
    `
Nr. linea: 1
Codice articolo: OL-05
Descrizione bene/servizio: OLIO DI SEMI 5 L
Quantità: 8.00
Unità di misura: PZ
Valore unitario: 9.50
Valore totale: 76.00
Nr. linea: 2
Codice articolo: SA-01
Descrizione bene/servizio: SALE MARINO
Quantità: 25.00
Unità di misura: KG
Valore unitario: 0.40
Valore totale: 10.00`,
    ['OL-05 | OLIO DI SEMI 5 L | 8 pcs', 'SA-01 | SALE MARINO | 25 kg'],
);

reads(
    'a roll with counts beside the names and money on the row below',
    `
ITEM#  QTY DESCRIPTION
     UPC          PRICE    DISC      EXT
51020    6 COLD BREW CAN
   9520000000011  20.00    1.00   114.00
51188   12 LEMON SODA
   9520000000028  15.50    0.00   186.00
Cases: 18   Litres: 142.50`,
    ['51020 | 9520000000011 | COLD BREW CAN | 6 pcs', '51188 | 9520000000028 | LEMON SODA | 12 pcs'],
);

reads(
    'items whose labelled values stand in two columns',
    `
Menge            100        Bezeichnung:     Kopierpapier
Einzelpreis      3,79       Artikelnummer:   PAP-80
Gesamtpreis      379,00

Menge            40         Bezeichnung:     Ordner blau
Einzelpreis      1,95       Artikelnummer:   ORD-80
Gesamtpreis      78,00`,
    ['PAP-80 | Kopierpapier | 100 pcs', 'ORD-80 | Ordner blau | 40 pcs'],
);

reads(
    'names in labelled boxes under the items',
    `
Código       Cantidad    Precio     Importe    Objeto impuesto
DC-4512        150.00     14.20    2,130.00    Sí objeto
                                    Impuesto    Base       Importe
Descripción    DISCO DE CORTE       IVA         2,130.00    340.80
EL6013          20.00     68.10    1,362.00    Sí objeto
                                    Impuesto    Base       Importe
Descripción    ELECTRODO            IVA         1,362.00    217.92`,
    ['DC-4512 | DISCO DE CORTE | 150 pcs', 'EL6013 | ELECTRODO | 20 pcs'],
);
