import { refusalReason } from '@yvo/rules';
import type { KnownCheckIn } from './knownCheckIns';

/** Where a check-in that has not paid stands, in a few words. */
export function describeUnpaid({
  rejectCode,
  method,
  unsynced,
}: KnownCheckIn): string {
  if (rejectCode) return refusalReason(rejectCode, method);
  return unsynced ? 'Pending sync' : 'Waiting for staff';
}
