import { API_PREFIX } from '@yvo/contract';
import {
  type Postgres,
  startPostgres,
  startTextEndpoint,
  startYvo,
  type TextEndpoint,
  type Yvo,
} from '@yvo/testbed';
import request from 'supertest';
import { Clock } from '../../api/src/common/clock';
import { Settings } from '../../api/src/config/settings';
import { createApp } from '../../api/src/create-app';
import { Database } from '../../api/src/database/database';
import { openPostgres } from '../../api/src/database/postgres.driver';
import { Fixtures } from '../../api/src/testing/fixtures';

export function call(
  { origin }: { origin: string },
  account?: { token: string },
) {
  const agent = request.agent(origin + API_PREFIX);
  return account ? agent.auth(account.token, { type: 'bearer' }) : agent;
}

/** What an operator provides: a PostgreSQL of its own, an endpoint for texts, and `yvo serve` processes. */
export class Site {
  private readonly closers: (() => Promise<unknown>)[] = [];

  private constructor(
    readonly postgres: Postgres,
    readonly texts: TextEndpoint,
  ) {}

  static async open(): Promise<Site> {
    return new Site(await startPostgres(), await startTextEndpoint());
  }

  get settings() {
    return { DATABASE_URL: this.postgres.url, SMS_URL: this.texts.url };
  }

  async serve(
    settings: Record<string, string> = {},
    nodeFlags?: string[],
  ): Promise<Yvo> {
    const server = await startYvo(
      ['serve'],
      { ...this.settings, ...settings },
      nodeFlags,
    );
    this.closers.push(() => server.stop('SIGKILL'));
    return server;
  }

  /** The API tests' fixtures, on a database that a server has migrated. */
  async fixtures(): Promise<Fixtures> {
    const app = await createApp({
      settings: new Settings({ runsJobs: false, logLevel: 'error' }),
      db: new Database(openPostgres(this.postgres.url)),
      clock: new Clock(),
    });
    this.closers.push(() => app.close());
    return new Fixtures(app);
  }

  /** The real way in: asks for a code, and types the one that was texted. */
  async signIn(server: Yvo, contact: string): Promise<{ token: string }> {
    await call(server).post('/auth/code').send({ contact }).expect(200);
    const code = this.texts.lastCode();
    const reply = await call(server)
      .post('/auth/verify')
      .send({ contact, code })
      .expect(200);
    return reply.body as { token: string };
  }

  async close(): Promise<void> {
    await Promise.all(this.closers.map((close) => close()));
    this.texts.close();
    await this.postgres.close();
  }
}
