import { Injectable } from '@nestjs/common';
import { Database } from '@tipahiya/database';
import { HISTORY_PAGE_SIZE, type ActiveTripResponse, type Trip, type TripPage } from '@tipahiya/shared';
import { Clock } from '../common/clock.ts';
import type { Session } from '../sessions/sessions.repository.ts';
import { getOwnTripDetails } from './trip-assertions.ts';
import { listCompletedTripDetails } from './trip-details.repository.ts';
import { mapTrip, mapTripListItem } from './trip.mapper.ts';
import { findActiveTrip } from './trips.repository.ts';

@Injectable()
export class TripQueriesService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async getTrip(userId: string, tripId: string): Promise<Trip> {
    const details = await getOwnTripDetails(this.database.executor, userId, tripId);
    return mapTrip(details, userId, this.clock.getCurrentTime());
  }

  async getActiveTrip(userId: string): Promise<ActiveTripResponse> {
    const activeTrip = await findActiveTrip(this.database.executor, userId);
    return { trip: activeTrip ? await this.getTrip(userId, activeTrip.id) : null };
  }

  /** `cursor` is the id of the last trip of the previous page. */
  async listCompletedTrips({ userId, role }: Session, cursor: string | undefined): Promise<TripPage> {
    if (role === null) return { items: [], nextCursor: null };

    const cursorDetails = cursor
      ? await getOwnTripDetails(this.database.executor, userId, cursor)
      : undefined;
    // The extra row tells whether there is a next page.
    const query = { userId, role, cursorTrip: cursorDetails?.trip, limit: HISTORY_PAGE_SIZE + 1 };
    const rows = await listCompletedTripDetails(this.database.executor, query);

    const now = this.clock.getCurrentTime();
    const items = rows.slice(0, HISTORY_PAGE_SIZE).map((details) => mapTripListItem(details, userId, now));
    const lastItem = items.at(-1);
    return { items, nextCursor: lastItem && rows.length > HISTORY_PAGE_SIZE ? lastItem.id : null };
  }
}
