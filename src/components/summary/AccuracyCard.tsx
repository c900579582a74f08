import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import { convertScoreToPercent, isPassingScore } from '@/utils/course/lessonProgress';

import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';

const RING_SIZE = 108;
const STROKE_WIDTH = 9;
const RADIUS = (RING_SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const RING = {
  cx: RING_SIZE / 2,
  cy: RING_SIZE / 2,
  r: RADIUS,
  strokeWidth: STROKE_WIDTH,
  fill: 'none',
};

interface AccuracyCardProps {
  label: string;
  /** In [0, 1]; null shows a dash. */
  accuracy: number | null;
  caption: string;
}

export function AccuracyCard({ label, accuracy, caption }: AccuracyCardProps): ReactElement {
  const { colors } = useUnistyles().theme;
  const percentage = accuracy === null ? null : `${convertScoreToPercent(accuracy)}%`;
  return (
    <Card
      accessible
      accessibilityLabel={[label, percentage, caption].filter(Boolean).join(', ')}
      style={styles.card}
    >
      <View style={styles.ring}>
        <View style={styles.drawing}>
          <Svg width={RING_SIZE} height={RING_SIZE}>
            <Circle {...RING} stroke={colors.surfaceMuted} />
            {accuracy !== null && accuracy > 0 && (
              <Circle
                {...RING}
                stroke={isPassingScore(accuracy) ? colors.inTune : colors.offPitch}
                strokeDasharray={[getArcLength(accuracy), CIRCUMFERENCE]}
                strokeLinecap="round"
              />
            )}
          </Svg>
        </View>
        <AppText
          variant="headline"
          color={percentage ? 'text' : 'unsureText'}
          maxFontSizeMultiplier={1}
        >
          {percentage ?? '–'}
        </AppText>
      </View>
      <AppText variant="bodyStrong">{label}</AppText>
      <AppText variant="caption" color="textSecondary" isCentered>
        {caption}
      </AppText>
    </Card>
  );
}

/** Allows for the round caps, so that only 100% closes the ring. */
function getArcLength(accuracy: number): number {
  return accuracy === 1 ? CIRCUMFERENCE : accuracy * (CIRCUMFERENCE - STROKE_WIDTH);
}

const styles = StyleSheet.create((theme) => ({
  card: { flex: 1, alignItems: 'center', paddingHorizontal: theme.spacing.sm },
  ring: {
    width: RING_SIZE,
    height: RING_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: theme.spacing.sm,
  },
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
}));
