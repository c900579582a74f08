import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { TuningForkIllustration } from '@/components/onboarding/setupIllustrations';
import { SetupStep } from '@/components/onboarding/SetupStep';
import { ReferencePitchField } from '@/components/settings/ReferencePitchField';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { usePrefs } from '@/hooks/settings/usePrefs';
import { useReferencePitchForm } from '@/hooks/settings/useReferencePitchForm';

export default function ReferencePitchScreen(): ReactElement {
  const router = useRouter();
  const { updatePrefs } = usePrefs();
  const form = useReferencePitchForm();
  const savePitch = form.handleSubmit(({ a4Hz }) => {
    void updatePrefs({ a4Hz });
    router.navigate('/onboarding/level');
  });

  return (
    <SetupStep
      stepNumber={1}
      illustration={<TuningForkIllustration />}
      title="Choose your A"
      description="Every note is tuned from this reference pitch. If you aren’t sure, keep 440."
      footer={<Button label="Continue" onPress={savePitch} />}
    >
      <Card>
        <ReferencePitchField form={form} />
      </Card>
    </SetupStep>
  );
}
