import { ApiClient, connectSocket } from '@tipahiya/api-client';
import { DAY_MS } from '@tipahiya/shared';
import { describe, expect, it } from 'vitest';
import { createIsolatedPoint } from '../support/geography.ts';
import { getOutcome } from '../support/outcomes.ts';
import { recordEvents } from '../support/sockets.ts';
import { server, useSharedServer } from '../support/test-server.ts';
import { createOnlineDriver, createPendingDriver, createRider, signIn } from '../support/users.ts';

useSharedServer();

async function signInOnAnotherPhone(user) {
  await server.clock.advanceTime(30_000);
  return signIn(user.phone);
}

describe('roles', () => {
  it('refuses a second, different role', async () => {
    const rider = await createRider();

    expect(await getOutcome(rider.setRole('driver', 'Test Driver'))).toBe('ROLE_ALREADY_SET');
  });

  it('keeps the name when a driver repeats the role request', async () => {
    const driver = await createPendingDriver({ name: 'First Name' });

    expect(await driver.setRole('driver', 'Second Name')).toMatchObject({ name: 'First Name' });
  });

  it("refuses a change of a driver's name outside the driver profile", async () => {
    const driver = await createPendingDriver();

    expect(await getOutcome(driver.renameUser('Second Name'))).toBe('WRONG_ROLE');
  });
});

describe('session lifetime', () => {
  it('ends after 90 days without use', async () => {
    const rider = await createRider();
    await server.clock.advanceTime(90 * DAY_MS);

    expect(await getOutcome(rider.getUser())).toBe('UNAUTHENTICATED');
  });

  it('is extended by use', async () => {
    const rider = await createRider();
    await server.clock.advanceTime(60 * DAY_MS);
    await rider.getUser();
    await server.clock.advanceTime(60 * DAY_MS);

    expect(await getOutcome(rider.getUser())).toBe('OK');
  });

  it('continues when a rider signs in on another phone', async () => {
    const rider = await createRider();
    await signInOnAnotherPhone(rider);

    expect(await getOutcome(rider.getUser())).toBe('OK');
  });

  it('ends when a driver signs in on another phone', async () => {
    const driver = await createPendingDriver();
    await signInOnAnotherPhone(driver);

    expect(await getOutcome(driver.getUser())).toBe('UNAUTHENTICATED');
  });
});

describe('sign-out', () => {
  it('revokes the token', async () => {
    const rider = await createRider();
    await rider.signOut();

    expect(await getOutcome(rider.getUser())).toBe('UNAUTHENTICATED');
  });

  it("closes the session's socket and no other", async () => {
    const rider = await createRider();
    const { socket } = await recordEvents(rider);
    const { socket: otherSocket } = await recordEvents(await signInOnAnotherPhone(rider));

    await rider.signOut();

    await expect.poll(() => socket.connected).toBe(false);
    expect(otherSocket.connected).toBe(true);
  });

  it('sets a driver offline', async () => {
    const driver = await createOnlineDriver(createIsolatedPoint());
    await driver.signOut();

    const nextSession = await signInOnAnotherPhone(driver);

    expect(await nextSession.getDriverProfile()).toMatchObject({ online: false });
  });
});

describe('sockets', () => {
  it('refuses a handshake with an unknown token', async () => {
    const connection = connectSocket(new ApiClient(server.url, 'unknown'));

    await expect(connection).rejects.toMatchObject({ data: { code: 'UNAUTHENTICATED' } });
  });

  it('closes within 30 s of a revocation in the database', async () => {
    const rider = await createRider();
    const { socket } = await recordEvents(rider);
    await server.runSql('DELETE FROM sessions WHERE user_id = $1', [rider.id]);

    await server.clock.advanceTime(30_000);

    await expect.poll(() => socket.connected).toBe(false);
  });
});
