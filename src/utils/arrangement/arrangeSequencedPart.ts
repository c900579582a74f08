import type { CooperativeTask } from '../async/cooperativeTask';
import { computeMedian } from '../math/statistics';
import { getBarDurationBeats, getSecondsPerQuarter } from '../music/bars';
import { parseKeySig } from '../music/keys';
import type { KeyChange, MeterChange } from '../music/types';
import { createBarredMelody, type SourceLine } from './createBarredMelody';
import { estimateKeySig, inferKeyMode } from './estimateKeySig';
import { estimatePickupBeats } from './estimatePickupBeats';
import { DEFAULT_KEY_SIG, DEFAULT_TIME_SIG } from './melody';
import { quantizeFreeRhythmAsync } from './quantizeFreeRhythm';
import { quantizeToGrid } from './quantizeToGrid';
import { selectTopLine } from './selectTopLine';
import { removeRedundantChanges } from './timeline';
import { classifyTiming } from './timing';
import type { Arrangement, SequencedPart, SourceNote } from './types';

type Rhythm = Omit<SourceLine, 'keyChanges' | 'shouldKeepClefs'>;

/** The tempo of a MIDI file that states none. */
const MIDI_QUARTERS_PER_MINUTE = 120;
/** A pianist's melody note leads the rest of its chord by up to about 50 ms. */
const CHORD_SPREAD_SEC = 0.07;
/** Keyboard legato holds a key for up to about 150 ms after the next is struck. */
const LEGATO_OVERLAP_SEC = 0.2;

export async function arrangeSequencedPart(
  part: SequencedPart,
  task: CooperativeTask,
): Promise<Arrangement | null> {
  if (part.notes.length === 0) {
    return null;
  }
  const quartersPerMinute = findPrevailingTempo(part);
  const line = selectTopLine(part.notes, {
    chordSpreadBeats: (CHORD_SPREAD_SEC * quartersPerMinute) / 60,
    legatoOverlapBeats: (LEGATO_OVERLAP_SEC * quartersPerMinute) / 60,
  });
  const timing = classifyTiming(line);
  const meterChanges = listMeterChanges(part, line);
  const rhythm: Rhythm =
    timing === 'free'
      ? await findFreeRhythm(line, quartersPerMinute, task)
      : {
          notes: quantizeToGrid(line, meterChanges, timing),
          quartersPerMinute,
          ...extractPickup(meterChanges),
        };
  const { melody, omittedRestBarCount } = createBarredMelody({
    ...rhythm,
    // The file's beats mean nothing in free time, so only its opening key can be placed.
    keyChanges: listKeys(timing === 'free' ? part.keyChanges.slice(0, 1) : part.keyChanges, part),
    shouldKeepClefs: false,
  });
  const changes = {
    omittedNoteCount: part.notes.length - line.length,
    omittedGraceNoteCount: line.length - melody.notes.length,
    omittedCueNoteCount: 0,
    omittedRestBarCount,
    roundedMicrotoneCount: 0,
    rewrittenHarmonicCount: 0,
    hasExpandedRepeats: false,
    isQuantized: timing !== 'exact',
  };
  // MuseScore marks every key signature as major.
  const hasKeyMode = part.keyChanges.some(({ keySig }) => parseKeySig(keySig).mode === 'minor');
  return { melody: hasKeyMode ? melody : inferKeyMode(melody), changes };
}

/** Starts at beat 0, and restates the meter after a pickup that the file does not mark. */
function listMeterChanges(part: SequencedPart, line: readonly SourceNote[]): MeterChange[] {
  const changes = removeRedundantChanges(
    [{ startBeat: 0, timeSig: DEFAULT_TIME_SIG }, ...part.meterChanges],
    'timeSig',
  );
  if (!part.mayHaveUnmarkedPickup || changes.length > 1) {
    return changes;
  }
  const [{ timeSig }] = changes;
  const pickupBeats = estimatePickupBeats(line, timeSig);
  return pickupBeats > line[0].startBeat
    ? [...changes, { startBeat: pickupBeats, timeSig }]
    : changes;
}

/** Returns the median of the tempos at the notes, which ignores a count-in and a ritardando. */
function findPrevailingTempo({ notes, tempoChanges }: SequencedPart): number {
  let nextIndex = 0;
  const tempos = notes.map((note) => {
    while (nextIndex < tempoChanges.length && tempoChanges[nextIndex].startBeat <= note.startBeat) {
      nextIndex += 1;
    }
    return tempoChanges[nextIndex - 1]?.quartersPerMinute ?? MIDI_QUARTERS_PER_MINUTE;
  });
  return computeMedian(tempos);
}

async function findFreeRhythm(
  line: readonly SourceNote[],
  fileQuartersPerMinute: number,
  task: CooperativeTask,
): Promise<Rhythm> {
  const secondsPerQuarter = getSecondsPerQuarter(fileQuartersPerMinute, 1);
  const { notes, pickupBeats, quartersPerMinute, timeSig } = await quantizeFreeRhythmAsync(
    line.map(({ midi, startBeat, durationBeats }) => ({
      midi,
      onsetSec: startBeat * secondsPerQuarter,
      offsetSec: (startBeat + durationBeats) * secondsPerQuarter,
    })),
    task,
  );
  return { notes, pickupBeats, quartersPerMinute, meterChanges: [{ startBeat: 0, timeSig }] };
}

/** MIDI has no pickup, so notation programs export one as a single short bar in its own meter. */
function extractPickup(meterChanges: MeterChange[]): Pick<Rhythm, 'pickupBeats' | 'meterChanges'> {
  const [opening, next, ...laterChanges] = meterChanges;
  const hasPickup =
    next !== undefined &&
    next.startBeat <= getBarDurationBeats(opening.timeSig) &&
    next.startBeat < getBarDurationBeats(next.timeSig);
  return hasPickup
    ? { pickupBeats: next.startBeat, meterChanges: [{ ...next, startBeat: 0 }, ...laterChanges] }
    : { pickupBeats: 0, meterChanges };
}

/** Sequencers write C major when no key was set, so that signature alone is not trusted. */
function listKeys(keyChanges: readonly KeyChange[], part: SequencedPart): KeyChange[] {
  if (keyChanges.every(({ keySig }) => keySig === DEFAULT_KEY_SIG)) {
    return [{ startBeat: 0, keySig: estimateKeySig(part.notes) }];
  }
  return keyChanges.map((change, index) => (index === 0 ? { ...change, startBeat: 0 } : change));
}
