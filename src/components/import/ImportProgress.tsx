import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useGoBack } from '@/hooks/shell/useGoBack';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ProgressBar } from '../ui/ProgressBar';

interface ImportProgressProps {
  label: string;
  fraction: number;
}

/** Cancelling leaves the route, which aborts the running step. */
export function ImportProgress({ label, fraction }: ImportProgressProps): ReactElement {
  const goBack = useGoBack();
  return (
    <View style={styles.container}>
      <AppText variant="heading" role="heading" isCentered>
        {label}
      </AppText>
      <ProgressBar fraction={fraction} accessibilityLabel={label} />
      <Button label="Cancel import" variant="text" onPress={goBack} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  container: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 260,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: theme.spacing.lg,
  },
}));
