import type { Sample } from './read';

export const TILLS: Sample[] = [
  [
    'a slip whose logo is lost but whose loyalty card is named',
    `
Kingsway Extra
Any questions please visit
VAT Number: GB 000 1112 22
Kettle 1.7L            £18.00
TOTAL:                 £18.00
Card                   £18.00
Clubcard points earned:    18
12/05/2026 17:40`,
    { merchant: 'Tesco', date: '2026-05-12', amount: '18.00', currency: 'GBP' },
  ],
  [
    'a slip that opens with a survey',
    `
Tell us how we did
Win a gift card
Hollis Hardware
220 Main St
Keene, NH 03431
(603) 555-0142
Claw Hammer         14.99
TOTAL               14.99
04/07/26 10:12 AM
Thank you for shopping at Hollis Hardware`,
    { merchant: 'Hollis Hardware', date: '2026-04-07', amount: '14.99', currency: 'USD' },
  ],
  [
    'a slip whose weekday settles the order of its date',
    `
Corner Kiosk
Tue 03/02/2026 10:15
Umbrella       9.00
Total          9.00`,
    { date: '2026-02-03' },
  ],
  [
    'a slip with a total for each tax rate',
    `
Fenwick Farm Shop
Oats                     12.00
Honey                    18.00
Total 0% goods           30.00
Candle                    6.00
Total 20% goods           6.00
Total 0% goods           30.00
Total to pay             36.00`,
    { amount: '36.00' },
  ],
  [
    'a slip whose cash payment is rounded',
    `
Quincaillerie Dewitte
Marteau                  12,49
Clous                     3,99
Total                    16,48
Arrondi                   0,02
Espèces                  20,00
Rendu                     3,50
A payer                  16,50`,
    { amount: '16.50' },
  ],
  [
    'a card slip with suggested tips',
    `
Blue Heron Cafe
Amount:              $24.00
Tip        18%      20%      22%
Total     28.32    28.80    29.28`,
    { amount: '24.00' },
  ],
  [
    'a Swiss slip with its total in euros first',
    `
Papeterie Imhof
Füllfeder              48.00
Tinte                   6.50
Total in EUR           58.30
Total CHF              54.50`,
    { amount: '54.50', currency: 'CHF' },
  ],
];
