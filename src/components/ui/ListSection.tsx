import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from './AppText';
import { ListCard } from './Card';

interface ListSectionProps {
  title: string;
  children: ReactNode;
  /** Shown below the card. */
  notice?: ReactNode;
}

export function ListSection({ title, children, notice }: ListSectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <AppText variant="overline" color="textSecondary" role="heading">
        {title}
      </AppText>
      <ListCard>{children}</ListCard>
      {notice}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  section: { gap: theme.spacing.sm, paddingTop: theme.spacing.sm },
}));
