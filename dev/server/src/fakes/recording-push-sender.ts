import type { PushSender } from '@tipahiya/api';
import type { NotificationEvent, NotificationKind, NotificationPayload } from '@tipahiya/shared';

export interface PushMessage extends NotificationEvent {
  userId: string;
}

/** Appends each message to `messages`, then passes it to `nextSender`. */
export class RecordingPushSender implements PushSender {
  constructor(
    private readonly messages: PushMessage[],
    private readonly nextSender: PushSender,
  ) {}

  send(userId: string, kind: NotificationKind, payload: NotificationPayload): Promise<void> {
    this.messages.push({ userId, kind, payload });
    return this.nextSender.send(userId, kind, payload);
  }
}
