import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import Animated, { type DerivedValue, useAnimatedStyle } from 'react-native-reanimated';
import { StyleSheet } from 'react-native-unistyles';

import { useBowPose } from '@/hooks/course/useBowPose';
import type { BowPose } from '@/utils/course/bowPose';
import type { BowStroke } from '@/utils/course/types';
import { formatBowLabel } from '@/utils/fingering/labels';

import { BowStrokeIllustration } from '../illustrations/BowStrokeIllustration';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';

const CONTACT_POINT_LABELS: Record<BowStroke['contactPoint'], string> = {
  fingerboard: 'Near the fingerboard',
  middle: 'Halfway point',
  bridge: 'Near the bridge',
};

const SECTION_LABELS: Record<BowStroke['section'], string> = {
  whole: 'whole bow',
  lowerHalf: 'frog half',
  middle: 'middle of the bow',
  upperHalf: 'tip half',
};

const OVERLAY_STYLE: ViewStyle = { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 };

/** An animated stroke, labelled with its string, contact point and direction. */
export function BowDiagram({ stroke }: { stroke: BowStroke }): ReactElement {
  const pose = useBowPose(stroke);
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <AppText variant="captionStrong">
          {stroke.string} string · {SECTION_LABELS[stroke.section]}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {CONTACT_POINT_LABELS[stroke.contactPoint]}
        </AppText>
      </View>
      <View style={styles.illustration}>
        <BowStrokeIllustration
          stroke={stroke}
          pose={pose}
          accessibilityLabel={`A bow drawn across the ${stroke.string} string at ${stroke.speed} speed, parallel to the bridge.`}
        />
      </View>
      <View style={styles.row}>
        <AppText variant="caption" color="textSecondary">
          From the front
        </AppText>
        <View style={styles.directions}>
          {stroke.direction !== 'up' && <DirectionLabel direction="down" pose={pose} />}
          {stroke.direction !== 'down' && <DirectionLabel direction="up" pose={pose} />}
        </View>
      </View>
    </Card>
  );
}

interface DirectionLabelProps {
  direction: 'down' | 'up';
  pose: DerivedValue<BowPose>;
}

/** Lights up during its stroke. A down-bow goes to the player's right, which is the viewer's left. */
function DirectionLabel({ direction, pose }: DirectionLabelProps): ReactElement {
  const highlightStyle = useAnimatedStyle(() => ({
    opacity: pose.get().direction === direction ? 1 : 0,
  }));
  return (
    <View style={styles.direction}>
      <Animated.View style={[OVERLAY_STYLE, highlightStyle]}>
        <View style={styles.highlight} />
      </Animated.View>
      {direction === 'down' && <Icon icon={ArrowLeft} size={15} color="accent" />}
      <AppText variant="captionStrong" color="accent">
        {formatBowLabel(direction)}
      </AppText>
      {direction === 'up' && <Icon icon={ArrowRight} size={15} color="accent" />}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { padding: 0, overflow: 'hidden' },
  row: {
    minHeight: theme.sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: theme.spacing.xs,
    paddingHorizontal: theme.spacing.lg,
    paddingVertical: theme.spacing.sm,
  },
  illustration: {
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: theme.colors.border,
  },
  directions: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1 },
  direction: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.xs,
    paddingHorizontal: theme.spacing.sm,
    paddingVertical: theme.spacing.xs,
  },
  highlight: { flex: 1, borderRadius: theme.radii.pill, backgroundColor: theme.colors.accentMuted },
}));
