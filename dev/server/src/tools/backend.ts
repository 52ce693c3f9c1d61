import type { Clock } from '@tipahiya/api';
import type { Coordinates, Mode } from '@tipahiya/shared';
import type { DatabaseConsole } from '../database-console.ts';
import type { RecordingSmsSender } from '../fakes/recording-sms-sender.ts';

export interface Search {
  id: string;
  mode: Mode;
  pickup: Coordinates;
}

/** What the development tools need from either server besides its public API. Phone numbers are in E.164 format. */
export interface DevelopmentBackend extends Pick<DatabaseConsole, 'setVerification' | 'setMeterTariff'> {
  url: string;
  clock: Pick<Clock, 'getCurrentTime' | 'repeatTask'>;
  smsSender: RecordingSmsSender;
  /** Finds only a user who has a role. */
  findUserId: (phone: string) => Promise<string | undefined>;
  /** Resolves to undefined for a driver who is offline. */
  findLatestPingTime: (driverId: string) => Promise<Date | undefined>;
  /** Oldest first. */
  listSearches: () => Promise<Search[]>;
  hasMeterTariffs: () => Promise<boolean>;
  /** Resets the number's resend limits, but not its lock after wrong codes. */
  deleteCodeRequests: (phone: string) => Promise<void>;
}
