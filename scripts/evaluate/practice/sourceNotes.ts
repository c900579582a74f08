import { PitchDetector } from 'pitchy';

import { computeMedian } from '@/utils/math/statistics';
import { computeCents, convertMidiToHz, DEFAULT_TUNING } from '@/utils/music/tuning';
import { measureLevelDbfs } from '@/utils/pitch/level';

import { splitSignal } from '../../../test/support/audio/signals';
import type { Recording } from '../../support/recordings';
import { decodeAudio } from '../../support/sox';
import type { MonoAudio } from '../../support/wav';

const FRAME_SIZE = 4096;
const HOP_SIZE = 512;
/** The attack begins where the level first comes within this of the note's loudest block. */
const ATTACK_RANGE_DB = 25;

/** A recorded note, with a pitch contour that is independent of the app's tracker. */
export interface SourceNote extends MonoAudio {
  midi: number;
  attackSec: number;
  contour: { timeSec: number; cents: number }[];
}

export interface Cello {
  name: string;
  sources: SourceNote[];
}

/** Loads the notes whose articulation starts with `articulationPrefix`, grouped by source. */
export function loadCellos(
  recordings: readonly Recording[],
  articulationPrefix = 'sustain',
): Cello[] {
  const noteRecordings = recordings.filter(
    ({ kind, articulation }) => kind === 'note' && articulation.startsWith(articulationPrefix),
  );
  const cellos = [...new Set(noteRecordings.map(({ source }) => source))].map((name) => ({
    name,
    sources: noteRecordings
      .flatMap(({ source, filePath, midi }) =>
        source === name && midi !== null ? [loadSourceNote(filePath, midi)] : [],
      )
      .filter(({ contour }) => contour.length > 0),
  }));
  return cellos.filter(({ sources }) => sources.length > 0);
}

function loadSourceNote(filePath: string, midi: number): SourceNote {
  const audio = decodeAudio(filePath);
  return { ...audio, midi, attackSec: findAttackSec(audio), contour: trackContour(audio, midi) };
}

/** Returns the median deviation over a span, or over the whole note when the span has no pitch. */
export function measureMedianCents(source: SourceNote, startSec: number, endSec: number): number {
  const span = source.contour.filter(({ timeSec }) => timeSec >= startSec && timeSec < endSec);
  return computeMedian((span.length > 0 ? span : source.contour).map(({ cents }) => cents));
}

function findAttackSec({ samples, sampleRateHz }: MonoAudio): number {
  const levelsDbfs = splitSignal(samples, HOP_SIZE).map(measureLevelDbfs);
  const thresholdDbfs = Math.max(...levelsDbfs) - ATTACK_RANGE_DB;
  return (levelsDbfs.findIndex((levelDbfs) => levelDbfs > thresholdDbfs) * HOP_SIZE) / sampleRateHz;
}

function trackContour({ samples, sampleRateHz }: MonoAudio, midi: number): SourceNote['contour'] {
  const detector = PitchDetector.forFloat32Array(FRAME_SIZE);
  const contour: SourceNote['contour'] = [];
  for (let start = 0; start + FRAME_SIZE <= samples.length; start += HOP_SIZE) {
    const frame = samples.subarray(start, start + FRAME_SIZE);
    const [hz, clarity] = detector.findPitch(frame, sampleRateHz);
    const intervalCents = computeCents(hz, convertMidiToHz(midi, DEFAULT_TUNING.a4Hz));
    const cents = intervalCents - 1200 * Math.round(intervalCents / 1200);
    if (clarity > 0.9 && Math.abs(cents) < 100) {
      contour.push({ timeSec: (start + FRAME_SIZE / 2) / sampleRateHz, cents });
    }
  }
  return contour;
}
