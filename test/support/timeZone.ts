import { runInThisContext } from 'node:vm';

import { currentTimeZone } from '@/src/utils/wallClock';

// Jest gives tests a copy of `process.env`; only the real one moves the clock.
const { env } = runInThisContext('process');
const original = new Intl.DateTimeFormat().resolvedOptions().timeZone;

let systemZone: jest.SpyInstance | undefined;

/** The app starts in this zone. */
export function travelTo(timeZone: string) {
  systemZone?.mockRestore();
  env.TZ = timeZone;
  currentTimeZone();
}

/** As on Hermes: `Intl` follows the system, and `Date` stays in the zone that the app started in. */
export function travelWhileRunning(timeZone: string) {
  const { DateTimeFormat } = Intl;
  systemZone = jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation((locale, options) => new DateTimeFormat(locale, { timeZone, ...options }));
}

afterEach(() => travelTo(original));
