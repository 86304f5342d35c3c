import { device } from './device';

/** Listens to a socket event, across reconnects and accounts. Returns what stops listening. */
export const { onLive } = device;
