import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';
import { SIGN_IN_CODE_LENGTH } from '../limits.ts';
import { normaliseDigits } from './digits.ts';
import type { ParseResult } from './parse-result.ts';

export type PhoneRefusalReason = 'not_indian' | 'wrong_length' | 'not_mobile';

const NATIONAL_NUMBER_LENGTH = 10;

/** Returns an Indian mobile number in E.164 format. */
export function parsePhone(input: string): ParseResult<PhoneRefusalReason> {
  const phoneNumber = parsePhoneNumberFromString(normaliseDigits(input).replace(/\s/g, ''), 'IN');
  if (phoneNumber && phoneNumber.countryCallingCode !== '91') return { success: false, reason: 'not_indian' };
  if (phoneNumber?.nationalNumber.length !== NATIONAL_NUMBER_LENGTH) {
    return { success: false, reason: 'wrong_length' };
  }
  if (!phoneNumber.isValid()) return { success: false, reason: 'not_mobile' };
  return { success: true, value: phoneNumber.number };
}

export function parseSignInCode(input: string): ParseResult<'not_six_digits'> {
  const code = normaliseDigits(input).replace(/[\s-]/g, '');
  if (!/^\d+$/.test(code) || code.length !== SIGN_IN_CODE_LENGTH) {
    return { success: false, reason: 'not_six_digits' };
  }
  return { success: true, value: code };
}
