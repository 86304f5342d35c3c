import { afterAll, beforeAll, describe, expect, it } from '@jest/globals';
import type { AppNotification, NotificationPage } from '@yvo/contract';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@yvo/rules';
import { eq } from 'drizzle-orm';
import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { resolve } from 'node:path';
import { promisify } from 'node:util';
import { opportunities } from '../../../database/schema/opportunities';
import type { TestAccount } from '../../../testing/fixtures';
import { notify } from '../../../testing/notify';
import { startTestApi, type TestApi } from '../../../testing/test-api';
import { NewOpportunitiesJob } from '../new-opportunities.job';
import { RemindersJob } from '../reminders.job';

let api: TestApi;
let towns = 0;
const newTown = () => api.make.in({ lat: 10, lng: 5 * ++towns });

beforeAll(async () => {
  api = await startTestApi();
});
afterAll(() => api.stop());

const inboxOf = async (member: TestAccount, query = {}) =>
  (await api.as(member).get('/notifications').query(query).expect(200))
    .body as NotificationPage;
const titlesOf = async (member: TestAccount) =>
  (await inboxOf(member)).items.map(({ title }) => title);

async function after(ms: number) {
  api.clock.advance(ms);
  await api.runJobs();
}

describe('the list', () => {
  it('pages newest first with no gap or repeat, and counts all unread on every page', async () => {
    const member = await api.make.member();
    for (let n = 1; n <= 7; n++) {
      api.clock.advance(1000);
      await notify(api, member, { title: `No. ${n}` });
    }
    const seen: AppNotification[] = [];
    let cursor: string | null | undefined;
    do {
      const page = await inboxOf(member, { limit: 3, cursor });
      expect(page.unreadCount).toBe(7);
      seen.push(...page.items);
      cursor = page.nextCursor;
    } while (cursor);
    expect(seen.map(({ title }) => title)).toEqual(
      [7, 6, 5, 4, 3, 2, 1].map((n) => `No. ${n}`),
    );
    expect(await api.pull(member, 'notifications')).toEqual(seen);
    expect(await api.pull(member, 'inbox')).toEqual([{ unreadCount: 7 }]);
  });

  it('is empty for a new member, and refuses a made-up cursor by name', async () => {
    const member = await api.make.member();
    expect(await inboxOf(member)).toEqual({
      items: [],
      nextCursor: null,
      unreadCount: 0,
    });
    const reply = await api
      .as(member)
      .get('/notifications?cursor=x')
      .expect(400);
    expect(reply.body.fields).toHaveProperty('cursor');
  });

  it('keeps a notification for 90 days', async () => {
    const member = await api.make.member();
    await notify(api, member);
    await after(90 * DAY_MS - 2 * HOUR_MS);
    expect((await inboxOf(member)).unreadCount).toBe(1);
    await after(3 * HOUR_MS);
    expect(await inboxOf(member)).toMatchObject({ items: [], unreadCount: 0 });
  });
});

describe('reading', () => {
  it("marks one's own only, and tells one's other devices the count", async () => {
    const [member, other] = [await api.make.member(), await api.make.member()];
    for (const to of [member, member, other]) await notify(api, to);
    const [mine] = (await inboxOf(member)).items;
    const [theirs] = (await inboxOf(other)).items;
    const device = await api.connect(member);

    const results = await api.sync(member, {
      kind: 'read',
      notificationIds: [mine?.id, theirs?.id, randomUUID()],
    });

    expect(results).toMatchObject([{ status: 'accepted' }]);
    expect((await inboxOf(member)).unreadCount).toBe(1);
    expect((await inboxOf(other)).unreadCount).toBe(1);
    await device.settled();
    expect(device.events).toEqual([['unread', { unreadCount: 1 }]]);
  });

  it('"mark all read" leaves unread what arrived after the tap', async () => {
    const member = await api.make.member();
    await notify(api, member, { title: 'Before' });
    const upTo = (await inboxOf(member)).items[0]?.createdAt;
    api.clock.advance(1000);
    await notify(api, member, { title: 'After' });

    await api.sync(member, { kind: 'read', notificationIds: [], upTo });

    expect(await inboxOf(member)).toMatchObject({
      unreadCount: 1,
      items: [{ title: 'After', readAt: null }, { readAt: expect.any(String) }],
    });
  });
});

describe('switches', () => {
  it.each([
    'new_opportunity',
    'streak',
    'milestone',
    'event_reminder',
    'friend_request',
    'redemption',
  ] as const)(
    'turning %s off stops it, stored and live, and never a notice',
    async (type) => {
      const member = await api.make.member();
      const device = await api.connect(member);
      const turn = (on: boolean) =>
        api
          .as(member)
          .patch('/me/settings')
          .send({ pushOptIn: { [type]: on } })
          .expect(200);

      await turn(false);
      await notify(api, member, { type, title: 'Muted' });
      await notify(api, member, { type: 'notice', title: 'Notice' });
      await turn(true);
      await notify(api, member, { type, title: 'Heard' });

      expect((await titlesOf(member)).sort()).toEqual(['Heard', 'Notice']);
      await device.settled();
      expect(
        device.events.filter(([name]) => name === 'notification'),
      ).toMatchObject([
        ['notification', { unreadCount: 1, notification: { title: 'Notice' } }],
        ['notification', { unreadCount: 2, notification: { title: 'Heard' } }],
      ]);
    },
  );
});

