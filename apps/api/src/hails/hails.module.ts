import { Module } from '@nestjs/common';
import { RealtimeModule } from '../realtime/realtime.module.ts';
import { HailPublisher } from './hail.publisher.ts';
import { HailsController } from './hails.controller.ts';
import { HailsService } from './hails.service.ts';

@Module({
  imports: [RealtimeModule],
  controllers: [HailsController],
  providers: [HailsService, HailPublisher],
  exports: [HailsService, HailPublisher],
})
export class HailsModule {}
