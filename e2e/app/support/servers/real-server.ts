import { fork, type ChildProcess } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import path from 'node:path';
import { createSocketRealtimeClient } from '@/lib/socket-realtime-client';
import { uninstallApps } from '../test-app';
import type { CommandReply, CommandRequest, ServerCommands } from './real-server-process.mts';
import { SERVER_SETTINGS, type TestServer } from './test-server';

export type RealServer = TestServer & Omit<ServerCommands, 'open' | 'close'>;

/**
 * Gives each test of the calling file the real server on an empty PostgreSQL database.
 * The server runs in a child process, because its ES modules do not load under the React Native preset.
 */
export function setUpRealServer(): RealServer {
  const replies = new EventEmitter();
  let serverProcess: ChildProcess;
  let url: string;

  function bindCommand<Name extends keyof ServerCommands>(name: Name) {
    const runCommand = async (...parameters: unknown[]) => {
      const requestId = randomUUID();
      serverProcess.send({ requestId, name, parameters } satisfies CommandRequest);
      const [reply]: CommandReply[] = await once(replies, requestId);
      if (reply.errorMessage) throw new Error(`server command ${name} failed: ${reply.errorMessage}`);
      return reply.result;
    };
    return runCommand as ServerCommands[Name];
  }

  beforeAll(() => {
    serverProcess = fork(path.join(__dirname, 'real-server-process.mts'), { execArgv: ['--import', 'tsx'] });
    serverProcess.on('message', (reply: CommandReply) => replies.emit(reply.requestId, reply));
    serverProcess.on('exit', (exitCode) => {
      if (exitCode !== 0) replies.emit('error', new Error(`server process exited with code ${exitCode}`));
    });
  });

  beforeEach(async () => {
    url = await bindCommand('open')(SERVER_SETTINGS);
  });

  afterEach(async () => {
    await uninstallApps();
    await bindCommand('close')();
  });

  afterAll(async () => {
    serverProcess.disconnect();
    await once(serverProcess, 'exit');
  });

  return {
    get url() {
      return url;
    },
    createRealtimeClient: (proxy) => createSocketRealtimeClient(proxy.url),
    stop: bindCommand('stop'),
    start: bindCommand('start'),
    advanceTime: bindCommand('advanceTime'),
    findLatestCode: bindCommand('findLatestCode'),
    listPushMessages: bindCommand('listPushMessages'),
    listSmsMessages: bindCommand('listSmsMessages'),
    runSql: bindCommand('runSql'),
    setVerification: bindCommand('setVerification'),
    setTipRate: bindCommand('setTipRate'),
    setMeterTariff: bindCommand('setMeterTariff'),
  };
}
