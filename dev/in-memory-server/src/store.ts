import { EventEmitter } from 'node:events';
import { FakeClock } from '@tipahiya/dev-server/fakes/fake-clock';
import type { PushMessage } from '@tipahiya/dev-server/fakes/recording-push-sender';
import * as Api from '@tipahiya/shared';

export interface SignInRecord {
  code: string | null;
  requestTimesMs: number[];
  expiresAtMs: number;
  failureCount: number;
  lockedUntilMs: number;
}

export type DriverRecord = Omit<Api.DriverProfile, 'location' | 'ratingAvg' | 'ratingCount'>;

export interface TripRecord extends Omit<Api.Trip, 'driver' | 'searchExpiresInMs' | 'riderFirstName'> {
  vehicle?: Pick<Api.TripDriver, 'vehicleNo' | 'badgeNo'>;
  reachedStatuses: Api.TripStatus[];
  searchExpiresAt: Date;
  searchRadiusKm: number;
  nextSearchRoundAtMs: number;
}

export interface HailRecord extends Api.PreviousHail {
  id: string;
  trip: TripRecord;
  pickupDistanceKm: number;
  expiresAt: Date;
}

export type EventName = keyof Api.ServerToClientEvents;

/** All state of one server. Maps are keyed by their record's id unless the name says otherwise. */
export class Store {
  readonly clock: FakeClock;
  /** Its event names are user ids, for realtime events, and tokens, for the end of that session. */
  readonly emitter = new EventEmitter().setMaxListeners(0);
  readonly signInsByPhone = new Map<string, SignInRecord>();
  readonly usersByToken = new Map<string, Api.User>();
  readonly users = new Map<string, Api.User>();
  readonly drivers = new Map<string, DriverRecord>();
  readonly locationsByDriverId = new Map<string, Omit<Api.DriverLocation, 'ageMs'>>();
  readonly photosByUrl = new Map<string, Buffer>();
  readonly trips = new Map<string, TripRecord>();
  readonly hails = new Map<string, HailRecord>();
  readonly favouriteAddresses = new Map<string, Api.FavouriteAddress>();
  readonly favouriteRoutes = new Map<string, Api.FavouriteRoute>();
  readonly meterTariffsByMode = new Map<Api.Mode, Api.MeterTariff>();
  readonly tipRatesByMode: Record<Api.Mode, string> = { auto: '3.00', taxi: '4.00', ac_cab: '5.00' };
  readonly pushMessages: PushMessage[] = [];

  constructor(startTime?: Date) {
    this.clock = new FakeClock(startTime?.getTime());
  }

  get now(): Date {
    return this.clock.getCurrentTime();
  }

  emitEvent<Name extends EventName>(
    userId: string,
    name: Name,
    payload: Parameters<Api.ServerToClientEvents[Name]>[0],
  ): void {
    this.emitter.emit(userId, name, payload);
  }

  findUserByPhone(phone: string): Api.User | undefined {
    return [...this.users.values()].find((user) => user.phone === phone);
  }

  authenticateToken(token: string): Api.User {
    const user = this.usersByToken.get(token);
    if (!user) throw new Api.ApiError('UNAUTHENTICATED', 'the session token is missing, unknown or revoked');
    return user;
  }

  revokeSession(token: string): void {
    this.usersByToken.delete(token);
    this.emitter.emit(token);
  }

  revokeUserSessions(userId: string, keptToken?: string): void {
    for (const [token, user] of this.usersByToken) {
      if (user.id === userId && token !== keptToken) this.revokeSession(token);
    }
  }

  /** Returns the user's trips, oldest first. */
  listTrips(userId: string): TripRecord[] {
    return [...this.trips.values()].filter((trip) => trip.riderId === userId || trip.driverId === userId);
  }

  listSearchingTrips(): TripRecord[] {
    return [...this.trips.values()].filter((trip) => trip.status === 'searching');
  }

  getOwnTrip(userId: string, tripId: string): TripRecord {
    return requireRecord(
      this.listTrips(userId).find((trip) => trip.id === tripId),
      `trip ${tripId}`,
    );
  }

  findActiveTrip(userId: string): TripRecord | undefined {
    return this.listTrips(userId).find((trip) => Api.isActiveStatus(trip.status));
  }

  assertNoActiveTrip(userId: string): void {
    const trip = this.findActiveTrip(userId);
    if (trip) throw new Api.ApiError('ACTIVE_TRIP_EXISTS', `trip ${trip.id} is active`);
  }

  getDriver(driverId: string): DriverRecord {
    return requireRecord(this.drivers.get(driverId), `the profile of driver ${driverId}`);
  }

  getVerifiedDriver(driverId: string): DriverRecord {
    const driver = this.drivers.get(driverId);
    if (driver?.verification === 'verified') return driver;
    throw new Api.ApiError('DRIVER_NOT_VERIFIED', `driver ${driverId} is not verified`);
  }
}

export function requireRecord<Value>(record: Value | undefined, description: string): Value {
  if (record === undefined) throw new Api.ApiError('NOT_FOUND', `${description} does not exist`);
  return record;
}
