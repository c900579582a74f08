import { useAppStore } from '@/context/ServicesProvider';

export function useIsPro(): boolean {
  return useAppStore('entitlement', (state) => state.isPro);
}
