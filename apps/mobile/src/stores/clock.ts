import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { stores } from './instance';

/** Milliseconds since 1970, corrected by the server's time. Use it in place of `Date.now()`. */
export const { now } = stores.clock;

function watchTime(everyMs: number, renew: () => void) {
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
}

/** `now()`, renewed at an interval, on a correction and on a return to the foreground. */
export function useNow(everyMs: number): number {
  const [time, setTime] = useState(now);
  useEffect(() => watchTime(everyMs, () => setTime(now())), [everyMs]);
  return time;
}

/** Like `useNow`, but a tick renders only if it changes what `select` makes of the time. */
export function useFromNow<Value>(
  everyMs: number,
  select: (time: number) => Value,
): Value {
  const watch = useCallback(
    (renew: () => void) => watchTime(everyMs, renew),
    [everyMs],
  );
  const steady = useShallow(select);
  return useSyncExternalStore(watch, () => steady(now()));
}

/** How far the server's clock is ahead of the device's, for handing a time to the system. */
export const useClockOffset = () =>
  useStore(stores.clock.store, (state) => state.offsetMs);
