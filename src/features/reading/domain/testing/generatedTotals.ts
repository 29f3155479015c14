import type { Sample } from './read';

// Receipts whose sums go on after the total, in every combination. Real sets hold each such case once or twice.

const WORDS = {
  de: {
    goods: ['Wasserkocher', 'Bratpfanne', 'Handtuch', 'Kabeltrommel', 'Tischlampe'],
    subtotal: ['Zwischensumme', 'Warenwert'],
    total: ['Summe', 'Gesamt', 'Gesamtbetrag', 'Total'],
    tax: ['zzgl. MwSt 19%'],
    discount: ['Rabatt', 'Aktionsrabatt'],
    shipping: ['Versandkosten'],
    rounding: ['Rundung'],
    cash: ['Bar', 'Gegeben'],
    change: ['Rückgeld'],
    card: ['girocard', 'Kartenzahlung'],
    prepaid: ['Anzahlung', 'Gutschein', 'Geschenkkarte'],
    rest: ['Restbetrag', 'Zu zahlen', 'Gesamtsumme'],
    drawn: ['Bargeldauszahlung', 'Trinkgeld'],
  },
  en: {
    goods: ['Kettle', 'Frying Pan', 'Bath Towel', 'Cable Reel', 'Desk Lamp'],
    subtotal: ['Subtotal', 'Items total'],
    total: ['Total', 'Order total', 'TOTAL', 'Balance due'],
    tax: ['Sales tax', 'VAT'],
    discount: ['Discount', 'Promotion'],
    shipping: ['Shipping', 'Delivery'],
    rounding: ['Rounding'],
    cash: ['Cash', 'Tendered'],
    change: ['Change'],
    card: ['Visa', 'Debit card'],
    prepaid: ['Deposit', 'Gift card', 'Store credit'],
    rest: ['Balance due', 'Amount payable', 'Grand total'],
    drawn: ['Cash back', 'Tip'],
  },
  fr: {
    goods: ['Bouilloire', 'Cocotte', 'Serviette', 'Enrouleur', 'Lampe de bureau'],
    subtotal: ['Sous-total', 'Total produits'],
    total: ['Total', 'Total TTC', 'Montant total'],
    tax: ['TVA 20%'],
    discount: ['Remise', 'Réduction'],
    shipping: ['Frais de port'],
    rounding: ['Arrondi'],
    cash: ['Espèces'],
    change: ['Rendu'],
    card: ['CB', 'Carte bancaire'],
    prepaid: ['Acompte', 'Carte cadeau', "Bon d'achat"],
    rest: ['Reste à payer', 'Net à payer', 'Total à payer'],
    drawn: ['Pourboire'],
  },
};
const LANGUAGES = ['de', 'en', 'fr'] as const;
type Label = Exclude<keyof (typeof WORDS)['de'], 'goods'>;

const withWrongDigit = (cents: number): number => cents + (cents % 1000 < 500 ? 500 : -500);

function generated(seed: number): Sample {
  let state = seed * 7919 + 17;
  const below = (limit: number): number => (state = (state * 48271) % 2147483647) % limit;
  const language = LANGUAGES[seed % LANGUAGES.length]!;
  const words = WORDS[language];
  const lines = ['Nord'];
  const write = (label: string, cents: number): void => {
    const figure = (cents / 100).toFixed(2);
    lines.push(label.padEnd(26) + (language === 'en' ? figure : figure.replace('.', ',')).padStart(9));
  };
  const print = (label: Label, cents: number): void =>
    write(words[label][below(words[label].length)]!, cents);

  const ending = below(6);
  // In the last case one digit is misread, which only the sums can show.
  const misread = ending === 5 ? ['total', 'item', 'item'][below(3)] : undefined;
  const prices = words.goods.slice(0, 1 + below(4)).map((name) => [name, 199 + below(9000)] as const);
  // A line that could not be read leaves a sum unproven.
  for (const [name, cents] of prices.slice(prices.length > 1 && ending < 5 && below(3) === 0 ? 1 : 0))
    write(name, misread === 'item' && name === prices[0]![0] ? withWrongDigit(cents) : cents);
  let total = prices.reduce((sum, [, cents]) => sum + cents, 0);
  const changes = (['discount', 'shipping', 'tax'] as const).filter(() => below(4) === 0);
  if (changes.length > 0) print('subtotal', total);
  for (const label of changes) {
    const change = { discount: -Math.round(total / 10), shipping: 495, tax: Math.round(total * 0.19) }[label];
    if (below(5) > 0) print(label, change);
    total += change;
  }
  print('total', misread === 'total' ? withWrongDigit(total) : total);

  if (ending === 0) {
    const prepaid = 100 * (1 + below(Math.floor(total / 101)));
    print('prepaid', below(2) ? prepaid : -prepaid);
    print('rest', total - prepaid);
    if (below(2)) print('card', total - prepaid);
  } else if (ending === 1) {
    const drawn = 500 * (1 + below(10));
    print('drawn', drawn);
    print('total', total + drawn);
    print('card', total + drawn);
  } else if (ending === 2 && total % 5 !== 0) {
    const rounded = Math.round(total / 5) * 5;
    print('rounding', rounded - total);
    print('total', (total = rounded));
  } else if (ending === 3) {
    const handed = 1000 * (Math.floor(total / 1000) + 1);
    print('cash', handed);
    print('change', handed - total);
  } else if (ending === 5 && below(2)) {
    print('card', total);
  }
  return [`generated total ${seed}`, lines.join('\n'), { amount: (total / 100).toFixed(2) }];
}

/** The same receipts for the same range of seeds. */
export function generatedTotals(firstSeed: number, count: number): Sample[] {
  return Array.from({ length: count }, (_, index) => generated(firstSeed + index));
}
