import { setTimeout } from 'node:timers/promises';
import { DEVELOPMENT_HOST, loadDevelopmentSettings } from '@tipahiya/dev-server/development-settings';
import { RecordingSmsSender } from '@tipahiya/dev-server/fakes/recording-sms-sender';
import { DevelopmentTools, SAMPLE_SETTINGS } from '@tipahiya/dev-server/tools';
import { createInMemoryBackend } from './in-memory-backend.ts';
import { startInMemoryServer } from './in-memory-server.ts';

const CLOCK_STEP_MS = 50;

const { PORT, SIMULATED_DRIVERS } = loadDevelopmentSettings();
const tools = new DevelopmentTools();
const server = await startInMemoryServer({
  host: DEVELOPMENT_HOST,
  port: PORT,
  settings: { ...SAMPLE_SETTINGS, ...process.env },
  smsSender: new RecordingSmsSender(tools.printSms),
  middleware: tools.middleware,
});
await tools.start(createInMemoryBackend(server), { simulatesDrivers: SIMULATED_DRIVERS });
console.log(`Listening on port ${PORT}. The data is in memory, and a restart discards it.`);

// The server's clock moves only when it is advanced, so this loop keeps it at the system time.
for (;;) {
  await setTimeout(CLOCK_STEP_MS);
  await server.clock.advanceTime(Date.now() - server.clock.getCurrentTime().getTime());
}
