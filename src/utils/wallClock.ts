// The device's clock as its owner sees it. Hermes' `Date` keeps the time zone that the app started in, while
// `Intl` asks the system.

/** A formatter keeps its zone, and is slow to make. */
const FRESH_FOR_MS = 1000;

let clock: { format: Intl.DateTimeFormat; madeAt: number } | undefined;

function readClock(): Intl.DateTimeFormat {
  const format = new Intl.DateTimeFormat('en-US', {
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
    hourCycle: 'h23',
  });
  clock = { format, madeAt: Date.now() };
  return format;
}

/** Asks the system afresh. */
export function currentTimeZone(): string {
  return readClock().resolvedOptions().timeZone;
}

/** What the clock shows at `moment`, to the minute, as if that were UTC. */
function shownAt(moment: number): number {
  const format = clock && Math.abs(Date.now() - clock.madeAt) < FRESH_FOR_MS ? clock.format : readClock();
  const text = format.format(moment);
  const [month, day, year, hours, minutes] = text.match(/\d+/g)!.map(Number);
  // An iPhone that is set to twelve hours overrules the formatter.
  const hour = /[AP]M/i.test(text) ? (hours! % 12) + (/PM/i.test(text) ? 12 : 0) : hours! % 24;
  return Date.UTC(year!, month! - 1, day, hour, minutes);
}

/** The day on which `moment` falls, as `YYYY-MM-DD`. */
export function dayAt(moment: number): string {
  return new Date(shownAt(moment)).toISOString().slice(0, 10);
}

/** When the clock shows `HH:mm` on that day. A time that daylight saving skips comes an hour later. */
export function momentAt(day: string, timeOfDay: string): number {
  const wanted = Date.parse(`${day}T${timeOfDay}:00Z`);
  const closer = (moment: number): number => moment + wanted - shownAt(moment);
  const second = closer(closer(wanted));
  return Math.max(second, closer(second));
}
