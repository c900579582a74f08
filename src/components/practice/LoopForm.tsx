import { type ReactElement, useState } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import type { PracticeControls } from '@/hooks/usePracticeSession';
import { clampBarRange, getFullRange, selectPassage } from '@/utils/practice/barRange';
import { formatBarRange } from '@/utils/practice/labels';
import type { BarRange } from '@/utils/practice/types';

import { BarSlider } from './BarSlider';

/** The usual length of a phrase. */
const DEFAULT_LOOP_BAR_COUNT = 4;

interface LoopFormProps extends PracticeControls {
  onDone: () => void;
}

export function LoopForm({ state, dispatch, onDone }: LoopFormProps): ReactElement {
  const { bars, startBar, loopRange } = state;
  const [editedRange, setRange] = useState(loopRange);
  const range =
    editedRange ??
    clampBarRange(
      { fromBar: startBar, toBar: Math.max(1, startBar) + DEFAULT_LOOP_BAR_COUNT - 1 },
      bars,
    );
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
      />
      {loopRange && (
        <Button label="Stop looping" variant="secondary" onPress={() => applyLoop(null)} />
      )}
    </>
  );
}
