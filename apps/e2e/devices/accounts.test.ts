import { describe, expect, it } from '@jest/globals';
import { HOUR_MS, MINUTE_MS } from '@yvo/rules';
import { notify } from '../../api/src/testing/notify';
import type { TestApi } from '../../api/src/testing/test-api';
import { badge, markRead } from './kit/actions';
import { Phone, startPhone } from './kit/phone';
import { withServer } from './kit/server';
import { until } from './kit/until';

let api: TestApi;
withServer((started) => (api = started));

const FILTER = { key: 'filter', initial: 'none' };

async function memberWithNotice(title = 'For Ana only') {
  const member = await api.make.member();
  await notify(api, member, { title });
  const [notice] = await api.pull(member, 'notifications');
  return { ...member, noticeId: notice?.id ?? '' };
}

async function newSession({ id, contact }: { id: string; contact: string }) {
  const reply = await api
    .as()
    .post('/auth/verify')
    .send({ contact, code: '123456' });
  return { id, token: String(reply.body.token) };
}

const unreadOnServer = async (member: { token: string }) =>
  (await api.pull(member, 'inbox'))[0]?.unreadCount;

describe('a shared phone', () => {
  it("shows B nothing of A's, keeps none of it, and A's notifications stop", async () => {
    const [a, b] = [await memberWithNotice(), await api.make.member()];
    const phone = await startPhone(api.origin, a);
    await phone.device.stores.saved.save(FILTER, 'arts');
    await phone.flush();
    const heard: string[] = [];
    phone.device.onLive('notification', ({ notification }) =>
      heard.push(notification.title),
    );

    await phone.device.signOut();
    expect(phone.rows('me')).toEqual([]);
    expect(phone.disk.credentials).toBeNull();
    await until(() => phone.disk.values.size === 0);
    await api.as(a).get('/me').expect(401);

    await phone.signIn(b);
    await until(() => phone.connection.socketOpen);
    await notify(api, a, { title: 'Later, for A' });
    await notify(api, b, { title: 'For B' });
    await until(() => heard.length > 0);
    await phone.sync();
    await phone.flush();

    expect(heard).toEqual(['For B']);
    expect(phone.rows('notifications')).toMatchObject([{ title: 'For B' }]);
    expect(phone.device.stores.saved.read(FILTER)).toBe('none');
    expect([...phone.disk.values].join()).not.toMatch(
      new RegExp(`${a.id}|${a.handle}|Ana`),
    );
  });

  it("keeps A's unsynced items for A, and never sends them as B", async () => {
    const [a, b] = [await memberWithNotice(), await api.make.member()];
    const phone = await startPhone(api.origin, a);
    phone.goOffline();
    await markRead(phone, a.noticeId);
    await phone.device.signOut();
    const requests = phone.network.record();

    phone.goOnline();
    await phone.signIn(b);
    await phone.sync();
    expect(phone.outbox).toEqual([]);
    expect(requests.map(({ path }) => path)).not.toContain('/sync');

    await phone.device.signOut();
    const again = await newSession(a);
    await phone.signIn(again);
    await phone.sync();
    expect(await unreadOnServer(again)).toBe(0);
  });

  it('drops a reply to A that arrives after B has signed in', async () => {
    const [a, b] = [await memberWithNotice(), await api.make.member()];
    const phone = new Phone(api.origin);
    const heldUp: (() => void)[] = [];
    phone.network.beforeReply = () =>
      new Promise<void>((release) => heldUp.push(release));
    await phone.start();
    await phone.signIn(a);
    await until(() => heldUp.length > 0);

    phone.network.beforeReply = () => undefined;
    await phone.device.signOut();
    await phone.signIn(b);
    await phone.sync();
    const shown: unknown[] = [];
    phone.device.stores.mirror.store.subscribe(({ me }) =>
      shown.push(me?.rows[0]?.id),
    );
    for (const release of heldUp) release();
    await phone.sync();

    expect(shown).not.toContain(a.id);
    expect(phone.rows('me')).toMatchObject([{ id: b.id }]);
  });

  it('erases what a sign-out that was cut short left behind', async () => {
    const phone = await startPhone(api.origin, await memberWithNotice());
    await phone.flush();
    phone.disk.credentials = null;
    await phone.restart();
    expect(phone.session.status).toBe('signedOut');
    expect(phone.disk.keys('mirror')).toEqual([]);
  });

  it("erases a deleted account's outbox too", async () => {
    const member = await memberWithNotice();
    const phone = await startPhone(api.origin, member);
    phone.goOffline();
    await markRead(phone, member.noticeId);
    await phone.device.signOut({ deleted: true });
    expect(phone.disk.keys(member.id)).toEqual([]);
  });
});

