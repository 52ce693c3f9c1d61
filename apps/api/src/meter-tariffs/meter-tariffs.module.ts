import { Module } from '@nestjs/common';
import { MeterTariffsController } from './meter-tariffs.controller.ts';
import { MeterTariffsService } from './meter-tariffs.service.ts';

@Module({ controllers: [MeterTariffsController], providers: [MeterTariffsService] })
export class MeterTariffsModule {}
