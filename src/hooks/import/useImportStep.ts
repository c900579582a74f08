import { useEffect, useState } from 'react';

import type { ImportResult } from '@/services/import/scoreFile';
import { type CooperativeTask, createCooperativeTask } from '@/utils/async/cooperativeTask';

export type ImportStepState<Value> = { status: 'running'; fraction: number } | ImportResult<Value>;

/** Runs `step`, which must be memoized. A new `step`, or unmounting, cancels the running one. */
export function useImportStep<Value>(
  step: (task: CooperativeTask) => Promise<ImportResult<Value>>,
): ImportStepState<Value> {
  const [run, setRun] = useState<{ step: typeof step; state: ImportStepState<Value> } | null>(null);

  useEffect(() => {
    const controller = new AbortController();
    const setState = (state: ImportStepState<Value>): void => {
      if (!controller.signal.aborted) {
        setRun({ step, state });
      }
    };
    const task = createCooperativeTask({
      signal: controller.signal,
      onProgress: (fraction) => setState({ status: 'running', fraction }),
    });
    void step(task).then(setState);
    return () => controller.abort();
  }, [step]);

  return run?.step === step ? run.state : { status: 'running', fraction: 0 };
}
