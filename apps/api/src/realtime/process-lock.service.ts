import { Inject, Injectable, type OnApplicationShutdown, type OnModuleInit } from '@nestjs/common';
import { Database, findPostgresError } from '@tipahiya/database';
import { sql } from 'drizzle-orm';
import { CONFIG, StartupError, type Config } from '../common/config.ts';

const LOCK_KEY = sql`hashtext('tipahiya server')`;
const LOCK_NOT_AVAILABLE_SQLSTATE = '55P03';
// Long enough for PostgreSQL to notice that the previous process has exited.
const LOCK_TIMEOUT_MS = 2000;
// Frees the lock of a host that lost power or its network, whose connection PostgreSQL would keep for hours.
const IDLE_SESSION_TIMEOUT_MS = 20_000;

/**
 * Without Redis, a process cannot reach another's sockets, and a second process would silently lose hails. So such a
 * process holds an advisory lock exclusively, while processes with Redis share it.
 */
@Injectable()
export class ProcessLockService implements OnModuleInit, OnApplicationShutdown {
  /** One connection that the pool keeps open, because the lock lasts as long as its connection. */
  private readonly lockDatabase: Database;

  constructor(@Inject(CONFIG) private readonly config: Config) {
    this.lockDatabase = new Database(config.DATABASE_URL, {
      max: 1,
      min: 1,
      lock_timeout: LOCK_TIMEOUT_MS,
      query_timeout: 2 * LOCK_TIMEOUT_MS,
      options: `-c idle_session_timeout=${IDLE_SESSION_TIMEOUT_MS}`,
    });
  }

  onModuleInit(): Promise<void> {
    return this.ensureLock();
  }

  /** Advisory locks are re-entrant, so a periodic call also restores the lock after a lost connection. */
  async ensureLock(): Promise<void> {
    const statement = this.config.REDIS_URL
      ? sql`SELECT pg_advisory_lock_shared(${LOCK_KEY})`
      : sql`SELECT pg_advisory_lock(${LOCK_KEY})`;
    try {
      await this.lockDatabase.executor.execute(statement);
    } catch (error) {
      if (findPostgresError(error)?.code !== LOCK_NOT_AVAILABLE_SQLSTATE) throw error;
      throw new StartupError(
        'another server process uses this database; to run several, set REDIS_URL for all of them',
      );
    }
  }

  onApplicationShutdown(): Promise<void> {
    return this.lockDatabase.close();
  }
}
