import { countUnread } from './core/overlayReads';
import { useCollection } from './mirror';
import { useFromOutbox } from './outbox';

/** The bell's badge: the server's count less what was read here and not yet synced. */
export function useUnreadCount(): number {
  const [inbox] = useCollection('inbox');
  const rows = useCollection('notifications');
  return useFromOutbox((items) =>
    countUnread(inbox?.unreadCount ?? 0, rows, items),
  );
}