describe('new opportunities', () => {
  it('reach members in the radius with a matching interest, once', async () => {
    const make = newTown();
    const interestTags = ['arts' as const];
    const north = (km: number) => make.town.lat + km / 111.195;
    const near = await make.member({ interestTags, homeLat: north(14.9) });
    const left = [
      await make.member({ interestTags, homeLat: north(15.1) }),
      await make.member({ interestTags, homeLng: make.town.lng + 1 }),
      await make.member({ interestTags: ['tech'] }),
      await make.member({
        interestTags,
        pushOptIn: { new_opportunity: false },
      }),
      await make.staff(undefined, { interestTags }),
    ];
    const { id } = await make.opportunity({
      title: 'Mural',
      tags: ['arts', 'community'],
    });
    await make.opportunity({ tags: ['arts'], status: 'pending' });
    await make.opportunity({ tags: ['arts'], startsInMs: -HOUR_MS });

    await after(MINUTE_MS);
    await after(MINUTE_MS);

    expect((await inboxOf(near)).items).toMatchObject([
      {
        type: 'new_opportunity',
        title: 'New near you: Mural',
        target: `/opportunity/${id}`,
      },
    ]);
    for (const member of left) expect(await titlesOf(member)).toEqual([]);
  });

  it('reach the edge of the widest radius, across the date line', async () => {
    const make = api.make.in({ lat: 0, lng: 179.9 });
    const east = (km: number) =>
      make.member({
        interestTags: ['outdoors'],
        radiusKm: 50,
        homeLng: -180.1 + km / 111.195,
      });
    const [inside, outside] = [await east(49.9), await east(50.1)];
    await make.opportunity();

    await after(MINUTE_MS);

    expect(await titlesOf(inside)).toHaveLength(1);
    expect(await titlesOf(outside)).toEqual([]);
  });

  it('number at most three a day, also when runs overlap', async () => {
    const make = newTown();
    const member = await make.member({ interestTags: ['outdoors'] });
    const publish = () => make.opportunity({ startsInMs: 5 * DAY_MS });
    for (let n = 0; n < 8; n++) await publish();
    const job = api.app.get(NewOpportunitiesJob);

    await Promise.all([job.run(), job.run(), job.run()]);
    expect(await titlesOf(member)).toHaveLength(3);

    await after(DAY_MS + MINUTE_MS);
    expect(await titlesOf(member)).toHaveLength(3);
    await publish();
    await after(MINUTE_MS);
    expect(await titlesOf(member)).toHaveLength(4);
  });
});

describe('reminders', () => {
  async function swiper(opportunityId: string, direction = 'interest') {
    const member = await api.make.member();
    const createdAt = api.clock.iso();
    await api.sync(member, {
      kind: 'swipe',
      opportunityId,
      direction,
      createdAt,
    });
    return member;
  }

  it("come two hours ahead, once, in the venue's time, to those still interested", async () => {
    const year = api.clock.now().getUTCFullYear() + 1;
    api.clock.moveTo(`${year}-01-09T12:00:00Z`);
    const { id } = await api.make.opportunity({
      startAt: `${year}-01-09T16:00:00.000Z`,
    });
    const keen = await swiper(id);
    const passed = await swiper(id, 'pass');
    const withdrawn = await swiper(id);
    await api.sync(withdrawn, {
      kind: 'unswipe',
      opportunityId: id,
      createdAt: api.clock.iso(),
    });

    await after(HOUR_MS + 50 * MINUTE_MS);
    expect(await titlesOf(keen)).toEqual([]);

    api.clock.advance(11 * MINUTE_MS);
    const lastMinute = await swiper(id);
    const job = api.app.get(RemindersJob);
    await Promise.all([job.run(), job.run()]);
    await after(5 * MINUTE_MS);

    expect((await inboxOf(keen)).items).toMatchObject([
      {
        type: 'event_reminder',
        title: 'Riverbank clean-up starts at 10:00',
        target: `/opportunity/${id}`,
      },
    ]);
    for (const member of [passed, withdrawn, lastMinute])
      expect(await titlesOf(member)).toEqual([]);
  });

  it('come again for a new time, and not for a cancelled opportunity', async () => {
    const moved = await api.make.opportunity({ startsInMs: 3 * HOUR_MS });
    const cancelled = await api.make.opportunity({ startsInMs: 3 * HOUR_MS });
    const [member, letDown] = [
      await swiper(moved.id),
      await swiper(cancelled.id),
    ];
    await api.db.orm
      .update(opportunities)
      .set({ status: 'cancelled' })
      .where(eq(opportunities.id, cancelled.id));
    await after(HOUR_MS + MINUTE_MS);
    await api.db.orm
      .update(opportunities)
      .set({
        startAt: api.clock.iso(DAY_MS),
        endAt: api.clock.iso(DAY_MS + HOUR_MS),
      })
      .where(eq(opportunities.id, moved.id));
    await after(DAY_MS - HOUR_MS);

    expect(await titlesOf(member)).toHaveLength(2);
    expect(await titlesOf(letDown)).toEqual([]);
  });
});

it('the test script sends a notification over the socket', async () => {
  const member = await api.make.member();
  const device = await api.connect(member);
  const script = resolve(__dirname, '../../../../../../scripts/test-push.mjs');

  await promisify(execFile)(process.execPath, [script, member.contact], {
    env: { SERVER: api.origin },
  });

  await device.settled();
  expect(device.events).toMatchObject([
    ['notification', { notification: { title: 'Test notification' } }],
  ]);
});
