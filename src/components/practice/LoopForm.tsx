import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import type { PracticeControls } from '@/hooks/practice/usePracticeSession';
import { getDefaultLoopRange, getFullRange, selectPassage } from '@/utils/practice/barRange';
import { formatBarRange } from '@/utils/practice/labels';
import type { BarRange } from '@/utils/practice/types';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { BarSlider } from './BarSlider';

interface LoopFormProps extends PracticeControls {
  onDone: () => void;
}

export function LoopForm({ state, dispatch, onDone }: LoopFormProps): ReactElement {
  const { bars, loopRange } = state;
  const [range, setRange] = useState(loopRange ?? getDefaultLoopRange(state));
  const hasNotes = selectPassage(state, range).notes.length > 0;

  function applyLoop(newRange: BarRange | null): void {
    dispatch({ type: 'loopChanged', loopRange: newRange });
    onDone();
  }

  return (
    <>
      <AppText color="textSecondary">The bars repeat until you pause.</AppText>
      <BarSlider
        label="First bar"
        barNumber={range.fromBar}
        range={getFullRange(bars)}
        onChange={(fromBar) => setRange({ fromBar, toBar: Math.max(fromBar, range.toBar) })}
      />
      <BarSlider
        label="Last bar"
        barNumber={range.toBar}
        range={getFullRange(bars)}
        onChange={(toBar) => setRange({ fromBar: Math.min(toBar, range.fromBar), toBar })}
      />
      <Button
        label={hasNotes ? `Loop ${formatBarRange(range)}` : 'No note starts in these bars'}
        isDisabled={!hasNotes}
        onPress={() => applyLoop(range)}
        style={styles.submit}
      />
      {loopRange && (
        <Button label="Stop looping" variant="secondary" onPress={() => applyLoop(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  submit: { marginTop: theme.spacing.sm },
}));
