import Constants from 'expo-constants';

interface BuildSettings {
  apiUrl?: string;
  mapboxToken?: string;
  sentryDsn?: string;
}

/** What app.config.ts read from the environment when the app was built. */
export const build: BuildSettings = Constants.expoConfig?.extra ?? {};
