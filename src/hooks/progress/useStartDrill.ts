import { useRouter } from 'expo-router';

import { useServices } from '@/context/ServicesProvider';
import type { Score } from '@/utils/music/types';

import { useMutation } from '../async/useMutation';

interface DrillStarter {
  isSaving: boolean;
  hasFailed: boolean;
  startDrill: () => Promise<void>;
}

/**
 * Opens the day's drill in Practice, whose route enforces the Pro lock. The first start of a day
 * stores `drill` over the previous day's; later starts keep the stored one.
 */
export function useStartDrill(drill: Score): DrillStarter {
  const { repositories } = useServices();
  const router = useRouter();
  const { isRunning, hasFailed, runMutation } = useMutation();

  async function saveAndOpen(): Promise<void> {
    const storedDrill = await repositories.drill.load();
    if (storedDrill?.id !== drill.id) {
      await repositories.drill.save(drill);
    }
    router.navigate(`/practice/${drill.id}`);
  }

  return { isSaving: isRunning, hasFailed, startDrill: () => runMutation(saveAndOpen) };
}
