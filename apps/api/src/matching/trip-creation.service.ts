import { Injectable } from '@nestjs/common';
import { Database } from '@tipahiya/database';
import {
  ApiError,
  assertRouteIsBookable,
  calculateRouteDistanceKm,
  isRepeatedTripRequest,
  isSameAmount,
  SEARCH_TIMEOUT_MS,
  type CreateTripRequest,
  type Trip,
} from '@tipahiya/shared';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { Clock } from '../common/clock.ts';
import { mapRouteToColumns, mapRouteWithoutNotes } from '../common/route-columns.ts';
import { HailPublisher } from '../hails/hail.publisher.ts';
import { createTripNotFoundError } from '../trips/trip-assertions.ts';
import { findTripDetails, getTripDetails } from '../trips/trip-details.repository.ts';
import { mapTrip } from '../trips/trip.mapper.ts';
import { TripPublisher } from '../trips/trip.publisher.ts';
import { lockUser } from '../users/users.repository.ts';
import { runSearchRound } from './search-round.ts';
import { insertTrip, type NewTrip } from './searches.repository.ts';

function buildTripRow(riderId: string, request: CreateTripRequest, now: Date): NewTrip {
  return {
    id: request.id,
    riderId,
    mode: request.mode,
    ...mapRouteToColumns(request),
    routeDistanceKm: calculateRouteDistanceKm(request.pickup, request.drop),
    createdAt: now,
    searchExpiresAt: addMilliseconds(now, SEARCH_TIMEOUT_MS),
  };
}

@Injectable()
export class TripCreationService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly hailPublisher: HailPublisher,
    private readonly tripPublisher: TripPublisher,
  ) {}

  /** Creates the trip at the current tip rate, and runs its first search round. */
  async createTrip(riderId: string, request: CreateTripRequest): Promise<Trip> {
    assertRouteIsBookable(request.pickup, request.drop);

    const now = this.clock.getCurrentTime();
    const result = await this.database.runTransaction(async (transaction) => {
      await lockUser(transaction, riderId);
      const trip = await insertTrip(transaction, buildTripRow(riderId, request, now));
      if (!trip) return null;
      // Checked after the insert, so that a repeated request still succeeds after a rate change.
      if (!isSameAmount(trip.tipRate, request.tipRate)) {
        throw new ApiError(
          'TIP_RATE_CHANGED',
          `tipRate is ${request.tipRate}, expected the current rate ${trip.tipRate}`,
        );
      }
      const hailBatch = await runSearchRound(transaction, { trip, previousHails: [], now });
      return { hailBatch, details: await getTripDetails(transaction, trip.id) };
    });
    if (!result) return this.getRepeatedTrip(riderId, request);

    this.hailPublisher.publishHails(result.hailBatch, result.details.trip);
    this.tripPublisher.publishUpdate(result.details);
    return mapTrip(result.details, riderId, now);
  }

  /** After a conflicting insert, returns the trip that the same request created earlier, or throws the conflict. */
  private async getRepeatedTrip(riderId: string, request: CreateTripRequest): Promise<Trip> {
    const details = await findTripDetails(this.database.executor, request.id);
    if (!details)
      throw new ApiError(
        'ACTIVE_TRIP_EXISTS',
        `cannot create trip ${request.id}: the rider has an active trip`,
      );
    if (details.trip.riderId !== riderId) throw createTripNotFoundError(request.id);
    if (!isRepeatedTripRequest({ mode: details.trip.mode, ...mapRouteWithoutNotes(details.trip) }, request)) {
      throw new ApiError('TRIP_ID_IN_USE', `trip ${request.id} exists with another mode, pickup or drop`);
    }
    return mapTrip(details, riderId, this.clock.getCurrentTime());
  }
}
