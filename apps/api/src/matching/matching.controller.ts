import { Body, Controller, HttpStatus, Post } from '@nestjs/common';
import { createTripRequestSchema, tripSchema, type CreateTripRequest, type Trip } from '@tipahiya/shared';
import { IdParameter } from '../common/id-parameter.decorator.ts';
import { RespondWith } from '../common/response.decorators.ts';
import { CurrentUserId, RequireRole } from '../sessions/access.decorators.ts';
import { AcceptanceService } from './acceptance.service.ts';
import { TripCreationService } from './trip-creation.service.ts';

@Controller()
export class MatchingController {
  constructor(
    private readonly tripCreationService: TripCreationService,
    private readonly acceptanceService: AcceptanceService,
  ) {}

  @Post('trips')
  @RequireRole('rider')
  @RespondWith(tripSchema, HttpStatus.CREATED)
  createTrip(
    @CurrentUserId() riderId: string,
    @Body({ schema: createTripRequestSchema }) body: CreateTripRequest,
  ): Promise<Trip> {
    return this.tripCreationService.createTrip(riderId, body);
  }

  @Post('hails/:id/accept')
  @RequireRole('driver')
  @RespondWith(tripSchema)
  acceptHail(@CurrentUserId() driverId: string, @IdParameter() hailId: string): Promise<Trip> {
    return this.acceptanceService.acceptHail(driverId, hailId);
  }
}
