import { randomUUID } from 'node:crypto';
import { MINUTE_MS, TRIP_PING_INTERVAL_MS } from '@tipahiya/shared';
import {
  acceptPendingHail,
  completeTrip,
  createCompletedTrip,
  createRider,
  createVerifiedDriver,
  startSearch,
} from '../fixtures.ts';
import type { ScenarioContext } from '../scenario.ts';

export async function captureRiderTrip({ app, texts, server }: ScenarioContext): Promise<void> {
  const { common } = texts;
  const { statuses } = texts.rider.trip;
  const rider = await createRider(server);
  const driver = await createVerifiedDriver(server);
  const earlierTrip = await createCompletedTrip(rider, driver);
  await rider.rateTrip({ tripId: earlierTrip.id, driverStars: 5, appStars: 5, comment: '' });
  await startSearch(rider);
  const trip = await acceptPendingHail(driver);

  await app.openAppAs(rider);
  await app.waitForText(statuses.accepted);
  await server.clock.advanceTime(TRIP_PING_INTERVAL_MS);
  await driver.sendPing({ lat: 12.9398, lng: 77.618 });
  await app.saveScreenshot('accepted');
  await app.pressButton(common.cancelTrip.action);
  await app.saveScreenshot('cancel', common.cancelTrip.title);
  await app.pressButton(common.cancelTrip.dismiss);

  await driver.sendTripMessage(trip.id, { id: randomUUID(), phrase: 'stuck_in_traffic' });
  await server.clock.advanceTime(MINUTE_MS);
  await app.pressButton(common.messages.action);
  await app.saveScreenshot('phrases', common.messages.hint);
  await app.pressButton(common.phrases.at_gate);
  await app.saveScreenshot('messages', common.messages.sent);
  await app.openApp();
  await app.waitForText(texts.rider.trip.positionAgeMinutes);
  await app.setOffline(true);
  await app.saveScreenshot('offline');
  await app.setOffline(false);

  await driver.sendPing({ lat: 12.9356, lng: 77.6238 });
  await driver.markArrived(trip.id);
  await driver.sendTripMessage(trip.id, { id: randomUUID(), phrase: 'waiting_outside' });
  await app.saveScreenshot('arrived', statuses.arrived);

  await driver.startTrip(trip.id);
  await server.clock.advanceTime(MINUTE_MS);
  await driver.sendPing({ lat: 12.929, lng: 77.63 });
  await app.saveScreenshot('in-progress', statuses.in_progress);
  await app.pressButton(common.emergency.action);
  await app.saveScreenshot('emergency', common.emergency.instruction);
  await app.pressButton(common.close);

  await completeTrip(driver, trip);
  await app.saveScreenshot('payment-summary', texts.rider.summary.payCash);
  await app.pressButton(texts.rider.rate.action);
  await app.saveScreenshot('rate', texts.rider.rate.questions.driver);
}
