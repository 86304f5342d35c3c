import type { Coordinates } from '@yvo/contract';
import { distanceM } from '@yvo/rules';
import { useEffect } from 'react';
import { create } from 'zustand';
import { watchForeground } from './foreground';
import type { Unsubscribe } from './ports';
import { positioning } from './positioning';
import type { Fix, LocationAccess } from './positioningPort';

export type { Fix, LocationAccess };

/** `stale`: only an old position came. `vague`: only one too rough to go by. */
export type FixFailure = 'stale' | 'vague' | 'no_fix';

const FRESH_MS = 60_000;
const GIVE_UP_MS = 12_000;
/** Distances on cards are not worth drawing again for less. */
const ROUGH_STEP_M = 100;

interface LocationState {
  access: LocationAccess | 'unknown';
  /** The latest from the watch, and null whenever it is not running. */
  fix: Fix | null;
  rough: Coordinates | null;
}

const useLocation = create<LocationState>(() => ({
  access: 'unknown',
  fix: null,
  rough: null,
}));

export const isFresh = (fix: Fix) => Date.now() - fix.takenAt <= FRESH_MS;

export const givesPosition = (access: LocationState['access']) =>
  access === 'granted' || access === 'approximate';

export const { openSettings: openLocationSettings } = positioning;

/** Runs `start` for the first user, and what it returned after the last. */
function shared(start: () => Unsubscribe): () => Unsubscribe {
  let users = 0;
  let stop: Unsubscribe;
  return () => {
    if (users++ === 0) stop = start();
    return () => {
      if (--users === 0) stop();
    };
  };
}

export async function checkAccess(): Promise<LocationAccess> {
  const access = await positioning.readAccess();
  useLocation.setState(
    givesPosition(access) ? { access } : { access, rough: null },
  );
  return access;
}

/** Shows the system's prompt. Say why first. */
export async function askForAccess(): Promise<LocationAccess> {
  await positioning.ask();
  return checkAccess();
}

const followAccess = shared(() => {
  void checkAccess();
  return positioning.onAccessMayHaveChanged(() => void checkAccess());
});

function noteRough({ lat, lng }: Coordinates) {
  const { rough, access } = useLocation.getState();
  if (
    givesPosition(access) &&
    (!rough || distanceM(rough, { lat, lng }) > ROUGH_STEP_M)
  )
    useLocation.setState({ rough: { lat, lng } });
}

let stopWatch: Unsubscribe | undefined;

function setWatching(on: boolean) {
  stopWatch?.();
  stopWatch = on
    ? positioning.watch(
        (fix) => {
          useLocation.setState({ fix });
          noteRough(fix);
        },
        () => void checkAccess(),
      )
    : undefined;
  if (!on) useLocation.setState({ fix: null });
}

/** The one watch, which runs only in the foreground and with permission. */
const holdWatch = shared(() => {
  let foreground = true;
  const settle = () => {
    const wanted = foreground && givesPosition(useLocation.getState().access);
    if (wanted !== (stopWatch !== undefined)) setWatching(wanted);
  };
  const stops = [
    useLocation.subscribe(settle),
    watchForeground((inFront) => {
      foreground = inFront;
      settle();
    }),
    () => setWatching(false),
  ];
  settle();
  return () => stops.forEach((stop) => stop());
});

/** A recent fix that `isUsable`: at once if the watch has one, and never later than 12 seconds. */
export function findFix(
  isUsable: (fix: Fix) => boolean,
): Promise<Fix | FixFailure> {
  const usable = ({ fix }: LocationState) =>
    fix && isFresh(fix) && isUsable(fix) ? fix : null;
  const ready = usable(useLocation.getState());
  if (ready) return Promise.resolve(ready);
  // A browser's watch is silent while nothing moves, and one on iOS ends at its first error.
  if (stopWatch) setWatching(true);
  return new Promise((resolve) => {
    const finish = (outcome: Fix | FixFailure) => {
      clearTimeout(timer);
      unsubscribe();
      release();
      resolve(outcome);
    };
    const timer = setTimeout(() => {
      const { fix } = useLocation.getState();
      finish(!fix ? 'no_fix' : isFresh(fix) ? 'vague' : 'stale');
    }, GIVE_UP_MS);
    const unsubscribe = useLocation.subscribe((state) => {
      const fix = usable(state);
      if (fix) finish(fix);
    });
    const release = holdWatch();
  });
}

/** Follows changes made in the system's settings. */
export function useLocationAccess(): LocationState['access'] {
  useEffect(followAccess, []);
  return useLocation((state) => state.access);
}

/** The live position while `wanted`. It never prompts. */
export function useFix(wanted: boolean): Fix | null {
  const watching = useLocationAccess() === 'granted' && wanted;
  useEffect(() => (watching ? holdWatch() : undefined), [watching]);
  return useLocation((state) => (watching ? state.fix : null));
}

const followRough = shared(() => {
  // With no position, distances are from the home area.
  const read = () =>
    void positioning.readRough().then(noteRough, () => undefined);
  read();
  return watchForeground((inFront) => inFront && read());
});

/** Roughly where the device is, read on each return to the app. It never prompts and starts no watch. */
export function useRoughPosition(): Coordinates | null {
  const allowed = givesPosition(useLocationAccess());
  useEffect(() => (allowed ? followRough() : undefined), [allowed]);
  return useLocation((state) => state.rough);
}
