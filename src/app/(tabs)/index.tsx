import { useRouter } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';

import { LastSongSection } from '@/components/home/LastSongSection';
import { NextLessonCard } from '@/components/home/NextLessonCard';
import { Shortcuts } from '@/components/home/Shortcuts';
import { StreakCard } from '@/components/home/StreakCard';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/TabHeader';
import { useCurrentDate } from '@/hooks/shell/useCurrentDate';
import { getGreeting } from '@/utils/course/greeting';
import { formatLocalDate } from '@/utils/time/localDate';

export default function HomeScreen(): ReactElement {
  const router = useRouter();
  const currentDate = useCurrentDate();

  const header = (
    <TabHeader title={getGreeting(currentDate)}>
      <IconButton
        icon={Settings}
        accessibilityLabel="Settings"
        onPress={() => router.navigate('/settings')}
      />
    </TabHeader>
  );

  return (
    <Screen header={header} hasTabBar>
      <NextLessonCard />
      <StreakCard today={formatLocalDate(currentDate)} />
      <Shortcuts />
      <LastSongSection />
    </Screen>
  );
}
