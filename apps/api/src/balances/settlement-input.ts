import { MAX_SETTLEMENT_REFERENCE_LENGTH, MAX_SETTLEMENT_RUPEES } from '@tipahiya/database';
import { ApiError, parseAmount, parseRequiredLine, type AmountRefusalReason } from '@tipahiya/shared';
import { Decimal } from 'decimal.js';
import { removeNumberFormat } from '../csv/identifier-cell.ts';

const AMOUNT_REFUSALS: Record<AmountRefusalReason, string> = {
  empty: 'is empty',
  not_an_amount: 'is not a number of rupees',
  ambiguous_comma: 'has a comma that does not group digits; write paise after a point',
  too_many_decimals: 'has more than two decimals',
};

function createFieldError(field: string, input: string, refusal: string): ApiError {
  return new ApiError('INVALID_INPUT', `${field} "${input}" ${refusal}`);
}

export function parseSettlementAmount(input: string): string {
  // A spreadsheet's accounting format writes -50 as (50.00) or ₹ (50.00).
  const amount = parseAmount(input.replace(/\((.+)\)$/, '-$1'));
  if (!amount.success) throw createFieldError('amount', input, AMOUNT_REFUSALS[amount.reason]);

  const magnitude = Decimal.abs(amount.value);
  if (magnitude.isZero() || magnitude.greaterThan(MAX_SETTLEMENT_RUPEES)) {
    throw createFieldError('amount', input, `is out of range, expected ±0.01 to ±${MAX_SETTLEMENT_RUPEES}`);
  }
  return amount.value;
}

/** Returns one form for all spellings of a reference: upper case, and without the zeros that a spreadsheet drops. */
export function parseSettlementReference(input: string): string {
  const text = removeNumberFormat(input)
    .replace(/^0+(?=\d+$)/, '')
    .toUpperCase();
  // A word such as "cash" would be used again, and the second payment would be skipped as a repeat.
  if (!/\d/.test(text)) {
    throw createFieldError('reference', input, 'has no digit, expected a UPI reference or a receipt number');
  }
  const reference = parseRequiredLine(text, MAX_SETTLEMENT_REFERENCE_LENGTH);
  if (reference.success) return reference.value;
  throw createFieldError('reference', input, `has more than ${MAX_SETTLEMENT_REFERENCE_LENGTH} characters`);
}
