import type { PrefsState } from '@/context/prefsStore';
import { useAppStore } from '@/context/ServicesProvider';

export function usePrefs(): Pick<PrefsState, 'prefs' | 'updatePrefs'> {
  return useAppStore('prefs', (state) => state);
}
