import type { ItemSample } from './ItemSample';

export const GERMAN_PAGES: ItemSample[] = [
  [
    'a German marketplace page with recommendations',
    `
Bestelldetails
Bestellt am 4. Februar 2026   Bestellnr. 305-1180034-2291

Versandadresse      Zahlungsart         Bestellübersicht
Jonas Feld          Bankeinzug          Zwischensumme:            75,62 €
Ulmenweg 3                              Verpackung & Versand:      0,00 €
50667 Köln                              Summe ohne MwSt.:         75,62 €
                                        Anzurechnende MwSt.:      14,37 €
                                        Gesamtsumme:              89,99 €

Zugestellt: 6. Februar
Die Sendung wurde im Briefkasten hinterlegt.
      Klarton Funkkopfhörer mit Geräuschunterdrückung und       Lieferung verfolgen
      40 Stunden Laufzeit
      Verkauf durch: Klarton Audio
      Zeitraum für Rückgabe endete am 8. März 2026
      89,99 €
      Nochmals kaufen

Das könnte dir auch gefallen
Klarton Studio Max
249,00 €`,
    ['Klarton Funkkopfhörer mit Geräuschunterdrückung und 40 Stunden Laufzeit = 89.99'],
  ],
  [
    'a German fashion mail with sizes and a former price',
    `
Hallo Mira,
danke für deine Bestellung.
Bestellnummer 10455120983

Lieferung voraussichtlich Di., 12.05.2026

     Steppjacke mit Kapuze                   89,95 €
     Farbe: oliv                       statt 129,95 €
     Größe: 38
     Artikelnummer: NW121U0AB-M11

     Lederstiefelette                        99,95 €
     Farbe: schwarz
     Größe: 39

Zwischensumme                               189,90 €
Versand                                    kostenlos
Gesamtsumme inkl. MwSt.                     189,90 €`,
    ['Steppjacke mit Kapuze = 89.95', 'Lederstiefelette = 99.95'],
  ],
  [
    'a mail order with the price at the foot of each card',
    `
Deine Artikel

Waschtrockner Lavena WT 850
Artikel-Nr. 4471 9020
Anzahl: 1
lieferbar - in 2-3 Werktagen bei dir
                                  599,00 €

Antivibrationsmatte
Artikel-Nr. 1180 5532
Anzahl: 1
lieferbar - in 2-3 Werktagen bei dir
                                   19,99 €

Speditionsaufschlag                39,95 €
Gesamtbetrag                      658,94 €`,
    ['Waschtrockner Lavena WT 850 = 599.00', 'Antivibrationsmatte = 19.99'],
  ],
  [
    'a shipping notice without prices',
    `
Gute Nachrichten: Ihr Paket ist auf dem Weg.
Bestellnummer: 7741-2209

Ihre Artikel
Akku-Heckenschere Verdano 45
Menge: 1
Schutzbrille klar
Menge: 2

Sendung verfolgen`,
    ['Akku-Heckenschere Verdano 45', 'Schutzbrille klar'],
  ],
  [
    'a German table with names that wrap around the price',
    `
Rechnung 2026-4471
Pos.  Art.-Nr.   Bezeichnung                   Menge   Einzelpreis   Gesamt
1     88-1042    Höhenverstellbarer Schreib-   1       449,00 €      449,00 €
                 tisch Ergoline 160 x 80 cm
                 Seriennummer: EL16-004471
2     88-2210    Kabelwanne                    2        24,50 €       49,00 €
3     V-01       DHL Sperrgut                  1        29,00 €       29,00 €
                                               Gesamtbetrag          527,00 €`,
    ['Höhenverstellbarer Schreibtisch Ergoline 160 x 80 cm = 449.00', 'Kabelwanne = 49.00'],
  ],
  [
    'a table whose first line holds only numbers',
    `
Pos   Artikelnummer / Beschreibung       Menge    Preis     Betrag
10    HX-4410-B                          1        64,90     64,90
      Lötstation digital 60 W
      Zolltarifnummer: 85151900
20    ZK-0091                            3        32,00     96,00
      Multimeter Messfix 200
      Ursprungsland: CN
Warenwert                                                  160,90
Versandkosten                                                5,95
Rechnungsbetrag                                            166,85`,
    ['Lötstation digital 60 W = 64.90', 'Multimeter Messfix 200 = 96.00'],
  ],
  [
    'an order screen with a list price before the sale price',
    `
9:41
Meine Bestellung
Abholbereit seit 03.03.2026
   Tablet Novo 11 WLAN 128 GB
   UVP 399,00 €
   329,00 €
   Menge: 1

   Eingabestift
   49,00 €
   Menge: 1
Gesamtsumme            378,00 €`,
    ['Tablet Novo 11 WLAN 128 GB = 329.00', 'Eingabestift = 49.00'],
  ],
  [
    'a shop system mail with a tax line under each item',
    `
Informationen zu Ihrer Bestellung:
Artikel                             Anzahl    Stückpreis     Summe
Gusseisenpfanne 28 cm               1         69,90 €        69,90 €
Artikel-Nr.: SW10442
inkl. 19 % MwSt. 11,16 €
Messerblock Eiche                   1         119,00 €      119,00 €
Artikel-Nr.: SW10871
inkl. 19 % MwSt. 19,00 €

Versandkosten:                                                4,90 €
Gesamtkosten Netto:                                         162,86 €
Gesamtkosten:                                               193,80 €`,
    ['Gusseisenpfanne 28 cm = 69.90', 'Messerblock Eiche = 119.00'],
  ],
  [
    'a German mail with one item and only a total',
    `
Bestellbestätigung
Guten Tag Herr Aydin,
wir benachrichtigen Sie, sobald Ihr Artikel versandt wurde.

Zustellung:                   Die Bestellung geht an:
Freitag, 17. April            Kerem Aydin
                              Bremen

     Funkwetterstation mit Außensensor
     Menge: 1

Endbetrag:      EUR 34,99`,
    ['Funkwetterstation mit Außensensor'],
  ],
];
