import type { Coordinates, Tag } from '@yvo/contract';
import { EARTH_RADIUS_M, MINUTE_MS } from '@yvo/rules';
import { randomUUID } from 'node:crypto';
import { milestones, pathways, tasks } from '../database/schema/pathways';
import type { TestApi } from './test-api';

type Venue = Coordinates & { id: string };

export const northOf = (
  { lat, lng }: Coordinates,
  metres: number,
): Coordinates => ({
  lat: lat + (metres / EARTH_RADIUS_M) * (180 / Math.PI),
  lng,
});

/** An opportunity that began ten minutes ago. */
export const onNow = (
  api: TestApi,
  values: Parameters<TestApi['make']['opportunity']>[0] = {},
) => api.make.opportunity({ startsInMs: -10 * MINUTE_MS, ...values });

/** A check-in at the venue itself, captured now. */
export const checkInItem = (
  api: TestApi,
  { id, lat, lng }: Venue,
  values: object = {},
) => ({
  kind: 'checkin',
  id: randomUUID(),
  opportunityId: id,
  lat,
  lng,
  accuracyM: 10,
  capturedAt: api.clock.iso(),
  ...values,
});

export const claimItem = (api: TestApi, { id }: Venue) => ({
  kind: 'claim',
  id: randomUUID(),
  opportunityId: id,
  createdAt: api.clock.iso(),
});

export const tickItem = (api: TestApi, taskId: string) => ({
  kind: 'task',
  taskId,
  createdAt: api.clock.iso(),
});

/** A live pathway with a 20-chip milestone for each list of tasks. A tag, or `any`, is a check-in task. */
export async function makePathway(
  api: TestApi,
  ...plan: ('manual' | 'any' | Tag)[][]
) {
  const id = randomUUID();
  await api.db.orm.insert(pathways).values({
    id,
    partnerId: (await api.make.partner()).id,
    title: 'Green leader',
    description: 'Learn to run a clean-up of your own.',
    status: 'live',
    createdAt: api.clock.iso(),
  });
  const taskIds: string[] = [];
  for (const [position, kinds] of plan.entries()) {
    const milestoneId = randomUUID();
    await api.db.orm.insert(milestones).values({
      id: milestoneId,
      pathwayId: id,
      title: `Stage ${position + 1}`,
      position,
      chipBonus: 20,
    });
    for (const [index, kind] of kinds.entries()) {
      const taskId = randomUUID();
      await api.db.orm.insert(tasks).values({
        id: taskId,
        milestoneId,
        title: `Task ${taskIds.push(taskId)}`,
        position: index,
        kind: kind === 'manual' ? 'manual' : 'checkin',
        opportunityTag: kind === 'manual' || kind === 'any' ? null : kind,
      });
    }
  }
  return { id, taskIds };
}
