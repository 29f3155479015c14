import { runInThisContext } from 'node:vm';

// Jest gives tests a copy of `process.env`; only the real one moves the clock.
const { env } = runInThisContext('process');
const original = new Intl.DateTimeFormat().resolvedOptions().timeZone;

export function travelTo(timeZone: string) {
  env.TZ = timeZone;
}

afterEach(() => travelTo(original));
