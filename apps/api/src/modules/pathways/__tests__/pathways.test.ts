import { eq } from 'drizzle-orm';
import { pathways, tasks } from '../../../database/schema/pathways';
import {
  checkInItem,
  makePathway,
  onNow,
  tickItem,
} from '../../../testing/check-in-steps';
import { balanceOf, redeem } from '../../../testing/shop-steps';
import { startTestApi } from '../../../testing/test-api';
import { PathwayProgress } from '../pathway-progress';

let api, member;
beforeAll(async () => {
  api = await startTestApi();
});
beforeEach(async () => {
  await api.db.orm.update(pathways).set({ status: 'rejected' });
  member = await api.make.member();
});
afterAll(() => api.stop());

const tick = async (taskId) =>
  (await api.sync(member, tickItem(api, taskId)))[0];
const attend = async (tags) =>
  (await api.sync(member, checkInItem(api, await onNow(api, { tags }))))[0];
const done = async ({ id }) =>
  (await api.as(member).get(`/pathways/${id}`)).body.milestones.map(
    (milestone) =>
      milestone.tasks.map(({ completedAt }) => completedAt !== null),
  );

test('a bonus that was earned and spent is not paid again', async () => {
  const { taskIds } = await makePathway(api, ['manual', 'manual']);
  await tick(taskIds[0]);
  expect(await balanceOf(api, member)).toBe(0);
  await tick(taskIds[1]);
  await redeem(api, member, await api.make.reward({ cost: 20 }));
  expect((await tick(taskIds[1])).status).toBe('accepted');
  expect(await balanceOf(api, member)).toBe(0);
  const [progress] = await api.pull(member, 'progress');
  expect(progress.milestones).toMatchObject([{ title: 'Stage 1', chips: 20 }]);
  expect(progress.weeks.at(-1)).toMatchObject({ chips: 20, checkIns: 0 });
  expect(
    (await api.pull(member, 'notifications')).filter(
      ({ type }) => type === 'milestone',
    ),
  ).toHaveLength(1);
});

test('a check-in completes the first open matching task in each pathway', async () => {
  const one = await makePathway(api, ['arts', 'tech'], ['tech']);
  const other = await makePathway(api, ['any'], ['any']);
  const { award } = await attend(['tech']);
  expect(await done(one)).toEqual([[false, true], [false]]);
  expect(await done(other)).toEqual([[true], [false]]);
  expect(award.milestones).toMatchObject([
    { pathwayId: other.id, chipBonus: 20 },
  ]);
  await attend(['tech']);
  expect(await done(one)).toEqual([[false, true], [true]]);
  expect(await balanceOf(api, member)).toBe(2 * 10 + 3 * 20);
});

test('check-in tasks cannot be ticked, and unvetted pathways do not exist', async () => {
  const { id, taskIds } = await makePathway(api, ['any'], ['manual']);
  expect((await tick(taskIds[0])).rejectCode).toBe('not_allowed');
  await api.db.orm
    .update(pathways)
    .set({ status: 'pending' })
    .where(eq(pathways.id, id));
  expect((await tick(taskIds[1])).rejectCode).toBe('cancelled');
  expect((await attend(['arts'])).award.milestones).toEqual([]);
  expect(await api.pull(member, 'pathways')).toEqual([]);
  await api.as(member).get(`/pathways/${id}`).expect(404);
});

test('an edit that removes the last open task pays the milestone, once', async () => {
  const { id, taskIds } = await makePathway(api, ['manual', 'manual']);
  await tick(taskIds[0]);
  await api.db.orm
    .update(tasks)
    .set({ retiredAt: api.clock.iso() })
    .where(eq(tasks.id, taskIds[1]));
  await api.app.get(PathwayProgress).settlePathway(id);
  await api.runJobs();
  expect(await balanceOf(api, member)).toBe(20);
});
