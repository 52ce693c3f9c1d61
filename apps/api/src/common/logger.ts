import type { LoggerService } from '@nestjs/common';
import { findPostgresError } from '@tipahiya/database';
import { DrizzleQueryError } from 'drizzle-orm';
import { pino, type DestinationStream, type Logger } from 'pino';
import type { Config } from './config.ts';

export type { Logger } from 'pino';
export const LOGGER = Symbol('Logger');

/** Omits the message of a query error, because it holds the query's parameters or a row's values. */
function serialiseError(error: unknown): object | undefined {
  if (!(error instanceof Error)) return undefined;

  const stackFrames = error.stack?.split('\n').filter((line) => line.startsWith('    at '));
  const summary = { type: error.constructor.name, stackFrames, cause: serialiseError(error.cause) };
  if (error instanceof DrizzleQueryError) return { ...summary, query: error.query };

  const postgresError = findPostgresError(error);
  if (error === postgresError) return { sqlState: postgresError.code, constraint: postgresError.constraint };
  return { ...summary, message: error.message };
}

export function createLogger(level: Config['LOG_LEVEL'], destination: DestinationStream): Logger {
  return pino({ level, serializers: { error: serialiseError } }, destination);
}

/** Sends NestJS's own messages to `logger`. Its start-up messages are logged at the debug level. */
export function createNestLogger(logger: Logger): LoggerService {
  return {
    log: (message: string) => logger.debug(message),
    warn: (message: string) => logger.warn(message),
    error: (error: unknown) => logger.error({ error }, typeof error === 'string' ? error : 'framework error'),
  };
}
