import type { PartnerSummary } from './account';
import type { IsoTime } from './common';
import type { Tag } from './tags';

export const PATHWAY_STATUSES = [
  'pending',
  'live',
  'rejected',
  'cancelled',
] as const;
export type PathwayStatus = (typeof PATHWAY_STATUSES)[number];

export const TASK_KINDS = ['manual', 'checkin'] as const;
export type TaskKind = (typeof TASK_KINDS)[number];

export interface Task {
  id: string;
  title: string;
  kind: TaskKind;
  opportunityTag: Tag | null;
  completedAt: IsoTime | null;
}

export interface Milestone {
  id: string;
  title: string;
  order: number;
  chipBonus: number;
  completedAt: IsoTime | null;
  tasks: Task[];
}

/** A pathway with one member's progress through it. */
export interface Pathway {
  id: string;
  partner: PartnerSummary;
  title: string;
  description: string;
  milestones: Milestone[];
}
