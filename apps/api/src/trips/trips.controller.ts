import { Body, Controller, Get, Post, Query } from '@nestjs/common';
import {
  activeTripResponseSchema,
  completeTripRequestSchema,
  listTripsQuerySchema,
  sendTripMessageRequestSchema,
  tripPageSchema,
  tripSchema,
  type ActiveTripResponse,
  type CompleteTripRequest,
  type ListTripsQuery,
  type SendTripMessageRequest,
  type Trip,
  type TripPage,
} from '@tipahiya/shared';
import { IdParameter } from '../common/id-parameter.decorator.ts';
import { RespondWith } from '../common/response.decorators.ts';
import { CurrentSession, CurrentUserId, RequireRole } from '../sessions/access.decorators.ts';
import type { Session } from '../sessions/sessions.repository.ts';
import { TripCommandsService } from './trip-commands.service.ts';
import { TripQueriesService } from './trip-queries.service.ts';

/** POST /trips, which starts a search, is in MatchingController. */
@Controller('trips')
export class TripsController {
  constructor(
    private readonly tripQueriesService: TripQueriesService,
    private readonly tripCommandsService: TripCommandsService,
  ) {}

  @Get()
  @RespondWith(tripPageSchema)
  listCompletedTrips(
    @CurrentSession() session: Session,
    @Query({ schema: listTripsQuerySchema }) query: ListTripsQuery,
  ): Promise<TripPage> {
    return this.tripQueriesService.listCompletedTrips(session, query.cursor);
  }

  @Get('active')
  @RespondWith(activeTripResponseSchema)
  getActiveTrip(@CurrentUserId() userId: string): Promise<ActiveTripResponse> {
    return this.tripQueriesService.getActiveTrip(userId);
  }

  @Get(':id')
  @RespondWith(tripSchema)
  getTrip(@CurrentUserId() userId: string, @IdParameter() tripId: string): Promise<Trip> {
    return this.tripQueriesService.getTrip(userId, tripId);
  }

  @Post(':id/cancel')
  @RespondWith(tripSchema)
  cancelTrip(@CurrentUserId() userId: string, @IdParameter() tripId: string): Promise<Trip> {
    return this.tripCommandsService.cancelTrip(userId, tripId);
  }

  @Post(':id/arrive')
  @RequireRole('driver')
  @RespondWith(tripSchema)
  markArrived(@CurrentUserId() driverId: string, @IdParameter() tripId: string): Promise<Trip> {
    return this.tripCommandsService.markArrived(driverId, tripId);
  }

  @Post(':id/start')
  @RequireRole('driver')
  @RespondWith(tripSchema)
  startTrip(@CurrentUserId() driverId: string, @IdParameter() tripId: string): Promise<Trip> {
    return this.tripCommandsService.startTrip(driverId, tripId);
  }

  @Post(':id/complete')
  @RequireRole('driver')
  @RespondWith(tripSchema)
  completeTrip(
    @CurrentUserId() driverId: string,
    @IdParameter() tripId: string,
    @Body({ schema: completeTripRequestSchema }) body: CompleteTripRequest,
  ): Promise<Trip> {
    return this.tripCommandsService.completeTrip(driverId, tripId, body);
  }

  @Post(':id/messages')
  @RespondWith(tripSchema)
  sendMessage(
    @CurrentUserId() userId: string,
    @IdParameter() tripId: string,
    @Body({ schema: sendTripMessageRequestSchema }) body: SendTripMessageRequest,
  ): Promise<Trip> {
    return this.tripCommandsService.sendMessage(userId, tripId, body);
  }
}
