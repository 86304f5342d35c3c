import { describe, expect, it } from '@jest/globals';
import { randomUUID } from 'node:crypto';
import { StorageFullError } from '@/stores/core/mirror';
import { notify } from '../../api/src/testing/notify';
import type { TestApi } from '../../api/src/testing/test-api';
import { markRead } from './kit/actions';
import { Disk } from './kit/disk';
import { Phone, startPhone } from './kit/phone';
import { withServer } from './kit/server';
import firstRelease from './stored-by-release-1.json';

let api: TestApi;
withServer((started) => (api = started));

/** An offline phone whose mirror holds about this much. Each character of the text takes 3 bytes. */
async function phoneHolding(megabytes: number) {
  const member = await api.make.member();
  const phone = await startPhone(api.origin, member);
  phone.goOffline();
  const rows = Array.from({ length: megabytes * 100 }, (_, at) => ({
    id: randomUUID(),
    type: 'notice' as const,
    title: `No. ${at}`,
    body: '語'.repeat(3260),
    target: '/me',
    readAt: null,
    createdAt: '2027-01-01T00:00:00.000Z',
  }));
  const revs = rows.map((_, at) => `rev${at}`);
  phone.device.stores.mirror.put({
    notifications: { rows, revs, version: 'v1', nextCursor: null },
  });
  await phone.flush();
  return { member, phone, rows };
}

const someRead = (phone: Phone) => markRead(phone, randomUUID());
const outboxIds = (phone: Phone) => phone.outbox.map(({ id }) => id);

describe('a large mirror', () => {
  it('of 3 MB loads whole after a restart, with the outbox, from values under 500 kB', async () => {
    const { phone, rows } = await phoneHolding(3);
    const ids = [await someRead(phone), await someRead(phone)];
    await phone.restart();

    expect(phone.disk.usedBytes).toBeGreaterThan(2_950_000);
    expect(phone.rows('notifications')).toEqual(rows);
    expect(outboxIds(phone)).toEqual(ids);
    const sizes = [...phone.disk.values.values()].map((value) =>
      Buffer.byteLength(value),
    );
    expect(Math.max(...sizes)).toBeLessThan(500_000);
  });

  it('is cut short to stay under 4 MB, and then asks the server afresh', async () => {
    const { member, phone, rows } = await phoneHolding(5);
    expect(phone.rows('notifications')).toHaveLength(500);
    expect(phone.disk.usedBytes).toBeLessThan(4_000_000);
    await phone.restart();

    const held = phone.device.stores.mirror.store.getState().notifications;
    expect(held).toMatchObject({ version: '', rows: rows.slice(0, 300) });
    expect(phone.rows('me')).toMatchObject([{ id: member.id }]);
  });

  it('writes one chunk for one changed row, later, and no rows for an idle sync', async () => {
    const { phone } = await phoneHolding(2);
    phone.disk.writes.length = 0;
    phone.device.patch('notifications', (rows) =>
      rows.map((row, at) => (at === 60 ? { ...row, title: 'New' } : row)),
    );
    expect(phone.disk.writes).toEqual([]);
    await phone.flush();
    expect(
      phone.disk.writes.map((key) => key.split('.').slice(4).join('.')),
    ).toEqual(['notifications.2', 'notifications']);

    phone.goOnline();
    await phone.sync();
    await phone.flush();
    expect(phone.disk.keys('notifications.')).toEqual([]);
    phone.disk.writes.length = 0;
    await phone.sync();
    await phone.flush();
    // The feed's cursor moves with every transaction on the server.
    expect(phone.disk.writes.filter((key) => !key.endsWith('.feed'))).toEqual(
      [],
    );
  });
});

