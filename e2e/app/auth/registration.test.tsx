import { launchApp, setUpInMemoryServer, signIn, type TestApp } from '../support';

const PHONE = '+919876543210';

const server = setUpInMemoryServer();

async function openRoleScreen() {
  const app = await launchApp(server);
  await app.press('Continue');
  await signIn(server, app, PHONE);
  return app;
}

async function submitRole(app: TestApp, roleTitle: string) {
  await app.press(roleTitle);
  await app.enterText('Your name', '  आशा   राव ');
  await app.press('Continue');
}

async function waitForSignedInUser(app: TestApp) {
  await app.screen.findAllByRole('menuitem', { includeHiddenElements: true });
  return app.services.sessionManager.getRoleSession()?.services.initialUser;
}

it.each([
  ['I need rides', 'rider'],
  ['I am a driver', 'driver'],
])('registers "%s" as a %s', async (roleTitle, role) => {
  const app = await openRoleScreen();

  await submitRole(app, roleTitle);

  expect(await waitForSignedInUser(app)).toMatchObject({ role, name: 'आशा राव', phone: PHONE });
});

it('asks for both the role and the name', async () => {
  const app = await openRoleScreen();

  await app.press('Continue');

  expect(app.screen.getByText('Choose one of these.')).toBeOnTheScreen();
  expect(app.screen.getByText('Enter your name.')).toBeOnTheScreen();
});

it('returns to the role screen after a restart', async () => {
  const app = await openRoleScreen();

  await app.restart();

  expect(app.screen.getByText('About you')).toBeOnTheScreen();
});

it('continues with the stored role when the reply to the first choice was lost', async () => {
  const app = await openRoleScreen();
  app.proxy.failNextRequest(/auth\/role/, 'drop_reply');
  await submitRole(app, 'I need rides');
  await app.screen.findByText(/Could not connect/);

  await submitRole(app, 'I am a driver');

  expect(await waitForSignedInUser(app)).toMatchObject({ role: 'rider' });
});

it('lets a user go back to use another number', async () => {
  const app = await openRoleScreen();

  await app.press('Back');
  await app.press('Yes, sign out');

  expect(await app.screen.findByText('Choose your language')).toBeOnTheScreen();
});
