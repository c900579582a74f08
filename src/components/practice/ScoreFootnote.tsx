import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { formatScoreFootnote } from '@/utils/practice/labels';
import type { PracticeState } from '@/utils/practice/practiceState';

import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { useIsCompactLayout } from './PracticeLayout';
import { StripText } from './StripText';

interface ScoreFootnoteProps {
  state: PracticeState;
  onPress: () => void;
}

/** What the score trains and how it differs from the original, shown until playing starts. */
export function ScoreFootnote({ state, onPress }: ScoreFootnoteProps): ReactElement | null {
  const isCompact = useIsCompactLayout();
  const text = formatScoreFootnote(state.score);

  if (text === '' || state.activity !== null || state.attempt !== null) {
    return null;
  }
  return (
    <Touchable
      accessibilityLabel={`About this piece: ${text}`}
      onPress={onPress}
      style={styles.footnote}
    >
      <StripText
        variant="caption"
        color="textSecondary"
        numberOfLines={isCompact ? 2 : 3}
        style={styles.text}
      >
        {text}
      </StripText>
      <Icon icon={Info} size={18} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  footnote: {
    minHeight: theme.sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.sm,
    paddingHorizontal: theme.spacing.lg,
    paddingVertical: theme.spacing.sm,
    borderTopWidth: 1,
    borderTopColor: theme.colors.border,
  },
  text: { flex: 1 },
}));
