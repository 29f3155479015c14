import type { ItemSample } from './ItemSample';

export const MORE_SHOPS: ItemSample[] = [
  [
    'a computer shop mail with the count before the name',
    `
Order Summary
Order #: 448120977
Sold and Shipped by Circuitbay

1 x ( $189.99 ) Norvik 2TB NVMe Internal Solid State Drive          $189.99
Item #: N82E16820147
Standard Return Policy
2 x ( $12.49 ) Thermal Paste 4 g                                     $24.98
Item #: N82E16835186
Standard Return Policy
DISCOUNT FOR PROMO CODE: SSD10                                      -$19.00
Subtotal        $195.97
Tax              $15.68
Grand Total     $211.65`,
    ['Norvik 2TB NVMe Internal Solid State Drive = 189.99', 'Thermal Paste 4 g = 24.98'],
  ],
  [
    'a maker mail with the price, count and sum each on a line',
    `
Items to be Shipped
Delivers: Mar 18 - Mar 20 via Standard

Slate Tablet 11-inch Wi-Fi 256GB
$599.00
Qty 1
$599.00

Folio Cover
$79.00
Qty 2
$158.00

Subtotal          $757.00
Free Shipping       $0.00
Order Total       $757.00`,
    ['Slate Tablet 11-inch Wi-Fi 256GB = 599.00', 'Folio Cover = 158.00'],
  ],
  [
    'a page with labelled prices under each name',
    `
Order placed 8 January 2026

Halden 3 Seater Fabric Sofa
Product code: 8841207
Unit price: £449.00
Quantity: 1
Item total: £449.00

Halden Footstool
Product code: 8841311
Unit price: £89.00
Quantity: 2
Item total: £178.00

Delivery: £14.95
Order total: £641.95`,
    ['Halden 3 Seater Fabric Sofa = 449.00', 'Halden Footstool = 178.00'],
  ],
  [
    'a supplier with a specification under each name',
    `
Line   Product                                          Ordered   Ships    Price     Total
1      91290A115   Alloy Steel Socket Head Screw,       2         today    9.87      19.74
                   M3 x 0.5 mm Thread, 10 mm Long       Packs              Per Pack
2      6655K13     Thrust Ball Bearing for 8 mm         4         today    3.10      12.40
                   Shaft Diameter                       Each               Each
                                                        Merchandise                  32.14
                                                        Shipping                      8.12
                                                        Total                       $40.26`,
    [
      'Alloy Steel Socket Head Screw, M3 x 0.5 mm Thread, 10 mm Long = 19.74',
      'Thrust Ball Bearing for 8 mm Shaft Diameter = 12.40',
    ],
  ],
  [
    'a craft marketplace with options and a shop above the item',
    `
Your order from WrenAndWillow
Order number 3120558841

   Personalised Walnut Chopping Board
   Size: Large
   Personalisation: The Harts
   Transaction ID: 3844120977
   Quantity: 1
   Price: £42.00

Item total:       £42.00
Delivery:          £3.95
Order total:      £45.95`,
    ['Personalised Walnut Chopping Board = 42.00'],
  ],
  [
    'a fashion page with the brand on a line of its own',
    `
Deine Artikel

   Nordwind
   Regenjacke - dark blue            79,95 €
   Größe: L

   Feldmann
   Sneaker low - white               64,95 €
   Größe: 43

Gesamtsumme                         144,90 €`,
    ['Regenjacke - dark blue = 79.95', 'Sneaker low - white = 64.95'],
  ],
  [
    'a plain mail with a block of labels for each item',
    `
Ihre Bestellung im Überblick:

Artikelnummer: 552019
Bezeichnung: Oberfräse RT 700
Menge: 1
Einzelpreis: 139,00 EUR
Gesamtpreis: 139,00 EUR

Artikelnummer: 552877
Bezeichnung: Fräsersatz 12-teilig
Menge: 1
Einzelpreis: 159,00 EUR
Gesamtpreis: 159,00 EUR

Versandkosten: 4,95 EUR
Rechnungsbetrag: 302,95 EUR`,
    ['Oberfräse RT 700 = 139.00', 'Fräsersatz 12-teilig = 159.00'],
  ],
  [
    'a mail that names its item only in the subject',
    `
Subject: Your order of "Glasswing Desk Lamp" has been dispatched
Hello Noor,
We thought you would like to know that your parcel is on the way.
Order #202-4471920-1188
Order Total: £31.99`,
    ['Glasswing Desk Lamp'],
  ],
  [
    'a table with the tax rate last and a head over two lines',
    `
Item                         Unit price      Qty     Net amount     Tax rate
                             (excl. VAT)                            %
Laser Level Kit              15.00           1       15.00          20.00
Spirit Level 60 cm            6.00           2       12.00          20.00
                                             Net total              27.00
                                             VAT                     5.40
                                             Total                  32.40`,
    ['Laser Level Kit = 15.00', 'Spirit Level 60 cm = 12.00'],
  ],
  [
    'a page with the sale price before the struck one',
    `
Purchase history
Delivered on Feb 3
   Countertop Ice Maker              $79.00  $129.00
   Qty 1
   Dish Rack                         $89.00
   Qty 1
Subtotal                            $168.00
Total                               $168.00`,
    ['Countertop Ice Maker = 79.00', 'Dish Rack = 89.00'],
  ],
  [
    'a table whose goods sound like charges and sums',
    `
Product                          Qty     Total
USB 4 Port Hub                   1       $24.00
SD Card 128 GB                   1       $31.00
Total Body Resistance Band       1       $45.00
Shipping Scale 50 lb             1       $52.00
Subtotal                                $152.00
Shipping                                  $6.00
Total                                   $158.00`,
    [
      'USB 4 Port Hub = 24.00',
      'SD Card 128 GB = 31.00',
      'Total Body Resistance Band = 45.00',
      'Shipping Scale 50 lb = 52.00',
    ],
  ],
  [
    'a store invoice with a free gift and a protection plan',
    `
Qty Ord   Qty Ship   Item Description                     SKU#/MFR#      Item Price   Amount
1         1          ORBIS 24-70MM F/2.8 LENS             OR2470         $1,099.00    $1,099.00
                     Serial #: 7741200985                 (2470-28)
1         1          ORBIS LENS CLOTH                     ORLC           $0.00        $0.00
1         1          3 YEAR DROPS & SPILLS PLAN           PL3Y           $129.99      $129.99
Payment Type   Card Number        Amount            Sub-Total:       $1,228.99
Visa           ****4410           $1,228.99         Total Order:     $1,228.99`,
    ['Orbis 24-70MM F/2.8 Lens = 1099.00', '3 Year Drops & Spills Plan = 129.99'],
  ],
  [
    'a mail with a table that has no head for its names',
    `
Merci pour votre commande
                                         Qté      Prix
Enceinte portable Galet                  1        59,00 €
Bleu lagon
Câble tressé                             2        19,80 €
Blanc
Mode de livraison : Lettre suivie                  3,50 €
Moyen de paiement : Carte                         82,30 €
Total                                             82,30 €`,
    ['Enceinte portable Galet = 59.00', 'Câble tressé = 19.80'],
  ],
  [
    'a shop page with whole prices and a rating',
    `
Order #A7712
Items (2)
   Birch Plywood Stool
   4.6 out of 5 stars
   $120
   Cork Coasters
   4.9 out of 5 stars
   $14
Items (2)        $134
Shipping         $10
Total            $144`,
    ['Birch Plywood Stool = 120.00', 'Cork Coasters = 14.00'],
  ],
  [
    'a mail with a discount under its item and instalments',
    `
Bestellung 77120
Kaffeevollautomat Crema 5           1 Stück      499,00 €
Rabatt Frühjahr                                  -100,00 €
Milchkanne                          1 Stück       19,00 €
Gesamtsumme                                      418,00 €
Oder in 12 Raten zu je 36,90 €
Gesamtkreditbetrag                               442,80 €`,
    ['Kaffeevollautomat Crema 5 = 499.00', 'Milchkanne = 19.00'],
  ],
  [
    'a shop system table with part numbers in brackets',
    `
Product                                      Quantity     Price
Dual Motor Driver Carrier (#DRV-8833)        3            $20.85
Micro Metal Gearmotor (#MG-100)              2            $35.90
Gear Ratio: 100:1
Subtotal:                                                 $56.75
Shipping:                                    $4.95 via First Class
Payment method:                                           PayPal
Total:                                                    $61.70`,
    ['Dual Motor Driver Carrier = 20.85', 'Micro Metal Gearmotor = 35.90'],
  ],
  [
    'a table with the line total under the unit price',
    `
Description                        Qty      Price
Gaming Mouse Vexa                  2        $39.00
SKU 88120                                   $78.00
Mechanical Keyboard                1        $69.00
SKU 88377                                   $69.00
Total                                      $147.00`,
    ['Gaming Mouse Vexa = 78.00', 'Mechanical Keyboard = 69.00'],
  ],
  [
    'a list price beside the count, and instalments under the total',
    `
Bestellt am: 11.01.2026
Akkusauger Wirbel 7
Artikel-Nr. 55440000
Anzahl: 1          UVP 399,00 €     279,99 €
Gesamtbetrag       279,99 €
oder 12 Raten à 25,43 €`,
    ['Akkusauger Wirbel 7 = 279.99'],
  ],
  [
    'a breakdown of the price under the name',
    `
Order Number: BX01-807000
Total: $161.24
Picked up on Jan 31, 2026
Sonara - Wireless Headphones - Black
Model: SN720/B   SKU: 6500162   Quantity: 1
Item Total: $161.24
Product Price: $149.99
Sales Tax, Fees & Surcharges: $11.25`,
    ['Sonara - Wireless Headphones - Black'],
  ],
];
