import { Injectable } from '@nestjs/common';
import { Database, type Executor, type TripRow } from '@tipahiya/database';
import { Clock } from '../common/clock.ts';
import { HailPublisher } from '../hails/hail.publisher.ts';
import {
  expireTimedOutHails,
  listTripHails,
  type ExpiredHail,
  type HailBatch,
} from '../hails/hails.repository.ts';
import { getTripDetails, type TripDetails } from '../trips/trip-details.repository.ts';
import { TripPublisher } from '../trips/trip.publisher.ts';
import { updateTrip } from '../trips/trips.repository.ts';
import { runSearchRound } from './search-round.ts';
import { lockDueSearch } from './searches.repository.ts';

interface SearchProgress {
  previousTrip: TripRow;
  details: TripDetails;
  expiredHails: ExpiredHail[];
  hailBatch: HailBatch | null;
}

/** Runs the trip's next round, or ends the search at its deadline and returns null. */
async function continueOrEndSearch(
  transaction: Executor,
  trip: TripRow,
  now: Date,
): Promise<HailBatch | null> {
  if (now >= trip.searchExpiresAt) {
    await updateTrip(transaction, trip.id, { status: 'no_driver' });
    return null;
  }
  return runSearchRound(transaction, { trip, previousHails: await listTripHails(transaction, trip.id), now });
}

@Injectable()
export class SearchRoundsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly hailPublisher: HailPublisher,
    private readonly tripPublisher: TripPublisher,
  ) {}

  async advanceDueSearches(): Promise<void> {
    const dueTime = this.clock.getCurrentTime();
    let progress = await this.advanceNextSearch(dueTime);
    while (progress) {
      this.publishProgress(progress);
      progress = await this.advanceNextSearch(dueTime);
    }
  }

  /** One transaction per search, so that an accept waits for at most one round. */
  private advanceNextSearch(dueTime: Date): Promise<SearchProgress | null> {
    return this.database.runTransaction(async (transaction) => {
      const trip = await lockDueSearch(transaction, dueTime);
      if (!trip) return null;

      const now = this.clock.getCurrentTime();
      const expiredHails = await expireTimedOutHails(transaction, trip.id, now);
      const hailBatch = await continueOrEndSearch(transaction, trip, now);
      return {
        previousTrip: trip,
        details: await getTripDetails(transaction, trip.id),
        expiredHails,
        hailBatch,
      };
    });
  }

  private publishProgress({ previousTrip, details, expiredHails, hailBatch }: SearchProgress): void {
    this.hailPublisher.publishExpiredHails(expiredHails, 'timeout');
    if (hailBatch) this.hailPublisher.publishHails(hailBatch, details.trip);

    const hasVisibleChange =
      details.trip.status !== previousTrip.status ||
      details.trip.hailedDriverCount !== previousTrip.hailedDriverCount;
    if (hasVisibleChange) this.tripPublisher.publishUpdate(details);
  }
}
