import type { ReactElement } from 'react';

import type { PartReview } from '@/hooks/import/usePartReview';
import type { PlayablePart } from '@/services/import/parts';
import { describeOctaveShift } from '@/utils/arrangement/arrangementText';
import type { ClefChoice } from '@/utils/arrangement/createIdeaScore';
import type { Score } from '@/utils/music/types';

import { ChipBar } from '../ui/ChipBar';
import { ChoiceChip } from '../ui/ChoiceChip';
import type { Choice } from '../ui/ChoiceSheet';

interface ReviewOptionsProps {
  parts: readonly PlayablePart[];
  review: PartReview;
}

const CLEF_LABELS: Readonly<Record<Score['clef'], string>> = {
  bass: 'Bass clef',
  tenor: 'Tenor clef',
  mixed: 'Mixed clefs',
};
const CLEF_CHOICES: readonly Choice<ClefChoice>[] = [
  { value: 'auto', title: 'Automatic', subtitle: 'The part’s own clefs, or the easiest to read.' },
  { value: 'bass', title: CLEF_LABELS.bass, subtitle: 'From start to finish.' },
  { value: 'tenor', title: CLEF_LABELS.tenor, subtitle: 'From start to finish.' },
];

/** The part, clef and octave pickers, each shown when there is something to choose. */
export function ReviewOptions({ parts, review }: ReviewOptionsProps): ReactElement {
  const { choices, preview } = review;
  const octaveShifts = preview?.outOfRangeIndices.length === 0 ? preview.octaveShifts : [];
  return (
    <ChipBar>
      {parts.length > 1 && (
        <ChoiceChip
          title="Part"
          label={parts.find((part) => part.partIndex === choices.partIndex)?.label ?? 'Part'}
          choices={parts.map(({ partIndex, label }) => ({ value: partIndex, title: label }))}
          selectedValue={choices.partIndex}
          onSelect={review.selectPart}
        />
      )}
      {preview && (
        <ChoiceChip
          title="Clef"
          label={getClefLabel(preview.draft)}
          choices={CLEF_CHOICES}
          selectedValue={choices.clef}
          onSelect={review.selectClef}
        />
      )}
      {octaveShifts.length > 1 && (
        <ChoiceChip
          title="Octave"
          label={getOctaveLabel(choices.octaveShift)}
          choices={octaveShifts.map(createOctaveChoice).reverse()}
          selectedValue={choices.octaveShift}
          onSelect={review.selectOctaveShift}
        />
      )}
    </ChipBar>
  );
}

/** A "mixed" score with no change after its first clef is in treble clef throughout. */
function getClefLabel({ clef, clefChanges }: Score): string {
  return clefChanges.length === 1 ? 'Treble clef' : CLEF_LABELS[clef];
}

function getOctaveLabel(octaveShift: number): string {
  const sign = octaveShift > 0 ? '+' : '−';
  return octaveShift === 0 ? 'Octave' : `Octave ${sign}${Math.abs(octaveShift)}`;
}

function createOctaveChoice(value: number): Choice<number> {
  return { value, title: value === 0 ? 'Don’t move' : `Move ${describeOctaveShift(value)}` };
}
