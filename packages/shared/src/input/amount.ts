import { Decimal } from 'decimal.js';
import { MAX_FARE_RUPEES, MIN_FARE_RUPEES } from '../limits.ts';
import { normaliseDigits } from './digits.ts';
import type { ParseResult } from './parse-result.ts';

export type AmountRefusalReason = 'empty' | 'not_an_amount' | 'ambiguous_comma' | 'too_many_decimals';
export type FareRefusalReason = AmountRefusalReason | 'below_minimum' | 'above_maximum';

// "Rupees" and its abbreviations in English, then in the Devanagari, Kannada, Tamil and Telugu scripts.
const CURRENCY_MARK_PATTERN =
  /(₹|rupees?|rs|inr|(रु|रू)(पये|पए|पया)?|(ರೂ|ರು)(ಪಾಯಿ)?|ரூ(பாய்)?|రూ(పాయలు|పాయి)?)[.:]?|\/[-=]/gi;
const NUMBER_PATTERN = /^(?<sign>[-+]?)\s*(?<rupees>\d[\d,]*)(\.(?<paise>\d*))?$/;
// No grouping, Indian grouping (1,00,000) or international grouping (100,000).
const DIGIT_GROUPING_PATTERN = /^(\d+|[1-9]\d?(,\d{2})*,\d{3}|[1-9]\d{0,2}(,\d{3})+)$/;

/** Returns a rupee amount, which may be negative, as a decimal string with two decimals. */
export function parseAmount(input: string): ParseResult<AmountRefusalReason> {
  const text = normaliseDigits(input).replace(CURRENCY_MARK_PATTERN, ' ').replace('−', '-').trim();
  if (text === '') return { success: false, reason: 'empty' };

  const { sign = '', rupees, paise = '' } = NUMBER_PATTERN.exec(text)?.groups ?? {};
  if (rupees === undefined) return { success: false, reason: 'not_an_amount' };
  if (!DIGIT_GROUPING_PATTERN.test(rupees)) return { success: false, reason: 'ambiguous_comma' };
  if (paise.length > 2) return { success: false, reason: 'too_many_decimals' };
  return { success: true, value: new Decimal(`${sign}${rupees.replaceAll(',', '')}.${paise}`).toFixed(2) };
}

export function parseFare(input: string): ParseResult<FareRefusalReason> {
  const amount = parseAmount(input);
  if (!amount.success) return amount;

  const fare = new Decimal(amount.value);
  if (fare.lessThan(MIN_FARE_RUPEES)) return { success: false, reason: 'below_minimum' };
  if (fare.greaterThan(MAX_FARE_RUPEES)) return { success: false, reason: 'above_maximum' };
  return amount;
}
