import { deadlinesOf } from './deadlines';

const terms = { purchaseDate: '2024-03-10', returnDays: 14, statutoryMonths: 24, mfrWarrantyMonths: 0 };

test('the warranty ends with the longer of the two periods, and each is kept apart', () => {
  expect(deadlinesOf(terms)).toEqual({
    returnEnd: '2024-03-24',
    statutoryEnd: '2026-03-10',
    manufacturerEnd: null,
    warrantyEnd: '2026-03-10',
  });
  expect(deadlinesOf({ ...terms, mfrWarrantyMonths: 36 }).warrantyEnd).toBe('2027-03-10');
  expect(deadlinesOf({ ...terms, mfrWarrantyMonths: 12 })).toMatchObject({
    manufacturerEnd: '2025-03-10',
    warrantyEnd: '2026-03-10',
  });
});

test('a warranty from a leap day ends on the last day of February', () => {
  expect(deadlinesOf({ ...terms, purchaseDate: '2024-02-29' }).warrantyEnd).toBe('2026-02-28');
});

test('a period of 0 is no deadline', () => {
  expect(deadlinesOf({ ...terms, returnDays: 0, statutoryMonths: 0 })).toMatchObject({
    returnEnd: null,
    warrantyEnd: null,
  });
});
