import { createRider } from '../fixtures.ts';
import type { ScenarioContext } from '../scenario.ts';

export async function captureAccount({ app, texts, server }: ScenarioContext): Promise<void> {
  const { account, common, errors } = texts;
  const rider = await createRider(server, 'Asha Rao');

  await app.openAppAs(rider);
  await app.pressButton(common.openMenu);
  await app.saveScreenshot('drawer');
  await app.getControl('menuitem', account.profile.title).click();
  await app.saveScreenshot('profile', account.profile.platformNotice);

  await app.pressButton(`Asha Rao, ${account.profile.name}`);
  await app.saveScreenshot('name', account.profile.editName);
  await app.pressButton(common.cancel);
  await app.pressButton(`{{languageName}}, ${account.profile.language}`);
  await app.saveScreenshot('language');
  await app.pressButton(common.close);
  await app.pressButton(account.signOut.action);
  await app.saveScreenshot('sign-out', account.signOut.message);
  await app.pressButton(common.cancel);
  await app.pressButton(account.deleteAccount.action);
  await app.saveScreenshot('delete', account.deleteAccount.title);
  await app.pressButton(common.cancel);
  await app.pressButton(common.back);

  await app.openDrawerItem(account.help.title);
  await app.saveScreenshot('help', account.help.callSupport);

  await rider.signOut();
  await app.openApp();
  await app.saveScreenshot('session-revoked', errors.api.UNAUTHENTICATED);
}
