import type { Client } from '@/api/createClient';
import type { Credentials, Keychain } from '@/device/ports';
import type { Stores } from '@/stores/core/createStores';
import { createTurns } from '@/lib/inTurn';
import type { Revoker } from './revoker';

interface AccountParts {
  stores: Stores;
  client: Client;
  keychain: Keychain;
  revoker: Revoker;
  /** Starts syncing as an account, and returns what stops it. */
  startSync(credentials: Credentials): () => void;
}

/** Who is signed in. Changes happen one at a time, and syncing stops before the token changes. */
export function createAccount(parts: AccountParts) {
  const { stores, client, keychain, revoker } = parts;
  const inTurn = createTurns();
  let current: (Credentials & { stopSync?: () => void }) | undefined;

  // A keystore that can no longer be read, as after a restore to a new phone, means signing in again.
  const readStored = () => keychain.read().catch(() => null);

  async function enter(credentials: Credentials) {
    await stores.openAccount(credentials.userId);
    current = { ...credentials };
    current.stopSync = parts.startSync(credentials);
    stores.session.setState({
      status: 'signedIn',
      userId: credentials.userId,
      expired: false,
    });
  }

  async function leave(expired = false) {
    current?.stopSync?.();
    current = undefined;
    stores.session.setState({ status: 'signedOut', userId: null, expired });
    await stores.closeAccount();
  }

  /** After a 401 the server has nothing to revoke, but it says whether the account was deleted. */
  async function end(session: Credentials, expired = false) {
    await leave(expired);
    await revoker.note(session);
    // Another tab may have signed in since, and what is stored is then its own.
    const stored = await readStored();
    if (!stored || stored.token === session.token) {
      await keychain.clear();
      await stores.eraseMirrors();
    }
    revoker.send();
  }

  client.watch({
    token: () => current?.token,
    onContact(online) {
      if (stores.connection.getState().online === online) return;
      stores.connection.setState({ online });
    },
    onUnauthorized: (token) =>
      void inTurn(async () => {
        if (token === current?.token) await end(current, true);
      }),
  });

  return {
    /** Follows the stored session: at launch, and when another tab changes it. */
    restore: () =>
      inTurn(async () => {
        const stored = await readStored();
        const starting = stores.session.getState().status === 'starting';
        if (!starting && stored?.token === current?.token) return;
        if (current || !stored) await leave();
        await (stored ? enter(stored) : stores.eraseMirrors());
      }),

    signIn: ({ token, userId }: Credentials) =>
      inTurn(async () => {
        if (current) await end(current);
        await keychain.write({ token, userId });
        await enter({ token, userId });
      }),

    /** Works offline too. Unsynced items wait for the same account, unless it was deleted. */
    signOut: ({ deleted = false } = {}) =>
      inTurn(async () => {
        if (!current) return;
        const session = current;
        await end(session);
        if (deleted) await stores.eraseOutbox(session.userId);
      }),

    /** Stops without signing out, as when the process ends. */
    suspend: () => inTurn(leave),
  };
}
