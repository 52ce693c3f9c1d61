import { waitFor } from '@testing-library/react-native';
import { SIGN_IN_CODE_RESEND_INTERVAL_MS } from '@tipahiya/shared';
import { writeStoredSession } from '@/services/stored-session';
import { getSignInCode, type TestAccount } from './accounts';
import type { TestServer } from './servers/test-server';
import { installApp, type TestApp } from './test-app';
import type { TestDevice } from './test-device';

/** Resolves when the app is connected for events and has no request in flight. */
export async function waitUntilSynchronised(app: TestApp) {
  await waitFor(() => {
    expect(app.services.dependencies.realtimeClient.isConnected()).toBe(true);
    expect(app.services.queryClient.isFetching()).toBe(0);
  });
}

/** Opens the app on a new phone, signed in as `account` if one is given. */
export async function launchApp(
  server: TestServer,
  account?: TestAccount,
  prepareDevice?: (device: TestDevice) => void,
) {
  const app = await installApp(server);
  if (account)
    await writeStoredSession(app.device.secureStorage, { token: account.token, user: account.user });
  prepareDevice?.(app.device);
  await app.launch();
  if (account && app.proxy.isServerReachable) await waitUntilSynchronised(app);
  return app;
}

/** Signs in through the screens, starting from the phone screen. */
export async function signIn(server: TestServer, app: TestApp, phone: string) {
  await server.advanceTime(SIGN_IN_CODE_RESEND_INTERVAL_MS);
  await app.enterText('Mobile number', phone);
  await app.press('Get code');
  await app.screen.findByText('Enter the code');
  await app.enterText('Sign-in code', await getSignInCode(server, phone));
  await app.waitUntilTextIsAbsent('Enter the code');
}

export async function requestSignOut(app: TestApp) {
  await app.openDrawerItem('Profile');
  await app.press('Sign out');
  await app.press('Yes, sign out');
}
