import type { ReactElement, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  type StyleProp,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';

interface ScreenProps {
  /** Stays above the content: a `ScreenHeader` or `TabHeader`. */
  header?: ReactNode;
  /** Stays below the content and above the keyboard: the primary action. */
  footer?: ReactNode;
  children: ReactNode;
  /** Turn off when the content is, or contains, its own scrolling list. */
  isScrollable?: boolean;
  /** The tab bar already covers the bottom inset. */
  hasTabBar?: boolean;
  /** Lifts the width limit on tablets and in landscape. */
  isFullWidth?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
}

/** Below this window height the header and footer give their padding to the content. */
const SHORT_WINDOW_HEIGHT = 600;

export function Screen({
  header,
  footer,
  children,
  isScrollable = true,
  hasTabBar = false,
  isFullWidth = false,
  contentStyle,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isShort = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingBottom: hasTabBar ? 0 : insets.bottom,
    paddingLeft: insets.left,
  };

  return (
    <View style={[styles.screen, safeAreaPadding]}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {header && (
          <View style={[styles.column(isFullWidth), styles.header(isShort)]}>{header}</View>
        )}
        {isScrollable ? (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={{ flexGrow: 1 }}>
            <View style={[styles.column(isFullWidth), styles.scrollContent, contentStyle]}>
              {children}
            </View>
          </ScrollView>
        ) : (
          <View style={[styles.column(isFullWidth), styles.fill, contentStyle]}>{children}</View>
        )}
        {footer && (
          <View style={[styles.column(isFullWidth), styles.footer(isShort)]}>{footer}</View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  screen: { flex: 1, backgroundColor: theme.colors.background },
  fill: { flex: 1 },
  column: (isFullWidth: boolean) => ({
    width: '100%',
    maxWidth: isFullWidth ? '100%' : theme.sizes.maxContentWidth,
    alignSelf: 'center',
    gap: theme.spacing.md,
    paddingHorizontal: theme.sizes.screenMargin,
  }),
  header: (isShort: boolean) => ({
    paddingTop: isShort ? theme.spacing.xs : theme.spacing.md,
    paddingBottom: isShort ? theme.spacing.sm : theme.spacing.md,
  }),
  scrollContent: { flexGrow: 1, paddingBottom: theme.spacing.lg },
  footer: (isShort: boolean) => ({
    paddingTop: theme.spacing.sm,
    paddingBottom: isShort ? theme.spacing.sm : theme.spacing.lg,
  }),
}));
