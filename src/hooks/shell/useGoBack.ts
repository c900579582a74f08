import { useRouter } from 'expo-router';
import { useCallback } from 'react';

/** Returns to the previous screen, or to Home when a deep link left no history. */
export function useGoBack(): () => void {
  const router = useRouter();
  return useCallback(() => {
    if (router.canGoBack()) {
      router.back();
    } else {
      router.replace('/');
    }
  }, [router]);
}
