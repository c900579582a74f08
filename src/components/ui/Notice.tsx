import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useAnnouncement } from '@/hooks/accessibility/useAnnouncement';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { TextLink } from './TextLink';
import { scaleWithText } from './theme/typography';

export interface NoticeProps {
  message: string;
  /** "status" and "error" report the outcome of an action, so screen readers announce them. */
  tone?: 'info' | 'status' | 'error';
  icon?: LucideIcon;
  action?: { label: string; onPress: () => void };
}

/** At the default text size. The action moves to its own line rather than leave the message less. */
const MIN_MESSAGE_WIDTH = 100;

export function Notice({ message, tone = 'info', icon, action }: NoticeProps): ReactElement {
  const isError = tone === 'error';

  useAnnouncement(tone === 'info' ? null : message);

  return (
    <View style={styles.notice(isError)}>
      <Icon
        icon={icon ?? (isError ? CircleAlert : Info)}
        size={20}
        color={isError ? 'accent' : 'textSecondary'}
      />
      <AppText
        variant="caption"
        color={tone === 'info' ? 'textSecondary' : 'text'}
        style={styles.message}
      >
        {message}
      </AppText>
      {action && <TextLink label={action.label} onPress={action.onPress} />}
    </View>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  notice: (isError: boolean) => ({
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: theme.spacing.md,
    paddingHorizontal: theme.spacing.md,
    borderRadius: theme.radii.field,
    backgroundColor: isError ? theme.colors.accentMuted : theme.colors.surfaceMuted,
  }),
  message: {
    flexGrow: 1,
    flexBasis: scaleWithText(MIN_MESSAGE_WIDTH, runtime.fontScale),
    paddingVertical: theme.spacing.md,
  },
}));
