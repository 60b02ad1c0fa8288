import { reads } from './typedPage.js';

reads(
    'items whose figures stand on a row under their name',
    `
Pos   Material     Bezeichnung
                        Menge   ME          Preis          Wert
10    400-118      Kugellager 6204 beidseitig abgedichtet
                           25   ST           3,10         77,50
20    400-560      Wellendichtring
                            8   ST           1,75         14,00`,
    ['400-118 | Kugellager 6204 beidseitig abgedichtet | 25 pcs', '400-560 | Wellendichtring | 8 pcs'],
);

reads(
    'items whose price is worked out on the rows below',
    `
Item   Material    Description             Quantity            Price           Value
10     P-109       Cast pump housing           4 PC
                   Gross price                            120.00 EUR          480.00
                   Discount                                  10.00-%           48.00-
                   Net value                                                  432.00
20     P-402       Drive shaft                 2 PC
                   Gross price                             55.00 EUR          110.00
                   Net value                                                  110.00
Total                                                                         542.00`,
    ['P-109 | Cast pump housing | 4 pcs', 'P-402 | Drive shaft | 2 pcs'],
);

reads(
    'labelled codes and barcodes under the name',
    `
Description                                Qty    Unit price    VAT rate    Subtotal
Stainless steel kettle, 1.7 litres           2        £20.00         20%      £48.00
ASIN: B0EXAMPLE1
Toaster with two slots                       1        £15.00         20%      £18.00
SKU:TS-2 | EAN:9520000000011
Shipping charges                                       £3.00                   £3.60`,
    [
        'B0EXAMPLE1 | Stainless steel kettle, 1.7 litres | 2 pcs',
        'TS-2 | 9520000000011 | Toaster with two slots | 1 pcs',
    ],
);

reads(
    'codes in brackets after the name',
    `
Désignation                          Qté     P.U. HT    Total HT
Savon de Marseille (SAV300)           24        1,80       43,20
Brosse à ongles (Réf. BR-12)           6        2,10       12,60`,
    ['SAV300 | Savon de Marseille | 24 pcs', 'BR-12 | Brosse à ongles | 6 pcs'],
);

reads(
    'a code that wraps in its cell',
    `
SKU         Product               Qty     Price     Total
SHIRT-BLU-  Oxford shirt            3     20.00     60.00
XL
SOCK-22     Wool socks              5      4.00     20.00`,
    ['SHIRT-BLU-XL | Oxford shirt | 3 pcs', 'SOCK-22 | Wool socks | 5 pcs'],
);

reads(
    'a name that a page break cuts in two',
    [
        `
Code     Description           Qty     Price    Amount
A100     Paper towels            4      2.50     10.00
A200     Bin liners with         3      1.20      3.60`,
        `
Code     Description           Qty     Price    Amount
         drawstring
A300     Hand soap               6      1.10      6.60`,
    ],
    ['A100 | Paper towels | 4 pcs', 'A200 | Bin liners with drawstring | 3 pcs', 'A300 | Hand soap | 6 pcs'],
);

reads(
    'past rows of lots that repeat the quantity',
    `
Código    Descripción                    Cantidad
30418     Yogur natural 125 g                  48
          Lote: 2611A  Cad.: 12/03/26          24
          Lote: 2612A  Cad.: 19/03/26          24
30502     Nata para montar                      6
          L2655   02/04/26                      6`,
    ['30418 | Yogur natural 125 g | 48 pcs', '30502 | Nata para montar | 6 pcs'],
);

reads(
    'a bundle as one line, without its parts',
    `
Code     Description              Qty     Price    Amount
G500     Breakfast hamper           2     18.00     36.00
           G511 Marmalade           2
           G512 Leaf tea            4
G700     Gift card holder           5      0.80      4.00`,
    ['G500 | Breakfast hamper | 2 pcs', 'G700 | Gift card holder | 5 pcs'],
);

reads(
    'free goods, and the same goods twice',
    `
Code     Description              Qty     Price   Disc %    Amount
W12      House red 75cl            12      4.00              48.00
W12      House red 75cl             1      4.00      100      0.00
W12      House red 75cl            12      4.00              48.00
P01      Corkscrew                  2`,
    [
        'W12 | House red 75cl | 12 pcs',
        'W12 | House red 75cl | 1 pcs',
        'W12 | House red 75cl | 12 pcs',
        'P01 | Corkscrew | 2 pcs?',
    ],
);

