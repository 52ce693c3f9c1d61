import { Module } from '@nestjs/common';
import { SessionsModule } from '../sessions/sessions.module.ts';
import { ProcessLockService } from './process-lock.service.ts';
import { RealtimeGateway } from './realtime.gateway.ts';

@Module({
  imports: [SessionsModule],
  providers: [RealtimeGateway, ProcessLockService],
  exports: [RealtimeGateway, ProcessLockService],
})
export class RealtimeModule {}
