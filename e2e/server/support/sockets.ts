import { connectSocket } from '@tipahiya/api-client';
import { onTestFinished } from 'vitest';

/** Connects as `user` until the test ends. `events` holds the payloads received so far, by event name. */
export async function recordEvents(user, { acknowledgesNotifications = true } = {}) {
  const socket = await connectSocket(user, { reconnection: false });
  onTestFinished(() => void socket.disconnect());

  const events = {
    hail: [],
    hail_expired: [],
    trip_update: [],
    driver_ping: [],
    driver_profile_update: [],
    notification: [],
  };
  socket.onAny((eventName, payload, acknowledge) => {
    events[eventName].push(payload);
    if (acknowledgesNotifications) acknowledge?.();
  });
  return { socket, events };
}
