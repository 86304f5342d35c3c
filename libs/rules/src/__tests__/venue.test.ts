import fc from 'fast-check';
import {
  formatCoordinates,
  pastedCoordinatesField,
} from '../pasted-coordinates';
import {
  fromVenueTime,
  nextWeekly,
  toVenueTime,
  venueTimeField,
} from '../venue-time';

const { read } = pastedCoordinatesField;

describe('pasted coordinates', () => {
  test.each([
    '41.8827, -87.6233',
    ' (41.8827000,-87.6233000)\n',
    '41.8827 −87.6233',
    '41,8827, -87,6233',
    '41,8827; -87,6233',
    '41.8827/-87.6233',
    '\u200e41.88270° N, 87.62330° W',
    '41,88270° N, 87,62330° W',
    '87.6233w 41.8827n',
    `41°52'57.7"N 87°37'23.9"W`,
    '41° 52′ 57.7″ N, 87° 37′ 23.9″ W',
    "N 41° 52.962' W 087° 37.398'",
    'geo:41.8827,-87.6233?z=19',
    'https://www.google.com/maps/place/Cloud+Gate/@41.8,-87.7,12z/data=!3m1!4b1!4m6!3m5!1s0x0:0x1!8m2!3d41.8827!4d-87.6233!16z?entry=ttu',
    'https://www.google.com/maps/@41.8827,-87.6233,18.5z',
    'https://www.google.com/maps/search/41.8827,+-87.6233?entry=tts',
    'https://www.google.com/maps/search/?api=1&query=41.8827%2C-87.6233',
    'Dropped pin\nhttps://maps.google.com/?q=41.8827,-87.6233',
    'https://maps.apple.com/?address=201%20E%20Randolph&ll=41.8827,-87.6233&q=100%25%20Club',
    'https://maps.apple.com/place?coordinate=41.8827%2C-87.6233&name=Marked%20Location',
    'https://maps.google.com/maps?ll=41.8,-87.7&q=41.8827,-87.6233',
    'https://maps.apple.com/?daddr=41.8827,-87.6233',
    'geo:0,0?q=41.8827,%20-87.6233(Cloud%20Gate)',
    'https://www.openstreetmap.org/#map%3D19%2F41.8827%2F-87.6233',
    'https://www.openstreetmap.org/?mlat=41.8827&mlon=-87.6233#map=11/41.8/-87.7',
    'https://www.openstreetmap.org/#map=19/41.882700/-87.623300',
  ])('%j', (pasted) => {
    expect(read(pasted)).toEqual({
      value: {
        lat: expect.closeTo(41.8827, 4),
        lng: expect.closeTo(-87.6233, 4),
      },
    });
  });

  test('a south or a minus also holds below one degree', () => {
    expect(read(`0°30'S 0°15'E`)).toEqual({ value: { lat: -0.5, lng: 0.25 } });
    expect(read(`-0°30' -0°15'`)).toEqual({ value: { lat: -0.5, lng: -0.25 } });
  });

  test.each([
    ['', 'Paste coordinates'],
    ['Chicago', 'Paste coordinates'],
    ['41.8827', 'Paste coordinates'],
    ['41,8827', 'Paste coordinates'],
    ['41.8 N 87.6 S', 'Paste coordinates'],
    ['1'.repeat(1990), 'Paste coordinates'],
    ['-122.42, 37.77', 'off the map'],
    [`41°72'N 87°37'W`, 'off the map'],
    ['https://maps.app.goo.gl/abc123', "doesn't hold a pin"],
    ['https://www.google.com/maps/@41.88,-87.63,11z', "doesn't hold a pin"],
    [
      'https://www.openstreetmap.org/#map=11/41.88/-87.63',
      "doesn't hold a pin",
    ],
    ...[
      'geo:0,0?q=Chicago',
      'geo:0.0,0.0?q=Chicago',
      'https://www.google.com/maps/place/Cloud+Gate/@41.8827,-87.6259,17z',
      'https://www.google.com/maps/search/library/@41.88,-87.63,17z',
      'https://www.google.com/maps/dir/Home/Park/@41.88,-87.63,17z',
      'https://www.google.com/maps/dir/Home/Park/data=!8m2!3d41.88!4d-87.63!1m0',
      'https://maps.google.com/maps?q=library&ll=41.88,-87.63&z=11',
      'https://maps.apple.com/?q=library&sll=41.88,-87.63',
      'https://www.openstreetmap.org/directions?route=41.8%2C-87.6%3B41.9%2C-87.7#map=17/41.85/-87.65',
    ].map((link) => [link, "doesn't hold a pin"]),
  ])('refusal %#', (pasted, why) => {
    expect(read(pasted)).toEqual({ error: expect.stringContaining(why) });
  });

  test('a written pin reads back the same', () => {
    const millionths = (most) =>
      fc
        .integer({ min: -most * 1e6, max: most * 1e6 })
        .map((value) => value / 1e6);
    fc.assert(
      fc.property(
        fc.record({ lat: millionths(90), lng: millionths(180) }),
        (pin) => {
          expect(read(formatCoordinates(pin))).toEqual({ value: pin });
        },
      ),
      { seed: 1 },
    );
  });
});

describe('venue time', () => {
  const CHICAGO = 'America/Chicago';
  const shift = { startAt: '2027-03-13T10:00', endAt: '2027-03-13T12:30' };

  test('10:00 in Chicago on 2027-03-13, copied to a week later, is 16:00Z and then 15:00Z', () => {
    expect(fromVenueTime(shift.startAt, CHICAGO)).toBe(
      '2027-03-13T16:00:00.000Z',
    );
    const copy = nextWeekly(shift, '2027-03-01T09:00');
    expect(fromVenueTime(copy.startAt, CHICAGO)).toBe(
      '2027-03-20T15:00:00.000Z',
    );
    expect(toVenueTime(fromVenueTime(copy.endAt, CHICAGO), CHICAGO)).toBe(
      '2027-03-20T12:30',
    );
  });

  test('a copy of an old shift lands on its next weekday still to come', () => {
    expect(nextWeekly(shift, '2027-04-03T09:59').startAt).toBe(
      '2027-04-03T10:00',
    );
    expect(nextWeekly(shift, '2027-04-03T10:00').startAt).toBe(
      '2027-04-10T10:00',
    );
  });

  test.each(['', '0002-03-13T10:00', '2027-13-01T10:00', '2027-02-30T10:00'])(
    '%j is not a time yet',
    (typed) => {
      expect(venueTimeField.read(typed)).toHaveProperty('error');
    },
  );
});
