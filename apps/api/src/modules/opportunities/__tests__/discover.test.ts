import { TAGS } from '@yvo/contract';
import {
  CARDS_KEPT_OFFLINE,
  DAY_MS,
  EARTH_RADIUS_M,
  HOUR_MS,
  opportunityMatcher,
  rankOpportunities,
} from '@yvo/rules';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { partners } from '../../../database/schema/accounts';
import { checkIns } from '../../../database/schema/check-ins';
import { opportunities } from '../../../database/schema/opportunities';
import { startTestApi } from '../../../testing/test-api';
import { swipe } from '../../swipes/__tests__/swipe-items';
import { findMatching } from '../mirror.sql';

let api;
let towns = 0;
beforeAll(async () => {
  api = await startTestApi();
});
afterEach(() => api.clock.reset());
afterAll(() => api.stop());

const newTown = () => api.make.in({ lat: 10, lng: 2 * towns++ });
const titles = (rows) => rows.map((row) => row.title);
const ids = (rows) => rows.map((row) => row.id);
const north = ({ lat, lng }, metres) => ({
  lat: lat + ((metres / EARTH_RADIUS_M) * 180) / Math.PI,
  lng,
});

async function everyPage(member, path, query = {}) {
  const rows = [];
  let cursor;
  do {
    const { body } = await api
      .as(member)
      .get(path)
      .query({ limit: 3, ...query, cursor })
      .expect(200);
    rows.push(...body.items);
    cursor = body.nextCursor;
  } while (cursor);
  return rows;
}

const attend = (member, { id, startAt }) =>
  api.db.orm.insert(checkIns).values({
    id: randomUUID(),
    userId: member.id,
    opportunityId: id,
    capturedAt: startAt,
    syncedAt: startAt,
    week: 0,
    status: 'accepted',
  });

describe('the stack', () => {
  test('holds only what is published, upcoming, unswiped and in the radius', async () => {
    const make = newTown();
    const member = await make.member({ radiusKm: 10 });
    await make.opportunity({ title: 'Inside', ...north(make.town, 9999) });
    await make.opportunity({ title: 'Outside', ...north(make.town, 10_001) });
    await make.opportunity({ title: 'Started', startsInMs: -1000 });
    for (const status of ['draft', 'pending', 'rejected', 'cancelled'])
      await make.opportunity({ title: status, status });
    const liked = await make.opportunity({ title: 'Liked' });
    const passed = await make.opportunity({ title: 'Passed' });
    await api.sync(member, swipe(liked), swipe(passed, 'pass'));

    expect(titles(await everyPage(member, '/discover'))).toEqual(['Inside']);
  });

  test('ranks by matching tags, then start, then id, across pages', async () => {
    const make = newTown();
    const member = await make.member({ interestTags: ['arts', 'community'] });
    const startAt = api.clock.iso(3 * DAY_MS);
    const tied = await Promise.all(
      [1, 2, 3, 4].map(() => make.opportunity({ tags: ['arts'], startAt })),
    );
    const none = await make.opportunity({
      tags: ['tech'],
      startsInMs: HOUR_MS,
    });
    const sooner = await make.opportunity({ tags: ['tech', 'community'] });
    const both = await make.opportunity({
      tags: ['community', 'arts'],
      startsInMs: 9 * DAY_MS,
    });

    expect(ids(await everyPage(member, '/discover'))).toEqual([
      both.id,
      sooner.id,
      ...ids(tied).sort(),
      none.id,
    ]);
  });

  test.each([
    [
      'the date line, from the west',
      [-16.8, 179.98],
      [-16.8, -179.95],
      [-16.8, -179],
    ],
    [
      'the date line, from the east',
      [-16.8, -179.99],
      [-16.8, 180],
      [-16.8, 179],
    ],
    ['the north pole', [89.95, 0], [89.95, 180], [89.5, 180]],
    ['the south pole', [-90, 0], [-89.9, -77], [-89.5, 0]],
    ['narrow degrees of longitude', [88, 10], [88, 13.5], [88, 14.5]],
  ])('reaches across %s', async (_name, home, near, far) => {
    const at = ([lat, lng]) => api.make.in({ lat, lng });
    const member = await at(home).member({ radiusKm: 15 });
    const inside = await at(near).opportunity();
    const outside = await at(far).opportunity();

    const shown = ids(await everyPage(member, '/discover'));
    expect(shown).toContain(inside.id);
    expect(shown).not.toContain(outside.id);
  });

  test('a bad cursor or limit is a 400 that names it', async () => {
    const member = await newTown().member();
    for (const query of [{ cursor: '1_soon_x' }, { limit: 101 }]) {
      const reply = await api
        .as(member)
        .get('/discover')
        .query(query)
        .expect(400);
      expect(Object.keys(reply.body.fields)).toEqual(Object.keys(query));
    }
  });
});

