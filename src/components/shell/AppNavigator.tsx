import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import type { ReactElement } from 'react';
import { useUnistyles } from 'react-native-unistyles';

import { useAppStore } from '@/context/ServicesProvider';
import { useEntitlementRefresh } from '@/hooks/entitlement/useEntitlementRefresh';

import { FailedSaveBanner } from './FailedSaveBanner';

/** From iOS 26, a swipe anywhere goes back by default, even one that starts on a slider or a row. */
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

export function AppNavigator(): ReactElement {
  const { theme } = useUnistyles();
  const isOnboardingDone = useAppStore('prefs', (state) => state.prefs.onboardingDone);
  useEntitlementRefresh();

  const baseTheme = theme.isDark ? DarkTheme : DefaultTheme;
  const { accent, background, surface, text, border } = theme.colors;
  const colors = { ...baseTheme.colors, primary: accent, background, card: surface, text, border };

  return (
    <ThemeProvider value={{ ...baseTheme, colors }}>
      <Stack screenOptions={SCREEN_OPTIONS}>
        <Stack.Protected guard={isOnboardingDone}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="lesson/[lessonId]" />
          <Stack.Screen name="practice/[scoreId]" />
          <Stack.Screen name="summary/[sessionId]" />
          <Stack.Screen name="review/[sessionId]" />
          <Stack.Screen name="tune" />
          <Stack.Screen name="ideas" />
          <Stack.Screen name="import-review" />
          <Stack.Screen name="hum" />
          <Stack.Screen name="progress" />
          <Stack.Screen name="paywall" options={{ animation: 'slide_from_bottom' }} />
          <Stack.Screen name="settings" />
        </Stack.Protected>
        <Stack.Protected guard={!isOnboardingDone}>
          <Stack.Screen name="onboarding" />
        </Stack.Protected>
      </Stack>
      <FailedSaveBanner />
    </ThemeProvider>
  );
}
