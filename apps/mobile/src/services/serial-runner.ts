/** Runs `task` after every earlier one has settled. The result never rejects. */
export type SerialRunner = (task: () => Promise<void> | void) => Promise<void>;

/** Orders calls to a native module, where a late `start` would otherwise undo the `stop` that followed it. */
export function createSerialRunner(reportError: (error: unknown) => void): SerialRunner {
  let lastTask = Promise.resolve();
  return (task) => {
    lastTask = lastTask.then(task).catch(reportError);
    return lastTask;
  };
}
