import { Module, type DynamicModule, type OnApplicationShutdown } from '@nestjs/common';
import { Database } from '@tipahiya/database';
import { SERVER_ADAPTERS, type ServerAdapters } from '../server-adapters.ts';
import { Clock } from './clock.ts';
import { CONFIG, type Config } from './config.ts';
import { LOGGER, type Logger } from './logger.ts';

// Bounds the wait for a database that accepts a query and never answers.
const QUERY_TIMEOUT_MS = 10_000;

@Module({})
export class CommonModule implements OnApplicationShutdown {
  constructor(private readonly database: Database) {}

  static register(config: Config, adapters: ServerAdapters, logger: Logger): DynamicModule {
    const database = new Database(config.DATABASE_URL, {
      max: config.DATABASE_POOL_SIZE,
      query_timeout: QUERY_TIMEOUT_MS,
    });
    const providers = [
      { provide: CONFIG, useValue: config },
      { provide: LOGGER, useValue: logger },
      { provide: SERVER_ADAPTERS, useValue: adapters },
      { provide: Clock, useValue: adapters.clock },
      { provide: Database, useValue: database },
    ];
    return { module: CommonModule, global: true, providers, exports: providers };
  }

  async onApplicationShutdown(): Promise<void> {
    await this.database.close();
  }
}
