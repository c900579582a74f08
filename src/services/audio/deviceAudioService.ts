import { AppState, Platform } from 'react-native';
import {
  AudioContext,
  AudioManager,
  AudioRecorder,
  type SessionOptions,
} from 'react-native-audio-api';

import { createAudioService } from './audioService';
import { createSoundPlayer, type SoundPlayer } from './soundPlayer';
import { subscribeToSystemEvents, type Subscription } from './systemEvents';
import type {
  AudioDriver,
  AudioService,
  DriverListener,
  MicrophonePermission,
  StreamMode,
} from './types';

/** 43 buffers a second. The analysis uses the rate that each buffer reports, not this request. */
const RECORDER_OPTIONS = { sampleRate: 44_100, bufferLength: 1024, channelCount: 1 };

/** Android delivers zeros, not an error, while a call or the privacy switch holds the input. */
const MUTED_INPUT_TIMEOUT_SEC = 2;

/** Bluetooth HFP is left out: its microphone filters out the cello's low register. */
const RECORDING_SESSION: SessionOptions = {
  iosCategory: 'playAndRecord',
  iosOptions: ['defaultToSpeaker', 'allowBluetoothA2DP'],
  iosAllowHaptics: true,
};

/** `measurement` removes input gain control and filtering, but also lowers the click volume. */
const SESSION_OPTIONS: Readonly<Record<StreamMode, SessionOptions>> = {
  capture: { ...RECORDING_SESSION, iosMode: 'measurement' },
  duplex: { ...RECORDING_SESSION, iosMode: 'default' },
  playback: { iosCategory: 'playback', iosMode: 'default' },
};

export function createDeviceAudioService(): AudioService {
  return createAudioService(createDeviceDriver());
}

function createDeviceDriver(): AudioDriver {
  // Each context starts a worklet runtime, so one is created on first use and then kept.
  let sharedContext: AudioContext | null = null;
  let sharedRecorder: AudioRecorder | null = null;
  let player: SoundPlayer | null = null;
  let subscriptions: Subscription[] = [];
  let activeMode: StreamMode = 'playback';

  async function startStream(mode: StreamMode, listener: DriverListener): Promise<void> {
    activeMode = mode;
    AudioManager.setAudioSessionOptions(SESSION_OPTIONS[mode]);
    subscriptions = subscribeToSystemEvents(listener);
    // On Android this is the audio focus request, so every stream repeats it.
    AudioManager.observeAudioInterruptions(true);
    await AudioManager.setAudioSessionActivity(true);

    if (mode !== 'playback') {
      await startInput(listener);
    }
    // On iOS both calls restart the shared engine, so the clocks are steady only after this one.
    await startOutput().catch(replaceOutput);
  }

  async function startInput(listener: DriverListener): Promise<void> {
    sharedRecorder ??= new AudioRecorder();
    try {
      await startRecorder(sharedRecorder, listener);
    } catch (error) {
      // On Android the recorder would keep the stream that failed, and retry only that one.
      await stopInput();
      sharedRecorder = null;
      throw error;
    }
  }

  async function startOutput(): Promise<void> {
    sharedContext ??= new AudioContext();
    await sharedContext.resume();
    player = createSoundPlayer(sharedContext);
  }

  /** On Android a context never reopens an output that failed to open or to resume. */
  async function replaceOutput(): Promise<void> {
    const failedContext = sharedContext;
    sharedContext = null;
    await failedContext?.close();
    await startOutput();
  }

  async function stopStream(): Promise<void> {
    subscriptions.forEach((subscription) => subscription.remove());
    subscriptions = [];
    try {
      await stopOutput();
      await stopInput();
      await sharedContext?.suspend();
    } finally {
      AudioManager.observeAudioInterruptions(false);
      await AudioManager.setAudioSessionActivity(false);
    }
  }

  async function stopOutput(): Promise<void> {
    // Android runs no timers in the background, so a fade there would never complete.
    if (activeMode === 'playback' && AppState.currentState === 'active') {
      await player?.fadeOut();
    }
    player?.cancelSounds();
    player = null;
  }

  async function stopInput(): Promise<void> {
    if (activeMode !== 'playback' && sharedRecorder) {
      // The only error result is that the recorder was not running.
      await sharedRecorder.stop();
      sharedRecorder.clearOnAudioReady();
      sharedRecorder.clearOnError();
    }
  }

  return {
    hasPermission,
    requestPermission,
    startStream,
    stopStream,
    getOutputTimeSec: () => sharedContext?.currentTime ?? 0,
    scheduleSound: (sound) => player?.scheduleSound(sound),
  };
}

async function hasPermission(): Promise<boolean> {
  return (await AudioManager.checkRecordingPermissions()) === 'Granted';
}

/** Android's check reports a permanent denial as undetermined; only a request reveals it. */
async function requestPermission(): Promise<MicrophonePermission> {
  const isGranted =
    (await hasPermission()) || (await AudioManager.requestRecordingPermissions()) === 'Granted';
  return isGranted ? 'granted' : 'denied';
}

/** File output is never enabled, so the samples exist only in the buffers passed to `listener`. */
async function startRecorder(recorder: AudioRecorder, listener: DriverListener): Promise<void> {
  let isPossiblyMuted = Platform.OS === 'android';

  recorder.onError(() => listener.onFailure('stalled'));
  const registration = recorder.onAudioReady(RECORDER_OPTIONS, ({ buffer, numFrames, when }) => {
    const samples = buffer.getChannelData(0).subarray(0, numFrames);
    isPossiblyMuted &&= samples.every((sample) => sample === 0);
    if (isPossiblyMuted && when >= MUTED_INPUT_TIMEOUT_SEC) {
      listener.onFailure('busy');
    } else {
      listener.onBuffer(samples, buffer.sampleRate);
    }
  });

  const result = registration.status === 'error' ? registration : await recorder.start();
  if (result.status === 'error') {
    throw new Error(`AudioRecorder did not start: ${result.message}`);
  }
}