describe('a session that the server ends', () => {
  it('returns to sign-in by itself, since its socket is closed', async () => {
    const member = await api.make.member();
    const phone = await startPhone(api.origin, member);
    await api.as(member).post('/auth/sign-out').expect(204);
    await until(() => phone.disk.credentials === null);
    expect(phone.session).toEqual({
      status: 'signedOut',
      userId: null,
      expired: true,
    });
  });

  it('keeps unsynced items through the 401', async () => {
    const member = await memberWithNotice();
    const phone = await startPhone(api.origin, member);
    phone.goOffline();
    await markRead(phone, member.noticeId);
    await api.as(member).post('/auth/sign-out').expect(204);
    phone.goOnline();
    await until(() => phone.session.expired);

    const again = await newSession(member);
    await phone.signIn(again);
    await phone.sync();
    expect(await unreadOnServer(again)).toBe(0);
  });
});

describe('two tabs of one browser', () => {
  async function twoTabs(member: { id: string; token: string }) {
    const first = await startPhone(api.origin, member);
    await first.flush();
    const second = new Phone(api.origin, { disk: first.disk });
    await second.start();
    return [first, second] as const;
  }

  it("lose none of each other's items, and either sends them all", async () => {
    const member = await api.make.member();
    for (let n = 0; n < 4; n++) await notify(api, member);
    const [first, second] = await twoTabs(member);
    first.goOffline();
    second.goOffline();

    await Promise.all(
      first
        .rows('notifications')
        .map(({ id }, at) => markRead(at % 2 ? first : second, id)),
    );
    await until(() => badge(first) === 0 && badge(second) === 0);
    await first.kill();
    second.goOnline();
    await second.sync();
    await second.flush();

    expect(await unreadOnServer(member)).toBe(0);
    expect(second.disk.keys('outbox')).toEqual([]);
  });

  it('leave a whole mirror when both write it', async () => {
    const member = await api.make.member();
    for (let n = 0; n < 30; n++) await notify(api, member);
    const [first, second] = await twoTabs(member);
    for (const [tab, at] of [
      [first, 0],
      [second, 29],
      [first, 1],
    ] as const) {
      await markRead(tab, tab.rows('notifications')[at]?.id ?? '');
      await tab.sync();
      await tab.flush();
    }
    await second.kill();
    first.goOffline();
    await first.restart();
    expect(first.rows('notifications')).toEqual(
      await api.pull(member, 'notifications'),
    );
  });

  it("follow each other's sign-out and sign-in, offline too", async () => {
    const [first, second] = await twoTabs(await memberWithNotice());
    first.goOffline();
    second.goOffline();
    await first.device.signOut();
    await until(() => second.session.status === 'signedOut');
    expect(second.rows('notifications')).toEqual([]);

    const other = await api.make.member();
    await first.signIn(other);
    await until(() => second.session.userId === other.id);
  });
});

it("corrects a wrong device clock by the server's, also after a restart offline", async () => {
  const phone = await startPhone(api.origin, await api.make.member(), {
    deviceTime: () => Date.now() - 30 * HOUR_MS,
  });
  phone.goOffline();
  await phone.restart();
  expect(
    Math.abs(phone.device.stores.clock.now() - api.clock.now().getTime()),
  ).toBeLessThan(5 * MINUTE_MS);
});
