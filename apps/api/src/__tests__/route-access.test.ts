import { HOUR_MS } from '@yvo/rules';
import { randomUUID } from 'node:crypto';
import { listRoutes } from '../testing/routes';
import { redeem } from '../testing/shop-steps';
import { png, StaffSteps } from '../testing/staff-steps';
import { startTestApi } from '../testing/test-api';

const PUBLIC = [
  'GET /health',
  'GET /health/live',
  'GET /images/:id',
  'GET /server',
  'POST /auth/code',
  'POST /auth/revoke',
  'POST /auth/verify',
];
// Swagger serves the reference page itself, outside the controllers.
const isReferencePage = ({ name }) =>
  /^GET \/docs(\/|-json$|-yaml$|$)/.test(name);

const GUARD_CODES = ['signed_out', 'forbidden', 'profile_required'];

let api, routes;
beforeAll(async () => {
  api = await startTestApi();
  routes = listRoutes(api.app).filter((route) => !isReferencePage(route));
});
afterAll(() => api.stop());

const call = (account, { method, path }, id = randomUUID(), body = {}) =>
  api
    .as(account)
    [method](path.replace(/:\w+/g, id))
    .send(method === 'get' ? undefined : body);

const namesOf = (list) => list.map(({ name }) => name).sort();
const under = (prefix) =>
  routes.filter(({ path }) => path.startsWith(`${prefix}/`));
const stating = (level) => routes.filter(({ access }) => access === level);

test('every route states its access', () => {
  expect(namesOf(routes)).toEqual(
    expect.arrayContaining([
      'POST /sync',
      'POST /moderation/rewards/:id/approve',
    ]),
  );
  expect(namesOf(stating(undefined))).toEqual([]);
});

test('only these routes are public, and staff routes need their role', () => {
  expect(namesOf(stating('public'))).toEqual(PUBLIC);
  expect(namesOf(stating('partner'))).toEqual(namesOf(under('/partner')));
  expect(namesOf(stating('moderator'))).toEqual(namesOf(under('/moderation')));
});

const suspended = () => ({ suspendedAt: api.clock.iso() });
const signUp = async () =>
  (
    await api
      .as()
      .post('/auth/verify')
      .send({ contact: `${randomUUID()}@example.org`, code: '123456' })
      .expect(200)
  ).body;

test.each([
  ['signed out', () => undefined, 401, []],
  ['a suspended member', () => api.make.member(suspended()), 401, []],
  ['suspended staff', () => api.make.staff(undefined, suspended()), 401, []],
  [
    'a suspended moderator',
    () => api.make.member({ role: 'moderator', ...suspended() }),
    401,
    [],
  ],
  ['an account with no profile', signUp, 403, ['account']],
  ['a member', () => api.make.member(), 403, ['account', 'member']],
  [
    'partner staff',
    () => api.make.staff(),
    403,
    ['account', 'member', 'partner'],
  ],
  [
    'a moderator',
    () => api.make.moderator(),
    403,
    ['account', 'member', 'moderator'],
  ],
])(
  'every route, tried as %s',
  async (_name, makeCaller, refusal, levels) => {
    const expected = {};
    const answers = {};
    let caller = await makeCaller();
    for (const route of routes) {
      const allowed = ['public', ...levels].includes(route.access);
      const { status, body } = await call(caller, route);
      expected[route.name] = allowed ? 'let in' : refusal;
      answers[route.name] =
        GUARD_CODES.includes(body.code) || status >= 500 ? status : 'let in';
      // It may have signed the caller out, or deleted them.
      if (allowed && status < 300 && route.method !== 'get')
        caller = await makeCaller();
    }
    expect(answers).toEqual(expected);
  },
  60_000,
);

describe("another organisation's staff", () => {
  const OURS = 'Only ours';

  /** One record of every kind that a `/partner/<kind>/:id` route can name, and a body that suits every route. */
  async function ourRecords() {
    const steps = await StaffSteps.start(api);
    const values = { title: OURS, address: OURS };
    const reward = await steps.publish('reward', values);
    const member = await api.make.member({ chips: 30 });
    const ended = await api.make.opportunity({
      ...values,
      partnerId: steps.staff.partnerId,
      startsInMs: -3 * HOUR_MS,
    });
    const [claim] = await api.sync(member, {
      kind: 'claim',
      opportunityId: ended.id,
      createdAt: api.clock.iso(),
    });
    return {
      owner: steps.staff,
      body: { code: (await redeem(api, member, reward)).code, quantity: 1 },
      ids: {
        opportunities: (await steps.create('opportunity', values)).id,
        rewards: reward.id,
        pathways: (await steps.publish('pathway', values)).id,
        images: (await steps.upload(png())).body.url.split('/').pop(),
        'check-ins': claim.id,
      },
    };
  }

  const namesARecord = ({ path }) =>
    path.includes(':') || path.startsWith('/partner/redemptions/');

  test('get a 404 for each record that its owner can use', async () => {
    const stranger = await api.make.staff();
    const expected = {};
    const answers = {};
    for (const route of under('/partner').filter(namesARecord)) {
      const { owner, ids, body } = await ourRecords();
      const id = ids[route.path.split('/')[2]];
      expected[route.name] = { stranger: 404, owner: 200 };
      answers[route.name] = {
        stranger: (await call(stranger, route, id, body)).status,
        owner: (await call(owner, route, id, body)).status,
      };
    }
    expect(answers).toEqual(expected);
  }, 120_000);

  test('find none of it in any list', async () => {
    const { owner } = await ourRecords();
    const showingOurs = async (staff) => {
      const found = [];
      for (const route of under('/partner'))
        if (
          route.method === 'get' &&
          (await call(staff, route)).text.includes(OURS)
        )
          found.push(route.name);
      return found;
    };
    expect(await showingOurs(owner)).toEqual(
      expect.arrayContaining([
        'GET /partner/opportunities',
        'GET /partner/venues',
      ]),
    );
    expect(await showingOurs(await api.make.staff())).toEqual([]);
  });
});
