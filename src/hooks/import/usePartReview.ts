import { useCallback, useMemo, useState } from 'react';

import { findDefaultPartIndex } from '@/services/import/parts';
import { importPart } from '@/services/import/scoreFile';
import type { ScoreFile } from '@/services/import/types';
import { type ClefChoice, createDraftScore } from '@/utils/arrangement/createIdeaScore';
import {
  applyRangeFix,
  listOctaveShifts,
  listOutOfRangeIndices,
  type RangeFix,
  transposeByOctaves,
} from '@/utils/arrangement/range';
import type { Arrangement } from '@/utils/arrangement/types';
import type { Score } from '@/utils/music/types';

import { type ImportStepState, useImportStep } from './useImportStep';

export interface ReviewChoices {
  partIndex: number;
  clef: ClefChoice;
  rangeFix: RangeFix | null;
  /** Applied after `rangeFix`. */
  octaveShift: number;
}

export interface PartPreview extends Arrangement {
  /** The part with the player's choices applied. */
  draft: Score;
  /** Indices into `draft.notes`. Saving is blocked until there are none. */
  outOfRangeIndices: number[];
  /** The values of `octaveShift` that keep every note in range. */
  octaveShifts: number[];
}

export interface PartReview {
  choices: ReviewChoices;
  state: ImportStepState<Arrangement>;
  /** Null unless `state` is "ok". */
  preview: PartPreview | null;
  selectPart: (partIndex: number) => void;
  selectClef: (clef: ClefChoice) => void;
  selectRangeFix: (rangeFix: RangeFix) => void;
  selectOctaveShift: (octaveShift: number) => void;
}

const INITIAL_CHOICES = { clef: 'auto', rangeFix: null, octaveShift: 0 } as const;

export function usePartReview(file: ScoreFile): PartReview {
  const [choices, setChoices] = useState<ReviewChoices>(() => ({
    ...INITIAL_CHOICES,
    partIndex: findDefaultPartIndex(file.parts),
  }));
  const { partIndex } = choices;
  const state = useImportStep<Arrangement>(
    useCallback((task) => importPart(file, partIndex, task), [file, partIndex]),
  );
  const arrangement = state.status === 'ok' ? state.value : null;
  const preview = useMemo(
    () => arrangement && createPreview(arrangement, choices),
    [arrangement, choices],
  );

  return {
    choices,
    state,
    preview,
    selectPart: (index) => setChoices({ ...INITIAL_CHOICES, partIndex: index }),
    selectClef: (clef) => setChoices({ ...choices, clef }),
    selectRangeFix: (rangeFix) => setChoices({ ...choices, rangeFix, octaveShift: 0 }),
    selectOctaveShift: (octaveShift) => setChoices({ ...choices, octaveShift }),
  };
}

function createPreview(arrangement: Arrangement, choices: ReviewChoices): PartPreview {
  const { melody } = arrangement;
  const fixedMelody = choices.rangeFix ? applyRangeFix(melody, choices.rangeFix) : melody;
  const draft = createDraftScore(
    transposeByOctaves(fixedMelody, choices.octaveShift),
    choices.clef,
  );
  return {
    ...arrangement,
    draft,
    outOfRangeIndices: listOutOfRangeIndices(draft.notes),
    octaveShifts: listOctaveShifts(fixedMelody.notes),
  };
}
