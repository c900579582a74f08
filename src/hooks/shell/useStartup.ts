import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useCallback, useEffect } from 'react';

import { loadUserData } from '@/context/appStores';
import { useServices } from '@/context/ServicesProvider';

import { type AsyncValue, useAsyncValue } from '../async/useAsyncValue';

/** Loads fonts and stored state behind the splash screen. It never waits for the app store. */
export function useStartup(
  fontAssets: Record<string, number>,
): Pick<AsyncValue<void>, 'status' | 'retry'> {
  const { stores } = useServices();
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const storedState = useAsyncValue(
    useCallback(
      () =>
        Promise.all([loadUserData(stores), stores.entitlement.getState().loadCachedEntitlement()]),
      [stores],
    ),
  );

  // After a font error the app is still usable in the system font.
  const status = areFontsLoaded || fontError ? storedState.status : 'loading';

  useEffect(() => {
    if (status !== 'loading') {
      hideSplashScreen();
    }
  }, [status]);

  return { status, retry: storedState.retry };
}
