export * from './in-memory-backend.ts';
export * from './in-memory-server.ts';
export type { InProcessRealtimeClient } from './realtime/in-process-realtime-client.ts';
