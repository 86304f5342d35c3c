import type { Page } from '@yvo/contract';
import { useMemo, useRef, useState } from 'react';
import { useStore } from 'zustand';
import type { MirrorName, MirrorRows } from '@/stores/core/held';
import { heldIn } from '@/stores/core/mirror';
import { stores } from '@/stores/instance';
import { NOTHING_HELD } from './core/merge';

type ListName = {
  [Name in MirrorName]: MirrorRows[Name] extends { id: string } ? Name : never;
}[MirrorName];

interface Older<Row> {
  /** The mirror's rows when paging began, then every page since. */
  rows: readonly Row[];
  nextCursor: string | null;
}

/** The rows that follow the mirror's last one, or undefined when the two no longer meet. */
function following<Row extends { id: string }>(
  newest: readonly Row[],
  older: Older<Row> | undefined,
) {
  const lastId = newest.at(-1)?.id;
  const join = older?.rows.findIndex((row) => row.id === lastId) ?? -1;
  if (!older || join < 0) return undefined;
  const shown = new Set(newest.map((row) => row.id));
  return older.rows.slice(join + 1).filter((row) => !shown.has(row.id));
}

/** A mirrored list, continued from its own route. Older pages stay in memory, for as long as the screen. */
export function useOlderPages<Name extends ListName>(
  name: Name,
  loadPage: (cursor: string) => Promise<Page<MirrorRows[Name]>>,
) {
  type Row = MirrorRows[Name];
  const held =
    useStore(stores.mirror.store, (state) => heldIn(state, name)) ??
    NOTHING_HELD;
  const [older, setOlder] = useState<Older<Row>>();
  const [status, setStatus] = useState<'idle' | 'loading' | 'failed'>('idle');
  const busy = useRef(false);

  const { rows, cursor } = useMemo(() => {
    const rest = following<Row>(held.rows, older);
    return older && rest
      ? { rows: [...held.rows, ...rest], cursor: older.nextCursor }
      : { rows: held.rows, cursor: held.nextCursor };
  }, [held, older]);

  async function loadMore() {
    if (cursor === null || busy.current) return;
    busy.current = true;
    setStatus('loading');
    const page = await loadPage(cursor).catch(() => undefined);
    busy.current = false;
    setStatus(page ? 'idle' : 'failed');
    if (!page) return;
    setOlder({ rows: [...rows, ...page.items], nextCursor: page.nextCursor });
  }

  return {
    rows: rows as readonly Row[],
    hasMore: cursor !== null,
    loading: status === 'loading',
    failed: status === 'failed',
    loadMore,
  };
}
