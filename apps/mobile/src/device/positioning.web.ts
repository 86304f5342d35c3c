import { ROUGH_MAX_AGE_MS, type Positioning } from './positioningPort';

// expo-location's web build drops a watch's errors and stops it by the wrong id, so this uses the browser's own API.

const ACCESS = {
  prompt: 'unasked',
  denied: 'blocked',
  granted: 'granted',
} as const;
const ASK_TIMEOUT_MS = 2000;

const permission = () => navigator.permissions.query({ name: 'geolocation' });

/** Safari, and Firefox's "this time only", go on reporting `prompt` after the member has answered. */
let answer: PermissionState = 'prompt';

const readPosition = (options: PositionOptions) =>
  new Promise<GeolocationPosition>((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(resolve, reject, options),
  );

export const positioning: Positioning = {
  async readAccess() {
    const { state } = await permission();
    return ACCESS[state === 'prompt' ? answer : state];
  },

  async ask() {
    // The timeout starts once the member has answered.
    answer = await readPosition({ timeout: ASK_TIMEOUT_MS }).then(
      () => 'granted' as const,
      (error: GeolocationPositionError) =>
        error.code === error.PERMISSION_DENIED ? 'denied' : 'granted',
    );
  },

  onAccessMayHaveChanged(recheck) {
    const onChange = () => {
      answer = 'prompt';
      recheck();
    };
    const status = permission();
    void status.then((one) => one.addEventListener('change', onChange));
    return () =>
      void status.then((one) => one.removeEventListener('change', onChange));
  },

  watch(onFix, onFailure) {
    const id = navigator.geolocation.watchPosition(
      ({ coords }) =>
        onFix({
          lat: coords.latitude,
          lng: coords.longitude,
          accuracyM: coords.accuracy,
          mocked: false,
          // With no maximum age, the browser never answers from its cache.
          takenAt: Date.now(),
        }),
      onFailure,
      { enableHighAccuracy: true, maximumAge: 0 },
    );
    return () => navigator.geolocation.clearWatch(id);
  },

  async readRough() {
    const { coords } = await readPosition({ maximumAge: ROUGH_MAX_AGE_MS });
    return { lat: coords.latitude, lng: coords.longitude };
  },

  openSettings: null,
};
