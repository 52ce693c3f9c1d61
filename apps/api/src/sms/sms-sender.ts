export type SmsKind = 'sign_in' | 'arrived' | 'cancelled';

export interface SmsMessage {
  /** In E.164 format. */
  phone: string;
  kind: SmsKind;
  text: string;
}

export interface SmsSender {
  /** Rejects when the gateway does not accept the message. The error is logged, so it must hold no part of it. */
  send(message: SmsMessage): Promise<void>;
}
