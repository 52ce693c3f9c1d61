import { Injectable } from '@nestjs/common';
import { Database } from '@tipahiya/database';
import { ApiError, HOUR_MS, MINUTE_MS } from '@tipahiya/shared';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { subMilliseconds } from 'date-fns/subMilliseconds';
import { Clock } from '../common/clock.ts';
import { cancelActiveTrip, cancelTimedOutTrips } from './system-cancellation.repository.ts';

const PING_TIMEOUT_BEFORE_PICKUP_MS = 15 * MINUTE_MS;
const PING_TIMEOUT_IN_PROGRESS_MS = HOUR_MS;
const MAX_TRIP_DURATION_MS = 12 * HOUR_MS;
/** Pings cannot be stored while the server or the database is down, so drivers get this long to ping afterwards. */
const OUTAGE_GRACE_PERIOD_MS = 2 * MINUTE_MS;

/** Only writes to the database. The cancellations reach the apps through the outbox. */
@Injectable()
export class SystemCancellationService {
  private lastOutageAt: Date;

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {
    this.lastOutageAt = clock.getCurrentTime();
  }

  async cancelTrip(tripId: string): Promise<void> {
    const isCancelled = await cancelActiveTrip(this.database.executor, tripId);
    if (!isCancelled) throw new ApiError('NOT_FOUND', `no active trip has id ${tripId}`);
  }

  recordOutage(): void {
    this.lastOutageAt = this.clock.getCurrentTime();
  }

  async cancelTimedOutTrips(): Promise<void> {
    const now = this.clock.getCurrentTime();
    if (now < addMilliseconds(this.lastOutageAt, OUTAGE_GRACE_PERIOD_MS)) return;

    await cancelTimedOutTrips(this.database.executor, {
      lastActivityBeforePickup: subMilliseconds(now, PING_TIMEOUT_BEFORE_PICKUP_MS),
      lastActivityInProgress: subMilliseconds(now, PING_TIMEOUT_IN_PROGRESS_MS),
      start: subMilliseconds(now, MAX_TRIP_DURATION_MS),
    });
  }
}
