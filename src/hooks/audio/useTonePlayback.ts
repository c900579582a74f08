import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';

import { useServices } from '@/context/ServicesProvider';
import { TONE_RELEASE_SEC } from '@/utils/synthesis/tone';
import type { ToneSound } from '@/utils/synthesis/types';

interface TonePlayback {
  isPlaying: boolean;
  /** True from a failure to start, as during a call, until the next `play` or `stop`. */
  isOutputBusy: boolean;
  /** The last tone that has started; null before the first and after the end. */
  toneIndex: number | null;
  play: (tones: readonly ToneSound[]) => void;
  stop: () => void;
}

const NO_TONES: readonly ToneSound[] = [];

/** Plays tones until they end, the screen loses focus or the system stops the stream. */
export function useTonePlayback(): TonePlayback {
  const { audio } = useServices();
  const [tones, setTones] = useState(NO_TONES);
  const [toneIndex, setToneIndex] = useState<number | null>(null);
  const [isOutputBusy, setIsOutputBusy] = useState(false);

  const play = useCallback((newTones: readonly ToneSound[]) => {
    setTones(newTones);
    setIsOutputBusy(false);
  }, []);
  const stop = useCallback(() => play(NO_TONES), [play]);

  useEffect(() => {
    if (tones.length === 0) {
      return undefined;
    }
    const lastTone = tones[tones.length - 1];
    let nextIndex = 0;
    const closeStream = audio.openStream({
      mode: 'playback',
      onStart: (stream) => stream.scheduleSounds(tones),
      onTick(timeSec) {
        while (tones[nextIndex]?.startTimeSec <= timeSec) {
          setToneIndex(nextIndex);
          nextIndex += 1;
        }
        if (timeSec >= lastTone.startTimeSec + lastTone.durationSec + TONE_RELEASE_SEC) {
          stop();
        }
      },
      onStop(reason) {
        stop();
        setIsOutputBusy(reason === 'busy');
      },
    });
    return () => {
      closeStream();
      setToneIndex(null);
    };
  }, [audio, tones, stop]);

  useFocusEffect(useCallback(() => stop, [stop]));

  return { isPlaying: tones.length > 0, isOutputBusy, toneIndex, play, stop };
}
