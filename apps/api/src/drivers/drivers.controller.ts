import { Body, Controller, Get, Put } from '@nestjs/common';
import {
  driverProfileSchema,
  saveDriverPhotoRequestSchema,
  saveDriverProfileRequestSchema,
  setOnlineRequestSchema,
  type DriverProfile,
  type SaveDriverPhotoRequest,
  type SaveDriverProfileRequest,
  type SetOnlineRequest,
} from '@tipahiya/shared';
import { RespondWith } from '../common/response.decorators.ts';
import { CurrentUserId, RequireRole } from '../sessions/access.decorators.ts';
import { DriverAvailabilityService } from './driver-availability.service.ts';
import { DriverProfilesService } from './driver-profiles.service.ts';

@Controller('drivers/me')
@RequireRole('driver')
export class DriversController {
  constructor(
    private readonly driverProfilesService: DriverProfilesService,
    private readonly driverAvailabilityService: DriverAvailabilityService,
  ) {}

  @Get()
  @RespondWith(driverProfileSchema)
  getProfile(@CurrentUserId() driverId: string): Promise<DriverProfile> {
    return this.driverProfilesService.getProfile(driverId);
  }

  @Put()
  @RespondWith(driverProfileSchema)
  saveProfile(
    @CurrentUserId() driverId: string,
    @Body({ schema: saveDriverProfileRequestSchema }) body: SaveDriverProfileRequest,
  ): Promise<DriverProfile> {
    return this.driverProfilesService.saveProfile(driverId, body);
  }

  @Put('photo')
  @RespondWith(driverProfileSchema)
  savePhoto(
    @CurrentUserId() driverId: string,
    @Body({ schema: saveDriverPhotoRequestSchema }) body: SaveDriverPhotoRequest,
  ): Promise<DriverProfile> {
    return this.driverProfilesService.savePhoto(driverId, body.imageBase64);
  }

  @Put('online')
  @RespondWith(driverProfileSchema)
  setOnlineState(
    @CurrentUserId() driverId: string,
    @Body({ schema: setOnlineRequestSchema }) body: SetOnlineRequest,
  ): Promise<DriverProfile> {
    return this.driverAvailabilityService.setOnlineState(driverId, body.online);
  }
}
