import type { LiveEvents, PullView } from '@yvo/contract';
import { idField } from '@yvo/rules';
import type { Client } from '@/api/createClient';
import type { Credentials, Keychain, Unsubscribe, Watch } from '@/device/ports';
import type { Stores } from '@/stores/core/createStores';
import type { MirrorName } from '@/stores/core/held';
import { isErasable, isOutboxKey } from '@/stores/core/keys';
import { isSwipeItem } from '@/stores/core/overlaySwipes';
import { createAccount } from './account';
import { keepConnected } from './connect';
import { type Draft, stampDraft } from './draft';
import { createEmitter } from './emitter';
import { createLivePatches } from './livePatches';
import { createPuller, VIEW } from './puller';
import { createPusher } from './pusher';
import { createRefusals } from './refusals';
import { createRevoker } from './revoker';
import type { SocketTransports } from './socket';
import type { Source } from './source';
import type { Timing } from './timing';
import { createWorker, type Worker } from './worker';

const OPENED_IDS = 20;

export interface DeviceOptions {
  stores: Stores;
  client: Client;
  origin: string;
  transports: SocketTransports;
  keychain: Keychain;
  watchConnectivity: Watch<boolean>;
  watchForeground: Watch<boolean>;
  watchOtherTabs: Watch<string>;
  sources: readonly Source[];
  timing: Timing;
}

/** The whole offline core of one device, in plain TypeScript: the app makes one, and tests make hundreds. */
export function createDevice(options: DeviceOptions) {
  const { stores, client, origin, transports, sources, timing } = options;
  const { outbox, mirror, saved, clock, connection } = stores;
  const live = createEmitter<LiveEvents>();
  const refusals = createRefusals();
  const puller = createPuller(client.api, stores);
  const revoker = createRevoker(client.api, stores, timing);
  let worker: Worker | undefined;
  let link: ReturnType<typeof keepConnected> | undefined;
  let watchers: Unsubscribe[] = [];

  const hint = (names: readonly MirrorName[]) => worker?.hint(names);
  const { patch } = puller;
  const patches = createLivePatches({
    stores,
    onLive: live.on,
    patch,
    hint,
    timing,
  });
  for (const source of sources) {
    source.listen({ stores, onLive: live.on, patch, hint });
  }

  const push = createPusher(client.api, stores, puller, (answered) => {
    const { item, result } = answered;
    if (isSwipeItem(item)) patches.expectEcho(item.opportunityId);
    if (result.status === 'rejected') refusals.tell(answered);
  });

  const account = createAccount({
    ...options,
    revoker,
    startSync({ token }) {
      worker = createWorker({ stores, push, puller, sources, timing });
      link = keepConnected(stores, worker, {
        origin,
        token,
        transports,
        timing,
        onEvent: live.emit,
      });
      return () => {
        link?.stop();
        patches.reset();
        refusals.forget();
        worker = link = undefined;
        connection.setState({ failing: false });
      };
    },
  });

  function watchDevice(): Unsubscribe[] {
    let connected = true;
    return [
      options.watchConnectivity((now) => {
        if (now === connected) return;
        connected = now;
        link?.networkChanged();
        connection.setState({ online: now });
        if (now) revoker.send();
      }),
      options.watchForeground((foreground) => {
        connection.setState({ foreground });
        if (!foreground) void mirror.flush();
      }),
      options.watchOtherTabs((key) => {
        if (isOutboxKey(key)) void outbox.rescan().then(() => worker?.nudge());
        else if (!isErasable(key)) void account.restore();
      }),
    ];
  }

  /** Pulls the named lists, or looks for changes in all. Never rejects: false means that it failed. */
  async function refresh(...names: MirrorName[]): Promise<boolean> {
    if (!worker) return false;
    return names.length > 0 ? worker.refresh(names) : worker.check();
  }

  /** Changes what the `opportunities` collection covers, and pulls it if that is news. */
  async function setView(change: PullView): Promise<boolean> {
    const before = saved.read(VIEW);
    const view = { ...before, ...change };
    if (JSON.stringify(view) === JSON.stringify(before)) {
      return worker?.runNow() ?? false;
    }
    // The view works from memory even when it cannot be stored.
    saved.save(VIEW, view).catch(() => undefined);
    return refresh('opportunities');
  }

  return {
    stores,
    api: client.api,
    onLive: live.on,
    onRejected: refusals.listen,
    patch,
    refresh,
    setView,
    signOut: account.signOut,

    /** Resolves once storage is read. It never waits for the network. */
    async start() {
      if (watchers.length > 0) return;
      watchers = watchDevice();
      await clock.load();
      await account.restore();
      revoker.start();
    },

    async stop() {
      for (const unsubscribe of watchers.splice(0)) unsubscribe();
      revoker.stop();
      await account.suspend();
    },

    signIn: (credentials: Credentials) => account.signIn(credentials),

    /**
     * Saves an action and resolves with its id. Rejects, with a message to show, only when it could not be saved.
     * `whenToSend` lets a screen draw its answer before the request is made.
     */
    async enqueue(
      draft: Draft,
      whenToSend: (send: () => void) => void = (send) => send(),
    ): Promise<string> {
      const item = stampDraft(draft, draft.id ?? stores.newId(), clock.now());
      await outbox.add(item);
      whenToSend(() =>
        isSwipeItem(item) ? worker?.nudge() : worker?.runNow(),
      );
      return item.id;
    },

    /** Brings an opportunity opened by a link into the mirror, wherever it is. */
    async includeOpportunity(link: string): Promise<boolean> {
      const reading = idField.read(link);
      if ('error' in reading) return true;
      const id = reading.value;
      const opened = saved.read(VIEW).openedIds ?? [];
      return setView({
        openedIds: opened.includes(id)
          ? opened
          : [id, ...opened].slice(0, OPENED_IDS),
      });
    },

    isIdle: () => (worker?.isIdle() ?? true) && patches.isIdle(),
  };
}

export type Device = ReturnType<typeof createDevice>;
