import { timeLeft } from './timeLeft';

test.each([
  ['2026-03-30', { unit: 'days', count: 20 }],
  ['2026-05-09', { unit: 'days', count: 60 }],
  ['2026-05-10', { unit: 'months', count: 2 }],
  ['2028-03-09', { unit: 'months', count: 23 }],
  ['2028-03-10', { unit: 'years', count: 2 }],
  ['2029-03-09', { unit: 'yearsAndMonths', count: 2, months: 11 }],
])('from 10 March 2026 until %s it is %j', (deadline, left) => {
  expect(timeLeft('2026-03-10', deadline)).toEqual(left);
});
