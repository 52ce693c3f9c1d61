import { applyTripProgress } from './trip-progress';

const ACCEPTED = { status: 'accepted' };
const TIMED_OUT = {
  status: 'cancelled',
  cancelledBy: 'system',
  timedOut: true,
  startedAt: '2026-01-05T10:00:00Z',
};

it.each([
  ['an unsent step advances the trip', ACCEPTED, 'in_progress', 'in_progress'],
  ['an earlier step does not take the trip back', { status: 'in_progress' }, 'arrived', 'in_progress'],
  [
    "the rider's cancellation overrides a step",
    { status: 'cancelled', cancelledBy: 'rider' },
    'arrived',
    'cancelled',
  ],
  ['a trip that timed out in progress goes on', TIMED_OUT, 'in_progress', 'in_progress'],
  ['a trip that timed out in progress can be completed', TIMED_OUT, 'completed', 'completed'],
  [
    'a trip that timed out before its start is over',
    { ...TIMED_OUT, startedAt: null },
    'arrived',
    'cancelled',
  ],
  ['a refused Complete ends a cancelled trip', TIMED_OUT, 'refused', 'cancelled'],
  ['a dismissed trip is hidden before the server has its Complete', ACCEPTED, 'dismissed', undefined],
])('%s', (_title, serverTrip, status, expectedStatus) => {
  const trip = applyTripProgress({ id: 'trip-1', ...serverTrip }, { tripId: 'trip-1', status });

  expect(trip?.status).toBe(expectedStatus);
});

it('ignores the progress of another trip', () => {
  const trip = applyTripProgress({ id: 'trip-2', ...ACCEPTED }, { tripId: 'trip-1', status: 'dismissed' });

  expect(trip?.status).toBe('accepted');
});
