import { SECOND_MS } from '@tipahiya/shared';
import { expect, it } from 'vitest';
import { recordEvents } from '../support/sockets.ts';
import { server, useSharedServer } from '../support/test-server.ts';
import { createAcceptedTrip, createCompletedTrip } from '../support/trips.ts';
import { runCommand } from './run-command.ts';

useSharedServer();

it('lists active trips and no others', async () => {
  const [active, completed] = [await createAcceptedTrip(), await createCompletedTrip()];

  const { stdout } = await runCommand('list-active-trips');

  expect(stdout).toContain(active.trip.id);
  expect(stdout).not.toContain(completed.trip.id);
});

it("cancels a trip, and tells the rider's open app", async () => {
  const { rider, trip } = await createAcceptedTrip();
  const { events } = await recordEvents(rider);

  await runCommand('cancel-trip', trip.id);
  await server.clock.advanceTime(SECOND_MS);

  await expect.poll(() => events.trip_update).toMatchObject([{ status: 'cancelled', cancelledBy: 'system' }]);
});

it('refuses to cancel a completed trip', async () => {
  const { trip } = await createCompletedTrip();

  const result = await runCommand('cancel-trip', trip.id);

  expect(result).toMatchObject({ exitCode: 1, stderr: `error: no active trip has id ${trip.id}\n` });
});
