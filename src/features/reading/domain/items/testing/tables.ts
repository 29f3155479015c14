import type { ItemSample } from './ItemSample';

export const TABLES: ItemSample[] = [
  [
    'a distributor whose part numbers stand above the descriptions',
    `
Line   Part Number / Description        Ordered   Shipped   Unit Price   Amount
1      595-TLV9062IDR                   10        10        0.640        6.40
       Dual Op Amp Rail to Rail
       HTS: 8542330001
2      710-74437346100                  5         5         2.310        11.55
       Shielded Power Inductor
       HTS: 8504508000
                                                  Merchandise Total      17.95
                                                  Freight                 7.99
                                                  Total                  25.94`,
    ['Dual Op Amp Rail to Rail = 6.40', 'Shielded Power Inductor = 11.55'],
  ],
  [
    'a table with the article number beside the price and the name above',
    `
Order Summary

     Pocket Logic Analyzer
     TOL-18627                         $26.95

     Jumper Wires Premium
     PRT-11026                          $4.50

                     Subtotal:         $31.45
                     Shipping:         $38.20
                     Grand Total:      $69.65`,
    ['Pocket Logic Analyzer = 26.95', 'Jumper Wires Premium = 4.50'],
  ],
  [
    'a table with a maker, a status and a discount column',
    `
Item #     Brand        Description              Status      Qty   Price     Discount   Total
40-1182    Hartwell     Torque Wrench 1/2 in     Backorder   1     $88.00    $8.00      $80.00
40-2291    Ironbridge   Socket Set               Complete    2     $45.00    $0.00      $90.00
                                                             Subtotal                   $170.00
                                                             Total                      $170.00`,
    ['Torque Wrench 1/2 in = 80.00', 'Socket Set = 90.00'],
  ],
  [
    'a table with a paragraph under each name',
    `
Description                                     Qty    Rate      Amount
Oak Sideboard                                   1      640.00    640.00
Hand finished with natural oil. Please allow
the surface to cure for a week before use.
Brass Handles                                   4       12.00     48.00
These are supplied with screws.
                                                Total            688.00`,
    ['Oak Sideboard = 640.00', 'Brass Handles = 48.00'],
  ],
  [
    'a table with periods under its services',
    `
Description                          Qty    Unit price    Amount
Studio Plan                          1      $24.00        $24.00
Mar 4 - Apr 4, 2026
Extra storage                        2       $3.00         $6.00
Mar 4 - Apr 4, 2026
                                     Subtotal             $30.00
                                     Amount paid          $30.00`,
    ['Studio Plan = 24.00', 'Extra storage = 6.00'],
  ],
  [
    'a table in sections over two pages',
    `
Pos  Bezeichnung               Menge   Preis     Betrag
1    Fliesenkleber             4       18,50      74,00
2    Fugenmasse                2        9,00      18,00
     Übertrag                                     92,00
\f
Pos  Bezeichnung               Menge   Preis     Betrag
     Übertrag                                     92,00
3    Fliesenschneider          1      149,00     149,00
     Gesamtbetrag                                241,00`,
    ['Fliesenkleber = 74.00', 'Fugenmasse = 18.00', 'Fliesenschneider = 149.00'],
  ],
  [
    'a slip with names above their numbers and prices',
    `
Baustoffe Lindau
12.03.2026 10:14
4006381333931 Wandfarbe matt
  2 ST x 24,99        B      49,98
4007817304693 Abdeckvlies
  1 ST                B      12,49
4003773022022 Kombizange
  1 ST                B      18,99
SUMME EUR                    81,46`,
    ['Wandfarbe matt = 49.98', 'Abdeckvlies = 12.49', 'Kombizange = 18.99'],
  ],
  [
    'a slip with names under their numbers and prices',
    `
Store 0412  Reg 3  04/18/2026
6418820  WH720NB           129.99
  WIRELESS HEADSET
5120041  CB2M               14.99
  BRAIDED CABLE
          SUBTOTAL         144.98
          GSI               7.25
          TOTAL            152.23`,
    ['Wireless Headset = 129.99', 'Braided Cable = 14.99'],
  ],
  [
    'a clothes slip with size and colour beside the price',
    `
Datum: 09.05.26   Kasse: 04
Strickjacke
0781120    M      Dunkelblau      34,99
Socken
0570991    39-42  Schwarz          7,99
Total                             42,98`,
    ['Strickjacke = 34.99', 'Socken = 7.99'],
  ],
  [
    'a grocery slip with weights, regular prices and savings',
    `
PRODUCE
  GALA APPLES
  2.10 lb @ 1.99 /lb          4.18 F
DAIRY
  AGED CHEDDAR                4.50 F
  Regular Price     6.99
  Member Savings    2.49-
  OAT MILK
  2 @ 3.25                    6.50 F
  TAX                         0.00
**** BALANCE                 15.18`,
    ['Gala Apples = 4.18', 'Aged Cheddar = 4.50', 'Oat Milk = 6.50'],
  ],
  [
    'a menu with its parts under it',
    `
Order 114   Eat in
1 Box Meal                  9.49
   1 Crispy Chicken Sandwich
   1 Regular Fries
   1 Lemonade
1 Sundae                    2.29
   Extra Caramel Sauce
Total                      11.78`,
    ['Box Meal = 9.49', 'Sundae = 2.29'],
  ],
  [
    'a bill that sums up by product group',
    `
Table 12
1 Risotto aux cèpes         22.00
1 Filet de bar              28.00
2 Verre de Chablis          18.00
1 Café                       3.00
Net Total:                  63.18
CUISINE                     50.00
CAVE                        21.00
Total dû                    71.00`,
    ['Risotto aux cèpes = 22.00', 'Filet de bar = 28.00', 'Verre de Chablis = 18.00', 'Café = 3.00'],
  ],
  [
    'a slip with an offer in its head and a misread total',
    `
Radhaus Elm
Inspektion jetzt nur 79,00 EUR
Bon 4410
Schlauch 28 Zoll             8,90
Faltschloss                 54,00
Gcsamlbclr                  62,90
Girocard                    62,90`,
    ['Schlauch 28 Zoll = 8.90', 'Faltschloss = 54.00'],
  ],
  [
    'a pump receipt with no price beside the fuel',
    `
Route 9 Fuel Stop
06/02/2026 07:41
PUMP# 6
UNLEADED        11.204G
PRICE/GAL       $3.299
FUEL TOTAL      $ 36.96
CREDIT          $ 36.96`,
    ['Unleaded'],
  ],
  [
    'a furniture slip with article lines',
    `
Artikel 80412277
NORRVIK Bücherregal
     2 *    59,00          118,00 A
Artikel 10233910
LUMA Stehleuchte            79,00 A
Artikel 50177120
Teelicht 30 St               2,99 A
Summe                      199,99`,
    ['NORRVIK Bücherregal = 118.00', 'LUMA Stehleuchte = 79.00', 'Teelicht 30 St = 2.99'],
  ],
];
