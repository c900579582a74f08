import { useAppStore, useServices } from '@/context/ServicesProvider';
import type { Score } from '@/utils/music/types';
import { getDrillId } from '@/utils/progress/generateDrill';

import { useAsyncValue } from '../async/useAsyncValue';

/** Returns the drill of `localDate` (YYYY-MM-DD) once it has been started, and null before. */
export function useStoredDrill(localDate: string): Score | null {
  const { repositories } = useServices();
  const activity = useAppStore('sessions', (state) => state.activity);
  const drill = useAsyncValue(repositories.drill.load, activity);
  return drill.status === 'loaded' && drill.value?.id === getDrillId(localDate)
    ? drill.value
    : null;
}
