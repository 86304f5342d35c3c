import { startTestApi } from '../../../testing/test-api';

let api;
beforeAll(async () => {
  api = await startTestApi();
});
afterAll(() => api.stop());

test('only what differs travels, and a removed row leaves', async () => {
  const member = await api.make.member({ radiusKm: 50 });
  const near = await api.make.opportunity();
  const far = await api.make.opportunity({ lat: near.lat + 0.3 });
  const pull = async (opportunities, probe) =>
    (
      await api
        .as(member)
        .post('/pull')
        .send({ collections: { opportunities }, probe })
        .expect(200)
    ).body;

  const { version, rows } = (await pull({})).updates.opportunities;
  const revOf = ({ id }) => rows.find(({ row }) => row.id === id).rev;
  expect(await pull({ version })).toMatchObject({ stale: [], updates: {} });

  await api.as(member).patch('/me/settings').send({ radiusKm: 5 }).expect(200);
  expect(await pull({ version }, true)).toEqual({
    stale: ['opportunities'],
    updates: {},
    serverTime: expect.any(String),
  });
  expect(
    (await pull({ version, revs: [revOf(near), revOf(far)] })).updates
      .opportunities.rows,
  ).toEqual([revOf(near)]);
});

test('an account with no profile gets itself and nothing else', async () => {
  await api.make.reward();
  const { body: account } = await api
    .as()
    .post('/auth/verify')
    .send({ contact: 'fresh@example.org', code: '000000' });
  expect(await api.pull(account, 'me')).toMatchObject([{ hasProfile: false }]);
  expect(await api.pull(account, 'rewards')).toEqual([]);
});
