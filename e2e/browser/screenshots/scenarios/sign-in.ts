import type { ScenarioContext } from '../scenario.ts';

export async function captureSignIn({ app, texts, server }: ScenarioContext): Promise<void> {
  const { auth, common, errors } = texts;
  const phone = '9000000099';

  await app.openApp();
  await app.saveScreenshot('welcome', auth.welcome.chooseLanguage);

  await app.pressButton(common.continue);
  await app.saveScreenshot('phone', auth.phone.title);
  await app.enterText(auth.phone.label, '90000');
  await app.pressButton(auth.phone.submit);
  await app.saveScreenshot('phone-error', errors.input.phone.wrong_length);
  await app.enterText(auth.phone.label, phone);
  await app.setOffline(true);
  await app.saveScreenshot('phone-offline');
  await app.setOffline(false);

  await app.pressButton(auth.phone.submit);
  await app.saveScreenshot('code', auth.code.title);
  const code = server.smsSender.findLatestCode(`+91${phone}`) ?? '';
  await app.enterText(auth.code.label, code === '000000' ? '111111' : '000000');
  await app.saveScreenshot('code-error', errors.api.INVALID_CODE);

  await app.enterText(auth.code.label, code);
  await app.saveScreenshot('role', auth.role.title);
  await app.pressButton(common.continue);
  await app.saveScreenshot('role-error', auth.role.required);
}
