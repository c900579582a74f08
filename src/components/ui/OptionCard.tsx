import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { RowContent } from './ListRow';
import { Touchable } from './Touchable';

interface OptionCardProps {
  title: string;
  subtitle?: string;
  /** A figure at the end of the row, such as a price. */
  valueLabel?: string;
  isSelected: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

/** One choice in a radio group. */
export function OptionCard({
  title,
  subtitle,
  valueLabel,
  isSelected,
  isDisabled = false,
  onPress,
}: OptionCardProps): ReactElement {
  return (
    <Touchable
      role="radio"
      accessibilityLabel={[title, valueLabel, subtitle].filter(Boolean).join(', ')}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.card(isSelected)}
    >
      <RowContent
        title={title}
        subtitle={subtitle}
        leading={
          <Icon
            icon={isSelected ? CircleCheck : Circle}
            color={isSelected ? 'accent' : 'textSecondary'}
          />
        }
        trailing={valueLabel !== undefined && <AppText variant="bodyStrong">{valueLabel}</AppText>}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: (isSelected: boolean) => ({
    paddingHorizontal: theme.spacing.lg,
    borderWidth: 1.5,
    borderColor: isSelected ? theme.colors.accent : theme.colors.border,
    borderRadius: theme.radii.card,
    backgroundColor: theme.colors.surface,
  }),
}));
