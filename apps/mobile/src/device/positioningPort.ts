import type { Coordinates } from '@yvo/contract';
import type { Unsubscribe } from './ports';

/** `denied` can be asked again; `blocked` changes only in the system's settings. */
export type LocationAccess =
  'unasked' | 'denied' | 'blocked' | 'services_off' | 'approximate' | 'granted';

export interface Fix extends Coordinates {
  accuracyM: number | null;
  mocked: boolean;
  /** By the device's own clock. */
  takenAt: number;
}

/** What a platform provides. Screens use `./location`, which shares one watch. */
export interface Positioning {
  readAccess(): Promise<LocationAccess>;
  /** Asks for "while in use" only. */
  ask(): Promise<unknown>;
  onAccessMayHaveChanged(recheck: () => void): Unsubscribe;
  watch(onFix: (fix: Fix) => void, onFailure: () => void): Unsubscribe;
  /** One cheap reading, which may be minutes old. */
  readRough(): Promise<Coordinates>;
  /** Null in a browser, where a page cannot open them. */
  openSettings: ((access: LocationAccess) => Promise<unknown>) | null;
}

export const ROUGH_MAX_AGE_MS = 5 * 60_000;
