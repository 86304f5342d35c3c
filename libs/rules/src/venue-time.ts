import type { Field } from './fields';
import { DAY_MS, instantOfWallClock, wallClock } from './time';

/** What the venue's clock reads, with no zone: `2027-03-13T10:00`. */
export type VenueTime = string;

const WEEK_MS = 7 * DAY_MS;

const readingMs = (time: VenueTime) => Date.parse(`${time}:00Z`);
const written = (ms: number) => new Date(ms).toISOString().slice(0, 16);

export const venueTimeField: Field<VenueTime> = {
  schema: { type: 'string' },
  read: (input) =>
    typeof input === 'string' &&
    /^[2-9]\d{3}-\d\d-\d\dT\d\d:\d\d$/.test(input) &&
    !Number.isNaN(readingMs(input)) &&
    // Node rolls 30 February over, and Hermes a 13th month or a 25th hour too.
    written(readingMs(input)) === input
      ? { value: input }
      : { error: 'Choose a date and a time.' },
};

export const toVenueTime = (instant: string | number, timeZone: string) =>
  written(wallClock(new Date(instant).getTime(), timeZone).getTime());

export const fromVenueTime = (time: VenueTime, timeZone: string) =>
  new Date(
    instantOfWallClock(new Date(readingMs(time)), timeZone),
  ).toISOString();

export interface VenueSchedule {
  startAt: VenueTime;
  endAt: VenueTime;
}

/** The same length from a new start. */
export function moveSchedule(
  { startAt, endAt }: VenueSchedule,
  newStart: VenueTime,
): VenueSchedule {
  const endMs = readingMs(endAt) + readingMs(newStart) - readingMs(startAt);
  return { startAt: newStart, endAt: written(endMs) };
}

/** The next week in which a shift is still to come, at the same time on the venue's clock, whatever daylight saving does. */
export function nextWeekly(
  schedule: VenueSchedule,
  now: VenueTime,
): VenueSchedule {
  const startMs = readingMs(schedule.startAt);
  const weeksPast = Math.floor((readingMs(now) - startMs) / WEEK_MS);
  const weeks = Math.max(weeksPast, 0) + 1;
  return moveSchedule(schedule, written(startMs + weeks * WEEK_MS));
}
