import {
  MAX_ADDRESS_NOTE_LENGTH,
  MAX_ADDRESS_TEXT_LENGTH,
  MAX_COMMENT_LENGTH,
  MAX_GEOCODE_QUERY_LENGTH,
  MAX_LABEL_LENGTH,
  MAX_NAME_LENGTH,
} from '../limits.ts';
import type { ParseResult } from './parse-result.ts';

export type TextRefusalReason = 'empty' | 'too_long';

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/**
 * Removes the invisible direction marks of pasted text. PostgreSQL cannot store NUL or a lone surrogate, so these
 * become spaces, with the other control characters.
 */
function normaliseLine(input: string): string {
  return input
    .replace(/[\u200E\u200F\u202A-\u202E\u2066-\u2069]/g, '')
    .normalize('NFC')
    .replace(/[\s\u200B\p{Cc}\p{Cs}]+/gu, ' ')
    .trim();
}

function parseOptionalText(value: string, maxLength: number): ParseResult<'too_long'> {
  if (countCodePoints(value) > maxLength) return { success: false, reason: 'too_long' };
  return { success: true, value };
}

/** Returns `input` as one trimmed, NFC-normalised line of 1 to `maxLength` code points. */
export function parseRequiredLine(input: string, maxLength: number): ParseResult<TextRefusalReason> {
  const value = normaliseLine(input);
  if (value === '') return { success: false, reason: 'empty' };
  return parseOptionalText(value, maxLength);
}

export function parseName(input: string): ParseResult<TextRefusalReason> {
  return parseRequiredLine(input, MAX_NAME_LENGTH);
}

export function parseLabel(input: string): ParseResult<TextRefusalReason> {
  return parseRequiredLine(input, MAX_LABEL_LENGTH);
}

export function parseAddressText(input: string): ParseResult<TextRefusalReason> {
  return parseRequiredLine(input, MAX_ADDRESS_TEXT_LENGTH);
}

export function parseGeocodeQuery(input: string): ParseResult<TextRefusalReason> {
  return parseRequiredLine(input, MAX_GEOCODE_QUERY_LENGTH);
}

export function parseAddressNote(input: string): ParseResult<'too_long'> {
  return parseOptionalText(normaliseLine(input), MAX_ADDRESS_NOTE_LENGTH);
}

export function parseComment(input: string): ParseResult<'too_long'> {
  return parseOptionalText(input.split('\n').map(normaliseLine).join('\n').trim(), MAX_COMMENT_LENGTH);
}
