import type {
  CheckIn,
  CheckInItem,
  ClaimItem,
  Opportunity,
  SyncItem,
} from '@yvo/contract';

export type AttendanceItem = CheckInItem | ClaimItem;

export const isAttendanceItem = (item: SyncItem): item is AttendanceItem =>
  item.kind === 'checkin' || item.kind === 'claim';

export interface KnownCheckIn extends CheckIn {
  /** Still only on this device. */
  unsynced?: boolean;
}

type Subject = Pick<Opportunity, 'title' | 'chipValue' | 'partner'>;

export function asUnsynced(
  item: AttendanceItem,
  opportunity: Subject | undefined,
): KnownCheckIn {
  return {
    id: item.id,
    opportunityId: item.opportunityId,
    opportunityTitle: opportunity?.title ?? 'Your check-in',
    partnerName: opportunity?.partner.name ?? '',
    chipValue: opportunity?.chipValue ?? 0,
    method: item.kind === 'checkin' ? 'location' : 'staff',
    status: 'pending',
    rejectCode: null,
    capturedAt: item.kind === 'checkin' ? item.capturedAt : item.createdAt,
    unsynced: true,
  };
}

/** The mirror's check-ins with the outbox's laid on top, newest first. */
export function knownCheckIns(
  mirrored: readonly CheckIn[],
  items: readonly SyncItem[],
  opportunities: readonly Opportunity[],
): readonly KnownCheckIn[] {
  const unsynced = items.flatMap((item) =>
    isAttendanceItem(item) && !mirrored.some(({ id }) => id === item.id)
      ? asUnsynced(
          item,
          opportunities.find(({ id }) => id === item.opportunityId),
        )
      : [],
  );
  return unsynced.length > 0 ? [...unsynced.reverse(), ...mirrored] : mirrored;
}

/** Accepted, or expected to be once it syncs. A claim that waits for staff leaves check-in open. */
export const standsAsCheckedIn = ({ status, method }: CheckIn) =>
  status === 'accepted' || (status === 'pending' && method === 'location');

const STANDING = { accepted: 3, pending: 1, rejected: 0 };
const standing = (checkIn: CheckIn) =>
  STANDING[checkIn.status] + Number(standsAsCheckedIn(checkIn));

/** For each opportunity, the attempt that got furthest, and of equals the newest. */
export function bestAttempts(
  checkIns: readonly KnownCheckIn[],
): Map<string, KnownCheckIn> {
  const best = new Map<string, KnownCheckIn>();
  for (const checkIn of checkIns) {
    const rival = best.get(checkIn.opportunityId);
    if (!rival || standing(checkIn) > standing(rival))
      best.set(checkIn.opportunityId, checkIn);
  }
  return best;
}
