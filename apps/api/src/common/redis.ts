import { Injectable, Logger, type OnApplicationShutdown } from '@nestjs/common';
import { Redis } from 'ioredis';
import { Settings } from '../config/settings';

/** Redis only links processes. While it is away commands fail at once, and each process carries on alone. */
@Injectable()
export class RedisLink implements OnApplicationShutdown {
  readonly clients: { commands: Redis; subscriber: Redis } | null = null;

  constructor({ redisUrl }: Settings) {
    if (!redisUrl) return;
    const commands = new Redis(redisUrl, {
      enableOfflineQueue: false,
      commandTimeout: 250,
      maxRetriesPerRequest: 0,
    });
    const subscriber = new Redis(redisUrl, { maxRetriesPerRequest: null });
    const logger = new Logger('Redis');
    let reported = false;
    commands.on('ready', () => (reported = false));
    for (const client of [commands, subscriber]) {
      client.on('error', () => {
        if (!reported)
          logger.warn(
            'Redis is unreachable. Live updates between processes wait for it.',
          );
        reported = true;
      });
    }
    this.clients = { commands, subscriber };
  }

  onApplicationShutdown(): void {
    this.clients?.commands.disconnect();
    this.clients?.subscriber.disconnect();
  }
}
