import { memo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { STROKE_WIDTH } from '@/utils/notation/metrics';
import type { Drawing } from '@/utils/notation/types';

interface DrawingPathsProps {
  drawing: Drawing;
  color: string;
}

export const DrawingPaths = memo(function DrawingPaths({
  drawing,
  color,
}: DrawingPathsProps): ReactElement {
  return (
    <>
      {drawing.fillPath !== '' && <Path d={drawing.fillPath} fill={color} />}
      {drawing.strokePath !== '' && (
        <Path d={drawing.strokePath} fill="none" stroke={color} strokeWidth={STROKE_WIDTH} />
      )}
    </>
  );
});
