import { createCompletedTrip, createOnlineDriver, createRider, launchApp, setUpRealServer } from '../support';

const server = setUpRealServer();

async function createDriverWithTrip() {
  const driver = await createOnlineDriver(server);
  await createCompletedTrip(await createRider(server), driver);
  return driver;
}

it("shows today's fares, seven bars and the trip", async () => {
  const app = await launchApp(server, await createDriverWithTrip());

  await app.press('Today ₹120, Trips 1, Tipahiya tips ₹16');

  expect(await app.screen.findByText('1 trip · ₹16 tips collected')).toBeOnTheScreen();
  expect(app.screen.getAllByRole('img', { name: /^\w{3} ₹\d+$/ })).toHaveLength(7);
  expect(await app.screen.findByText('Fare ₹120 + tip ₹16')).toBeOnTheScreen();
});

it('shows the balance after a settlement, with the payment instructions and the past payment', async () => {
  const driver = await createDriverWithTrip();
  const app = await launchApp(server, driver);
  await server.runSql("INSERT INTO settlements (driver_id, amount, reference) VALUES ($1, 10, 'UPI-4471')", [
    driver.user.id,
  ]);

  await app.openDrawerItem('Earnings');

  expect(await app.screen.findByText('₹6')).toBeOnTheScreen();
  expect(app.screen.getByText('Pay by UPI to tipahiya@example')).toBeOnTheScreen();
  await app.press('Past payments');
  expect(await app.screen.findByText('UPI-4471')).toBeOnTheScreen();
});

it('shows the last known earnings on a cold start with no network', async () => {
  const app = await launchApp(server, await createDriverWithTrip());
  await app.screen.findByLabelText('Today ₹120, Trips 1, Tipahiya tips ₹16');
  app.device.network.setConnected(false);

  await app.restart();
  await app.openDrawerItem('Earnings');

  expect(await app.screen.findByText('1 trip · ₹16 tips collected')).toBeOnTheScreen();
});
