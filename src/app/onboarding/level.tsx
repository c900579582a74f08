import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { SetupStep } from '@/components/onboarding/SetupStep';
import { LevelOptions } from '@/components/settings/LevelOptions';
import { Button } from '@/components/ui/Button';
import { usePrefs } from '@/hooks/usePrefs';

export default function LevelScreen(): ReactElement {
  const router = useRouter();
  const { prefs, updatePrefs } = usePrefs();
  return (
    <SetupStep
      stepNumber={2}
      title="How much have you played?"
      description="This sets where you can start in the course. You can change it in Settings."
      footer={<Button label="Continue" onPress={() => router.navigate('/onboarding/microphone')} />}
    >
      <LevelOptions level={prefs.level} onChange={(level) => updatePrefs({ level })} />
    </SetupStep>
  );
}
