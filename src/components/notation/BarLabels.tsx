import { memo, type ReactElement } from 'react';
import { Text } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';

import { LABEL_FONT_SIZES } from '@/utils/notation/metrics';
import type { Label, LabelKind } from '@/utils/notation/types';

import type { ColorName } from '../ui/theme';

const LABEL_COLORS: Readonly<Record<LabelKind, ColorName>> = {
  finger: 'text',
  chord: 'accent',
  noteName: 'textSecondary',
  position: 'textSecondary',
  barNumber: 'textSecondary',
};

export const BarLabels = memo(function BarLabels({
  labels,
}: {
  labels: readonly Label[];
}): ReactElement {
  const { theme } = useUnistyles();
  return (
    <>
      {labels.map(({ kind, text, isLeftAligned, x, y }, index) => (
        <Text
          key={index}
          x={x}
          y={y}
          textAnchor={isLeftAligned ? 'start' : 'middle'}
          fontFamily={theme.fonts.semibold}
          fontSize={LABEL_FONT_SIZES[kind]}
          fill={theme.colors[LABEL_COLORS[kind]]}
        >
          {text}
        </Text>
      ))}
    </>
  );
});
