import { expect, it } from '@jest/globals';
import {
  formatAgo,
  formatDistance,
  formatList,
  formatSigned,
  formatVenueTime,
  plural,
  withDayHeadings,
} from '../format';

// Wednesday 6 January 2027, 21:00 in Chicago, when it is already Thursday in UTC.
const NOW = '2027-01-07T03:00:00Z';

it.each([
  ['2027-01-07T04:00Z', '2027-01-07T05:00Z', 'Today 22:00 to 23:00'],
  ['2027-01-07T05:00Z', '2027-01-07T06:00Z', 'Today 23:00 to Tomorrow 00:00'],
  ['2027-01-09T16:00Z', '2027-01-09T18:30Z', 'Sat 10:00 to 12:30'],
  ['2027-01-13T16:00Z', '2027-01-13T17:00Z', 'Wed 13 Jan 10:00 to 11:00'],
  ['2027-03-20T15:00Z', '2027-03-20T16:00Z', 'Sat 20 Mar 10:00 to 11:00'],
  ['2026-12-30T16:00Z', '2026-12-30T17:00Z', 'Wed 30 Dec 2026 10:00 to 11:00'],
])('%s to %s reads "%s" at a venue in Chicago', (startAt, endAt, words) => {
  const timeZone = 'America/Chicago';
  expect(formatVenueTime({ startAt, endAt, timeZone }, NOW)).toBe(words);
});

it.each([
  [84, '80 m'],
  [996, '1 km'],
  [1840, '1.8 km'],
  [24_400, '24 km'],
  [1_250_000, '1,250 km'],
])('%i metres read "%s"', (metres, words) => {
  expect(formatDistance(metres)).toBe(words);
});

it('writes amounts and lists as people do', () => {
  expect([plural(1, 'chip'), plural(1200, 'chip')]).toEqual([
    '1 chip',
    '1,200 chips',
  ]);
  expect([formatSigned(15), formatSigned(-30)]).toEqual(['+15', '−30']);
  expect(formatList(['Maya'])).toBe('Maya');
  expect(formatList(['Maya', 'Jo', 'Sam'])).toBe('Maya, Jo and Sam');
});

const local = (day: number, hour: number, minute = 0) =>
  new Date(2027, 0, day, hour, minute);

it.each([
  [local(6, 15, 1), 'Just now'],
  [local(6, 14, 48), '12 min ago'],
  [local(6, 11, 30), '3 h ago'],
  [local(5, 18, 4), '18:04'],
])('%s was "%s"', (instant, words) => {
  expect(formatAgo(instant, local(6, 15))).toBe(words);
});

it("heads each of the phone's days once", () => {
  const items = [local(6, 9), local(6, 0), local(5, 23, 59), local(2, 12)].map(
    (at, index) => ({ id: String(index), at }),
  );
  const rows = withDayHeadings(items, ({ at }) => at, local(6, 15));
  expect(rows.map((row) => (row.type === 'day' ? row.label : row.key))).toEqual(
    ['Today', '0', '1', 'Yesterday', '2', 'Sat 2 Jan', '3'],
  );
});
