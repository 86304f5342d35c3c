export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const formats = new Map<string, Intl.DateTimeFormat>();

// Only options and a locale that Hermes treats alike on iOS and Android. Its `formatToParts` on iOS guesses the parts.
const newFormat = (timeZone?: string) =>
  // eslint-disable-next-line no-restricted-globals
  new Intl.DateTimeFormat('en-US', {
    timeZone,
    hour12: false,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
  });

function formatIn(timeZone: string): Intl.DateTimeFormat {
  let format = formats.get(timeZone);
  if (format) return format;
  try {
    format = newFormat(timeZone);
  } catch {
    // A phone knows no zone newer than its system, such as Europe/Kyiv. Venues are nearby, so its own zone stands in.
    format = newFormat();
  }
  formats.set(timeZone, format);
  return format;
}

/** What a clock in the zone reads at an instant, as a date whose UTC fields hold that reading, to the minute. */
export function wallClock(instant: number, timeZone: string): Date {
  const [month = 0, day, year = 0, hour = 0, minute] = formatIn(timeZone)
    .format(instant)
    .split(/\D+/)
    .map(Number);
  // Hermes and Node 20 write midnight as 24:00.
  return new Date(Date.UTC(year, month - 1, day, hour % 24, minute));
}

/** The inverse of `wallClock`. A repeated reading gives its first instant, and a skipped one moves forward. */
export function instantOfWallClock(reading: Date, timeZone: string): number {
  const wall = reading.getTime();
  const byOffsetAt = (probe: number) =>
    wall - (wallClock(probe, timeZone).getTime() - probe);
  const before = byOffsetAt(wall - DAY_MS);
  const after = byOffsetAt(wall + DAY_MS);
  return (
    [before, after].find(
      (instant) => wallClock(instant, timeZone).getTime() === wall,
    ) ?? before
  );
}

// 1970-01-05 was a Monday.
const FIRST_MONDAY_MS = 4 * DAY_MS;

/** Numbers ISO weeks in a zone so that consecutive weeks differ by one, across years of 52 and 53 weeks. */
export const weekIndex = (instant: number, timeZone: string) =>
  Math.floor(
    (wallClock(instant, timeZone).getTime() - FIRST_MONDAY_MS) / (7 * DAY_MS),
  );

/** The Monday of a `weekIndex`, as `YYYY-MM-DD`. */
export const weekStart = (index: number) =>
  new Date(FIRST_MONDAY_MS + index * 7 * DAY_MS).toISOString().slice(0, 10);
