import {
  createCompletedTrip,
  createRider,
  createVerifiedDriver,
  LONG_ADDRESS,
  startSearch,
} from '../fixtures.ts';
import type { ScenarioContext } from '../scenario.ts';

export async function captureDriverHails({ app, texts, server }: ScenarioContext): Promise<void> {
  const { hail, online } = texts.driver;
  const driver = await createVerifiedDriver(server);
  const rider = await createRider(server);
  const secondRider = await createRider(server);
  for (const fare of ['120', '85', '210']) await createCompletedTrip(rider, driver, { fare });
  await driver.setOnline(false);

  await app.openAppAs(driver);
  await app.page.getByTestId('driver-marker').waitFor();
  await app.saveScreenshot('home', online.off.subtitle);
  await app.getControl('switch', online.off.title).click();
  await app.pressButton(texts.common.continue);
  await app.saveScreenshot('online', online.on.subtitle);

  await startSearch(rider);
  await app.saveScreenshot('hail', hail.accept);
  const secondTrip = await startSearch(secondRider, LONG_ADDRESS);
  await app.saveScreenshot('two-hails', hail.count_other);
  await secondRider.cancelTrip(secondTrip.id);
  await app.saveScreenshot('hail-withdrawn', hail.cancelled);
  await app.setOffline(true);
  await app.saveScreenshot('offline');
}
