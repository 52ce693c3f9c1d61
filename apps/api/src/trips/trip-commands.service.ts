import { Injectable } from '@nestjs/common';
import { Database, type Executor, type TripRow } from '@tipahiya/database';
import type { CompleteTripRequest, SendTripMessageRequest, Trip } from '@tipahiya/shared';
import { Clock } from '../common/clock.ts';
import { HailPublisher } from '../hails/hail.publisher.ts';
import { expireTripHails, type ExpiredHail } from '../hails/hails.repository.ts';
import { getOwnTripDetails, getParticipantRole, lockOwnTrip } from './trip-assertions.ts';
import {
  planArrival,
  planCancellation,
  planCompletion,
  planMessage,
  planStart,
  type TripChanges,
} from './trip-changes.ts';
import type { TripDetails } from './trip-details.repository.ts';
import { mapTrip } from './trip.mapper.ts';
import { TripPublisher } from './trip.publisher.ts';
import { updateTripIfUnchanged } from './trips.repository.ts';

type PlanChanges = (trip: TripRow, now: Date) => TripChanges;

interface CommandOutcome {
  details: TripDetails;
  changes: TripChanges;
  expiredHails: ExpiredHail[];
}

@Injectable()
export class TripCommandsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly tripPublisher: TripPublisher,
    private readonly hailPublisher: HailPublisher,
  ) {}

  cancelTrip(userId: string, tripId: string): Promise<Trip> {
    return this.runLockedCommand(userId, tripId, (trip) =>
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
    return this.runLockedCommand(userId, tripId, (trip) =>
      planMessage(trip, getParticipantRole(trip, userId), request),
    );
  }

  /** Needs no transaction, which halves the round trips. For commands that change a trip at most once. */
  private async runCommand(userId: string, tripId: string, planChanges: PlanChanges): Promise<Trip> {
    return this.publishOutcome(
      userId,
      await this.applyCommand(this.database.executor, userId, tripId, planChanges),
    );
  }

  /** Under the trip's row lock, a search's hails expire with it, and parallel messages queue instead of retrying. */
  private async runLockedCommand(userId: string, tripId: string, planChanges: PlanChanges): Promise<Trip> {
    const outcome = await this.database.runTransaction(async (transaction) => {
      await lockOwnTrip(transaction, userId, tripId);
      return this.applyCommand(transaction, userId, tripId, planChanges);
    });
    return this.publishOutcome(userId, outcome);
  }

  /** Plans again when another command has changed the trip between the read and the write. */
  private async applyCommand(
    executor: Executor,
    userId: string,
    tripId: string,
    planChanges: PlanChanges,
  ): Promise<CommandOutcome> {
    const details = await getOwnTripDetails(executor, userId, tripId);
    const changes = planChanges(details.trip, this.clock.getCurrentTime());
    if (!changes) return { details, changes, expiredHails: [] };

    const trip = await updateTripIfUnchanged(executor, details.trip, changes);
    if (!trip) return this.applyCommand(executor, userId, tripId, planChanges);

    const isSearchCancelled = details.trip.status === 'searching' && trip.status === 'cancelled';
    const expiredHails = isSearchCancelled ? await expireTripHails(executor, tripId) : [];
    return { details: { ...details, trip }, changes, expiredHails };
  }

  private publishOutcome(userId: string, { details, changes, expiredHails }: CommandOutcome): Trip {
    if (changes?.status) this.tripPublisher.publishStatusChange(details);
    else if (changes) this.tripPublisher.publishUpdate(details);
    this.hailPublisher.publishExpiredHails(expiredHails, 'cancelled');
    return mapTrip(details, userId, this.clock.getCurrentTime());
  }
}
