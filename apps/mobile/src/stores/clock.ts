import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { stores } from './instance';

/** Milliseconds since 1970, corrected by the server's time. Use it in place of `Date.now()`. */
export const { now } = stores.clock;

/** `now()`, renewed at an interval, on a correction and on a return to the foreground. */
export function useNow(everyMs: number): number {
  const [time, setTime] = useState(now);
  useEffect(() => {
    const renew = () => setTime(now());
    const timer = setInterval(renew, everyMs);
    const stopClock = stores.clock.store.subscribe(renew);
    const stopForeground = stores.connection.subscribe((state, before) => {
      if (state.foreground && !before.foreground) renew();
    });
    return () => {
      clearInterval(timer);
      stopClock();
      stopForeground();
    };
  }, [everyMs]);
  return time;
}

/** How far the server's clock is ahead of the device's, for handing a time to the system. */
export const useClockOffset = () =>
  useStore(stores.clock.store, (state) => state.offsetMs);
