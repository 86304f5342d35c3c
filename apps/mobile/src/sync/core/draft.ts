import type { SyncItem } from '@yvo/contract';

type Unstamped<Item> = Item extends SyncItem
  ? Omit<Item, 'id' | 'createdAt'> & { id?: string }
  : never;

/** A sync item before the device gives it its id and time. */
export type Draft = Unstamped<SyncItem>;

export function stampDraft(draft: Draft, id: string, now: number): SyncItem {
  return draft.kind === 'checkin' || draft.kind === 'read'
    ? { ...draft, id }
    : { ...draft, id, createdAt: new Date(now).toISOString() };
}
