import { useStore } from 'zustand';
import type { SessionState } from './core/createStores';
import { stores } from './instance';

/** `useSession((session) => session.status)`. */
export const useSession = <Slice>(select: (session: SessionState) => Slice) =>
  useStore(stores.session, select);
