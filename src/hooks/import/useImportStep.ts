import { useEffect, useState } from 'react';

import { createImportTask } from '@/services/import/importTask';
import type { ImportResult } from '@/services/import/scoreFile';
import type { CooperativeTask } from '@/utils/arrangement/types';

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
    const task = createImportTask({
      signal: controller.signal,
      onProgress: (fraction) => setState({ status: 'running', fraction }),
    });
    void step(task).then(setState);
    return () => controller.abort();
  }, [step]);

  return run?.step === step ? run.state : { status: 'running', fraction: 0 };
}
