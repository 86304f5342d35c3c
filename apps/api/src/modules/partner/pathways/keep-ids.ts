import type {
  MilestoneContent,
  MilestoneInput,
  TaskInput,
} from '@yvo/contract';
import { foldText } from '@yvo/rules';
import { randomUUID } from 'node:crypto';

interface Titled {
  id?: string;
  title: string;
}

/** Pairs each item with the known one that it continues: by id, or else by title. No known one is used twice. */
function pair<Item extends Titled, Known extends Titled>(
  items: Item[],
  known: Known[],
  fits: (item: Item, other: Known) => boolean = () => true,
): [Item, Known | undefined][] {
  const used = new Set<Titled['id']>();
  function take(item: Item, same: (other: Known) => boolean) {
    const found = known.find(
      (other) => !used.has(other.id) && same(other) && fits(item, other),
    );
    if (found) used.add(found.id);
    return found;
  }
  const byId = items.map((item) => take(item, ({ id }) => id === item.id));
  return items.map((item, index) => {
    const title = foldText(item.title);
    return [
      item,
      byId[index] ?? take(item, (other) => foldText(other.title) === title),
    ];
  });
}

const tagOf = ({ kind, opportunityTag }: TaskInput) =>
  kind === 'checkin' ? (opportunityTag ?? null) : null;

// A tick must not count as a check-in, so a task that asks for something else is a new task.
const asksTheSame = (task: TaskInput, other: TaskInput) =>
  task.kind === other.kind && tagOf(task) === tagOf(other);

/**
 * Gives every milestone and task its id. A bonus is paid once for each id, so a milestone keeps its own through
 * renaming and reordering, and gets it back when it is removed and added again. Ids that are not `known` are replaced.
 */
export const keepIds = (
  milestones: MilestoneInput[],
  known: MilestoneContent[],
): MilestoneContent[] =>
  pair(milestones, known).map(([{ title, chipBonus, tasks }, earlier]) => {
    const knownTasks = known
      .filter(({ id }) => id === earlier?.id)
      .flatMap((version) => version.tasks);
    return {
      id: earlier?.id ?? randomUUID(),
      title,
      chipBonus,
      tasks: pair(tasks, knownTasks, asksTheSame).map(([task, before]) => ({
        id: before?.id ?? randomUUID(),
        title: task.title,
        kind: task.kind,
        opportunityTag: tagOf(task),
      })),
    };
  });
