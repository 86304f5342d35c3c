import type { Opportunity } from '@yvo/contract';
import { byStart, checkInWindow, DAY_MS, wallClock } from '@yvo/rules';

/** A date with no zone, as days since 1970. */
export type Day = number;

export const dayOf = (utcReading: Date): Day =>
  Math.floor(utcReading.getTime() / DAY_MS);

export const dateOf = (day: Day) => new Date(day * DAY_MS);

const venueDay = (instant: number, { timeZone }: Opportunity) =>
  dayOf(wallClock(instant, timeZone));

/** The first and last date that it is on, by the venue's clock. Ending at midnight adds no day. */
export const daysOf = (row: Opportunity) => ({
  first: venueDay(Date.parse(row.startAt), row),
  last: venueDay(Date.parse(row.endAt) - 1, row),
});

/** Interests and check-ins: `upcoming` soonest first, `past` latest first. A missed interest stays while it can still be claimed. */
export function selectCalendar(
  rows: readonly Opportunity[],
  now: number,
  checkingIn: ReadonlySet<string> = new Set(),
) {
  const entries = rows
    .filter(
      (row) =>
        row.checkedIn ||
        (row.status === 'published' &&
          (row.mySwipe === 'interest' || checkingIn.has(row.id)) &&
          checkInWindow(row).lastArrivalAt > now),
    )
    .sort(byStart);
  const isOver = (row: Opportunity) => Date.parse(row.endAt) <= now;
  return {
    upcoming: entries.filter((row) => !isOver(row)),
    past: entries.filter(isOver).reverse(),
  };
}

const WEEK = 7;

/** The first day of the month that lies `months` away. */
export function monthFrom(day: Day, months = 0): Day {
  const date = dateOf(day);
  return dayOf(
    new Date(Date.UTC(date.getUTCFullYear(), date.getUTCMonth() + months)),
  );
}

/** The month of a day as weeks from Monday, with null where another month's days would be. */
export function weeksOf(day: Day): (Day | null)[][] {
  const first = monthFrom(day);
  const next = monthFrom(day, 1);
  const monday = first - ((dateOf(first).getUTCDay() + WEEK - 1) % WEEK);
  return Array.from({ length: Math.ceil((next - monday) / WEEK) }, (_, week) =>
    Array.from({ length: WEEK }, (_, weekday) => {
      const each = monday + week * WEEK + weekday;
      return each >= first && each < next ? each : null;
    }),
  );
}
