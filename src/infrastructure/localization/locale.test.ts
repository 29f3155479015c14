import { localeFor } from './locale';
import { TEXTS } from './texts';

const placeholdersOf = (tree, path = '') =>
  Object.entries(tree).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [
          `${path}${name}: ${[...new Set(value.match(/%\{\w+\}/g))].filter((found) => found !== '%{count}').sort()}`,
        ]
      : placeholdersOf(value, `${path}${name}.`),
  );

test.each(['de', 'fr'])('%s has the keys and placeholders of English', (language) => {
  expect(placeholdersOf(TEXTS[language]).sort()).toEqual(placeholdersOf(TEXTS.en).sort());
});

test.each([
  ['de', '1.234,50\u00a0€', '12. März 2024'],
  ['fr', '1\u00a0234,50\u00a0€', '12 mars 2024'],
  ['en', '€1,234.50', '12 Mar 2024'],
])('%s formats amounts and dates its own way', (language, money, date) => {
  const locale = localeFor(language);
  expect(locale.formatMoney(123450, 'EUR')).toBe(money);
  expect(locale.formatDate('2024-03-12')).toBe(date);
});

test.each(['%{date}', '{{date}}', '$& $1 _#$#_'])('a value such as %s stays text', (name) => {
  const { t } = localeFor('en');
  expect(t('receipts.pageOf', { page: name, pages: '%{page}', date: 'today' })).toBe(
    `Page ${name} of %{page}`,
  );
  expect(t('receipts.pageOf', { page: '%{pages}', pages: name })).toBe(`Page %{pages} of ${name}`);
});
