import { ApiClient } from '@tipahiya/api-client';
import {
  advanceMonotonicClock,
  createRider,
  getSignInCode,
  launchApp,
  setUpInMemoryServer,
  stopMonotonicClock,
  type TestApp,
} from '../support';

const PHONE = '+919876543210';

const server = setUpInMemoryServer();

beforeEach(() => stopMonotonicClock());

async function enterPhone(phone = '98765 43210') {
  const app = await launchApp(server);
  await app.press('Continue');
  await app.enterText('Mobile number', phone);
  return app;
}

async function openCodeScreen(phone?: string) {
  const app = await enterPhone(phone);
  await app.press('Get code');
  await app.screen.findByText('Enter the code');
  return app;
}

async function enterWrongCode(app: TestApp) {
  const code = await getSignInCode(server, PHONE);
  await app.enterText('Sign-in code', code === '000000' ? '111111' : '000000');
  await app.screen.findByRole('alert');
}

describe('phone screen', () => {
  it.each(['09876543210', '+91 98765-43210', '९८७६५४३२१०'])('sends the code for %s', async (input) => {
    const app = await openCodeScreen(input);

    expect(app.screen.getByText('We sent it by SMS to +91 98765 43210.')).toBeOnTheScreen();
  });

  it('explains a short number without sending a request', async () => {
    const app = await enterPhone('98765');

    await app.press('Get code');

    expect(app.screen.getByText('Enter the 10 digits of your mobile number.')).toBeOnTheScreen();
    expect(app.proxy.requestLines).toEqual([]);
  });

  it('keeps the number and disables the button while offline', async () => {
    const app = await enterPhone();

    app.device.network.setConnected(false);

    expect(await app.screen.findByText('No internet')).toBeOnTheScreen();
    expect(app.screen.getByLabelText('Mobile number')).toHaveDisplayValue('98765 43210');
    expect(app.screen.getByRole('button', { name: 'Get code' })).toBeDisabled();
  });

  it('enables the button by itself when the server is reachable again', async () => {
    const app = await enterPhone();
    app.proxy.setServerReachable(false);
    await app.press('Get code');
    await app.screen.findByText('No internet');

    app.proxy.setServerReachable(true);
    await app.press('Get code');

    expect(await app.screen.findByText('Enter the code')).toBeOnTheScreen();
  });

  it('goes on to the code screen when a code has just been sent', async () => {
    await new ApiClient(server.url).requestCode(PHONE);
    const app = await enterPhone();

    await app.press('Get code');

    expect(await app.screen.findByText('Enter the code')).toBeOnTheScreen();
  });
});

describe('code screen', () => {
  it('asks the system to fill in the code from the SMS', async () => {
    const app = await openCodeScreen();

    expect(app.screen.getByLabelText('Sign-in code')).toHaveProp('autoComplete', 'sms-otp');
  });

  it('submits a pasted code that contains a space', async () => {
    const app = await openCodeScreen();
    const code = await getSignInCode(server, PHONE);

    await app.enterText('Sign-in code', `${code.slice(0, 3)} ${code.slice(3)}`);

    expect(await app.screen.findByText('About you')).toBeOnTheScreen();
  });

  it('clears a wrong code and says so', async () => {
    const app = await openCodeScreen();

    await enterWrongCode(app);

    expect(app.screen.getByText('That code is wrong or has expired.')).toBeOnTheScreen();
    expect(app.screen.getByLabelText('Sign-in code')).toHaveDisplayValue('');
  });

  it('keeps the code for another attempt after a network error', async () => {
    const app = await openCodeScreen();
    app.proxy.failNextRequest(/verify/, 'drop_request');
    await app.enterText('Sign-in code', await getSignInCode(server, PHONE));
    await app.screen.findByText(/Could not connect/);

    await app.press('Sign in');

    expect(await app.screen.findByText('About you')).toBeOnTheScreen();
  });

  it('shows the lock-out and its remaining time after five wrong codes', async () => {
    const app = await openCodeScreen();

    for (let attemptCount = 0; attemptCount < 6; attemptCount += 1) await enterWrongCode(app);

    expect(app.screen.getByText('This number is locked after too many wrong codes.')).toBeOnTheScreen();
    expect(app.screen.getByText(/new code in 10:00/)).toBeOnTheScreen();
    expect(app.screen.getByLabelText('Sign-in code')).toBeDisabled();
  });

  it('offers a new code only after the countdown', async () => {
    const app = await openCodeScreen();
    expect(app.screen.queryByText('Send a new code')).not.toBeOnTheScreen();

    await server.advanceTime(30_000);
    advanceMonotonicClock(30_000);
    await app.press('Send a new code');

    expect(await app.screen.findByText('We sent a new code.')).toBeOnTheScreen();
  });

  it('takes a returning user straight to the home screen', async () => {
    const { user } = await createRider(server);
    await server.advanceTime(30_000);
    const app = await openCodeScreen(user.phone);

    await app.enterText('Sign-in code', await getSignInCode(server, user.phone));

    expect(await app.screen.findByRole('button', { name: 'Open menu' })).toBeOnTheScreen();
  });
});
