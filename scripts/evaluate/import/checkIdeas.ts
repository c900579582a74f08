import { readFileSync } from 'node:fs';

import { importPart, openScoreFile } from '@/services/import/scoreFile';
import { createDraftScore, createIdeaScore } from '@/utils/arrangement/createIdeaScore';
import {
  applyRangeFix,
  canApplyRangeFix,
  listOutOfRangeIndices,
  RANGE_FIXES,
} from '@/utils/arrangement/range';
import type { Melody } from '@/utils/arrangement/types';
import { validateScore } from '@/utils/music/validateScore';
import { engraveScore } from '@/utils/notation/createEngraver';

import { getErrorMessage } from '../../support/commandLine';

const STAFF_WIDTH_POINTS = 350;

/**
 * Takes every pitched part of a file through review and saving, with each range fix that applies.
 * Returns a message for each part that fails to import, validate or engrave.
 */
export async function listIdeaFailures(filePath: string): Promise<string[]> {
  const openResult = await openScoreFile(readFileSync(filePath));
  if (openResult.status === 'failed') {
    return [openResult.problem.kind];
  }
  const failures: string[] = [];
  for (const [partIndex, part] of openResult.value.parts.entries()) {
    if (part.pitchCount === 0) continue;
    try {
      const result = await importPart(openResult.value, partIndex);
      if (result.status === 'failed') throw new Error(result.problem.kind);
      assertPlayable(result.value.melody);
    } catch (error) {
      failures.push(`part ${partIndex}: ${getErrorMessage(error)}`);
    }
  }
  return failures;
}

function assertPlayable(melody: Melody): void {
  const fixedMelodies =
    listOutOfRangeIndices(melody.notes).length === 0
      ? [melody]
      : RANGE_FIXES.filter((fix) => canApplyRangeFix(melody, fix)).map((fix) =>
          applyRangeFix(melody, fix),
        );
  engraveScore(createDraftScore(melody), STAFF_WIDTH_POINTS);
  for (const fixedMelody of fixedMelodies) {
    const score = createIdeaScore(createDraftScore(fixedMelody), { title: 'Idea' });
    const [violation] = validateScore(score);
    if (violation) throw new Error(`bar ${violation.barNumber}: ${violation.message}`);
    engraveScore(score, STAFF_WIDTH_POINTS);
  }
}
