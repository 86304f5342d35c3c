import type {
  CheckInItem,
  CheckInMethod,
  Coordinates,
  IsoTime,
  Opportunity,
  RejectCode,
} from '@yvo/contract';
import { distanceM } from './distance';
import { DAY_MS, HOUR_MS, MINUTE_MS } from './time';

const OPENS_BEFORE_START_MS = 30 * MINUTE_MS;
const CLOCK_SLACK_MS = 5 * MINUTE_MS;
export const LATE_ARRIVAL_MS = 7 * DAY_MS;
const MAX_TRAVEL_M_PER_HOUR = 200_000;

/** The most that a poor fix adds to the check-in radius. */
export const MAX_ACCURACY_CREDIT_M = 100;
/** At the top speed, the far side of the Earth is nearer than this. */
export const LONGEST_TRAVEL_HOURS = 101;

type Times = Pick<Opportunity, 'startAt' | 'endAt'>;
export type Venue = Times &
  Pick<Opportunity, 'status' | 'partnerId' | 'lat' | 'lng' | 'checkInRadiusM'>;
export type Position = Pick<
  CheckInItem,
  'lat' | 'lng' | 'accuracyM' | 'mocked'
>;

export interface CheckInAttempt {
  venue: Venue;
  /** The organisation that the member works for, if any. */
  memberPartnerId: string | null;
  alreadyCheckedIn: boolean;
  capturedAt: number;
  /** Null for "I was there", where staff stand in for the position. */
  position: Position | null;
}

/** In milliseconds, all inclusive. Nothing that arrives after `lastArrivalAt` counts. */
export function checkInWindow({ startAt, endAt }: Times) {
  const closesAt = Date.parse(endAt);
  return {
    opensAt: Date.parse(startAt) - OPENS_BEFORE_START_MS,
    closesAt,
    lastArrivalAt: closesAt + LATE_ARRIVAL_MS,
  };
}

/** How much nearer the member has to be. Zero or less is inside. */
export const metresOutside = (venue: Venue, position: Position) =>
  distanceM(venue, position) -
  (venue.checkInRadiusM +
    Math.min(position.accuracyM ?? 0, MAX_ACCURACY_CREDIT_M));

/** Why a check-in is refused, or null. The device previews with it and the server enforces it. */
export function judgeCheckIn(
  attempt: CheckInAttempt,
  now: number,
): RejectCode | null {
  const { venue, position, capturedAt } = attempt;
  const { opensAt, closesAt, lastArrivalAt } = checkInWindow(venue);
  if (venue.status !== 'published') return 'cancelled';
  if (attempt.alreadyCheckedIn) return 'duplicate';
  if (attempt.memberPartnerId === venue.partnerId || position?.mocked)
    return 'not_allowed';
  if (
    capturedAt < opensAt ||
    (position && capturedAt > closesAt) ||
    capturedAt > now + CLOCK_SLACK_MS ||
    now > lastArrivalAt
  )
    return 'outside_window';
  return position && metresOutside(venue, position) > 0 ? 'too_far' : null;
}

export type Sighting = Coordinates & { capturedAt: IsoTime };

/** Each fix may be off by the accuracy credit, so two events at one venue are never flagged. */
export function isImpossibleTravel(one: Sighting, other: Sighting): boolean {
  const hours =
    Math.abs(Date.parse(one.capturedAt) - Date.parse(other.capturedAt)) /
    HOUR_MS;
  const travelledM = distanceM(one, other) - 2 * MAX_ACCURACY_CREDIT_M;
  return travelledM > MAX_TRAVEL_M_PER_HOUR * hours;
}

const REFUSAL_REASONS: Record<RejectCode, string> = {
  cancelled: 'This opportunity was cancelled.',
  duplicate: 'You had already checked in.',
  outside_window:
    "Check-in wasn't open at that time, or it reached us too late.",
  too_far: 'You were too far from the venue.',
  not_allowed:
    "A pretend location doesn't count, and staff can't check in to their own events.",
  invalid: "We couldn't read that check-in.",
};

/** Why a past check-in did not count, the same in a notification and on screen. */
export const refusalReason = (code: RejectCode, method: CheckInMethod) =>
  method === 'staff' && code === 'not_allowed'
    ? "Staff couldn't confirm that you were there."
    : REFUSAL_REASONS[code];

export const CONFIRMED_BY: Record<CheckInMethod, string> = {
  location: 'Location',
  staff: 'Staff',
};
