import { Injectable } from '@nestjs/common';
import { Database, isUniqueViolation, type Executor, type HailRow } from '@tipahiya/database';
import { ApiError, type Trip } from '@tipahiya/shared';
import { Clock } from '../common/clock.ts';
import { assertDriverIsVerified } from '../drivers/driver-assertions.ts';
import { lockDriverProfile } from '../drivers/drivers.repository.ts';
import { HailPublisher } from '../hails/hail.publisher.ts';
import {
  expireDriverHails,
  expireTripHails,
  markHailAccepted,
  type ExpiredHail,
} from '../hails/hails.repository.ts';
import { HailsService } from '../hails/hails.service.ts';
import { getTripDetails, type TripDetails } from '../trips/trip-details.repository.ts';
import { mapTrip } from '../trips/trip.mapper.ts';
import { TripPublisher } from '../trips/trip.publisher.ts';
import { assignDriver } from './searches.repository.ts';

interface Assignment {
  details: TripDetails;
  otherDriversHails: ExpiredHail[];
  otherTripsHails: ExpiredHail[];
}

function createHailExpiredError(hail: HailRow): ApiError {
  return new ApiError('HAIL_EXPIRED', `hail ${hail.id} is no longer pending`);
}

/**
 * Returns null when the trip is no longer searching. The lock order prevents deadlocks: the driver's profile, the
 * trip, the accepted hail, the trip's other hails, and last the driver's hails for other trips.
 */
async function assignTrip(transaction: Executor, hail: HailRow, now: Date): Promise<Assignment | null> {
  const profile = await lockDriverProfile(transaction, hail.driverId);
  assertDriverIsVerified(profile);

  const isAssigned = await assignDriver(transaction, hail.tripId, profile, now).catch((error: unknown) => {
    if (!isUniqueViolation(error)) throw error;
    throw new ApiError('ACTIVE_TRIP_EXISTS', `cannot accept hail ${hail.id}: the driver has an active trip`);
  });
  if (!isAssigned) return null;

  const isHailAccepted = await markHailAccepted(transaction, hail.id, now);
  if (!isHailAccepted) throw createHailExpiredError(hail);

  const otherDriversHails = await expireTripHails(transaction, hail.tripId);
  const otherTripsHails = await expireDriverHails(transaction, hail.driverId, now);
  return { details: await getTripDetails(transaction, hail.tripId), otherDriversHails, otherTripsHails };
}

@Injectable()
export class AcceptanceService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly hailsService: HailsService,
    private readonly hailPublisher: HailPublisher,
    private readonly tripPublisher: TripPublisher,
  ) {}

  async acceptHail(driverId: string, hailId: string): Promise<Trip> {
    const { hail, tripStatus } = await this.hailsService.getDriverHail(driverId, hailId);
    if (tripStatus !== 'searching') return this.getAlreadyAssignedTrip(hail);

    const now = this.clock.getCurrentTime();
    const assignment = await this.database.runTransaction((transaction) =>
      assignTrip(transaction, hail, now),
    );
    if (!assignment) return this.getAlreadyAssignedTrip(hail);

    this.tripPublisher.publishStatusChange(assignment.details);
    this.hailPublisher.publishExpiredHails(assignment.otherDriversHails, 'taken');
    this.hailPublisher.publishExpiredHails(assignment.otherTripsHails, 'driver_unavailable');
    return mapTrip(assignment.details, driverId, now);
  }

  /** Returns the trip to a winner who repeats the request, and tells any other driver why the search is over. */
  private async getAlreadyAssignedTrip(hail: HailRow): Promise<Trip> {
    const details = await getTripDetails(this.database.executor, hail.tripId);
    if (details.trip.driverId === null) throw createHailExpiredError(hail);
    if (details.trip.driverId !== hail.driverId) {
      throw new ApiError('TRIP_ALREADY_ASSIGNED', `trip ${hail.tripId} is assigned to another driver`);
    }
    return mapTrip(details, hail.driverId, this.clock.getCurrentTime());
  }
}
