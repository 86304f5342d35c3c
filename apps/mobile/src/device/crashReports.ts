import { build } from '@/constants/build';

const { sentryDsn } = build;

// Without a DSN, Sentry's code is never run, and a browser never downloads it.
const sentry = sentryDsn
  ? import('./sentry')
      .then(({ startSentry }) => startSentry(sentryDsn))
      .catch(() => undefined)
  : undefined;

export function setCrashUser(id: string | null) {
  void sentry?.then((reporter) => reporter?.setUser(id));
}

export function reportCrash(error: Error) {
  void sentry?.then((reporter) => reporter?.report(error));
}
