import { countPendingMigrations, Database } from '@tipahiya/database';
import { destination } from 'pino';
import { SystemClock } from './common/clock.ts';
import { parseConfig, StartupError } from './common/config.ts';
import { runEntryPoint } from './common/entry-point.ts';
import { LOGGER, type Logger } from './common/logger.ts';
import { createServer } from './create-server.ts';
import { GazetteerGeocoder } from './geocoding/gazetteer-geocoder.ts';
import { SocketPushSender } from './notifications/push-sender.ts';
import { KannelSmsSender } from './sms/kannel-sms-sender.ts';

async function assertDatabaseIsMigrated(databaseUrl: string): Promise<void> {
  const database = new Database(databaseUrl);
  await database.assertReachable();
  const pendingCount = await countPendingMigrations(database);
  await database.close();
  if (pendingCount > 0)
    throw new StartupError(`the database lacks ${pendingCount} migrations; run npm run db:migrate`);
}

await runEntryPoint(async () => {
  const config = parseConfig(process.env);
  await assertDatabaseIsMigrated(config.DATABASE_URL);

  const server = await createServer(config, {
    clock: new SystemClock(),
    logDestination: destination(),
    smsSender: new KannelSmsSender(config),
    createPushSender: (channels) => new SocketPushSender(channels),
    createGeocoder: (database) => new GazetteerGeocoder(database),
  });
  server.enableShutdownHooks(['SIGINT', 'SIGTERM'], { useProcessExit: true });
  await server.init();
  await server.listen(config.PORT, config.HOST).catch((error: unknown) => {
    throw new StartupError(`cannot listen on HOST ${config.HOST} and PORT ${config.PORT}: ${String(error)}`);
  });
  server.get<Logger>(LOGGER).info({ url: await server.getUrl() }, 'listening');
});
