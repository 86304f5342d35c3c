import type { Page } from '@yvo/contract';
import { useState } from 'react';
import { useAction } from './useAction';
import { useRemote } from './useRemote';

interface Continued<Item> extends Page<Item> {
  /** The first page that these rows grew from. A newer one replaces them. */
  from: Page<Item>;
}

export type RemotePages<Item> = ReturnType<typeof useRemotePages<Item>>;

/** A list that is not mirrored, a page at a time. */
export function useRemotePages<Item>(
  key: string | null,
  loadPage: (cursor?: string) => Promise<Page<Item>>,
) {
  const { data: first, error, reload } = useRemote(key, () => loadPage());
  const [continued, setContinued] = useState<Continued<Item>>();
  const shown = continued && continued.from === first ? continued : first;

  function change(next: (page: Page<Item>) => Page<Item>) {
    if (!first) return;
    setContinued((last) => ({
      ...next(last?.from === first ? last : first),
      from: first,
    }));
  }

  const more = useAction(async () => {
    if (!shown?.nextCursor) return;
    const { items, nextCursor } = await loadPage(shown.nextCursor);
    change((page) => ({ items: [...page.items, ...items], nextCursor }));
  });

  return {
    /** Undefined until the first page is in. */
    items: shown?.items,
    error,
    reload,
    hasMore: Boolean(shown?.nextCursor),
    loadMore: more.run,
    loadingMore: more.busy,
    /** Takes a row out and keeps the reader's place. The last one out brings whatever is left. */
    remove(item: Item) {
      change((page) => ({
        ...page,
        items: page.items.filter((other) => other !== item),
      }));
      if (shown?.items.length === 1) void reload();
    },
  };
}
