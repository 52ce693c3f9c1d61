import { Clock, type StopTask } from '@tipahiya/api';
import type { FakeClock } from './fake-clock.ts';

/** FakeClock cannot extend Clock itself, because the in-memory server uses it without loading the API. */
export class ClockAdapter extends Clock {
  constructor(private readonly fakeClock: FakeClock) {
    super();
  }

  getCurrentTime(): Date {
    return this.fakeClock.getCurrentTime();
  }

  repeatTask(task: () => Promise<void>, intervalMs: number): StopTask {
    return this.fakeClock.repeatTask(task, intervalMs);
  }
}
