import { Module } from '@nestjs/common';
import { DriversModule } from '../drivers/drivers.module.ts';
import { HailsModule } from '../hails/hails.module.ts';
import { MatchingModule } from '../matching/matching.module.ts';
import { RealtimeModule } from '../realtime/realtime.module.ts';
import { TripsModule } from '../trips/trips.module.ts';
import { OutboxService } from './outbox.service.ts';
import { SchedulerService } from './scheduler.service.ts';

@Module({
  imports: [DriversModule, HailsModule, MatchingModule, RealtimeModule, TripsModule],
  providers: [SchedulerService, OutboxService],
})
export class SchedulerModule {}
