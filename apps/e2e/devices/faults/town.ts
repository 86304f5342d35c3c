import { links, type Coordinates } from '@yvo/contract';
import { DAY_MS, MINUTE_MS } from '@yvo/rules';
import { randomUUID } from 'node:crypto';
import {
  milestones,
  pathways,
  tasks,
} from '../../../api/src/database/schema/pathways';
import { Notifier } from '../../../api/src/modules/notifications/notifier';
import { Fixtures } from '../../../api/src/testing/fixtures';
import type { Cluster } from './cluster';

export const STARTING_CHIPS = 20;
export const BONUS = 5;

const times = <Item>(count: number, make: (n: number) => Promise<Item>) =>
  Promise.all(Array.from({ length: count }, (_, n) => make(n)));

/** One pathway whose every milestone is one manual task. Gives the tasks' ids. */
async function makePathway({ db }: Cluster, partnerId: string) {
  const pathwayId = randomUUID();
  await db.orm.insert(pathways).values({
    id: pathwayId,
    partnerId,
    title: 'First steps',
    description: 'Sample pathway.',
    status: 'live',
    createdAt: new Date().toISOString(),
  });
  return times(4, async (position) => {
    const [id, milestoneId] = [randomUUID(), randomUUID()];
    const title = `Step ${position}`;
    await db.orm.insert(milestones).values({
      id: milestoneId,
      pathwayId,
      title,
      position,
      chipBonus: BONUS,
    });
    await db.orm
      .insert(tasks)
      .values({ id, milestoneId, title, position: 0, kind: 'manual' });
    return id;
  });
}

/** Members who are each friends with their neighbours, and things to swipe, attend, tick, read and run out of. */
export async function makeTown(cluster: Cluster, memberCount: number) {
  const make = new Fixtures(cluster.app);
  const { id: partnerId } = await make.partner();
  const members = await times(memberCount, () =>
    make.member({ chips: STARTING_CHIPS, interestTags: ['outdoors'] }),
  );
  for (const [n, member] of members.entries()) {
    for (const friend of members.slice(n + 1, n + 3))
      await make.friends(member, friend);
  }
  const everyone = members.map(({ id }) => id);
  await times(5, (n) =>
    cluster.db.transaction((tx) =>
      cluster.app.get(Notifier).send(tx, everyone, {
        type: 'notice',
        title: `Notice ${n}`,
        body: 'Sample.',
        target: links.me,
      }),
    ),
  );
  const farAway: Coordinates = { ...make.town, lat: make.town.lat + 0.1 };
  return {
    members,
    farAway,
    cards: await times(20, (n) =>
      make.opportunity({ partnerId, startsInMs: DAY_MS + n * MINUTE_MS }),
    ),
    onNow: await times(10, (n) =>
      make.opportunity({ partnerId, startsInMs: -MINUTE_MS, chipValue: 5 + n }),
    ),
    rewards: [
      await make.reward({
        partnerId,
        cost: 15,
        stock: Math.ceil(memberCount / 4),
      }),
      await make.reward({ partnerId, cost: 25, stock: 10 * memberCount }),
    ],
    taskIds: await makePathway(cluster, partnerId),
  };
}

export type Town = Awaited<ReturnType<typeof makeTown>>;
