import { describe, expect, it } from '@jest/globals';
import { onNow } from '../../api/src/testing/check-in-steps';
import type { TestApi } from '../../api/src/testing/test-api';
import { startPhone } from './kit/phone';
import { withServer } from './kit/server';
import { until } from './kit/until';

let api: TestApi;
withServer((started) => (api = started));

/** A phone that holds a check-in, with its position, which it has not managed to send. */
async function withUnsentCheckIn() {
  const member = await api.make.member();
  const { id: opportunityId, lat, lng } = await onNow(api);
  const phone = await startPhone(api.origin, member);
  phone.goOffline();
  await phone.enqueue({
    kind: 'checkin',
    opportunityId,
    lat,
    lng,
    accuracyM: 5,
    capturedAt: api.clock.iso(),
  });
  const holdsNothing = () => until(() => phone.disk.values.size === 0);
  return { member, phone, holdsNothing };
}

describe('a sign-out made offline', () => {
  it('leaves no token on the phone, and ends the session when the signal returns', async () => {
    const { member, phone } = await withUnsentCheckIn();
    await phone.device.signOut();
    await phone.restart();
    expect(phone.session.status).toBe('signedOut');
    expect(phone.disk.credentials).toBeNull();
    expect([...phone.disk.values].join()).not.toContain(member.token);
    await api.as(member).get('/me').expect(200);

    phone.network.once('/auth/revoke', 'portal');
    phone.goOnline();
    await until(() => phone.disk.keys('ended').length === 0);
    await api.as(member).get('/me').expect(401);
    expect(phone.disk.keys('outbox')).toHaveLength(1);
  });

  it("ends each earlier member's session, and not that of whoever has the phone by then", async () => {
    const { member, phone } = await withUnsentCheckIn();
    const [second, third] = [await api.make.member(), await api.make.member()];
    for (const next of [second, third]) {
      await phone.device.signOut();
      await phone.signIn(next);
    }
    phone.goOnline();
    for (const earlier of [member, second])
      await until(() => api.as(earlier).get('/me').expect(401));
    await phone.sync();
    expect(phone.rows('me')).toMatchObject([{ id: third.id }]);
  });

  it('works when storage is full', async () => {
    const { member, phone } = await withUnsentCheckIn();
    phone.disk.capacityBytes = 0;
    await phone.device.signOut();
    expect(phone.disk.credentials).toBeNull();
    phone.goOnline();
    await until(() => api.as(member).get('/me').expect(401));
  });
});

describe('a deletion that the phone did not hear of', () => {
  it('erases what was unsent, even if the next reply is lost too', async () => {
    const { member, phone, holdsNothing } = await withUnsentCheckIn();
    await api.as(member).delete('/me').expect(200);
    await phone.restart();
    expect(phone.outbox).toHaveLength(1);
    phone.network.once('/auth/revoke', 'loseReply');
    phone.goOnline();
    await holdsNothing();
    expect(phone.session.status).toBe('signedOut');
  });

  it('erases it also when the member has signed out meanwhile', async () => {
    const { member, phone, holdsNothing } = await withUnsentCheckIn();
    await api.as(member).delete('/me').expect(200);
    await phone.device.signOut();
    expect(phone.disk.keys('outbox')).toHaveLength(1);
    phone.goOnline();
    await holdsNothing();
  });
});
