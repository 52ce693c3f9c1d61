import { TEST_LOGINS } from '@tipahiya/dev-server/test-logins';
import qrcode from 'qrcode-terminal';
import type { LaunchOptions } from './launch-options.ts';

const APP_SCHEME = 'tipahiya';

function printRow(label: string, value: string): void {
  console.log(`  ${label.padEnd(19)}${value}`);
}

function printPhoneAddresses(expoHost: string): void {
  const expoGoUrl = `exp://${expoHost}`;
  qrcode.generate(expoGoUrl, { small: true });
  console.log(
    'Scan the code with a phone on the same network. If this is not your address there, set LAN_ADDRESS.\n',
  );
  printRow('Expo Go', expoGoUrl);
  printRow(
    'Development build',
    `${APP_SCHEME}://expo-development-client/?url=${encodeURIComponent(`http://${expoHost}`)}`,
  );
}

export function printInstructions({ settings, lanAddress }: LaunchOptions): void {
  console.log('\nTipahiya is ready.\n');
  if (lanAddress) printPhoneAddresses(`${lanAddress}:${settings.EXPO_PORT}`);
  else printRow('Phone', 'unavailable, because this computer is on no network');
  printRow('Browser preview', `http://localhost:${settings.PREVIEW_PORT}`);
  printRow('Server', `http://localhost:${settings.PORT}`);
  console.log();
  printRow('Test rider', `${TEST_LOGINS.rider.phone}, code ${TEST_LOGINS.code}`);
  printRow('Test driver', `${TEST_LOGINS.driver.phone}, code ${TEST_LOGINS.code}`);
  printRow('Other numbers', 'the code appears in this log');
  printRow(
    'Simulated drivers',
    settings.SIMULATED_DRIVERS ? 'answer every search, unless the test driver is online' : 'off',
  );
  console.log('\nPress Ctrl-C to stop.\n');
}
