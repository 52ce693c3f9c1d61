import { DatabaseConnectionError } from '@tipahiya/database';
import { StartupError } from './config.ts';

/** Runs `main`. On an error that the operator can fix, prints only its message and exits with status 1. */
export async function runEntryPoint(main: () => Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    if (!(error instanceof StartupError || error instanceof DatabaseConnectionError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}
