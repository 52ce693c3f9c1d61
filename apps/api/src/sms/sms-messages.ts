import type { SmsMessage } from './sms-sender.ts';

// Operators register these texts as DLT templates. Carriers block a text that differs from its template.

export function createSignInSms(phone: string, code: string): SmsMessage {
  return {
    phone,
    kind: 'sign_in',
    text: `${code} is your Tipahiya sign-in code. Do not share it with anyone.`,
  };
}

export function createArrivedSms(phone: string, vehicleNo: string): SmsMessage {
  return { phone, kind: 'arrived', text: `Your Tipahiya driver has arrived. Look for vehicle ${vehicleNo}.` };
}

export function createCancelledSms(phone: string): SmsMessage {
  return {
    phone,
    kind: 'cancelled',
    text: 'Your Tipahiya trip was cancelled. Open the app to search again.',
  };
}
