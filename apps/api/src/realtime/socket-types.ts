import type { ClientToServerEvents, ServerToClientEvents } from '@tipahiya/shared';
import type { DefaultEventsMap, Server, Socket } from 'socket.io';
import type { Session } from '../sessions/sessions.repository.ts';

/** A client can send any arguments, so handlers receive them as unknown and validate them. */
type UnvalidatedEvents = Record<keyof ClientToServerEvents, (...eventArguments: unknown[]) => void>;

export type RealtimeServer = Server<UnvalidatedEvents, ServerToClientEvents, DefaultEventsMap, Session>;
export type RealtimeSocket = Socket<UnvalidatedEvents, ServerToClientEvents, DefaultEventsMap, Session>;
