import { createRider, HOME, LONG_ADDRESS, OFFICE } from '../fixtures.ts';
import type { ScenarioContext } from '../scenario.ts';

export async function captureRiderFavourites({ app, texts, server }: ScenarioContext): Promise<void> {
  const { common, errors } = texts;
  const { favourites } = texts.rider;
  const rider = await createRider(server);

  await app.failRequests(/\/favourites\//);
  await app.openAppAs(rider);
  await app.openDrawerItem(favourites.title);
  await app.saveScreenshot('error', errors.api.INTERNAL_ERROR);
  await app.restoreRequests();
  await app.pressButton(common.retry);
  await app.saveScreenshot('empty', favourites.empty);

  await rider.createFavouriteRoute({ label: 'Office', pickup: HOME, drop: OFFICE });
  await rider.createFavouriteAddress({ label: 'Hospital', ...LONG_ADDRESS });
  await app.openApp();
  await app.saveScreenshot('home', 'Hospital');
  await app.pressButton(texts.rider.home.whereTo);
  await app.saveScreenshot('address-shortcuts', LONG_ADDRESS.text);
  await app.pressButton(common.back);

  await app.pressButton('Office');
  await app.pressButton(favourites.add);
  await app.enterText(favourites.label, 'Office');
  await app.saveScreenshot('save');
  await app.pressButton(common.save);
  await app.saveScreenshot('save-error', errors.api.FAVOURITE_LABEL_IN_USE);
  await app.selectOption(favourites.subjects.pickup);
  await app.enterText(favourites.label, 'Home');
  await app.pressButton(common.save);
  await app.saveScreenshot('saved', favourites.saved);
  await app.pressButton(common.back);

  await app.openDrawerItem(favourites.title);
  await app.saveScreenshot('list', favourites.lists.routes);
  await app.pressButton(favourites.rename);
  await app.saveScreenshot('rename');
  await app.pressButton(common.cancel);
  await app.pressButton(favourites.delete);
  await app.saveScreenshot('delete', favourites.deleteTitle);
  await app.pressButton(common.cancel);
  await app.setOffline(true);
  await app.saveScreenshot('offline');
}
