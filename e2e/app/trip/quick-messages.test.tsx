import { randomUUID } from 'node:crypto';
import {
  createAcceptedTrip,
  createOnlineDriver,
  createRider,
  launchApp,
  setUpInMemoryServer,
} from '../support';

const server = setUpInMemoryServer();

async function launchRiderAwaitingPickup() {
  const [rider, driver] = [await createRider(server), await createOnlineDriver(server)];
  const trip = await createAcceptedTrip(rider, driver);
  return { driver, trip, riderApp: await launchApp(server, rider) };
}

it("shows the rider's phrase on the driver's phone", async () => {
  const { riderApp, driver } = await launchRiderAwaitingPickup();
  const driverApp = await launchApp(server, driver);

  await riderApp.press('Message');
  await riderApp.press("I'm at the gate");

  expect(await driverApp.screen.findByText("Rider: I'm at the gate")).toBeOnTheScreen();
  expect(await riderApp.screen.findByText("You sent: I'm at the gate")).toBeOnTheScreen();
});

it('shows the latest of the messages that were sent while the phone was offline', async () => {
  const { riderApp, driver, trip } = await launchRiderAwaitingPickup();
  riderApp.device.network.setConnected(false);
  await driver.sendTripMessage(trip.id, { id: randomUUID(), phrase: 'on_my_way' });
  await driver.sendTripMessage(trip.id, { id: randomUUID(), phrase: 'stuck_in_traffic' });

  riderApp.device.network.setConnected(true);

  expect(await riderApp.screen.findByText(/^Driver: /)).toHaveTextContent('Driver: Stuck in traffic');
});

it('sends one message when a request is retried after a lost reply', async () => {
  const { riderApp, driver, trip } = await launchRiderAwaitingPickup();
  riderApp.proxy.failNextRequest(/messages/, 'drop_reply');

  await riderApp.press('Message');
  await riderApp.press("I'm at the gate");
  await riderApp.press('Retry');
  await riderApp.waitUntilTextIsAbsent('Send a message');

  expect((await driver.getTrip(trip.id)).messages).toHaveLength(1);
});

it('offers no messages after pickup', async () => {
  const { riderApp, driver, trip } = await launchRiderAwaitingPickup();
  await riderApp.screen.findByText('Message');

  await driver.markArrived(trip.id);
  await driver.startTrip(trip.id);

  await riderApp.waitUntilTextIsAbsent('Message');
});
