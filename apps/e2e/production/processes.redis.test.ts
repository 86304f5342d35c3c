import { LIMITS, SOCKET_PATH } from '@yvo/contract';
import { startRedis } from '@yvo/testbed';
import { randomUUID } from 'node:crypto';
import { io } from 'socket.io-client';
import { swipe } from '../../api/src/modules/swipes/__tests__/swipe-items';
import { until } from '../devices/kit/until';
import { call, Site } from './site';

let site, redis, first, second, make;
const sockets = [];

beforeAll(async () => {
  [site, redis] = await Promise.all([Site.open(), startRedis()]);
  [first, second] = await Promise.all(
    [1, 2].map(() => site.serve({ REDIS_URL: redis.url })),
  );
  make = await site.fixtures();
});
afterAll(async () => {
  for (const socket of sockets) socket.close();
  await Promise.all([site.close(), redis.stop()]);
});

async function listen(server, { token }) {
  const socket = io(server.origin, {
    path: SOCKET_PATH,
    transports: ['websocket'],
    auth: { token },
    forceNew: true,
  });
  sockets.push(socket);
  const swipesHeard = [];
  socket.on('swiped', (event) => swipesHeard.push(event));
  await until(() => socket.connected);
  return { socket, swipesHeard };
}

async function swipeAt(server, member) {
  const items = [{ id: randomUUID(), ...swipe(await make.opportunity()) }];
  const { body } = await call(server, member)
    .post('/sync')
    .send({ items })
    .expect(200);
  expect(body.results[0].status).toBe('accepted');
}

test('a write on one process reaches a socket on the other, and a sign-out closes it', async () => {
  const member = await make.member();
  const { socket, swipesHeard } = await listen(second, member);

  await swipeAt(first, member);
  await until(() => swipesHeard.length === 1);

  await call(first, member).post('/auth/sign-out');
  await until(() => socket.disconnected);
});

test('both processes count against one limit', async () => {
  const member = await make.member();
  const search = (server) => call(server, member).get('/members?handle=nobody');
  for (let n = 0; n < LIMITS.handleSearchesPerHour; n++)
    await search(n % 2 ? first : second).expect(200);
  await search(first).expect(429);
  await search(second).expect(429);
});

test('losing Redis fails no write, and live updates come back with it', async () => {
  const member = await make.member();
  const { swipesHeard } = await listen(second, member);

  await redis.stop('SIGKILL');
  const startedMeanwhile = await site.serve({ REDIS_URL: redis.url });
  for (const server of [first, second, startedMeanwhile]) {
    await swipeAt(server, member);
    await call(server).get('/health').expect(200);
  }

  await redis.start();
  swipesHeard.length = 0;
  await until(async () => {
    await swipeAt(startedMeanwhile, member);
    await new Promise((resolve) => setTimeout(resolve, 250));
    return swipesHeard.length > 1;
  });
});

test('a Redis that hangs fails no write', async () => {
  const member = await make.member();
  process.kill(redis.pid, 'SIGSTOP');
  await swipeAt(first, member).finally(() =>
    process.kill(redis.pid, 'SIGCONT'),
  );
});
