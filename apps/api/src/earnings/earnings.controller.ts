import { Controller, Get } from '@nestjs/common';
import { earningsSchema, type Earnings } from '@tipahiya/shared';
import { RespondWith } from '../common/response.decorators.ts';
import { CurrentUserId, RequireRole } from '../sessions/access.decorators.ts';
import { EarningsService } from './earnings.service.ts';

@Controller('drivers/me/earnings')
@RequireRole('driver')
export class EarningsController {
  constructor(private readonly earningsService: EarningsService) {}

  @Get()
  @RespondWith(earningsSchema)
  getEarnings(@CurrentUserId() driverId: string): Promise<Earnings> {
    return this.earningsService.getEarnings(driverId);
  }
}
