import type { IsoTime, Milestone, Pathway } from '@yvo/contract';

/** A milestone once reached stays reached, also when an edit adds a task to it. */
function withTicks(
  milestone: Milestone,
  tickedAt: ReadonlyMap<string, IsoTime>,
): Milestone {
  const tasks = milestone.tasks.map((task) => ({
    ...task,
    completedAt: task.completedAt ?? tickedAt.get(task.id) ?? null,
  }));
  const times = tasks.flatMap(({ completedAt }) => completedAt ?? []).sort();
  const finishedAt = times.length === tasks.length ? times.at(-1) : null;
  return {
    ...milestone,
    tasks,
    completedAt: milestone.completedAt ?? finishedAt ?? null,
  };
}

/** The pathway as it will stand once these tasks, by id, are ticked. */
export const pathwayWithTicks = (
  pathway: Pathway,
  tickedAt: ReadonlyMap<string, IsoTime>,
): Pathway => ({
  ...pathway,
  milestones: pathway.milestones.map((milestone) =>
    withTicks(milestone, tickedAt),
  ),
});
