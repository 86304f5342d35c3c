import fc from 'fast-check';
import {
  currentStreak,
  DAY_MS,
  distanceM,
  isImpossibleTravel,
  judgeCheckIn,
  longestStreak,
  MINUTE_MS,
  streakNotice,
} from '..';

const START = Date.parse('2027-03-13T16:00:00Z');
const END = Date.parse('2027-03-13T18:00:00Z');
const venue = {
  status: 'published',
  partnerId: 'p',
  lat: 41.88,
  lng: -87.63,
  checkInRadiusM: 150,
  startAt: new Date(START).toISOString(),
  endAt: new Date(END).toISOString(),
};
const north = (metres, rest = {}) => ({
  lat: venue.lat + metres / 111_195.08,
  lng: venue.lng,
  ...rest,
});
const judge = ({ now, ...change }) => {
  const attempt = {
    venue,
    memberPartnerId: null,
    alreadyCheckedIn: false,
    capturedAt: START,
    position: north(0),
    ...change,
  };
  return judgeCheckIn(attempt, now ?? attempt.capturedAt);
};
const OPENS = START - 30 * MINUTE_MS;
const everythingWrong = { position: north(2000), capturedAt: END + 1 };

test.each([
  ['as the window opens', { capturedAt: OPENS }, null],
  ['just before', { capturedAt: OPENS - 1 }, 'outside_window'],
  ['as it closes', { capturedAt: END }, null],
  ['just after', { capturedAt: END + 1 }, 'outside_window'],
  ['5 minutes ahead of the server', { now: START - 5 * MINUTE_MS }, null],
  ['further ahead', { now: START - 5 * MINUTE_MS - 1 }, 'outside_window'],
  ['arriving 7 days after the end', { now: END + 7 * DAY_MS }, null],
  ['arriving later', { now: END + 7 * DAY_MS + 1 }, 'outside_window'],
  [
    'exactly on the limit',
    {
      position: north(150),
      venue: { ...venue, checkInRadiusM: distanceM(venue, north(150)) },
    },
    null,
  ],
  [
    '151 m with unknown accuracy',
    { position: north(151, { accuracyM: null }) },
    'too_far',
  ],
  [
    '249 m with poor accuracy',
    { position: north(249, { accuracyM: 5000 }) },
    null,
  ],
  [
    '251 m with poor accuracy',
    { position: north(251, { accuracyM: 5000 }) },
    'too_far',
  ],
  [
    'a mocked position',
    { position: north(0, { mocked: true }) },
    'not_allowed',
  ],
  ['staff at their own event', { memberPartnerId: 'p' }, 'not_allowed'],
  ["staff at another's event", { memberPartnerId: 'q' }, null],
  [
    'cancelled before all else',
    {
      ...everythingWrong,
      alreadyCheckedIn: true,
      venue: { ...venue, status: 'cancelled' },
    },
    'cancelled',
  ],
  [
    'duplicate before the window',
    { ...everythingWrong, alreadyCheckedIn: true },
    'duplicate',
  ],
  ['the window before distance', everythingWrong, 'outside_window'],
  [
    '"I was there" on the last day',
    { position: null, capturedAt: END + 7 * DAY_MS },
    null,
  ],
  [
    '"I was there" too late',
    { position: null, capturedAt: END + 7 * DAY_MS + 1 },
    'outside_window',
  ],
  [
    '"I was there" too early',
    { position: null, capturedAt: OPENS - 1 },
    'outside_window',
  ],
])('check-in: %s', (_name, change, code) => expect(judge(change)).toBe(code));

test.each([
  [199_000, 60, false],
  [201_000, 60, true],
  [180, 0, false],
  [5000, -1, true],
])('%d m in %d minutes is impossible: %s', (metres, minutes, impossible) => {
  const seen = (away, at) =>
    north(away, { capturedAt: new Date(at).toISOString() });
  expect(
    isImpossibleTravel(
      seen(0, START),
      seen(metres, START + minutes * MINUTE_MS),
    ),
  ).toBe(impossible);
});

test('a streak lives through the current week and no longer', () => {
  const weeks = new Set([1, 2, 3, 4, 8, 9]);
  expect([9, 10, 11].map((week) => currentStreak(weeks, week))).toEqual([
    2, 2, 0,
  ]);
  expect(longestStreak(weeks)).toBe(4);
});

test('weeks synced in any order give each notice to a run that had not had it', () => {
  fc.assert(
    fc.property(
      fc.shuffledSubarray([0, 1, 2, 3, 4, 5, 6, 7], { minLength: 8 }),
      (order) => {
        const notices = order.map((week, index) =>
          streakNotice(new Set(order.slice(0, index)), week),
        );
        expect(notices.filter(Boolean)).toEqual([4, 8]);
      },
    ),
    { seed: 4 },
  );
});
