import {
  captureException,
  init,
  setUser,
  type ReactNativeOptions,
} from '@sentry/react-native';
import { scrubBreadcrumb, scrubEvent } from './scrubCrashReport';

export function startSentry(
  destination: Pick<ReactNativeOptions, 'dsn' | 'transport'>,
) {
  init({
    ...destination,
    // The native SDKs write reports of their own, with whole URLs, that the scrubbing below never sees.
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
