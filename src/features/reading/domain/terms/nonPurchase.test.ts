import { readSlip } from './testing/slip';

const read = (rows: string) =>
  readSlip(`Sporthaus Eschenbach|20.03.2026 11:05|${rows}`.replace(/=/g, '      ').replace(/\|/g, '\n'));

test.each([
  ['Laufschuh=-89,00|SUMME=-89,00', 'refund'],
  ['*** RÜCKGABE ***|Laufschuh=89,00|SUMME=89,00|Bar=89,00', 'refund'],
  ['Gutschrift Nr. 4471|Laufschuh=89,00|Gesamtbetrag=89,00', 'refund'],
  ['Laufschuh=89,00|Erstattungsbetrag=89,00', 'refund'],
  ['Jacket=60.00|Total=60.00|Refunded to Visa=60.00', 'refund'],
  ['REFUND|Jacket=60.00|TOTAL=60.00', 'refund'],
  ['RETURN|Jacket=60.00-|TOTAL=60.00-', 'refund'],
  ['Veste=60,00|Total remboursé=60,00', 'refund'],
  ['TICKET DE RETOUR|Veste=60,00|TOTAL=60,00', 'refund'],
  ['GESCHENKBON|Schal Kaschmir|Umtausch bis 20.04.2026', 'gift'],
  ['Geschenkbeleg - ohne Preis|Schal Kaschmir', 'gift'],
  ['Your gift receipt|Scarf|Spend 50.00 for free delivery', 'gift'],
  ['** TICKET CADEAU **|Écharpe|Échange sous 30 jours', 'gift'],
])('%s is a %s and has no amount', (rows, kind) => {
  const { looksLike, fields } = read(rows);
  expect([looksLike, fields.amount]).toEqual([kind, undefined]);
});

test.each([
  ['RETURN|Jacket M=-40.00|Jacket L=85.00|TOTAL=45.00', 4500],
  ['Scarf=45.00|TOTAL=45.00|GIFT RECEIPT|Scarf', 4500],
  ['Brush=45.00|RETURN VALUE=45.00|TOTAL=45.00', 4500],
  ['RETURN POLICY|Scarf=45.00|TOTAL=45.00', 4500],
  ['Refundable ticket=45.00|TOTAL=45.00', 4500],
  ['Aller retour=45,00|TOTAL=45,00', 4500],
  ['Jouet=45,00|TOTAL=45,00|Avoir valable 1 an.', 4500],
  ['Wasser=10,00|Total CHF=10.00|Bar=20.00|Retour=10.00', 1000],
  ['Wasser=9,00|Pfandrückgabe=-2,00|SUMME=7,00', 700],
])('%s is a purchase', (rows, cents) => {
  const { looksLike, fields } = read(rows);
  expect([looksLike, fields.amount.value]).toEqual([undefined, cents]);
});
