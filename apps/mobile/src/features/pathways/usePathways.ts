import type { Pathway } from '@yvo/contract';
import { pathwayWithTicks } from '@yvo/rules';
import { useCollection } from '@/stores/mirror';
import { useOutboxItems } from '@/stores/outbox';

/** The mirror's pathways with unsynced ticks laid over them. */
export function usePathways() {
  const mirrored = useCollection('pathways');
  const ticks = new Map(
    useOutboxItems().flatMap((item) =>
      item.kind === 'task' ? [[item.taskId, item.createdAt] as const] : [],
    ),
  );
  const pathways =
    ticks.size === 0
      ? mirrored
      : mirrored.map((pathway) => pathwayWithTicks(pathway, ticks));
  return { pathways, unsyncedTaskIds: new Set(ticks.keys()) };
}

export function tally({ milestones }: Pathway) {
  const tasks = milestones.flatMap((milestone) => milestone.tasks);
  const done = tasks.filter(({ completedAt }) => completedAt).length;
  return {
    share: done / tasks.length,
    words: `${done} of ${tasks.length} done`,
  };
}