describe('one opportunity', () => {
  test('has its partner, count and friends, and nothing that is only for staff', async () => {
    const make = newTown();
    const [member, friend, stranger] = await Promise.all(
      [1, 2, 3].map(() => make.member()),
    );
    await make.friends(friend, member);
    const row = await make.opportunity({ capacity: 12, serviceHours: 1.5 });
    for (const each of [member, friend, stranger])
      await api.sync(each, swipe(row));

    const { body } = await api
      .as(member)
      .get(`/opportunities/${row.id}`)
      .expect(200);
    expect(body).toEqual({
      id: row.id,
      partnerId: row.partnerId,
      partner: {
        id: row.partnerId,
        name: 'Greenway Friends',
        verified: true,
        logoUrl: null,
      },
      title: row.title,
      description: row.description,
      tags: row.tags,
      ...make.town,
      address: row.address,
      timeZone: 'America/Chicago',
      startAt: row.startAt,
      endAt: row.endAt,
      checkInRadiusM: 150,
      chipValue: 10,
      capacity: 12,
      serviceHours: 1.5,
      status: 'published',
      interestCount: 3,
      friendsInterested: [
        {
          id: friend.id,
          handle: friend.handle,
          displayName: friend.displayName,
        },
      ],
      mySwipe: 'interest',
      checkedIn: false,
    });
  });

  test('follows every edit to itself and its partner, and keeps typed text as text', async () => {
    const make = newTown();
    const member = await make.member();
    const { id, partnerId } = await make.opportunity();
    const read = async () =>
      (await api.as(member).get(`/opportunities/${id}`).expect(200)).body;
    const edits = {
      title: 'Say "hi" \\ {} 🎨',
      description: 'One\nTwo\t","interestCount":9}',
      tags: ['arts'],
      lat: -1e-7,
      lng: 12.345678901,
      address: 'Elsewhere',
      timeZone: 'Asia/Tokyo',
      startAt: '2020-01-01T00:00:00.123Z',
      endAt: '2090-01-01T00:00:00.000Z',
      checkInRadiusM: 60,
      chipValue: 7,
      capacity: 4,
      serviceHours: 0.25,
      status: 'cancelled',
    };
    for (const [key, value] of Object.entries(edits)) {
      await api.db.orm
        .update(opportunities)
        .set({ [key]: value })
        .where(eq(opportunities.id, id));
      expect(await read()).toMatchObject({ [key]: value, interestCount: 0 });
    }
    for (const edit of [
      { name: 'Renamed' },
      { verified: false },
      { logoUrl: '/logo' },
    ]) {
      await api.db.orm
        .update(partners)
        .set(edit)
        .where(eq(partners.id, partnerId));
      expect((await read()).partner).toMatchObject(edit);
    }
  });

  test('that was never approved reaches no member, even by its id', async () => {
    const make = newTown();
    const member = await make.member();
    for (const status of ['draft', 'pending', 'rejected', 'cancelled']) {
      const { id } = await make.opportunity({ status, publishedAt: null });
      await api.as(member).get(`/opportunities/${id}`).expect(404);
      expect(
        await api.pull(member, 'opportunities', { openedIds: [id] }),
      ).toEqual([]);
    }
  });
});

describe('the calendar', () => {
  test('lists interests and check-ins by start, and drops what is cancelled or over', async () => {
    const make = newTown();
    const member = await make.member();
    const rows = {};
    for (const [title, days] of Object.entries({
      later: 5,
      cancelled: 4,
      passed: 3,
      sooner: 2,
      soonest: 1,
    }))
      rows[title] = await make.opportunity({
        title,
        startsInMs: days * DAY_MS,
      });
    await api.sync(
      member,
      ...Object.values(rows).map((row) =>
        swipe(row, row === rows.passed ? 'pass' : 'interest'),
      ),
    );
    await attend(
      member,
      await make.opportunity({ title: 'on now', startsInMs: -HOUR_MS }),
    );
    await api.db.orm
      .update(opportunities)
      .set({ status: 'cancelled' })
      .where(eq(opportunities.id, rows.cancelled.id));

    expect(titles(await everyPage(member, '/calendar'))).toEqual([
      'on now',
      'soonest',
      'sooner',
      'later',
    ]);
    api.clock.advance(3 * DAY_MS);
    expect(titles(await everyPage(member, '/calendar'))).toEqual(['later']);
  });

  test('follows an opportunity to its new date', async () => {
    const make = newTown();
    const member = await make.member();
    const row = await make.opportunity();
    await api.sync(member, swipe(row));
    await api.db.orm
      .update(opportunities)
      .set({
        startAt: api.clock.iso(30 * DAY_MS),
        endAt: api.clock.iso(31 * DAY_MS),
      })
      .where(eq(opportunities.id, row.id));
    api.clock.advance(20 * DAY_MS);

    expect(ids(await everyPage(member, '/calendar'))).toEqual([row.id]);
    expect(await everyPage(member, '/discover')).toEqual([]);
  });

  test('pages through past check-ins, latest first', async () => {
    const make = newTown();
    const member = await make.member();
    for (const days of [400, 1, 30, 90])
      await attend(
        member,
        await make.opportunity({
          title: `${days}`,
          startsInMs: -days * DAY_MS,
        }),
      );

    expect(
      titles(await everyPage(member, '/calendar', { when: 'past' })),
    ).toEqual(['1', '30', '90', '400']);
  });
});

