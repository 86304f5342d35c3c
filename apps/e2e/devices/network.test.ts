import { describe, expect, it } from '@jest/globals';
import { LIMITS } from '@yvo/contract';
import { randomUUID } from 'node:crypto';
import { backoffMs, TIMING } from '@/sync/core/timing';
import { LiveUpdates } from '../../api/src/modules/realtime/live-updates';
import { notify } from '../../api/src/testing/notify';
import type { TestApi } from '../../api/src/testing/test-api';
import { badge, history, markRead } from './kit/actions';
import { type PhoneOptions, startPhone } from './kit/phone';
import { withServer } from './kit/server';
import { until } from './kit/until';

let api: TestApi;
withServer((started) => (api = started));

async function phoneWithNotices(count: number, options?: PhoneOptions) {
  const member = await api.make.member();
  for (let n = 0; n < count; n++) await notify(api, member);
  const phone = await startPhone(api.origin, member, options);
  const ids = phone.rows('notifications').map(({ id }) => id);
  return { member, phone, ids, first: ids[0] ?? '' };
}

describe('a bad network', () => {
  it('treats a captive portal as offline, loses nothing, and recovers unprompted', async () => {
    const { member, phone, first } = await phoneWithNotices(2);
    const before = phone.rows('notifications');
    phone.network.fate = () => 'portal';

    await markRead(phone, first);
    expect(await phone.device.refresh()).toBe(false);
    await expect(phone.device.api.get('/me')).rejects.toMatchObject({
      kind: 'unreachable',
      message: expect.stringContaining("Can't reach the server"),
    });
    expect(phone.connection.online).toBe(false);
    expect(phone.outbox).toHaveLength(1);
    expect(phone.rows('notifications')).toBe(before);

    phone.network.fate = () => 'deliver';
    await phone.idle();
    expect(phone.connection).toMatchObject({ online: true, failing: false });
    expect(await api.pull(member, 'inbox')).toEqual([{ unreadCount: 1 }]);
  });

  it("tells the server's refusal from a failure to reach it", async () => {
    const { phone } = await phoneWithNotices(0);
    await expect(
      phone.device.api.get('/notifications?limit=999'),
    ).rejects.toMatchObject({
      kind: 'refused',
      status: 400,
      fields: { limit: expect.any(String) },
    });
    expect(phone.connection.online).toBe(true);
  });

  it("comes back online by itself after a screen's own request failed", async () => {
    const { phone } = await phoneWithNotices(0);
    phone.network.once('/me', 'loseRequest');
    await expect(phone.device.api.get('/me')).rejects.toMatchObject({
      kind: 'unreachable',
    });
    expect(phone.connection.online).toBe(false);
    await until(() => phone.connection.online);
  });

  it.each(['deliver', 'loseRequest', 'loseReply', 'repeat'] as const)(
    'moves the badge once when the sync meets "%s"',
    async (fate) => {
      const { phone, first } = await phoneWithNotices(60);
      const shown = history(phone, () => badge(phone));
      phone.network.once('/sync', fate);
      await markRead(phone, first);
      await phone.idle();
      await phone.sync();
      expect(shown).toEqual([60, 59]);
      expect(phone.outbox).toEqual([]);
    },
  );

  it('sends what was saved just before the app was killed', async () => {
    const { member, phone, first } = await phoneWithNotices(1);
    phone.network.fate = () => 'loseRequest';
    await markRead(phone, first);
    await phone.kill();
    phone.network.fate = () => 'deliver';
    await phone.restart();
    await phone.idle();
    expect(await api.pull(member, 'inbox')).toEqual([{ unreadCount: 0 }]);
  });

  it('still shows an answered item after a kill before the mirror was written', async () => {
    const { phone, first } = await phoneWithNotices(1);
    await phone.flush();
    await markRead(phone, first);
    await phone.idle();
    phone.goOffline();
    await phone.restart();
    expect(badge(phone)).toBe(0);
  });

  it('backs off by doubling up to a ceiling, and not in step', () => {
    const waits = (failures: number) =>
      Array.from({ length: 50 }, () => backoffMs(failures, TIMING));
    for (const [failures, most] of [
      [1, 1000],
      [3, 4000],
      [2000, 30_000],
    ] as const) {
      expect(Math.min(...waits(failures))).toBeGreaterThanOrEqual(most / 2);
      expect(Math.max(...waits(failures))).toBeLessThanOrEqual(most);
    }
    expect(new Set(waits(1)).size).toBeGreaterThan(40);
  });
});

