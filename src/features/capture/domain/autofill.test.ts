import { withMerchantHabits, withReading } from './autofill';
import { editDraftOf, withInput } from './draft';
import { subTotalsOf, withInvoiceToggled } from './invoiceSum';
import { blank, found, reading, savedReceipt } from './testing/drafts';

const slip = reading({ merchant: found('LINDNER'), amount: found(4990), date: found('2024-03-12') });
const habits = { name: 'Elektro Lindner', categoryId: 'tools', returnDays: 30 };

describe('a reading', () => {
  test('fills what it found, in the language of the interface, and leaves the rest', () => {
    const { texts, evidence } = withReading(blank(), slip, 'de');
    expect(texts).toMatchObject({ merchant: 'LINDNER', amount: '49,90', product: '', returnDays: '14' });
    expect(Object.keys(evidence)).toEqual(['merchant', 'purchaseDate', 'amount']);
  });

  test('offers the runners-up of a doubtful value only', () => {
    const fields = {
      amount: found(100, { doubtful: true, runnersUp: [200] }),
      product: found('A', { runnersUp: ['B'] }),
    };
    const { evidence } = withReading(blank(), reading(fields), 'en');
    expect([evidence.amount.offers, evidence.product.offers]).toEqual([['1.00', '2.00'], []]);
  });

  test('is only offered where the user has typed, even if they emptied the field', () => {
    const { texts, evidence } = withReading(withInput(blank(), { amount: '45', merchant: '' }), slip, 'en');
    expect(texts).toMatchObject({ amount: '45', merchant: '', purchaseDate: '2024-03-12' });
    expect(evidence.amount).toEqual({ offers: ['49.90'] });
  });

  test('takes back what came from a page that is gone', () => {
    const again = withReading(withReading(blank(), slip, 'en'), reading({ amount: found(100) }), 'en');
    expect(again.texts).toMatchObject({ merchant: '', purchaseDate: '', amount: '1.00' });
  });

  test('that found nothing has failed', () => {
    expect(withReading(blank(), reading({}), 'en').reading).toBe('failed');
  });

  test('fills only the empty fields of a saved receipt', () => {
    const invoice = reading({ ...slip.fields, currency: found('CHF'), warrantyMonths: found(36) });
    expect(withReading(editDraftOf(savedReceipt(), 'en'), invoice, 'en').texts).toMatchObject({
      merchant: 'Lindner',
      purchaseDate: '2024-03-10',
      amount: '49.90',
      currency: 'CHF',
      mfrWarrantyMonths: '36',
    });
  });
});

describe("a merchant's habits", () => {
  test('fill the name, category and return window', () => {
    const { texts } = withMerchantHabits(withReading(blank(), slip, 'en'), habits);
    expect(texts).toMatchObject({ merchant: 'Elektro Lindner', categoryId: 'tools', returnDays: '30' });
  });

  test('yield to a printed period and to the user', () => {
    const typed = withInput(blank(), { merchant: 'Mine', categoryId: '' });
    const { texts } = withMerchantHabits(withReading(typed, reading({ returnDays: found(7) }), 'en'), habits);
    expect(texts).toMatchObject({ merchant: 'Mine', categoryId: '', returnDays: '7' });
  });
});

describe('several invoices', () => {
  const invoicesOf = (sum, ...invoices) =>
    reading(
      { amount: found(sum), currency: found('EUR') },
      { invoices: invoices.map(([amount, currency = 'EUR']) => ({ amount, currency })) },
    );
  const two = withReading(blank(), invoicesOf(4250, [1250], [3000]), 'en');

  test('one that is left out stays out when more pages are read', () => {
    const without = withInvoiceToggled(two, 0, 'en');
    expect(without.texts.amount).toBe('30.00');
    expect(withReading(without, invoicesOf(4750, [1250], [3000], [500]), 'en').texts.amount).toBe('35.00');
  });

  test('choosing one in another currency never adds the two', () => {
    const mixed = withReading(blank(), invoicesOf(1250, [1250], [3000, 'CHF']), 'en');
    expect(withInvoiceToggled(mixed, 1, 'en').texts).toMatchObject({ amount: '30.00', currency: 'CHF' });
  });

  test('sub-totals are kept only while they add up to the amount', () => {
    expect(subTotalsOf(two.invoices, 4250, 'EUR')).toEqual([1250, 3000]);
    expect(subTotalsOf(two.invoices, 4000, 'EUR')).toEqual([]);
  });
});
