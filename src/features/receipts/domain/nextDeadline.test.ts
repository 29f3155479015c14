import { nextDeadline } from './nextDeadline';

const terms = { purchaseDate: '2024-03-10', returnDays: 14, statutoryMonths: 24, mfrWarrantyMonths: 0 };

test.each([
  ['2024-03-21', {}, { kind: 'return', date: '2024-03-24', daysLeft: 3 }],
  ['2024-03-24', {}, { kind: 'return', date: '2024-03-24', daysLeft: 0 }],
  ['2024-03-25', {}, { kind: 'warranty', date: '2026-03-10', daysLeft: 715 }],
  ['2026-03-11', {}, null],
  ['2024-03-10', { returnDays: 0, statutoryMonths: 0 }, null],
  [
    '2024-04-01',
    { returnDays: 365, statutoryMonths: 1 },
    { kind: 'warranty', date: '2024-04-10', daysLeft: 9 },
  ],
])('on %s with %j the next deadline is %j', (today, changes, expected) => {
  expect(nextDeadline({ ...terms, ...changes }, today)).toEqual(expected);
});
