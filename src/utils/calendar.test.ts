import { calendarDateOf, daysBetween, isCalendarDate, plusDays, plusMonths } from './calendar';

test.each([
  ['2023-01-31', 1, '2023-02-28'],
  ['2024-01-31', 1, '2024-02-29'],
  ['2024-02-29', 24, '2026-02-28'],
  ['2024-03-10', 36, '2027-03-10'],
])('%s + %i months is %s', (date, months, expected) => {
  expect(plusMonths(date, months)).toBe(expected);
});

test('days are counted across a year end and a change to daylight saving', () => {
  expect(plusDays('2025-12-25', 14)).toBe('2026-01-08');
  expect(daysBetween('2026-03-28', '2026-03-30')).toBe(2);
  expect(daysBetween('2026-03-30', '2026-03-28')).toBe(-2);
});

test('only days that exist are dates', () => {
  expect(calendarDateOf(2024, 2, 29)).toBe('2024-02-29');
  expect(calendarDateOf(2025, 2, 29)).toBeNull();
  expect(['2025-13-01', '2025-1-1', '', '0002-01-01'].filter(isCalendarDate)).toEqual([]);
});
