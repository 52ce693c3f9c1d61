import { setTimeout } from 'node:timers/promises';
import type { Ping } from './tracking.repository.ts';

const BATCH_INTERVAL_MS = 100;

/** The latest ping of each driver, by driver id. */
export type PingBatch = Map<string, Ping>;

/** Collects pings for BATCH_INTERVAL_MS, because one statement per batch costs a fraction of one per ping. */
export class PingBatcher {
  private openBatch: PingBatch = new Map();
  private latestWrite: Promise<void> = Promise.resolve();

  constructor(private readonly writeBatch: (batch: PingBatch) => Promise<void>) {}

  /** Settles when the batch that holds `ping` has been written. */
  addPing(ping: Ping): Promise<void> {
    if (this.openBatch.size === 0) this.latestWrite = this.writeOpenBatchAfter(this.latestWrite);
    this.openBatch.set(ping.driverId, ping);
    return this.latestWrite;
  }

  async waitUntilIdle(): Promise<void> {
    await Promise.allSettled([this.latestWrite]);
  }

  /** Writes never overlap, so a slow database gets larger batches instead of more connections. */
  private async writeOpenBatchAfter(previousWrite: Promise<void>): Promise<void> {
    await Promise.allSettled([previousWrite, setTimeout(BATCH_INTERVAL_MS)]);
    const batch = this.openBatch;
    this.openBatch = new Map();
    await this.writeBatch(batch);
  }
}
