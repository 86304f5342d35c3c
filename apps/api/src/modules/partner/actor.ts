import type { Staff } from '../../common/access';
import { notFound } from '../../common/api-error';

/** The member of staff who is acting. */
export type Actor = Pick<Staff, 'id' | 'partnerId'>;

/** Another organisation's record answers as a missing one does. */
export function ownedBy<Found extends { partnerId: string }>(
  { partnerId }: Actor,
  what: string,
  record: Found | undefined,
): Found {
  if (record?.partnerId !== partnerId) throw notFound(what);
  return record;
}
