import { fileNameOf } from './fileName';

const named = (merchantName, product, part?) =>
  fileNameOf({ purchaseDate: '2024-03-10', merchantName, product }, part);

test('a file is named after its date, merchant, product and part', () => {
  expect(named('Müller', 'Föhn', 'Page 2')).toBe('2024-03-10 Müller Föhn - Page 2');
  expect(named(null, 'Föhn')).toBe('2024-03-10 Föhn');
  expect(named('Muster e.K.', '')).toBe('2024-03-10 Muster e.K');
});

test('what a file system or an address would misread is left out', () => {
  expect(named('A/B\\C', '50% #1 "TV"\n\u202efdp?')).toBe('2024-03-10 A B C 50 1 TV fdp');
});

test('a long name fits a file system and ends on a whole character', () => {
  const name = named('x', '🧾'.repeat(300), 'Seiten 100 bis 200');
  expect(Buffer.byteLength(`${name}.pdf`)).toBeLessThan(256);
  expect(name.isWellFormed()).toBe(true);
});
