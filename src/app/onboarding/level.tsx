import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { CellistIllustration } from '@/components/onboarding/setupIllustrations';
import { SetupStep } from '@/components/onboarding/SetupStep';
import { LevelOptions } from '@/components/settings/LevelOptions';
import { Button } from '@/components/ui/Button';
import { usePrefs } from '@/hooks/settings/usePrefs';

export default function LevelScreen(): ReactElement {
  const router = useRouter();
  const { prefs, updatePrefs } = usePrefs();
  return (
    <SetupStep
      stepNumber={2}
      illustration={<CellistIllustration />}
      title="How much have you played?"
      description="This sets where you start in the course. You can change it later."
      footer={<Button label="Continue" onPress={() => router.navigate('/onboarding/microphone')} />}
    >
      <LevelOptions level={prefs.level} onChange={(level) => updatePrefs({ level })} />
    </SetupStep>
  );
}
