import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex } from '@noble/hashes/utils';
import type { RevokeReply, RevokeRequest } from '@yvo/contract';
import type { AxiosInstance } from 'axios';
import type { Credentials } from '@/device/ports';
import { createTurns } from '@/lib/inTurn';
import type { Stores } from '@/stores/core/createStores';
import { backoffMs, type Timing } from './timing';

/** Tells the server of ended sessions, whoever is signed in by then. It keeps only a token's hash, which can do nothing but revoke. */
export function createRevoker(
  api: AxiosInstance,
  stores: Stores,
  timing: Timing,
) {
  const { endedSessions } = stores;
  const inTurn = createTurns();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  let stopped = false;

  async function revokeAll() {
    for (const [tokenHash, userId] of await endedSessions.list()) {
      const body: RevokeRequest = { tokenHash };
      const { data } = await api.post<RevokeReply>('/auth/revoke', body);
      if (data.accountDeleted) await stores.eraseOutbox(userId);
      await endedSessions.remove(tokenHash);
    }
  }

  const send = () =>
    void inTurn(async () => {
      clearTimeout(timer);
      if (stopped) return;
      try {
        await revokeAll();
        failures = 0;
      } catch {
        failures += 1;
        if (!stopped) timer = setTimeout(send, backoffMs(failures, timing));
      }
    });

  return {
    /** Call it before the token is erased, and `send` after. */
    note: ({ token, userId }: Credentials) =>
      endedSessions.add(bytesToHex(sha256(token)), userId),
    send,
    start() {
      stopped = false;
      send();
    },
    stop() {
      stopped = true;
      clearTimeout(timer);
    },
  };
}

export type Revoker = ReturnType<typeof createRevoker>;
