import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import type { PracticeControls } from '@/hooks/practice/usePracticeSession';
import { clampBarRange, getFullRange, selectPassage } from '@/utils/practice/barRange';
import { formatBarRange } from '@/utils/practice/labels';
import type { PracticeState } from '@/utils/practice/practiceState';
import type { BarRange } from '@/utils/practice/types';

import { BarSlider } from './BarSlider';

/** The usual length of a phrase. */
const DEFAULT_LOOP_BAR_COUNT = 4;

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

/** A pickup, bar 0, comes in addition to the full bars. */
function getDefaultLoopRange({ bars, startBar }: PracticeState): BarRange {
  const toBar = Math.max(1, startBar) + DEFAULT_LOOP_BAR_COUNT - 1;
  return clampBarRange({ fromBar: startBar, toBar }, bars);
}

const styles = StyleSheet.create((theme) => ({
  submit: { marginTop: theme.spacing.sm },
}));
