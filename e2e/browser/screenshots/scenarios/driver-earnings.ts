import type { TestServer } from '@tipahiya/dev-server';
import { createCompletedTrip, createRider, createVerifiedDriver, type Account } from '../fixtures.ts';
import type { ScenarioContext } from '../scenario.ts';

/** The index is the number of days before today. */
const FARES_BY_DAY = [[240, 180, 220], [520, 460], [610, 510], [740, 735], [], [380, 480], [650, 590]];

async function createWeekOfTrips(server: TestServer, driver: Account): Promise<void> {
  for (const [dayOffset, fares] of FARES_BY_DAY.entries()) {
    const rider = await createRider(server);
    for (const fare of fares) {
      const trip = await createCompletedTrip(rider, driver, { fare: String(fare) });
      await server.runSql(
        'UPDATE trips SET completed_at = completed_at - make_interval(days => $1) WHERE id = $2',
        [dayOffset, trip.id],
      );
    }
  }
  await server.runSql(
    "INSERT INTO settlements (driver_id, amount, reference) VALUES ($1, 60, 'UPI-447190023')",
    [driver.user.id],
  );
}

export async function captureDriverEarnings({ app, texts, server }: ScenarioContext): Promise<void> {
  const { common, errors } = texts;
  const { earnings } = texts.driver;
  const driver = await createVerifiedDriver(server);

  await app.failRequests(/\/earnings$|\/trips\?/);
  await app.openAppAs(driver);
  await app.openDrawerItem(earnings.title);
  await app.saveScreenshot('error', errors.api.INTERNAL_ERROR);
  await app.restoreRequests();
  await app.openApp();
  await app.openDrawerItem(earnings.title);
  await app.saveScreenshot('empty', earnings.balanceSettled);

  await app.closeApp();
  await createWeekOfTrips(server, driver);
  await app.openApp();
  await app.openDrawerItem(earnings.title);
  await app.saveScreenshot('week', earnings.settlements);
  await app.setOffline(true);
  await app.saveScreenshot('offline');
  await app.setOffline(false);
  await app.pressButton(earnings.settlements);
  await app.saveScreenshot('payments', 'UPI-447190023');
  await app.pressButton(common.close);
  await app.getText(earnings.balanceOwed).evaluate((element) => element.scrollIntoView());
  await app.saveScreenshot('trips');

  // A response without the expected properties makes the screen throw, which the error boundary catches.
  await app.page.route(/\/earnings$/, (route) => route.fulfill({ json: {} }));
  await app.openApp();
  await app.saveScreenshot('error-boundary', errors.crash.message);
}
