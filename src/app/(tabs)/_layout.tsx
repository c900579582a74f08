import { Tabs } from 'expo-router';
import Gauge from 'lucide-react-native/icons/gauge';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import House from 'lucide-react-native/icons/house';
import Library from 'lucide-react-native/icons/library';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useUnistyles } from 'react-native-unistyles';

import { Icon } from '@/components/ui/Icon';
import { useIsLandscape } from '@/hooks/shell/useIsLandscape';

const TAB_BAR_HEIGHT = 58;
/** In landscape each label stands beside its icon. */
const LANDSCAPE_TAB_BAR_HEIGHT = 45;

const TABS = [
  { name: 'index', title: 'Home', icon: House },
  { name: 'tuner', title: 'Tuner', icon: Gauge },
  { name: 'course', title: 'Course', icon: GraduationCap },
  { name: 'songbook', title: 'Songbook', icon: Library },
];

export default function TabLayout(): ReactElement {
  const { theme } = useUnistyles();
  const insets = useSafeAreaInsets();
  const isLandscape = useIsLandscape();
  const barHeight = isLandscape ? LANDSCAPE_TAB_BAR_HEIGHT : TAB_BAR_HEIGHT;
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: theme.colors.textSecondary,
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: { fontFamily: theme.fonts.medium, fontWeight: 'normal', fontSize: 11 },
        tabBarLabelPosition: isLandscape ? 'beside-icon' : 'below-icon',
        tabBarStyle: {
          height: barHeight + insets.bottom,
          paddingTop: isLandscape ? 0 : theme.spacing.xs,
        },
      }}
    >
      {TABS.map(({ name, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarIcon: ({ focused }) => (
              <Icon icon={icon} size={24} color={focused ? 'accent' : 'textSecondary'} />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