reads(
    'goods whose names begin like totals, notes or charges',
    `
Description                       Qty     Price    Amount
Total care mouthwash                6      2.00     12.00
Lot de 3 torchons                   2      4.50      9.00
Shipping box 30x20                 50      0.40     20.00
Porto tawny 75cl                    6      8.00     48.00
Order book A5                       1      3.00      3.00
Total                              65               92.00`,
    [
        'Total care mouthwash | 6 pcs',
        'Lot de 3 torchons | 2 pcs',
        'Shipping box 30x20 | 50 pcs',
        'Porto tawny 75cl | 6 pcs',
        'Order book A5 | 1 pcs',
    ],
);

reads(
    'cases that are priced by the piece',
    `
Article   Désignation             Prix unit.   Colisage   Qté    Montant
204410    Limonade 33cl                0,450         24     3      32,40
118702    Moutarde 1kg                 3,200          1     2       6,40`,
    ['204410 | Limonade 33cl | 3 case of 24', '118702 | Moutarde 1kg | 2 pcs'],
);

reads(
    'pieces beside their cases, and weights beside counts',
    `
Código   Artículo            Cajas   Unidades     Kilos    Precio    Importe
1101     Leche entera            5         30                0,90      27,00
2230     Queso curado            1          2     6,420     11,00      70,62
1140     Batido cacao            2         48                0,50      24,00`,
    [
        '1101 | Leche entera | 30 pcs of 6',
        '2230 | Queso curado | 6.42 kg',
        '1140 | Batido cacao | 48 pcs of 24',
    ],
);

reads(
    'the size of a case from its name or its pack column',
    `
Code    Description              Pack        Qty   Unit     Price     Value
7001    Cola 24 x 330ml                        2   case      9.00     18.00
7002    Baked beans              12x400g       3   case      6.00     18.00
7003    Tonic 6 x 1L                           4   each      5.00     20.00`,
    [
        '7001 | Cola 24 x 330ml | 2 case of 24',
        '7002 | Baked beans | 3 case of 12',
        '7003 | Tonic 6 x 1L | 4 pcs',
    ],
);

reads(
    'quantities with a point beside money with a comma',
    `
Artikel            Anzahl       Preis       Summe
Teelichter          2.000      3,50 €      7,00 €
Servietten         15.000      1,20 €     18,00 €`,
    ['Teelichter | 2 pcs', 'Servietten | 15 pcs'],
);

reads(
    'thousands that are priced by the thousand',
    `
Artikel             Menge     Preis/1000       Summe
Briefumschlag       2.000          35,00       70,00
Etikett            15.000           4,20       63,00`,
    ['Briefumschlag | 2000 pcs', 'Etikett | 15000 pcs'],
);

reads(
    'money with no decimals',
    `
Código    Detalle               Cantidad     Precio       Total
A-77      Aceite maravilla            12      1.890      22.680
B-02      Sal de mar                   3        650       1.950
                                              Total      24.630`,
    ['A-77 | Aceite maravilla | 12 pcs', 'B-02 | Sal de mar | 3 pcs'],
);

reads(
    'chains of discounts',
    `
Codice    Descrizione          UM    Q.tà     Prezzo    Sconto     Importo   IVA
RB-12     Rubinetto a sfera    PZ      10      12,00     30+10       75,60    22
GU-03     Guarnizione          PZ     100       0,20    50+5+2        9,31    22
TB-90     Tubo flessibile      PZ       4       5,00                 20,00    22`,
    [
        'RB-12 | Rubinetto a sfera | 10 pcs',
        'GU-03 | Guarnizione | 100 pcs',
        'TB-90 | Tubo flessibile | 4 pcs',
    ],
);

reads(
    'a quantity one space from a price of three digits',
    `
Réf.   Libellé            Qté   Prix  Montant
F200   Friteuse 8 L         2 247,50   495,00
F900   Four mixte           1 980,00   980,00
V100   Vitrine              3 410,00 1 230,00`,
    ['F200 | Friteuse 8 L | 2 pcs', 'F900 | Four mixte | 1 pcs', 'V100 | Vitrine | 3 pcs'],
);

reads(
    'items that label their own figures',
    `
Your order

Walnut chopping board
SKU: WB-4410
Qty: 3      Price: $22.00      Total: $66.00

Bread knife
SKU: BK-0087
Qty: 2      Price: $14.50      Total: $29.00

Order total: $95.00`,
    ['WB-4410 | Walnut chopping board | 3 pcs', 'BK-0087 | Bread knife | 2 pcs'],
);

reads(
    'a name only as far as the first note under it',
    `
Code     Description              Qty     Price    Amount
G500     Mixed pallet               2     18.00     36.00
         Gross price: 20.00
         Our usual terms apply`,
    ['G500 | Mixed pallet | 2 pcs'],
);
