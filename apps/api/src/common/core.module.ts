import {
  Module,
  type DynamicModule,
  type OnApplicationShutdown,
} from '@nestjs/common';
import { Settings } from '../config/settings';
import { Database } from '../database/database';
import { Clock } from './clock';
import { RateLimiter } from './rate-limiter';
import { RedisLink } from './redis';

/** What differs between the demo, the tests and production. The rest is one code path. */
export interface Surroundings {
  settings: Settings;
  db: Database;
  clock: Clock;
}

@Module({})
export class CoreModule implements OnApplicationShutdown {
  constructor(private readonly db: Database) {}

  static with({ settings, db, clock }: Surroundings): DynamicModule {
    const providers = [
      { provide: Settings, useValue: settings },
      { provide: Database, useValue: db },
      { provide: Clock, useValue: clock },
      RedisLink,
      RateLimiter,
    ];
    return { module: CoreModule, global: true, providers, exports: providers };
  }

  onApplicationShutdown(): Promise<void> {
    return this.db.close();
  }
}
