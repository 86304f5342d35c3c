import { API_PREFIX } from '@yvo/contract';
import { HOUR_MS, MINUTE_MS } from '@yvo/rules';
import {
  everythingReadable,
  placesShowing,
} from '../../../testing/everything-readable';
import { CHICAGO } from '../../../testing/fixtures';
import { askToRedeem, redeem } from '../../../testing/shop-steps';
import { PATHWAY, png, StaffSteps } from '../../../testing/staff-steps';
import { startTestApi } from '../../../testing/test-api';

const MARK = 'UNVETTED';
const WORDS = {
  title: `${MARK} title`,
  description: `${MARK} text`,
  address: `${MARK} street`,
};
const MILESTONES = [
  {
    title: `${MARK} step`,
    chipBonus: 5,
    tasks: [{ title: `${MARK} task`, kind: 'manual' }],
  },
];

let api, steps, member, friend, socket;
/** `hidden` was never approved. `live` was, and has a change waiting. */
const hidden = { opportunity: [], reward: [], pathway: [] };
const live = {};
let imageId;

const swipe = (opportunityId) => ({
  kind: 'swipe',
  opportunityId,
  direction: 'interest',
  createdAt: api.clock.iso(),
});

beforeAll(async () => {
  api = await startTestApi();
  steps = await StaffSteps.start(api);
  member = await api.make.member({ chips: 200, interestTags: ['outdoors'] });
  friend = await api.make.member({ chips: 100 });
  await api.make.friends(member, friend);
  socket = await api.connect(member);

  const imageUrl = (await steps.upload(png())).body.url;
  imageId = imageUrl.split('/').pop();
  const unvetted = { ...WORDS, imageUrl, milestones: MILESTONES };
  const checkInOpen = {
    ...steps.opportunityInput(20 * MINUTE_MS),
    ...unvetted,
  };

  for (const kind of ['opportunity', 'reward', 'pathway']) {
    hidden[kind].push(
      await steps.submit(kind, checkInOpen),
      await steps.submit(kind, checkInOpen),
    );
    await steps.reject(kind, hidden[kind][1].id, `${MARK} reason`).expect(200);
    live[kind] = await steps.publish(kind);
  }
  hidden.opportunity.push(
    await steps.create('opportunity', checkInOpen),
    await steps.submit('opportunity', checkInOpen),
  );
  await steps
    .act('opportunity', hidden.opportunity[3].id, 'cancel')
    .expect(200);
  await steps
    .act('reward', hidden.reward[0].id, 'restock', { quantity: 5 })
    .expect(200);

  for (const kind of ['opportunity', 'reward', 'pathway'])
    await steps
      .edit(kind, live[kind].id, {
        ...unvetted,
        milestones: [...PATHWAY.milestones, ...MILESTONES],
      })
      .expect(200);
  await steps
    .edit('partner', '', { name: `${MARK} name`, logoUrl: imageUrl })
    .expect(200);

  for (const account of [member, friend]) {
    await api.sync(account, swipe(live.opportunity.id));
    await redeem(api, account, live.reward);
  }
  await api.runJobs();
}, 60_000);
afterAll(() => api.stop());

const hiddenIds = () => [
  ...Object.values(hidden)
    .flat()
    .map(({ id }) => id),
  imageId,
];

async function readAll() {
  const ids = [
    ...hiddenIds(),
    ...Object.values(live).map(({ id }) => id),
    friend.id,
  ];
  const replies = await everythingReadable(api, member, ids, { text: MARK });
  await socket.settled();
  return { ...replies, socket: JSON.stringify(socket.events) };
}

test('a member cannot act on anything unvetted', async () => {
  const now = api.clock.iso();
  const waitingTask = (
    await steps.read('pathway', live.pathway.id)
  ).change.content.milestones.at(-1).tasks[0];
  const tasks = [
    ...hidden.pathway.map(({ milestones }) => milestones[0].tasks[0]),
    waitingTask,
  ];
  const results = await api.sync(
    member,
    ...hidden.opportunity.flatMap(({ id: opportunityId }) => [
      swipe(opportunityId),
      {
        kind: 'checkin',
        opportunityId,
        ...CHICAGO,
        accuracyM: 5,
        capturedAt: now,
      },
      { kind: 'claim', opportunityId, createdAt: now },
    ]),
    ...tasks.map(({ id }) => ({ kind: 'task', taskId: id, createdAt: now })),
  );
  expect(new Set(results.map(({ status }) => status))).toEqual(
    new Set(['rejected']),
  );
  expect(JSON.stringify(results)).not.toContain(MARK);

  for (const reward of hidden.reward) {
    await askToRedeem(api, member, reward).expect(404);
    await api
      .as(member)
      .patch('/me/settings')
      .send({ goalRewardId: reward.id })
      .expect(400);
  }
  for (const { id } of hidden.opportunity)
    await api
      .as(member)
      .post('/reports')
      .send({ opportunityId: id, text: 'Hm.' })
      .expect(404);
  await api.as().get(`/images/${imageId}`).expect(404);
});

test('nothing unvetted reaches a member by any list, id or socket event', async () => {
  api.clock.advance(HOUR_MS);
  await api.runJobs();
  const replies = await readAll();
  expect(placesShowing(replies, [MARK, ...hiddenIds()])).toEqual([]);
  expect(placesShowing(replies, [live.opportunity.title])).toEqual(
    expect.arrayContaining(['/calendar', '/feed']),
  );
}, 60_000);

test('the same reads show it once it is approved', async () => {
  for (const kind of ['opportunity', 'reward', 'pathway'])
    await steps.approve(kind, live[kind].id).expect(200);
  expect(placesShowing(await readAll(), [MARK])).toEqual(
    expect.arrayContaining([
      '/calendar',
      '/rewards',
      '/pathways',
      'pull opportunities',
      'socket',
    ]),
  );
  const { body } = await api.as(member).get(`/rewards/${live.reward.id}`);
  await api.as().get(body.imageUrl.replace(API_PREFIX, '')).expect(200);
}, 60_000);
