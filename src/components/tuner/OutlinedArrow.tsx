import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

interface OutlinedArrowProps {
  path: string;
  transform: string;
  color: string;
  /** Separates the arrow from the drawing behind it. */
  outlineColor: string;
}

export function OutlinedArrow({
  path,
  transform,
  color,
  outlineColor,
}: OutlinedArrowProps): ReactElement {
  return (
    <G transform={transform} fill="none" strokeLinecap="round" strokeLinejoin="round">
      <Path d={path} stroke={outlineColor} strokeWidth={6} />
      <Path d={path} stroke={color} strokeWidth={2.6} />
    </G>
  );
}
