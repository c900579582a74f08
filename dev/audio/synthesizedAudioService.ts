import { createAudioService } from '@/services/audio/audioService';
import type { AudioService } from '@/services/audio/types';

import { createSimulatedDriver, type SimulatedHardware } from './simulatedDriver';
import { createSpeaker } from './speaker';
import { type PerformedNote, synthesizeTone } from './synthesizePerformance';

/** Takes the stream's time and returns the notes that are now due, timed on the same clock. */
export type Performer = (timeSec: number) => PerformedNote[];

interface SynthesizedAudioOptions extends Partial<SimulatedHardware> {
  /** The time on each stream's clock at which a call interrupts it. */
  interruptionTimeSec?: number;
}

/** Feeds the real analysis with a synthesized cello, which also sounds from the speakers. */
export function createSynthesizedAudioService(
  { interruptionTimeSec = Infinity, ...hardware }: SynthesizedAudioOptions,
  createPerformer: () => Performer,
): AudioService {
  const speaker = createSpeaker();
  const driver = createSimulatedDriver(hardware, (sound) =>
    speaker.playSound(sound, sound.startTimeSec - driver.getOutputTimeSec()),
  );
  const service = createAudioService({
    ...driver,
    stopStream() {
      speaker.stopSounds();
      return driver.stopStream();
    },
  });

  function playNote(note: PerformedNote, delaySec: number): void {
    driver.playInput(synthesizeTone(note, driver.hardware.sampleRateHz), delaySec);
    speaker.playSound({ ...note, kind: 'tone', timbre: 'cello' }, delaySec);
  }

  return {
    ...service,
    openStream(options) {
      const takeDueNotes = createPerformer();
      return service.openStream({
        ...options,
        onTick(timeSec) {
          if (options.mode !== 'playback') {
            takeDueNotes(timeSec).forEach((note) => playNote(note, note.startTimeSec - timeSec));
          }
          options.onTick?.(timeSec);
          if (timeSec >= interruptionTimeSec) {
            driver.interrupt();
          }
        },
      });
    },
  };
}
