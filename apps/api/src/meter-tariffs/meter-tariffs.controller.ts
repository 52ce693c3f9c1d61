import { Controller, Get } from '@nestjs/common';
import { meterTariffSchema, type MeterTariff } from '@tipahiya/shared';
import { RespondWith } from '../common/response.decorators.ts';
import { MeterTariffsService } from './meter-tariffs.service.ts';

@Controller('meter-tariffs')
export class MeterTariffsController {
  constructor(private readonly meterTariffsService: MeterTariffsService) {}

  @Get()
  @RespondWith(meterTariffSchema.array())
  listMeterTariffs(): Promise<MeterTariff[]> {
    return this.meterTariffsService.listMeterTariffs();
  }
}
