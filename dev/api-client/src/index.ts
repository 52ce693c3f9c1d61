export * from './api-client.ts';
export * from './http-client.ts';
export * from './socket-client.ts';
