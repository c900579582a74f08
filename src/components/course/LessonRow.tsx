import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { LessonStatus } from '@/utils/course/types';

import { AppText } from '../ui/AppText';
import { IconBadge } from '../ui/IconBadge';
import type { ColorName } from '../ui/theme';
import { Touchable } from '../ui/Touchable';

interface LessonRowProps {
  title: string;
  statusLine: string;
  status: LessonStatus;
  /** True for the lesson that Home suggests. */
  isNext: boolean;
  onPress: () => void;
}

interface Badge {
  icon: LucideIcon;
  color: ColorName;
  fill: ColorName;
}

const NEXT_BADGE: Badge = { icon: Play, color: 'onAccent', fill: 'accent' };
const STATUS_BADGES: Record<LessonStatus, Badge> = {
  completed: { icon: Check, color: 'onVerdict', fill: 'inTune' },
  available: { icon: Play, color: 'accent', fill: 'accentMuted' },
  locked: { icon: Lock, color: 'textSecondary', fill: 'surfaceMuted' },
  proLocked: { icon: Lock, color: 'accent', fill: 'surfaceMuted' },
};

const HALO_WIDTH = 3;

export function LessonRow({
  title,
  statusLine,
  status,
  isNext,
  onPress,
}: LessonRowProps): ReactElement {
  const isLocked = status === 'locked' || status === 'proLocked';
  const isEmphasized = isNext && !isLocked;
  return (
    <Touchable accessibilityLabel={`${title}, ${statusLine}`} onPress={onPress} style={styles.row}>
      <View style={styles.halo(isEmphasized)}>
        <IconBadge size={36} {...(isEmphasized ? NEXT_BADGE : STATUS_BADGES[status])} />
      </View>
      <View style={styles.text}>
        <AppText
          variant={isEmphasized ? 'bodyStrong' : 'bodyMedium'}
          color={isLocked ? 'textSecondary' : 'text'}
        >
          {title}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {statusLine}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.md,
    paddingVertical: theme.spacing.sm,
  },
  halo: (isVisible: boolean) => ({
    margin: -HALO_WIDTH,
    padding: HALO_WIDTH,
    borderRadius: theme.radii.pill,
    backgroundColor: isVisible ? theme.colors.accentMuted : theme.colors.transparent,
  }),
  text: { flex: 1 },
}));
