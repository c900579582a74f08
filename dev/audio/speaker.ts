import { createSoundPlayer, type SoundPlayer } from '@/services/audio/soundPlayer';
import type { Sound } from '@/utils/synthesis/types';

export interface Speaker {
  playSound(sound: Sound, delaySec: number): void;
  stopSounds(): void;
}

/** Browser output that nothing waits for: it is silent until a gesture allows the page to sound. */
export function createSpeaker(): Speaker {
  let context: AudioContext | null = null;
  let player: SoundPlayer | null = null;

  return {
    playSound(sound, delaySec) {
      if (navigator.userActivation.hasBeenActive) {
        context ??= new AudioContext();
        player ??= createSoundPlayer(context);
        player.scheduleSound({ ...sound, startTimeSec: context.currentTime + delaySec });
      }
    },
    stopSounds() {
      player?.cancelSounds();
      player = null;
    },
  };
}
