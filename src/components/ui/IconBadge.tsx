import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Icon } from './Icon';
import type { ColorName } from './theme';

interface IconBadgeProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  fill?: ColorName;
}

/** An icon on a filled circle. */
export function IconBadge({
  icon,
  size = 44,
  color = 'accent',
  fill = 'surfaceMuted',
}: IconBadgeProps): ReactElement {
  return (
    <View style={styles.badge(fill, size)}>
      <Icon icon={icon} size={size / 2} color={color} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  badge: (fill: ColorName, size: number) => ({
    width: size,
    height: size,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors[fill],
  }),
}));
