import type { Sample } from './read';

export const MAILS: Sample[] = [
  [
    'a webmail print with the mailbox owner above the sender',
    `
14.05.26, 08:02      Gmail - Ihre Bestellung 55-20817
Gmail                Nora Quandt <nora.quandt@gmail.com>
Ihre Bestellung 55-20817
Lampenkontor <bestellung@lampenkontor.example>     9. Januar 2026 um 17:20
An: nora.quandt@gmail.com
Guten Tag Nora Quandt,
wir haben Ihre Bestellung erhalten.
Stehleuchte Arko            149,00 €
Versand                       5,95 €
Gesamtsumme                 154,95 €
https://mail.google.com/mail/u/0/?view=pt      1/1`,
    {
      merchant: 'Lampenkontor',
      date: '2026-01-09',
      amount: '154.95',
      email: 'bestellung@lampenkontor.example',
      website: undefined,
    },
  ],
  [
    'a mail forwarded from a work address',
    `
From: Priya Nandakumar <priya@harbourlegal.example>
Sent: 18 March 2026 09:40
To: Accounts <accounts@harbourlegal.example>
Subject: FW: Thanks for your order
Please reimburse this one.
Harbour Legal LLP
From: Deskwright <hello@deskwright.example>
Sent: 2 March 2026 14:12
To: Priya Nandakumar <priya@harbourlegal.example>
Subject: Thanks for your order
Hi Priya,
Good news, it is on its way
Monitor Arm Duo           £89.00
Total                     £89.00`,
    {
      merchant: 'Deskwright',
      date: '2026-03-02',
      amount: '89.00',
      currency: 'GBP',
      email: 'hello@deskwright.example',
    },
  ],
  [
    'a forwarded French mail whose date stands above its sender',
    `
De : Maëlle Roussin <maelle.roussin@orange.fr>
Date : 20 juin 2026 à 21:05
À : paul.roussin@free.fr
Objet : Tr : Votre commande est confirmée
-------- Message transféré --------
Sujet : Votre commande est confirmée
Date : 11 février 2026 à 10:31
De : Au Fil du Bois <commandes@aufildubois.example>
Bonjour Maëlle,
Établi pliant Robusta        119,90 €
Total TTC                    119,90 €
L'équipe Au Fil du Bois`,
    {
      merchant: 'Au Fil du Bois',
      date: '2026-02-11',
      amount: '119.90',
      email: 'commandes@aufildubois.example',
    },
  ],
  [
    'a mail app with a status bar and no address',
    `
9:41                     5G 84%
Your order has been placed     Inbox
Pinecrest Outfitters       Apr 3, 2026
to me
Get ready for the trail
Order #PO-771204
Down Jacket Alder          $189.00
Shipping                     $0.00
Sales tax                   $15.12
Order total                $204.12`,
    { merchant: 'Pinecrest Outfitters', date: '2026-04-03', amount: '204.12', currency: 'USD' },
  ],
  [
    'a mail sent through a mailing service',
    `
Von: Teekontor Ahlers <no-reply@mailjet.com>
Datum: 7. März 2026 um 12:14
An: jost@posteo.de
Betreff: Bestellbestätigung
Im Browser ansehen
Schön, dass du da bist
Teekanne Gusseisen 1,2 l      44,90 €
Gesamtbetrag                  44,90 €`,
    { merchant: 'Teekontor Ahlers', date: '2026-03-07', amount: '44.90' },
  ],
  [
    'a sender with its department in its name',
    `
From: Brightmoor Customer Service <care@e.brightmoor.example>
Date: Tue, 12 May 2026 08:15
To: Alan Petrie <apetrie@outlook.com>
Subject: We've got your order
NEW IN      WOMEN      MEN      SALE
Great choice, Alan
Estimated delivery: 15 May 2026
Linen Shirt Cove         £42.00
Total                    £42.00
© 2026 Brightmoor Ltd. All rights reserved.`,
    { merchant: 'Brightmoor', date: '2026-05-12', amount: '42.00' },
  ],
  [
    'a mail body that is signed by its team alone',
    `
Vielen Dank für deine Bestellung!
Hallo Mats,
deine Bestellung vom 21.04.2026 ist eingegangen.
Bestellnummer: 40018832
Fahrradhelm Vento          69,95 €
Gesamtsumme                69,95 €
Lieferadresse
Mats Ohlendorf
Birkenstieg 4
22397 Hamburg
Dein Radwerkstatt Nord Team`,
    { merchant: 'Radwerkstatt Nord', date: '2026-04-21', amount: '69.95', address: undefined },
  ],
  [
    'a mail body whose shop is in the copyright line',
    `
It's on the way
Arriving Thursday, June 11, 2026
Order placed June 4, 2026
Order # 88120457
Ship to
Dana Whitlock
418 Juniper Ct
Boise, ID 83702
Stand Mixer Forte 5 qt       $279.99
Tax                           $16.80
Total                        $296.79
Privacy Policy     Unsubscribe
© 2026 Copperline Kitchen, Inc.`,
    {
      merchant: 'Copperline Kitchen',
      date: '2026-06-04',
      amount: '296.79',
      currency: 'USD',
      address: undefined,
    },
  ],
  [
    'a French confirmation that names the shop in its thanks',
    `
Voir la version en ligne
C'est confirmé
Merci pour votre commande sur Jardin Malin !
Commande n° 7741209 passée le 15/04/2026
Livraison prévue le 18/04/2026
Tondeuse Verdi 38          199,00 €
Frais de port                9,90 €
Total                      208,90 €
Adresse de livraison
Yann Le Floch
3 venelle du Port
29200 Brest`,
    { merchant: 'Jardin Malin', date: '2026-04-15', amount: '208.90', address: undefined },
  ],
  [
    'a payment receipt that names the shop as its seller',
    `
PayPal
Transaction date: 9 Feb 2026
Seller
Marram Ceramics
studio@marramceramics.example
Description       Unit price    Qty    Amount
Stoneware Vase     £38.00        1     £38.00
Total                                  £38.00
Copyright © 1999-2026 PayPal. All rights reserved.`,
    { merchant: 'Marram Ceramics', date: '2026-02-09', amount: '38.00' },
  ],
  [
    "a confirmation whose only mail address is the buyer's",
    `
Holzspiel Wendelin
Bestellung #1042
Bestelldatum: 02.02.2026
Eine Bestätigung wurde gesendet an
rike.baumann@gmx.de
Kugelbahn Buche         54,00 €
Gesamt                  54,00 €`,
    { merchant: 'Holzspiel Wendelin', date: '2026-02-02', amount: '54.00', email: undefined },
  ],
  [
    'a mail whose heading is a greeting to the buyer',
    `
Nordlys Audio <orders@nordlysaudio.example>      Mon, Jan 19, 2026 at 3:02 PM
To: Tomas Reyl <treyl@gmail.com>
ORDER NA20931
Thank You Tomas
Order summary
Bookshelf Speakers Fjell × 1      $349.00
Total                             $349.00 USD
You saved $50.00`,
    { merchant: 'Nordlys Audio', date: '2026-01-19', amount: '349.00', currency: 'USD' },
  ],
];
