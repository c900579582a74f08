import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { ScoreView, type ScoreViewProps } from '../notation/ScoreView';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';

interface DraftScoreCardProps extends ScoreViewProps {
  caption: string;
}

/** An unsaved idea's notes, in a card that takes the spare height of a scrolling screen. */
export function DraftScoreCard({ caption, ...scoreProps }: DraftScoreCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <AppText variant="caption" color="textSecondary" style={styles.caption}>
        {caption}
      </AppText>
      <View style={styles.scoreFrame}>
        <View style={styles.score}>
          <ScoreView {...scoreProps} />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { flexGrow: 1, padding: theme.spacing.sm },
  caption: { paddingHorizontal: theme.spacing.sm, paddingVertical: theme.spacing.xs },
  scoreFrame: { flexGrow: 1, minHeight: 120 },
  // Positioned absolutely, so that the list of systems has a bounded height in a scrolling screen.
  score: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
}));
