import { bearer, type Client } from '@/api/createClient';
import type { Credentials, Keychain } from '@/device/ports';
import type { Stores } from '@/stores/core/createStores';
import { createTurns } from '@/lib/inTurn';

interface AccountParts {
  stores: Stores;
  client: Client;
  keychain: Keychain;
  /** Starts syncing as an account, and returns what stops it. */
  startSync(credentials: Credentials): () => void;
}

/** Who is signed in. Changes happen one at a time, and syncing stops before the token changes. */
export function createAccount(parts: AccountParts) {
  const { stores, client, keychain } = parts;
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

  async function end(expired: boolean) {
    const token = current?.token;
    await leave(expired);
    // Another tab may have signed in since, and what is stored is then its own.
    const stored = await readStored();
    if (stored && stored.token !== token) return;
    await keychain.clear();
    await stores.eraseMirrors();
  }

  client.watch({
    token: () => current?.token,
    onContact(online) {
      if (stores.connection.getState().online === online) return;
      stores.connection.setState({ online });
    },
    onUnauthorized: (token) =>
      void inTurn(async () => {
        if (token === current?.token) await end(true);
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
        if (current) await end(false);
        await keychain.write({ token, userId });
        await enter({ token, userId });
      }),

    /** Works offline too. Unsynced items wait for the same account, unless it was deleted. */
    signOut: ({ deleted = false } = {}) =>
      inTurn(async () => {
        if (!current) return;
        const { token, userId } = current;
        await end(false);
        if (deleted) return stores.eraseOutbox(userId);
        client.api
          .post('/auth/sign-out', undefined, { headers: bearer(token) })
          .catch(() => undefined);
      }),

    /** Stops without signing out, as when the process ends. */
    suspend: () => inTurn(leave),
  };
}
