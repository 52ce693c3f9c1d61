import { DRIVER_PHONE_TTL_MS } from '../limits.ts';
import type { TripStatus } from '../schemas/trip.ts';
import { isActiveStatus } from './trip-status.ts';

const INDIC_VIRAMA_PATTERN = /[\u094D\u09CD\u0A4D\u0ACD\u0B4D\u0BCD\u0C4D\u0CCD\u0D4D]$/;

/** Returns the first letter of `name` with its vowel sign: "R" for "ramesh", "सु" for "सुरेश". */
export function getNameInitial(name: string): string {
  const firstLetter = /\p{L}\p{M}*/u.exec(name)?.[0] ?? '';
  return firstLetter.replace(INDIC_VIRAMA_PATTERN, '').toUpperCase();
}

/** Returns the first word of `name` that is not an initial: "Priya" for "K. S. Priya". */
export function getFirstName(name: string): string {
  const words = name.split(/[\s.]+/);
  return words.find((word) => word.length > 1) ?? name;
}

export function isDriverPhoneVisible(
  trip: { status: TripStatus; completedAt: Date | null },
  now: Date,
): boolean {
  if (trip.completedAt) return now.getTime() - trip.completedAt.getTime() < DRIVER_PHONE_TTL_MS;
  return isActiveStatus(trip.status);
}
