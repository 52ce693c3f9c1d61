import { setTimeout } from 'node:timers/promises';
import type { Ping } from './tracking.repository.ts';

const BATCH_INTERVAL_MS = 100;

/** The latest ping of each driver, by driver id. */
export type PingBatch = Map<string, Ping>;

/** Collects pings for BATCH_INTERVAL_MS, because one statement per batch costs a fraction of one per ping. */
export class PingBatcher<Result> {
  private openBatch: PingBatch = new Map();
  private latestWrite: Promise<Result> | undefined;

  constructor(private readonly writeBatch: (batch: PingBatch) => Promise<Result>) {}

  /** Settles when the batch that holds `ping` has been written. */
  addPing(ping: Ping): Promise<Result> {
    if (!this.latestWrite || this.openBatch.size === 0) {
      this.latestWrite = this.writeOpenBatchAfter(this.latestWrite);
    }
    this.openBatch.set(ping.driverId, ping);
    return this.latestWrite;
  }

  async waitUntilIdle(): Promise<void> {
    await Promise.allSettled([this.latestWrite]);
  }

  /** Writes never overlap, so a slow database gets larger batches instead of more connections. */
  private async writeOpenBatchAfter(previousWrite: Promise<Result> | undefined): Promise<Result> {
    await Promise.allSettled([previousWrite, setTimeout(BATCH_INTERVAL_MS)]);
    const batch = this.openBatch;
    this.openBatch = new Map();
    return this.writeBatch(batch);
  }
}
