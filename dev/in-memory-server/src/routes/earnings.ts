import { calculateTotalAmount, DAY_MS, INDIA_TIME_ZONE, type Earnings } from '@tipahiya/shared';
import type { Store, TripRecord } from '../store.ts';
import type { AddRoute } from './route-table.ts';

const DAY_COUNT = 7;
// The en-CA locale formats a date as YYYY-MM-DD.
const indianDateFormat = new Intl.DateTimeFormat('en-CA', { timeZone: INDIA_TIME_ZONE });

function sumAmounts(trips: TripRecord[], field: 'fare' | 'tip'): string {
  return trips.reduce((total, trip) => calculateTotalAmount(total, trip[field] ?? '0'), '0.00');
}

export function calculateTipBalance(store: Store, driverId: string): string {
  return sumAmounts(store.listTrips(driverId), 'tip');
}

export function addEarningsRoute(addRoute: AddRoute, store: Store, paymentInstructions: string | null): void {
  addRoute('get', '/drivers/me/earnings', 'driver', ({ user }): Earnings => {
    const days = Array.from({ length: DAY_COUNT }, (_, ageInDays) => {
      const date = indianDateFormat.format(store.now.getTime() - ageInDays * DAY_MS);
      const trips = store
        .listTrips(user.id)
        .filter(({ completedAt }) => completedAt && indianDateFormat.format(new Date(completedAt)) === date);
      return {
        date,
        tripCount: trips.length,
        fareTotal: sumAmounts(trips, 'fare'),
        tipTotal: sumAmounts(trips, 'tip'),
      };
    }).reverse();
    return { days, tipBalance: calculateTipBalance(store, user.id), paymentInstructions, settlements: [] };
  });
}
