import { COLLECTION_NAMES } from '@yvo/contract';
import type { Stores } from '@/stores/core/createStores';
import { openSocket } from './socket';
import type { Worker } from './worker';

type SocketOptions = Omit<
  Parameters<typeof openSocket>[0],
  'onOpenChange' | 'onTurnedAway'
>;

/** Keeps one session fresh: the socket while it is open, a poll behind it, and a catch-up after every gap. */
export function keepConnected(
  { connection, mirror }: Stores,
  worker: Worker,
  options: SocketOptions,
) {
  const { timing } = options;
  let poll: ReturnType<typeof setTimeout> | undefined;

  function pollAfter(ms: number) {
    clearTimeout(poll);
    if (connection.getState().foreground) poll = setTimeout(catchUp, ms);
  }

  function schedulePoll() {
    const { socketOpen } = connection.getState();
    pollAfter(
      socketOpen ? timing.pollWithSocketMs : timing.pollWithoutSocketMs,
    );
  }

  function catchUp() {
    void worker.check();
    schedulePoll();
  }

  // Opening the socket brings a catch-up anyway, and one check is dear enough to the server.
  function catchUpWithSocket() {
    void worker.runNow();
    pollAfter(timing.socketGraceMs);
  }

  const socket = openSocket({
    ...options,
    onOpenChange: (socketOpen) => connection.setState({ socketOpen }),
    onTurnedAway: worker.watchForReturn,
  });

  const unsubscribe = connection.subscribe((now, before) => {
    const began = (flag: keyof typeof now) => now[flag] && !before[flag];
    const ended = (flag: keyof typeof now) => before[flag] && !now[flag];
    if (ended('socketOpen') || ended('foreground')) schedulePoll();
    if (ended('online')) worker.watchForReturn();
    if (now.socketOpen) {
      if (began('socketOpen') || began('foreground')) catchUp();
      else if (began('online')) void worker.runNow();
    } else if (began('foreground') || began('online')) {
      if (began('foreground')) socket.reopen();
      catchUpWithSocket();
    }
  });

  const held = mirror.store.getState();
  if (COLLECTION_NAMES.every((name) => held[name])) catchUpWithSocket();
  else catchUp();

  return {
    networkChanged() {
      worker.interrupt();
      socket.reopen();
    },
    stop() {
      unsubscribe();
      clearTimeout(poll);
      socket.close();
      worker.stop();
    },
  };
}
