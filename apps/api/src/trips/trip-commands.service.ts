import { Injectable } from '@nestjs/common';
import { Database, type TripRow } from '@tipahiya/database';
import type { CompleteTripRequest, SendTripMessageRequest, Trip } from '@tipahiya/shared';
import { Clock } from '../common/clock.ts';
import { HailPublisher } from '../hails/hail.publisher.ts';
import { expireTripHails } from '../hails/hails.repository.ts';
import { getParticipantRole, lockOwnTrip } from './trip-assertions.ts';
import {
  planArrival,
  planCancellation,
  planCompletion,
  planMessage,
  planStart,
  type TripChanges,
} from './trip-changes.ts';
import { getTripDetails } from './trip-details.repository.ts';
import { mapTrip } from './trip.mapper.ts';
import { TripPublisher } from './trip.publisher.ts';
import { updateTrip } from './trips.repository.ts';

@Injectable()
export class TripCommandsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly tripPublisher: TripPublisher,
    private readonly hailPublisher: HailPublisher,
  ) {}

  cancelTrip(userId: string, tripId: string): Promise<Trip> {
    return this.runCommand(userId, tripId, (trip) =>
      planCancellation(trip, getParticipantRole(trip, userId)),
    );
  }

  markArrived(driverId: string, tripId: string): Promise<Trip> {
    return this.runCommand(driverId, tripId, planArrival);
  }

  startTrip(driverId: string, tripId: string): Promise<Trip> {
    return this.runCommand(driverId, tripId, planStart);
  }

  completeTrip(driverId: string, tripId: string, request: CompleteTripRequest): Promise<Trip> {
    return this.runCommand(driverId, tripId, (trip, now) => planCompletion(trip, request, now));
  }

  sendMessage(userId: string, tripId: string, request: SendTripMessageRequest): Promise<Trip> {
    return this.runCommand(userId, tripId, (trip) =>
      planMessage(trip, getParticipantRole(trip, userId), request),
    );
  }

  /** Applies the result of `planChanges` under the trip's row lock, then publishes it. */
  private async runCommand(
    userId: string,
    tripId: string,
    planChanges: (trip: TripRow, now: Date) => TripChanges,
  ): Promise<Trip> {
    const now = this.clock.getCurrentTime();
    const { changes, expiredHails, details } = await this.database.runTransaction(async (transaction) => {
      const trip = await lockOwnTrip(transaction, userId, tripId);
      const changes = planChanges(trip, now);
      if (changes) await updateTrip(transaction, tripId, changes);

      const isSearchCancelled = trip.status === 'searching' && changes?.status === 'cancelled';
      const expiredHails = isSearchCancelled ? await expireTripHails(transaction, tripId) : [];
      return { changes, expiredHails, details: await getTripDetails(transaction, tripId) };
    });

    if (changes?.status) this.tripPublisher.publishStatusChange(details);
    else if (changes) this.tripPublisher.publishUpdate(details);
    this.hailPublisher.publishExpiredHails(expiredHails, 'cancelled');
    return mapTrip(details, userId, now);
  }
}
