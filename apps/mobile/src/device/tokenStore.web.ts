import type { Credentials, TokenStore } from './ports';

const KEY = 'yvo.session';

/** Browsers have no secure store. */
export const tokenStore: TokenStore = {
  read: async () =>
    JSON.parse(localStorage.getItem(KEY) ?? 'null') as Credentials | null,
  write: async (credentials) =>
    localStorage.setItem(KEY, JSON.stringify(credentials)),
  clear: async () => localStorage.removeItem(KEY),
};
