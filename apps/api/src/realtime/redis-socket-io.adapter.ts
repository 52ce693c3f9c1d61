import type { INestApplication } from '@nestjs/common';
import { createAdapter } from '@socket.io/redis-adapter';
import { Redis } from 'ioredis';
import type { Server, ServerOptions } from 'socket.io';
import type { Logger } from '../common/logger.ts';
import { SocketIoAdapter } from './socket-io.adapter.ts';

// Socket.IO's Redis adapter handles no rejection, so a command must wait for a reconnection instead of failing.
const REDIS_OPTIONS = { maxRetriesPerRequest: null };

/** Drops events during an outage. A queue would grow without limit and deliver expired hails; the apps refetch. */
class UnbufferedPublisher extends Redis {
  override publish(channel: string | Buffer, message: string | Buffer): Promise<number> {
    if (this.status !== 'ready') return Promise.resolve(0);
    return super.publish(channel, message).catch(() => 0);
  }
}

/** Relays events through Redis to the sockets of other server processes. */
export class RedisSocketIoAdapter extends SocketIoAdapter {
  private readonly clients: [publisher: Redis, subscriber: Redis];

  constructor(app: INestApplication, redisUrl: string, logger: Logger) {
    super(app);
    this.clients = [new UnbufferedPublisher(redisUrl, REDIS_OPTIONS), new Redis(redisUrl, REDIS_OPTIONS)];
    for (const client of this.clients) {
      client.on('error', (error) => logger.error({ error }, 'cannot reach Redis at REDIS_URL'));
    }
  }

  override createIOServer(port: number, options: ServerOptions): Server {
    return super.createIOServer(port, { ...options, adapter: createAdapter(...this.clients) });
  }

  override async dispose(): Promise<void> {
    for (const client of this.clients) {
      // quit() waits for the pending replies, which never come during an outage.
      if (client.status === 'ready') await client.quit();
      else client.disconnect();
    }
  }
}
