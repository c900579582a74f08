import { useCallback } from 'react';

import { getSecondsPerQuarter } from '@/utils/music/bars';
import type { Score } from '@/utils/music/types';
import { createMelodySounds } from '@/utils/synthesis/melody';
import { PLAYBACK_DELAY_SEC } from '@/utils/synthesis/tone';

import { usePrefs } from '../settings/usePrefs';
import { useTonePlayback } from './useTonePlayback';

type PlayableScore = Pick<Score, 'notes' | 'tempo' | 'beatUnit'>;

export interface NotePlayback {
  isPlaying: boolean;
  isOutputBusy: boolean;
  /** Index of the sounding note, for a cursor. */
  noteIndex: number | null;
  play: (score: PlayableScore) => void;
  stop: () => void;
}

/** Plays a melody from its first note, at the player's reference pitch. */
export function useNotePlayback(): NotePlayback {
  const { a4Hz } = usePrefs().prefs;
  const { isPlaying, isOutputBusy, toneIndex, play: playTones, stop } = useTonePlayback();

  const play = useCallback(
    ({ notes, tempo, beatUnit }: PlayableScore) => {
      const timing = {
        secondsPerQuarter: getSecondsPerQuarter(tempo, beatUnit),
        firstBeat: notes[0]?.startBeat ?? 0,
        firstBeatTimeSec: PLAYBACK_DELAY_SEC,
      };
      playTones(createMelodySounds(notes, timing, a4Hz));
    },
    [a4Hz, playTones],
  );

  return { isPlaying, isOutputBusy, noteIndex: toneIndex, play, stop };
}
