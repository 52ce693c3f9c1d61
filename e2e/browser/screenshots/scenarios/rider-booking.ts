import { createRider } from '../fixtures.ts';
import type { ScenarioContext } from '../scenario.ts';

export async function captureRiderBooking({ app, texts, server }: ScenarioContext): Promise<void> {
  const { common, errors, rider } = texts;

  await app.openAppAs(await createRider(server), { location: 'blocked' });
  await app.saveScreenshot('location-off', rider.home.locationOff);
  await app.pressButton(rider.home.turnOn);
  await app.saveScreenshot('home', /Koramangala/);

  await app.pressButton(rider.home.whereTo);
  await app.saveScreenshot('address-search', rider.addressSearch.hint);
  await app.enterText(common.drop, 'zzqqxx');
  await app.saveScreenshot('results-empty', rider.addressSearch.noResults);
  await app.setOffline(true);
  await app.enterText(common.drop, 'Jayanagar');
  await app.saveScreenshot('results-offline', errors.network);
  await app.setOffline(false);
  await app.saveScreenshot('results', rider.addressSearch.credit);

  await app.enterText(common.drop, 'HSR Layout');
  await app.page
    .getByRole('button', { name: /^HSR Layout, / })
    .first()
    .click();
  await app.saveScreenshot('mode-picker', rider.modePicker.meter);
  await app.setOffline(true);
  await app.saveScreenshot('mode-picker-offline');
  await app.setOffline(false);
  await app.failRequests(/\/trips$/);
  await app.pressButton(rider.modePicker.search);
  await app.saveScreenshot('mode-picker-error', errors.api.INTERNAL_ERROR);

  await app.pressButton(rider.points.adjustLabel.pickup);
  await app.saveScreenshot('pin', rider.pin.hint);
  await app.pressButton(rider.pin.addNote);
  await app.enterText(rider.pin.note, 'Gate 2, next to the temple');
  await app.saveScreenshot('note');
  await app.pressButton(common.save);
  await app.pressButton(common.back);
  await app.saveScreenshot('discard-note', rider.discard.title);

  await app.openApp();
  await app.saveScreenshot('recent-destinations', 'HSR Layout');
}
