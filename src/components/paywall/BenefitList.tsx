import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import Library from 'lucide-react-native/icons/library';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

const BENEFITS = [
  { icon: GraduationCap, label: 'All 8 units, up to tenor clef' },
  { icon: Library, label: 'The complete songbook' },
  { icon: InfinityIcon, label: 'Unlimited imports and hums' },
  { icon: Sparkles, label: 'A daily drill for your fingers' },
];

export function BenefitList(): ReactElement {
  return (
    <View style={styles.list}>
      {BENEFITS.map(({ icon, label }) => (
        <View key={label} style={styles.row}>
          <Icon icon={icon} color="accent" />
          <AppText style={styles.label}>{label}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  list: { flexGrow: 1, justifyContent: 'space-evenly' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.md,
    paddingVertical: theme.spacing.xs,
  },
  label: { flex: 1 },
}));
