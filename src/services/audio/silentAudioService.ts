import { createAudioService } from './audioService';
import type { AudioService } from './types';

/** A clock that uses no audio hardware, so silent reading works during a call and stops no music. */
export function createSilentAudioService(): AudioService {
  return createAudioService({
    hasPermission: async () => false,
    requestPermission: async () => 'denied',
    startStream: async () => undefined,
    stopStream: async () => undefined,
    getOutputTimeSec: () => performance.now() / 1000,
    scheduleSound: () => undefined,
  });
}
