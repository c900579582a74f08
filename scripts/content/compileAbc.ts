import { addFingeringAndBowing } from '@/utils/fingering/addFingeringAndBowing';
import { listBars } from '@/utils/music/bars';
import { MAX_TEMPO_BPM, MIN_TEMPO_BPM } from '@/utils/music/limits';
import { expandRepeats } from '@/utils/music/repeats';
import { createScore } from '@/utils/music/score';
import type { Score } from '@/utils/music/types';
import { validateScore } from '@/utils/music/validateScore';

import { parseAbcMetadata } from './abcMetadata';
import { createBarError, TICKS_PER_QUARTER, type WrittenBar, type WrittenScore } from './abcTypes';
import { assertInnerBarLengths, assertOuterBarLengths } from './barLengths';
import { buildTimeline, listTimedEvents } from './buildTimeline';
import { parseAbc } from './parseAbc';

/** Constant, so that the generated files depend on their sources alone. */
const BUNDLED_CREATED_AT = '2027-01-01T00:00:00.000Z';
const BEAT_UNITS = [0.5, 1, 1.5, 2];

export interface CompileOptions {
  id: string;
  /** An excerpt needs no title or tempo, and may stop inside a bar. */
  isExcerpt?: boolean;
}

/**
 * Compiles an ABC tune into a score with repeats written out and every note fingered and bowed.
 * Throws on the first fault; a fault in the music names its bar as counted in `source`.
 */
export function compileAbc(source: string, { id, isExcerpt = false }: CompileOptions): Score {
  const metadata = parseAbcMetadata(source);
  const writtenScore = parseAbc(source);
  const playedBars = expandRepeats(writtenScore.bars);
  assertInnerBarLengths(playedBars);
  if (!isExcerpt) {
    assertOuterBarLengths(playedBars);
    assertCompleteHeader(writtenScore);
  }

  const { title = id, composer, tempo } = writtenScore;
  const score = addFingeringAndBowing(
    createScore({
      id,
      title,
      composer,
      kind: metadata.kind,
      tier: metadata.tier,
      level: metadata.level,
      compositionDate: metadata.date,
      description: metadata.description,
      editionNote: metadata.edition,
      createdAt: BUNDLED_CREATED_AT,
      ...(tempo && { tempo: tempo.bpm, beatUnit: tempo.beatUnit }),
      ...buildTimeline(playedBars),
    }),
  );
  assertValidScore(score, playedBars);
  return metadata.pizzicato ? removeBowing(score) : score;
}

function removeBowing(score: Score): Score {
  return { ...score, notes: score.notes.map((note) => ({ ...note, bow: 'none' })) };
}

function assertCompleteHeader({ title, tempo }: WrittenScore): void {
  if (!title) throw new Error('the T: field is missing');
  if (!tempo) throw new Error('the Q: field is missing; expected a form such as Q:1/4=80');
  if (tempo.bpm < MIN_TEMPO_BPM || tempo.bpm > MAX_TEMPO_BPM) {
    throw new Error(`Q: tempo must be in [${MIN_TEMPO_BPM}, ${MAX_TEMPO_BPM}], got ${tempo.bpm}`);
  }
  if (!BEAT_UNITS.includes(tempo.beatUnit)) {
    throw new Error(`Q: beat must be 1/8, 1/4, 3/8 or 1/2, got ${tempo.beatUnit} quarter notes`);
  }
}

/** `validateScore` counts bars with repeats written out; the error gives the source's number. */
function assertValidScore(score: Score, playedBars: readonly WrittenBar[]): void {
  const [issue] = validateScore(score);
  if (!issue) return;
  const startBeat = listBars(score).find((bar) => bar.number === issue.barNumber)?.startBeat ?? 0;
  const startTicks = Math.round(startBeat * TICKS_PER_QUARTER);
  const event = listTimedEvents(playedBars).find((candidate) => candidate.startTicks >= startTicks);
  throw createBarError(event?.bar.number ?? issue.barNumber, issue.message);
}
