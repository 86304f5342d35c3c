import { API_PREFIX, LIMITS, SOCKET_PATH } from '@yvo/contract';
import { randomUUID } from 'node:crypto';
import { request } from 'node:http';
import { Readable } from 'node:stream';
import { gzipSync } from 'node:zlib';
import { io } from 'socket.io-client';
import { until } from '../devices/kit/until';
import { call, Site } from './site';

const HEAP_CAP_MB = 160;
const MEGABYTE = Buffer.alloc(2 ** 20, ' ');

let site, server, make, member;
beforeAll(async () => {
  site = await Site.open();
  server = await site.serve({}, [`--max-old-space-size=${HEAP_CAP_MB}`]);
  make = await site.fixtures();
});
beforeEach(async () => {
  member = await make.member();
});
afterEach(() => call(server).get('/health').expect(200));
afterAll(() => site.close());

/** Sends a body of unstated length that is larger than the server's heap. Gives the status. */
function stream(path, account, type) {
  return new Promise((resolve, reject) => {
    const headers = {
      authorization: `Bearer ${account.token}`,
      'content-type': type,
    };
    const upload = request(
      server.origin + API_PREFIX + path,
      { method: 'POST', headers },
      (reply) => {
        resolve(reply.statusCode);
        upload.destroy();
      },
    );
    Readable.from(Array(2 * HEAP_CAP_MB).fill(MEGABYTE)).pipe(
      upload.on('error', reject),
    );
  });
}

const sync = () => call(server, member).post('/sync').type('json');

test('a JSON body just past the limit gets 413, which names it', async () => {
  const { body } = await sync()
    .send({ items: [], padding: 'x'.repeat(LIMITS.jsonBodyBytes) })
    .expect(413);
  expect(body.message).toContain('256');
});

test('a JSON body or an image larger than the heap gets 413', async () => {
  expect(await stream('/sync', member, 'application/json')).toBe(413);
  expect(await stream('/partner/images', await make.staff(), 'image/png')).toBe(
    413,
  );
});

test('a small compressed body that unpacks past the limit gets 413', async () => {
  const packed = gzipSync(Buffer.concat(Array(200).fill(MEGABYTE)));
  await sync()
    .set('content-encoding', 'gzip')
    .serialize((bytes) => bytes)
    .send(packed)
    .expect(413);
});

test('JSON nested as deeply as the limit allows is refused as malformed', async () => {
  const nested = '['.repeat(100_000) + ']'.repeat(100_000);
  await call(server, member)
    .put('/me/profile')
    .type('json')
    .send(`{"interestTags":${nested}}`)
    .expect(400);
  const { body } = await sync()
    .send(
      `{"items":[{"id":"${randomUUID()}","kind":"swipe","direction":${nested}}]}`,
    )
    .expect(200);
  expect(body.results[0].rejectCode).toBe('invalid');
});

test('too many items in a sync or a page get 400, which names the limit', async () => {
  const { body: batch } = await sync()
    .send({ items: Array(LIMITS.syncItems + 1).fill({}) })
    .expect(400);
  expect(batch.fields.items).toContain(`${LIMITS.syncItems}`);
  const { body: page } = await call(server, member)
    .get(`/ledger?limit=${LIMITS.pageItems + 1}`)
    .expect(400);
  expect(page.fields.limit).toContain(`${LIMITS.pageItems}`);
});

test('a socket that sends a large message is closed', async () => {
  const socket = io(server.origin, {
    path: SOCKET_PATH,
    transports: ['websocket'],
    auth: { token: member.token },
    reconnection: false,
  });
  await until(() => socket.connected);
  socket.emit('anything', MEGABYTE, MEGABYTE.toString().repeat(4));
  await until(() => socket.disconnected);
});

