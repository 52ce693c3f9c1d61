import { Module } from '@nestjs/common';
import { SessionsModule } from '../sessions/sessions.module.ts';
import { RealtimeGateway } from './realtime.gateway.ts';

@Module({ imports: [SessionsModule], providers: [RealtimeGateway], exports: [RealtimeGateway] })
export class RealtimeModule {}
