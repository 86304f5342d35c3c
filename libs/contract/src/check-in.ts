import type { Person } from './account';
import type { IsoTime, Page } from './common';

export const CHECK_IN_STATUSES = ['pending', 'accepted', 'rejected'] as const;
export type CheckInStatus = (typeof CHECK_IN_STATUSES)[number];

/** By the device's position, or by staff confirming "I was there". */
export const CHECK_IN_METHODS = ['location', 'staff'] as const;
export type CheckInMethod = (typeof CHECK_IN_METHODS)[number];

export const REJECT_CODES = [
  'cancelled',
  'duplicate',
  'outside_window',
  'too_far',
  'not_allowed',
  'invalid',
] as const;
export type RejectCode = (typeof REJECT_CODES)[number];

/** A member's own check-in. Its coordinates never come back from the server. */
export interface CheckIn {
  id: string;
  opportunityId: string;
  opportunityTitle: string;
  partnerName: string;
  chipValue: number;
  method: CheckInMethod;
  status: CheckInStatus;
  rejectCode: RejectCode | null;
  capturedAt: IsoTime;
}

/** What an accepted check-in earned. `chips` leaves out the milestones' bonuses. */
export interface Award {
  chips: number;
  streakWeeks: number;
  milestones: {
    id: string;
    pathwayId: string;
    title: string;
    chipBonus: number;
  }[];
}

export const ATTENDANCE_VIEWS = ['all', 'waiting', 'flagged'] as const;
export type AttendanceView = (typeof ATTENDANCE_VIEWS)[number];

/** An accepted check-in or a waiting "I was there", as the opportunity's staff see it. */
export interface Attendee
  extends
    Pick<CheckIn, 'id' | 'method' | 'status' | 'capturedAt'>,
    Omit<Person, 'id'> {
  /** It implies impossible travel, and no moderator has closed the flag. */
  flagged: boolean;
}

/** `GET /partner/opportunities/:id/check-ins`, earliest first. */
export interface AttendancePage extends Page<Attendee> {
  opportunity: {
    title: string;
    startAt: IsoTime;
    endAt: IsoTime;
    timeZone: string;
  };
  counts: { accepted: number; waiting: number; flagged: number };
}
