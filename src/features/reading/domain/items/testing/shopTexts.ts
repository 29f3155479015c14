/** What a made-up web shop prints in one language. */
export interface ShopTexts {
  money(cents: number): string;
  /** Blocks that may stand above the items. */
  intros: string[];
  headings: string[];
  statuses: string[];
  heads: [name: string, quantity: string, price: string, sum: string];
  names: string[];
  /** Second lines that are no part of a name, and that only their place gives away. */
  subtitles: string[];
  details: string[];
  buttons: string[];
  shipping: string[];
  subtotal: string;
  totals: string[];
  adverts: string[];
  outros: string[];
}

const decimal = (cents: number): string => (cents / 100).toFixed(2);
const euros = (cents: number): string => `${decimal(cents).replace('.', ',')} €`;
const listed = (text: string): string[] => text.split(/\s*\|\s*/);

export const SHOP_TEXTS: ShopTexts[] = [
  {
    money: (cents) => `$${decimal(cents)}`,
    intros: [
      'Hi Morgan,\nThanks for shopping with us. We will write again when it ships.',
      'Order #48-20917\nPlaced on April 9, 2026',
      'Shipping address\nMorgan Ellery\n410 Juniper Street\nDayton, OH 45402',
      'Home    Deals    Gift Ideas    Help Center',
      'Spring event: patio sets from $499.00',
      'Harbor Goods Outlet',
    ],
    headings: listed('Your items | Order summary | Here is what is coming | In the box'),
    statuses: listed('Arriving Tuesday | Delivered April 12 | Standard parcel'),
    heads: ['Product', 'Qty', 'Price', 'Total'],
    names: listed(`Trail Running Shoes | Cast Iron Dutch Oven 5.5 Quart | Keyboard | Ceramic Table Lamp |
      Noise Cancelling Over-Ear Headphones Wireless Foldable Travel Case Included Deep Bass |
      USB-C Docking Station 11-in-1 Dual Monitor Adapter with Ethernet and Card Reader | RX-40 Router |
      Merino Crew Neck Sweater | Cordless Leaf Blower Kit with Battery and Charger | Color Laser Printer M255 |
      The Long Road North: A Novel | Stainless Steel Insulated Travel Mug Leakproof Lid Dishwasher Safe`),
    subtitles: listed('Midnight / Large | Hardcover | Forest Green | Ellery Home Collection | HG-44710-B'),
    details: listed(`Sold by: Harbor Goods | Color: Slate | Size: M | SKU: 7741-220 | Condition: New |
      Return window closes on May 12, 2026 | Item #: 5512093 | Gift message: none | Usually leaves within a day`),
    buttons: listed('Track package | Write a review | Return items | Get a gift receipt'),
    shipping: listed('Shipping | Shipping & Handling: | Priority Courier (2 days)'),
    subtotal: 'Subtotal',
    totals: listed('Total | Order Total: | Grand Total'),
    adverts: listed('You might also like | Recommended for you | Fresh this season'),
    outros: listed('Questions? Reply to this email. | Free returns on orders over $75.00 | Privacy Policy'),
  },
  {
    money: euros,
    intros: [
      'Hallo Frau Brandt,\nvielen Dank für Ihre Bestellung. Wir melden uns beim Versand.',
      'Bestellnummer: 48-20917\nBestelldatum: 09.04.2026',
      'Lieferadresse\nLena Brandt\nAmselweg 12\n04109 Leipzig',
      'Start    Angebote    Marken    Hilfe',
      'Frühjahrsaktion: Gartenmöbel ab 499,00 €',
      'Hafenkontor Versandhaus',
    ],
    headings: listed('Ihre Artikel | Bestellübersicht | Das kommt zu Ihnen | Im Paket'),
    statuses: listed('Zustellung Dienstag | Zugestellt am 12. April | Paket 1 von 1'),
    heads: ['Bezeichnung', 'Menge', 'Einzelpreis', 'Gesamt'],
    names: listed(`Laufschuhe Pfadfinder | Gusseisenbräter oval 31 cm | Tastatur | Tischleuchte Keramik |
      Kabellose Bügelkopfhörer mit Geräuschunterdrückung faltbar inklusive Reiseetui und Ladekabel |
      USB-C Dockingstation 11-in-1 für zwei Monitore mit Netzwerkanschluss und Kartenleser | Router RX-40 |
      Merinopullover Rundhals | Akku-Laubbläser Set mit Akku und Ladegerät | Farblaserdrucker M255 |
      Edelstahl Thermobecher Auslaufsicher Spülmaschinenfest Doppelwandig Isoliert Kaffeebecher`),
    subtitles: listed('Nachtblau / XL | Gebundene Ausgabe | Tannengrün | Kollektion Nordlicht | HK-44710-B'),
    details:
      listed(`Verkauf durch: Hafenkontor | Farbe: Schiefer | Größe: M | Art.-Nr.: 7741-220 | Zustand: Neu |
      Rückgabe bis 12.05.2026 | Lieferzeit: 2-3 Werktage | Gravur: keine | Versandfertig in einem Tag`),
    buttons: listed('Sendung verfolgen | Artikel bewerten | Artikel zurücksenden | Geschenkbeleg teilen'),
    shipping: listed('Versand | Versandkosten: | Kurierdienst (2 Tage)'),
    subtotal: 'Zwischensumme',
    totals: listed('Gesamtsumme | Gesamtbetrag: | Summe'),
    adverts: listed('Das könnte Ihnen auch gefallen | Unsere Empfehlungen | Neu eingetroffen'),
    outros: listed('Fragen? Antworten Sie auf diese Mail. | Versandkostenfrei ab 75,00 € | Impressum'),
  },
  {
    money: euros,
    intros: [
      'Bonjour Inès,\nMerci pour votre achat. Nous vous écrirons dès son départ.',
      'Commande n° 48-20917\nPassée le 9 avril 2026',
      'Adresse de livraison\nInès Marchal\n12 rue des Merles\n44000 Nantes',
      'Accueil    Bons plans    Marques    Aide',
      'Jours fous : salons de jardin dès 499,00 €',
      'Entrepôt du Quai',
    ],
    headings: listed('Vos articles | Récapitulatif | Ce qui arrive | Dans le carton'),
    statuses: listed('Livraison prévue mardi | Livré le 12 avril | Colis 1 sur 1'),
    heads: ['Désignation', 'Qté', 'Prix unitaire', 'Total'],
    names:
      listed(`Chaussures de trail Sentier | Cocotte ovale en fonte 31 cm | Clavier | Lampe à poser céramique |
      Casque sans fil à réduction de bruit pliable avec étui de voyage et câble de charge |
      Station d'accueil USB-C 11-en-1 pour deux écrans avec prise réseau et lecteur | Routeur RX-40 |
      Pull col rond mérinos | Souffleur sans fil avec batterie et chargeur | Imprimante laser M255 |
      Mug Isotherme Acier Inoxydable Couvercle Étanche Double Paroi Compatible Lave-Vaisselle`),
    subtitles: listed('Bleu nuit / XL | Broché | Vert sapin | Collection Rivage | EQ-44710-B'),
    details:
      listed(`Vendu par Entrepôt du Quai | Couleur : Ardoise | Taille : M | Réf. 7741-220 | État : Neuf |
      Retour possible jusqu'au 12/05/2026 | En stock | Gravure : aucune | Départ sous un jour`),
    buttons: listed("Suivre mon colis | Donner mon avis | Retourner l'article | Partager un reçu cadeau"),
    shipping: listed('Livraison | Frais de port : | Coursier (2 jours)'),
    subtotal: 'Sous-total',
    totals: listed('Total TTC | Montant total : | Total'),
    adverts: listed('Vous aimerez aussi | Notre sélection | Tout juste arrivés'),
    outros: listed(
      'Une question ? Répondez à ce message. | Livraison offerte dès 75,00 € | Mentions légales',
    ),
  },
];
