import { useStore } from 'zustand';
import { stores } from './instance';

/** False with no network, and also when the network does not lead to our server. */
export const useOnline = () =>
  useStore(stores.connection, (state) => state.online);

export const useForeground = () =>
  useStore(stores.connection, (state) => state.foreground);
