import { setImmediate } from 'node:timers/promises';

/**
 * Calls made in one turn of the event loop share one round trip, which costs more than the work of each.
 * Nothing is kept: every answer is read after it was asked for.
 */
export function batched<Key, Value>(
  loadAll: (keys: Key[]) => Promise<Map<Key, Value>>,
): (key: Key) => Promise<Value | undefined> {
  let gathering: { keys: Key[]; loaded: Promise<Map<Key, Value>> } | null =
    null;
  return async (key) => {
    if (!gathering) {
      const keys: Key[] = [];
      const loaded = setImmediate().then(() => {
        gathering = null;
        return loadAll(keys);
      });
      gathering = { keys, loaded };
    }
    gathering.keys.push(key);
    return (await gathering.loaded).get(key);
  };
}
