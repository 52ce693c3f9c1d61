import { createAccount, DRIVER_DOCUMENTS } from '../fixtures.ts';
import type { ScenarioContext } from '../scenario.ts';

export async function captureDriverProfile({ app, texts, server }: ScenarioContext): Promise<void> {
  const { common } = texts;
  const { profile, verification } = texts.driver;
  const driver = await createAccount(server, 'driver', 'Ramesh Kumar');

  await app.openAppAs(driver);
  await app.saveScreenshot('incomplete', verification.incomplete.title);
  await app.pressButton(verification.addDetails);
  await app.saveScreenshot('empty', profile.photoHint);
  await app.pressButton(profile.submit);
  await app.saveScreenshot('error', profile.hasErrors);

  await app.enterText(profile.vehicleNo, DRIVER_DOCUMENTS.vehicleNo);
  await app.enterText(profile.licenceNo, DRIVER_DOCUMENTS.licenceNo);
  await app.enterText(profile.badgeNo, DRIVER_DOCUMENTS.badgeNo);
  await app.pressButton(profile.photoSources.camera);
  await app.scrollToText(profile.photoHint);
  await app.saveScreenshot('filled');
  await app.pressButton(profile.submit);
  await app.waitForText(texts.driver.online.off.title);
  await app.saveScreenshot('pending', verification.pending.message);

  await server.setVerification(driver.user.id, 'rejected', 'The licence number does not match the name.');
  await app.openApp();
  await app.saveScreenshot('rejected', verification.rejected.title);

  await server.setVerification(driver.user.id, 'verified');
  await app.openApp();
  await app.pressButton(common.openMenu);
  await app.saveScreenshot('drawer');
  await app.getControl('menuitem', profile.title).click();
  await app.saveScreenshot('verified', verification.verified.message);
  await app.selectOption(common.modes.taxi);
  await app.pressButton(profile.submit);
  await app.saveScreenshot('confirm-change', profile.confirm.title);
  await app.pressButton(common.cancel);
  await app.pressButton(common.back);

  await app.openDrawerItem(texts.account.profile.title);
  await app.saveScreenshot('account', texts.driver.speech.title);
}
