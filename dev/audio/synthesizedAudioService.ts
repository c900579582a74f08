import { createAudioService } from '@/services/audio/audioService';
import type { AudioService } from '@/services/audio/types';

import { createSimulatedDriver, type SimulatedHardware } from './simulatedDriver';
import { createSpeaker } from './speaker';
import { type ScheduledTone, synthesizeTone } from './synthesizePerformance';

/** Takes the stream's time and returns the notes that are now due, timed on the same clock. */
export type Performer = (timeSec: number) => ScheduledTone[];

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

  function playNote(note: ScheduledTone, outputTimeSec: number): void {
    const samples = synthesizeTone(note, driver.hardware.sampleRateHz);
    const delaySec = outputTimeSec - driver.getOutputTimeSec();
    driver.playInput(samples, delaySec);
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
            const originSec = driver.getOutputTimeSec() - timeSec;
            takeDueNotes(timeSec).forEach((note) => playNote(note, originSec + note.startTimeSec));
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
