import assert from 'node:assert/strict';
import { test } from 'node:test';
import { reads, readTyped } from './typedPage.js';

reads(
    'a slip whose names and figures have a row of headings each',
    `
Code   Libellé
     Colis x Cond.  Qté   PU HT   Mt HT
310455 YAOURT NATURE 125G
         2 x 12      24    0,40    9,60
310872 CREME FRAICHE 30% 1L
         3 x 6       18    3,50   63,00
311090 SIROP 5* 0,7L
         1 x 6        6    4,00   24,00
Total HT                          96,60`,
    [
        '310455 | YAOURT NATURE 125G | 24 pcs of 12',
        '310872 | CREME FRAICHE 30% 1L | 18 pcs of 6',
        '311090 | SIROP 5* 0,7L | 6 pcs of 6',
    ],
);

reads(
    'no item in a second row with a barcode and rates',
    `
Código          Descripción          Unidades    Precio    Importe
EAN             Lote                             % Dto.      % IVA
204417          ARROZ REDONDO 1 KG         10      1,20      12,00
9520000000011   260114                             0,00       4,00
204583          TOMATE FRITO 400 G         24      0,50      12,00
9520000000028   260231                             0,00      10,00`,
    [
        '204417 | 9520000000011 | ARROZ REDONDO 1 KG | 10 pcs',
        '204583 | 9520000000028 | TOMATE FRITO 400 G | 24 pcs',
    ],
);

reads(
    'a second row that reads like headings',
    `
#   Item & Description           Qty      Rate      Tax    Amount
1   Steel serving pan           4.00     10.00     2.00     42.00
    SKU : SP11-65                pcs              5.00%
2   Bread knife                 2.00     20.00     2.00     42.00
    SKU : BK-25                  pcs              5.00%`,
    ['SP11-65 | Steel serving pan | 4 pcs', 'BK-25 | Bread knife | 2 pcs'],
);

reads(
    'barcodes that follow a sum for each item',
    `
Pos.  Material   Bezeichnung           Menge      Preis       Wert
10    400118     Deckenleuchte rund     4 ST      20,00      80,00
                 Nettowert                                   80,00
                 EAN: 9520000000011
20    400133     Einbaustrahler         6 ST       5,00      30,00
                 Nettowert                                   30,00
                 EAN: 9520000000028`,
    [
        '400118 | 9520000000011 | Deckenleuchte rund | 4 pcs',
        '400133 | 9520000000028 | Einbaustrahler | 6 pcs',
    ],
);

reads(
    'names that are only types, under codes in groups',
    `
Pos.  Artikelnummer                   Menge     Preis      Wert
      Bezeichnung
1     4410 8 30                       40 ST      0,20      8,00
      BOLT-HEX-DIN933-ZINC-M8X30
2     4520 10                         20 ST      0,10      2,00
      NUT-HEX-DIN934-ZINC-M10
3     4875 12 105                      5 ST      1,00      5,00
      ROD-THREAD-DIN976-M12X1000`,
    [
        '4410 8 30 | BOLT-HEX-DIN933-ZINC-M8X30 | 40 pcs',
        '4520 10 | NUT-HEX-DIN934-ZINC-M10 | 20 pcs',
        '4875 12 105 | ROD-THREAD-DIN976-M12X1000 | 5 pcs',
    ],
);

reads(
    'codes and barcodes that a second table lists by position',
    `
Lp.  Nazwa towaru         Cena netto   Ilość   Wartość netto
1    Zeszyt w kratkę            2,00      50          100,00
2    Teczka z gumką             1,50      20           30,00

Lp.  GTIN                 Indeks
1    9520000000011        ZE-60K
2    9520000000028        TE-A4`,
    ['ZE-60K | 9520000000011 | Zeszyt w kratkę | 50 pcs', 'TE-A4 | 9520000000028 | Teczka z gumką | 20 pcs'],
);

reads(
    'the rest of an item after a sum brought forward',
    [
        `
Code     Description             Qty     Price    Amount
220771   Wall box, deep           20      0.50     10.00
335190   Circuit breaker           3     10.00     30.00

                       Carried forward             40.00`,
        `
Code     Description             Qty     Price    Amount
                       Brought forward             40.00
         EAN 9520000000011
410022   Cable clip               50      0.10      5.00
                       Total                       45.00`,
    ],
    [
        '220771 | Wall box, deep | 20 pcs',
        '335190 | 9520000000011 | Circuit breaker | 3 pcs',
        '410022 | Cable clip | 50 pcs',
    ],
);

test('leaves out an account of crates and kegs under the goods', () => {
    const { lines, leftOut } = readTyped(`
Artikel   Omschrijving              Aantal        Prijs     Bedrag
10050     Pils van de tap                2       100,00     200,00
20114     Cola 28x20cl                   5        18,00      90,00

Emballage           Geleverd         Saldo   Statiegeld     Bedrag
90010     Fust             2             2        30,00      60,00
90020     Krat fris        5             3         5,00      15,00`);
    assert.deepEqual(
        lines.map(({ code }) => code),
        ['10050', '20114'],
    );
    assert.deepEqual(
        leftOut.map(({ reason }) => reason),
        ['deposit', 'deposit'],
    );
});
