import { type ReactElement, useState } from 'react';
import { View, type ViewStyle } from 'react-native';
import Animated, { type DerivedValue, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { G } from 'react-native-svg';

import type { BowPose } from '@/utils/course/bowPose';
import type { BowStroke } from '@/utils/course/types';

import { BowHand } from './BowHand';
import { CelloFront, getStringX } from './CelloFront';
import { Callout, Canvas, CANVAS_WIDTH, Label, Shape } from './primitives';

const CANVAS_HEIGHT = 200;
const UNITS_PER_CM = 4.8;
const BRIDGE = { x: CANVAS_WIDTH / 2, y: 140 };
const HAIR_LENGTH_CM = 58;

/** Centimetres from the bridge; the fingerboard ends at −11. */
const CONTACT_POINT_YS: Record<BowStroke['contactPoint'], number> = {
  fingerboard: -9.3,
  middle: -5.7,
  bridge: -2.4,
};

/** The moving layer is wider than the canvas, to hold the whole bow and the arm behind its frog. */
const BOW_LAYER_WIDTH = 1.25 * CANVAS_WIDTH;
const FERRULE_X = 80;
const BOW_LAYER_STYLE: ViewStyle = { position: 'absolute', width: '125%', height: '100%' };
const LIFTED_BOW_OPACITY = 0.3;

interface BowStrokeIllustrationProps {
  stroke: BowStroke;
  pose: DerivedValue<BowPose>;
  accessibilityLabel: string;
}

/** The middle of the cello from the front, with the bow moving over its contact point. */
export function BowStrokeIllustration({
  stroke,
  pose,
  accessibilityLabel,
}: BowStrokeIllustrationProps): ReactElement {
  const [viewWidth, setViewWidth] = useState(CANVAS_WIDTH);
  const contactYCm = CONTACT_POINT_YS[stroke.contactPoint];
  const contactX = BRIDGE.x + UNITS_PER_CM * getStringX(stroke.string, contactYCm);
  const contactY = BRIDGE.y + UNITS_PER_CM * contactYCm;

  const bowStyle = useAnimatedStyle(() => {
    const { hairFraction, direction } = pose.get();
    const offset = contactX - FERRULE_X - hairFraction * HAIR_LENGTH_CM * UNITS_PER_CM;
    return {
      opacity: direction === 'none' ? LIFTED_BOW_OPACITY : 1,
      transform: [{ translateX: (offset * viewWidth) / CANVAS_WIDTH }],
    };
  });

  return (
    <View onLayout={({ nativeEvent }) => setViewWidth(nativeEvent.layout.width)}>
      <Canvas height={CANVAS_HEIGHT} accessibilityLabel={accessibilityLabel}>
        <G transform={`translate(${BRIDGE.x} ${BRIDGE.y}) scale(${UNITS_PER_CM})`}>
          <CelloFront highlightedString={stroke.string} />
        </G>
        <Shape d={`M${contactX} ${contactY}h.1`} stroke="onEbony" strokeWidth={17} opacity={0.45} />
        <Shape d={`M${contactX} ${contactY}h.1`} stroke="onEbony" strokeWidth={8} />
        <Callout text="Fingerboard" position={[240, 78]} lineStart={[235, 74]} target={[176, 74]} />
        <Callout text="Bridge" position={[266, 156]} lineStart={[261, 151]} target={[183, 142]} />
        <Label text={'Player’s\nright'} position={[10, 156]} color="textSecondary" />
      </Canvas>
      <Animated.View aria-hidden style={[BOW_LAYER_STYLE, bowStyle]}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${BOW_LAYER_WIDTH} ${CANVAS_HEIGHT}`}>
          <G transform={`translate(${FERRULE_X} ${contactY}) scale(${UNITS_PER_CM})`}>
            <BowHand hairLength={HAIR_LENGTH_CM} />
          </G>
        </Svg>
      </Animated.View>
    </View>
  );
}
