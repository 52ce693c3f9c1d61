import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

const FOREIGN_KEY_VIOLATION_SQLSTATE = '23503';
const UNIQUE_VIOLATION_SQLSTATE = '23505';
// Connection failure, refused login, missing database, exhausted resources, not accepting connections, and
// shutdown or statement timeout.
const UNAVAILABLE_SQLSTATE_PATTERN = /^(08|28|3D|53|55000|57)/;

function describeConnectionFailure(error: unknown): string {
  // Node reports a host name with several addresses, such as localhost, as one error per address.
  if (error instanceof AggregateError) return error.errors.map(describeConnectionFailure).join('; ');
  return error instanceof Error ? error.message : String(error);
}

export class DatabaseConnectionError extends Error {
  override readonly name = 'DatabaseConnectionError';

  constructor(cause: unknown) {
    super(`cannot connect to PostgreSQL at DATABASE_URL: ${describeConnectionFailure(cause)}`, { cause });
  }
}

/** Returns the error that PostgreSQL sent, from inside Drizzle's wrapper or ours. */
export function findPostgresError(error: unknown): pg.DatabaseError | undefined {
  if (error instanceof pg.DatabaseError) return error;
  return error instanceof Error ? findPostgresError(error.cause) : undefined;
}

export function isForeignKeyViolation(error: unknown): boolean {
  return findPostgresError(error)?.code === FOREIGN_KEY_VIOLATION_SQLSTATE;
}

export function isUniqueViolation(error: unknown): boolean {
  return findPostgresError(error)?.code === UNIQUE_VIOLATION_SQLSTATE;
}

export function isDatabaseUnavailable(error: unknown): boolean {
  if (error instanceof DatabaseConnectionError) return true;
  if (!(error instanceof DrizzleQueryError)) return false;
  // A query that failed with no SQLSTATE never got an answer from PostgreSQL.
  const sqlState = findPostgresError(error)?.code;
  return sqlState === undefined || UNAVAILABLE_SQLSTATE_PATTERN.test(sqlState);
}
