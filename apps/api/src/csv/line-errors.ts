import { ApiError } from '@tipahiya/shared';

const MAX_REPORTED_ERROR_COUNT = 20;

/** Maps every row before it throws, so that one INVALID_INPUT error lists all refused lines of a file. */
export function mapRowsOrThrow<Row extends { lineNumber?: number }, Result>(
  rows: Row[],
  mapRow: (row: Row) => Result,
): Result[] {
  const results: Result[] = [];
  const messages: string[] = [];
  for (const row of rows) {
    try {
      results.push(mapRow(row));
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      messages.push(
        row.lineNumber === undefined ? error.message : `line ${row.lineNumber}: ${error.message}`,
      );
    }
  }
  if (messages.length === 0) return results;

  const omittedCount = messages.splice(MAX_REPORTED_ERROR_COUNT).length;
  if (omittedCount > 0) messages.push(`and ${omittedCount} more`);
  throw new ApiError('INVALID_INPUT', [...messages, 'nothing was recorded'].join('\n'));
}
