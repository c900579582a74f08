import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/** About as long as a short sentence takes to speak. */
const MIN_INTERVAL_MS = 3000;
/** A message that is replaced sooner than this is not worth speaking. */
const DEBOUNCE_MS = 400;

/** Has the screen reader speak the latest `message`. Only an urgent one cuts the previous short. */
export function useThrottledAnnouncement(message: string | null, { isUrgent = false } = {}): void {
  const lastAnnouncedAtMs = useRef(-Infinity);

  useEffect(() => {
    if (message === null) return undefined;
    const remainingMs = lastAnnouncedAtMs.current + MIN_INTERVAL_MS - performance.now();
    const timer = setTimeout(
      () => {
        lastAnnouncedAtMs.current = performance.now();
        AccessibilityInfo.announceForAccessibility(message);
      },
      isUrgent ? DEBOUNCE_MS : Math.max(DEBOUNCE_MS, remainingMs),
    );
    return () => clearTimeout(timer);
  }, [isUrgent, message]);
}
