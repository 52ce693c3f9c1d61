import { Module } from '@nestjs/common';
import { SmsService } from './sms.service.ts';

@Module({ providers: [SmsService], exports: [SmsService] })
export class SmsModule {}
