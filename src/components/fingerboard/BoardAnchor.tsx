import type { ReactElement, ReactNode } from 'react';
import Animated, { Easing, useAnimatedStyle, withTiming } from 'react-native-reanimated';

interface BoardAnchorProps {
  /** Position along the fingerboard: 0 at its left edge and 1 at its right edge. */
  fraction: number;
  /** Points from the top edge. */
  top?: number;
  children: ReactNode;
}

/** Long enough to follow with the eye, and over before a quarter note at 160 BPM ends. */
const SHIFT_TIMING = { duration: 260, easing: Easing.inOut(Easing.quad) };

/** Places its children's top left corner on the fingerboard, and glides when `fraction` changes. */
export function BoardAnchor({ fraction, top = 0, children }: BoardAnchorProps): ReactElement {
  const left = `${Math.round(fraction * 1000) / 10}%` as const;
  const animatedStyle = useAnimatedStyle(() => ({ left: withTiming(left, SHIFT_TIMING) }));
  return (
    <Animated.View style={[{ position: 'absolute', top }, animatedStyle]}>{children}</Animated.View>
  );
}
