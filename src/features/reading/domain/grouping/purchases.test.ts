import { extractReceipt } from '../extractReceipt';
import { pagesFromPlainText } from '../plainText';
import { TODAY } from '../testing/read';
import { groupIntoPurchases } from './purchases';
import { traitsOf } from './traits';

function read(text: string) {
  const pages = pagesFromPlainText(text);
  return { ...extractReceipt(pages, { today: TODAY }), pages };
}

/** The purchases as the numbers of their files: "12 3". */
function grouped(...texts: string[]) {
  const files = texts.map((text, index) => ({ name: index + 1, traits: traitsOf(read(text)) }));
  return groupIntoPurchases(files, ({ traits }) => traits)
    .map((purchase) => purchase.map(({ name }) => name).join(''))
    .join(' ');
}

const slip = ({ shop = 'Kiosk Sommer', price = '3,20', at = '04.03.2025 08:15', ticket = 411 } = {}) =>
  `${shop}\nRingstr. 4\n04109 Leipzig\nKaffee  ${price}\nSumme  ${price}\nBar  ${price}\n${at}\nBon 0${ticket}\nVielen Dank`;

const HEAD = 'Werkstatt Lind GmbH\nHafenweg 2, 24103 Kiel';
const invoice = (number: string, total: string, order = '') =>
  `${HEAD}\nRechnung Nr. ${number}\n${order}\nDatum 04.03.2025\nErsatzteil  ${total}\nGesamtbetrag  ${total}`;
const PAGE_1 = `${HEAD}\nRechnung Nr. R-20417\nDatum 04.03.2025\nReifen  80,00\nÜbertrag  80,00\nSeite 1 von 2`;
const PAGE_2 = 'Übertrag  80,00\nMontage  20,00\nGesamtbetrag  100,00\nSeite 2 von 2';
const TERMS = [
  'Die Ware bleibt bis zur vollständigen Bezahlung unser Eigentum und darf',
  'ohne unsere Zustimmung weder verpfändet noch weitergegeben werden, auch',
  'nicht zur Sicherung. Gerichtsstand ist der Sitz unseres Unternehmens, so',
  'weit das Gesetz nichts anderes bestimmt oder zwingend vorschreibt, wie',
].join('\n');
const LONG = [
  'Markt Süd',
  'Brot  3,10',
  'Honig  6,40',
  'Tee  2,20',
  'Reis  1,30',
  'Nudeln  2,00',
  'Summe  15,00',
  'Bar  15,00',
  '04.03.2025',
];
const shot = (from: number, to?: number) => LONG.slice(from, to).join('\n');

describe('different purchases stay apart', () => {
  it.each([
    [
      'two shops',
      slip(),
      slip({ shop: 'Bäckerei Winter', price: '4,10', ticket: 77, at: '05.03.2025 09:00' }),
    ],
    ['the same coffee on another day', slip(), slip({ at: '05.03.2025 08:15' })],
    ['the same coffee later that day', slip(), slip({ at: '04.03.2025 15:40', ticket: 530 })],
    ['the next customer’s coffee', slip(), slip({ ticket: 412 })],
    [
      'invoices of one shop and day with equal totals',
      invoice('R-20417', '12,50'),
      invoice('R-20418', '12,50'),
    ],
    ['a first page and a slip', PAGE_1, 'Kaffee  3,20\nSumme  3,20\nBar  3,20'],
    ['a photo with no text', slip(), ''],
  ])('%s', (_, one, other) => {
    expect([grouped(one, other), grouped(other, one)]).toEqual(['1 2', '1 2']);
  });

  it('does not give an invoice two second pages', () => {
    expect(grouped(PAGE_1, PAGE_2, PAGE_2.replace('20,00', '30,00').replace('100,00', '110,00'))).toBe(
      '12 3',
    );
  });
});

describe('the files of one purchase stay together, in the order of their pages', () => {
  it.each([
    ['numbered pages', [slip(), PAGE_1, PAGE_2], '1 23'],
    ['pages picked backwards', [PAGE_2, PAGE_1, slip()], '21 3'],
    [
      'a page that bears the number, picked later',
      [PAGE_1, slip(), `Rechnung Nr. R-20417\n${PAGE_2}`],
      '13 2',
    ],
    ['terms of sale', [invoice('R-20417', '12,50'), TERMS, slip()], '12 3'],
    ['overlapping shots', [shot(0, 4), shot(2, 7), shot(5), slip()], '123 4'],
    ['overlapping shots picked backwards', [shot(2), shot(0, 5)], '21'],
    ['shots without overlap whose prices add up', [shot(0, 4), shot(4)], '12'],
    ['a slip shot twice', [slip(), invoice('R-20417', '12,50'), slip()], '13 2'],
    ['a card slip', [slip(), 'Kundenbeleg\n04.03.2025 08:16\nBetrag  3,20\nZahlung erfolgt'], '12'],
  ])('%s', (_, texts, expected) => {
    expect(grouped(...texts)).toBe(expected);
  });

  it('joins an order’s confirmation with its invoice, and counts the total once', () => {
    const order = 'Bestellnummer W-448120';
    const confirmation = `${HEAD}\n${order}\nBestelldatum 01.03.2025\nErsatzteil  12,50\nGesamtbetrag  12,50`;
    const texts = [confirmation, invoice('R-20417', '12,50', order)];
    expect(grouped(...texts)).toBe('12');
    expect(read(texts.join('\f'))).toMatchObject({ invoiceCount: 1, fields: { amount: { value: 1250 } } });
  });
});

describe('slips side by side', () => {
  const beside = (...texts: string[]) => {
    const blocks = texts.flatMap((text, column) =>
      pagesFromPlainText(text)[0].blocks.map((block) => ({
        ...block,
        frame: { ...block.frame, left: column * 400 },
      })),
    );
    const { invoices } = extractReceipt([{ text: '', blocks }], { today: TODAY });
    return invoices.map(({ fields }) => [fields.merchant?.value, fields.amount?.value]);
  };

  it('count one each', () => {
    expect(
      beside(
        slip(),
        slip({ shop: 'Bäckerei Winter', price: '4,10' }),
        slip({ shop: 'Café Herbst', price: '2,90' }),
      ),
    ).toEqual([
      ['Kiosk Sommer', 320],
      ['Bäckerei Winter', 410],
      ['Café Herbst', 290],
    ]);
  });

  it('are not seen in an order page whose two columns each have a sum', () => {
    const left = `${HEAD}\nDatum 04.03.2025\nReifen  80,00\nVentil  5,00\nSumme  85,00`;
    const right =
      '\n\n\n\n\n\nÜbersicht\nAlle Preise in Euro\nLieferung frei Haus\nZwischensumme  85,00\nVersand  4,00\nGesamtbetrag  89,00';
    expect(beside(left, right).map(([, amount]) => amount)).toEqual([8900]);
  });
});
