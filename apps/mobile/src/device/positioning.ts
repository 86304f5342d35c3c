import * as Location from 'expo-location';
import { AppState, Linking, Platform } from 'react-native';
import { ROUGH_MAX_AGE_MS, type Positioning } from './positioningPort';

const WATCH: Location.LocationOptions = {
  accuracy: Location.Accuracy.High,
  // The default waits for 50 m of movement, so someone standing at the venue would get no new fix.
  distanceInterval: 0,
  timeInterval: 3000,
  // Android would otherwise raise a system dialog from the banner's silent watch.
  mayShowUserSettingsDialog: false,
};

export const positioning: Positioning = {
  async readAccess() {
    const [servicesOn, permission] = await Promise.all([
      Location.hasServicesEnabledAsync(),
      Location.getForegroundPermissionsAsync(),
    ]);
    // First, because iOS reports every app as denied while services are off.
    if (!servicesOn) return 'services_off';
    if (permission.status === 'undetermined') return 'unasked';
    if (!permission.granted)
      return permission.canAskAgain ? 'denied' : 'blocked';
    return permission.ios?.accuracy === 'reduced' ||
      permission.android?.accuracy === 'coarse'
      ? 'approximate'
      : 'granted';
  },

  ask: () => Location.requestForegroundPermissionsAsync(),

  onAccessMayHaveChanged(recheck) {
    // Android's quick settings switch location without the app leaving the foreground.
    const event = Platform.OS === 'android' ? 'focus' : 'change';
    const subscription = AppState.addEventListener(event, recheck);
    return () => subscription.remove();
  },

  watch(onFix, onFailure) {
    let stopped = false;
    let firstStamp: number | undefined;
    const started = Location.watchPositionAsync(
      WATCH,
      ({ coords, mocked = false, timestamp }) => {
        if (stopped) return;
        // The first fix may come from a cache. A later one is live, even if a wrong clock disagrees with its stamp.
        firstStamp ??= timestamp;
        onFix({
          lat: coords.latitude,
          lng: coords.longitude,
          // iOS marks an unknown accuracy as negative.
          accuracyM:
            coords.accuracy !== null && coords.accuracy >= 0
              ? coords.accuracy
              : null,
          mocked,
          takenAt:
            timestamp > firstStamp
              ? Date.now()
              : Math.min(timestamp, Date.now()),
        });
      },
      onFailure,
    ).catch(onFailure);
    return () => {
      stopped = true;
      void started.then((subscription) => subscription?.remove());
    };
  },

  async readRough() {
    const { coords } =
      (await Location.getLastKnownPositionAsync({
        maxAge: ROUGH_MAX_AGE_MS,
      })) ??
      (await Location.getCurrentPositionAsync({
        accuracy: Location.Accuracy.Balanced,
        mayShowUserSettingsDialog: false,
      }));
    return { lat: coords.latitude, lng: coords.longitude };
  },

  openSettings: (access) =>
    access === 'services_off' && Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings(),
};
