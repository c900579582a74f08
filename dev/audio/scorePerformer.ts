import { useLivePassStore } from '@/context/livePassStore';
import type { Note } from '@/utils/music/types';
import { getBeatTimeSec, type MelodyTiming } from '@/utils/synthesis/melody';

import { createPhrasePerformer } from './performers';
import type { Performer } from './synthesizedAudioService';
import { type NoteDeviation, planPerformance } from './synthesizePerformance';

/** In wait mode, the time from a note's highlight to its bow stroke. */
const REACTION_SEC = 0.6;
const WAIT_STROKE_SEC = 0.8;

/** Plays what the Practice screen asks for, with a learner's faults. */
export function createScorePerformer(): Performer {
  let takeDueNotes: Performer = () => [];
  let currentCue: object | null = null;

  return (timeSec) => {
    const { plan, progress } = useLivePassStore.getState();
    if (plan && progress) {
      const { passage, timeline } = plan;
      const cursorNote = passage.notes[progress.noteIndex - passage.firstNoteIndex];
      const cue = timeline ?? cursorNote;
      if (cursorNote && cue !== currentCue) {
        currentCue = cue;
        takeDueNotes = timeline
          ? performNotes(passage.notes, timeline)
          : performAwaitedNote(cursorNote, timeSec);
      }
    }
    return takeDueNotes(timeSec);
  };
}

function performAwaitedNote(note: Note, timeSec: number): Performer {
  return performNotes([{ ...note, durationBeats: 1 }], {
    secondsPerQuarter: WAIT_STROKE_SEC,
    firstBeat: note.startBeat,
    firstBeatTimeSec: timeSec + REACTION_SEC,
  });
}

function performNotes(notes: readonly Note[], timing: MelodyTiming): Performer {
  const melody = { notes: [...notes], tempo: 60 / timing.secondsPerQuarter, beatUnit: 1 };
  return createPhrasePerformer(
    planPerformance(melody, {
      firstBeatTimeSec: getBeatTimeSec(timing, 0),
      getDeviation: (noteIndex) => getLearnerDeviation(notes[noteIndex], noteIndex),
    }),
  );
}

/** A flat third finger and, in every 16 notes, one that is inaudible and one that is late. */
function getLearnerDeviation(note: Note, noteIndex: number): NoteDeviation {
  return {
    centsOff: note.finger === 3 ? -18 : 0,
    vibratoCents: note.finger === 0 ? 0 : 8,
    gain: noteIndex % 16 === 5 ? 0 : undefined,
    onsetErrorMs: noteIndex % 16 === 10 ? 140 : 0,
  };
}
