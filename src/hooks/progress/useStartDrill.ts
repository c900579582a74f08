import { useRouter } from 'expo-router';
import { useState } from 'react';

import { useServices } from '@/context/ServicesProvider';
import type { Score } from '@/utils/music/types';

interface DrillStarter {
  status: 'idle' | 'saving' | 'failed';
  startDrill: () => Promise<void>;
}

/**
 * Opens the day's drill in Practice, whose route enforces the Pro lock. The first start of a day
 * stores `drill` over the previous day's; later starts keep the stored one.
 */
export function useStartDrill(drill: Score): DrillStarter {
  const { repositories } = useServices();
  const router = useRouter();
  const [status, setStatus] = useState<DrillStarter['status']>('idle');

  async function startDrill(): Promise<void> {
    setStatus('saving');
    try {
      const storedDrill = await repositories.drill.load();
      if (storedDrill?.id !== drill.id) {
        await repositories.drill.save(drill);
      }
    } catch {
      setStatus('failed');
      return;
    }
    setStatus('idle');
    router.navigate(`/practice/${drill.id}`);
  }

  return { status, startDrill };
}
