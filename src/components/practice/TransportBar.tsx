import type { LucideIcon } from 'lucide-react-native';
import Hand from 'lucide-react-native/icons/hand';
import Headphones from 'lucide-react-native/icons/headphones';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Repeat from 'lucide-react-native/icons/repeat';
import Square from 'lucide-react-native/icons/square';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { PracticeControls } from '@/hooks/practice/usePracticeSession';
import type { PracticeState } from '@/utils/practice/practiceState';

import { IconButton } from '../ui/IconButton';
import { useIsCompactLayout } from './PracticeLayout';
import { TempoButton } from './TempoButton';

const BUTTON_SIZES = { regular: { play: 72, tool: 48 }, compact: { play: 56, tool: 44 } };

interface TransportBarProps extends PracticeControls {
  showsFingerboard: boolean;
  onFingerboardPress: () => void;
  onTempoPress: () => void;
  onLoopPress: () => void;
}

export function TransportBar({
  state,
  dispatch,
  showsFingerboard,
  onFingerboardPress,
  onTempoPress,
  onLoopPress,
}: TransportBarProps): ReactElement {
  const sizes = BUTTON_SIZES[useIsCompactLayout() ? 'compact' : 'regular'];
  const isRunning = state.activity !== null;
  const isListening = state.activity === 'listen';
  const mainButton = getMainButton(state);

  return (
    <View style={styles.bar}>
      <TempoButton
        tempo={state.tempo}
        beatUnit={state.score.beatUnit}
        size={sizes.tool}
        onPress={onTempoPress}
      />
      <IconButton
        icon={Repeat}
        accessibilityLabel="Loop"
        size={sizes.tool}
        isSelected={state.loopRange !== null}
        onPress={onLoopPress}
      />
      <IconButton
        icon={mainButton.icon}
        accessibilityLabel={mainButton.label}
        variant="primary"
        size={sizes.play}
        onPress={() => dispatch({ type: isRunning ? 'runStopped' : 'playingStarted' })}
      />
      <IconButton
        icon={Headphones}
        accessibilityLabel="Listen"
        size={sizes.tool}
        isSelected={isListening}
        onPress={() => dispatch({ type: isListening ? 'runStopped' : 'listeningStarted' })}
      />
      <IconButton
        icon={Hand}
        accessibilityLabel="Fingerboard helper"
        size={sizes.tool}
        isSelected={showsFingerboard}
        onPress={onFingerboardPress}
      />
    </View>
  );
}

/** Listening has no position to resume from, so it stops rather than pauses. */
function getMainButton({ activity, attempt }: PracticeState): { icon: LucideIcon; label: string } {
  if (activity === null) {
    return { icon: Play, label: attempt ? 'Resume' : 'Play' };
  }
  return activity === 'listen' ? { icon: Square, label: 'Stop' } : { icon: Pause, label: 'Pause' };
}

const styles = StyleSheet.create({
  bar: {
    width: '100%',
    maxWidth: 400,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-around',
  },
});
