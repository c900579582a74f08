import { useRouter } from 'expo-router';
import Ear from 'lucide-react-native/icons/ear';
import Gauge from 'lucide-react-native/icons/gauge';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import type { ReactElement } from 'react';
import { Image } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { BackupOutcomeNotice } from '@/components/settings/BackupOutcomeNotice';
import { ArtworkFrame } from '@/components/ui/ArtworkFrame';
import { Button } from '@/components/ui/Button';
import { FeatureList } from '@/components/ui/FeatureList';
import { HeroScreen } from '@/components/ui/HeroScreen';
import { useBackup } from '@/hooks/settings/useBackup';

const CELLO_IMAGE: number = require('../../../assets/images/splash-dark.png');

const FEATURES = [
  {
    icon: Gauge,
    title: 'A tuner made for the cello',
    subtitle: 'It hears your low C, and says when to use the peg or the fine tuner.',
  },
  {
    icon: GraduationCap,
    title: 'Lessons in your clef',
    subtitle: 'From open strings and bow hold to shifts and tenor clef.',
  },
  {
    icon: Ear,
    title: 'Honest feedback',
    subtitle: 'When it isn’t sure of a note, it says so and never marks it wrong.',
  },
];

export default function WelcomeScreen(): ReactElement {
  const router = useRouter();
  const { runningAction, outcome, restoreBackup } = useBackup();
  const isRestoring = runningAction !== null;
  return (
    <HeroScreen
      overline="Welcome to Endpin"
      title={'Tune, learn and\npractise the cello'}
      artwork={
        <ArtworkFrame>
          <Image source={CELLO_IMAGE} resizeMode="contain" style={styles.image} />
        </ArtworkFrame>
      }
      footer={
        <>
          <BackupOutcomeNotice outcome={outcome} />
          <Button
            label="Get started"
            isDisabled={isRestoring}
            onPress={() => router.navigate('/onboarding/pitch')}
          />
          <Button
            label="Restore from backup"
            variant="text"
            isLoading={isRestoring}
            onPress={restoreBackup}
          />
        </>
      }
    >
      <FeatureList features={FEATURES} />
    </HeroScreen>
  );
}

const styles = StyleSheet.create({
  image: { width: '100%', height: '100%' },
});
