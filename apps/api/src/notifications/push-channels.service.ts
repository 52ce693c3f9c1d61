import { Injectable } from '@nestjs/common';
import { Database } from '@tipahiya/database';
import type { NotificationEvent } from '@tipahiya/shared';
import { RealtimeGateway } from '../realtime/realtime.gateway.ts';
import { createArrivedSms, createCancelledSms } from '../sms/sms-messages.ts';
import { SmsService } from '../sms/sms.service.ts';
import { getUser } from '../users/users.repository.ts';
import type { PushChannels } from './push-sender.ts';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 4000;

@Injectable()
export class PushChannelsService implements PushChannels {
  constructor(
    private readonly database: Database,
    private readonly realtimeGateway: RealtimeGateway,
    private readonly smsService: SmsService,
  ) {}

  sendOverSocket(userId: string, event: NotificationEvent): Promise<boolean> {
    return new Promise((resolve) => {
      // emitWithAck() would reject when one of the user's sockets is stale, even if another has acknowledged.
      this.realtimeGateway
        .getUserRoom(userId)
        .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
        .emit('notification', event, (_timeoutError: Error, acknowledgements: unknown[] = []) =>
          resolve(acknowledgements.length > 0),
        );
    });
  }

  async sendBySms(userId: string, { kind, payload }: NotificationEvent): Promise<void> {
    if (kind !== 'arrived' && kind !== 'cancelled') return;
    const { phone } = await getUser(this.database.executor, userId);
    if (phone === null) return;

    const message =
      kind === 'arrived' ? createArrivedSms(phone, payload.vehicleNo ?? '') : createCancelledSms(phone);
    await this.smsService.sendMessage(message);
  }
}
