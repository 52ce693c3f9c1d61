import type { ErrorResponse } from './error-codes.ts';
import type { Coordinates } from './schemas/common.ts';
import type { DriverProfile } from './schemas/driver.ts';
import type { Hail } from './schemas/hail.ts';
import type { Trip } from './schemas/trip.ts';

/** `driver_unavailable` means that the hailed driver went offline or accepted another trip. */
export type HailExpiryReason = 'taken' | 'cancelled' | 'timeout' | 'driver_unavailable';

export interface HailExpiredEvent {
  hailId: string;
  tripId: string;
  reason: HailExpiryReason;
}

export interface DriverPingEvent extends Coordinates {
  tripId: string;
  at: string;
}

export type NotificationKind = 'accepted' | 'within-500m' | 'arrived' | 'completed' | 'cancelled';

export interface NotificationPayload {
  tripId: string;
  /** Null when the system cancels a trip that has no driver yet. */
  vehicleNo: string | null;
}

export interface NotificationEvent {
  kind: NotificationKind;
  payload: NotificationPayload;
}

export interface ServerToClientEvents {
  hail: (hail: Hail) => void;
  hail_expired: (event: HailExpiredEvent) => void;
  trip_update: (trip: Trip) => void;
  driver_ping: (event: DriverPingEvent) => void;
  /** Sent to a driver whose verification has changed. */
  driver_profile_update: (profile: DriverProfile) => void;
  notification: (event: NotificationEvent, acknowledge: () => void) => void;
}

export interface ClientToServerEvents {
  /** The optional acknowledgement has no argument when the ping was stored. */
  ping: (location: Coordinates, acknowledge?: (error?: ErrorResponse) => void) => void;
}
