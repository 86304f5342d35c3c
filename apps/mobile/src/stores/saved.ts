import { useStore } from 'zustand';
import { type SavedValue, valueIn } from './core/saved';
import { stores } from './instance';

export type { SavedValue };

export const { read: readSaved, save } = stores.saved;

export const useSaved = <Value>(saved: SavedValue<Value>) =>
  useStore(stores.saved.store, (state) => valueIn(state, saved));
