import { Module } from '@nestjs/common';
import { TipRatesController } from './tip-rates.controller.ts';
import { TipRatesService } from './tip-rates.service.ts';

@Module({ controllers: [TipRatesController], providers: [TipRatesService] })
export class TipRatesModule {}
