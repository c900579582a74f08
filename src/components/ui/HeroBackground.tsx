import { type ReactElement, useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, Line, LinearGradient, Rect, Stop } from 'react-native-svg';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

/** The four strings, fanning out from the nut toward the bridge, in percent of the width. */
const STRING_LINES = [
  { topX: 82, bottomX: 72, width: 0.9 },
  { topX: 87, bottomX: 80, width: 0.75 },
  { topX: 92, bottomX: 88, width: 0.57 },
  { topX: 97, bottomX: 96, width: 0.4 },
];

/** Fills its parent with the varnish gradient and the strings motif. */
export function HeroBackground(): ReactElement {
  const { theme } = useUnistyles();
  const gradientId = useId();
  return (
    <View aria-hidden style={styles.fill}>
      {/* On a phone, a shape with percentage lengths keeps its first size after a rotation. */}
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1="0.1" y1="0" x2="0.9" y2="1">
            <Stop offset="0" stopColor={theme.colors.heroStart} />
            <Stop offset="1" stopColor={theme.colors.heroEnd} />
          </LinearGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
        {STRING_LINES.map(({ topX, bottomX, width }) => (
          <Line
            key={topX}
            x1={topX}
            y1={0}
            x2={bottomX}
            y2={100}
            stroke={theme.colors.heroString}
            strokeWidth={width}
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, pointerEvents: 'none' },
});
