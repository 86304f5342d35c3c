import type { PartnerSummary, Person, Role } from './account';
import type { IsoTime } from './common';
import type { OpportunityStatus } from './opportunity';
import type { VettedContent, VettedKind } from './partner';

export const REPORT_STATUSES = ['open', 'closed'] as const;
export type ReportStatus = (typeof REPORT_STATUSES)[number];

/** `POST /reports`: about an opportunity or a member, never both. */
export interface ReportInput {
  opportunityId?: string;
  userId?: string;
  text: string;
}

/** An open report. It never says who made it. */
export interface OpenReport {
  id: string;
  text: string;
  opportunity: {
    id: string;
    title: string;
    status: OpportunityStatus;
  } | null;
  member: Person | null;
  createdAt: IsoTime;
}

/** A check-in that implies impossible travel. */
export interface FlaggedCheckIn {
  id: string;
  /** Null once the account is deleted. */
  member: Person | null;
  opportunityId: string;
  opportunityTitle: string;
  timeZone: string;
  capturedAt: IsoTime;
  flaggedAt: IsoTime;
}

export interface QueueItemOf<Kind extends VettedKind> {
  kind: Kind;
  /** The id of the opportunity, reward, pathway or partner. */
  id: string;
  version: number;
  partner: PartnerSummary;
  content: VettedContent[Kind];
  /** What members see now. Null unless this is a change to something live. */
  approved: VettedContent[Kind] | null;
  /** A reward's stock. */
  stock: number | null;
  /** An opportunity's interest so far. */
  interestCount: number | null;
  submittedAt: IsoTime;
}

export type QueueItem = { [Kind in VettedKind]: QueueItemOf<Kind> }[VettedKind];

/** Where each kind is decided: `/moderation/<path>/:id/approve` and `/reject`. */
export const VETTING_PATHS = {
  opportunity: 'opportunities',
  reward: 'rewards',
  pathway: 'pathways',
  partner: 'partners',
} as const satisfies Record<VettedKind, string>;

export interface Approval {
  /** The version that the moderator read. */
  version?: number;
}

export interface Reasoned {
  reason: string;
}

export interface Rejection extends Approval, Reasoned {}

/** `GET /moderation/summary`: how much is waiting. */
export interface ModerationSummary {
  queue: number;
  reports: number;
  flags: number;
}

export interface ModeratedMember extends Person {
  role: Role;
  suspended: boolean;
}

export interface BirthYearCorrection extends Reasoned {
  birthYear: number;
}

export interface StaffAccount {
  id: string;
  contact: string;
  /** Null until they have signed in and made a profile. */
  displayName: string | null;
}

export interface StaffInvitation extends StaffAccount {
  /** False when no email or text went out, so the moderator has to tell them. */
  messageSent: boolean;
}

export interface PartnerWithStaff extends PartnerSummary {
  staff: StaffAccount[];
}

/** `GET /moderation/partners/:id/listings`: a reward or pathway that can be taken down. */
export interface LiveListing {
  kind: 'reward' | 'pathway';
  id: string;
  title: string;
  description: string;
  /** Null for a pathway. */
  cost: number | null;
  paused: boolean;
  createdAt: IsoTime;
}

export const DECISION_ACTIONS = [
  'approved',
  'rejected',
  'lapsed',
  'opportunity_cancelled',
  'opportunity_taken_down',
  'reward_taken_down',
  'pathway_taken_down',
  'reward_restocked',
  'reward_paused',
  'reward_resumed',
  'code_fulfilled',
  'code_cancelled',
  'attendance_confirmed',
  'attendance_declined',
  'report_closed',
  'flag_closed',
  'member_suspended',
  'member_restored',
  'birth_year_corrected',
  'partner_created',
  'partner_verified',
  'partner_unverified',
  'staff_invited',
  'staff_removed',
  'moderator_granted',
] as const;
export type DecisionAction = (typeof DECISION_ACTIONS)[number];

export interface Decision {
  id: number;
  action: DecisionAction;
  /** Null for the operator's command and for a lapse. */
  actorId: string | null;
  /** A person is also null once deleted, and until they have a profile. */
  actor: Person | null;
  member: Person | null;
  title: string | null;
  note: string | null;
  createdAt: IsoTime;
}
