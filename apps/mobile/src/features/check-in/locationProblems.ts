import { links } from '@yvo/contract';
import { router } from 'expo-router';
import {
  openLocationSettings,
  type FixFailure,
  type LocationAccess,
} from '@/device/location';

export type AccessProblem = Exclude<LocationAccess, 'granted' | 'unasked'>;
export type LocationProblem = AccessProblem | FixFailure;

export const LOCATION_PROBLEMS: Record<
  LocationProblem,
  { title: string; message: string }
> = {
  denied: {
    title: 'Location is not allowed',
    message: 'We need it to see where you are. You can still allow it.',
  },
  blocked: {
    title: 'Location is blocked',
    message: 'We need it to see where you are. Allow it in Settings.',
  },
  services_off: {
    title: 'Location is switched off',
    message: 'It is off for the whole phone. Switch it on in Settings.',
  },
  approximate: {
    title: 'Precise location is off',
    message:
      'Your phone only shares a rough area. Switch on precise location in Settings.',
  },
  stale: {
    title: 'Your location is out of date',
    message:
      'Your phone only knows where you were a while ago. Step outside and try again.',
  },
  vague: {
    title: 'The signal is too weak',
    message:
      "Your phone can't tell exactly where you are. Move near a window and try again.",
  },
  no_fix: {
    title: "We couldn't find you",
    message:
      "Your phone didn't give a location. Step outside or near a window and try again.",
  },
};

export const isAccessProblem = (state: string): state is AccessProblem =>
  ['denied', 'blocked', 'services_off', 'approximate'].includes(state);

/** A browser's settings are out of a page's reach, so ours say how to get there. */
export const settingsButton = (access: AccessProblem) => ({
  label: 'Settings',
  spokenLabel: 'Open Settings',
  onPress: () =>
    openLocationSettings
      ? openLocationSettings(access)
      : router.push(links.settings),
});
