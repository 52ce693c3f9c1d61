import { sql, type SQL } from 'drizzle-orm';
import type { PgPreparedQuery, PreparedQueryConfig } from 'drizzle-orm/pg-core';
import type { Executor } from './database.ts';

export interface PreparableQuery<Result> {
  execute(): Promise<Result>;
  prepare(name: string): PgPreparedQuery<PreparedQueryConfig & { execute: Result }>;
}

/** Returns a getter for a prepared statement, which is built once per executor. For frequent queries. */
export function defineStatement<Statement>(
  prepareStatement: (executor: Executor) => Statement,
): (executor: Executor) => Statement {
  const statementsByExecutor = new WeakMap<Executor, Statement>();
  return (executor) => {
    const statement = statementsByExecutor.get(executor) ?? prepareStatement(executor);
    statementsByExecutor.set(executor, statement);
    return statement;
  };
}

/** Returns a placeholder for each column, under the column's name, for set() or values() of a prepared statement. */
export function createPlaceholders<Name extends string>(columnNames: readonly Name[]): Record<Name, SQL> {
  const entries = columnNames.map((name) => [name, sql`${sql.placeholder(name)}`]);
  return Object.fromEntries(entries) as Record<Name, SQL>;
}
