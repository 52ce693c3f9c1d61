/** Cancels future runs of a repeating task, and resolves when the current run has ended. */
export type StopTask = () => Promise<void>;

export abstract class Clock {
  abstract getCurrentTime(): Date;

  /** Runs `task` `intervalMs` from now, and again `intervalMs` after each run ends. `task` must not reject. */
  abstract repeatTask(task: () => Promise<void>, intervalMs: number): StopTask;
}

export class SystemClock extends Clock {
  getCurrentTime(): Date {
    return new Date();
  }

  repeatTask(task: () => Promise<void>, intervalMs: number): StopTask {
    let currentRun = Promise.resolve();
    const timer = setTimeout(() => {
      currentRun = task().then(() => void timer.refresh());
    }, intervalMs);

    return async () => {
      await currentRun;
      clearTimeout(timer);
    };
  }
}
