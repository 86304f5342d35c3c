import { afterAll, expect, it } from '@jest/globals';
import * as Sentry from '@sentry/react-native';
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

const sent: unknown[] = [];
const reporter = startSentry({
  dsn: 'http://public@127.0.0.1/1',
  transport: () => ({
    send: async (envelope) => (sent.push(envelope), {}),
    flush: async () => true,
  }),
});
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
  await Sentry.flush();

  const report = JSON.stringify(sent);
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
  await Sentry.flush();
  const report = JSON.stringify(sent.at(-1));
  expect(report).toContain('After sign-out');
  expect(report).not.toContain(USER_ID);
});
