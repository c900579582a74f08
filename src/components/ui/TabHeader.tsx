import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from './AppText';

interface TabHeaderProps {
  title: string;
  /** Actions beside the title. They move below it when the row is too narrow. */
  children?: ReactNode;
}

export function TabHeader({ title, children }: TabHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <AppText variant="title" role="heading">
        {title}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  header: {
    minHeight: theme.sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    rowGap: theme.spacing.sm,
  },
  actions: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.sm },
}));
