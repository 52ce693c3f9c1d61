import path from 'node:path';
import { concurrently, type ConcurrentlyCommandInput } from 'concurrently';
import type { LaunchOptions } from './launch-options.ts';

const ROOT_DIRECTORY = path.join(import.meta.dirname, '../../..');
const COMPILED_WORKSPACES = ['packages/shared', 'packages/database', 'apps/api'];
const KILL_TIMEOUT_MS = 5000;

/** The commands hold no quotes, variables or operators, so sh and cmd.exe read them alike. */
function listCommands({
  settings,
  isInMemory,
  lanAddress = 'localhost',
}: LaunchOptions): ConcurrentlyCommandInput[] {
  const projectFiles = COMPILED_WORKSPACES.map((workspace) => `${workspace}/tsconfig.build.json`);
  const expoEnvironment = {
    EXPO_OFFLINE: process.env.EXPO_OFFLINE ?? '1',
    EXPO_NO_TELEMETRY: '1',
    BROWSER: 'none',
  };
  // Only production bundles inline EXPO_PUBLIC_API_URL, so a new address needs no reset of Metro's cache.
  return [
    { name: 'build', command: `tsc --build --watch --preserveWatchOutput ${projectFiles.join(' ')}` },
    {
      name: 'server',
      command: `tsx watch --clear-screen=false dev/${isInMemory ? 'in-memory-server' : 'server'}/src/main.ts`,
    },
    {
      name: 'app',
      command: `expo start --go --port ${settings.EXPO_PORT}`,
      cwd: path.join(ROOT_DIRECTORY, 'apps/mobile'),
      env: {
        ...expoEnvironment,
        EXPO_PUBLIC_API_URL: `http://${lanAddress}:${settings.PORT}`,
        REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress,
      },
    },
    {
      name: 'preview',
      command: `expo start --web --port ${settings.PREVIEW_PORT}`,
      cwd: path.join(ROOT_DIRECTORY, 'dev/preview'),
      env: { ...expoEnvironment, EXPO_PUBLIC_API_URL: `http://localhost:${settings.PORT}` },
    },
  ];
}

/** Runs all processes until a signal arrives or one of them ends. Resolves to the launcher's exit code. */
export function runProcesses(options: LaunchOptions): Promise<number> {
  const { result } = concurrently(listCommands(options), {
    cwd: ROOT_DIRECTORY,
    prefixColors: ['auto'],
    padPrefix: true,
    killOthersOn: ['failure', 'success'],
    killTimeout: KILL_TIMEOUT_MS,
  });
  return result.then(
    () => 0,
    () => 1,
  );
}
