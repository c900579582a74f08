import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';

import type { SaveTask } from '@/context/failedSaveStore';
import { useAppStore } from '@/context/ServicesProvider';
import { useForegroundEffect } from '@/hooks/shell/useForegroundEffect';

import { IconButton } from '../ui/IconButton';
import { Notice } from '../ui/Notice';

/** Reports failed writes above any screen. They are retried on request and on each foreground. */
export function FailedSaveBanner(): ReactElement | null {
  const insets = useSafeAreaInsets();
  const { failedTasks, retryFailedSaves } = useAppStore('failedSaves', (state) => state);
  const [dismissedTasks, setDismissedTasks] = useState<SaveTask[]>([]);
  useForegroundEffect(retryFailedSaves);

  if (failedTasks.every((task) => dismissedTasks.includes(task))) {
    return null;
  }

  const subjects = [...new Set(failedTasks.map((task) => task.subject))].join(' or ');
  return (
    <View style={styles.banner(insets.top, Math.max(insets.left, insets.right))}>
      <View style={styles.notice}>
        <Notice
          tone="error"
          message={`Couldn’t save ${subjects}. Your phone may be low on space.`}
          action={{ label: 'Retry', onPress: retryFailedSaves }}
        />
      </View>
      <IconButton
        icon={X}
        variant="plain"
        accessibilityLabel="Hide this message"
        onPress={() => setDismissedTasks(failedTasks)}
      />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  banner: (topInset: number, sideInset: number) => ({
    position: 'absolute',
    top: topInset + theme.spacing.sm,
    right: sideInset + theme.spacing.sm,
    left: sideInset + theme.spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: theme.colors.accent,
    borderRadius: theme.radii.field,
    backgroundColor: theme.colors.accentMuted,
  }),
  notice: { flex: 1 },
}));
