import type { Database } from '@tipahiya/database';
import type { DestinationStream } from 'pino';
import type { Clock } from './common/clock.ts';
import type { Geocoder } from './geocoding/geocoder.ts';
import type { PushChannels, PushSender } from './notifications/push-sender.ts';
import type { SmsSender } from './sms/sms-sender.ts';

/** What an entry point hands to createServer(). The factories receive parts that the server creates. */
export interface ServerAdapters {
  clock: Clock;
  logDestination: DestinationStream;
  smsSender: SmsSender;
  createPushSender: (channels: PushChannels) => PushSender;
  createGeocoder: (database: Database) => Geocoder;
}

export const SERVER_ADAPTERS = Symbol('ServerAdapters');
