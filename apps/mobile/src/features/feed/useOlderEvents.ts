import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { stores } from '@/stores/instance';
import { readCollection } from '@/stores/mirror';
import { save } from '@/stores/saved';
import { FEED_DEPTH } from '@/sync/feed/feedSource';
import { refresh } from '@/sync/pull';

const PAGE_EVENTS = 100;

// The depth works from memory even when it cannot be stored.
const setDepth = (depth: number) =>
  void save(FEED_DEPTH, depth).catch(() => undefined);

/** Endless paging. The pages join the mirror, so that catch-up takes removed events out of them too. */
export function useOlderEvents() {
  const nextCursor = useStore(
    stores.mirror.store,
    (state) => state.feed?.nextCursor ?? null,
  );
  const [asked, setAsked] = useState<{ cursor: string; failed: boolean }>();
  const waiting = asked?.cursor === nextCursor ? asked : undefined;

  useEffect(() => {
    setDepth(0);
    return () => setDepth(0);
  }, []);

  async function loadMore() {
    if (nextCursor === null || waiting?.failed === false) return;
    setAsked({ cursor: nextCursor, failed: false });
    setDepth(readCollection('feed').length + PAGE_EVENTS);
    setAsked(
      (await refresh('feed'))
        ? undefined
        : { cursor: nextCursor, failed: true },
    );
  }

  return {
    hasMore: nextCursor !== null,
    loading: waiting?.failed === false,
    failed: waiting?.failed === true,
    loadMore,
  };
}
