import { advanceTime, createTrip, resolveAfter, RiderSession } from '../../../test/sessions';

const ARRIVAL_EVENT = { kind: 'arrived', payload: { tripId: 'trip-1', vehicleNo: 'KA01AB1234' } };

// The server sends an SMS for an event that is not acknowledged.
it.each([
  { isForeground: false, permission: 'granted', isMuted: false, expectedCount: 1 },
  { isForeground: false, permission: 'granted', isMuted: true, expectedCount: 0 },
  { isForeground: false, permission: 'blocked', isMuted: false, expectedCount: 0 },
  { isForeground: true, permission: 'blocked', isMuted: true, expectedCount: 1 },
])(
  'sends $expectedCount acknowledgements with isForeground $isForeground, permission $permission and isMuted $isMuted',
  async ({ isForeground, permission, isMuted, expectedCount }) => {
    const session = await new RiderSession(createTrip()).start();
    const acknowledge = jest.fn();
    session.device.notifications.getPermission.mockResolvedValue(permission);
    session.device.notifications.isChannelMuted.mockResolvedValue(isMuted);
    await session.setForeground(isForeground);

    session.events.emit('notification', ARRIVAL_EVENT, acknowledge);
    await advanceTime();

    expect(acknowledge).toHaveBeenCalledTimes(expectedCount);
  },
);

describe('a notification that the system is slow to post', () => {
  async function reportArrival() {
    const session = await new RiderSession(createTrip()).start();
    session.device.notifications.setChannel.mockImplementation(() => resolveAfter(100));
    await session.emitEvent('trip_update', createTrip({ status: 'arrived', version: 3 }));
    return session;
  }

  it('is withdrawn by a Start that follows at once', async () => {
    const session = await reportArrival();

    await session.emitEvent('trip_update', createTrip({ status: 'in_progress', version: 4 }));
    await advanceTime(100);

    expect(session.device.notifications.displayed.size).toBe(0);
  });

  it('is withdrawn by a sign-out', async () => {
    const session = await reportArrival();

    await session.signOut();
    await advanceTime(100);

    expect(session.device.notifications.displayed.size).toBe(0);
  });
});
