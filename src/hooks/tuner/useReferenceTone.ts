import { useCallback } from 'react';

import { PLAYBACK_DELAY_SEC } from '@/utils/synthesis/tone';

import { useTonePlayback } from '../audio/useTonePlayback';

const REFERENCE_TONE_SEC = 3;

interface ReferenceTone {
  isPlaying: boolean;
  play: (hz: number) => void;
  stop: () => void;
}

export function useReferenceTone(): ReferenceTone {
  const { isPlaying, play: playTones, stop } = useTonePlayback();
  const play = useCallback(
    (hz: number) =>
      playTones([
        {
          kind: 'tone',
          timbre: 'reference',
          hz,
          startTimeSec: PLAYBACK_DELAY_SEC,
          durationSec: REFERENCE_TONE_SEC,
        },
      ]),
    [playTones],
  );
  return { isPlaying, play, stop };
}
