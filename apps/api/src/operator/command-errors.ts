import { DatabaseConnectionError, findPostgresError, isDatabaseUnavailable } from '@tipahiya/database';
import { ApiError } from '@tipahiya/shared';
import { CommanderError } from 'commander';
import { StartupError } from '../common/config.ts';
import { removeControlCharacters } from './output.ts';

const FAILURE_EXIT_CODE = 1;
const USAGE_EXIT_CODE = 2;
const UNDEFINED_TABLE_SQLSTATE = '42P01';

function isSystemError(error: unknown): error is NodeJS.ErrnoException {
  return error instanceof Error && 'syscall' in error;
}

/** Returns undefined for an error that is a defect of the program. */
function describeError(error: unknown): string | undefined {
  if (
    error instanceof ApiError ||
    error instanceof StartupError ||
    error instanceof DatabaseConnectionError
  ) {
    return error.message;
  }
  if (isSystemError(error)) {
    return error.code === 'EEXIST'
      ? `${error.path ?? 'the file'} already exists; delete it or use another name`
      : error.message;
  }
  const postgresError = findPostgresError(error);
  if (postgresError?.code === UNDEFINED_TABLE_SQLSTATE)
    return `${postgresError.message}; run npm run db:migrate`;
  if (postgresError) return `PostgreSQL: ${postgresError.message}`;
  return isDatabaseUnavailable(error) ? 'the connection to PostgreSQL was lost' : undefined;
}

/** Prints an error that the operator can act on, and returns the exit code. Rethrows any other error. */
export function reportCommandError(error: unknown): number {
  // Commander has printed its message, or the help.
  if (error instanceof CommanderError) return error.exitCode === 0 ? 0 : USAGE_EXIT_CODE;

  const message = describeError(error);
  if (message === undefined) throw error;
  for (const line of message.split('\n')) console.error(`error: ${removeControlCharacters(line)}`);
  return FAILURE_EXIT_CODE;
}
