import type { ReactElement } from 'react';

import { describeRangeFix } from '@/utils/arrangement/arrangementText';
import { canApplyRangeFix, RANGE_FIXES, type RangeFix } from '@/utils/arrangement/range';
import type { Melody } from '@/utils/arrangement/types';

import { ChoiceSheet } from '../ui/ChoiceSheet';

interface RangeFixSheetProps {
  /** As the file has it, before any fix. */
  melody: Melody;
  selectedFix: RangeFix | null;
  onSelect: (fix: RangeFix) => void;
  onClose: () => void;
}

export function RangeFixSheet({
  melody,
  selectedFix,
  ...handlers
}: RangeFixSheetProps): ReactElement {
  const choices = RANGE_FIXES.map((fix) => {
    const { title, subtitle } = describeRangeFix(melody, fix);
    return { value: fix, title, subtitle, isDisabled: !canApplyRangeFix(melody, fix) };
  });
  return (
    <ChoiceSheet
      isVisible
      title="Fit it within C2 to A5"
      choices={choices}
      selectedValue={selectedFix}
      {...handlers}
    />
  );
}
