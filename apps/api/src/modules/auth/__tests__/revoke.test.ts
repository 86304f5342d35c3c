import { DAY_MS } from '@yvo/rules';
import { hash } from 'node:crypto';
import { startTestApi } from '../../../testing/test-api';

let api;
beforeAll(async () => {
  api = await startTestApi();
});
afterAll(() => api.stop());

const revoke = (tokenHash) => api.as().post('/auth/revoke').send({ tokenHash });
const hashOf = ({ token }) => hash('sha256', token);

test("a token's hash ends that session and its socket, and signs nobody in", async () => {
  const member = await api.make.member();
  const { body: otherPhone } = await api
    .as()
    .post('/auth/verify')
    .send({ contact: member.contact, code: '123456' });
  const { socket } = await api.connect(member);
  const closed = new Promise((resolve) => socket.once('disconnect', resolve));
  await api
    .as({ token: hashOf(member) })
    .get('/me')
    .expect(401);

  for (const tokenHash of [hashOf(member).toUpperCase(), hashOf(member)])
    await revoke(tokenHash).expect(200, { accountDeleted: false });
  await closed;
  await api.as(member).get('/me').expect(401);
  await api.as(otherPhone).get('/me').expect(200);
});

test('it says that the account was deleted however often and however late it is asked', async () => {
  const member = await api.make.member();
  await api.as(member).delete('/me').expect(200);
  await revoke(hashOf(member)).expect(200, { accountDeleted: true });
  api.clock.advance(40 * DAY_MS);
  await api.runJobs();
  await revoke(hashOf(member)).expect(200, { accountDeleted: true });
  await api.as(member).get('/me').expect(401);
});

test.each([undefined, 7, 'abc', 'z'.repeat(64)])(
  '%p is refused by name',
  async (tokenHash) => {
    expect((await revoke(tokenHash).expect(400)).body.fields).toHaveProperty(
      'tokenHash',
    );
  },
);
