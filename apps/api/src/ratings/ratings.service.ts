import { Injectable } from '@nestjs/common';
import { Database, type RatingRow } from '@tipahiya/database';
import { ApiError, type CreateRatingRequest, type Rating } from '@tipahiya/shared';
import { Clock } from '../common/clock.ts';
import { getOwnTripDetails } from '../trips/trip-assertions.ts';
import { updateTrip } from '../trips/trips.repository.ts';
import { lockUser } from '../users/users.repository.ts';
import { mapRating } from './rating.mapper.ts';
import { addDriverStars, insertRating } from './ratings.repository.ts';

function isSameRating(first: RatingRow, second: RatingRow): boolean {
  return (
    first.driverStars === second.driverStars &&
    first.appStars === second.appStars &&
    first.comment === second.comment
  );
}

@Injectable()
export class RatingsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  rateTrip(riderId: string, request: CreateRatingRequest): Promise<Rating> {
    const rating = {
      ...request,
      riderId,
      comment: request.comment ?? '',
      createdAt: this.clock.getCurrentTime(),
    };

    return this.database.runTransaction(async (transaction) => {
      await lockUser(transaction, riderId);
      // A completed trip needs no lock, and locking it before the driver's profile could deadlock.
      const { trip, rating: storedRating } = await getOwnTripDetails(transaction, riderId, request.tripId);
      if (trip.status !== 'completed' || trip.driverId === null) {
        throw new ApiError(
          'INVALID_TRIP_STATUS',
          `cannot rate trip ${trip.id}: status is ${trip.status}, expected completed`,
        );
      }

      if (storedRating) {
        if (isSameRating(storedRating, rating)) return mapRating(storedRating);
        throw new ApiError('TRIP_ALREADY_RATED', `trip ${trip.id} already has a different rating`);
      }

      await insertRating(transaction, rating);
      await addDriverStars(transaction, trip.driverId, rating.driverStars);
      // The rating is a field of the Trip response, so the trip's version increases.
      await updateTrip(transaction, trip.id, {});
      return mapRating(rating);
    });
  }
}
