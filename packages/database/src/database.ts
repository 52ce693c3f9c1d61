import { sql } from 'drizzle-orm';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import { DatabaseConnectionError, isDatabaseUnavailable } from './errors.ts';

/** Runs queries, either on the pool or inside one transaction. */
export type Executor = NodePgDatabase;

const CONNECTION_TIMEOUT_MS = 3000;

export function createExecutor(client: pg.Pool | pg.PoolClient): Executor {
  return drizzle({ client, casing: 'snake_case' });
}

// An unhandled 'error' event ends the process. The pool discards a broken connection, and its queries reject.
function ignoreErrorEvent(): void {
  return;
}

export class Database {
  readonly pool: pg.Pool;
  /** Runs each query on any pooled connection, outside a transaction. */
  readonly executor: Executor;
  private readonly executorsByClient = new WeakMap<pg.PoolClient, Executor>();

  constructor(databaseUrl: string, poolConfig: pg.PoolConfig = {}) {
    this.pool = new pg.Pool({
      connectionString: databaseUrl,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      keepAlive: true,
      ...poolConfig,
    });
    this.pool.on('error', ignoreErrorEvent);
    this.pool.on('connect', (client) => client.on('error', ignoreErrorEvent));
    this.executor = createExecutor(this.pool);
  }

  /** The caller must release the client. */
  async acquireClient(): Promise<pg.PoolClient> {
    try {
      return await this.pool.connect();
    } catch (error) {
      throw new DatabaseConnectionError(error);
    }
  }

  async assertReachable(): Promise<void> {
    const client = await this.acquireClient();
    client.release();
  }

  /** Replaces Drizzle's transaction(), which never releases its connection when BEGIN fails. */
  async runTransaction<Result>(runQueries: (transaction: Executor) => Promise<Result>): Promise<Result> {
    const client = await this.acquireClient();
    const transaction = this.getExecutor(client);
    let isTransactionOpen = true;
    try {
      await transaction.execute(sql`BEGIN`);
      const result = await runQueries(transaction);
      await transaction.execute(sql`COMMIT`);
      isTransactionOpen = false;
      return result;
    } catch (error) {
      // ROLLBACK would wait for a second timeout. Destroying the connection rolls back too.
      if (isDatabaseUnavailable(error)) throw error;
      await transaction.execute(sql`ROLLBACK`);
      isTransactionOpen = false;
      throw error;
    } finally {
      // release(true) destroys the connection.
      client.release(isTransactionOpen);
    }
  }

  async close(): Promise<void> {
    if (!this.pool.ending) await this.pool.end();
  }

  /** Keeps one executor per connection, because defineStatement() caches by executor. */
  private getExecutor(client: pg.PoolClient): Executor {
    const executor = this.executorsByClient.get(client) ?? createExecutor(client);
    this.executorsByClient.set(client, executor);
    return executor;
  }
}
