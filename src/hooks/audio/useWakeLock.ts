import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

let lockCount = 0;

/** Keeps the display on while `isEnabled` and this screen has focus; a tab never unmounts. */
export function useWakeLock(isEnabled: boolean): void {
  useFocusEffect(useCallback(() => (isEnabled ? acquireWakeLock() : undefined), [isEnabled]));
}

/** Returns the release function. A refused lock only lets the display dim, so it is not reported. */
function acquireWakeLock(): () => void {
  lockCount += 1;
  const tag = `endpin-${lockCount}`;
  const activation = Promise.allSettled([activateKeepAwakeAsync(tag)]);
  return () => void activation.then(() => Promise.allSettled([deactivateKeepAwake(tag)]));
}
