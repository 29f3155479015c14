import { travelTo, travelWhileRunning } from '@/test/support/timeZone';

import { currentTimeZone, dayAt, momentAt } from './wallClock';

test.each([
  ['Europe/Berlin', '2026-01-15', '09:00', '2026-01-15T08:00Z'],
  ['Europe/Berlin', '2026-03-29', '09:00', '2026-03-29T07:00Z'],
  ['Europe/Berlin', '2026-03-29', '02:30', '2026-03-29T01:30Z'],
  ['America/New_York', '2026-03-08', '02:30', '2026-03-08T07:30Z'],
  ['America/New_York', '2026-07-01', '00:00', '2026-07-01T04:00Z'],
  ['Asia/Kathmandu', '2026-07-01', '23:59', '2026-07-01T18:14Z'],
  ['Pacific/Auckland', '2026-04-05', '12:00', '2026-04-05T00:00Z'],
])('in %s, %s at %s is %s, although Date has kept another zone', (zone, day, time, moment) => {
  travelTo('Asia/Tokyo');
  travelWhileRunning(zone);
  expect(currentTimeZone()).toMatch(zone.slice(0, 8));
  expect(momentAt(day, time)).toBe(Date.parse(moment));
  expect(dayAt(Date.parse(moment))).toBe(day);
});
