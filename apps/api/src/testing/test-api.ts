import type { NestExpressApplication } from '@nestjs/platform-express';
import {
  API_PREFIX,
  SOCKET_PATH,
  type CollectionName,
  type CollectionRows,
  type PullReply,
  type PullView,
  type SyncResult,
} from '@yvo/contract';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { io, type Socket } from 'socket.io-client';
import request from 'supertest';
import { MovableClock } from '../common/clock';
import { Settings } from '../config/settings';
import { createApp } from '../create-app';
import { Database } from '../database/database';
import { migrateDatabase } from '../database/migrate';
import { Jobs } from '../modules/jobs/jobs';
import { Fixtures } from './fixtures';
import { pgliteTestDatabase, postgresTestDatabase } from './test-database';

interface SignedIn {
  token: string;
}

export interface TestSocket {
  socket: Socket;
  /** Every event so far, as `[name, payload]`. */
  events: [string, unknown][];
  /** Resolves once all that the server has sent to this socket so far has arrived. */
  settled(): Promise<void>;
}

export class TestApi {
  readonly make: Fixtures;
  private readonly sockets: Socket[] = [];

  constructor(
    readonly app: NestExpressApplication,
    readonly db: Database,
    readonly clock: MovableClock,
    /** Such as `http://127.0.0.1:50123`. */
    readonly origin: string,
    readonly databaseUrl: string | null,
    private readonly dropDatabase: () => Promise<void>,
  ) {
    this.make = new Fixtures(app);
  }

  /** Supertest, with paths under the API's prefix. Without an account, signed out. */
  as(account?: SignedIn) {
    const agent = request.agent(`${this.origin}${API_PREFIX}`);
    return account ? agent.auth(account.token, { type: 'bearer' }) : agent;
  }

  /** Sends outbox items, with a new id for each that has none. */
  async sync(account: SignedIn, ...items: object[]): Promise<SyncResult[]> {
    const reply = await this.as(account)
      .post('/sync')
      .send({ items: items.map((item) => ({ id: randomUUID(), ...item })) })
      .expect(200);
    return reply.body.results;
  }

  /** One whole collection, as a new device would get it. */
  async pull<Name extends CollectionName>(
    account: SignedIn,
    name: Name,
    view?: PullView,
  ): Promise<CollectionRows[Name][]> {
    const reply = await this.as(account)
      .post('/pull')
      .send({ collections: { [name]: {} }, view })
      .expect(200);
    return ((reply.body as PullReply).updates[name]?.rows ?? []).flatMap(
      (entry) => (typeof entry === 'string' ? [] : [entry.row]),
    );
  }

  async connect({ token }: SignedIn): Promise<TestSocket> {
    const socket = io(this.origin, {
      path: SOCKET_PATH,
      transports: ['websocket'],
      auth: { token },
      reconnection: false,
      forceNew: true,
    });
    this.sockets.push(socket);
    const events: TestSocket['events'] = [];
    socket.onAny((name: string, payload: unknown) =>
      events.push([name, payload]),
    );
    await new Promise<void>((resolve, reject) =>
      socket.once('connect', resolve).once('connect_error', reject),
    );
    // A WebSocket answers a ping in order, behind whatever it sent before.
    const wire: NodeJS.EventEmitter & { ping(): void } = Reflect.get(
      socket.io.engine.transport,
      'ws',
    );
    const settled = async () => {
      if (!socket.connected) return;
      wire.ping();
      await Promise.race([once(wire, 'pong'), once(wire, 'close')]);
    };
    return { socket, events, settled };
  }

  /** Runs every job that is due by the test's clock. */
  async runJobs(): Promise<void> {
    const failed = await this.app.get(Jobs).runDue();
    if (failed.length > 0) throw new Error(`Jobs failed: ${failed.join(', ')}`);
  }

  async stop(): Promise<void> {
    for (const socket of this.sockets) socket.close();
    await this.app.close();
    await this.dropDatabase();
  }
}

export interface TestApiOptions extends Partial<Settings> {
  /** Insists on PostgreSQL. Otherwise it is used when `TEST_DATABASE_URL` is set, and PGlite in memory when not. */
  postgres?: boolean;
  /** Fills the new database as an earlier release would have. */
  beforeMigrating?: (db: Database) => Promise<void>;
}

/** The real server on a free port and a new database, with the stand-in sign-in unless `mode` says production. */
export async function startTestApi({
  postgres,
  beforeMigrating,
  ...chosen
}: TestApiOptions = {}): Promise<TestApi> {
  const serverUrl = process.env.TEST_DATABASE_URL;
  if (postgres && !serverUrl)
    throw new Error('This test needs PostgreSQL at TEST_DATABASE_URL');
  const { driver, url, drop } = await (serverUrl
    ? postgresTestDatabase(serverUrl)
    : pgliteTestDatabase());
  const settings = new Settings({
    mode: 'demo',
    port: 0,
    runsJobs: false,
    logLevel: 'warn',
    ...chosen,
  });
  const db = new Database(driver);
  const clock = new MovableClock();
  await beforeMigrating?.(db);
  await migrateDatabase(db, settings.mode);
  const app = await createApp({ settings, db, clock });
  await app.listen(settings.port, settings.host);
  return new TestApi(app, db, clock, await app.getUrl(), url, drop);
}
