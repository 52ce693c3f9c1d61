import { Inject, Injectable } from '@nestjs/common';
import { Database, type SettlementRow } from '@tipahiya/database';
import type { Earnings, Settlement } from '@tipahiya/shared';
import { getTipBalance } from '../balances/balances.repository.ts';
import { listLatestSettlements } from '../balances/settlements.repository.ts';
import { Clock } from '../common/clock.ts';
import { CONFIG, type Config } from '../common/config.ts';
import { createDateRange, formatIndianDate, listDates } from '../common/indian-date.ts';
import { listDailyEarnings } from './earnings.repository.ts';

const DAY_COUNT = 7;
const NO_EARNINGS = { tripCount: 0, fareTotal: '0.00', tipTotal: '0' };

function mapSettlement({ id, amount, reference, settledAt }: SettlementRow): Settlement {
  return { id, amount, reference, settledAt: settledAt.toISOString() };
}

@Injectable()
export class EarningsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    @Inject(CONFIG) private readonly config: Config,
  ) {}

  async getEarnings(driverId: string): Promise<Earnings> {
    const { executor } = this.database;
    const range = createDateRange(formatIndianDate(this.clock.getCurrentTime()), DAY_COUNT);
    const daysWithTrips = await listDailyEarnings(executor, driverId, range);
    const settlements = await listLatestSettlements(executor, driverId);

    return {
      days: listDates(range).map(
        (date) => daysWithTrips.find((day) => day.date === date) ?? { date, ...NO_EARNINGS },
      ),
      tipBalance: await getTipBalance(executor, driverId),
      paymentInstructions: this.config.PAYMENT_INSTRUCTIONS ?? null,
      settlements: settlements.map(mapSettlement),
    };
  }
}
