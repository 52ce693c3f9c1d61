import { Module } from '@nestjs/common';
import { DriversModule } from '../drivers/drivers.module.ts';
import { RealtimeModule } from '../realtime/realtime.module.ts';
import { SessionsModule } from '../sessions/sessions.module.ts';
import { SmsModule } from '../sms/sms.module.ts';
import { AuthController } from './auth.controller.ts';
import { AuthService } from './auth.service.ts';
import { SignInCodesService } from './sign-in-codes.service.ts';

@Module({
  imports: [DriversModule, RealtimeModule, SessionsModule, SmsModule],
  controllers: [AuthController],
  providers: [AuthService, SignInCodesService],
})
export class AuthModule {}
