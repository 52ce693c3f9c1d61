export { Clock, SystemClock, type StopTask } from './common/clock.ts';
export { parseConfig, StartupError, type Config } from './common/config.ts';
export { runEntryPoint } from './common/entry-point.ts';
export { createServer, type Server } from './create-server.ts';
export * from './geocoding/index.ts';
export { SocketPushSender, type PushChannels, type PushSender } from './notifications/push-sender.ts';
export type { ServerAdapters } from './server-adapters.ts';
export { KannelSmsSender } from './sms/kannel-sms-sender.ts';
export type { SmsMessage, SmsSender } from './sms/sms-sender.ts';
