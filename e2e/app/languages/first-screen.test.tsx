import { launchApp, setUpInMemoryServer } from '../support';
import { launchAppInLanguage } from './launch-in-language';

const server = setUpInMemoryServer();

it.each([
  ['hi', 'अपनी भाषा चुनें'],
  ['kn', 'ನಿಮ್ಮ ಭಾಷೆ ಆರಿಸಿ'],
  ['mr', 'तुमची भाषा निवडा'],
  ['ta', 'மொழியைத் தேர்வு செய்யுங்கள்'],
  ['te', 'మీ భాష ఎంచుకోండి'],
] as const)("starts in the phone's language %s", async (language, expectedText) => {
  const app = await launchAppInLanguage(server, language);

  expect(app.screen.getByText(expectedText)).toBeOnTheScreen();
});

it("starts in English when the phone's language has no translation", async () => {
  const app = await launchApp(server, undefined, (device) =>
    device.getDeviceLanguageCodes.mockReturnValue(['bn']),
  );

  expect(app.screen.getByText('Choose your language')).toBeOnTheScreen();
});

it("shows the next screen in the chosen language, not the phone's", async () => {
  const app = await launchAppInLanguage(server, 'hi');

  await app.press('मराठी');
  await app.press('पुढे');

  expect(await app.screen.findByText('तुमचा मोबाइल नंबर')).toBeOnTheScreen();
});
