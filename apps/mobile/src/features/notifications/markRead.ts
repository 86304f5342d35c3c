import { toast } from '@/components/ui/toast';
import { failureMessage } from '@/lib/failure';
import { readCollection } from '@/stores/mirror';
import { enqueue } from '@/sync/outbox';

const tellFailure = (failure: unknown) => toast.error(failureMessage(failure));

export const markRead = (id: string) =>
  enqueue({ kind: 'read', notificationIds: [id] }).catch(tellFailure);

/** Covers all up to the newest one on this device, so that one arriving meanwhile stays unread. */
export function markAllRead() {
  const upTo = readCollection('notifications')
    .map((row) => row.createdAt)
    .sort()
    .at(-1);
  return enqueue({ kind: 'read', notificationIds: [], upTo }).catch(
    tellFailure,
  );
}
