import { ApiError, IDLE_PING_INTERVAL_MS, SECOND_MS } from '@tipahiya/shared';
import type { DevelopmentBackend, Search } from '../backend.ts';
import { SIMULATED_DRIVERS, TEST_DRIVER } from '../sample-data.ts';
import { seedDriver } from '../seeding.ts';
import { SimulatedDriver } from './simulated-driver.ts';

const STEP_INTERVAL_MS = SECOND_MS;
/** A closed app leaves its driver online, so presence also needs a ping of at most this age. */
const MAX_TEST_DRIVER_PING_AGE_MS = 3 * IDLE_PING_INTERVAL_MS;

async function isTestDriverPresent(backend: DevelopmentBackend): Promise<boolean> {
  const driverId = await backend.findUserId(TEST_DRIVER.phone);
  const pingTime = driverId && (await backend.findLatestPingTime(driverId));
  if (!pingTime) return false;
  return backend.clock.getCurrentTime().getTime() - pingTime.getTime() < MAX_TEST_DRIVER_PING_AGE_MS;
}

export async function startSimulator(
  backend: DevelopmentBackend,
  printLine: (line: string) => void,
): Promise<void> {
  const drivers = await Promise.all(
    SIMULATED_DRIVERS.map(
      async (driver) =>
        new SimulatedDriver(driver.profile.mode, await seedDriver(backend, driver), backend.clock),
    ),
  );
  let wasPaused = false;

  async function listAnswerableSearches(): Promise<Search[]> {
    const searches = await backend.listSearches();
    const isPaused = searches.length > 0 && (await isTestDriverPresent(backend));
    if (isPaused && !wasPaused)
      printLine('Simulated drivers accept no trips while the test driver is online.');
    wasPaused = isPaused;
    return isPaused ? [] : searches;
  }

  function reportError(error: unknown): void {
    // A conflict means that the rider cancelled, or another driver accepted, during the step.
    if (error instanceof ApiError && error.httpStatus === 409) return;
    printLine(`A step of the driver simulator failed: ${String(error)}`);
  }

  async function runStep(): Promise<void> {
    const searches = await listAnswerableSearches();
    await Promise.all(
      drivers.map((driver) =>
        driver.runStep(searches.find(({ mode }) => mode === driver.mode)).catch(reportError),
      ),
    );
  }

  backend.clock.repeatTask(() => runStep().catch(reportError), STEP_INTERVAL_MS);
}
