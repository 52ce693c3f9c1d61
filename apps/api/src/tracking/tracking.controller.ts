import { Body, Controller, Post } from '@nestjs/common';
import { coordinatesSchema, pingResponseSchema, type Coordinates, type PingResponse } from '@tipahiya/shared';
import { RespondWith } from '../common/response.decorators.ts';
import { CurrentUserId, RequireRole } from '../sessions/access.decorators.ts';
import { TrackingService } from './tracking.service.ts';

@Controller('drivers/me/ping')
@RequireRole('driver')
export class TrackingController {
  constructor(private readonly trackingService: TrackingService) {}

  @Post()
  @RespondWith(pingResponseSchema)
  recordPing(
    @CurrentUserId() driverId: string,
    @Body({ schema: coordinatesSchema }) body: Coordinates,
  ): Promise<PingResponse> {
    return this.trackingService.recordHttpPing(driverId, body);
  }
}