test('an account past its requests a minute gets 429, and another account does not', async () => {
  const statuses = [];
  while (
    !statuses.includes(429) &&
    statuses.length < 10 * LIMITS.requestsPerMinute
  ) {
    const replies = await Promise.all(
      Array.from({ length: 50 }, () => call(server, member).get('/me')),
    );
    statuses.push(...replies.map(({ status }) => status));
  }
  expect(
    statuses.filter((status) => status === 200).length,
  ).toBeGreaterThanOrEqual(LIMITS.requestsPerMinute);
  expect(new Set(statuses)).toEqual(new Set([200, 429]));
  await call(server, await make.member())
    .get('/me')
    .expect(200);
});

test('handle searches stop at the limit for an hour, which the 429 names', async () => {
  const search = () => call(server, member).get('/members?handle=nobody');
  for (let n = 0; n < LIMITS.handleSearchesPerHour; n++)
    await search().expect(200);
  expect((await search().expect(429)).body.message).toContain(
    `${LIMITS.handleSearchesPerHour}`,
  );
});

const askToBeFriends = (asker, { handle }) =>
  call(server, asker).post('/friendships').send({ handle });

test('friend requests stop at the limit for a day, which the 429 names', async () => {
  const others = [];
  for (let n = 0; n <= LIMITS.friendRequestsPerDay; n++)
    others.push(await make.member());
  const replies = await Promise.all(
    others.map((other) => askToBeFriends(member, other)),
  );
  expect(replies.filter(({ ok }) => !ok)).toMatchObject([
    {
      status: 429,
      body: {
        message: expect.stringContaining(`${LIMITS.friendRequestsPerDay}`),
      },
    },
  ]);
}, 60_000);

test('of many requests accepted at once, only one becomes the last friend allowed', async () => {
  for (let n = 1; n < LIMITS.friends; n++)
    await make.friends(member, await make.member());
  const requests = [];
  for (let n = 0; n < 10; n++)
    requests.push((await askToBeFriends(await make.member(), member)).body);
  const replies = await Promise.all(
    requests.map(({ id }) =>
      call(server, member).post(`/friendships/${id}/accept`),
    ),
  );
  const refusal = {
    status: 429,
    body: {
      code: 'too_many_friends',
      message: expect.stringContaining(`${LIMITS.friends}`),
    },
  };
  expect(replies.filter(({ ok }) => !ok)).toMatchObject(Array(9).fill(refusal));
  expect(await askToBeFriends(member, await make.member())).toMatchObject(
    refusal,
  );
  await call(server, member).get('/feed').expect(200);
}, 120_000);

const askForCode = (at, n, forwardedFor) =>
  call(at)
    .post('/auth/code')
    .set('x-forwarded-for', forwardedFor)
    .send({ contact: `+1312${2000000 + n}` });

test('codes stop at the limit for a contact, then at the limit for an address, whatever the caller says its address is', async () => {
  const ask = (n) => askForCode(server, n, `203.0.113.${n % 200}`);
  for (let n = 0; n < LIMITS.codesPerContactPerHour; n++)
    await ask(0).expect(200);
  await ask(0).expect(429);

  for (let n = 1; n < LIMITS.codesPerAddressPerHour; n++) await ask(n);
  expect((await ask(9999).expect(429)).body.message).toContain(
    `${LIMITS.codesPerAddressPerHour}`,
  );
  expect(site.texts.sent.length).toBeLessThanOrEqual(
    LIMITS.codesPerAddressPerHour,
  );
});

test('behind a trusted proxy, each address has a limit of its own', async () => {
  const proxied = await site.serve({ TRUSTED_PROXIES: '::1, 127.0.0.0/8,' });
  const ask = (n, host) => askForCode(proxied, 10_000 + n, `203.0.113.${host}`);
  for (let n = 1; n <= LIMITS.codesPerAddressPerHour; n++)
    await ask(n, 1).expect(200);
  await ask(0, 1).expect(429);
  await ask(0, 2).expect(200);
}, 120_000);
