import {
  createServer,
  GazetteerGeocoder,
  parseConfig,
  runEntryPoint,
  SocketPushSender,
  SystemClock,
} from '@tipahiya/api';
import { createDatabaseBackend } from './database-backend.ts';
import { getDevelopmentDatabaseUrl } from './databases.ts';
import { openDevelopmentDatabase } from './development-database.ts';
import { DEVELOPMENT_HOST, loadDevelopmentSettings } from './development-settings.ts';
import { RecordingPushSender, type PushMessage } from './fakes/recording-push-sender.ts';
import { RecordingSmsSender } from './fakes/recording-sms-sender.ts';
import { formatLogLine } from './format-log-line.ts';
import { DEVELOPMENT_SETTINGS } from './test-server.ts';
import { DevelopmentTools, SAMPLE_SETTINGS } from './tools/index.ts';

function printPushMessage({ kind, payload }: PushMessage): void {
  console.log(`Push to the rider of trip ${payload.tripId}: ${kind}`);
}

await runEntryPoint(async () => {
  const { PORT, SIMULATED_DRIVERS } = loadDevelopmentSettings();
  const config = parseConfig({
    ...DEVELOPMENT_SETTINGS,
    ...SAMPLE_SETTINGS,
    LOG_LEVEL: 'warn',
    ...process.env,
    DATABASE_URL: getDevelopmentDatabaseUrl(),
  });
  const database = await openDevelopmentDatabase();
  const tools = new DevelopmentTools();
  const clock = new SystemClock();
  const smsSender = new RecordingSmsSender(tools.printSms);

  const server = await createServer(config, {
    clock,
    smsSender,
    logDestination: { write: (line) => console.log(formatLogLine(line)) },
    createPushSender: (channels) => new RecordingPushSender(printPushMessage, new SocketPushSender(channels)),
    createGeocoder: (serverDatabase) => new GazetteerGeocoder(serverDatabase),
  });
  server.enableCors();
  server.use(tools.middleware);
  await server.listen(PORT, DEVELOPMENT_HOST);

  const backend = createDatabaseBackend({ url: `http://127.0.0.1:${PORT}`, database, clock, smsSender });
  await tools.start(backend, { simulatesDrivers: SIMULATED_DRIVERS });
  console.log(`Listening on port ${PORT}.`);
});
