import { DAY_MS, HOUR_MS, MINUTE_MS, wallClock } from '@yvo/rules';

/** An ISO time, milliseconds or a date. */
export type Instant = string | number | Date;

const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];
const MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');
const NEAR_DAYS = ['Yesterday', 'Today', 'Tomorrow'];

const toMs = (instant: Instant) => new Date(instant).getTime();

/** A date whose UTC fields read as a clock does in the zone, or on this device without one. */
function reading(instant: Instant, timeZone?: string): Date {
  const date = new Date(instant);
  return timeZone
    ? wallClock(date.getTime(), timeZone)
    : new Date(date.getTime() - date.getTimezoneOffset() * MINUTE_MS);
}

const dayOfReading = (date: Date) => Math.floor(date.getTime() / DAY_MS);

export const dayNumber = (instant: Instant, timeZone?: string) =>
  dayOfReading(reading(instant, timeZone));

/** "1,250" */
export const formatNumber = (value: number) =>
  String(Math.round(value * 100) / 100).replace(/\B(?=(\d{3})+(?!\d))/g, ',');

/** "1 chip", "3 chips" */
export const plural = (count: number, one: string, many = `${one}s`) =>
  `${formatNumber(count)} ${count === 1 ? one : many}`;

/** "+15", "−30" */
export const formatSigned = (value: number) =>
  `${value < 0 ? '−' : '+'}${formatNumber(Math.abs(value))}`;

/** "Maya, Jo and Sam" */
export const formatList = (names: readonly string[]) =>
  [names.slice(0, -1).join(', '), ...names.slice(-1)]
    .filter(Boolean)
    .join(' and ');

export const firstName = (displayName: string) =>
  displayName.trim().split(/\s+/)[0] ?? '';

/** "80 m", "1.8 km", "24 km" */
export function formatDistance(metres: number): string {
  const rounded = Math.round(metres / 10) * 10;
  if (rounded < 1000) return `${rounded} m`;
  const step = metres < 10_000 ? 100 : 1000;
  return `${formatNumber((Math.round(metres / step) * step) / 1000)} km`;
}

/** "16:20" */
export const formatClock = (instant: Instant, timeZone?: string) =>
  reading(instant, timeZone).toISOString().slice(11, 16);

/** "13 Mar 2027" */
export function formatDate(instant: Instant, timeZone?: string): string {
  const date = reading(instant, timeZone);
  return `${date.getUTCDate()} ${MONTHS[date.getUTCMonth()]} ${date.getUTCFullYear()}`;
}

/** "Today", "Tomorrow", "Yesterday", "Sat" in the coming week, else "Sat 13 Mar", with the year if it differs. */
export function formatDay(instant: Instant, now: Instant, timeZone?: string) {
  const date = reading(instant, timeZone);
  const today = reading(now, timeZone);
  const ahead = dayOfReading(date) - dayOfReading(today);
  const near = NEAR_DAYS[ahead + 1];
  if (near) return near;
  const weekday = `${WEEKDAYS[date.getUTCDay()]}`;
  if (ahead > 0 && ahead < 7) return weekday;
  const day = `${weekday} ${date.getUTCDate()} ${MONTHS[date.getUTCMonth()]}`;
  const year = date.getUTCFullYear();
  return year === today.getUTCFullYear() ? day : `${day} ${year}`;
}

/** "Today 16:20", "Sat 10:00" */
export const formatMoment = (
  instant: Instant,
  now: Instant,
  timeZone?: string,
) => `${formatDay(instant, now, timeZone)} ${formatClock(instant, timeZone)}`;

/** "Sat 10:00 to 12:30", by the venue's clock. */
export function formatVenueTime(
  event: { startAt: Instant; endAt: Instant; timeZone: string },
  now: Instant,
) {
  const { startAt, endAt, timeZone } = event;
  const end =
    dayNumber(startAt, timeZone) === dayNumber(endAt, timeZone)
      ? formatClock(endAt, timeZone)
      : formatMoment(endAt, now, timeZone);
  return `${formatMoment(startAt, now, timeZone)} to ${end}`;
}

/** "Just now", "12 min ago" and "3 h ago" today; after that the time, for a list that is grouped by day. */
export function formatAgo(instant: Instant, now: Instant): string {
  const elapsed = toMs(now) - toMs(instant);
  if (elapsed < MINUTE_MS) return 'Just now';
  if (elapsed < HOUR_MS) return `${Math.floor(elapsed / MINUTE_MS)} min ago`;
  return dayNumber(instant) === dayNumber(now)
    ? `${Math.floor(elapsed / HOUR_MS)} h ago`
    : formatClock(instant);
}

export type DayRow<Item> =
  | { type: 'day'; key: string; label: string }
  | { type: 'item'; key: string; item: Item };

/** List rows with a heading before each day's items. The items are already in order. */
export function withDayHeadings<Item extends { id: string }>(
  items: readonly Item[],
  timeOf: (item: Item) => Instant,
  now: Instant,
): DayRow<Item>[] {
  const rows: DayRow<Item>[] = [];
  const headed = new Set<number>();
  for (const item of items) {
    const day = dayNumber(timeOf(item));
    if (!headed.has(day)) {
      headed.add(day);
      const label = formatDay(timeOf(item), now);
      rows.push({ type: 'day', key: `day-${day}`, label });
    }
    rows.push({ type: 'item', key: item.id, item });
  }
  return rows;
}