describe('the mirrored collection', () => {
  test('holds what the member needs offline, wherever it is', async () => {
    const make = newTown();
    const away = newTown();
    const [member, friend] = [await make.member(), await make.member()];
    await make.friends(member, friend);
    await make.opportunity({ title: 'card' });
    await make.opportunity({ title: 'on now', startsInMs: -HOUR_MS });
    await make.opportunity({ title: 'over', startsInMs: -DAY_MS });
    await attend(
      member,
      await away.opportunity({ title: 'attended', startsInMs: -90 * DAY_MS }),
    );
    const later = (title) =>
      away.opportunity({ title, startsInMs: 3 * DAY_MS });
    await api.sync(
      member,
      swipe(await later('liked')),
      swipe(await later('passed'), 'pass'),
    );
    await api.sync(
      friend,
      swipe(await later("friend's")),
      swipe(await later("friend's pass"), 'pass'),
    );
    await away.opportunity({ title: 'on here', startsInMs: -HOUR_MS });
    const opened = await later('opened');

    const rows = await api.pull(member, 'opportunities', {
      openedIds: [opened.id],
      here: away.town,
    });
    expect(titles(rows)).toEqual([
      'attended',
      'liked',
      'on here',
      'on now',
      'opened',
      'passed',
      'card',
      "friend's",
      'over',
    ]);
  });

  test('is bounded, keeps 200 cards ahead, and finds what a filter or search asks for beyond them', async () => {
    const make = newTown();
    const member = await make.member();
    const { id: partnerId } = await make.partner();
    const made = [];
    for (let hours = 1; hours <= 300; hours++)
      made.push(
        await make.opportunity({ partnerId, startsInMs: hours * HOUR_MS }),
      );
    const last = await make.opportunity({
      title: 'Chess',
      tags: ['learning'],
      startsInMs: 99 * DAY_MS,
    });
    await api.sync(
      member,
      ...made.slice(0, 40).map((row) => swipe(row, 'pass')),
    );

    const held = async (filter) =>
      ids(await api.pull(member, 'opportunities', { filter }));
    const ahead = ids(made.slice(40, 40 + CARDS_KEPT_OFFLINE));
    expect(await held({})).toEqual(expect.arrayContaining(ahead));
    expect(await held({})).not.toContain(last.id);
    for (const filter of [{ tags: ['learning'] }, { text: 'chess' }])
      expect(await held(filter)).toEqual(
        expect.arrayContaining([...ahead, last.id]),
      );
  });

  test('agrees with the rule that the device runs', async () => {
    const make = newTown();
    const words = [
      'Café',
      'STRAẞE',
      "St. Mary's",
      'Łódź',
      'clean-up',
      '100%',
      'Ærø',
    ];
    const typed = [
      'cafe',
      'strasse',
      'st marys',
      'LODZ',
      'up clean',
      '100',
      'aero',
      'arts',
      'caf up',
      '%_',
    ];
    const near = fc.double({ min: -0.2, max: 0.2, noNaN: true });
    const tags = fc.subarray(TAGS.slice(3, 7));
    const word = fc.constantFrom(...words);
    const drafts = fc.sample(
      fc.record({
        title: word,
        description: word,
        name: word,
        tags,
        lat: near.map((offset) => make.town.lat + offset),
        lng: near.map((offset) => make.town.lng + offset),
        serviceHours: fc.constantFrom(0, 2),
        startsInMs: fc.integer({ min: 1, max: 9 }).map((days) => days * DAY_MS),
      }),
      { numRuns: 60, seed: 3 },
    );
    const openedIds = [];
    for (const { name, ...draft } of drafts) {
      const { id: partnerId } = await make.partner({ name });
      openedIds.push((await make.opportunity({ ...draft, partnerId })).id);
    }
    const member = await make.member({ interestTags: TAGS.slice(4, 6) });
    const all = [];
    for (const id of openedIds)
      all.push((await api.as(member).get(`/opportunities/${id}`)).body);
    const onDevice = (filter) =>
      ids(
        rankOpportunities(
          all.filter(opportunityMatcher(member, filter, api.clock.iso())),
          member,
        ),
      );
    expect(ids(await everyPage(member, '/discover', { limit: 7 }))).toEqual(
      onDevice({}),
    );

    const day = fc
      .integer({ min: 0, max: 9 })
      .map((days) => api.clock.iso((days + 0.5) * DAY_MS));
    const filters = fc.record(
      {
        tags,
        from: day,
        to: day,
        withinKm: fc.constantFrom(2, 10, 50),
        serviceOnly: fc.boolean(),
        near: fc.constant(north(make.town, 12_000)),
        text: fc.constantFrom(...typed),
      },
      { requiredKeys: [] },
    );
    await fc.assert(
      fc.asyncProperty(filters, async (filter) => {
        expect(
          ids(await findMatching(api.db, member, filter, api.clock.iso())),
        ).toEqual(onDevice(filter));
      }),
      { numRuns: 80, seed: 3 },
    );
  });
});
