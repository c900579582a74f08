import AudioLines from 'lucide-react-native/icons/audio-lines';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { type ReactElement, useState } from 'react';

import { ListeningIllustration } from '@/components/onboarding/setupIllustrations';
import { SetupStep } from '@/components/onboarding/SetupStep';
import { Button } from '@/components/ui/Button';
import { FeatureList } from '@/components/ui/FeatureList';
import { useServices } from '@/context/ServicesProvider';
import { usePrefs } from '@/hooks/settings/usePrefs';

const PRIVACY_FEATURES = [
  {
    icon: AudioLines,
    title: 'Only while you play',
    subtitle: 'The microphone is on when you tune, practise or hum, and off everywhere else.',
  },
  {
    icon: Smartphone,
    title: 'Analysed on this phone',
    subtitle: 'It works offline, with no account.',
  },
  {
    icon: ShieldCheck,
    title: 'Never recorded',
    subtitle: 'Your sound isn’t saved or sent anywhere.',
  },
];

export default function MicrophoneScreen(): ReactElement {
  const { audio } = useServices();
  const { updatePrefs } = usePrefs();
  const [isRequesting, setIsRequesting] = useState(false);

  function finishOnboarding(): void {
    void updatePrefs({ onboardingDone: true });
  }

  /** Any outcome continues: the screens that listen explain a missing permission themselves. */
  function requestPermission(): void {
    setIsRequesting(true);
    audio.requestPermission().then(finishOnboarding, finishOnboarding);
  }

  return (
    <SetupStep
      stepNumber={3}
      illustration={<ListeningIllustration />}
      title="Let Endpin hear your cello"
      description="It needs the microphone to tune and to follow you. Your phone will ask next."
      footer={<Button label="Continue" isLoading={isRequesting} onPress={requestPermission} />}
    >
      <FeatureList features={PRIVACY_FEATURES} />
    </SetupStep>
  );
}
