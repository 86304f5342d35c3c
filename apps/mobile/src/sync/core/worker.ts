import { ApiFailure } from '@/api/failure';
import type { Stores } from '@/stores/core/createStores';
import { MIRROR_NAMES, type MirrorName } from '@/stores/core/held';
import { isCollection, type Puller } from './puller';
import type { Push } from './pusher';
import type { Source } from './source';
import { backoffMs, type Timing } from './timing';

// A push that the server keeps failing must not freeze the mirror for good.
const FAILURES_BEFORE_PULLING_ANYWAY = 3;

interface WorkerParts {
  stores: Stores;
  push: Push;
  puller: Puller;
  sources: readonly Source[];
  timing: Timing;
}

/**
 * One session's only sender. It makes one request at a time, and pulls only
 * once the outbox is answered, so a pull never holds the effect of an item
 * that still shows as pending.
 */
export function createWorker(parts: WorkerParts) {
  const { stores, push, puller, sources, timing } = parts;
  const { outbox, mirror, connection } = stores;
  /** Known to have changed. */
  const stale = new Set<MirrorName>();
  /** May have changed. */
  const doubted = new Set<MirrorName>();
  let waiting: ((succeeded: boolean) => void)[] = [];
  let attempt: AbortController | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  let stopped = false;

  const addAll = (set: Set<MirrorName>, names: Iterable<MirrorName>) => {
    for (const name of names) set.add(name);
  };

  /** Takes names out of a set for one request, and puts them back if it fails. */
  async function refetch(
    from: Set<MirrorName>,
    names: MirrorName[],
    request: () => Promise<MirrorName[]>,
  ) {
    for (const name of names) {
      from.delete(name);
      doubted.delete(name);
    }
    try {
      addAll(stale, await request());
    } catch (error) {
      addAll(from, names);
      throw error;
    }
  }

  /** Makes the next request that the mirror needs. False when there is none. */
  async function pullNext(signal: AbortSignal): Promise<boolean> {
    const changed = [...stale].filter(isCollection);
    const unsure = [...doubted].filter(isCollection);
    const source = sources.find(
      ({ name }) => stale.has(name) || doubted.has(name),
    );
    if (!mirror.store.getState().me) {
      // The first screen depends on it, so it does not wait for the rest.
      await refetch(stale, ['me'], () => puller.pull(['me'], signal));
    } else if (changed.length > 0) {
      await refetch(stale, changed, () => puller.pull(changed, signal));
      const { items, results } = outbox.store.getState();
      outbox.settle(items.map(({ id }) => id).filter((id) => results.has(id)));
    } else if (unsure.length > 0) {
      await refetch(doubted, unsure, () => puller.probe(unsure, signal));
    } else if (source) {
      await refetch(stale, [source.name], () => puller.catchUp(source, signal));
    } else {
      return false;
    }
    return true;
  }

  async function pushNext(signal: AbortSignal): Promise<boolean> {
    if (outbox.unanswered().length === 0) return false;
    try {
      addAll(stale, await push(signal));
      return true;
    } catch (error) {
      const answered = error instanceof ApiFailure && error.status !== null;
      if (answered && failures >= FAILURES_BEFORE_PULLING_ANYWAY) {
        while (await pullNext(signal));
      }
      throw error;
    }
  }

  const hasWork = () =>
    outbox.unanswered().length > 0 ||
    [...stale, ...doubted].some(
      (name) => isCollection(name) || sources.some((one) => one.name === name),
    );

  function release(succeeded: boolean) {
    const released = waiting;
    waiting = [];
    for (const resolve of released) resolve(succeeded);
  }

  function clearTimer() {
    clearTimeout(timer);
    timer = undefined;
  }

  async function run() {
    if (attempt || stopped) return;
    clearTimer();
    const { signal } = (attempt = new AbortController());
    try {
      while (hasWork()) {
        if (!(await pushNext(signal))) await pullNext(signal);
      }
      failures = 0;
    } catch {
      failures = signal.aborted ? 0 : failures + 1;
    }
    attempt = undefined;
    if (stopped) return;
    if (signal.aborted) return void run();
    connection.setState({ failing: failures > 0 });
    release(failures === 0);
    if (failures > 0) timer = setTimeout(run, backoffMs(failures, timing));
  }

  /** Resolves when all work is done, or false as soon as an attempt fails. */
  function runNow(): Promise<boolean> {
    if (stopped) return Promise.resolve(false);
    const done = new Promise<boolean>((resolve) => waiting.push(resolve));
    void run();
    return done;
  }

  return {
    runNow,

    /** Starts at once, unless it is backing off. */
    nudge() {
      if (failures === 0) void run();
    },

    refresh(names: readonly MirrorName[]) {
      addAll(stale, names);
      return runNow();
    },

    /** Looks for changes in everything, cheaply. */
    check() {
      addAll(doubted, MIRROR_NAMES);
      return runNow();
    },

    /** Pulls soon, together with other hints. */
    hint(names: readonly MirrorName[]) {
      addAll(stale, names);
      if (!attempt && !stopped) timer ??= setTimeout(run, timing.hintMs);
    },

    /** Something else found the server out of reach: keep trying until it is back. */
    watchForReturn() {
      if (attempt || stopped) return;
      doubted.add('me');
      timer ??= setTimeout(run, backoffMs(1, timing));
    },

    /** Gives up a request made on a network that has gone, and starts again. */
    interrupt: () => attempt?.abort(),

    isIdle: () => !attempt && !hasWork(),

    stop() {
      stopped = true;
      attempt?.abort();
      clearTimer();
      release(false);
    },
  };
}

export type Worker = ReturnType<typeof createWorker>;
