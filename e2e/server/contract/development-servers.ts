import { ApiClient } from '@tipahiya/api-client';
import { createDatabaseBackend, startTestServer } from '@tipahiya/dev-server';
import { TEST_LOGINS } from '@tipahiya/dev-server/test-logins';
import { DevelopmentTools } from '@tipahiya/dev-server/tools';
import { createInMemoryBackend, startInMemoryServer } from '@tipahiya/in-memory-server';
import { SECOND_MS } from '@tipahiya/shared';
import { beforeAll } from 'vitest';
import { server, useSharedServer } from '../support/test-server.ts';

export const DEVELOPMENT_SERVERS = [
  { name: 'real server', startServer: startTestServer, createBackend: createDatabaseBackend },
  { name: 'in-memory server', startServer: startInMemoryServer, createBackend: createInMemoryBackend },
];

/** Starts a shared server with the tools of `npm run dev`. The simulator runs only in advanceSeconds(). */
export function useDevelopmentServer({ startServer, createBackend }) {
  const printedLines = [];
  const tools = new DevelopmentTools((line) => printedLines.push(line));
  let runSimulatorStep;

  /** A second call discards the simulator's state, as a restart of the process does. */
  async function startTools() {
    const clock = {
      getCurrentTime: () => server.clock.getCurrentTime(),
      repeatTask: (task) => (runSimulatorStep = task),
    };
    await tools.start({ ...createBackend(server), clock }, { simulatesDrivers: true });
  }

  async function advanceSeconds(secondCount) {
    for (let second = 0; second < secondCount; second += 1) {
      await server.clock.advanceTime(SECOND_MS);
      await runSimulatorStep();
    }
  }

  useSharedServer({ middleware: tools.middleware }, startServer);
  beforeAll(startTools);
  return { printedLines, startTools, advanceSeconds };
}

export async function signInWithFixedCode(phone) {
  const client = new ApiClient(server.url);
  await client.requestCode(phone);
  client.token = (await client.verifyCode(phone, TEST_LOGINS.code)).token;
  return client;
}
