import { useCallback, useRef, useState } from 'react';

export interface ExclusiveAction<Name, Outcome> {
  runningAction: Name | null;
  /** The result of the last action; null while one is running. */
  outcome: Outcome | null;
  /** Ignored while another action is running. `task` must report a failure as an outcome. */
  runAction(name: Name, task: () => Promise<Outcome | null>): Promise<void>;
}

export function useExclusiveAction<Name extends string, Outcome>(): ExclusiveAction<Name, Outcome> {
  const [runningAction, setRunningAction] = useState<Name | null>(null);
  const [outcome, setOutcome] = useState<Outcome | null>(null);
  // State alone would let a double tap through before the next render.
  const isRunningRef = useRef(false);

  const runAction = useCallback(async (name: Name, task: () => Promise<Outcome | null>) => {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setRunningAction(name);
    setOutcome(null);
    setOutcome(await task());
    setRunningAction(null);
    isRunningRef.current = false;
  }, []);

  return { runningAction, outcome, runAction };
}
