import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import type { ColorName } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import type { StepQuestion } from '@/utils/course/types';

interface ChoiceListProps {
  question: StepQuestion;
  selectedChoice: string | null;
  onSelect: (choice: string) => void;
}

/** Choices of up to this many characters, such as note names, sit side by side. */
const MAX_INLINE_CHOICE_LENGTH = 9;

export function ChoiceList({ question, selectedChoice, onSelect }: ChoiceListProps): ReactElement {
  const { choices, answer } = question;
  const isInline =
    choices.length % 2 === 0 &&
    choices.every((choice) => choice.length <= MAX_INLINE_CHOICE_LENGTH);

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
            style={styles.choice(isSelected ? verdictColor : 'border', isInline)}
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

const styles = StyleSheet.create((theme) => ({
  list: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.spacing.sm },
  choice: (borderColor: ColorName, isInline: boolean) => ({
    flexGrow: 1,
    flexBasis: isInline ? '40%' : '100%',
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
