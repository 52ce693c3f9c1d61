import { normaliseDigits } from './digits.ts';
import type { ParseResult } from './parse-result.ts';

export type DocumentRefusalReason = 'empty' | 'wrong_format';

// State, district, optional series and number (KA01AB1234), or the Bharat series (22BH1234AA).
const VEHICLE_NO_PATTERN = /^([A-Z]{2}\d{1,2}[A-Z]{0,3}\d{1,4}|\d{2}BH\d{4}[A-Z]{1,2})$/;
// Each state has had its own licence and badge formats, so only the alphabet and the length are checked.
const LICENCE_NO_PATTERN = /^(?=.*\d)[A-Z\d/]{5,25}$/;
const BADGE_NO_PATTERN = /^(?=.*\d)[A-Z\d/]{1,25}$/;

function parseDocumentNo(input: string, pattern: RegExp): ParseResult<DocumentRefusalReason> {
  const value = normaliseDigits(input)
    .replace(/[\s.,_\p{Pd}]/gu, '')
    .toUpperCase();
  if (value === '') return { success: false, reason: 'empty' };
  if (!pattern.test(value)) return { success: false, reason: 'wrong_format' };
  return { success: true, value };
}

export function parseVehicleNo(input: string): ParseResult<DocumentRefusalReason> {
  return parseDocumentNo(input.replaceAll('/', ''), VEHICLE_NO_PATTERN);
}

export function parseLicenceNo(input: string): ParseResult<DocumentRefusalReason> {
  return parseDocumentNo(input, LICENCE_NO_PATTERN);
}

export function parseBadgeNo(input: string): ParseResult<DocumentRefusalReason> {
  return parseDocumentNo(input, BADGE_NO_PATTERN);
}
