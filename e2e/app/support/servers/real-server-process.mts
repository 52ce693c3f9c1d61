import { startTestServer, type TestServer } from '@tipahiya/dev-server';

let server: TestServer;
let isOpen = false;

const commands = {
  async open(settings: Record<string, string>) {
    server = await startTestServer({ settings });
    isOpen = true;
    return server.url;
  },
  async close() {
    if (!isOpen) return;
    isOpen = false;
    await server.close();
  },
  stop: () => server.stop(),
  start: () => server.start(),
  advanceTime: (durationMs: number) => server.clock.advanceTime(durationMs),
  findLatestCode: async (phone: string) => server.smsSender.findLatestCode(phone),
  listPushMessages: async () => server.pushMessages,
  listSmsMessages: async () => server.smsSender.messages,
  runSql: (...parameters: Parameters<TestServer['runSql']>) => server.runSql(...parameters),
  setVerification: (...parameters: Parameters<TestServer['setVerification']>) =>
    server.setVerification(...parameters),
  setTipRate: (...parameters: Parameters<TestServer['setTipRate']>) => server.setTipRate(...parameters),
  setMeterTariff: (...parameters: Parameters<TestServer['setMeterTariff']>) =>
    server.setMeterTariff(...parameters),
};

export type ServerCommands = typeof commands;

export interface CommandRequest {
  requestId: string;
  name: keyof ServerCommands;
  parameters: unknown[];
}

export interface CommandReply {
  requestId: string;
  result?: unknown;
  errorMessage?: string;
}

process.on('message', async ({ requestId, name, parameters }: CommandRequest) => {
  const reply: CommandReply = await Reflect.apply(commands[name], commands, parameters).then(
    (result: unknown) => ({ requestId, result }),
    (error: unknown) => ({ requestId, errorMessage: String(error) }),
  );
  process.send?.(reply);
});

// Also drops the database when Jest is interrupted.
for (const event of ['disconnect', 'SIGINT', 'SIGTERM']) {
  process.on(event, () => commands.close().finally(() => process.exit()));
}
