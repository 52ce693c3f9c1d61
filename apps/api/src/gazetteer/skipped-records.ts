const MAX_EXAMPLE_COUNT = 3;

/** Counts the records that an import skips, and keeps the first positions for each reason. */
export class SkippedRecords {
  private readonly groupsByReason = new Map<string, { count: number; positions: string[] }>();

  addRecord(reason: string, position: string): void {
    const group = this.groupsByReason.get(reason) ?? { count: 0, positions: [] };
    group.count += 1;
    if (group.positions.length < MAX_EXAMPLE_COUNT) group.positions.push(position);
    this.groupsByReason.set(reason, group);
  }

  listSummaries(): string[] {
    return [...this.groupsByReason].map(([reason, { count, positions }]) => {
      const examples = count > positions.length ? [...positions, '…'] : positions;
      return `Skipped ${count}: ${reason} (${examples.join(', ')})`;
    });
  }
}
