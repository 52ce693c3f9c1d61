import type { Clock, StopTask } from '@tipahiya/api';

interface RepeatingTask {
  run: () => Promise<void>;
  intervalMs: number;
  dueTimeMs: number;
}

/** A clock that stands still until a test advances it. */
export class FakeClock implements Clock {
  private readonly tasks = new Set<RepeatingTask>();

  constructor(private timeMs = Date.now()) {}

  getCurrentTime(): Date {
    return new Date(this.timeMs);
  }

  repeatTask(run: () => Promise<void>, intervalMs: number): StopTask {
    const task = { run, intervalMs, dueTimeMs: this.timeMs + intervalMs };
    this.tasks.add(task);
    return () => {
      this.tasks.delete(task);
      return Promise.resolve();
    };
  }

  /** Moves the time forward in one step, then runs each task that has become due, once. */
  async advanceTime(durationMs: number): Promise<void> {
    this.timeMs += durationMs;
    for (const task of this.tasks) {
      if (task.dueTimeMs > this.timeMs) continue;
      task.dueTimeMs = this.timeMs + task.intervalMs;
      await task.run();
    }
  }
}
