import { ApiError, normaliseDigits } from '@tipahiya/shared';

// '0123 and ="0123" are the two ways to make a spreadsheet keep digits as text.
const TEXT_MARKER_PATTERN = /^'|^="|"$/g;
const SCIENTIFIC_NOTATION_PATTERN = /^\d([.,]\d+)?E\+?\d+$/i;
const FORMATTED_INTEGER_PATTERN = /^(?<digits>\d[\d, ]*)(\.0+)?$/;

/** Returns an identifier, such as a phone number, without the formatting that a spreadsheet gives to a number. */
export function removeNumberFormat(cell: string): string {
  const text = normaliseDigits(cell).trim().replace(TEXT_MARKER_PATTERN, '');
  if (SCIENTIFIC_NOTATION_PATTERN.test(text)) {
    throw new ApiError(
      'INVALID_INPUT',
      `"${cell}" is in scientific notation, which drops digits; format the column as Text and enter the value again`,
    );
  }
  return FORMATTED_INTEGER_PATTERN.exec(text)?.groups?.digits?.replace(/\D/g, '') ?? text;
}
