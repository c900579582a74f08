import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { IconBadge } from './IconBadge';
import type { ColorName } from './theme';
import { Touchable } from './Touchable';

type IconButtonVariant = 'secondary' | 'primary' | 'onHero' | 'plain';

interface IconButtonProps {
  icon: LucideIcon;
  accessibilityLabel: string;
  onPress: () => void;
  variant?: IconButtonVariant;
  /** Set only on a toggle. */
  isSelected?: boolean;
  isDisabled?: boolean;
  size?: number;
}

const COLORS: Record<IconButtonVariant | 'selected', { fill: ColorName; content: ColorName }> = {
  secondary: { fill: 'surfaceMuted', content: 'text' },
  primary: { fill: 'accent', content: 'onAccent' },
  onHero: { fill: 'heroControl', content: 'onHero' },
  plain: { fill: 'transparent', content: 'textSecondary' },
  selected: { fill: 'text', content: 'background' },
};

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'secondary',
  isSelected,
  isDisabled = false,
  size = 44,
}: IconButtonProps): ReactElement {
  const { fill, content } = COLORS[isSelected ? 'selected' : variant];
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
    >
      <IconBadge icon={icon} size={size} color={content} fill={fill} />
    </Touchable>
  );
}
