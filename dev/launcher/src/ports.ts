import { once } from 'node:events';
import { createServer } from 'node:net';
import { StartupError } from '@tipahiya/api';
import { DEVELOPMENT_HOST, type DevelopmentSettings } from '@tipahiya/dev-server/development-settings';

const PORT_SETTING_NAMES = ['PORT', 'EXPO_PORT', 'PREVIEW_PORT'] as const;
// macOS and Windows let listeners on different addresses share a port. `undefined` is Node's default, IPv6 if available.
const PROBED_HOSTS = [undefined, DEVELOPMENT_HOST, '127.0.0.1'];

async function assertPortIsFree(settingName: string, port: number): Promise<void> {
  try {
    for (const host of PROBED_HOSTS) {
      const server = createServer().listen(port, host);
      await once(server, 'listening');
      await once(server.close(), 'close');
    }
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    const cause = code === 'EADDRINUSE' ? 'another program is using it' : message;
    throw new StartupError(
      `cannot listen on port ${port}: ${cause}\nFree that port, or set ${settingName} to another one.`,
    );
  }
}

export async function assertPortsAreFree(settings: DevelopmentSettings): Promise<void> {
  const ports = PORT_SETTING_NAMES.map((settingName) => settings[settingName]);
  if (new Set(ports).size < ports.length) {
    throw new StartupError(
      `${PORT_SETTING_NAMES.join(', ')} are ${ports.join(', ')}, expected three different ports`,
    );
  }
  for (const settingName of PORT_SETTING_NAMES) await assertPortIsFree(settingName, settings[settingName]);
}
