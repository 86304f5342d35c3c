import { checkInWindow, DAY_MS, distanceM, MINUTE_MS } from '@yvo/rules';
import { audit } from '../../modules/audit/audit';
import { startTestApi } from '../../testing/test-api';
import { fillDemo } from '../fill-demo';
import { DEMO_ACCOUNTS } from '../sample-people';
import { SampleTown } from '../sample-town';

const CHICAGO = {
  name: 'Chicago',
  region: 'Illinois',
  country: 'United States',
  lat: 41.85,
  lng: -87.65,
};
const LEEDS = {
  name: 'Leeds',
  region: 'England',
  country: 'United Kingdom',
  lat: 53.8,
  lng: -1.55,
};

let api;
const fill = (place, moved = false) =>
  fillDemo(new SampleTown(api.app, api.clock, place), { moved });
const signIn = async (name) =>
  (
    await api
      .as()
      .post('/auth/verify')
      .send({ contact: `${name}@example.org`, code: '123456' })
      .expect(200)
  ).body;
const read = async (name, path) =>
  (
    await api
      .as(await signIn(name))
      .get(path)
      .expect(200)
  ).body;
const stackOf = async (name) => (await read(name, '/discover?limit=100')).items;

async function openForCheckIn() {
  const now = api.clock.now().getTime();
  return (await api.pull(await signIn('member'), 'opportunities')).filter(
    (each) =>
      checkInWindow(each).opensAt <= now && now <= checkInWindow(each).closesAt,
  );
}

beforeAll(async () => {
  api = await startTestApi();
  await fill(CHICAGO);
});
afterAll(() => api.stop());

test('each demo account is set up in its role', async () => {
  const accounts = [];
  for (const { contact } of DEMO_ACCOUNTS)
    accounts.push(await read(contact.split('@')[0], '/me'));
  expect(
    accounts.map(({ role, hasProfile, socialEnabled }) => [
      role,
      hasProfile,
      socialEnabled,
    ]),
  ).toEqual([
    ['youth', true, true],
    ['youth', true, true],
    ['youth', true, false],
    ['partner', true, false],
    ['partner', true, false],
    ['moderator', true, false],
  ]);
  expect(accounts[3].partnerId).not.toBe(accounts[4].partnerId);
});

test('the town has a stack, a shop, pathways, friends and a history that adds up', async () => {
  expect((await stackOf('member')).length).toBeGreaterThanOrEqual(33);
  expect((await openForCheckIn()).length).toBeGreaterThanOrEqual(2);
  expect((await read('member', '/calendar')).items).toHaveLength(2);
  expect((await read('member', '/rewards')).items).toHaveLength(8);
  expect((await read('member', '/progress')).streakWeeks).toBe(3);
  expect(
    new Set(
      (await read('member', '/feed?limit=100')).items.map(({ type }) => type),
    ).size,
  ).toBe(3);
  const milestones = (await read('member', '/pathways')).items.flatMap(
    (pathway) => pathway.milestones,
  );
  expect(
    milestones.map(({ tasks }) => tasks.some(({ kind }) => kind === 'manual')),
  ).toEqual(Array(5).fill(true));
  expect(await audit(api.db)).toEqual([]);
});

test('a demo partner has an ended session that the member can still claim', async () => {
  const { partnerId } = await read('partner', '/me');
  const now = api.clock.now().getTime();
  const rows = await api.pull(await signIn('member'), 'opportunities');
  expect(
    rows.filter(
      ({ partner, endAt, checkedIn }) =>
        partner.id === partnerId && Date.parse(endAt) < now && !checkedIn,
    ),
  ).toMatchObject([{ title: 'Meet a mentor' }]);
});

test('a second start doubles nothing, and brings back a deleted account', async () => {
  const { balance } = await read('member', '/me');
  await api
    .as(await signIn('child'))
    .delete('/me')
    .expect(200);
  await fill(CHICAGO);
  const titles = (await stackOf('member')).map(({ title }) => title);
  expect(titles).toEqual([...new Set(titles)]);
  expect((await read('member', '/me')).balance).toBe(balance);
  expect(await read('child', '/me')).toMatchObject({
    hasProfile: true,
    socialEnabled: false,
  });
});

test('a new town gets its own opportunities, in its own time zone', async () => {
  await fill(LEEDS, true);
  const stack = await stackOf('member');
  expect(stack.length).toBeGreaterThanOrEqual(33);
  expect(
    stack.filter(
      (each) =>
        distanceM(each, LEEDS) > 16_000 || each.timeZone !== 'Europe/London',
    ),
  ).toEqual([]);
});

test('something is still on after the server has run for days', async () => {
  api.clock.advance(3 * DAY_MS);
  await api.runJobs();
  api.clock.advance(MINUTE_MS);
  expect(await openForCheckIn()).not.toEqual([]);
});
