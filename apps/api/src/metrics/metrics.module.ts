import { Module } from '@nestjs/common';
import { RealtimeModule } from '../realtime/realtime.module.ts';
import { CityMetricsService } from './city-metrics.service.ts';
import { MetricsListenerService } from './metrics-listener.service.ts';
import { ProcessMetricsService } from './process-metrics.service.ts';

@Module({
  imports: [RealtimeModule],
  providers: [CityMetricsService, MetricsListenerService, ProcessMetricsService],
})
export class MetricsModule {}
