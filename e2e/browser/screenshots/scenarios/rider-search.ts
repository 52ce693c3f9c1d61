import { SEARCH_TIMEOUT_MS } from '@tipahiya/shared';
import {
  acceptPendingHail,
  createRider,
  createVerifiedDriver,
  setDriverOnline,
  startSearch,
} from '../fixtures.ts';
import type { ScenarioContext } from '../scenario.ts';

export async function captureRiderSearch({ app, texts, server }: ScenarioContext): Promise<void> {
  const { searching, ended } = texts.rider;
  const rider = await createRider(server);
  const driver = await createVerifiedDriver(server);
  await setDriverOnline(driver);
  await startSearch(rider);
  await server.clock.advanceTime(SEARCH_TIMEOUT_MS / 5);

  await app.openAppAs(rider);
  await app.saveScreenshot('searching', searching.title);
  await app.pressButton(searching.cancel);
  await app.saveScreenshot('cancel', searching.cancelTitle);
  await app.pressButton(searching.keepSearching);
  await app.setOffline(true);
  await app.saveScreenshot('offline');
  await app.setOffline(false);

  await server.clock.advanceTime(SEARCH_TIMEOUT_MS);
  await app.saveScreenshot('no-driver', ended.noDriver);

  await setDriverOnline(driver);
  await app.pressButton(texts.common.retry);
  await app.waitForText(searching.title);
  const trip = await acceptPendingHail(driver);
  await driver.cancelTrip(trip.id);
  await app.saveScreenshot('driver-cancelled', ended.cancelledBy.driver);
}
