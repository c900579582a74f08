import { Platform } from 'react-native';

import { createAudioService } from '@/services/audio/audioService';
import { createDeviceAudioService } from '@/services/audio/deviceAudioService';
import type { AudioService } from '@/services/audio/types';

import { createBrowserDriver } from './browserDriver';
import { createMelodyPhrase, createSteadyPhrase, createTuningPhrase } from './demoPhrases';
import { createLoopPerformer } from './performers';
import { createScorePerformer } from './scorePerformer';
import { createSynthesizedAudioService, type Performer } from './synthesizedAudioService';

const INTERRUPTION_TIME_SEC = 8;

/**
 * Uses the phone's or the browser's microphone, unless `parameters` select a stand-in:
 * - `microphone=cello`: a synthesized cello that plays what the current screen asks for.
 * - `microphone=98.5`: the same cello holding that frequency, in Hz.
 * - `microphone=interrupted`: as `cello`, until a call arrives after `INTERRUPTION_TIME_SEC`.
 * - `microphone=silent`, `denied` or `busy`.
 */
export function createDevAudioService(parameters: URLSearchParams): AudioService {
  if (Platform.OS !== 'web') {
    return createDeviceAudioService();
  }
  const microphone = parameters.get('microphone');
  if (microphone === null) {
    return createAudioService(createBrowserDriver());
  }
  return createSynthesizedAudioService(
    {
      permission: microphone === 'denied' ? 'denied' : 'granted',
      isBusy: microphone === 'busy',
      interruptionTimeSec: microphone === 'interrupted' ? INTERRUPTION_TIME_SEC : undefined,
    },
    () => createPerformer(microphone),
  );
}

function createPerformer(microphone: string): Performer {
  if (Number(microphone) > 0) {
    return createLoopPerformer(createSteadyPhrase(Number(microphone)));
  }
  if (microphone !== 'cello' && microphone !== 'interrupted') {
    return () => [];
  }
  if (location.pathname.startsWith('/practice/')) {
    return createScorePerformer();
  }
  return createLoopPerformer(
    location.pathname === '/hum' ? createMelodyPhrase() : createTuningPhrase(),
  );
}
