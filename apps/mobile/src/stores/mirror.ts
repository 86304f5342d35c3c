import type { Me } from '@yvo/contract';
import { useStore } from 'zustand';
import type { MirrorName } from './core/held';
import { rowsIn } from './core/mirror';
import { stores } from './instance';

/** The rows of a mirrored list, outside React. */
export const readCollection = stores.mirror.rows;

/** Empty until loaded. A row keeps its identity until it changes. */
export const useCollection = <Name extends MirrorName>(name: Name) =>
  useStore(stores.mirror.store, (state) => rowsIn(state, name));

/** Whether the list has ever arrived, now or before a restart. */
export const useLoaded = (name: MirrorName) =>
  useStore(stores.mirror.store, (state) => state[name] !== undefined);

/** Nothing is saved and the server is out of reach: show an error in place of a skeleton. */
export function useLoadFailed(name: MirrorName): boolean {
  const loaded = useLoaded(name);
  const stuck = useStore(
    stores.connection,
    ({ online, failing }) => failing || !online,
  );
  return !loaded && stuck;
}

export const useMe = (): Me | undefined => useCollection('me')[0];
