import { createVerifiedDriver } from '../fixtures.ts';
import type { ScenarioContext } from '../scenario.ts';

export async function captureDriverDevice({ app, texts, server }: ScenarioContext): Promise<void> {
  const { locationAccess, locationUse, online, problems } = texts.driver;
  const driver = await createVerifiedDriver(server);

  await app.failRequests(/\/drivers\/me$/);
  await app.openAppAs(driver, { location: 'blocked' });
  await app.saveScreenshot('home-error', texts.errors.api.INTERNAL_ERROR);
  await app.restoreRequests();

  await app.openApp({ location: 'blocked' });
  await app.getControl('switch', online.off.title).click();
  await app.saveScreenshot('location-use', locationUse.title);
  await app.pressButton(texts.common.continue);
  await app.saveScreenshot('location-blocked', locationAccess.permission.message);

  await driver.setOnline(true);
  await app.openApp({ location: 'off' });
  await app.saveScreenshot('location-off', problems.servicesOff);
  await app.openApp({ notifications: 'denied' });
  await app.saveScreenshot('notifications-off', problems.notificationsOff);
  await app.openApp({ background: 'unavailable' });
  await app.saveScreenshot('foreground-only', problems.foregroundOnly);
}
