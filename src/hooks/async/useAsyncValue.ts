import { useCallback, useEffect, useState } from 'react';

export type AsyncState<Value> =
  { status: 'loading' } | { status: 'loaded'; value: Value } | { status: 'failed'; error: unknown };

export type AsyncValue<Value> = AsyncState<Value> & { retry: () => void };

/**
 * Runs `load`, which must be memoized. A new `load` returns to the loading state, whereas a new
 * `refreshKey` reloads in the background and keeps the current value until then.
 */
export function useAsyncValue<Value>(
  load: () => Promise<Value>,
  refreshKey?: unknown,
): AsyncValue<Value> {
  const [result, setResult] = useState<{ load: typeof load; state: AsyncState<Value> } | null>(
    null,
  );
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    const setState = (state: AsyncState<Value>): void => {
      if (isCurrent) {
        setResult({ load, state });
      }
    };
    load().then(
      (value) => setState({ status: 'loaded', value }),
      (error: unknown) => setState({ status: 'failed', error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [load, refreshKey, retryCount]);

  const retry = useCallback(() => {
    setResult(null);
    setRetryCount((count) => count + 1);
  }, []);

  return result?.load === load ? { ...result.state, retry } : { status: 'loading', retry };
}
