import { withPages } from './draft';
import { togglingInvoice } from './form/choices';
import { separateInvoices } from './separateInvoices';
import { desk } from './testing/desk';
import { file, found, invoice } from './testing/drafts';

const INVOICES = ['Alpha', 'Beta', 'Gamma'].map((name, page) =>
  invoice({
    merchant: found(name),
    date: found('2024-03-01'),
    amount: found(100 * (page + 1), { place: { page, frame: {} } }),
  }),
);
const inOneFile = desk()
  .change((draft) => withPages(draft, [file('pdf', { pageCount: 3 })]))
  .read(...INVOICES);
const partsOf = ({ draft }) => separateInvoices(draft, null).map((part) => desk(part));

test('each ticked invoice of one file keeps the file, with the others left out', () => {
  const [beta, gamma, ...more] = partsOf(inOneFile.choose(togglingInvoice(0))).map((part) => part.save());
  expect([beta.merchantName, beta.amount, gamma.merchantName, gamma.amount, more]).toEqual([
    'Beta',
    200,
    'Gamma',
    300,
    [],
  ]);
  expect(gamma.subTotals.filter(({ leftOut }) => !leftOut)).toEqual([
    { amount: 300, firstPage: 2, lastPage: 2, leftOut: false },
  ]);
});

test("a scan's pages go to their own receipts, and a page without an invoice to the one before it", () => {
  const parts = partsOf(
    desk()
      .withFiles('a', 'b', 'c', 'card slip')
      .read(...INVOICES),
  );
  expect(parts.map(({ draft }) => draft.pages.map(({ id }) => id))).toEqual([
    ['a'],
    ['b'],
    ['c', 'card slip'],
  ]);
  expect(parts[1].draft.found.text).toBe('Beta');
  expect(parts[1].form).toMatchObject({
    subTotals: [],
    fields: { amount: { text: '2.00', place: { page: 0 } } },
  });
});

test('a correction stays with its invoice, a note goes to all, and a typed sum to none', () => {
  const parts = partsOf(inOneFile.type('merchant', 'Alfa').type('notes', 'Trip').type('amount', '9'));
  expect(parts.map(({ form: { texts } }) => [texts.merchant, texts.notes, texts.amount])).toEqual([
    ['Alfa', 'Trip', '1.00'],
    ['Beta', 'Trip', '2.00'],
    ['Gamma', 'Trip', '3.00'],
  ]);
});
