import { createStore } from 'zustand/vanilla';
import type { KeyValueStorage } from '@/device/ports';
import { createTurns } from '@/lib/inTurn';
import { savedPrefix, under } from './keys';
import type { Mirror } from './mirror';
import { parseStored } from './parseStored';

/** Declares a small JSON value that is kept for one account until sign-out. Change `key` when its shape changes. */
export interface SavedValue<Value> {
  key: string;
  initial: Value;
}

type SavedState = Readonly<Record<string, unknown>>;

export const valueIn = <Value>(
  state: SavedState,
  { key, initial }: SavedValue<Value>,
) => (state[key] === undefined ? initial : (state[key] as Value));

export function createSaved(storage: KeyValueStorage, mirror: Mirror) {
  const store = createStore<SavedState>(() => ({}));
  const inTurn = createTurns();
  let prefix: string | undefined;

  return {
    store,

    async open(userId: string, keys: readonly string[]) {
      const owner = savedPrefix(userId);
      const own = under(owner, keys);
      const entries =
        own.length > 0 ? await storage.multiGet(own).catch(() => []) : [];
      prefix = owner;
      store.setState(
        Object.fromEntries(
          entries.map(([key, text]) => [
            key.slice(owner.length),
            parseStored(text),
          ]),
        ),
        true,
      );
    },

    /** Resolves once nothing more will be written. */
    close() {
      prefix = undefined;
      store.setState({}, true);
      return inTurn(async () => undefined);
    },

    read: <Value>(saved: SavedValue<Value>) => valueIn(store.getState(), saved),

    /** Screens see the value at once. Resolves when it is in storage. */
    async save<Value>({ key }: SavedValue<Value>, value: Value) {
      const owner = prefix;
      if (!owner) return;
      store.setState({ [key]: value });
      await inTurn(() =>
        mirror.saveVital(owner + key, JSON.stringify(value) ?? ''),
      );
    },
  };
}
