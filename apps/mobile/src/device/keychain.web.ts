import type { Credentials, Keychain } from './ports';

const KEY = 'yvo.session';

/** Browsers have no secure store. */
export const keychain: Keychain = {
  read: async () =>
    JSON.parse(localStorage.getItem(KEY) ?? 'null') as Credentials | null,
  write: async (credentials) =>
    localStorage.setItem(KEY, JSON.stringify(credentials)),
  clear: async () => localStorage.removeItem(KEY),
};
