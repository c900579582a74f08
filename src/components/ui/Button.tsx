import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import type { ColorName } from './theme';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'onHero' | 'text';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

const VARIANT_COLORS: Record<ButtonVariant, { fill: ColorName; content: ColorName }> = {
  primary: { fill: 'accent', content: 'onAccent' },
  secondary: { fill: 'surfaceMuted', content: 'text' },
  onHero: { fill: 'onHero', content: 'heroEnd' },
  text: { fill: 'transparent', content: 'accent' },
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  trailingIcon,
  isDisabled = false,
  isLoading = false,
  style,
}: ButtonProps): ReactElement {
  const { fill, content } = VARIANT_COLORS[variant];
  return (
    <Touchable
      accessibilityLabel={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button(fill), variant === 'onHero' && styles.wide, style]}
    >
      {isLoading && <Spinner color={content} />}
      {icon && !isLoading && <Icon icon={icon} size={20} color={content} />}
      <AppText variant="bodyStrong" color={content} isCentered style={styles.label}>
        {label}
      </AppText>
      {trailingIcon && <Icon icon={trailingIcon} size={18} color={content} />}
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  button: (fill: ColorName) => ({
    minHeight: theme.sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: theme.spacing.sm,
    paddingHorizontal: theme.spacing.lg,
    paddingVertical: theme.spacing.sm,
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors[fill],
  }),
  wide: { paddingHorizontal: theme.spacing.xl },
  label: { flexShrink: 1 },
}));
