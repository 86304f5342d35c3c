import { getISOWeek, parseISO } from 'date-fns';
import { readFileSync } from 'node:fs';
import {
  distanceM,
  instantOfWallClock,
  wallClock,
  weekIndex,
  weekStart,
} from '..';

const CHICAGO = 'America/Chicago';

test.each([
  ['2027-03-13T10:00', '2027-03-13T16:00'],
  ['2027-03-20T10:00', '2027-03-20T15:00'],
  ['2027-03-14T02:30', '2027-03-14T08:30'],
  ['2027-11-07T01:30', '2027-11-07T06:30'],
  ['2027-01-06T00:00', '2027-01-06T06:00'],
])('%s in Chicago is %sZ', (wall, instant) => {
  expect(instantOfWallClock(new Date(`${wall}Z`), CHICAGO)).toBe(
    Date.parse(`${instant}Z`),
  );
});

test('a wall clock follows zones that are not whole hours', () => {
  expect(
    wallClock(Date.parse('2027-01-06T18:15Z'), 'Asia/Kathmandu').toISOString(),
  ).toBe('2027-01-07T00:00:00.000Z');
});

test("a phone that lacks the venue's zone reads its own clock", () => {
  const { DateTimeFormat } = Intl;
  const oldPhone = jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation((locale, { timeZone = 'Europe/Kiev', ...options }) => {
      if (timeZone === 'Europe/Kyiv')
        throw new RangeError('Invalid timezone name!');
      return new DateTimeFormat(locale, { ...options, timeZone });
    });
  const reading = wallClock(Date.parse('2027-07-06T18:15Z'), 'Europe/Kyiv');
  oldPhone.mockRestore();
  expect(reading.toISOString()).toBe('2027-07-06T21:15:00.000Z');
});

test('the server knows every zone that a venue can be given, so it never reads its own clock', () => {
  const zones = readFileSync(
    require.resolve('@photostructure/tz-lookup'),
    'utf8',
  ).match(/(?<=")[A-Z][a-z]+\/[\w/+-]+(?=")/g);
  expect(zones).toContain('America/Coyhaique');
  for (const timeZone of zones)
    expect(() => new Intl.DateTimeFormat('en-US', { timeZone })).not.toThrow();
});

test.each([
  ['2026-12-22T18:00Z', 52],
  ['2027-01-02T18:00Z', 53],
  ['2027-01-11T02:00Z', 1],
  ['2027-01-11T06:00Z', 2],
])('%s is in ISO week %i in Chicago', (instant, week) => {
  const monday = parseISO(weekStart(weekIndex(Date.parse(instant), CHICAGO)));
  expect([monday.getDay(), getISOWeek(monday)]).toEqual([1, week]);
});

test('distance crosses the date line and the pole', () => {
  expect(
    distanceM({ lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 }),
  ).toBeCloseTo(111_195.08, 1);
  expect(distanceM({ lat: 89.5, lng: 0 }, { lat: 89.5, lng: 180 })).toBeCloseTo(
    111_195.08,
    1,
  );
});
