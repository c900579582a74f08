import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useUnistyles } from 'react-native-unistyles';

import type { ColorName } from './theme';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
}

const STROKE_WIDTH = 1.8;

/** A decorative icon: the surrounding control or text carries the meaning. */
export function Icon({ icon: Glyph, size = 22, color = 'text' }: IconProps): ReactElement {
  const { theme } = useUnistyles();
  return (
    <View aria-hidden>
      <Glyph size={size} color={theme.colors[color]} strokeWidth={STROKE_WIDTH} />
    </View>
  );
}
