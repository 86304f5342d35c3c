import { expect, test } from '@jest/globals';
import { FILTERS, toDiscoverFilter } from '../filters';

const march = (day) => new Date(2027, 2, day);
const filterOf = (chosen, day, position = null) =>
  toDiscoverFilter(
    { ...FILTERS.initial, ...chosen },
    march(day).getTime(),
    position,
  );

test.each([
  ['today', 10, 10, 11],
  ['week', 10, 10, 18],
  ['weekend', 8, 13, 15],
  ['weekend', 13, 13, 15],
  ['weekend', 14, 13, 15],
  ['weekend', 15, 20, 22],
])(
  '"%s" on %i March runs from the start of day %i to the start of day %i',
  (when, day, from, to) => {
    expect(filterOf({ when }, day)).toEqual({
      from: march(from).toISOString(),
      to: march(to).toISOString(),
    });
  },
);

test('"Near me" sends a rounded position, and falls back to home without one', () => {
  expect(
    filterOf({ nearMe: true }, 1, { lat: 41.87654, lng: -87.62345 }),
  ).toEqual({ near: { lat: 41.88, lng: -87.62 } });
  expect(filterOf({ nearMe: true }, 1)).toEqual({});
  expect(filterOf({}, 1, { lat: 41, lng: -87 })).toEqual({});
});
