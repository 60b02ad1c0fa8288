import { reads } from './typedPage.js';

reads(
    'a roll with counts and weights under the names',
    `
PROBEMARKT
                          EUR
Vollmilch                2,58 A
   2 Stk x    1,29
Bananen                  1,69 A
   0,850 kg x 1,99 EUR/kg
Roggenbrot               2,49 A
Pfand                    0,25 B
SUMME                    7,01
Bar                     10,00
Rückgeld                 2,99`,
    ['Vollmilch | 2 pcs', 'Bananen | 0.85 kg', 'Roggenbrot | 1 pcs'],
);

reads(
    'a roll with the price before the count',
    `
Joghurt      0,59 x  4     2,36 A
Butter                     2,19 A
Nudeln       0,89 x  3     2,67 A
zu zahlen                  7,22`,
    ['Joghurt | 4 pcs', 'Butter | 1 pcs', 'Nudeln | 3 pcs'],
);

reads(
    'a roll with the count first and weighed goods on two rows',
    `
  Descripción              P. Unit   Importe
1 PAN DE MOLDE                          1,35
3 AGUA 1,5 L                  0,60      1,80
1 MANZANA ROJA
     1,240 kg            2,10 €/kg      2,60
1 12 HUEVOS                             2,45
                         TOTAL (€)      8,20`,
    ['PAN DE MOLDE | 1 pcs', 'AGUA 1,5 L | 3 pcs', 'MANZANA ROJA | 1.24 kg', '12 HUEVOS | 1 pcs'],
);

reads(
    'a roll whose headings take two rows, as its items do',
    `
ITEM CODIGO DESCRICAO
     QTD  UN    VL UNIT       VL TOTAL
001 44712 ARROZ TIPO 1 5KG
       2  UN  X   21,90          43,80
002 90311 TOMATE ITALIANO
   1,315  KG  X    6,00           7,89
003 10288 DETERGENTE NEUTRO
       6  UN  X    2,15          12,90
VALOR TOTAL R$                   64,59`,
    [
        '44712 | ARROZ TIPO 1 5KG | 2 pcs',
        '90311 | TOMATE ITALIANO | 1.315 kg',
        '10288 | DETERGENTE NEUTRO | 6 pcs',
    ],
);

reads(
    'a roll with names above barcodes and figures',
    `
TAX INVOICE
Date: 14/02/2026 10:15

MASKING TAPE 24MM
9520000000011    3 X 2.50     7.50 SR
PAINT BRUSH 2 IN
9520000000028    1 X 4.90     4.90 SR
Total                        12.40
Cash                         20.00`,
    ['9520000000011 | MASKING TAPE 24MM | 3 pcs', '9520000000028 | PAINT BRUSH 2 IN | 1 pcs'],
);

reads(
    'a roll with figures run together',
    `
PARAGON FISKALNY
Chleb żytni         2x4,50    9,00C
Masło extra         1x7,99    7,99C
Jabłka           1,25*3,20    4,00C
SUMA PLN                     20,99`,
    ['Chleb żytni | 2 pcs', 'Masło extra | 1 pcs', 'Jabłka | 1.25 kg'],
);

reads(
    'a roll with codes and no counts',
    `
SPECIMEN WAREHOUSE
  512515 STRAWBERRIES        8.99
   30669 PAPER PLATES       17.49
   30669 PAPER PLATES       17.49
         SUBTOTAL           43.97
         TAX                 2.10
         TOTAL              46.07`,
    ['512515 | STRAWBERRIES | 1 pcs', '30669 | PAPER PLATES | 1 pcs', '30669 | PAPER PLATES | 1 pcs'],
);

reads(
    'an order summary with a count after each name',
    `
Enamel mug × 2               $18.00
Linen apron × 1              $24.00
Tea towel × 6                $30.00
Subtotal                     $72.00`,
    ['Enamel mug | 2 pcs', 'Linen apron | 1 pcs', 'Tea towel | 6 pcs'],
);

reads(
    'a roll with one item',
    `
Description      Qty   Price   Amount
WOOD GLUE 500ML
88120              1    6.90     6.90
Total Qty:         1             6.90
Rounding                         0.00
Cash                            10.00`,
    ['88120 | WOOD GLUE 500ML | 1 pcs'],
);

reads(
    'a photographed roll with a misread price and a lost count, doubting both',
    `
Oat milk                 4.50
   3 x 1.80
Rye crackers     1.20    2.40
Honey                    3.10
Walnuts                  2.75
TOTAL                   12.75`,
    ['Oat milk | 3 pcs?', 'Rye crackers | 2 pcs?', 'Honey | 1 pcs', 'Walnuts | 1 pcs'],
    'ocr',
);

reads(
    'a roll with a flag before some codes',
    `
F  204411 OAT FLAKES        3.99
F   30669 RAISINS           2.49
  6262016 KITCHEN ROLL      8.00
          TOTAL            14.48`,
    ['204411 | OAT FLAKES | 1 pcs', '30669 | RAISINS | 1 pcs', '6262016 | KITCHEN ROLL | 1 pcs'],
);

reads(
    'a roll with three rows an item and a count of items after them',
    `
      SPECIMEN HARDWARE
CHOPPING BOARD
EZ10 - 24
8970001        1 X 19.00    19.00
GARDEN SPRAYER
HC03 - 15
9066002        2 X  8.00    16.00
Item(s) : 2            Qty(s) : 3
Total                       35.00`,
    ['8970001 | CHOPPING BOARD | 1 pcs', '9066002 | GARDEN SPRAYER | 2 pcs'],
);

reads(
    'a Greek roll with tax rates after the amounts',
    `
ΓΑΛΑ ΦΡΕΣΚΟ 1L
2 Χ 1,45                 2,90  13%
ΨΩΜΙ ΤΟΣΤ                1,80  13%
0,755 Χ 1,99
ΝΤΟΜΑΤΕΣ                 1,50  13%
ΣΥΝΟΛΟ                   6,20`,
    ['ΓΑΛΑ ΦΡΕΣΚΟ 1L | 2 pcs', 'ΨΩΜΙ ΤΟΣΤ | 1 pcs', 'ΝΤΟΜΑΤΕΣ | 0.755 kg'],
);

reads(
    'a roll whose total has an unknown name',
    `
2 Bread rolls               7.00
1 Orange juice              3.20
To settle                  10.20
Tendered                   20.00`,
    ['Bread rolls | 2 pcs', 'Orange juice | 1 pcs'],
);

reads(
    'a roll whose counts are glued to prices and units',
    `
BERAS WANGI 5KG
          24.90*4      99.60
GULA HALUS
       2.50*1.200       3.00
KOPI SERBUK
      3 pcs*8.00=      24.00
TOTAL                 126.60`,
    ['BERAS WANGI 5KG | 4 pcs', 'GULA HALUS | 1.2 kg', 'KOPI SERBUK | 3 pcs'],
);

reads(
    'a roll with each price on a row under its count and name',
    `
2   Café en grains        17,80
    à 8,90
3   Thé vert              15,00
    à 5,00
TOTAL                     32,80`,
    ['Café en grains | 2 pcs', 'Thé vert | 3 pcs'],
);
