import type { Stores } from '@/stores/core/createStores';
import { openSocket } from './socket';
import type { Worker } from './worker';

type SocketOptions = Omit<
  Parameters<typeof openSocket>[0],
  'onOpenChange' | 'onTurnedAway'
>;

/** Keeps one session fresh: the socket while it is open, a poll behind it, and a catch-up after every gap. */
export function keepConnected(
  { connection }: Stores,
  worker: Worker,
  options: SocketOptions,
) {
  const { timing } = options;
  let poll: ReturnType<typeof setTimeout> | undefined;

  function schedulePoll() {
    clearTimeout(poll);
    const { foreground, socketOpen } = connection.getState();
    if (!foreground) return;
    poll = setTimeout(
      catchUp,
      socketOpen ? timing.pollWithSocketMs : timing.pollWithoutSocketMs,
    );
  }

  function catchUp() {
    void worker.check();
    schedulePoll();
  }

  const socket = openSocket({
    ...options,
    onOpenChange: (socketOpen) => connection.setState({ socketOpen }),
    onTurnedAway: worker.watchForReturn,
  });

  const unsubscribe = connection.subscribe((now, before) => {
    const began = (flag: keyof typeof now) => now[flag] && !before[flag];
    if (began('foreground') && !now.socketOpen) socket.reopen();
    if (began('socketOpen') || began('foreground') || began('online')) {
      catchUp();
    } else if (
      now.socketOpen !== before.socketOpen ||
      now.foreground !== before.foreground
    ) {
      schedulePoll();
    }
    if (before.online && !now.online) worker.watchForReturn();
  });

  catchUp();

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
