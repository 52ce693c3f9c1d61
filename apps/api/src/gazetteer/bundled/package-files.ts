import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

/** Reads a file beside a package's entry point. An import would keep the data in memory until the process ends. */
export function readPackageFile(packageName: string, relativePath: string): Promise<Buffer> {
  const entryPath = createRequire(import.meta.url).resolve(packageName);
  return readFile(join(dirname(entryPath), relativePath));
}
