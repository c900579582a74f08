import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useGoBack } from '@/hooks/shell/useGoBack';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface ScreenHeaderProps {
  /** "back" for a page in a hierarchy, "close" for an activity. */
  exitKind?: 'back' | 'close';
  title?: string;
  subtitle?: string;
  /** Shown in the title's column. */
  children?: ReactNode;
  trailing?: ReactNode;
}

/** The header does not scroll, so its text grows less than the content's. */
const SINGLE_LINE = { numberOfLines: 1, maxFontSizeMultiplier: 1.4 };

export function ScreenHeader({
  exitKind = 'back',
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
        onPress={goBack}
      />
      <View style={styles.titleColumn}>
        {title !== undefined && (
          <AppText variant="bodyStrong" role="heading" {...SINGLE_LINE}>
            {title}
          </AppText>
        )}
        {subtitle !== undefined && (
          <AppText variant="caption" color="textSecondary" isTabular {...SINGLE_LINE}>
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
