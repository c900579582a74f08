import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';

interface SettingsSectionProps {
  title: string;
  children: ReactNode;
  /** Shown below the card. */
  notice?: ReactNode;
}

export function SettingsSection({ title, children, notice }: SettingsSectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <AppText variant="overline" color="textSecondary" role="heading">
        {title}
      </AppText>
      <Card style={styles.card}>{children}</Card>
      {notice}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  section: { gap: theme.spacing.sm, paddingTop: theme.spacing.sm },
  card: { paddingVertical: theme.spacing.xs },
}));
