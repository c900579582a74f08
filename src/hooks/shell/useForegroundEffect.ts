import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Calls `onForeground`, which must be memoized, each time the app becomes active again. */
export function useForegroundEffect(onForeground: () => void): void {
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') {
        onForeground();
      }
    });
    return () => subscription.remove();
  }, [onForeground]);
}
