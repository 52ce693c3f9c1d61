export * from './accounts';
export * from './addresses';
export * from './launch-app';
export * from './servers/in-memory-server';
export * from './servers/real-server';
export type { TestServer } from './servers/test-server';
export type { TestApp } from './test-app';
export * from './trips';
