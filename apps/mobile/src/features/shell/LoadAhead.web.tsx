import { useEffect } from 'react';
import { partsToLoadAhead } from '@/components/ui/largeParts.web';
import { useMe } from '@/stores/mirror';
import { routeFiles } from './routeFiles.web';

/** The first screen comes first. */
const HEAD_START_MS = 1000;
const BETWEEN_FILES_MS = 20;
/** Time to answer a touch or a scroll, before any more loading. */
const AFTER_INPUT_MS = 700;
const INPUTS = ['pointerdown', 'pointermove', 'pointerup', 'scroll', 'keydown'];

const pause = (ms: number) => new Promise((done) => setTimeout(done, ms));

const routesIn = (group: string) =>
  routeFiles
    .keys()
    .filter((file) => file.startsWith(`./(${group})/`))
    .map((file) => (): unknown => routeFiles(file));

async function loadAhead(role: string, signal: AbortSignal) {
  let busyUntil = 0;
  const holdOff = () => (busyUntil = performance.now() + AFTER_INPUT_MS);
  for (const input of INPUTS)
    addEventListener(input, holdOff, { capture: true, passive: true, signal });
  // Until the app is saved, this would compete for a poor connection.
  await navigator.serviceWorker?.ready;
  await pause(HEAD_START_MS);
  for (const load of [
    ...partsToLoadAhead,
    ...['tabs', role, 'app'].flatMap(routesIn),
  ]) {
    while (performance.now() < busyUntil)
      await pause(busyUntil - performance.now());
    if (signal.aborted) return;
    await load();
    await pause(BETWEEN_FILES_MS);
  }
}

/** Runs the account's other screens' files one by one. A screen that has to wait for its file is held back by React for 300 ms. */
export function LoadAhead() {
  const role = useMe()?.role;
  useEffect(() => {
    const stop = new AbortController();
    // A file that fails here is fetched again when its screen opens.
    if (role)
      void loadAhead(role, stop.signal)
        .catch(() => undefined)
        .then(() => stop.abort());
    return () => stop.abort();
  }, [role]);
  return null;
}
