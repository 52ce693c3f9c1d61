import { Module } from '@nestjs/common';
import { HailsModule } from '../hails/hails.module.ts';
import { NotificationsModule } from '../notifications/notifications.module.ts';
import { RealtimeModule } from '../realtime/realtime.module.ts';
import { TrackingController } from './tracking.controller.ts';
import { TrackingGateway } from './tracking.gateway.ts';
import { TrackingService } from './tracking.service.ts';

@Module({
  imports: [HailsModule, NotificationsModule, RealtimeModule],
  controllers: [TrackingController],
  providers: [TrackingService, TrackingGateway],
})
export class TrackingModule {}
