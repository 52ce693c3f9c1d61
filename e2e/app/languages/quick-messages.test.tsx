import { waitFor } from '@testing-library/react-native';
import { createAcceptedTrip, createOnlineDriver, createRider, setUpRealServer } from '../support';
import { launchAppInLanguage } from './launch-in-language';

const server = setUpRealServer();

async function launchEnglishRiderAndKannadaDriver() {
  const [rider, driver] = [await createRider(server), await createOnlineDriver(server)];
  await createAcceptedTrip(rider, driver);
  return {
    riderApp: await launchAppInLanguage(server, 'en', rider),
    driverApp: await launchAppInLanguage(server, 'kn', driver),
  };
}

it("shows a message and its reply in each reader's language", async () => {
  const { riderApp, driverApp } = await launchEnglishRiderAndKannadaDriver();

  await riderApp.press('Message');
  await riderApp.press('How long will you take?');
  expect(await driverApp.screen.findByText('ಪ್ರಯಾಣಿಕರು: ಎಷ್ಟು ಹೊತ್ತು ಆಗುತ್ತದೆ?')).toBeOnTheScreen();

  await driverApp.press('ಮೆಸೇಜ್');
  await driverApp.press('ಎರಡು ನಿಮಿಷದಲ್ಲಿ ತಲುಪುತ್ತೇನೆ');
  expect(await riderApp.screen.findByText('Driver: Reaching in two minutes')).toBeOnTheScreen();
});

it("speaks the English rider's message to the driver in Kannada", async () => {
  const { riderApp, driverApp } = await launchEnglishRiderAndKannadaDriver();

  await riderApp.press('Message');
  await riderApp.press("I'm at the gate");

  await waitFor(() =>
    expect(driverApp.device.speech.utterances).toEqual([
      { text: 'ಪ್ರಯಾಣಿಕರು: ಗೇಟ್ ಹತ್ತಿರ ಇದ್ದೇನೆ', languageTag: 'kn-IN' },
    ]),
  );
});
