import { expect, it } from 'vitest';
import { getOutcome } from '../support/outcomes.ts';
import { useSharedServer } from '../support/test-server.ts';
import { createRider } from '../support/users.ts';

useSharedServer();

it('limits one user to 1,200 requests a minute, and not another at the same address', async () => {
  const [rider, otherRider] = [await createRider(), await createRider()];
  for (let batchCount = 0; batchCount < 60; batchCount += 1) {
    await Promise.allSettled(Array.from({ length: 20 }, () => rider.getSupportContact()));
  }

  expect(await getOutcome(rider.getSupportContact())).toBe('RATE_LIMITED');
  expect(await getOutcome(otherRider.getSupportContact())).toBe('OK');
});
