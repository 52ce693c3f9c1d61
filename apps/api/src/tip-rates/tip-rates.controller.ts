import { Controller, Get } from '@nestjs/common';
import { tipRateSchema, type TipRate } from '@tipahiya/shared';
import { RespondWith } from '../common/response.decorators.ts';
import { TipRatesService } from './tip-rates.service.ts';

@Controller('tip-rates')
export class TipRatesController {
  constructor(private readonly tipRatesService: TipRatesService) {}

  @Get()
  @RespondWith(tipRateSchema.array())
  listTipRates(): Promise<TipRate[]> {
    return this.tipRatesService.listTipRates();
  }
}
