import { createStore } from 'zustand/vanilla';
import type { KeyValueStorage } from '@/device/ports';
import { createClock } from './clock';
import { createEndedSessions } from './endedSessions';
import {
  isErasable,
  mirrorPrefix,
  outboxPrefix,
  savedPrefix,
  under,
} from './keys';
import { createMirror } from './mirror';
import { createOutbox } from './outbox';
import { createSaved } from './saved';

export interface SessionState {
  status: 'starting' | 'signedOut' | 'signedIn';
  userId: string | null;
  /** The server ended the last session, so Sign-in can say why it is back. */
  expired: boolean;
}

export interface ConnectionState {
  /** The latest evidence: the device's own report, or how the last request went. */
  online: boolean;
  /** The last attempt to sync failed, for any reason. */
  failing: boolean;
  socketOpen: boolean;
  foreground: boolean;
}

export interface StoreOptions {
  storage: KeyValueStorage;
  deviceTime: () => number;
  newId: () => string;
}

/** All that one device knows. Nothing here touches the network or React Native. */
export function createStores({ storage, deviceTime, newId }: StoreOptions) {
  const mirror = createMirror(storage, newId);
  const outbox = createOutbox(storage, mirror, deviceTime);
  const saved = createSaved(storage, mirror);

  // Storage that cannot be listed or cleared must not keep the app from starting.
  const allKeys = () => storage.getAllKeys().catch(() => []);
  async function erase(keys: readonly string[]) {
    if (keys.length > 0) await storage.multiRemove(keys).catch(() => undefined);
  }

  return {
    session: createStore<SessionState>(() => ({
      status: 'starting',
      userId: null,
      expired: false,
    })),
    connection: createStore<ConnectionState>(() => ({
      online: true,
      failing: false,
      socketOpen: false,
      foreground: true,
    })),
    clock: createClock(storage, deviceTime),
    mirror,
    outbox,
    saved,
    endedSessions: createEndedSessions(storage),
    newId,

    async openAccount(userId: string) {
      const keys = await allKeys();
      // AsyncStorage merges reads made together, and one bad value fails them all: the mirror goes last.
      await outbox.open(userId, keys).catch(() => undefined);
      await saved.open(userId, keys);
      await mirror.open(userId, keys);
      const own = [mirrorPrefix(userId), savedPrefix(userId)];
      await erase(
        keys.filter(
          (key) =>
            isErasable(key) && !own.some((prefix) => key.startsWith(prefix)),
        ),
      );
    },

    /** Empties memory at once. Resolves when nothing more will be written. */
    async closeAccount() {
      outbox.close();
      await Promise.all([saved.close(), mirror.close()]);
    },

    eraseMirrors: async () => erase((await allKeys()).filter(isErasable)),

    eraseOutbox: async (userId: string) =>
      erase(under(outboxPrefix(userId), await allKeys())),
  };
}

export type Stores = ReturnType<typeof createStores>;
