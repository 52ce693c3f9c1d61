import { MINUTE_MS } from '@tipahiya/shared';
import { describe, expect, it } from 'vitest';
import { countOutcomes, getOutcome } from '../support/outcomes.ts';
import { server, useSharedServer } from '../support/test-server.ts';
import { createAnonymousClient, createPhone, requestCode } from '../support/users.ts';

useSharedServer();

function verifyCode(phone, code) {
  return createAnonymousClient().verifyCode(phone, code);
}

function sendWrongCodes(phone, attemptCount) {
  const wrongCode = server.smsSender.findLatestCode(phone) === '000000' ? '111111' : '000000';
  return countOutcomes(Array.from({ length: attemptCount }, () => verifyCode(phone, wrongCode)));
}

describe('verifying a code', () => {
  it('creates a user with no role', async () => {
    const phone = createPhone();

    const { user } = await verifyCode(phone, await requestCode(phone));

    expect(user).toMatchObject({ phone, role: null });
  });

  it('treats two spellings of a number as one number', async () => {
    await createAnonymousClient().requestCode('099000-11122');

    const { user } = await verifyCode('+91 99000 11122', server.smsSender.findLatestCode('+919900011122'));

    expect(user.phone).toBe('+919900011122');
  });

  it('refuses a code that was already used', async () => {
    const phone = createPhone();
    const code = await requestCode(phone);
    await verifyCode(phone, code);

    expect(await getOutcome(verifyCode(phone, code))).toBe('INVALID_CODE');
  });

  it.each([
    [5 * MINUTE_MS - 1, 'OK'],
    [5 * MINUTE_MS, 'INVALID_CODE'],
  ])('answers a code that is %d ms old with %s', async (ageMs, expectedOutcome) => {
    const phone = createPhone();
    const code = await requestCode(phone);
    await server.clock.advanceTime(ageMs);

    expect(await getOutcome(verifyCode(phone, code))).toBe(expectedOutcome);
  });

  it('refuses a code that a newer one has replaced', async () => {
    const phone = createPhone();
    const firstCode = await requestCode(phone);
    await server.clock.advanceTime(30_000);
    await requestCode(phone);

    expect(await getOutcome(verifyCode(phone, firstCode))).toBe('INVALID_CODE');
  });
});

describe('the lock after five wrong codes', () => {
  it('allows exactly five of 20 parallel attempts', async () => {
    const phone = createPhone();
    await requestCode(phone);

    expect(await sendWrongCodes(phone, 20)).toEqual({ INVALID_CODE: 5, PHONE_LOCKED: 15 });
  });

  it('refuses the right code for 10 minutes', async () => {
    const phone = createPhone();
    const code = await requestCode(phone);
    await sendWrongCodes(phone, 5);

    await expect(verifyCode(phone, code)).rejects.toMatchObject({
      code: 'PHONE_LOCKED',
      retryAfterSeconds: 600,
    });
  });

  it('ends after 10 minutes', async () => {
    const phone = createPhone();
    await requestCode(phone);
    await sendWrongCodes(phone, 5);
    await server.clock.advanceTime(10 * MINUTE_MS);

    expect(await getOutcome(verifyCode(phone, await requestCode(phone)))).toBe('OK');
  });

  it('counts failures across a new code', async () => {
    const phone = createPhone();
    await requestCode(phone);
    await sendWrongCodes(phone, 4);
    await server.clock.advanceTime(30_000);
    await requestCode(phone);

    expect(await sendWrongCodes(phone, 2)).toEqual({ INVALID_CODE: 1, PHONE_LOCKED: 1 });
  });
});

describe('requesting a code', () => {
  it('sends one SMS for parallel requests', async () => {
    const phone = createPhone();

    const counts = await countOutcomes(Array.from({ length: 5 }, () => requestCode(phone)));

    expect(counts).toEqual({ OK: 1, RATE_LIMITED: 4 });
  });

  it('refuses a second request within 30 s, with the time to wait', async () => {
    const phone = createPhone();
    await requestCode(phone);
    await server.clock.advanceTime(10_000);

    await expect(requestCode(phone)).rejects.toMatchObject({ code: 'RATE_LIMITED', retryAfterSeconds: 20 });
  });

  it('refuses a sixth request within an hour, with the time to wait', async () => {
    const phone = createPhone();
    for (let requestCount = 0; requestCount < 5; requestCount += 1) {
      await requestCode(phone);
      await server.clock.advanceTime(MINUTE_MS);
    }

    await expect(requestCode(phone)).rejects.toMatchObject({
      code: 'RATE_LIMITED',
      retryAfterSeconds: 55 * 60,
    });
  });

  it('stores a hash instead of the code', async () => {
    const phone = createPhone();
    const code = await requestCode(phone);

    const [row] = await server.runSql('SELECT code_hash FROM sign_in_codes WHERE phone = $1', [phone]);

    expect(row.code_hash).not.toContain(code);
  });
});
