import type { IsoTime } from '@yvo/contract';
import { createStore } from 'zustand/vanilla';
import type { KeyValueStorage } from '@/device/ports';
import { CLOCK_KEY } from './keys';

// A smaller difference is the network's delay, and following it would make time jump back and forth.
const TOLERANCE_MS = 5000;

/** The device's clock, corrected by the last server time that it saw. */
export function createClock(
  storage: KeyValueStorage,
  deviceTime: () => number,
) {
  const store = createStore(() => ({ offsetMs: 0 }));
  const now = () => deviceTime() + store.getState().offsetMs;

  return {
    store,
    now,

    async load() {
      const [entry] = await storage.multiGet([CLOCK_KEY]).catch(() => []);
      store.setState({ offsetMs: Number(entry?.[1]) || 0 });
    },

    observe(serverTime: IsoTime) {
      const server = Date.parse(serverTime);
      if (!(Math.abs(server - now()) > TOLERANCE_MS)) return;
      const offsetMs = server - deviceTime();
      store.setState({ offsetMs });
      storage.multiSet([[CLOCK_KEY, String(offsetMs)]]).catch(() => undefined);
    },
  };
}
