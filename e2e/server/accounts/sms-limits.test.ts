import { HOUR_MS } from '@tipahiya/shared';
import { describe, expect, it, vi } from 'vitest';
import { overlapRequests } from '../support/locks.ts';
import { countOutcomes, getOutcome } from '../support/outcomes.ts';
import { server, useServerPerTest } from '../support/test-server.ts';
import { createAnonymousClient, createPhone, requestCode } from '../support/users.ts';

async function requestCodeThroughProxy(forwardedFor) {
  const response = await fetch(`${server.url}/auth/request-code`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', 'X-Forwarded-For': forwardedFor },
    body: JSON.stringify({ phone: createPhone() }),
  });
  return response.status;
}

function failNextSms() {
  vi.spyOn(server.smsSender, 'send').mockRejectedValueOnce(new Error('gateway failure'));
}

describe('the limit per IP address', () => {
  useServerPerTest({ settings: { SMS_LIMIT_PER_IP_PER_HOUR: '1' } });

  it('counts each client behind the proxy separately', async () => {
    await requestCodeThroughProxy('203.0.113.1');

    expect(await requestCodeThroughProxy('203.0.113.1')).toBe(429);
    expect(await requestCodeThroughProxy('203.0.113.2')).toBe(200);
  });

  it('holds under parallel requests', async () => {
    const sendRequest = () => requestCodeThroughProxy('203.0.113.1');

    const statuses = await overlapRequests(
      'LOCK TABLE sign_in_code_requests IN SHARE MODE',
      sendRequest,
      sendRequest,
    );

    expect(statuses).toEqual([200, 429]);
  });

  it('ignores an address that the client put before the one that the proxy added', async () => {
    await requestCodeThroughProxy('203.0.113.1');

    expect(await requestCodeThroughProxy('198.51.100.7, 203.0.113.1')).toBe(429);
  });
});

describe('a daily limit of two sign-in codes', () => {
  useServerPerTest({
    settings: { SMS_SIGN_IN_LIMIT_PER_DAY: '2' },
    startTime: new Date('2027-01-08T23:30+05:30'),
  });

  function requestCodes(requestCount) {
    return countOutcomes(Array.from({ length: requestCount }, () => requestCode(createPhone())));
  }

  it('holds under parallel requests', async () => {
    expect(await requestCodes(6)).toEqual({ OK: 2, SMS_UNAVAILABLE: 4 });
  });

  it('resets at midnight in India', async () => {
    await requestCodes(2);
    await server.clock.advanceTime(HOUR_MS);

    expect(await requestCodes(2)).toEqual({ OK: 2 });
  });

  it('does not count a message that the gateway refused', async () => {
    failNextSms();
    await requestCodes(1);

    expect(await requestCodes(2)).toEqual({ OK: 2 });
  });
});

describe('a gateway failure', () => {
  useServerPerTest();

  it('lets the user request another code at once', async () => {
    const phone = createPhone();
    failNextSms();

    expect(await getOutcome(requestCode(phone))).toBe('SMS_UNAVAILABLE');
    expect(await getOutcome(requestCode(phone))).toBe('OK');
  });

  it('leaves the previous code valid', async () => {
    const phone = createPhone();
    const code = await requestCode(phone);
    await server.clock.advanceTime(30_000);
    failNextSms();
    await getOutcome(requestCode(phone));

    expect(await getOutcome(createAnonymousClient().verifyCode(phone, code))).toBe('OK');
  });
});
