import { StartupError, type Config } from '../common/config.ts';
import type { SmsKind, SmsMessage, SmsSender } from './sms-sender.ts';

const GATEWAY_TIMEOUT_MS = 4000;

const TEMPLATE_ID_SETTINGS = {
  sign_in: 'SMS_DLT_TEMPLATE_ID_SIGN_IN',
  arrived: 'SMS_DLT_TEMPLATE_ID_ARRIVED',
  cancelled: 'SMS_DLT_TEMPLATE_ID_CANCELLED',
} as const satisfies Record<SmsKind, keyof Config>;

export class KannelSmsSender implements SmsSender {
  constructor(private readonly config: Config) {
    // fetch() refuses such a URL with an error that quotes it, and so would log the phone number and the code.
    const { username, password } = new URL(config.SMS_GATEWAY_URL);
    if (username || password) {
      throw new StartupError(
        'setting SMS_GATEWAY_URL is invalid: expected the credentials as ?username=…&password=…, not before the host',
      );
    }
  }

  /** Kannel answers 202 both when it has passed the message on and when it has queued it. */
  async send(message: SmsMessage): Promise<void> {
    const response = await fetch(this.buildUrl(message), {
      redirect: 'manual',
      signal: AbortSignal.timeout(GATEWAY_TIMEOUT_MS),
    });
    await response.body?.cancel();
    if (!response.ok)
      throw new Error(`the SMS gateway answered with status ${response.status}, expected 202`);
  }

  private buildUrl(message: SmsMessage): URL {
    const url = new URL(this.config.SMS_GATEWAY_URL);
    url.searchParams.set('to', message.phone);
    url.searchParams.set('text', message.text);

    // Kannel sends each parameter as the SMPP field whose smpp-tlv group in kannel.conf has that name.
    const smppParameters = new URLSearchParams();
    const templateId = this.config[TEMPLATE_ID_SETTINGS[message.kind]];
    if (this.config.SMS_DLT_ENTITY_ID) smppParameters.set('entity_id', this.config.SMS_DLT_ENTITY_ID);
    if (templateId) smppParameters.set('template_id', templateId);
    if (smppParameters.size > 0) url.searchParams.set('meta-data', `?smpp?${smppParameters.toString()}`);
    return url;
  }
}
