import type { SyncItem, SyncResult } from '@yvo/contract';
import { createStore } from 'zustand/vanilla';
import type { KeyValueStorage } from '@/device/ports';
import { createTurns } from '@/lib/inTurn';
import { outboxPrefix, under } from './keys';
import type { Mirror } from './mirror';
import { parseStored } from './parseStored';

const MAX_ITEMS = 2000;
const REMEMBERED_RESULTS = 200;
const ORDER_DIGITS = 15;

export interface OutboxState {
  /** Oldest first: all that the mirror does not show yet, answered or not. */
  items: readonly SyncItem[];
  /** The latest answers, by item id. Kept in memory only. */
  results: ReadonlyMap<string, SyncResult>;
}

const EMPTY: OutboxState = { items: [], results: new Map() };

function parseItem(text: string | null): SyncItem | undefined {
  const item = parseStored(text) as Partial<SyncItem> | null | undefined;
  return typeof item?.id === 'string' && typeof item.kind === 'string'
    ? (item as SyncItem)
    : undefined;
}

/**
 * Actions waiting for the server. Each has a storage key of its own, which
 * sorts in sending order, so two tabs never overwrite each other's.
 */
export function createOutbox(
  storage: KeyValueStorage,
  mirror: Mirror,
  deviceTime: () => number,
) {
  const store = createStore<OutboxState>(() => EMPTY);
  const inTurn = createTurns();
  /** The storage key of every item that is still in storage, by id. */
  let keyOf = new Map<string, string>();
  let prefix: string | undefined;
  let lastOrder = 0;

  /** Takes in the stored items that are not known yet. */
  async function adopt(allKeys: readonly string[]) {
    const owner = prefix;
    if (!owner) return;
    const known = new Set(keyOf.values());
    const keys = under(owner, allKeys).filter((key) => !known.has(key));
    if (keys.length === 0) return;
    const entries = await storage.multiGet(keys);
    if (owner !== prefix) return;
    const items = [...store.getState().items];
    for (const [key, text] of entries) {
      const item = parseItem(text);
      if (!item) continue;
      keyOf.set(item.id, key);
      items.push(item);
      const order = Number.parseInt(key.slice(owner.length), 10);
      if (order > lastOrder) lastOrder = order;
    }
    const key = (item: SyncItem) => keyOf.get(item.id) ?? '';
    items.sort((one, other) => (key(one) < key(other) ? -1 : 1));
    store.setState({ items });
  }

  return {
    store,

    unanswered() {
      const { items, results } = store.getState();
      return items.filter((item) => !results.has(item.id));
    },

    open(userId: string, keys: readonly string[]) {
      prefix = outboxPrefix(userId);
      return inTurn(() => adopt(keys));
    },

    /** Picks up what another tab has saved. */
    rescan: () => inTurn(async () => adopt(await storage.getAllKeys())),

    close() {
      prefix = undefined;
      keyOf = new Map();
      store.setState(EMPTY);
    },

    /** Resolves once the item is in storage. Only then do screens see it. */
    add(item: SyncItem) {
      const owner = prefix;
      return inTurn(async () => {
        if (!owner) throw new Error('Sign in first.');
        if (keyOf.has(item.id)) return;
        if (keyOf.size >= MAX_ITEMS && item.kind !== 'checkin') {
          throw new Error('Too much is waiting to sync. Connect to carry on.');
        }
        lastOrder = Math.max(lastOrder + 1, Math.floor(deviceTime()));
        const order = String(lastOrder).padStart(ORDER_DIGITS, '0');
        const key = `${owner}${order}.${item.id}`;
        await mirror.saveVital(key, JSON.stringify(item));
        if (owner !== prefix) return;
        keyOf.set(item.id, key);
        store.setState(({ items }) => ({ items: [...items, item] }));
      });
    },

    recordResults(answers: readonly SyncResult[]) {
      store.setState(({ items, results }) => {
        const waiting = new Set(items.map((item) => item.id));
        const all = [...results.values(), ...answers];
        const kept = all.filter(
          ({ id }, index) =>
            waiting.has(id) || index >= all.length - REMEMBERED_RESULTS,
        );
        return { results: new Map(kept.map((result) => [result.id, result])) };
      });
    },

    /**
     * Drops items that the mirror now accounts for. They stay in storage until
     * the mirror is there too: after a crash in between they are sent again.
     */
    settle(ids: readonly string[]) {
      if (ids.length === 0) return;
      const settled = new Set(ids);
      store.setState(({ items }) => ({
        items: items.filter((item) => !settled.has(item.id)),
      }));
      const ownKeys = keyOf;
      mirror.onceWritten(async () => {
        await storage.multiRemove(ids.flatMap((id) => ownKeys.get(id) ?? []));
        for (const id of ids) ownKeys.delete(id);
      });
    },
  };
}

export type Outbox = ReturnType<typeof createOutbox>;
