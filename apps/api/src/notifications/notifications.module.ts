import { Module } from '@nestjs/common';
import { RealtimeModule } from '../realtime/realtime.module.ts';
import { SmsModule } from '../sms/sms.module.ts';
import { NotificationsService } from './notifications.service.ts';
import { PushChannelsService } from './push-channels.service.ts';

@Module({
  imports: [RealtimeModule, SmsModule],
  providers: [NotificationsService, PushChannelsService],
  exports: [NotificationsService],
})
export class NotificationsModule {}
