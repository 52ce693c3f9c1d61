import { Body, Controller, HttpStatus, Post } from '@nestjs/common';
import {
  createRatingRequestSchema,
  ratingSchema,
  type CreateRatingRequest,
  type Rating,
} from '@tipahiya/shared';
import { RespondWith } from '../common/response.decorators.ts';
import { CurrentUserId, RequireRole } from '../sessions/access.decorators.ts';
import { RatingsService } from './ratings.service.ts';

@Controller('ratings')
@RequireRole('rider')
export class RatingsController {
  constructor(private readonly ratingsService: RatingsService) {}

  @Post()
  @RespondWith(ratingSchema, HttpStatus.CREATED)
  rateTrip(
    @CurrentUserId() riderId: string,
    @Body({ schema: createRatingRequestSchema }) body: CreateRatingRequest,
  ): Promise<Rating> {
    return this.ratingsService.rateTrip(riderId, body);
  }
}
