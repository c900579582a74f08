import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import type { HapticsService } from './types';

export function createDeviceHapticsService(): HapticsService {
  return {
    notifySuccess() {
      // The screen shows the same event, so a device without a vibrator loses nothing.
      notificationAsync(NotificationFeedbackType.Success).catch(() => undefined);
    },
  };
}
