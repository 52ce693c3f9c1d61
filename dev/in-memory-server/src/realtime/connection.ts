import { coordinatesSchema } from '@tipahiya/shared';
import type { EventName, Store } from '../store.ts';
import { recordPing } from '../trip-updates.ts';
import { assertRole, parseInput } from '../validation.ts';

interface ConnectionListeners {
  handleEvent: (name: EventName, payload: unknown) => void;
  handleRevocation: () => void;
}

export interface Connection {
  sendPing: (payload: unknown) => void;
  close: () => void;
}

/** Subscribes one session to its user's events, whatever the transport. */
export function openConnection(
  store: Store,
  token: string,
  { handleEvent, handleRevocation }: ConnectionListeners,
): Connection {
  const user = store.authenticateToken(token);
  store.emitter.on(user.id, handleEvent).on(token, handleRevocation);
  return {
    sendPing(payload) {
      assertRole(user, 'driver');
      recordPing(store, user.id, parseInput(coordinatesSchema, payload));
    },
    close() {
      store.emitter.off(user.id, handleEvent).off(token, handleRevocation);
    },
  };
}
