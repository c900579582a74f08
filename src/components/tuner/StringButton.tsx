import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import type { StringName } from '@/utils/music/types';

import { Touchable } from '../ui/Touchable';
import { StringLabel } from './StringLabel';

interface StringButtonProps {
  string: StringName;
  isActive: boolean;
  isTuned: boolean;
  /** The button is an answer to "Which string?". */
  isAnswer: boolean;
  onPress: () => void;
}

const BUTTON_SIZE = 52;
const TICK_SIZE = 22;

export function StringButton({
  string,
  isActive,
  isTuned,
  isAnswer,
  onPress,
}: StringButtonProps): ReactElement {
  const { colors } = useUnistyles().theme;
  return (
    <Touchable
      accessibilityLabel={`${string} string${isTuned ? ', tuned' : ''}`}
      aria-selected={isActive}
      onPress={onPress}
      style={[styles.button, isActive && styles.activeButton, isAnswer && styles.answerButton]}
    >
      <StringLabel
        string={string}
        size={22}
        octaveSize={13}
        color={isActive ? 'background' : 'text'}
      />
      {isTuned && (
        <View aria-hidden style={styles.tick}>
          <Check size={12} strokeWidth={3} color={colors.onVerdict} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create((theme) => ({
  button: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors.surfaceMuted,
  },
  activeButton: { backgroundColor: theme.colors.text },
  answerButton: {
    borderWidth: 2,
    borderColor: theme.colors.accent,
    backgroundColor: theme.colors.accentMuted,
  },
  tick: {
    position: 'absolute',
    top: -4,
    right: -4,
    width: TICK_SIZE,
    height: TICK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: theme.colors.background,
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors.inTune,
  },
}));
