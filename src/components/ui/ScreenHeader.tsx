import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useGoBack } from '@/hooks/useGoBack';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface ScreenHeaderProps {
  /** "back" for a page in a hierarchy, "close" for an activity. */
  exitKind?: 'back' | 'close';
  /** Replaces the default of going back. */
  onExit?: () => void;
  title?: string;
  subtitle?: string;
  /** Shown in the title's column. */
  children?: ReactNode;
  trailing?: ReactNode;
}

export function ScreenHeader({
  exitKind = 'back',
  onExit,
  title,
  subtitle,
  children,
  trailing,
}: ScreenHeaderProps): ReactElement {
  const goBack = useGoBack();
  return (
    <View style={styles.header}>
      <IconButton
        icon={exitKind === 'back' ? ChevronLeft : X}
        accessibilityLabel={exitKind === 'back' ? 'Back' : 'Close'}
        onPress={onExit ?? goBack}
      />
      <View style={styles.titleColumn}>
        {title !== undefined && (
          <AppText variant="bodyStrong" role="heading" numberOfLines={1}>
            {title}
          </AppText>
        )}
        {subtitle !== undefined && (
          <AppText variant="caption" color="textSecondary" isTabular numberOfLines={1}>
            {subtitle}
          </AppText>
        )}
        {children}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.md },
  titleColumn: { flex: 1 },
}));
