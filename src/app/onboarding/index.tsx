import { useRouter } from 'expo-router';
import Ear from 'lucide-react-native/icons/ear';
import Gauge from 'lucide-react-native/icons/gauge';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import type { ReactElement } from 'react';
import { Image, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { FeatureList } from '@/components/onboarding/FeatureList';
import { BackupOutcomeNotice } from '@/components/settings/BackupOutcomeNotice';
import { Button } from '@/components/ui/Button';
import { HeroScreen } from '@/components/ui/HeroScreen';
import { useBackup } from '@/hooks/useBackup';

const CELLO_IMAGE: number = require('../../../assets/images/splash-dark.png');

const FEATURES = [
  {
    icon: Gauge,
    title: 'A tuner made for the cello',
    subtitle: 'It hears your low C, and tells you whether to use the peg or the fine tuner.',
  },
  {
    icon: GraduationCap,
    title: 'Lessons in your clef',
    subtitle: 'From open strings and bow hold to shifts and tenor clef, one step at a time.',
  },
  {
    icon: Ear,
    title: 'Honest feedback',
    subtitle: 'When it isn’t sure what it heard, it says so and never marks the note wrong.',
  },
];

export default function WelcomeScreen(): ReactElement {
  const router = useRouter();
  const { runningAction, outcome, restoreBackup } = useBackup();
  return (
    <HeroScreen
      overline="Welcome to Endpin"
      title={'Tune, learn and\npractise the cello'}
      artwork={
        <View aria-hidden style={styles.artwork}>
          <Image source={CELLO_IMAGE} resizeMode="contain" style={styles.image} />
        </View>
      }
    >
      <FeatureList features={FEATURES} />
      <View style={styles.actions}>
        <BackupOutcomeNotice outcome={outcome} />
        <Button label="Get started" onPress={() => router.navigate('/onboarding/pitch')} />
        <Button
          label="Restore from backup"
          variant="text"
          isLoading={runningAction !== null}
          onPress={restoreBackup}
        />
      </View>
    </HeroScreen>
  );
}

const styles = StyleSheet.create((theme) => ({
  artwork: { flexGrow: 1, minHeight: 96, marginTop: theme.spacing.md },
  image: { position: 'absolute', width: '100%', height: '100%' },
  actions: { gap: theme.spacing.sm },
}));
