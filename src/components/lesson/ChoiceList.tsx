import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { type DimensionValue, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { StepQuestion } from '@/utils/course/types';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import type { ColorName } from '../ui/theme';
import { Touchable } from '../ui/Touchable';

interface ChoiceListProps {
  question: StepQuestion;
  selectedChoice: string | null;
  onSelect: (choice: string) => void;
}

/** Choices of up to this many characters, such as "F sharp", fit two to a row. */
const MAX_PAIRED_CHOICE_LENGTH = 9;

export function ChoiceList({ question, selectedChoice, onSelect }: ChoiceListProps): ReactElement {
  const { choices, answer } = question;
  const choiceWidth = getMinChoiceWidth(choices);

  return (
    <View role="radiogroup" style={styles.list}>
      {choices.map((choice) => {
        const isSelected = choice === selectedChoice;
        const verdictColor = choice === answer ? 'inTune' : 'offPitchText';
        return (
          <Touchable
            key={choice}
            role="radio"
            accessibilityLabel={choice}
            aria-checked={isSelected}
            onPress={() => onSelect(choice)}
            style={styles.choice(isSelected ? verdictColor : 'border', choiceWidth)}
          >
            {isSelected && (
              <Icon icon={choice === answer ? Check : X} size={18} color={verdictColor} />
            )}
            <AppText
              variant="bodyStrong"
              color={isSelected ? verdictColor : 'text'}
              isCentered
              style={styles.label}
            >
              {choice}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

/** Single letters share one row, which keeps them clear of the feedback on a small phone. */
function getMinChoiceWidth(choices: readonly string[]): DimensionValue {
  const maxLength = Math.max(...choices.map((choice) => choice.length));
  if (maxLength === 1) {
    return '20%';
  }
  return choices.length % 2 === 0 && maxLength <= MAX_PAIRED_CHOICE_LENGTH ? '40%' : '100%';
}

const styles = StyleSheet.create((theme) => ({
  list: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.spacing.sm },
  choice: (borderColor: ColorName, flexBasis: DimensionValue) => ({
    flexGrow: 1,
    flexBasis,
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: theme.spacing.xs,
    padding: theme.spacing.sm,
    borderWidth: 1.5,
    borderColor: theme.colors[borderColor],
    borderRadius: theme.radii.field,
    backgroundColor: theme.colors.surface,
  }),
  label: { flexShrink: 1 },
}));
