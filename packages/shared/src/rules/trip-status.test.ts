import { expect, it } from 'vitest';
import { TRIP_STATUSES } from '../schemas/trip.ts';
import { canTransition } from './trip-status.ts';

it.each([
  ['rider', ['searching', 'accepted', 'arrived']],
  ['driver', ['accepted', 'arrived']],
  ['system', ['searching', 'accepted', 'arrived', 'in_progress']],
])('lets the %s cancel in %j', (actor, expectedStatuses) => {
  expect(TRIP_STATUSES.filter((status) => canTransition(status, 'cancelled', actor))).toEqual(
    expectedStatuses,
  );
});

it.each([
  ['accepted', 'searching'],
  ['arrived', 'accepted'],
  ['in_progress', 'arrived'],
  ['completed', 'in_progress'],
])('lets the driver reach %s only from %s', (nextStatus, expectedStatus) => {
  expect(TRIP_STATUSES.filter((status) => canTransition(status, nextStatus, 'driver'))).toEqual([
    expectedStatus,
  ]);
});
