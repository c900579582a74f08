import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { scaleWithText } from './theme/typography';
import { Touchable } from './Touchable';

interface RowContentProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

interface ListRowProps extends RowContentProps {
  onPress: () => void;
  isDisabled?: boolean;
  /** Defaults to the title and the subtitle. */
  accessibilityLabel?: string;
}

/** At the default text size. `trailing` moves to its own line rather than leave the text less. */
const MIN_TEXT_WIDTH = 72;

/** The layout of a row, without interaction. */
export function RowContent({ title, subtitle, leading, trailing }: RowContentProps): ReactElement {
  return (
    <View style={styles.row}>
      {leading}
      <View style={styles.text}>
        <AppText variant="bodyMedium">{title}</AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
    </View>
  );
}

/** A row that opens something. `trailing` defaults to a chevron. */
export function ListRow({
  onPress,
  isDisabled = false,
  accessibilityLabel,
  trailing = <Icon icon={ChevronRight} size={18} color="textSecondary" />,
  ...content
}: ListRowProps): ReactElement {
  const defaultLabel = [content.title, content.subtitle].filter(Boolean).join(', ');
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel ?? defaultLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
    >
      <RowContent {...content} trailing={trailing} />
    </Touchable>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  row: {
    minHeight: theme.sizes.button,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: theme.spacing.md,
    paddingVertical: theme.spacing.md,
  },
  text: { flexGrow: 1, flexBasis: scaleWithText(MIN_TEXT_WIDTH, runtime.fontScale) },
}));
