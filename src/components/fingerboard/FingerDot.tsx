import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Ellipse, Line } from 'react-native-svg';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import type { FingerMarker } from '@/utils/fingering/fingerboardLayout';

import { AppText } from '../ui/AppText';
import type { ColorName } from '../ui/theme';

interface FingerDotProps {
  marker: FingerMarker;
  size: number;
}

const ROLE_COLORS: Record<FingerMarker['role'], { fill: ColorName; content: ColorName }> = {
  active: { fill: 'accentOnEbony', content: 'ebonyDark' },
  marked: { fill: 'bone', content: 'ebonyDark' },
  idle: { fill: 'ebonyLight', content: 'onEbony' },
};

/** A finger number or the thumb sign, centred on its anchor. A harmonic is a diamond. */
export function FingerDot({ marker, size }: FingerDotProps): ReactElement {
  const { fill, content } = ROLE_COLORS[marker.role];
  return (
    <View style={styles.dot(size)}>
      <View style={[styles.shape(fill), marker.isHarmonic && styles.diamond]} />
      {marker.finger === 0 && marker.offset > 0 ? (
        <ThumbSign color={content} />
      ) : (
        <AppText variant="captionStrong" color={content} allowFontScaling={false}>
          {marker.finger}
        </AppText>
      )}
    </View>
  );
}

function ThumbSign({ color }: { color: ColorName }): ReactElement {
  const { theme } = useUnistyles();
  return (
    <View>
      <Svg width={10} height={15} stroke={theme.colors[color]} strokeWidth={1.6} fill="none">
        <Ellipse cx={5} cy={5.2} rx={3.3} ry={4.2} />
        <Line x1={5} y1={9.4} x2={5} y2={14} strokeLinecap="round" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  dot: (size: number) => ({
    width: size,
    height: size,
    top: -size / 2,
    left: -size / 2,
    alignItems: 'center',
    justifyContent: 'center',
  }),
  shape: (fill: ColorName) => ({
    position: 'absolute',
    width: '100%',
    height: '100%',
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors[fill],
  }),
  diamond: { borderRadius: 4, transform: [{ rotate: '45deg' }, { scale: 0.85 }] },
}));
