import { convertMidiToHz, DEFAULT_TUNING, OPEN_STRING_MIDI } from '@/utils/music/tuning';

import type { ScheduledTone, PerformedTone } from './synthesizePerformance';

/** Each string's successive bow strokes, in cents, as it is brought into tune. */
const TUNING_STROKES = [
  { midi: OPEN_STRING_MIDI.A, centsOffsets: [-16, -9, 0] },
  { midi: OPEN_STRING_MIDI.D, centsOffsets: [42, 14, 0] },
  { midi: OPEN_STRING_MIDI.G, centsOffsets: [-38, -12, 0] },
  { midi: OPEN_STRING_MIDI.C, centsOffsets: [20, 8, 0] },
];
const STROKE_SEC = 2;

/** "Twinkle, Twinkle, Little Star" from G3, as MIDI numbers. Every seventh note is long. */
const MELODY_MIDI = [55, 55, 62, 62, 64, 64, 62, 60, 60, 59, 59, 57, 57, 55];
const MELODY_BEAT_SEC = 0.6;
const BREATH_SEC = 0.1;

export function createTuningPhrase(): ScheduledTone[] {
  const strokes = TUNING_STROKES.flatMap(({ midi, centsOffsets }) =>
    centsOffsets.map((cents) => createTone(midi + cents / 100, STROKE_SEC)),
  );
  return sequenceTones(strokes, 0);
}

export function createMelodyPhrase(): ScheduledTone[] {
  const tones = MELODY_MIDI.map((midi, index) =>
    createTone(midi, (index % 7 === 6 ? 2 : 1) * MELODY_BEAT_SEC),
  );
  return sequenceTones(tones, BREATH_SEC);
}

export function createSteadyPhrase(hz: number): ScheduledTone[] {
  return [{ hz, startTimeSec: 0, durationSec: 4 * STROKE_SEC }];
}

function createTone(midi: number, durationSec: number): PerformedTone {
  return { hz: convertMidiToHz(midi, DEFAULT_TUNING.a4Hz), durationSec };
}

/** Places `tones` end to end and silences the first `gapSec` of each, so a loop has that gap too. */
function sequenceTones(tones: PerformedTone[], gapSec: number): ScheduledTone[] {
  let endTimeSec = 0;
  return tones.map((tone) => {
    const startTimeSec = endTimeSec + gapSec;
    endTimeSec += tone.durationSec;
    return { ...tone, startTimeSec, durationSec: tone.durationSec - gapSec };
  });
}
