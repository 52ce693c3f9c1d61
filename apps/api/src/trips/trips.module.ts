import { Module } from '@nestjs/common';
import { HailsModule } from '../hails/hails.module.ts';
import { NotificationsModule } from '../notifications/notifications.module.ts';
import { RealtimeModule } from '../realtime/realtime.module.ts';
import { SystemCancellationService } from './system-cancellation.service.ts';
import { TripCommandsService } from './trip-commands.service.ts';
import { TripQueriesService } from './trip-queries.service.ts';
import { TripPublisher } from './trip.publisher.ts';
import { TripsController } from './trips.controller.ts';

@Module({
  imports: [HailsModule, NotificationsModule, RealtimeModule],
  controllers: [TripsController],
  providers: [TripQueriesService, TripCommandsService, SystemCancellationService, TripPublisher],
  exports: [TripPublisher, SystemCancellationService],
})
export class TripsModule {}
