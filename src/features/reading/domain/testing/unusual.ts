import type { Sample } from './read';

/** Layouts that put a field where it is not expected. */
export const UNUSUAL: Sample[] = [
  [
    'a hotel bill with the guest’s firm on the left',
    `
                                                                Hotel Seeblick Betriebs GmbH
                                                                Uferweg 1
Muster Consulting AG                                            88131 Lindau
Herrn Peter Probe
Postfach 12
70173 Stuttgart
                                                     Rechnungsnr.     : 77120
Gastname: Peter Probe                                Zimmer           : 214
                                                     Anreise          : 10.03.26
                                                     Abreise          : 12.03.26
Lindau, 12.03.26
Datum       Beschreibung                                  Belastung       Zahlung
10.03.26    Übernachtung                                     119,00
11.03.26    Übernachtung                                     119,00
11.03.26    Frühstück                                         18,00
12.03.26    Mastercard                                                     256,00
                                      Total                  256,00        256,00
                                      Saldo                    0,00 EUR
MwSt 7%    222,43    15,57    238,00
MwSt 19%    15,13     2,87     18,00`,
    {
      merchant: 'Hotel Seeblick Betriebs',
      amount: '256.00',
      date: '2026-03-12',
      product: 'Übernachtung',
      address: 'Uferweg 1, 88131 Lindau',
      orderNumber: '77120',
    },
  ],
  [
    'a phone bill with net and gross columns',
    `
Votre facture mobile                                                  n° de client : 0012345678
                                                                      date de facture : 06/02/26
M JEAN EXEMPLE                                                        n° de facture : 04C123B456 26B7- 1A02
12 RUE DES ESSAIS
44100 NANTES
total du montant prélevé                                       41,99 €
au 20.02.2026
                                                     € HT          € TTC
vos abonnements, forfaits et options                 33,33         39,99
vos consommations                                     1,67          2,00
total auprès d'Orange                                35,00         41,99
Orange SA au capital de 10 640 226 396 € - 111 quai du Président Roosevelt 92130 Issy-les-Moulineaux - 000 129 866 RCS Nanterre`,
    {
      merchant: 'Orange',
      amount: '41.99',
      date: '2026-02-06',
      address: '111 quai du Président Roosevelt, 92130 Issy-les-Moulineaux',
    },
  ],
  [
    'a train ticket that names its seller last',
    `
Online-Ticket
ICE Fahrkarte
Gültigkeit: 14.05.2026 - 15.05.2026
Flexpreis (Einfache Fahrt)
Zahlungspositionen und Preis
Positionen              Preis     MwSt (D) 19%    MwSt (D) 7%
ICE Fahrkarte    1     89,90€                     5,88€
Reservierungen   1      4,90€                     0,32€
Summe                  94,80€                     6,20€
Kreditkartenzahlung
Betrag 94,80€      VU-Nr 4556695619     Transaktions-Nr 123456
Datum 02.05.2026   Gen-Nr 778899
Ihre Kreditkarte wurde mit dem oben genannten Betrag belastet. Die Buchung Ihres Online-Tickets erfolgte am 02.05.2026.
DB Fernverkehr AG/DB Regio AG, Stephensonstr. 1, 60326 Frankfurt, Steuernummer: 29/001/60002.
Auftragsnummer: QX7K2M`,
    {
      merchant: 'DB Fernverkehr',
      amount: '94.80',
      date: '2026-05-02',
      product: 'ICE Fahrkarte',
      orderNumber: 'QX7K2M',
    },
  ],
  [
    'a café slip with specks above the logo',
    `
ee ~ .
Wir sagen Danke
CAFE LUISE
am Stadtpark
Parkstr. 3 * 22303 Hamburg
Cappuccino  2 x 3,80   7,60
Torte                  4,90
Zw-Summe              12,50
Bar                   12,50
darin 19% USt          2,00
#0042  13:02  01-02-2026`,
    { merchant: 'Cafe Luise', amount: '12.50', date: '2026-02-01', product: 'Cappuccino' },
  ],
  [
    'a slip whose logo is a picture',
    `
Minneapolis - 612-555-0190
900 Nicollet Mall
Minneapolis, Minnesota 55403-2530
03/04/2026 06:12 PM
GROCERY
212080001 GG MILK     NF  $3.49
HOME
072040002 LAMP        T  $25.00
Regular Price $30.00
SUBTOTAL  $28.49
T = MN TAX 9.02500 on $25.00  $2.26
TOTAL  $30.75
*1881 VISA CHARGE $30.75
Your Target Circle earnings are in!
REC#2-6063-1375-0171-1234-5
informtarget.com`,
    { merchant: 'Target', amount: '30.75', date: '2026-03-04', product: 'Lamp' },
  ],
  [
    'a slip that counts its articles before the total',
    `
MONOPRIX
PARIS CONVENTION
OUVERT DE 9H A 22H
1 X  YAOURT NATURE       1,95€
2 X  BIERE BLONDE 1,80€  3,60€
TOTAL HORS AVANTAGES     5,55€
NOMBRE D'ARTICLES 3
MES REMISES              0,90€
RESTE A PAYER            4,65€
PAIEMENT
CB EMV                   4,65€
TVA%  TVA  HT   TTC
5,5   0,10 1,85 1,95
20    0,45 2,25 2,70
12/05/26 19:02 1234 5 678`,
    { merchant: 'Monoprix', amount: '4.65', product: 'Biere Blonde' },
  ],
  [
    'a slip with no total line',
    `
TABAC PRESSE DU CENTRE
M. ET MME DURAND
3 PLACE DE LA MAIRIE
19100 BRIVE
LE 05-06-2026 A 08:15
PRESSE         2.20
TIMBRES       16.68
2 ART
ESPECES       18.88`,
    { merchant: 'Tabac Presse du Centre', amount: '18.88', date: '2026-06-05' },
  ],
  [
    'a slip of a simple cash register',
    `
IHRE QUITTUNG
VIELEN DANK
Asia Imbiss Saigon
REG 12-03-2026 12:31
C01        000045
1 SPEISEN       €8,50
1 GETRAENKE     €2,50
UMSATZ 19%     €11,00
MWST 19%        €1,76
TL             €11,00
BAR            €20,00
RG              €9,00`,
    { merchant: 'Asia Imbiss Saigon', amount: '11.00', date: '2026-03-12' },
  ],
  [
    'a slip with a return date',
    `
Apple Regent Street
235 Regent Street
London W1B 2EL
regentstreet@apple.com
14 February 2026 14:02
Sam Sample
sam@inbox.example
AirPods Pro (2nd generation)            £ 229.00
Part Number: MTJV3ZM/A
Serial Number: H1234567
Return Date: 28 Feb, 2026
For Support, Visit: www.apple.com/uk/support
Sub-Total     £ 190.83
VAT            £ 38.17
Total         £ 229.00
Amount Paid Via Visa (Contactless) £ 229.00`,
    {
      merchant: 'Apple',
      amount: '229.00',
      date: '2026-02-14',
      returnDays: 14,
      email: 'regentstreet@apple.com',
      product: 'AirPods Pro (2nd generation)',
    },
  ],
  [
    'a freelancer’s letter',
    `
Max Muster – Fotografie – Lindenweg 3 – 50667 Köln

Beispiel Verlag GmbH
Frau Erika Probe
Ringstraße 8
10115 Berlin
                                                                         Köln, den 3.2.2026
Rechnung Nr. 12/2026
Sehr geehrte Frau Probe,
für meine Leistungen am 20.01.2026 berechne ich:
Porträtshooting, halber Tag                                                 450,00 €
Fahrtkosten                                                                  30,00 €
Rechnungsbetrag                                                             480,00 €
Gemäß § 19 UStG wird keine Umsatzsteuer berechnet.
Telefon 0221 000 123    max@muster-foto.example`,
    {
      merchant: 'Max Muster',
      amount: '480.00',
      date: '2026-02-03',
      address: 'Lindenweg 3, 50667 Köln',
      orderNumber: '12/2026',
    },
  ],
  [
    'an invoice with From and To side by side',
    `
Invoice                                                              Invoice no: 2026-17
From                                         To                      Date: 2026-01-09
Pixel Studio                                 Acme Holdings Ltd
4 Canal Street                               1 King Road
Manchester M1 3HE                            Leeds LS1 2HL
Item                                    Hours      Rate        Amount
Logo design                               10       60.00       600.00
                                                   Total GBP   600.00`,
    { merchant: 'Pixel Studio', amount: '600.00', address: '4 Canal Street, Manchester M1 3HE' },
  ],
  [
    'an invoice to a firm, with the seller in the footer',
    `
Nordlicht Handel GmbH                                             Rechnung
z. Hd. Einkauf                                                    Nummer: 5512
Hafenstraße 2                                                     Datum: 09.04.2026
24103 Kiel
Pos  Artikel                           Menge     Preis        Gesamt
1    Bürostuhl Ergo                    2         200,00       400,00
                                       Nettobetrag            400,00
                                       USt 19 %                76,00
                                       Bruttobetrag           476,00
Büroplan KG             Telefon: 040 000 111        Hamburger Sparkasse
Alsterweg 7             www.bueroplan.example       IBAN DE00 1234 5678 0000 4711 00
20095 Hamburg           USt-IdNr. DE000111222`,
    { merchant: 'Büroplan', amount: '476.00', orderNumber: '5512', website: 'www.bueroplan.example' },
  ],
  [
    'a Swiss slip with a column of savings',
    `
MIGROS
Genossenschaft Migros Zürich
M Limmatplatz
Artikelbezeichnung Menge Preis Gespart Total #
Bio Eier           1   5.95          5.95 1
Raclette           2   7.50   3.00  12.00 1
Total CHF                           17.95
Sie sparen total                     3.00
Bar CHF                             20.00
Zurück CHF                          -2.05
Filiale Bedien. KNr. Bon Datum Zeit
0150 0012 003 0451 21.03.2026 10:11`,
    { merchant: 'Migros', amount: '17.95', currency: 'CHF', product: 'Raclette' },
  ],
  [
    'a slip whose head is cut off',
    `
Scheuermilch          1,29 A
Toilettenpapier       4,49 A
Summe                 5,78
EC-Cash               5,78
07.04.2026 12:00
Vielen Dank für Ihren Einkauf
Ihr PENNY-Team`,
    { merchant: 'Penny', amount: '5.78' },
  ],
];
