import { SECOND_MS } from '@tipahiya/shared';
import {
  createRider,
  createVerifiedDriver,
  LONG_ADDRESS,
  setDriverOnline,
  startSearch,
} from '../fixtures.ts';
import type { ScenarioContext } from '../scenario.ts';

export async function captureDriverCancellations({ app, texts, server }: ScenarioContext): Promise<void> {
  const { cancelTrip } = texts.common;
  const { cancelledBy, hail } = texts.driver;
  const { actions, canStillComplete, discard, status } = texts.driver.trip;
  const driver = await createVerifiedDriver(server);
  const rider = await createRider(server, 'Venkatalakshmi Subramaniam');
  await setDriverOnline(driver);
  const trip = await startSearch(rider, LONG_ADDRESS);

  await app.openAppAs(driver, { driving: 'off' });
  await app.pressButton(hail.accept);
  await app.saveScreenshot('long-texts', status.accepted);
  await app.pressButton(cancelTrip.action);
  await app.saveScreenshot('cancel', cancelTrip.title);
  await app.pressButton(cancelTrip.dismiss);

  await rider.cancelTrip(trip.id);
  await app.saveScreenshot('rider-cancelled', cancelledBy.rider);
  await startSearch(rider);
  await app.saveScreenshot('next-hail', hail.view);

  await app.pressButton(hail.view);
  await app.pressButton(hail.accept);
  await app.pressButton(actions.arrive);
  await Promise.all([app.page.waitForResponse(/\/start$/), app.pressButton(actions.start)]);
  await server.runSql(
    "UPDATE trips SET status = 'cancelled', cancelled_by = 'system', timed_out = true WHERE status = 'in_progress'",
  );
  await server.clock.advanceTime(SECOND_MS);
  await app.saveScreenshot('system-cancelled', canStillComplete);
  await app.pressButton(discard.action);
  await app.saveScreenshot('discard', discard.message);
}
