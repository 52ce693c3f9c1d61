import { Decimal } from 'decimal.js';
import type { MeterTariff } from '../schemas/pricing.ts';

// Road distance as a multiple of the straight-line distance.
const MIN_DETOUR_FACTOR = 1.15;
const MAX_DETOUR_FACTOR = 1.45;
const MEAN_DETOUR_FACTOR = (MIN_DETOUR_FACTOR + MAX_DETOUR_FACTOR) / 2;
const CITY_SPEED_KM_PER_HOUR = 18;

type TariffRates = Pick<MeterTariff, 'minimumFare' | 'minimumFareDistanceKm' | 'ratePerKm'>;

export interface FareRange {
  minFare: string;
  maxFare: string;
}

function calculateMeterFare(roadDistanceKm: Decimal, tariff: TariffRates): string {
  const extraDistanceKm = Decimal.max(0, roadDistanceKm.minus(tariff.minimumFareDistanceKm));
  return extraDistanceKm.times(tariff.ratePerKm).plus(tariff.minimumFare).toFixed(0, Decimal.ROUND_HALF_UP);
}

/** Returns the approximate daytime meter fare in whole rupees. */
export function estimateMeterFareRange(routeDistanceKm: number, tariff: TariffRates): FareRange {
  return {
    minFare: calculateMeterFare(Decimal.mul(routeDistanceKm, MIN_DETOUR_FACTOR), tariff),
    maxFare: calculateMeterFare(Decimal.mul(routeDistanceKm, MAX_DETOUR_FACTOR), tariff),
  };
}

/** Returns the approximate driving time in whole minutes, at least 1. */
export function estimateArrivalMinutes(straightLineDistanceKm: number): number {
  const durationHours = (straightLineDistanceKm * MEAN_DETOUR_FACTOR) / CITY_SPEED_KM_PER_HOUR;
  return Math.max(1, Math.round(durationHours * 60));
}
