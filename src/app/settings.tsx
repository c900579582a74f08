import Constants from 'expo-constants';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { DataSection } from '@/components/settings/DataSection';
import { LearningSection } from '@/components/settings/LearningSection';
import { SubscriptionSection } from '@/components/settings/SubscriptionSection';
import { TuningSection } from '@/components/settings/TuningSection';
import { AppText } from '@/components/ui/AppText';
import { Divider } from '@/components/ui/Divider';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

export default function SettingsScreen(): ReactElement {
  const router = useRouter();
  return (
    <Screen header={<ScreenHeader title="Settings" />}>
      <TuningSection />
      <LearningSection />
      <SubscriptionSection />
      <DataSection />
      <ListSection title="About">
        <ListRow title="Privacy policy" onPress={() => router.navigate('/privacy')} />
        <Divider />
        <ListRow title="Terms of use" onPress={() => router.navigate('/terms')} />
      </ListSection>
      <AppText variant="caption" color="textSecondary" isCentered>
        Endpin {Constants.expoConfig?.version}
      </AppText>
    </Screen>
  );
}
