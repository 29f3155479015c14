import { LOOSE_WORDINGS } from './testing/looseWordings';
import { periodsOn, readSlip, slipOf, type Wording } from './testing/slip';
import { WORDINGS } from './testing/wordings';

const read = (language: Wording[0], rows: string, footer = '') =>
  readSlip(slipOf([language, rows, footer, '']));

describe.each(Object.entries({ ...WORDINGS, 'loose wordings': LOOSE_WORDINGS }))('%s', (_, wordings) => {
  test.each(wordings)('%s: %s / %s', (...wording) => {
    expect(periodsOn(slipOf(wording))).toBe(wording[3]);
  });
});

test.each<Wording>([
  ['de', 'Lampe=80', 'Ruckgabeinnerhalbvon3OTagen.|KeinUmtauschohneBon', 'r30'],
  ['de', 'Lampe=80', 'Untausch 14 Tage|3 Jahre Garantle', 'w36 r14'],
  ['de', 'Mixer=80', '10JahreNachkaufgarantie|2JahregesetzlicheGarantie', ''],
  ['de', 'Bohrer=80', '5 JAHRE GARANTIE|BEI REGISTRIERUNG BINNEN 4 WOCHEN', ''],
  ['en', 'Lamp=40', 'NORETURNSAFTER30DAYS', 'r30'],
  ['en', 'Lamp=40', 'ALLSALESFINAL', 'r0'],
  ['fr', 'Veste SOLDES=60', 'Articlessoldesnireprisniechanges', 'r0'],
  ['fr', 'Lampe=60', "Retourpossiblejusqu'au19avril", 'r30'],
])('reads what OCR has garbled, %s: %s / %s', (...wording) => {
  expect(periodsOn(slipOf(wording))).toBe(wording[3]);
});

test.each<Wording>([
  [
    'de',
    'Lampe=80',
    'Ich kann innerhalb von acht Wochen die Erstattung des|belasteten Betrages verlangen.',
    '',
  ],
  ['de', 'Lampe=80', 'Lieferung bis spätestens 23.04. garantiert.', ''],
  ['de', 'Kabel 2 m=8', 'Bon gilt als Garantie', ''],
  ['en', 'Lamp=40', 'Final details of your order', ''],
  ['en', 'Lamp=40', 'Returns within 30 days. Final sale items are not eligible for returns.', 'r30'],
  ['en', 'Lamp=40', 'No cash refunds. No returns once opened.', ''],
  ['en', 'Lamp=40', 'Bought 1 March 2026 - 24 March 2026 may be returned through 19 April 2026', 'r30'],
])('is not misled by other small print, %s: %s / %s', (...wording) => {
  expect(periodsOn(slipOf(wording))).toBe(wording[3]);
});

test('takes the shorter of two periods, offers the other and quotes the sentence', () => {
  const { returnDays } = read(
    'en',
    'Lamp=40',
    'Thank you. Refund within 14 days,|exchange within 28 days. See you!',
  ).fields;
  expect(returnDays).toMatchObject({
    value: 14,
    doubtful: true,
    runnersUp: [28],
    sentence: 'Refund within 14 days, exchange within 28 days.',
  });
});

test('counts a month from a day in February by the calendar', () => {
  const slip = slipOf(['de', 'Lampe=80', 'Umtausch binnen eines Monats', '']);
  expect(periodsOn(slip.replace('20.03.', '10.02.'))).toBe('r28');
});

test('gives each item its own warranty, and a plan to the item above it', () => {
  const rows = 'Waschmaschine Lavo=700|Garantie 2 Jahre|Trockner Aero=500|Geräteschutz 5 Jahre=60|Schlauch=9';
  const { fields, items } = read('de', rows, 'Auf den Schlauch geben wir 10 Jahre Garantie.');
  const monthsOf = (name) => items.find((item) => item.name.startsWith(name)).warrantyMonths;
  expect(fields.warrantyMonths.value).toBe(24);
  expect(['Wasch', 'Trockner', 'Schlauch'].map(monthsOf)).toEqual([null, 60, 120]);
});

test.each([
  ['de', 'Voraussichtliche Zustellung: Freitag, 27. März', '2026-03-27'],
  ['de', 'Liefertermin      Zahlungsart|15.06.2026        Karte', '2026-06-15'],
  ['en', 'Arriving Mar 24', '2026-03-24'],
  ['en', 'Delivered on 2 April 2026', '2026-04-02'],
  ['fr', 'Livraison prévue le 03/04/2026', '2026-04-03'],
  ['de', 'Lieferdatum: 20.03.2026', undefined],
  ['de', 'Nach Lieferung zahlbar bis 10.04.2026', undefined],
  ['en', 'Free delivery. Return by 19 April 2026', undefined],
] as const)('finds a later delivery date, %s: %s', (language, footer, day) => {
  expect(read(language, 'Sofa=900', footer).deliveryDate).toBe(day);
});
