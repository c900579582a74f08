import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { AppNavigator } from '@/components/shell/AppNavigator';
import { ErrorScreen } from '@/components/shell/ErrorScreen';
import { fontAssets } from '@/components/ui/theme/typography';
import { useStartup } from '@/hooks/shell/useStartup';

export { RenderErrorScreen as ErrorBoundary } from '@/components/shell/ErrorScreen';

export default function RootLayout(): ReactElement {
  const { status, retry } = useStartup(fontAssets);
  return (
    <GestureHandlerRootView>
      <StatusBar style="auto" />
      {status === 'loaded' && <AppNavigator />}
      {status === 'failed' && (
        <ErrorScreen
          title="Couldn’t open your data"

          onRetry={retry}
        />
      )}
    </GestureHandlerRootView>
  );
}
