export * from './database-backend.ts';
export * from './databases.ts';
export * from './fakes/fake-clock.ts';
export * from './fakes/recording-sms-sender.ts';
export * from './test-server.ts';
