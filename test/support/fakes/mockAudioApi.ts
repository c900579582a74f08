/**
 * A stand-in for react-native-audio-api 0.13 that follows its iOS and Android source. The library's
 * own mock delivers no audio and has a stopped clock.
 */

/** The output clock starts here, because it shares no origin with the recorder's. */
export const OUTPUT_CLOCK_ORIGIN_SEC = 40;
const NATIVE_CALL_MS = 5;

function createDefaultState() {
  return {
    calls: [],
    sources: [],
    listeners: new Set(),
    sessionOptions: null,
    checkedPermission: 'Granted',
    requestedPermission: 'Granted',
    /** The name of a native call that fails. */
    failingCall: null,
    hasOverlappingCalls: false,
    isCallPending: false,
    contextCount: 0,
    context: null,
    recorder: null,
    outputDeviceIds: ['speaker'],
    outputTimeSec: OUTPUT_CLOCK_ORIGIN_SEC,
  };
}

export const nativeAudio = createDefaultState();

export function resetNativeAudio() {
  Object.assign(nativeAudio, createDefaultState());
}

export function emitSystemEvent(name, event) {
  [...nativeAudio.listeners]
    .filter((listener) => listener.name === name)
    .forEach((listener) => listener.callback(event));
}

/** Resolves to whether the call succeeded. */
async function callNative(name) {
  nativeAudio.calls.push(name);
  nativeAudio.hasOverlappingCalls ||= nativeAudio.isCallPending;
  nativeAudio.isCallPending = true;
  await new Promise((resolve) => setTimeout(resolve, NATIVE_CALL_MS));
  nativeAudio.isCallPending = false;
  return name !== nativeAudio.failingCall;
}

async function callNativeOrReject(name) {
  if (!(await callNative(name))) {
    throw new Error(`${name} failed`);
  }
}

export const AudioManager = {
  checkRecordingPermissions: async () => nativeAudio.checkedPermission,
  async requestRecordingPermissions() {
    await callNative('requestRecordingPermissions');
    return nativeAudio.requestedPermission;
  },
  setAudioSessionOptions(options) {
    nativeAudio.calls.push('setAudioSessionOptions');
    nativeAudio.sessionOptions = options;
  },
  observeAudioInterruptions: (isEnabled) =>
    nativeAudio.calls.push(`observeAudioInterruptions(${isEnabled})`),
  setAudioSessionActivity: (isActive) => callNativeOrReject(`setAudioSessionActivity(${isActive})`),
  getDevicesInfo: async () => ({
    availableInputs: [{ id: 'microphone' }],
    availableOutputs: nativeAudio.outputDeviceIds.map((id) => ({ id })),
  }),
  addSystemEventListener(name, callback) {
    const listener = { name, callback };
    nativeAudio.listeners.add(listener);
    return { remove: () => nativeAudio.listeners.delete(listener) };
  },
};

/** Reports failures as results, never as rejections. */
export class AudioRecorder {
  isRecording = false;
  isFileOutputEnabled = false;
  /** A failed start is permanent, as on Android. */
  hasFailed = false;
  emittedSec = 0;
  audioCallback = null;
  errorCallback = null;

  constructor() {
    nativeAudio.recorder = this;
  }

  enableFileOutput() {
    this.isFileOutputEnabled = true;
  }

  onAudioReady(_options, callback) {
    this.audioCallback = callback;
    return { status: 'success' };
  }

  clearOnAudioReady() {
    this.audioCallback = null;
  }

  onError(callback) {
    this.errorCallback = callback;
  }

  clearOnError() {
    this.errorCallback = null;
  }

  async start() {
    this.isRecording = (await callNative('recorder.start')) && !this.hasFailed;
    this.hasFailed = !this.isRecording;
    this.emittedSec = 0;
    return this.isRecording
      ? { status: 'success' }
      : { status: 'error', message: 'Failed to open audio stream' };
  }

  async stop() {
    await callNative('recorder.stop');
    const wasRecording = this.isRecording;
    this.isRecording = false;
    return wasRecording
      ? { status: 'success' }
      : { status: 'error', message: 'Recorder is not in recording state.' };
  }

  emitBuffer(samples, sampleRate) {
    const buffer = { sampleRate, getChannelData: () => samples };
    this.audioCallback?.({ buffer, numFrames: samples.length, when: this.emittedSec });
    this.emittedSec += samples.length / sampleRate;
  }
}

export class AudioContext {
  sampleRate = 48_000;
  destination = {};
  /** Set when the output device has gone while the context was suspended. */
  isDisconnected = false;

  constructor() {
    nativeAudio.contextCount += 1;
    nativeAudio.context = this;
  }

  get currentTime() {
    return nativeAudio.outputTimeSec;
  }

  async resume() {
    await callNativeOrReject('context.resume');
    if (this.isDisconnected) {
      throw new Error('Failed to resume audio context.');
    }
  }

  close = () => callNativeOrReject('context.close');
  suspend = () => callNativeOrReject('context.suspend');

  createBuffer = (_channelCount, length, sampleRate) => ({
    length,
    sampleRate,
    copyToChannel() {},
  });

  createGain = () => ({
    gain: { setValueAtTime() {}, linearRampToValueAtTime() {} },
    connect() {},
    disconnect() {},
  });

  createBufferSource() {
    const source = {
      connect() {},
      start: (timeSec) => (source.startTimeSec = timeSec),
      stop: (timeSec) => (source.stopTimeSec = timeSec),
    };
    nativeAudio.sources.push(source);
    return source;
  }
}
