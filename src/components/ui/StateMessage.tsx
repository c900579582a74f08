import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from './AppText';
import { Button } from './Button';
import { IconBadge } from './IconBadge';
import { Spinner } from './Spinner';

interface StateMessageProps {
  icon: LucideIcon;
  title: string;
  message: string;
  /** Buttons that give the way forward. */
  children?: ReactNode;
}

/** An empty, locked or error state, centred in the available space. */
export function StateMessage({ icon, title, message, children }: StateMessageProps): ReactElement {
  return (
    <View style={styles.container}>
      <IconBadge icon={icon} size={64} />
      <AppText variant="heading" role="heading" isCentered>
        {title}
      </AppText>
      <AppText color="textSecondary" isCentered>
        {message}
      </AppText>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

export interface ErrorStateProps {
  title: string;
  /** Defaults to the explanation of a failed read from storage. */
  message?: string;
  onRetry: () => void;
}

export function ErrorState({
  title,
  message = 'Your phone’s storage didn’t respond. Nothing has been changed or deleted.',
  onRetry,
}: ErrorStateProps): ReactElement {
  return (
    <StateMessage icon={CircleAlert} title={title} message={message}>
      <Button label="Try again" onPress={onRetry} />
    </StateMessage>
  );
}

export function LoadingState({ label }: { label: string }): ReactElement {
  return (
    <View accessible accessibilityLabel={label} aria-busy style={styles.container}>
      <Spinner size="large" />
      <AppText color="textSecondary" isCentered>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  container: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 340,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: theme.spacing.md,
    paddingVertical: theme.spacing.xxl,
  },
  actions: { alignSelf: 'stretch', gap: theme.spacing.sm, paddingTop: theme.spacing.sm },
}));
