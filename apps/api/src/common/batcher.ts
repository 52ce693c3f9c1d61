import { setTimeout } from 'node:timers/promises';

/** Collects items for `intervalMs`, because one statement per batch costs a fraction of one per item. */
export class Batcher<Item, Result> {
  private readonly openBatch: Item[] = [];
  private latestResult: Promise<Result> | undefined;

  constructor(
    private readonly intervalMs: number,
    private readonly processBatch: (items: Item[]) => Promise<Result>,
  ) {}

  /** Settles with the result of the batch that holds `item`. */
  addItem(item: Item): Promise<Result> {
    if (!this.latestResult || this.openBatch.length === 0) {
      this.latestResult = this.processOpenBatchAfter(this.latestResult);
    }
    this.openBatch.push(item);
    return this.latestResult;
  }

  async waitUntilIdle(): Promise<void> {
    await Promise.allSettled([this.latestResult]);
  }

  /** Batches never overlap, so a slow database gets larger batches instead of more connections. */
  private async processOpenBatchAfter(previousResult: Promise<Result> | undefined): Promise<Result> {
    await Promise.allSettled([previousResult, setTimeout(this.intervalMs)]);
    return this.processBatch(this.openBatch.splice(0));
  }
}
