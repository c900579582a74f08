import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface SheetProps {
  isVisible: boolean;
  title: string;
  /** Called for the close button, the backdrop and Android's back button. */
  onClose: () => void;
  children: ReactNode;
}

/** A modal bottom sheet. iOS presents one modal at a time, so never show two together. */
export function Sheet({ isVisible, title, onClose, children }: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.overlay(insets.left, insets.right)}>
        <Pressable
          accessible={false}
          aria-hidden
          onPress={onClose}
          style={styles.backdrop(insets.top)}
        />
        <View onAccessibilityEscape={onClose} style={styles.sheet}>
          <View style={styles.header}>
            <AppText variant="heading" role="heading" numberOfLines={3} style={styles.title}>
              {title}
            </AppText>
            <IconButton icon={X} accessibilityLabel="Dismiss" onPress={onClose} />
          </View>
          <ScrollView keyboardShouldPersistTaps="handled" alwaysBounceVertical={false}>
            <View style={styles.content(insets.bottom)}>{children}</View>
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create((theme) => ({
  overlay: (leftInset: number, rightInset: number) => ({
    flex: 1,
    paddingLeft: leftInset,
    paddingRight: rightInset,
    backgroundColor: theme.colors.scrim,
  }),
  backdrop: (topInset: number) => ({ flexGrow: 1, minHeight: topInset + theme.spacing.xxl }),
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: theme.sizes.maxContentWidth,
    alignSelf: 'center',
    borderTopLeftRadius: theme.radii.sheet,
    borderTopRightRadius: theme.radii.sheet,
    backgroundColor: theme.colors.surface,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.md,
    paddingHorizontal: theme.sizes.screenMargin,
    paddingTop: theme.spacing.xl,
    paddingBottom: theme.spacing.md,
  },
  title: { flex: 1 },
  content: (bottomInset: number) => ({
    gap: theme.spacing.md,
    paddingHorizontal: theme.sizes.screenMargin,
    paddingBottom: bottomInset + theme.spacing.xl,
  }),
}));
