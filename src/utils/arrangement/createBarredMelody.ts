import { type Bar, findBarIndex, getBarDurationBeats, getEndBeat, listBars } from '../music/bars';
import { BEAT_EPSILON } from '../music/limits';
import { createNote } from '../music/score';
import type { KeyChange, MeterChange, Note } from '../music/types';
import { assertBarCount, assertSignatureChangeCount } from './limits';
import { DEFAULT_KEY_SIG } from './melody';
import { applySlurs } from './slurs';
import { removeRedundantChanges } from './timeline';
import type { Melody, SourceNote } from './types';

/** A line of at least one note, on the timeline of its file. */
export interface SourceLine {
  notes: SourceNote[];
  pickupBeats: number;
  quartersPerMinute: number;
  /** Includes the opening meter at beat 0. */
  meterChanges: MeterChange[];
  keyChanges: KeyChange[];
  shouldKeepClefs: boolean;
}

/** Longer rests are shortened to this, because no other part sounds during them. */
const MAX_REST_BAR_COUNT = 4;

/** Drops the empty bars before the first note, shortens long rests, and aligns keys with bars. */
export function createBarredMelody(line: SourceLine): {
  melody: Melody;
  omittedRestBarCount: number;
} {
  const sourceBars = listSourceBars(line);
  const isBarRetained = markRetainedBars(sourceBars, line.notes);
  const shiftsByBar = listBarShifts(sourceBars, isBarRetained);
  const bars = sourceBars
    .map((bar, index) => ({ ...bar, startBeat: bar.startBeat - shiftsByBar[index] }))
    .filter((_, index) => isBarRetained[index]);
  const sourceNotes = line.notes.map((note) => ({
    ...note,
    startBeat: Math.max(0, note.startBeat - shiftsByBar[findBarIndex(sourceBars, note.startBeat)]),
  }));
  const endBeat = getEndBeat(sourceBars[sourceBars.length - 1]);
  const alignedKeys = line.keyChanges
    .filter(({ startBeat }) => startBeat < endBeat - BEAT_EPSILON)
    .map(({ startBeat, keySig }) => {
      const index = findBarIndex(sourceBars, startBeat);
      return { startBeat: sourceBars[index].startBeat - shiftsByBar[index], keySig };
    });
  const [openingKey, ...keyChanges] = removeRedundantChanges(
    [{ startBeat: 0, keySig: DEFAULT_KEY_SIG }, ...alignedKeys],
    'keySig',
  );

  const melody: Melody = {
    notes: applySlurs(
      sourceNotes.map(convertNote),
      sourceNotes.map((note) => note.isSlurredToNext ?? false),
    ),
    keySig: openingKey.keySig,
    timeSig: bars[0].timeSig,
    pickupBeats: isBarRetained[0] ? line.pickupBeats : 0,
    quartersPerMinute: line.quartersPerMinute,
    keyChanges,
    meterChanges: listMeterChanges(bars),
    clefChanges: line.shouldKeepClefs ? listClefChanges(sourceNotes) : [],
  };
  assertSignatureChangeCount(melody);
  return { melody, omittedRestBarCount: sourceBars.length - bars.length };
}

/** Counts the bars before listing them, because a file can place a note millions of bars away. */
function listSourceBars({ notes, pickupBeats, meterChanges }: SourceLine): Bar[] {
  const lastNote = createNote(notes[notes.length - 1]);
  const endBeat = getEndBeat(lastNote);
  const changes = meterChanges.filter(({ startBeat }) => startBeat < endBeat - BEAT_EPSILON);
  const barCount = changes.reduce((count, { startBeat, timeSig }, index) => {
    const sectionBeats = (changes[index + 1]?.startBeat ?? endBeat) - startBeat;
    return count + Math.ceil(sectionBeats / getBarDurationBeats(timeSig));
  }, 0);
  assertBarCount(barCount);
  const [{ timeSig }, ...laterChanges] = changes;
  return listBars({ notes: [lastNote], pickupBeats, timeSig, meterChanges: laterChanges });
}

function markRetainedBars(bars: readonly Bar[], notes: readonly SourceNote[]): boolean[] {
  const isBarRetained = bars.map(() => false);
  const openingIndex = findBarIndex(bars, notes[0].startBeat);
  for (const note of notes) {
    const firstIndex = findBarIndex(bars, note.startBeat) - MAX_REST_BAR_COUNT;
    const lastIndex = findBarIndex(bars, getEndBeat(note) - 2 * BEAT_EPSILON);
    isBarRetained.fill(true, Math.max(openingIndex, firstIndex), lastIndex + 1);
  }
  return isBarRetained;
}

/** Returns, for each bar, the total length of the dropped bars before it. */
function listBarShifts(bars: readonly Bar[], isBarRetained: readonly boolean[]): number[] {
  let droppedBeats = 0;
  return bars.map((bar, index) => {
    const shiftBeats = droppedBeats;
    droppedBeats += isBarRetained[index] ? 0 : bar.durationBeats;
    return shiftBeats;
  });
}

/** A change also follows a short bar, since that is how a score places an early barline. */
function listMeterChanges(bars: readonly Bar[]): MeterChange[] {
  return bars
    .slice(1)
    .filter((bar, previousIndex) => {
      const { timeSig, durationBeats, number } = bars[previousIndex];
      const isShort = number > 0 && durationBeats < getBarDurationBeats(timeSig) - BEAT_EPSILON;
      return isShort || bar.timeSig !== timeSig;
    })
    .map(({ startBeat, timeSig }) => ({ startBeat, timeSig }));
}

/** Empty when a note is in a clef that cellists do not read. */
function listClefChanges(notes: readonly SourceNote[]): Melody['clefChanges'] {
  const clefs = notes.flatMap(({ clef, startBeat }, index) =>
    clef ? { startBeat: index === 0 ? 0 : startBeat, clef } : [],
  );
  return clefs.length === notes.length ? removeRedundantChanges(clefs, 'clef') : [];
}

function convertNote(source: SourceNote): Note {
  const { startBeat, durationBeats, spelling, articulation, isThumb, harmonicOffset } = source;
  const note = createNote({
    midi: Math.round(source.midi),
    startBeat,
    durationBeats,
    bow: source.bow ?? 'none',
    finger: source.finger ?? null,
    string: source.string ?? null,
  });
  if (spelling) note.spelling = spelling;
  if (articulation) note.articulation = articulation;
  if (isThumb) note.isThumb = isThumb;
  if (harmonicOffset) note.harmonicOffset = harmonicOffset;
  return note;
}
