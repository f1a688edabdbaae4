/**
 * Returns a function that runs `task` with at most one run in progress. All calls made during a run
 * share one further run. The returned promise settles with the first run that starts after the call.
 */
export function createSerialRunner(task: () => Promise<void>): () => Promise<void> {
  let latestRun = Promise.resolve();
  let isRunQueued = false;

  function startRun(): Promise<void> {
    isRunQueued = false;
    return task();
  }

  return () => {
    if (!isRunQueued) {
      isRunQueued = true;
      latestRun = latestRun.then(startRun, startRun);
    }
    return latestRun;
  };
}
