import { createAudioService } from '@/services/audio/audioService';
import type { AudioService } from '@/services/audio/types';
import type { Sound } from '@/utils/synthesis/types';

import {
  createSimulatedDriver,
  type SimulatedDriver,
  type SimulatedHardware,
} from '../../../dev/audio/simulatedDriver';
import { synthesizeTone } from '../../../dev/audio/synthesizePerformance';

export interface FakeAudio
  extends
    AudioService,
    Pick<SimulatedDriver, 'hardware' | 'playInput' | 'interrupt' | 'getActiveMode'> {
  /** Every sound that reached the output, timed on `performance.now()`. */
  readonly sounds: Sound[];
  /** Bows a steady cello tone at the microphone, starting now. */
  playTone(hz: number, durationSec: number): void;
}

/** The app's audio service over simulated hardware. PCM arrives as Jest's fake timers advance. */
export function createFakeAudio(overrides: Partial<SimulatedHardware> = {}): FakeAudio {
  const sounds: Sound[] = [];
  const driver = createSimulatedDriver(overrides, (sound) => sounds.push(sound));
  const { hardware, playInput, interrupt, getActiveMode } = driver;

  return {
    ...createAudioService(driver),
    hardware,
    sounds,
    playInput,
    interrupt,
    getActiveMode,
    playTone: (hz, durationSec) =>
      playInput(synthesizeTone({ hz, durationSec }, hardware.sampleRateHz)),
  };
}
