import type { PushSender } from '@tipahiya/api';
import type { NotificationEvent, NotificationKind, NotificationPayload } from '@tipahiya/shared';

export interface PushMessage extends NotificationEvent {
  userId: string;
}

/** Passes each message to `recordMessage`, then to `nextSender`. */
export class RecordingPushSender implements PushSender {
  constructor(
    private readonly recordMessage: (message: PushMessage) => void,
    private readonly nextSender: PushSender,
  ) {}

  send(userId: string, kind: NotificationKind, payload: NotificationPayload): Promise<void> {
    this.recordMessage({ userId, kind, payload });
    return this.nextSender.send(userId, kind, payload);
  }
}
