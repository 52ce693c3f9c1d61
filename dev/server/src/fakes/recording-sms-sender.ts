import type { SmsMessage, SmsSender } from '@tipahiya/api';

export class RecordingSmsSender implements SmsSender {
  readonly messages: SmsMessage[] = [];

  constructor(private readonly handleMessage?: (message: SmsMessage) => void) {}

  send(message: SmsMessage): Promise<void> {
    this.messages.push(message);
    this.handleMessage?.(message);
    return Promise.resolve();
  }

  /** `phone` is in E.164 format. */
  findLatestCode(phone: string): string | undefined {
    const message = this.messages.findLast(
      (candidate) => candidate.phone === phone && candidate.kind === 'sign_in',
    );
    return message?.text.match(/\d+/)?.[0];
  }
}
