import type { Language } from '@/i18n/languages';
import { getPointNorthOf, launchApp, PICKUP, type TestAccount, type TestServer } from '../support';

/** Opens the app on a phone that is set to `language` and has granted the location and notification permissions. */
export function launchAppInLanguage(server: TestServer, language: Language, account?: TestAccount) {
  return launchApp(server, account, (device) => {
    device.getDeviceLanguageCodes.mockReturnValue([language]);
    device.location.permission = 'granted';
    device.location.position = getPointNorthOf(PICKUP, 1);
    device.notifications.permission = 'granted';
  });
}
