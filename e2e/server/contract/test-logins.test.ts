import { TEST_LOGINS } from '@tipahiya/dev-server/test-logins';
import { MAX_SIGN_IN_CODES_PER_HOUR } from '@tipahiya/shared';
import { describe, expect, it } from 'vitest';
import { getOutcome } from '../support/outcomes.ts';
import { createAnonymousClient, createPhone } from '../support/users.ts';
import { DEVELOPMENT_SERVERS, signInWithFixedCode, useDevelopmentServer } from './development-servers.ts';

describe.each(DEVELOPMENT_SERVERS)('test logins on the $name', (serverKind) => {
  const { startTools } = useDevelopmentServer(serverKind);

  it('signs in more often than the resend limits allow', async () => {
    for (let count = 0; count <= MAX_SIGN_IN_CODES_PER_HOUR; count += 1) {
      expect(await getOutcome(signInWithFixedCode(TEST_LOGINS.rider.phone))).toBe('OK');
    }
  });

  it('accepts the number in another typed form', async () => {
    const rider = await signInWithFixedCode('+91 90000-00001');

    expect(await rider.getUser()).toMatchObject({ role: 'rider', name: 'Test Rider' });
  });

  it('has a verified test driver with a photo', async () => {
    const driver = await signInWithFixedCode(TEST_LOGINS.driver.phone);

    expect(await driver.getDriverProfile()).toMatchObject({
      verification: 'verified',
      photoUrl: expect.any(String),
    });
  });

  it('refuses the fixed code for any other number', async () => {
    expect(await getOutcome(signInWithFixedCode(createPhone()))).toBe('INVALID_CODE');
  });

  it('refuses a wrong code for a test number', async () => {
    const request = createAnonymousClient().verifyCode(TEST_LOGINS.rider.phone, '654321');

    expect(await getOutcome(request)).toBe('INVALID_CODE');
  });

  it("keeps the test driver's session across a restart", async () => {
    const driver = await signInWithFixedCode(TEST_LOGINS.driver.phone);

    await startTools();

    expect(await getOutcome(driver.getUser())).toBe('OK');
  });
});
