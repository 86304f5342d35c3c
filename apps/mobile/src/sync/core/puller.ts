import {
  COLLECTION_NAMES,
  type CollectionName,
  type PullReply,
  type PullRequest,
  type PullView,
} from '@yvo/contract';
import type { AxiosInstance } from 'axios';
import { ApiFailure } from '@/api/failure';
import type { Stores } from '@/stores/core/createStores';
import type {
  Held,
  MirrorName,
  MirrorRows,
  MirrorState,
} from '@/stores/core/held';
import { heldIn } from '@/stores/core/mirror';
import type { SavedValue } from '@/stores/core/saved';
import { mergeUpdate, NOTHING_HELD, patchHeld } from './merge';
import type { RowsChange, Source } from './source';

// A first pull is some hundred kB, which takes a while on a weak signal.
const PULL_TIMEOUT_MS = 45_000;
// Past this many fingerprints it is cheaper to ask first which collections differ.
const REVS_WORTH_A_PROBE = 100;

export const VIEW: SavedValue<PullView> = { key: 'view', initial: {} };

export const isCollection = (name: MirrorName): name is CollectionName =>
  COLLECTION_NAMES.some((collection) => collection === name);

type Patch = (state: MirrorState) => MirrorState;

/** Brings the server's state into the mirror. Its requests must not overlap. */
export function createPuller(api: AxiosInstance, stores: Stores) {
  const { mirror, clock, saved } = stores;
  const state = mirror.store.getState;
  /** Patches made while a request is out. Its reply may be older than they are. */
  let overtaking: { name: MirrorName; patch: Patch }[] | undefined;

  async function post(request: PullRequest, signal: AbortSignal) {
    const view = request.collections.opportunities && saved.read(VIEW);
    const patience = request.probe ? {} : { timeout: PULL_TIMEOUT_MS };
    const { data } = await api
      .post<PullReply>('/pull', { ...request, view }, { signal, ...patience })
      .catch(async (error: unknown) => {
        // The view is saved, so one that the server cannot read would fail every later pull too.
        if (error instanceof ApiFailure && error.fields?.view) {
          await saved.save(VIEW, VIEW.initial);
        }
        throw error;
      });
    if (signal.aborted) throw new Error('The pull was called off.');
    clock.observe(data.serverTime);
    return data;
  }

  /** Stores what `load` gives, and names the lists that were patched meanwhile and so need another look. */
  async function receive(load: () => Promise<MirrorState>) {
    const patches: NonNullable<typeof overtaking> = [];
    overtaking = patches;
    try {
      let lists = await load();
      const overtaken = patches.filter(({ name }) => name in lists);
      for (const { patch } of overtaken) lists = { ...lists, ...patch(lists) };
      mirror.put(lists);
      return overtaken.map(({ name }) => name);
    } finally {
      if (overtaking === patches) overtaking = undefined;
    }
  }

  return {
    /** Of collections that may have changed, those that need pulling. */
    async probe(names: CollectionName[], signal: AbortSignal) {
      const held = state();
      const versioned = names.filter((name) => held[name]?.version);
      const revs = versioned.flatMap((name) => held[name]?.revs ?? []);
      if (revs.length <= REVS_WORTH_A_PROBE) return names;
      const collections = Object.fromEntries(
        versioned.map((name) => [name, { version: held[name]?.version }]),
      );
      const { stale } = await post({ collections, probe: true }, signal);
      return names.filter(
        (name) => stale.includes(name) || !versioned.includes(name),
      );
    },

    pull: (names: CollectionName[], signal: AbortSignal) =>
      receive(async () => {
        const before = state();
        const held = (name: CollectionName): Held<unknown> =>
          before[name] ?? NOTHING_HELD;
        const collections = Object.fromEntries(
          names.map((name) => [
            name,
            {
              version: held(name).version || undefined,
              revs: held(name).revs.filter(Boolean),
            },
          ]),
        );
        const { updates } = await post({ collections }, signal);
        return Object.fromEntries(
          names.flatMap((name) => {
            const update = updates[name];
            if (update) return [[name, mergeUpdate(held(name), update)]];
            return before[name] ? [] : [[name, NOTHING_HELD]];
          }),
        );
      }),

    catchUp: (source: Source, signal: AbortSignal) =>
      receive(async () => {
        const [me] = mirror.rows('me');
        if (!me) return {};
        const held = heldIn(state(), source.name);
        const next = await source.catchUp({ api, stores, signal, held, me });
        if (signal.aborted) throw new Error('The catch-up was called off.');
        return next === held ? {} : { [source.name]: next };
      }),

    /** Changes a list on the device, if it is loaded. `change` must be repeatable. */
    patch<Name extends MirrorName>(
      name: Name,
      change: RowsChange<MirrorRows[Name]>,
    ) {
      const patch: Patch = (lists) => {
        const held = heldIn(lists, name);
        const next = held && patchHeld(held, change, !isCollection(name));
        return next === held ? {} : { [name]: next };
      };
      overtaking?.push({ name, patch });
      mirror.put(patch(state()));
    },
  };
}

export type Puller = ReturnType<typeof createPuller>;
