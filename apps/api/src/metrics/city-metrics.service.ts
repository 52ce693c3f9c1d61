import { Injectable } from '@nestjs/common';
import { Database, isDatabaseUnavailable, smsCategoryEnum } from '@tipahiya/database';
import { ACTIVE_TRIP_STATUSES } from '@tipahiya/shared';
import { Gauge, Registry } from 'prom-client';
import { Clock } from '../common/clock.ts';
import { formatIndianDate } from '../common/indian-date.ts';
import {
  countActiveTripsByStatus,
  countOnlineDrivers,
  countPendingDrivers,
  listSmsCounts,
} from './metrics.repository.ts';

function addGauge(registry: Registry, name: string, help: string, labelNames: string[] = []): Gauge {
  return new Gauge({ name, help, labelNames, registers: [registry] });
}

/** Metrics that are read from the database at each scrape, and so are the same in every server process. */
@Injectable()
export class CityMetricsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  /** Returns a new registry, so that a database outage leaves no stale values. */
  async collectMetrics(): Promise<Registry> {
    const registry = new Registry();
    const databaseUpGauge = addGauge(registry, 'tipahiya_database_up', '1 when the database answers');
    try {
      await this.addTripMetrics(registry);
      await this.addDriverMetrics(registry);
      await this.addSmsMetrics(registry);
      databaseUpGauge.set(1);
    } catch (error) {
      if (!isDatabaseUnavailable(error)) throw error;
      databaseUpGauge.set(0);
    }
    return registry;
  }

  private async addTripMetrics(registry: Registry): Promise<void> {
    const rows = await countActiveTripsByStatus(this.database.executor);
    const gauge = addGauge(registry, 'tipahiya_active_trips', 'Trips that have not ended', ['status']);
    for (const status of ACTIVE_TRIP_STATUSES) {
      gauge.set({ status }, rows.find((row) => row.status === status)?.tripCount ?? 0);
    }
  }

  private async addDriverMetrics(registry: Registry): Promise<void> {
    const onlineCount = await countOnlineDrivers(this.database.executor, this.clock.getCurrentTime());
    const pendingCount = await countPendingDrivers(this.database.executor);
    addGauge(registry, 'tipahiya_online_drivers', 'Online drivers with a recent location').set(onlineCount);
    addGauge(registry, 'tipahiya_pending_drivers', 'Drivers who await verification').set(pendingCount);
  }

  private async addSmsMetrics(registry: Registry): Promise<void> {
    const rows = await listSmsCounts(this.database.executor, formatIndianDate(this.clock.getCurrentTime()));
    const gauge = addGauge(registry, 'tipahiya_sms_today', 'SMS sent since midnight in India', ['category']);
    for (const category of smsCategoryEnum.enumValues) {
      gauge.set({ category }, rows.find((row) => row.category === category)?.messageCount ?? 0);
    }
  }
}
