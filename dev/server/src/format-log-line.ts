import { inspect } from 'node:util';

/** Converts one of the server's JSON log lines to text. */
export function formatLogLine(jsonLine: string): string {
  const { msg, level, time, pid, hostname, requestId, ...fields } = JSON.parse(jsonLine) as Record<
    string,
    unknown
  >;
  const formattedFields = Object.entries(fields).map(
    ([name, value]) => `${name}=${typeof value === 'string' ? value : inspect(value, { depth: null })}`,
  );
  return [String(msg), ...formattedFields].join(' ');
}
