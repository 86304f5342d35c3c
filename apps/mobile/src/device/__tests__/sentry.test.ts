import { afterAll, beforeEach, expect, it, jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import * as Sentry from '@sentry/react-native';
import { waitFor } from '@testing-library/react-native';
import { ApiFailure } from '@/api/failure';
import { startSentry } from '../sentry';

const USER_ID = '7d0f6f0e-3f0a-4a8e-9a51-2f6f1f6b8c11';
const SECRETS = {
  lat: '41.87811',
  lng: '-87.62979',
  email: 'maya.ortiz@example.org',
  phone: '(312) 555-0142',
  token: 'kQ3vXo9-Zr_bTn4LwYhUe2sPaJd8FmGc',
  signInCode: '907153',
  rewardCode: 'K7M4QX',
  handle: 'maya_ortiz',
  name: 'Maya Ortiz',
  town: 'Evanston',
  tile: '8408/12178',
};

const DSN = 'http://public@127.0.0.1/1';

let sent, answer;
global.fetch = jest.fn(async (_url, { body }) => {
  const reply = await answer();
  if (reply.status === 200) sent.push(body);
  return reply;
});
beforeEach(() => {
  sent = [];
  answer = async () => ({ status: 200 });
});

const kept = () => AsyncStorage.getAllKeys();
const allSent = async () => {
  await Sentry.flush();
  await waitFor(async () => expect(await kept()).toEqual([]));
};
const comeOnline = () =>
  NetInfo.addEventListener.mock.lastCall[0]({ isConnected: true });

const reporter = startSentry(DSN);
afterAll(() => Sentry.close());

it('sends the error and the user id, and nothing else about the member', async () => {
  const { lat, lng, email, phone, token, signInCode, rewardCode } = SECRETS;
  const { handle, name, town, tile } = SECRETS;
  reporter.setUser(USER_ID);
  Sentry.setUser({ id: USER_ID, email, username: handle });
  Sentry.setExtra('position', { lat, lng });
  Sentry.setContext('member', { name });
  for (const url of [
    `https://yvo.example.org/api/v1/discover?lat=${lat}&lng=${lng}`,
    `https://yvo.example.org/api/v1/places?q=${town}`,
    `https://yvo.example.org/api/v1/members?handle=${handle}`,
    `https://api.mapbox.com/v4/streets/15/${tile}.pbf?access_token=${token}`,
  ])
    Sentry.addBreadcrumb({
      type: 'http',
      category: 'xhr',
      data: { url, method: 'GET', status_code: 200, body: email },
    });
  Sentry.addBreadcrumb({ category: 'console', message: `Hello ${name}` });
  Sentry.addBreadcrumb({ category: 'touch', message: `Unfriend ${name}` });
  Sentry.addBreadcrumb({
    category: 'navigation',
    data: { from: `/friends?handle=${handle}`, to: `/shop?town=${town}` },
  });

  const cause = Object.assign(new ApiFailure(), {
    config: { headers: { Authorization: `Bearer ${token}` } },
  });
  reporter.report(
    new TypeError(
      `Bad fix {"lat":${lat},"lng":${lng}} for ${email}, ${phone}, @${handle} with ${token}, ${signInCode} and ${rewardCode} at /places?q=${town}`,
      { cause },
    ),
  );
  await allSent();

  const [report] = sent;
  expect(sent).toHaveLength(1);
  expect(report).toContain('Bad fix');
  expect(report).toContain('"url":"/api/v1/discover"');
  expect(report).toContain(`"user":{"id":"${USER_ID}"}`);
  expect(report).toContain('"infer_ip":"never"');
  expect(
    Object.values(SECRETS).filter((secret) => report.includes(secret)),
  ).toEqual([]);
});

it('names nobody after sign-out', async () => {
  reporter.setUser(null);
  reporter.report(new Error('After sign-out'));
  await allSent();
  const [report] = sent;
  expect(report).toContain('After sign-out');
  expect(report).not.toContain(USER_ID);
});

it.each([
  ['offline', () => Promise.reject(new TypeError('Network request failed'))],
  ['Sentry is down', async () => ({ status: 503 })],
])(
  'keeps the latest ten reports while %s, then sends each once',
  async (_when, failure) => {
    answer = failure;
    for (let count = 1; count <= 12; count++) {
      reporter.report(new Error(`Fault ${count}`));
      await Sentry.flush();
    }
    expect(sent).toEqual([]);

    answer = async () => ({ status: 200 });
    comeOnline();
    comeOnline();
    await allSent();
    const faults = sent.map((body) => {
      const [{ event_id }, { type }, event] = body.split('\n').map(JSON.parse);
      expect([type, event_id]).toEqual(['event', event.event_id]);
      return event.exception.values[0].value;
    });
    expect(faults).toEqual(
      Array.from({ length: 10 }, (_, index) => `Fault ${index + 3}`),
    );
  },
);

it('has saved a report by the time that a fatal error ends the app, and sends it at the next start', async () => {
  let endApp;
  answer = () => new Promise((_resolve, reject) => (endApp = reject));
  reporter.report(new Error('Fatal'));
  await Sentry.flush();
  expect(await kept()).toHaveLength(1);
  await waitFor(() => expect(fetch.mock.lastCall[1].body).toContain('Fatal'));
  endApp(new Error('The app was ended.'));

  answer = async () => ({ status: 200 });
  startSentry(DSN);
  comeOnline();
  await allSent();
  expect(sent).toEqual([expect.stringContaining('Fatal')]);
});
