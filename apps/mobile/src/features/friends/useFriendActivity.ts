import { LIMITS, type FeedEvent, type Page } from '@yvo/contract';
import { useEffect, useEffectEvent, useState } from 'react';
import { listFriendActivity } from '@/api/friends';
import { useRemote } from '@/lib/useRemote';
import { stores } from '@/stores/instance';
import { useCollection } from '@/stores/mirror';
import { onLive } from '@/sync/live';

async function readPages(
  friendId: string,
  pages: number,
): Promise<Page<FeedEvent>> {
  const read = (cursor?: string) =>
    listFriendActivity(friendId, { cursor, limit: LIMITS.pageItems });
  let all = await read();
  for (let left = pages - 1; left > 0 && all.nextCursor; left--) {
    const next = await read(all.nextCursor);
    all = { ...next, items: [...all.items, ...next.items] };
  }
  return all;
}

/** All that a friend shares, read again whenever it may have changed. Without the server, what the feed holds of it. */
export function useFriendActivity(friendId: string) {
  const [pages, setPages] = useState(1);
  const { data, error, loading, reload } = useRemote(friendId, () =>
    readPages(friendId, pages),
  );
  const inFeed = useCollection('feed').filter(
    ({ user }) => user.id === friendId,
  );
  const readAgain = useEffectEvent(reload);

  useEffect(() => {
    if (pages > 1) void readAgain();
  }, [pages]);

  useEffect(() => {
    const stopLive = onLive('activity', ({ items, removed }) => {
      if (
        items.some(({ user }) => user.id === friendId) ||
        removed.some(({ userId }) => userId === friendId)
      )
        void readAgain();
    });
    const stopMirror = stores.mirror.store.subscribe((now, before) => {
      if (now.feed && now.feed.version !== before.feed?.version)
        void readAgain();
    });
    return () => {
      stopLive();
      stopMirror();
    };
  }, [friendId]);

  const page = error ? undefined : data;
  return {
    events: page?.items ?? inFeed,
    loading,
    error,
    reload,
    loadMore() {
      if (page?.nextCursor)
        setPages(Math.ceil(page.items.length / LIMITS.pageItems) + 1);
    },
  };
}
