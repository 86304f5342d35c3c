import type { KeyValueStorage } from '@/device/ports';
import { ENDED_SESSION, under } from './keys';

/** Sessions that are over on this device and that the server has yet to hear of: the account's id, by the token's hash. */
export function createEndedSessions(storage: KeyValueStorage) {
  // Also in memory, since storage that is full must not stop a sign-out.
  const waiting = new Map<string, string>();
  const ignore = () => undefined;

  async function readStored() {
    const keys = under(ENDED_SESSION, await storage.getAllKeys());
    return keys.length > 0 ? storage.multiGet(keys) : [];
  }

  return {
    /** With those of earlier runs and of other tabs. */
    async list(): Promise<[tokenHash: string, userId: string][]> {
      for (const [key, userId] of await readStored().catch(() => []))
        if (userId) waiting.set(key.slice(ENDED_SESSION.length), userId);
      return [...waiting];
    },

    add(tokenHash: string, userId: string) {
      waiting.set(tokenHash, userId);
      return storage
        .multiSet([[ENDED_SESSION + tokenHash, userId]])
        .catch(ignore);
    },

    async remove(tokenHash: string) {
      await storage.multiRemove([ENDED_SESSION + tokenHash]).catch(ignore);
      waiting.delete(tokenHash);
    },
  };
}
