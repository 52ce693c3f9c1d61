import { randomUUID } from 'node:crypto';
import { createRider, createVerifiedDriver, setDriverOnline, startSearch } from '../fixtures.ts';
import type { ScenarioContext } from '../scenario.ts';

export async function captureDriverTrip({ app, texts, server }: ScenarioContext): Promise<void> {
  const { common, errors } = texts;
  const { fare, hail } = texts.driver;
  const { actions, reached, status, unsent } = texts.driver.trip;
  const driver = await createVerifiedDriver(server);
  const rider = await createRider(server);
  await setDriverOnline(driver);
  const trip = await startSearch(rider);

  await app.openAppAs(driver);
  await app.pressButton(hail.accept);
  await app.waitForText(status.accepted);
  // The remaining distance is in metres once the vehicle has moved.
  await app.saveScreenshot('accepted', /\b[5-9]\d0 /);
  await rider.sendTripMessage(trip.id, { id: randomUUID(), phrase: 'at_gate' });
  await app.saveScreenshot('message', common.messages.from.rider);
  await app.pressButton(common.messages.action);
  await app.saveScreenshot('phrases', common.messages.hint);
  await app.pressButton(common.close);

  await app.waitForText(reached);
  await app.pressButton(actions.arrive);
  await app.saveScreenshot('arrived', status.arrived);
  await app.pressButton(actions.start);
  // A tip of ₹3 is a third of the way.
  await app.saveScreenshot('in-progress', /^₹[3-9]$/);
  await app.setOffline(true);
  await app.saveScreenshot('in-progress-offline');

  await app.waitForText(reached);
  await app.pressButton(actions.complete);
  await app.enterText(fare.label, '7');
  await app.pressButton(common.continue);
  await app.saveScreenshot('fare-error', errors.input.fare.below_minimum);
  await app.enterText(fare.label, '75');
  await app.saveScreenshot('fare');
  await app.pressButton(common.continue);
  await app.saveScreenshot('fare-confirmation', fare.confirmTitle);
  await app.pressButton(fare.confirm);
  await app.saveScreenshot('collect-offline', unsent);
  await app.setOffline(false);
  await app.saveScreenshot('collect', texts.driver.collect);
}
