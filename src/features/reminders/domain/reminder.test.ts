import { travelTo } from '@/test/support/timeZone';

import { planReminder } from './reminder';

const timing = { leadDays: 3, timeOfDay: '09:00' };
const at = (iso) => Date.parse(iso);
const plan = (previous, deadline, now) => planReminder(previous, deadline, timing, at(now));
const handed = (reminder) => ({ ...reminder, handedOver: true });

beforeEach(() => travelTo('Europe/Berlin'));

test.each([
  ['2026-03-31', '2026-03-28T08:00Z'],
  ['2026-04-01', '2026-03-29T07:00Z'],
  ['2026-10-28', '2026-10-25T08:00Z'],
  ['2028-03-02', '2028-02-28T08:00Z'],
])('a deadline on %s fires at 09:00 local time, whatever daylight saving does', (deadline, expected) => {
  expect(plan(undefined, deadline, '2026-03-20T12:00Z')).toMatchObject({
    fireAt: at(expected),
    state: 'scheduled',
  });
});

test('a reminder whose time has passed fires in a minute, up to the end of the last day', () => {
  expect(plan(undefined, '2026-03-20', '2026-03-20T22:30Z').fireAt).toBe(at('2026-03-20T22:31Z'));
  expect(plan(undefined, '2026-03-20', '2026-03-20T23:30Z')).toBeNull();
});

test('planning again within that minute does not put it off', () => {
  const first = handed(plan(undefined, '2026-03-21', '2026-03-20T12:00:00Z'));
  expect(plan(first, '2026-03-21', '2026-03-20T12:00:40Z')).toBe(first);
});

test('a fired reminder fires again only for another deadline, even after archiving', () => {
  const due = handed(plan(undefined, '2026-03-24', '2026-03-10T12:00Z'));
  const archived = plan(due, null, '2026-03-22T12:00Z');
  expect(plan(archived, '2026-03-24', '2026-03-22T13:00Z').state).toBe('fired');
  expect(plan(archived, '2026-04-10', '2026-03-22T13:00Z')).toMatchObject({
    state: 'scheduled',
    handedOver: false,
  });
});

test('one that the system never had keeps its time', () => {
  const missed = plan(undefined, '2026-03-24', '2026-03-10T12:00Z');
  expect(plan(missed, '2026-03-24', '2026-03-22T12:00Z')).toBe(missed);
});

test('a fired one comes again for a shorter lead time that is still ahead, and for nothing else', () => {
  const due = handed(plan(undefined, '2026-03-24', '2026-03-10T12:00Z'));
  const replan = (changes) =>
    planReminder(due, '2026-03-24', { ...timing, ...changes }, at('2026-03-21T12:00Z'));
  expect(replan({ leadDays: 1 })).toMatchObject({ state: 'scheduled', fireAt: at('2026-03-23T08:00Z') });
  expect(replan({ leadDays: 5 }).state).toBe('fired');
  expect(replan({ timeOfDay: '18:00' }).state).toBe('fired');
});

test('one that was cancelled comes back with its deadline', () => {
  const cancelled = plan(
    handed(plan(undefined, '2026-03-24', '2026-03-10T12:00Z')),
    null,
    '2026-03-11T12:00Z',
  );
  expect(cancelled.state).toBe('cancelled');
  expect(plan(cancelled, '2026-03-24', '2026-03-12T12:00Z')).toMatchObject({
    state: 'scheduled',
    fireAt: at('2026-03-21T08:00Z'),
  });
});
