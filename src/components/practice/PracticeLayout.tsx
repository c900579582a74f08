import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useIsLandscape } from '@/hooks/shell/useIsLandscape';

import { Card } from '../ui/Card';
import { Screen } from '../ui/Screen';

/** Below this window height the controls shrink, to leave room for the music. */
const COMPACT_HEIGHT = 740;

interface PracticeLayoutProps {
  header: ReactNode;
  score: ReactNode;
  status: ReactNode;
  helper: ReactNode;
  transport: ReactNode;
}

export function useIsCompactLayout(): boolean {
  return useWindowDimensions().height < COMPACT_HEIGHT;
}

export function PracticeLayout({
  header,
  score,
  status,
  helper,
  transport,
}: PracticeLayoutProps): ReactElement {
  const hasSidePanel = useIsLandscape();

  // Both arrangements share one tree, so that rotating the phone keeps the scroll position.
  return (
    <Screen isScrollable={false} isFullWidth contentStyle={styles.content(hasSidePanel)}>
      {!hasSidePanel && header}
      <Card style={styles.scoreCard}>
        <View style={styles.score}>{score}</View>
        {status}
      </Card>
      <View style={hasSidePanel ? styles.sidePanel : styles.bottomPanel}>
        {hasSidePanel && header}
        {helper}
        {transport}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create((theme) => ({
  content: (hasSidePanel: boolean) => ({
    flexDirection: hasSidePanel ? 'row' : 'column',
    paddingHorizontal: theme.spacing.md,
    paddingVertical: theme.spacing.md,
  }),
  scoreCard: { flex: 1, padding: 0, overflow: 'hidden' },
  score: { flex: 1, paddingTop: theme.spacing.sm, paddingHorizontal: theme.spacing.sm },
  bottomPanel: {
    width: '100%',
    maxWidth: 820,
    maxHeight: '55%',
    alignSelf: 'center',
    gap: theme.spacing.md,
  },
  sidePanel: {
    width: '36%',
    minWidth: 260,
    maxWidth: 380,
    justifyContent: 'space-between',
    gap: theme.spacing.sm,
  },
}));
