import { useState } from 'react';
import { unreadTest } from '@/stores/core/overlayReads';
import { useOutboxItems } from '@/stores/outbox';

/** Older pages are not pulled again, so reads are remembered here after they have left the outbox. */
export function useUnreadTest() {
  const items = useOutboxItems();
  const [seen, setSeen] = useState(items);
  const fresh = items.filter(
    (item) => item.kind === 'read' && !seen.includes(item),
  );
  if (fresh.length > 0) setSeen([...seen, ...fresh]);
  return unreadTest(seen);
}