describe('a full store', () => {
  it('gives up the largest list for the outbox, and keeps the rest', async () => {
    const { member, phone } = await phoneHolding(1);
    phone.disk.capacityBytes = phone.disk.usedBytes;
    const id = await someRead(phone);
    expect(phone.rows('notifications')).toHaveLength(100);
    await phone.restart();

    expect(outboxIds(phone)).toEqual([id]);
    expect(phone.rows('me')).toMatchObject([{ id: member.id }]);
  });

  it('keeps as much of a list as fits', async () => {
    const { phone, rows } = await phoneHolding(2);
    phone.disk.capacityBytes = 800_000;
    phone.device.patch('notifications', (held) => held.slice(1));
    await phone.flush();
    await phone.restart();
    const kept = phone.rows('notifications');
    expect(kept).toEqual(rows.slice(1, 1 + kept.length));
    expect(kept.length).toBeGreaterThan(0);
  });

  it('says so, and confirms nothing, when even the outbox does not fit', async () => {
    const { member, phone } = await phoneHolding(1);
    phone.disk.capacityBytes = 0;
    await expect(someRead(phone)).rejects.toThrow(StorageFullError);
    expect(phone.outbox).toEqual([]);

    await notify(api, member, { title: 'From memory' });
    phone.goOnline();
    await phone.sync();
    await phone.flush();
    expect(phone.rows('notifications')).toMatchObject([
      { title: 'From memory' },
    ]);
  });
});

describe('a corrupt store', () => {
  it.each<[string, (text: string) => string | undefined]>([
    ['cut short', (text) => text.slice(0, text.length / 2)],
    ['empty', () => ''],
    ['null', () => 'null'],
    ['of another shape', () => '{"version":"v","chunks":[7],"rows":3}'],
    ['from another write', (text) => text.replace(/"stamp":"/, '$&x')],
    ['too large to read', () => 'x'.repeat(3_000_000)],
    ['missing', () => undefined],
  ])(
    'with values %s loses only that list, until the next pull',
    async (_, damage) => {
      const member = await api.make.member();
      await notify(api, member);
      const phone = await startPhone(api.origin, member);
      for (const ending of ['.notifications', '.notifications.0']) {
        await phone.flush();
        phone.goOffline();
        const id = await someRead(phone);
        const key =
          phone.disk.keys('mirror').find((one) => one.endsWith(ending)) ?? '';
        const damaged = damage(phone.disk.values.get(key) ?? '');
        if (damaged === undefined) phone.disk.values.delete(key);
        else phone.disk.values.set(key, damaged);
        await phone.restart();

        expect(phone.rows('notifications')).toEqual([]);
        expect(phone.rows('me')).toHaveLength(1);
        expect(outboxIds(phone)).toEqual([id]);

        phone.goOnline();
        await phone.sync();
        await phone.flush();
        phone.goOffline();
        await phone.restart();
        expect(phone.rows('notifications')).toHaveLength(1);
      }
    },
  );

  it('loses only the damaged item of an outbox', async () => {
    const { phone } = await phoneHolding(0);
    const [first, second, third] = [
      await someRead(phone),
      await someRead(phone),
      await someRead(phone),
    ];
    phone.disk.values.set(phone.disk.keys(second)[0] ?? '', '{"id":');
    await phone.restart();
    expect(outboxIds(phone)).toEqual([first, third]);
  });
});

// Never edit the fixture: it is what phones in use hold. A release may drop its mirror, by raising the format, but not its outbox.
it('opens what the first release stored', async () => {
  const disk = new Disk();
  disk.credentials = firstRelease.credentials;
  for (const [key, value] of Object.entries(firstRelease.values))
    disk.values.set(key, value);
  const phone = new Phone(api.origin, { disk, deviceTime: () => 1000 });
  phone.goOffline();
  await phone.start();

  expect(phone.session).toMatchObject({
    status: 'signedIn',
    userId: firstRelease.credentials.userId,
  });
  expect(phone.outbox.map(({ kind }) => kind)).toEqual([
    'swipe',
    'unswipe',
    'checkin',
    'claim',
    'task',
    'read',
  ]);
  await api.make.opportunity({ id: '22222222-2222-4222-8222-222222222222' });
  const results = await api.sync(await api.make.member(), ...phone.outbox);
  expect(results.map(({ fields }) => fields)).toEqual(
    results.map(() => undefined),
  );
  expect(phone.rows('notifications')).toMatchObject([
    { title: 'Sample notice' },
  ]);
  expect(phone.device.stores.saved.read({ key: 'view', initial: {} })).toEqual({
    filter: { tags: ['arts'] },
  });
  expect(phone.device.stores.clock.now()).toBe(61_000);
});
