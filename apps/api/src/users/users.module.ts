import { Module } from '@nestjs/common';
import { RealtimeModule } from '../realtime/realtime.module.ts';
import { UsersController } from './users.controller.ts';
import { UsersService } from './users.service.ts';

@Module({ imports: [RealtimeModule], controllers: [UsersController], providers: [UsersService] })
export class UsersModule {}
