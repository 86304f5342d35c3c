import { countUnread } from './core/overlayReads';
import { useCollection } from './mirror';
import { useOutboxItems } from './outbox';

/** The bell's badge: the server's count less what was read here and not yet synced. */
export function useUnreadCount(): number {
  const [inbox] = useCollection('inbox');
  const rows = useCollection('notifications');
  const items = useOutboxItems();
  return countUnread(inbox?.unreadCount ?? 0, rows, items);
}
