import type { Sample } from './read';

export const ENGLISH: Sample[] = [
  [
    'a British supermarket with savings',
    `
Sainsbury's
Good food for all of us
Holborn Circus
0113 496 0000
www.sainsburys.co.uk
Vat Number : 000 1112 22
COLGATE TOTAL 125ML      £4.50
CHICKEN BREAST           £6.25
Nectar Price Saving     -£1.25
CHOC BAR                 £0.85
3 BALANCE DUE           £10.35
Visa Debit              £10.35
CHANGE                   £0.00
PREVIOUS POINTS BALANCE   2210
YOUR POINTS ARE WORTH   £11.10
#4471 18:02:44 05MAR2026`,
    {
      merchant: "Sainsbury's",
      product: 'Chicken Breast',
      amount: '10.35',
      currency: 'GBP',
      date: '2026-03-05',
    },
  ],
  [
    'an American superstore whose survey comes first',
    `
Give us feedback @ survey.walmart.com
Thank you! ID #:7QK2ZZ1ABCD
Walmart
Save money. Live better.
612-555-0100 Mgr:DANA
1200 PRAIRIE DR
EDEN PRAIRIE MN 55344
ST# 01855 OP# 009044 TE# 44 TR# 01234
BLENDER 700W 004009400001    39.88 X
BANANAS      000000004011 KF  1.52 N
  2.62 lb @ 1 lb /0.58
          SUBTOTAL           41.40
  TAX 1   7.525 %             3.00
             TOTAL           44.40
       DEBIT TEND            64.40
       CASH BACK             20.00
  TOTAL PURCHASE             64.40
        CHANGE DUE           20.00
02/03/26   14:22:07`,
    {
      merchant: 'Walmart',
      product: 'Blender 700W',
      amount: '44.40',
      currency: 'USD',
      date: '2026-02-03',
      phone: '612-555-0100',
    },
  ],
  [
    'a hardware shop with a returns table',
    `
THE HOME DEPOT
How doers get more done.
88 MILL ROAD
DAYTON, OH 45402 (937)555-0111
3801 00052 44120   04/05/26 09:41 AM
885911000001 20V DRILL KIT <A>   129.00
045242000002 BIT SET <A>
  2@12.97                         25.94
          SUBTOTAL               154.94
          SALES TAX               11.62
          TOTAL                 $166.56
XXXXXXXXXXXX1881 VISA            166.56
RETURN POLICY DEFINITIONS
POLICY ID  DAYS  POLICY EXPIRES ON
A   1       90     07/04/2026
ENTER FOR A CHANCE TO WIN $5,000`,
    { merchant: 'The Home Depot', product: '20V Drill Kit', amount: '166.56', date: '2026-04-05' },
  ],
  [
    'a diner with suggested tips',
    `
Rosie's Diner
410 Harbor Blvd
Monterey, CA 93940
Server: Kim       Check #2281
Table 4           6/7/26 1:05 PM
2 Club Sandwich          29.00
1 Iced Tea                3.50
Subtotal                 32.50
Tax                       3.01
Total                    35.51
Suggested gratuity
18%  Tip 5.85   Total 41.36
20%  Tip 6.50   Total 42.01
Powered by Toast`,
    {
      merchant: "Rosie's Diner",
      product: 'Club Sandwich',
      amount: '35.51',
      date: '2026-06-07',
      orderNumber: '2281',
    },
  ],
  [
    'a pub with a service charge',
    `
THE CROWN & ANCHOR
22 Quay Street, Bristol BS1 4DB
Tel 0117 496 0100
Tbl 9  Chk 1180  Gst 2
12 Apr'26 19:48
2 Fish & Chips           33.00
1 Pale Ale                5.80
Subtotal                 38.80
12.5% Service             4.85
Total Due                43.65
VAT 20% included          6.47`,
    {
      merchant: 'The Crown & Anchor',
      product: 'Fish & Chips',
      amount: '43.65',
      currency: 'GBP',
      date: '2026-04-12',
      address: '22 Quay Street, Bristol BS1 4DB',
    },
  ],
  [
    'an electrical shop that offers cover',
    `
Currys
Unit 4 Riverside Retail Park
Norwich NR1 1WR
Receipt No: 2291 044 118823
Date 01/02/2026 Time 13:10
330412 VISTRA 14" LAPTOP       £499.00
Includes 1 year manufacturer guarantee
118820 LAPTOP SLEEVE            £19.99
Total to pay                   £518.99
Mastercard                     £518.99
Ask about our 3 year extended warranty
Unopened items can be returned
within 30 days.`,
    {
      merchant: 'Currys',
      product: 'Vistra 14" Laptop',
      amount: '518.99',
      date: '2026-02-01',
      warrantyMonths: 12,
      returnDays: 30,
    },
  ],
  [
    'a Canadian slip with rounded cash',
    `
Maple Leaf Books
90 Queen St W
Toronto, ON M5H 2N2
Trans 55120   Jan 9, 2026 4:15 PM
Atlas of Birds          42.00
Bookmark                 2.99
Subtotal                44.99
HST 13%                  5.85
Total                  $50.84
Cash                    60.00
Change                   9.15`,
    {
      merchant: 'Maple Leaf Books',
      product: 'Atlas of Birds',
      amount: '50.84',
      currency: 'CAD',
      date: '2026-01-09',
    },
  ],
  [
    'a warehouse club',
    `
COSTCO WHOLESALE
Tigard #111
Member 111222333444
E 1234567 ORG EGGS        8.99
  9876543 AIR FRYER      79.99 A
  0000312 /9876543       15.00-A
SUBTOTAL                 73.98
TAX                       5.20
**** TOTAL               79.18
AMOUNT: $79.18
TOTAL NUMBER OF ITEMS SOLD = 2
INSTANT SAVINGS        $ 15.00
11/28/2025 10:02 111 8 45 12`,
    { product: 'Air Fryer', amount: '79.18', currency: 'USD', date: '2025-11-28' },
  ],
  [
    'a mailed receipt for a subscription',
    `
Receipt
Invoice number   8F2A11C0-0007
Receipt number   2210-4471
Date paid        March 1, 2026

Notewell Labs, Inc.                                       Bill to
500 Market Street                                         Sam Sample
San Francisco, California 94105                           14 Sample Close
United States                                             Reading RG1 9ZZ
support@notewell.example                                  sam@inbox.example

$96.00 paid on March 1, 2026
Description                                   Qty      Unit price        Amount
Notewell Pro (yearly)                         1        $96.00            $96.00
Mar 1, 2026 - Mar 1, 2027
                                              Subtotal                   $96.00
                                              Total                      $96.00
                                              Amount paid                $96.00`,
    {
      merchant: 'Notewell Labs',
      product: 'Notewell Pro (yearly)',
      amount: '96.00',
      currency: 'USD',
      date: '2026-03-01',
      orderNumber: '8F2A11C0-0007',
      email: 'support@notewell.example',
      address: '500 Market Street, San Francisco, California 94105',
    },
  ],
  [
    'an order screen with prices under the names',
    `
9:41
< Orders
Thanks for your order, Sam!
Order number
W0048812231
Ordered on 14 May 2026
Trailblazer 40L Backpack
Colour: Slate
Qty 1
£89.00
Water bottle
Qty 2
£24.00
Subtotal          £113.00
Delivery             FREE
Order total       £113.00
Lifetime repairs and a five-year warranty
Free returns for 60 days
Need help? help@peakandpine.example`,
    {
      merchant: 'Peakandpine',
      product: 'Trailblazer 40L Backpack',
      amount: '113.00',
      date: '2026-05-14',
      orderNumber: 'W0048812231',
      warrantyMonths: 60,
      returnDays: 60,
    },
  ],
  [
    'a coffee shop without a total line',
    `
Bean There
VAT No 000 1112 22
Flat white        3.40
Brownie           2.95
Contactless       6.35
21/05/2026 08:14`,
    { merchant: 'Bean There', product: 'Flat white', amount: '6.35', currency: 'GBP', date: '2026-05-21' },
  ],
  [
    'a chemist whose labels slipped a row',
    `
Boots UK Limited
YORK - 1182
03/01/2026 12:30
Electric Toothbrush    45.00
Plasters                2.10
TOTAL TO PAY
                      £47.10
CASH
                      £50.00
CHANGE
                       £2.90
Advantage Card points value £62.40`,
    { merchant: 'Boots', product: 'Electric Toothbrush', amount: '47.10', date: '2026-01-03' },
  ],
];
