import { Module } from '@nestjs/common';
import { HailsModule } from '../hails/hails.module.ts';
import { TripsModule } from '../trips/trips.module.ts';
import { AcceptanceService } from './acceptance.service.ts';
import { MatchingController } from './matching.controller.ts';
import { SearchRoundsService } from './search-rounds.service.ts';
import { TripCreationService } from './trip-creation.service.ts';

@Module({
  imports: [HailsModule, TripsModule],
  controllers: [MatchingController],
  providers: [TripCreationService, SearchRoundsService, AcceptanceService],
  exports: [SearchRoundsService],
})
export class MatchingModule {}
