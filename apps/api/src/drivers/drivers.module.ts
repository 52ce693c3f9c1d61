import { Module } from '@nestjs/common';
import { HailsModule } from '../hails/hails.module.ts';
import { RealtimeModule } from '../realtime/realtime.module.ts';
import { DriverAvailabilityService } from './driver-availability.service.ts';
import { DriverProfilesService } from './driver-profiles.service.ts';
import { DriversController } from './drivers.controller.ts';
import { PhotosController } from './photos.controller.ts';

@Module({
  imports: [HailsModule, RealtimeModule],
  controllers: [DriversController, PhotosController],
  providers: [DriverProfilesService, DriverAvailabilityService],
  exports: [DriverAvailabilityService],
})
export class DriversModule {}
