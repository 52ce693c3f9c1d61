import { Controller, Get, Post } from '@nestjs/common';
import { hailSchema, type Hail } from '@tipahiya/shared';
import { IdParameter } from '../common/id-parameter.decorator.ts';
import { RespondWith, RespondWithNoContent } from '../common/response.decorators.ts';
import { CurrentUserId, RequireRole } from '../sessions/access.decorators.ts';
import { HailsService } from './hails.service.ts';

@Controller('hails')
@RequireRole('driver')
export class HailsController {
  constructor(private readonly hailsService: HailsService) {}

  @Get()
  @RespondWith(hailSchema.array())
  listPendingHails(@CurrentUserId() driverId: string): Promise<Hail[]> {
    return this.hailsService.listPendingHails(driverId);
  }

  @Post(':id/ignore')
  @RespondWithNoContent()
  ignoreHail(@CurrentUserId() driverId: string, @IdParameter() hailId: string): Promise<void> {
    return this.hailsService.ignoreHail(driverId, hailId);
  }
}
