import { isDeepStrictEqual } from 'node:util';
import { ApiError, createRatingRequestSchema } from '@tipahiya/shared';
import type { Store } from '../store.ts';
import type { AddRoute } from './route-table.ts';
import { createStatusError } from './trip-commands.ts';

export function addRatingRoute(addRoute: AddRoute, store: Store): void {
  addRoute('post', '/ratings', 'rider', ({ user, parseBody }) => {
    const body = parseBody(createRatingRequestSchema);
    const trip = store.getOwnTrip(user.id, body.tripId);
    if (trip.status !== 'completed') throw createStatusError(trip, 'save a rating');

    const createdAt = trip.rating?.createdAt ?? store.now.toISOString();
    const rating = { ...body, riderId: user.id, comment: body.comment ?? '', createdAt };
    if (!trip.rating) Object.assign(trip, { rating, version: trip.version + 1 });
    if (isDeepStrictEqual(trip.rating, rating)) return rating;
    throw new ApiError('TRIP_ALREADY_RATED', `trip ${trip.id} already has a different rating`);
  });
}
