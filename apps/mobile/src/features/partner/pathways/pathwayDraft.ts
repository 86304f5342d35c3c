import type { MilestoneContent, TaskInput } from '@yvo/contract';
import {
  bonusErrors,
  milestoneFields,
  readFields,
  taskFields,
  type FieldErrors,
  type Fields,
} from '@yvo/rules';
import { newId } from '@/device/ids';

export type TaskDraft = Required<TaskInput>;
export type MilestoneDraft = Omit<MilestoneContent, 'chipBonus'> & {
  chipBonus: string;
};

// These ids only tell rows apart on screen. The server gives new rows their own.
export const newTask = (): TaskDraft => ({
  id: newId(),
  title: '',
  kind: 'manual',
  opportunityTag: null,
});

export const newMilestone = (): MilestoneDraft => ({
  id: newId(),
  title: '',
  chipBonus: '0',
  tasks: [newTask()],
});

export const milestoneDraftOf = (
  milestone: MilestoneContent,
): MilestoneDraft => ({
  ...milestone,
  chipBonus: String(milestone.chipBonus),
});

function errorsIn<Shape>(fields: Fields<Shape>, draft: unknown): FieldErrors {
  const reading = readFields(fields, draft);
  return 'errors' in reading ? reading.errors : {};
}

export const taskErrors = (task: TaskDraft) => errorsIn(taskFields, task);

export function milestoneErrors(milestone: MilestoneDraft): FieldErrors {
  const bonus = milestoneFields.chipBonus.read(milestone.chipBonus);
  return {
    ...errorsIn(milestoneFields, milestone),
    ...('value' in bonus &&
      bonusErrors({ ...milestone, chipBonus: bonus.value })),
  };
}
