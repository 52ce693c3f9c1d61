import { Module } from '@nestjs/common';
import { AuthModule } from './auth/auth.module.ts';
import { DriversModule } from './drivers/drivers.module.ts';
import { EarningsModule } from './earnings/earnings.module.ts';
import { FavouritesModule } from './favourites/favourites.module.ts';
import { GeocodingModule } from './geocoding/geocoding.module.ts';
import { HailsModule } from './hails/hails.module.ts';
import { HealthModule } from './health/health.module.ts';
import { MatchingModule } from './matching/matching.module.ts';
import { MeterTariffsModule } from './meter-tariffs/meter-tariffs.module.ts';
import { MetricsModule } from './metrics/metrics.module.ts';
import { RatingsModule } from './ratings/ratings.module.ts';
import { SchedulerModule } from './scheduler/scheduler.module.ts';
import { SupportModule } from './support/support.module.ts';
import { TipRatesModule } from './tip-rates/tip-rates.module.ts';
import { TrackingModule } from './tracking/tracking.module.ts';
import { TripsModule } from './trips/trips.module.ts';
import { UsersModule } from './users/users.module.ts';

@Module({
  imports: [
    AuthModule,
    DriversModule,
    EarningsModule,
    FavouritesModule,
    GeocodingModule,
    HailsModule,
    HealthModule,
    MatchingModule,
    MeterTariffsModule,
    MetricsModule,
    RatingsModule,
    SchedulerModule,
    SupportModule,
    TipRatesModule,
    TrackingModule,
    TripsModule,
    UsersModule,
  ],
})
export class AppModule {}
