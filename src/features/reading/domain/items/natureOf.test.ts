import { extractReceipt } from '../extractReceipt';
import { pagesFromPlainText } from '../plainText';
import { TODAY } from '../testing/read';

const read = (...lines: string[]) => extractReceipt(pagesFromPlainText(lines.join('\n')), { today: TODAY });

it.each([
  [
    'a bill with a table and dishes',
    'Zur Linde',
    'Tisch 4',
    'Schnitzel Wiener Art   16,90',
    'Radler   4,20',
    'Summe   21,10',
  ],
  ['a chain that sells meals', 'Burger King', 'Order 41', 'Whopper   6.49', 'Total   6.49'],
  [
    'a French bill with its trade code',
    'Chez Paulette',
    'NAF 5610A',
    'Plat du jour   14,50',
    'Total TTC   14,50',
  ],
  [
    'fuel with a snack',
    'Tankstelle Nord',
    'Säule 3',
    'Super E10   62,40',
    '35,10 l   1,778 EUR/l',
    'Riegel   1,50',
    'Summe   63,90',
  ],
  ['a pump receipt', 'Route 9', 'PUMP# 6', 'UNLEADED   11.204G', 'FUEL TOTAL   $36.96'],
])('takes %s for a consumable', (_, ...lines) => {
  expect(read(...lines)).toMatchObject({ consumable: true, goods: undefined });
});

it.each([
  [
    'a machine from a coffee shop',
    'Harbor Coffee',
    'Espresso Machine Duo   449.00',
    'Coffee Beans   12.00',
    'Total   461.00',
  ],
  [
    'a pizza oven sent by a grill shop',
    'Grill Depot',
    'Pizza Oven 12 in   299.00',
    'Shipping   9.00',
    'Total   308.00',
  ],
  ['a table', 'Möbel Harms', 'Tisch Eiche   399,00', 'Summe   399,00'],
  [
    'a charger from a filling station',
    'Tankstelle Nord',
    'Säule 3',
    'Diesel   10,00',
    'Ladegerät USB   24,99',
    'Summe   34,99',
  ],
  [
    'anything with a warranty',
    'Café Lumière',
    'Sur place',
    'Moulin Baratto   189,00',
    'Garantie 2 ans',
    'Total   189,00',
  ],
  ['groceries', 'REWE', 'Pizza Salami   2,99', 'Pils   0,99', 'Kaffee   5,49', 'Summe   9,47'],
])('keeps the deadlines of %s', (_, ...lines) => {
  expect(read(...lines).consumable).toBe(false);
});

it.each([
  ['tools', 'Eisenwaren Pohlig', 'Akkuschlagschrauber 18V'],
  ['household', 'Électro Marival', 'Lave-linge Ondine 9 kg'],
  ['furniture', 'Juniper Living', 'Oak Coffee Table'],
  ['clothing', 'Deichmann', 'Graceland 1102'],
  ['electronics', 'IKEA', 'Bluetooth Lautsprecher'],
  ['leisure', 'Decathlon', 'Quechua MH100'],
  [undefined, 'Lädchen Sommer', 'Geschenkartikel'],
])('finds the kind %s at %s', (kind, shop, item) => {
  expect(read(shop, `${item}    49,00`, 'Total    49,00').goods).toBe(kind);
});
