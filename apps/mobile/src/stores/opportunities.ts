import type { Opportunity, SyncItem } from '@yvo/contract';
import { useSyncExternalStore } from 'react';
import { overlaySwipes } from './core/overlaySwipes';
import { stores } from './instance';

let last:
  | {
      rows: readonly Opportunity[];
      items: readonly SyncItem[];
      result: readonly Opportunity[];
    }
  | undefined;

/** The mirror's opportunities with unsynced swipes laid over them, outside React. */
export function readOpportunities(): readonly Opportunity[] {
  const rows = stores.mirror.rows('opportunities');
  const { items } = stores.outbox.store.getState();
  if (last?.rows !== rows || last.items !== items) {
    last = { rows, items, result: overlaySwipes(rows, items) };
  }
  return last.result;
}

export function watchOpportunities(onChange: () => void) {
  const stopMirror = stores.mirror.store.subscribe(onChange);
  const stopOutbox = stores.outbox.store.subscribe(onChange);
  return () => {
    stopMirror();
    stopOutbox();
  };
}

export const useOpportunities = () =>
  useSyncExternalStore(watchOpportunities, readOpportunities);

/** Renders again only when this one changes. */
export const useOpportunity = (id: string | undefined) =>
  useSyncExternalStore(watchOpportunities, () =>
    readOpportunities().find((row) => row.id === id),
  );
