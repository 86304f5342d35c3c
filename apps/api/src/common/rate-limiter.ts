import { ThrottlerStorageRedisService } from '@nest-lab/throttler-storage-redis';
import { Injectable, type OnApplicationShutdown } from '@nestjs/common';
import {
  ThrottlerStorageService,
  type ThrottlerStorage,
} from '@nestjs/throttler';
import { overLimit } from './api-error';
import { RedisLink } from './redis';

export interface RateLimit {
  name: string;
  allowed: number;
  perMs: number;
  /** Names the limit to the caller. */
  message: string;
}

@Injectable()
export class RateLimiter implements OnApplicationShutdown {
  private readonly local = new ThrottlerStorageService();
  private readonly shared: ThrottlerStorage | null;

  constructor({ clients }: RedisLink) {
    this.shared = clients && new ThrottlerStorageRedisService(clients.commands);
  }

  /** Counts one use by `who`, and answers 429 past the limit. Without Redis each process counts alone. */
  async spend(
    { name, allowed, perMs, message }: RateLimit,
    who: string,
  ): Promise<void> {
    const countIn = (storage: ThrottlerStorage) =>
      storage.increment(`${name}:${who}`, perMs, allowed, perMs, name);
    const { isBlocked } = await (this.shared
      ? countIn(this.shared).catch(() => countIn(this.local))
      : countIn(this.local));
    if (isBlocked) throw overLimit(message);
  }

  onApplicationShutdown(): void {
    this.local.onApplicationShutdown();
  }
}
