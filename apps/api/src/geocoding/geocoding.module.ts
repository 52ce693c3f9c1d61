import { Module } from '@nestjs/common';
import { Database } from '@tipahiya/database';
import { SERVER_ADAPTERS, type ServerAdapters } from '../server-adapters.ts';
import { Geocoder } from './geocoder.ts';
import { GeocodingController } from './geocoding.controller.ts';

@Module({
  controllers: [GeocodingController],
  providers: [
    {
      provide: Geocoder,
      inject: [SERVER_ADAPTERS, Database],
      useFactory: (adapters: ServerAdapters, database: Database): Geocoder =>
        adapters.createGeocoder(database),
    },
  ],
})
export class GeocodingModule {}
