import { Injectable } from '@nestjs/common';
import { createAdapter } from '@socket.io/redis-adapter';
import type { CollectionName, LiveEvents } from '@yvo/contract';
import type { Redis } from 'ioredis';
import type { Server } from 'socket.io';
import { RedisLink } from '../../common/redis';

export const accountRoom = (userId: string) => `account:${userId}`;
export const sessionRoom = (tokenHash: string) => `session:${tokenHash}`;

/** The adapter drops the promises of these commands, so a failure with Redis away would end the process. */
function forgiving(client: Redis): Redis {
  const fireAndForget = new Set<unknown>([
    'publish',
    'subscribe',
    'psubscribe',
    'unsubscribe',
    'punsubscribe',
  ]);
  return new Proxy(client, {
    get: (target, name) =>
      fireAndForget.has(name)
        ? (...values: unknown[]) =>
            Reflect.get(target, name)
              .apply(target, values)
              .catch(() => undefined)
        : Reflect.get(target, name),
  });
}

/** The one way to reach devices. Call it after the commit: it is a fast path, and pull brings whatever it misses. */
@Injectable()
export class LiveUpdates {
  private server?: Server;

  constructor(private readonly redis: RedisLink) {}

  attach(server: Server): void {
    this.server = server;
    if (!this.redis.clients) return;
    const { commands, subscriber } = this.redis.clients;
    server.adapter(createAdapter(forgiving(commands), forgiving(subscriber)));
    // Events and sign-outs from other processes were lost meanwhile. Reconnecting checks each session and catches up.
    subscriber.on('ready', () =>
      server.sockets.sockets.forEach((socket) => socket.conn.close()),
    );
  }

  /** False when this is the only process and none of these accounts has a socket, so an event need not be built. */
  mayReach(userIds: string[]): boolean {
    const rooms = this.server?.sockets.adapter.rooms;
    return (
      this.redis.clients !== null ||
      userIds.some((userId) => rooms?.has(accountRoom(userId)))
    );
  }

  send<Event extends keyof LiveEvents>(
    to: string | string[],
    event: Event,
    payload: LiveEvents[Event],
  ): void {
    const userIds = [to].flat();
    // To socket.io, no rooms means everyone.
    if (userIds.length > 0 && this.mayReach(userIds))
      this.server?.to(userIds.map(accountRoom)).emit(event, payload);
  }

  /** Only for what every signed-in account may know. */
  sendToAll<Event extends 'stock' | 'opportunityChanged' | 'changed'>(
    event: Event,
    payload: LiveEvents[Event],
  ): void {
    this.server?.emit(event, payload);
  }

  changed(to: string | string[], ...collections: CollectionName[]): void {
    this.send(to, 'changed', { collections });
  }

  closeAccount(userId: string): void {
    this.close(accountRoom(userId));
  }

  closeSession(tokenHash: string): void {
    this.close(sessionRoom(tokenHash));
  }

  private close(room: string): void {
    // The Redis adapter closes even this process's sockets by way of Redis, which may be down.
    this.server?.local.in(room).disconnectSockets(true);
    this.server?.in(room).disconnectSockets(true);
  }
}
