import { captureException, init, setUser } from '@sentry/react-native';
import Constants from 'expo-constants';
import { keptReports } from './keptReports';
import { scrubBreadcrumb, scrubEvent } from './scrubCrashReport';

export function startSentry(dsn: string) {
  init({
    dsn,
    release: `yvo@${Constants.expoConfig?.version}`,
    transport: keptReports,
    // The native SDKs write reports of their own, whose messages the scrubbing below never sees.
    enableNative: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    sendDefaultPii: false,
    beforeBreadcrumb: scrubBreadcrumb,
    beforeSend: scrubEvent,
  });
  return {
    setUser: (id: string | null) => setUser(id ? { id } : null),
    report: (error: Error) => void captureException(error),
  };
}
