import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Line, Path, Text } from 'react-native-svg';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import type { ColorName } from '../ui/theme';

/** Every illustration is drawn on a canvas of this width and scaled to its container. */
export const CANVAS_WIDTH = 320;

type Point = readonly [x: number, y: number];

interface CanvasProps {
  height: number;
  accessibilityLabel: string;
  children: ReactNode;
}

export function Canvas({ height, accessibilityLabel, children }: CanvasProps): ReactElement {
  return (
    <View
      accessible
      role="img"
      accessibilityLabel={accessibilityLabel}
      style={styles.canvas(height)}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${CANVAS_WIDTH} ${height}`}>
        {children}
      </Svg>
    </View>
  );
}

interface ShapeProps {
  d: string;
  fill?: ColorName;
  stroke?: ColorName;
  strokeWidth?: number;
  opacity?: number;
  isDashed?: boolean;
}

/** A path in theme colours, with round caps and joins. */
export function Shape({
  d,
  fill,
  stroke,
  strokeWidth = 1,
  opacity,
  isDashed = false,
}: ShapeProps): ReactElement {
  const { colors } = useUnistyles().theme;
  return (
    <Path
      d={d}
      fill={fill ? colors[fill] : 'none'}
      stroke={stroke && colors[stroke]}
      strokeWidth={strokeWidth}
      strokeDasharray={isDashed ? [2.5 * strokeWidth, 2.5 * strokeWidth] : undefined}
      strokeLinecap="round"
      strokeLinejoin="round"
      opacity={opacity}
    />
  );
}

/** Draws `children` and their reflection in the line x = 0. */
export function Mirrored({ children }: { children: ReactNode }): ReactElement {
  return (
    <G>
      {children}
      <G transform="scale(-1 1)">{children}</G>
    </G>
  );
}

const LABEL_FONT_SIZE = 12.5;
const LABEL_LINE_HEIGHT = 15;

interface LabelProps {
  /** A line feed starts a new line. */
  text: string;
  /** The anchor point on the baseline of the first line. */
  position: Point;
  anchor?: 'start' | 'middle' | 'end';
  color?: ColorName;
}

export function Label({
  text,
  position: [x, y],
  anchor = 'start',
  color = 'text',
}: LabelProps): ReactElement {
  const { colors, fonts } = useUnistyles().theme;
  return (
    <G>
      {text.split('\n').map((line, lineIndex) => (
        <Text
          key={line}
          x={x}
          y={y + lineIndex * LABEL_LINE_HEIGHT}
          textAnchor={anchor}
          fontFamily={fonts.medium}
          fontSize={LABEL_FONT_SIZE}
          fill={colors[color]}
        >
          {line}
        </Text>
      ))}
    </G>
  );
}

interface CalloutProps extends LabelProps {
  lineStart: Point;
  target: Point;
}

/** A label with a leader line that ends in a dot on `target`. */
export function Callout({ lineStart, target, ...labelProps }: CalloutProps): ReactElement {
  const { colors } = useUnistyles().theme;
  const [x1, y1] = lineStart;
  const [x2, y2] = target;
  return (
    <G>
      <Line x1={x1} y1={y1} x2={x2} y2={y2} stroke={colors.steel} strokeWidth={1} />
      <Circle cx={x2} cy={y2} r={2.6} fill={colors.onEbony} stroke={colors.ebony} />
      <Label {...labelProps} />
    </G>
  );
}

/** A finger number or string name on a filled circle. */
export function Marker({ text, center }: { text: string; center: Point }): ReactElement {
  const { colors } = useUnistyles().theme;
  const [x, y] = center;
  return (
    <G>
      <Circle cx={x} cy={y} r={10} fill={colors.accent} />
      <Label text={text} position={[x, y + 4.5]} anchor="middle" color="onAccent" />
    </G>
  );
}

const styles = StyleSheet.create({
  canvas: (height: number) => ({ width: '100%', aspectRatio: CANVAS_WIDTH / height }),
});
