import type { NotificationEvent, NotificationKind, NotificationPayload } from '@tipahiya/shared';

export interface PushSender {
  send(userId: string, kind: NotificationKind, payload: NotificationPayload): Promise<void>;
}

/** The ways in which the server itself can reach a user. */
export interface PushChannels {
  /** Resolves to whether any of the user's apps acknowledged the event in time. */
  sendOverSocket(userId: string, event: NotificationEvent): Promise<boolean>;
  /** Does nothing for a kind that has no SMS text. */
  sendBySms(userId: string, event: NotificationEvent): Promise<void>;
}

export class SocketPushSender implements PushSender {
  constructor(private readonly channels: PushChannels) {}

  async send(userId: string, kind: NotificationKind, payload: NotificationPayload): Promise<void> {
    const isAcknowledged = await this.channels.sendOverSocket(userId, { kind, payload });
    if (!isAcknowledged) await this.channels.sendBySms(userId, { kind, payload });
  }
}
