import type { SyncItem } from '@yvo/contract';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { stores } from './instance';

/** Ids whose answer a screen is showing, so that a refusal is not told twice. */
export const watchedResults = new Set<string>();

/** Oldest first: every action that the mirror does not show yet. Rejected ones are gone at once. */
export const useOutboxItems = () =>
  useStore(stores.outbox.store, (state) => state.items);

/** Renders only when what `select` makes of the items changes, and so not for every swipe. */
export const useFromOutbox = <Value>(
  select: (items: readonly SyncItem[]) => Value,
) =>
  useStore(
    stores.outbox.store,
    useShallow((state) => select(state.items)),
  );

/** The server's answer to an item, as soon as it arrives. Not kept across a restart. */
export function useSyncResult(id: string | null | undefined) {
  useEffect(() => {
    if (!id) return;
    watchedResults.add(id);
    return () => void watchedResults.delete(id);
  }, [id]);
  return useStore(stores.outbox.store, (state) =>
    id ? state.results.get(id) : undefined,
  );
}
