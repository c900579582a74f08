import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  icon,
  trailingIcon,
  accessibilityLabel = label,
}: ChipProps): ReactElement {
  const contentColor = isSelected ? 'background' : 'text';
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-selected={isSelected}

      onPress={() => onPress()}
      style={styles.chip(isSelected)}
    >
      {icon && <Icon icon={icon} size={18} color={contentColor} />}
      <AppText variant="label" color={contentColor} style={styles.label}>
        {label}
      </AppText>
      {trailingIcon && <Icon icon={trailingIcon} size={16} color={contentColor} />}
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  chip: (isSelected: boolean) => ({
    minHeight: theme.sizes.touchTarget,
    minWidth: theme.sizes.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: theme.spacing.xs,
    paddingHorizontal: theme.spacing.md,
    borderRadius: theme.radii.pill,
    backgroundColor: isSelected ? theme.colors.text : theme.colors.surfaceMuted,
  }),
  label: { flexShrink: 1 },
}));
