import { Injectable } from '@nestjs/common';
import { Database } from '@tipahiya/database';
import { DriverAvailabilityService } from '../drivers/driver-availability.service.ts';
import { HailPublisher } from '../hails/hail.publisher.ts';
import { expireTripHails } from '../hails/hails.repository.ts';
import { findTripDetails } from '../trips/trip-details.repository.ts';
import { TripPublisher } from '../trips/trip.publisher.ts';
import { dequeueOutboxEvent } from './outbox.repository.ts';

/** Publishes the changes that triggers have recorded, whether a server, a command or the console made them. */
@Injectable()
export class OutboxService {
  constructor(
    private readonly database: Database,
    private readonly driverAvailabilityService: DriverAvailabilityService,
    private readonly hailPublisher: HailPublisher,
    private readonly tripPublisher: TripPublisher,
  ) {}

  async publishPendingEvents(): Promise<void> {
    let hasPublished = true;
    while (hasPublished) hasPublished = await this.publishNextEvent();
  }

  /** The event's deletion commits after it is published, so a crash repeats an event and never loses one. */
  private publishNextEvent(): Promise<boolean> {
    return this.database.runTransaction(async (transaction) => {
      const event = await dequeueOutboxEvent(transaction);
      if (event?.kind === 'verification_changed')
        await this.driverAvailabilityService.publishVerificationChange(event.subjectId);
      if (event?.kind === 'trip_cancelled_by_system') await this.publishSystemCancellation(event.subjectId);
      return event !== undefined;
    });
  }

  private async publishSystemCancellation(tripId: string): Promise<void> {
    const details = await findTripDetails(this.database.executor, tripId);
    // The driver may have completed a timed-out trip since the event was recorded.
    if (details?.trip.status !== 'cancelled') return;

    this.hailPublisher.publishExpiredHails(
      await expireTripHails(this.database.executor, tripId),
      'cancelled',
    );
    this.tripPublisher.publishStatusChange(details);
  }
}
