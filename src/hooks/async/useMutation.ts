import { useExclusiveAction } from './useExclusiveAction';

interface Mutation {
  isRunning: boolean;
  /** Whether the last write rejected. The caller must show this. */
  hasFailed: boolean;
  /** Ignored while a write is running. Never rejects. */
  runMutation: (write: () => Promise<void>) => Promise<void>;
}

export function useMutation(): Mutation {
  const { runningAction, outcome, runAction } = useExclusiveAction<'write', 'failed'>();
  return {
    isRunning: runningAction !== null,
    hasFailed: outcome === 'failed',
    runMutation: (write) =>
      runAction('write', () =>
        write().then(
          () => null,
          () => 'failed' as const,
        ),
      ),
  };
}
