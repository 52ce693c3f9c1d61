import { createServer, parseConfig, SocketPushSender, type Server, type ServerAdapters } from '@tipahiya/api';
import { applyMigrations, Database } from '@tipahiya/database';
import type { RequestHandler } from 'express';
import { createDatabaseConsole, type DatabaseConsole } from './database-console.ts';
import { createTemporaryDatabase } from './databases.ts';
import { ClockAdapter } from './fakes/clock-adapter.ts';
import { FakeClock } from './fakes/fake-clock.ts';
import { FixedGeocoder } from './fakes/fixed-geocoder.ts';
import { RecordingPushSender, type PushMessage } from './fakes/recording-push-sender.ts';
import { RecordingSmsSender } from './fakes/recording-sms-sender.ts';

/** Values for the settings that production requires. Nothing calls SMS_GATEWAY_URL, since the sender is a fake. */
export const DEVELOPMENT_SETTINGS = {
  AUTH_SECRET: 'development-secret-that-protects-nothing',
  SMS_GATEWAY_URL: 'http://sms-gateway.invalid',
};

export interface TestServerOptions {
  settings?: Record<string, string>;
  adapters?: Partial<ServerAdapters>;
  startTime?: Date;
  /** Runs after the body parser and before the routes. */
  middleware?: RequestHandler;
}

export interface TestServer extends DatabaseConsole {
  url: string;
  databaseUrl: string;
  /** The test's own connection pool. */
  database: Database;
  clock: FakeClock;
  smsSender: RecordingSmsSender;
  pushMessages: PushMessage[];
  logLines: string[];
  /** Stops listening and keeps the database. */
  stop: () => Promise<void>;
  /** Starts a new server instance on the same port and database. */
  start: () => Promise<void>;
  /** Stops the server and drops the database. */
  close: () => Promise<void>;
}

/** Starts the real server on a free loopback port, with a database of its own and fakes for its adapters. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const temporaryDatabase = await createTemporaryDatabase();
  const database = new Database(temporaryDatabase.url);
  await applyMigrations(database);

  const config = parseConfig({
    ...DEVELOPMENT_SETTINGS,
    DATABASE_URL: temporaryDatabase.url,
    ...options.settings,
  });
  const clock = new FakeClock(options.startTime?.getTime());
  const smsSender = new RecordingSmsSender();
  const pushMessages: PushMessage[] = [];
  const logLines: string[] = [];
  const adapters: ServerAdapters = {
    clock: new ClockAdapter(clock),
    smsSender,
    logDestination: { write: (line) => logLines.push(line) },
    createPushSender: (channels) =>
      new RecordingPushSender((message) => pushMessages.push(message), new SocketPushSender(channels)),
    createGeocoder: () => new FixedGeocoder(),
    ...options.adapters,
  };

  async function startInstance(port: number | string): Promise<Server> {
    const instance = await createServer(config, adapters);
    if (options.middleware) instance.use(options.middleware);
    await instance.listen(port, config.HOST);
    return instance;
  }

  let server = await startInstance(0);
  const url = await server.getUrl();

  return {
    url,
    databaseUrl: temporaryDatabase.url,
    database,
    clock,
    smsSender,
    pushMessages,
    logLines,
    ...createDatabaseConsole(database),
    stop: () => server.close(),
    start: async () => {
      server = await startInstance(new URL(url).port);
    },
    close: async () => {
      await server.close();
      await database.close();
      await temporaryDatabase.drop();
    },
  };
}
