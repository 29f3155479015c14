import type { ItemSample } from './ItemSample';

export const TILL_SLIPS: ItemSample[] = [
  [
    'a slip with a heading over each aisle',
    `
NORTHGATE STORES
03/14/2025 10:12 AM
KITCHEN AND DINING ACCESSORIES
070051122 CAN OPENER        $9.49
070060871 SPATULA           $4.99
SMALL HOME APPLIANCES
072081540 HAND MIXER       $24.99
SUBTOTAL                   $39.47
TAX                         $3.16
TOTAL                      $42.63`,
    ['Can Opener = 9.49', 'Spatula = 4.99', 'Hand Mixer = 24.99'],
  ],
  [
    'a slip whose aisles have arrows',
    `
HYPER VALLON
12/02/25 18:40
>>> PETIT MENAGER
BOUILLOIRE INOX 1,7L      24,90 €
>>> ENTRETIEN DE LA MAISON
EPONGES GRATTANTES         2,15 €
TOTAL                     27,05 €`,
    ['Bouilloire Inox 1,7L = 24.90', 'Eponges Grattantes = 2.15'],
  ],
  [
    'a slip with the till named right above its only item',
    `
PAGE CORNER
MON 14-04-25 11:02
208 DRAWER 2
GIFT WRAP ROLL        £3.49
TOTAL                 £3.49
CASH                  £5.00
CHANGE                £1.51`,
    ['Gift Wrap Roll = 3.49'],
  ],
  [
    'a slip with each name above its count and price',
    `
HARBOUR HARDWARE
14-03-2025 10:06
HINGE (L)
        1 X      6.20      6.20
HINGE (R)
        1 X      6.20      6.20
DOOR CLOSER
        2 X     19.50     39.00
TOTAL                     51.40`,
    ['Hinge (L) = 6.20', 'Hinge (R) = 6.20', 'Door Closer = 39.00'],
  ],
  [
    "a slip with a bottle's deposit between its items",
    `
PRAIRIE FOODS
2025/03/02 16:20
22-DAIRY
05512300471 WHOLE MILK      4.19
DEPOSIT                     0.25
31-MEATS
(2)06311200984 PORK RIBS
2 @ $9.10                  18.20
SUBTOTAL                   22.64
TOTAL                      22.64`,
    ['Whole Milk = 4.19', 'Pork Ribs = 18.20'],
  ],
  [
    'a bill whose drinks are called like cash, and whose tax codes ran into the prices',
    `
CREPERIE DU PORT
SAM 11 JAN 2025 21:10
2 CIDRE DOUX          4.50      9.001
3 GALETTE FORESTIERE 12.00     36.000
2 LIQUIDES            6.00     12.00 1
1 SORBET              5.00      5.00 0
TOTAL TTC                      62.00€`,
    ['Cidre Doux = 9.00', 'Galette Forestiere = 36.00', 'Liquides = 12.00', 'Sorbet = 5.00'],
  ],
  [
    'an invoice whose last column is the tax rate',
    `
Réf.    Désignation                 Qté     Prix U. HT    Total HT    TVA %
4102    Tournevis isolé             2,00          4,50        9,00    20,00
4388    Scie sauteuse               1,00         82,50       82,50    20,00
5120    Guide du bricolage          1,00         12,00       12,00     5,50
                                            Total HT                 103,50
                                            Total TTC                122,46`,
    ['Tournevis isolé = 9.00', 'Scie sauteuse = 82.50', 'Guide du bricolage = 12.00'],
  ],
  [
    'an electronics slip with the model beside the price and its name below',
    `
VOLT CITY #482
11/29/24 14:31
6501902 WH720N-B            99.99
  NOISE CANCELLING HEADPHONES
  149.99 Was Price
  50.00- Sale Discount
  Sales Tax    8.25
5577872 CB-USBC-2           12.99
  BRAIDED CHARGING CABLE
  Sales Tax    1.07
Subtotal                   112.98
Sales Tax                    9.32
Total                      122.30`,
    ['Noise Cancelling Headphones = 99.99', 'Braided Charging Cable = 12.99'],
  ],
  [
    'a slip with a long and a short name for each item',
    `
TIMBER DEPOT
06/08/24 09:14 AM
SALE CASHIER MARIA
885911000123 CORDLESS DRILL <A>   99.00
  20V MAX 1/2IN DRILL DRIVER KIT
045242000456 BIT SET <A>          14.97
  IMPACT DRIVER BIT SET 25PC
SUBTOTAL                         113.97
SALES TAX                          9.40
TOTAL                           $123.37`,
    ['Cordless Drill = 99.00', 'Bit Set = 14.97'],
  ],
  [
    'a furniture slip with the article number above each name',
    `
WOHNHAUS NORD
Artikel 30263844
REGAL BIRKE 80X202         69,00 A
Artikel 50171234
TISCHLEUCHTE
   2 *      12,99          25,98 A
Summe EUR                  94,98
Datum 03.05.25  Uhrzeit 15:42  Kasse 12`,
    ['Regal Birke 80X202 = 69.00', 'Tischleuchte = 25.98'],
  ],
  [
    'a slip with the barcode beside the price and the name below',
    `
BAUMARKT AM RING
Kasse 4   21.09.2024 10:55
4006825612345   1 ST       79,95 A
Akku-Heckenschere
4008496812340   2 ST        7,98 A
Gartenhandschuhe
SUMME EUR                  87,93`,
    ['Akku-Heckenschere = 79.95', 'Gartenhandschuhe = 7.98'],
  ],
  [
    'a slip with an eco fee under an appliance',
    `
ELECTRO RIVAGE
Caisse 2   07/12/2024 16:05
1 ASPIRATEUR BALAI         199,99 €
  dont eco-participation     1,20 €
  Garantie jusqu'au 07/12/2026
1 FILTRE LAVABLE            14,99 €
TOTAL TTC                  214,98 €`,
    ['Aspirateur Balai = 199.99', 'Filtre Lavable = 14.99'],
  ],
  [
    'a sports slip with a size and a tag number under each item',
    `
SPORT CIME
Caisse 7   15/03/2025 11:48
CHAUSSURES RANDONNEE        59,00 €
Taille 42
RFID: 3608419912345
GOURDE ISOTHERME            12,00 €
RFID: 3608419954321
TOTAL                       71,00 €`,
    ['Chaussures Randonnee = 59.00', 'Gourde Isotherme = 12.00'],
  ],
  [
    'a warehouse slip with a flag before the article number',
    `
BULK BARN WHOLESALE
Member 111800012345
E 1204135 ALMOND BUTTER      8.99 N
  1665423 STAND MIXER      279.99 A
0000331122 /1665423         40.00-A
SUBTOTAL                   248.98
TAX                         19.80
TOTAL                      268.78
01/18/2025 13:07`,
    ['Almond Butter = 8.99', 'Stand Mixer = 279.99'],
  ],
  [
    'a slip with the opening hours above a name that follows its price',
    `
GREEN LANE MART
SHOPPING HOURS
MON-SAT: 09:00 - 20:00
1X 000007112233        18.00
OLIVE OIL TIN
TOTAL                  18.00
CASH                   20.00
CHANGE                  2.00`,
    ['Olive Oil Tin = 18.00'],
  ],
  [
    'a clothes slip with the store number above a name that stands over its price',
    `
Linden Outlet
Store 318     Reg# 12     Tran# 4471
WOOL BLEND COAT
429500011122             89.97
Compare At 189.00
SUBTOTAL                 89.97
SALES TAX                 6.30
TOTAL                    96.27
02/22/2025 3:41 PM`,
    ['Wool Blend Coat = 89.97'],
  ],
  [
    "an electronics slip with the maker's name on a line of its own",
    `
TECHNIK FORUM
Es bediente Sie Frau Roth
2711045 NORDTON
Soundbar SB 300            179,00 b
Seriennr.: NT30088412
1409822 HAMAK
Optisches Kabel              9,99 b
Total EUR                  188,99
17.01.2025 17:26`,
    ['Soundbar SB 300 = 179.00', 'Optisches Kabel = 9.99'],
  ],
];
