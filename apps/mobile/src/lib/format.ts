import { roundDistanceKm, type Coordinates } from '@tipahiya/shared';
import { Decimal } from 'decimal.js';
import type { TFunction } from 'i18next';

// Matches each digit that precedes the last three digits or an earlier pair of digits.
const INDIAN_GROUPING_PATTERN = /\d(?=(\d{2})*\d{3}\.)/g;
const INDIAN_MOBILE_PATTERN = /^\+91([6-9]\d{4})(\d{5})$/;

/** Returns "₹1,23,456" or "₹7.50": paise appear only when there are any. */
export function formatRupees(amount: string | number): string {
  const value = new Decimal(amount);
  const digits = value.abs().toFixed(2).replace(INDIAN_GROUPING_PATTERN, '$&,').replace(/\.00$/, '');
  return `${value.lessThan(0) ? '−' : ''}₹${digits}`;
}

/** Returns "850 m" or "5.4 km". */
export function formatDistance(t: TFunction, distanceKm: number): string {
  const distanceM = Math.round(distanceKm * 100) * 10;
  if (distanceM < 1000) return t('common.units.metres', { distance: distanceM });
  return t('common.units.kilometres', { distance: Math.round(distanceM / 100) / 10 });
}

/** Returns "5.43 km", with the precision from which the tip is calculated. */
export function formatBilledDistance(t: TFunction, distanceKm: number): string {
  return t('common.units.kilometres', { distance: roundDistanceKm(distanceKm) });
}

/** Returns "₹3/km". */
export function formatRatePerKm(t: TFunction, ratePerKm: string): string {
  return t('common.units.perKilometre', { amount: formatRupees(ratePerKm) });
}

/** Returns "+91 98765 43210" for an Indian mobile number in E.164 format, and any other number unchanged. */
export function formatPhone(phone: string): string {
  return phone.replace(INDIAN_MOBILE_PATTERN, '+91 $1\u00A0$2');
}

/** Returns "12.9352, 77.6245", which is accurate to about 10 m. */
export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(4)}, ${lng.toFixed(4)}`;
}

/** Returns "9:05" for 545 seconds. */
export function formatCountdown(totalSeconds: number): string {
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}
