import { useRef, useState } from 'react';

export interface TaskOutcome {
  tone: 'error' | 'success';
  message: string;
}

export interface ExclusiveTask {
  isBusy: boolean;
  outcome: TaskOutcome | null;
  /** Sets `outcome` to the result of `task`, or to `errorMessage` if it rejects. */
  runTask: (task: () => Promise<TaskOutcome | void>, errorMessage: string) => Promise<void>;
}

/** Runs one file or storage task at a time, and ignores calls made while one is running. */
export function useExclusiveTask(): ExclusiveTask {
  const isRunning = useRef(false);
  const [isBusy, setIsBusy] = useState(false);
  const [outcome, setOutcome] = useState<TaskOutcome | null>(null);

  const runTask: ExclusiveTask['runTask'] = async (task, errorMessage) => {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsBusy(true);
    setOutcome(null);
    try {
      setOutcome((await task()) ?? null);
    } catch {
      setOutcome({ tone: 'error', message: errorMessage });
    }
    isRunning.current = false;
    setIsBusy(false);
  };

  return { isBusy, outcome, runTask };
}
