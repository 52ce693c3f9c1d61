import 'reflect-metadata';
import { StandardSchemaValidationPipe } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { AppModule } from './app.module.ts';
import { ApiExceptionFilter } from './common/api-exception.filter.ts';
import { CommonModule } from './common/common.module.ts';
import type { Config } from './common/config.ts';
import { createValidationError } from './common/error-mapping.ts';
import { registerHttpMiddleware } from './common/http-middleware.ts';
import { createLogger, createNestLogger } from './common/logger.ts';
import { RedisSocketIoAdapter } from './realtime/redis-socket-io.adapter.ts';
import { SocketIoAdapter } from './realtime/socket-io.adapter.ts';
import type { ServerAdapters } from './server-adapters.ts';

// Longer than nginx's upstream keepalive_timeout of 60 s, so that nginx never reuses a connection that is closing.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

export type Server = NestExpressApplication;

/** Creates the server. It connects to the database and starts its scheduler when the caller calls listen(). */
export async function createServer(config: Config, adapters: ServerAdapters): Promise<Server> {
  const logger = createLogger(config.LOG_LEVEL, adapters.logDestination);
  const app = await NestFactory.create<NestExpressApplication>(
    { module: AppModule, imports: [CommonModule.register(config, adapters, logger)] },
    { bodyParser: false, abortOnError: false, logger: createNestLogger(logger) },
  );

  app.set('trust proxy', config.TRUSTED_PROXIES);
  app.getHttpServer().keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  registerHttpMiddleware(app, logger);
  app.useGlobalPipes(new StandardSchemaValidationPipe({ exceptionFactory: createValidationError }));
  app.useGlobalFilters(new ApiExceptionFilter(logger));
  app.useWebSocketAdapter(
    config.REDIS_URL ? new RedisSocketIoAdapter(app, config.REDIS_URL, logger) : new SocketIoAdapter(app),
  );
  return app;
}
