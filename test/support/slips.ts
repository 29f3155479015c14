const SHOPS = [
  'Elektro Grünwald',
  'Werkzeug Falkner',
  'Radhaus Ostermann',
  'Lampen Wendland',
  'Sport Kranich',
];
const GOODS = [
  'Wasserkocher Luna',
  'Akkuschrauber Vektor',
  'Fahrradhelm Brisa',
  'Stehlampe Tora',
  'Laufschuh Nimbo',
];

/** The lines of a made-up slip. No two numbers give the same purchase. Two spaces part a line's columns. */
export function slipLines(number: number): string[] {
  const euros = (cents: number): string => (cents / 100).toFixed(2).replace('.', ',');
  const price = 2000 + 110 * number;
  return [
    `${SHOPS[number % SHOPS.length]} GmbH`,
    `Lindenstraße ${12 + (number % SHOPS.length)}`,
    '04109 Leipzig',
    '',
    `${GOODS[number % GOODS.length]}  ${euros(price)}`,
    'Batterien AA  4,00',
    '',
    `SUMME EUR  ${euros(price + 400)}`,
    `Kartenzahlung  ${euros(price + 400)}`,
    '',
    `Bon-Nr. ${48200 + number}`,
    `Datum ${13 + (number % 15)}.0${1 + (Math.floor(number / 15) % 9)}.2024 14:32`,
    'Vielen Dank für Ihren Einkauf',
  ];
}