describe('the outbox', () => {
  it('sends a long backlog in order, within the limits on items and bytes', async () => {
    const { phone } = await phoneWithNotices(0);
    phone.goOffline();
    const ids: string[] = [];
    for (let n = 0; n < LIMITS.syncItems + 30; n++) {
      ids.push(
        await markRead(
          phone,
          ...Array.from({ length: 50 }, () => randomUUID()),
        ),
      );
    }
    await phone.restart();
    const requests = phone.network.record();
    phone.goOnline();
    await phone.idle();

    const sent = requests
      .filter(({ path }) => path === '/sync')
      .flatMap((request) => JSON.parse(request.sent).items);
    expect(sent.map(({ id }) => id)).toEqual(ids);
  });

  it('lets no rejected item hold up another, and reports it even to a late listener', async () => {
    const { phone, first } = await phoneWithNotices(1);
    phone.goOffline();
    const malformed = await markRead(phone, 'not-an-id');
    const oversized = await markRead(phone, 'x'.repeat(LIMITS.jsonBodyBytes));
    await markRead(phone, first);
    phone.goOnline();
    await phone.idle();

    const told: unknown[] = [];
    phone.device.onRejected(({ item, result }) =>
      told.push([item.id, result.rejectCode]),
    );
    expect(told).toEqual([
      [malformed, 'invalid'],
      [oversized, 'invalid'],
    ]);
    expect(phone.rows('inbox')).toEqual([{ unreadCount: 0 }]);
  });
});

describe('pulling', () => {
  it('keeps unchanged rows and lists as the same objects, and moves only what changed', async () => {
    const { member, phone, first } = await phoneWithNotices(30);
    const [me, before] = [phone.rows('me'), phone.rows('notifications')];
    const requests = phone.network.record();

    await api.sync(member, { kind: 'read', notificationIds: [first] });
    await until(() => phone.rows('notifications')[0]?.readAt !== null);
    await phone.sync();

    expect(phone.rows('me')).toBe(me);
    expect(
      phone.rows('notifications').filter((row) => !before.includes(row)),
    ).toHaveLength(1);
    expect(
      requests
        .map(({ received }) => received)
        .join()
        .match(/Sample notice/g),
    ).toHaveLength(1);
  });

  it('drops a saved view that the server cannot read, and carries on', async () => {
    const { phone } = await phoneWithNotices(0);
    expect(
      await phone.device.setView({ filter: { text: 'x'.repeat(500) } }),
    ).toBe(false);
    await phone.idle();
    expect(await phone.device.refresh()).toBe(true);
  });
});

describe('the socket', () => {
  it('brings a notification with no pull', async () => {
    const { member, phone } = await phoneWithNotices(1);
    const requests = phone.network.record();
    await notify(api, member, { title: 'Live' });
    await until(() => badge(phone) === 2);
    await phone.idle();
    expect(phone.rows('notifications')[0]?.title).toBe('Live');
    expect(requests).toEqual([]);
  });

  it('gathers a burst of hints into few pulls', async () => {
    const { member, phone } = await phoneWithNotices(0, {
      timing: { hintMs: 100 },
    });
    let heard = 0;
    phone.device.onLive('changed', () => heard++);
    const requests = phone.network.record();
    for (let n = 0; n < 50; n++)
      api.app.get(LiveUpdates).changed(member.id, n % 2 ? 'me' : 'inbox');
    await until(() => heard === 50);
    await phone.idle();
    expect(requests.length).toBeGreaterThan(0);
    expect(requests.length).toBeLessThan(10);
  });

  it('keeps an event that overtakes an older pull', async () => {
    const { member, phone, first } = await phoneWithNotices(1);
    await api.sync(member, { kind: 'read', notificationIds: [first] });
    await until(() => badge(phone) === 0);
    phone.device.patch('notifications', () => []);
    const shown = history(
      phone,
      () => phone.rows('notifications')[0]?.title === 'Newer',
    );
    phone.network.beforeReply = async () => {
      phone.network.beforeReply = () => undefined;
      await notify(api, member, { title: 'Newer' });
      await until(() => shown.includes(true));
    };
    await phone.device.refresh('notifications');
    expect(shown).toEqual([false, true]);
    expect(phone.rows('notifications')).toEqual(
      await api.pull(member, 'notifications'),
    );
  });

  it('reconnects and catches up on what it missed', async () => {
    const { member, phone } = await phoneWithNotices(0);
    phone.network.blockSockets();
    await until(() => !phone.connection.socketOpen);
    await notify(api, member);
    expect(badge(phone)).toBe(0);
    phone.network.blockSockets(false);
    await until(() => badge(phone) === 1);
  });

  it('makes one check at a start, not one before it opens and one after', async () => {
    const { phone } = await phoneWithNotices(1, {
      timing: { socketGraceMs: 60_000 },
    });
    await phone.flush();
    const requests = phone.network.record();
    await phone.restart();
    await until(() => phone.connection.socketOpen);
    await phone.idle();
    expect(requests.filter(({ path }) => path === '/pull')).toHaveLength(1);
  });

  it('gives way to a poll when it is blocked', async () => {
    const { member, phone } = await phoneWithNotices(0, {
      timing: { pollWithoutSocketMs: 100 },
    });
    phone.network.blockSockets();
    await until(() => !phone.connection.socketOpen);
    await notify(api, member);
    await until(() => badge(phone) === 1);
    expect(phone.connection).toMatchObject({ online: true, socketOpen: false });
  });
});
