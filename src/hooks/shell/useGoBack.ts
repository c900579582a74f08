import { useNavigation, useRouter } from 'expo-router';
import { useCallback } from 'react';

/** Returns to the previous screen, or to Home when a deep link left no history. */
export function useGoBack(): () => void {
  const router = useRouter();
  const navigation = useNavigation();
  return useCallback(() => {
    // The second press of a double tap arrives after the screen has been removed.
    if (!navigation.isFocused()) {
      return;
    }
    if (navigation.canGoBack()) {
      navigation.goBack();
    } else {
      router.replace('/');
    }
  }, [navigation, router]);
}
