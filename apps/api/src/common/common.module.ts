import { Module, type DynamicModule, type OnApplicationShutdown } from '@nestjs/common';
import { Database } from '@tipahiya/database';
import { SERVER_ADAPTERS, type ServerAdapters } from '../server-adapters.ts';
import { Clock } from './clock.ts';
import { CONFIG, type Config } from './config.ts';
import { LOGGER, type Logger } from './logger.ts';
import { SERVER_POOL_CONFIG } from './pool-config.ts';

@Module({})
export class CommonModule implements OnApplicationShutdown {
  constructor(private readonly database: Database) {}

  static register(config: Config, adapters: ServerAdapters, logger: Logger): DynamicModule {
    const database = new Database(config.DATABASE_URL, {
      ...SERVER_POOL_CONFIG,
      max: config.DATABASE_POOL_SIZE,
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
