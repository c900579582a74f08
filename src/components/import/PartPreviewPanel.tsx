import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactElement, useEffect } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import type { PartPreview } from '@/hooks/import/usePartReview';
import {
  describeChanges,
  describeDraft,
  describeRangeFix,
  describeRangeProblem,
} from '@/utils/arrangement/arrangementText';
import type { RangeFix } from '@/utils/arrangement/range';

import { DraftScoreCard } from '../ideas/DraftScoreCard';
import { Notice } from '../ui/Notice';

interface PartPreviewPanelProps {
  preview: PartPreview;
  rangeFix: RangeFix | null;
  onChangeRangeFix: () => void;
}

const NO_CURSOR = -1;

/** The engraved part, with its range problem above it and what was left out below. */
export function PartPreviewPanel({
  preview,
  rangeFix,
  onChangeRangeFix,
}: PartPreviewPanelProps): ReactElement {
  const { melody, changes, draft, outOfRangeIndices } = preview;
  const cursorNoteIndex = useSharedValue(NO_CURSOR);
  const changesMessage = describeChanges(changes);

  useEffect(() => cursorNoteIndex.set(NO_CURSOR), [cursorNoteIndex, draft]);

  function showNextOutOfRangeNote(): void {
    const shownIndex = cursorNoteIndex.get();
    cursorNoteIndex.set(
      outOfRangeIndices.find((index) => index > shownIndex) ?? outOfRangeIndices[0],
    );
  }

  return (
    <>
      {outOfRangeIndices.length > 0 && (
        <Notice
          tone="error"
          message={describeRangeProblem(melody)}
          action={{ label: 'Show', onPress: showNextOutOfRangeNote }}
        />
      )}
      {rangeFix && (
        <Notice
          tone="status"
          icon={CircleCheck}
          message={describeRangeFix(melody, rangeFix).outcome}
          action={{ label: 'Change', onPress: onChangeRangeFix }}
        />
      )}
      <DraftScoreCard
        caption={describeDraft(draft)}
        score={draft}
        highlightedNoteIndices={outOfRangeIndices}
        cursorNoteIndex={cursorNoteIndex}
      />
      {changesMessage !== '' && <Notice message={changesMessage} />}
    </>
  );
}
