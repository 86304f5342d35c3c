import type { ReactNativeOptions } from '@sentry/react-native';
import { createTurns } from '@/lib/inTurn';
import { watchConnectivity } from './connectivity';
import { watchForeground } from './foreground';
import { storage } from './storage';

const PREFIX = 'yvo.crash.';
const MOST_KEPT = 10;
const SEND_TIMEOUT_MS = 30_000;

const keptKeys = async () =>
  (await storage.getAllKeys()).filter((key) => key.startsWith(PREFIX)).sort();

/** Throws if it is worth trying again. */
async function post(url: string, body: string) {
  const slow = new AbortController();
  const timer = setTimeout(() => slow.abort(), SEND_TIMEOUT_MS);
  const { status } = await fetch(url, {
    method: 'POST',
    body,
    signal: slow.signal,
    referrerPolicy: 'origin',
  }).finally(() => clearTimeout(timer));
  if (status >= 500) throw new Error(`Sentry answered ${status}.`);
}

/**
 * Saves each scrubbed report, then sends it when it can. A fatal error leaves the app two seconds,
 * which is enough for a save but not for a request on a poor connection.
 */
export const keptReports: ReactNativeOptions['transport'] = ({ url }) => {
  const saving = createTurns();
  const sending = createTurns();
  const sendKept = () =>
    void sending(async () => {
      for (const [key, body] of await storage.multiGet(await keptKeys())) {
        if (body) await post(url, body);
        await storage.multiRemove([key]);
      }
    }).catch(() => undefined);
  watchConnectivity((online) => online && sendKept());
  watchForeground((inFront) => inFront && sendKept());

  return {
    send: ([{ event_id }, items]) =>
      saving(async () => {
        // Sentry's envelope format, without `sent_at`, by which it would take the wait for a wrong clock.
        const body = [{ event_id }, ...items.flat()]
          .map((part) => JSON.stringify(part))
          .join('\n');
        await storage.multiSet([[`${PREFIX}${Date.now()}.${event_id}`, body]]);
        const oldest = (await keptKeys()).slice(0, -MOST_KEPT);
        if (oldest.length > 0) await storage.multiRemove(oldest);
        sendKept();
        return {};
      }),
    flush: () => saving(async () => true),
  };
};
