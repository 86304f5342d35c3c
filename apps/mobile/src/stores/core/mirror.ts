import { createStore } from 'zustand/vanilla';
import type { KeyValueStorage } from '@/device/ports';
import {
  MIRROR_NAMES,
  type Held,
  type MirrorName,
  type MirrorRows,
  type MirrorState,
} from './held';
import { createTurns } from '@/lib/inTurn';
import { createMirrorDisk } from './mirrorDisk';

// Long enough for the animation that follows a touch to end first.
const WRITE_DELAY_MS = 500;

const NO_ROWS: readonly never[] = [];

export const heldIn = <Name extends MirrorName>(
  state: MirrorState,
  name: Name,
): Held<MirrorRows[Name]> | undefined => state[name];

export const rowsIn = <Name extends MirrorName>(
  state: MirrorState,
  name: Name,
): readonly MirrorRows[Name][] => heldIn(state, name)?.rows ?? NO_ROWS;

export class StorageFullError extends Error {
  override readonly name = 'StorageFullError';
  constructor() {
    super("That wasn't saved. Free up some space on your phone and try again.");
  }
}

/** What the server last said, in memory at once and in storage soon after. */
export function createMirror(storage: KeyValueStorage, newId: () => string) {
  const store = createStore<MirrorState>(() => ({}));
  const inTurn = createTurns();
  const unwritten = new Set<MirrorName>();
  let afterWrite: (() => Promise<void>)[] = [];
  let disk: ReturnType<typeof createMirrorDisk> | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function flush(): Promise<void> {
    clearTimeout(timer);
    timer = undefined;
    const target = disk;
    const state = store.getState();
    const names = MIRROR_NAMES.filter((name) => unwritten.delete(name));
    const followUps = afterWrite;
    afterWrite = [];
    return inTurn(async () => {
      for (const name of names) {
        const held = state[name];
        if (held) await target?.write(name, held);
      }
      for (const followUp of followUps) await followUp();
      // The mirror is only a copy: when storage fails, the app carries on from memory.
    }).catch(() => undefined);
  }

  const flushSoon = () => {
    timer ??= setTimeout(flush, WRITE_DELAY_MS);
  };

  return {
    store,
    flush,

    rows: <Name extends MirrorName>(name: Name) =>
      rowsIn(store.getState(), name),

    async open(userId: string, keys: readonly string[]) {
      const opened = createMirrorDisk(storage, userId, newId);
      const lists = await Promise.all(
        MIRROR_NAMES.map(async (name) => [name, await opened.read(name, keys)]),
      );
      disk = opened;
      store.setState(Object.fromEntries(lists) as MirrorState, true);
    },

    /** Resolves once nothing more will be written. */
    close() {
      disk = undefined;
      store.setState({}, true);
      return flush();
    },

    /** Replaces several lists in one step, so that screens never see half of a pull. */
    put(lists: MirrorState) {
      const names = MIRROR_NAMES.filter((name) => name in lists);
      if (names.length === 0) return;
      for (const name of names) unwritten.add(name);
      store.setState(lists);
      flushSoon();
    },

    /** Runs a task once storage holds all that memory holds now. */
    onceWritten(task: () => Promise<void>) {
      afterWrite.push(task);
      flushSoon();
    },

    /** Saves what the server cannot give back, at the mirror's expense if storage is full. */
    async saveVital(key: string, text: string) {
      for (;;) {
        try {
          return await storage.multiSet([[key, text]]);
        } catch {
          const evicted = await inTurn(async () => disk?.evictLargest()).catch(
            () => undefined,
          );
          if (!evicted) throw new StorageFullError();
          // It is written again with the next change, as far as it then fits.
          unwritten.add(evicted);
        }
      }
    },
  };
}

export type Mirror = ReturnType<typeof createMirror>;
