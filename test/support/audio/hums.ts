import type { PerformedNote } from '@/utils/arrangement/types';
import { findPartitionIndex } from '@/utils/math/search';
import { clampValue } from '@/utils/math/statistics';
import { getEndBeat } from '@/utils/music/bars';
import { convertMidiToHz, DEFAULT_TUNING } from '@/utils/music/tuning';
import { createPitchTracker } from '@/utils/pitch/createPitchTracker';
import type { PitchFrame } from '@/utils/pitch/types';

import { createSeededRandom, pickRandom } from '../../../dev/random';
import { parseNotes } from '../music/scores';
import { generateTone } from './signals';

/** Enough for the tracker's band, and quick to synthesize. */
export const HUM_SAMPLE_RATE_HZ = 11_025;

export const TWINKLE = 'G3 G3 D4 D4 E4 E4 D4:2 C4 C4 B3 B3 A3 A3 G3:2';

export interface Voice {
  /** Silence at the end of each note. With 0, only a repeated note is articulated. */
  gapSec: number;
  /** Duration of the slide between slurred notes, centred on the second note's onset. */
  slideSec: number;
  /** Each attack starts this far below its note. */
  scoopCents: number;
  offsetCents: number;
  /** Change of the offset from the first sample to the last. */
  driftCents: number;
  /** Peak deviation. */
  vibratoCents: number;
  levelDbfs: number;
}

const CLEAR_VOICE: Voice = {
  gapSec: 0.08,
  slideSec: 0.06,
  scoopCents: 0,
  offsetCents: 0,
  driftCents: 0,
  vibratoCents: 0,
  levelDbfs: -24,
};

/** A closed mouth passes little above the first harmonics. */
const HUM_HARMONICS = [1, 0.4, 0.15, 0.06, 0.03];
const SILENCE_SEC = 0.3;
const FADE_SEC = 0.025;
const SCOOP_SEC = 0.14;
const VIBRATO_HZ = 5.5;
const REPEATED_NOTE_GAP_SEC = 0.02;

/** Times a melody in the notation of `parseNotes`, after a short silence. */
export function createHumNotes(melody: string, tempoBpm = 100): PerformedNote[] {
  return parseNotes(melody).map((note) => ({
    midi: note.midi,
    onsetSec: SILENCE_SEC + (note.startBeat * 60) / tempoBpm,
    offsetSec: SILENCE_SEC + (getEndBeat(note) * 60) / tempoBpm,
  }));
}

/** A major-key tune of steps, leaps and repeated notes, on a tonic from G2 to G4, at 70 to 130 BPM. */
export function generateHumNotes(seed: number, durationSec: number): PerformedNote[] {
  const getRandom = createSeededRandom(seed);
  const scale = [-3, -1, 0, 2, 4, 5, 7, 9, 11, 12];
  const tonicMidi = 43 + Math.floor(25 * getRandom());
  const beatSec = 60 / (70 + 60 * getRandom());
  const notes: PerformedNote[] = [];
  let degreeIndex = scale.indexOf(0);
  let onsetSec = SILENCE_SEC;
  while (onsetSec < durationSec) {
    const offsetSec = onsetSec + beatSec * pickRandom([0.5, 0.5, 1, 1, 1, 2], getRandom);
    notes.push({ midi: tonicMidi + scale[degreeIndex], onsetSec, offsetSec });
    const step = pickRandom([-4, -2, -1, -1, -1, 0, 1, 1, 1, 2, 3], getRandom);
    degreeIndex = clampValue(degreeIndex + step, 0, scale.length - 1);
    onsetSec = offsetSec;
  }
  return notes;
}

export function synthesizeHum(
  notes: readonly PerformedNote[],
  overrides: Partial<Voice> = {},
): Float32Array {
  const voice = { ...CLEAR_VOICE, ...overrides };
  const sampleRateHz = HUM_SAMPLE_RATE_HZ;
  const durationSec = notes[notes.length - 1].offsetSec + SILENCE_SEC;
  const slurs = notes.map((note, index) => index > 0 && isSlurred(notes[index - 1], note, voice));
  const findNoteIndex = (timeSec: number): number =>
    Math.max(0, findPartitionIndex(notes, (note) => note.onsetSec <= timeSec) - 1);

  function getHz(timeSec: number): number {
    const upcomingIndex = findNoteIndex(timeSec + voice.slideSec / 2);
    const index = slurs[upcomingIndex] ? upcomingIndex : findNoteIndex(timeSec);
    const { midi, onsetSec } = notes[index];
    const approachCents = slurs[index]
      ? 100 *
        (notes[index - 1].midi - midi) *
        computeRamp(0.5 - (timeSec - onsetSec) / voice.slideSec)
      : -voice.scoopCents * computeRamp(1 - (timeSec - onsetSec) / SCOOP_SEC);
    const tuningCents = voice.offsetCents + (voice.driftCents * timeSec) / durationSec;
    const vibratoCents = voice.vibratoCents * Math.sin(2 * Math.PI * VIBRATO_HZ * timeSec);
    const pitch = midi + (approachCents + tuningCents + vibratoCents) / 100;
    return convertMidiToHz(pitch, DEFAULT_TUNING.a4Hz);
  }

  function getGain(timeSec: number): number {
    const index = findNoteIndex(timeSec);
    const { onsetSec, offsetSec } = notes[index];
    const endSec = offsetSec - Math.max(voice.gapSec, REPEATED_NOTE_GAP_SEC);
    const attackGain = slurs[index] ? 1 : computeRamp((timeSec - onsetSec) / FADE_SEC);
    const releaseGain = slurs[index + 1] ? 1 : computeRamp((endSec - timeSec) / FADE_SEC);
    return attackGain * releaseGain;
  }

  const tone = generateTone({
    hz: getHz,
    harmonics: HUM_HARMONICS,
    durationSec,
    sampleRateHz,
    levelDbfs: voice.levelDbfs,
  });
  return tone.map((sample, index) => sample * getGain(index / sampleRateHz));
}

export function trackPitch(samples: Float32Array, sampleRateHz = HUM_SAMPLE_RATE_HZ): PitchFrame[] {
  return createPitchTracker({ sampleRateHz }).pushSamples(samples);
}

function isSlurred(previous: PerformedNote, note: PerformedNote, { gapSec }: Voice): boolean {
  return gapSec === 0 && previous.offsetSec === note.onsetSec && previous.midi !== note.midi;
}

/** Rises smoothly from 0 to 1 as `fraction` does, and is constant outside that range. */
function computeRamp(fraction: number): number {
  return (1 - Math.cos(Math.PI * clampValue(fraction, 0, 1))) / 2;
}
