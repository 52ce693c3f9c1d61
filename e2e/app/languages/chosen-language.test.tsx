import { waitFor } from '@testing-library/react-native';
import { SIGN_IN_CODE_TTL_MS } from '@tipahiya/shared';
import {
  createAcceptedTrip,
  createCompletedTrip,
  createOnlineDriver,
  createRider,
  createSearchingTrip,
  PICKUP,
  setUpInMemoryServer,
  type TestAccount,
} from '../support';
import { launchAppInLanguage } from './launch-in-language';

const server = setUpInMemoryServer();

/** Starts in English, so that a service which keeps its initial language fails the test. */
async function launchAndChooseLanguage(account: TestAccount, languageName: string) {
  const app = await launchAppInLanguage(server, 'en', account);
  await app.openDrawerItem('Profile');
  await app.press('English, Language');
  await app.press(languageName);
  return app;
}

it("shows the server's refusal of a sign-in code in Telugu", async () => {
  const app = await launchAppInLanguage(server, 'en');
  await app.press('తెలుగు');
  await app.press('ముందుకు');
  await app.enterText('మొబైల్ నంబర్', '9876543210');
  await app.press('OTP పంపండి');
  await app.screen.findByText('OTP ఎంటర్ చేయండి');
  await server.advanceTime(SIGN_IN_CODE_TTL_MS);

  await app.enterText('లాగిన్ OTP', '123456');

  expect(await app.screen.findByText('OTP తప్పు, లేదా దాని గడువు అయిపోయింది.')).toBeOnTheScreen();
});

it('notifies a rider of the acceptance in Tamil', async () => {
  const rider = await createRider(server);
  const app = await launchAndChooseLanguage(rider, 'தமிழ்');

  await createAcceptedTrip(rider, await createOnlineDriver(server));

  await waitFor(() =>
    expect(app.device.notifications.history).toMatchObject([
      { title: 'டிரைவர் ஏற்றுக்கொண்டார்', body: 'KA 01 AB 1234 வந்துகொண்டிருக்கிறது.' },
    ]),
  );
});

it('notifies a driver of a hail in Marathi', async () => {
  const app = await launchAndChooseLanguage(await createOnlineDriver(server), 'मराठी');

  await createSearchingTrip(await createRider(server));

  await waitFor(() =>
    expect(app.device.notifications.history).toMatchObject([
      { title: '1 नवीन बुकिंग', body: `${PICKUP.text}, 1 किमी अंतरावर` },
    ]),
  );
});

it("shows a completed trip's date in Hindi", async () => {
  const rider = await createRider(server);
  await createCompletedTrip(rider, await createOnlineDriver(server));
  const app = await launchAndChooseLanguage(rider, 'हिन्दी');
  await app.press('बंद करें');
  await app.press('वापस');

  await app.openDrawerItem('पिछली ट्रिप');

  expect(await app.screen.findByText(/^\d{1,2} \p{Script=Devanagari}+ \d{4}, /u)).toBeOnTheScreen();
});
