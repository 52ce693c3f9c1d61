import { MINUTE_MS } from '@tipahiya/shared';
import { createCompletedTrip, createRider, createVerifiedDriver, LONG_ADDRESS, OFFICE } from '../fixtures.ts';
import type { ScenarioContext } from '../scenario.ts';

export async function captureRiderHistory({ app, texts, server }: ScenarioContext): Promise<void> {
  const { common, errors } = texts;
  const { history, rate } = texts.rider;
  const rider = await createRider(server);
  const driver = await createVerifiedDriver(server);

  await app.failRequests(/\/trips\?/);
  await app.openAppAs(rider);
  await app.openDrawerItem(history.title);
  await app.saveScreenshot('error', errors.api.INTERNAL_ERROR);
  await app.restoreRequests();
  await app.pressButton(common.retry);
  await app.saveScreenshot('empty', common.completedTrips.empty);

  await app.closeApp();
  const ratedTrip = await createCompletedTrip(rider, driver, {
    pickup: OFFICE,
    drop: LONG_ADDRESS,
    fare: '82.50',
  });
  await rider.rateTrip({ tripId: ratedTrip.id, driverStars: 4, appStars: 5, comment: '' });
  await server.clock.advanceTime(20 * MINUTE_MS);
  await createCompletedTrip(rider, driver, { fare: '75' });
  await app.openApp();
  await app.openDrawerItem(history.title);
  await app.saveScreenshot('list', /₹75/);
  await app.setOffline(true);
  await app.saveScreenshot('offline');
  await app.setOffline(false);

  await app.pressButton(/₹75/);
  await app.saveScreenshot('detail', history.detailTitle);
  await app.pressButton(rate.action);
  await app.selectOption(rate.stars.driver);
  await app.selectOption(rate.stars.app);
  await app.enterText(rate.comment, 'Careful driver');
  await app.failRequests(/\/ratings$/);
  await app.pressButton(rate.submit);
  await app.saveScreenshot('rate-error', errors.api.INTERNAL_ERROR);
  await app.restoreRequests();
  await app.pressButton(rate.submit);
  await app.scrollToText(history.ratings.app);
  await app.saveScreenshot('detail-rated');
}
