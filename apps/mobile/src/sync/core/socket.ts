import { type LiveEvents, SOCKET_PATH } from '@yvo/contract';
import { io, type ManagerOptions } from 'socket.io-client';
import { backoffMs, type Timing } from './timing';

export type SocketTransports = ManagerOptions['transports'];

interface SocketOptions {
  origin: string;
  token: string;
  transports: SocketTransports;
  timing: Timing;
  onEvent<Event extends keyof LiveEvents>(
    event: Event,
    payload: LiveEvents[Event],
  ): void;
  onOpenChange(open: boolean): void;
  /** The server itself closed or refused the socket: the session may be over. */
  onTurnedAway(): void;
}

/** Keeps a socket open until `close`. */
export function openSocket(options: SocketOptions) {
  const { origin, token, transports, timing } = options;
  const socket = io(origin, {
    path: SOCKET_PATH,
    auth: { token },
    transports,
    forceNew: true,
    reconnectionDelay: timing.firstRetryMs,
    reconnectionDelayMax: timing.longestRetryMs,
  });
  let refusals = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  // socket.io retries a lost connection by itself, but not one that the server ended.
  function retryIfTurnedAway() {
    if (socket.active) return;
    options.onTurnedAway();
    refusals += 1;
    clearTimeout(timer);
    timer = setTimeout(() => socket.connect(), backoffMs(refusals, timing));
  }

  socket.onAny(options.onEvent);
  socket.on('connect', () => {
    refusals = 0;
    options.onOpenChange(true);
  });
  socket.on('connect_error', retryIfTurnedAway);
  socket.on('disconnect', (reason) => {
    options.onOpenChange(false);
    if (reason === 'io server disconnect') retryIfTurnedAway();
  });

  return {
    /** Starts afresh, without waiting out a backoff or a dead connection's ping. */
    reopen() {
      clearTimeout(timer);
      socket.disconnect().connect();
    },
    close() {
      clearTimeout(timer);
      socket.offAny().disconnect();
    },
  };
}
