import type { CheckIn, CheckInItem, ClaimItem } from '@yvo/contract';
import {
  checkInWindow,
  judgeCheckIn,
  weekIndex,
  type Position,
} from '@yvo/rules';
import { sql } from 'drizzle-orm';
import type { Account } from '../../common/access';
import type { Placeholders } from '../../database/statement';
import type { CheckInFacts } from './check-in-facts';
import type { Attendance } from './check-in-payout';

export type Attendee = Pick<Account, 'id' | 'partnerId'>;

export type NewRow = Attendance &
  Pick<CheckIn, 'method' | 'status' | 'rejectCode'> &
  Partial<Omit<Position, 'mocked'>> & { now: string };

export const insertCheckIn = (p: Placeholders<NewRow>) => sql`
  insert into check_ins (id, user_id, opportunity_id, method, status, reject_code, captured_at, week, lat, lng, accuracy_m, synced_at)
  select ${p.id}, ${p.userId}, ${p.opportunityId}, ${p.method}, ${p.status}, ${p.rejectCode}, ${p.capturedAt}, ${p.week},
    ${p.lat}, ${p.lng}, ${p.accuracyM}, ${p.now}`;

export const madeAt = (item: CheckInItem | ClaimItem) =>
  item.kind === 'checkin' ? item.capturedAt : item.createdAt;

/** What the rules make of a check-in or an "I was there". */
export function judgedRow(
  member: Attendee,
  item: CheckInItem | ClaimItem,
  facts: CheckInFacts,
  now: Date,
): NewRow {
  const position = item.kind === 'checkin' ? item : null;
  const madeAtMs = Date.parse(madeAt(item));
  const rejectCode = judgeCheckIn(
    {
      venue: facts,
      memberPartnerId: member.partnerId,
      alreadyCheckedIn:
        facts.alreadyCheckedIn || (!position && facts.claimWaiting),
      capturedAt: madeAtMs,
      position,
    },
    now.getTime(),
  );
  // A claim made days later still belongs to the week of the event.
  const capturedAt = position
    ? madeAtMs
    : Math.min(madeAtMs, checkInWindow(facts).closesAt);
  const kept = rejectCode ? null : position;
  return {
    id: item.id,
    userId: member.id,
    opportunityId: item.opportunityId,
    method: position ? 'location' : 'staff',
    status: rejectCode ? 'rejected' : position ? 'accepted' : 'pending',
    rejectCode,
    capturedAt: new Date(capturedAt).toISOString(),
    week: weekIndex(capturedAt, facts.timeZone),
    now: now.toISOString(),
    lat: kept?.lat,
    lng: kept?.lng,
    accuracyM: kept?.accuracyM,
  };
}
