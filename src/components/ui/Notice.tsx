import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { TextLink } from './TextLink';

export interface NoticeProps {
  message: string;
  /** "status" and "error" report the outcome of an action, so screen readers announce them. */
  tone?: 'info' | 'status' | 'error';
  icon?: LucideIcon;
  action?: { label: string; onPress: () => void };
}

export function Notice({ message, tone = 'info', icon, action }: NoticeProps): ReactElement {
  const isError = tone === 'error';

  useEffect(() => {
    if (tone !== 'info') {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message, tone]);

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

const styles = StyleSheet.create((theme) => ({
  notice: (isError: boolean) => ({
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.md,
    paddingHorizontal: theme.spacing.md,
    borderRadius: theme.radii.field,
    backgroundColor: isError ? theme.colors.accentMuted : theme.colors.surfaceMuted,
  }),
  message: { flex: 1, paddingVertical: theme.spacing.md },
}));
