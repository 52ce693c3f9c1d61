import { launchApp, setUpInMemoryServer } from '../support';

const server = setUpInMemoryServer();

it('offers six languages, each in its own script', async () => {
  const app = await launchApp(server);

  const labels = app.screen.getAllByRole('radio').map((radio) => radio.props.accessibilityLabel);

  expect(labels).toEqual(['English', 'हिन्दी', 'ಕನ್ನಡ', 'मराठी', 'தமிழ்', 'తెలుగు']);
});

it('keeps the chosen language after a restart', async () => {
  const app = await launchApp(server);

  await app.press('ಕನ್ನಡ');
  await app.restart();

  expect(app.screen.getByRole('radio', { name: 'ಕನ್ನಡ' })).toBeChecked();
});
