import { Platform } from 'react-native';

import {
  emitSystemEvent,
  nativeAudio,
  OUTPUT_CLOCK_ORIGIN_SEC,
  resetNativeAudio,
} from '../../../test/support/fakes/mockAudioApi';
import { createDeviceAudioService } from './deviceAudioService';

jest.mock('react-native-audio-api', () =>
  jest.requireActual('../../../test/support/fakes/mockAudioApi'),
);

const SAMPLE_RATE_HZ = 48_000;
const BUFFER_SEC = 0.02;
/** Long enough for every native call of a start or a stop. */
const TRANSITION_MS = 100;

let audio;

beforeEach(() => {
  jest.useFakeTimers();
  resetNativeAudio();
  audio = createDeviceAudioService();
});

afterEach(() => jest.clearAllTimers());

async function openStream(mode = 'capture') {
  const listener = { onStart: jest.fn(), onSamples: jest.fn(), onStop: jest.fn() };
  const close = audio.openStream({ mode, ...listener });
  await jest.advanceTimersByTimeAsync(TRANSITION_MS);
  return { ...listener, close };
}

function emitInput(
  durationSec,
  { level = 0.1, sampleRateHz = SAMPLE_RATE_HZ, clockRatio = 1 } = {},
) {
  for (let index = 0; index < Math.round(durationSec / BUFFER_SEC); index += 1) {
    nativeAudio.outputTimeSec += BUFFER_SEC * clockRatio;
    const samples = new Float32Array(BUFFER_SEC * sampleRateHz).fill(level);
    nativeAudio.recorder.emitBuffer(samples, sampleRateHz);
  }
}

describe('call order', () => {
  test('the session is active before the recorder starts, and the context resumes last', async () => {
    await openStream();

    expect(nativeAudio.calls).toEqual([
      'setAudioSessionOptions',
      'observeAudioInterruptions(true)',
      'setAudioSessionActivity(true)',
      'recorder.start',
      'context.resume',
    ]);
  });

  test('closing stops the recorder and the context before it releases the session', async () => {
    const { close } = await openStream();
    nativeAudio.calls.length = 0;

    close();
    await jest.advanceTimersByTimeAsync(TRANSITION_MS);

    expect(nativeAudio.calls).toEqual([
      'recorder.stop',
      'context.suspend',
      'observeAudioInterruptions(false)',
      'setAudioSessionActivity(false)',
    ]);
  });

  test('streams opened in quick succession overlap no native call and leave nothing running', async () => {
    for (let index = 0; index < 30; index += 1) {
      audio.openStream({ mode: ['capture', 'duplex', 'playback'][index % 3], onStop() {} });
      await jest.advanceTimersByTimeAsync(index);
    }
    (await openStream()).close();
    await jest.advanceTimersByTimeAsync(TRANSITION_MS);

    expect(nativeAudio).toMatchObject({
      hasOverlappingCalls: false,
      contextCount: 1,
      listeners: new Set(),
      recorder: { isRecording: false, audioCallback: null, errorCallback: null },
    });
    expect(jest.getTimerCount()).toBe(0);
  });

  test('a stream starts even though the previous one failed to release the session', async () => {
    await openStream();
    nativeAudio.failingCall = 'setAudioSessionActivity(false)';

    const { onStart } = await openStream('playback');

    expect(onStart).toHaveBeenCalled();
  });
});

describe('session', () => {
  test('the tuner gets unprocessed input, the speaker and haptics', async () => {
    await openStream('capture');

    expect(nativeAudio.sessionOptions).toEqual({
      iosCategory: 'playAndRecord',
      iosMode: 'measurement',
      iosOptions: ['defaultToSpeaker', 'allowBluetoothA2DP'],
      iosAllowHaptics: true,
    });
  });

  test('playback needs neither permission nor the recorder', async () => {
    Object.assign(nativeAudio, { checkedPermission: 'Denied', requestedPermission: 'Denied' });

    const { onStart } = await openStream('playback');

    expect(onStart).toHaveBeenCalled();
    expect(nativeAudio.recorder).toBeNull();
  });

  test('the recorder never writes a file', async () => {
    await openStream('duplex');

    expect(nativeAudio.recorder.isFileOutputEnabled).toBe(false);
  });
});

describe('permission', () => {
  test('a permanent denial that the check calls undetermined is denied', async () => {
    Object.assign(nativeAudio, {
      checkedPermission: 'Undetermined',
      requestedPermission: 'Denied',
    });

    expect((await openStream()).onStop).toHaveBeenCalledWith('denied');
  });

  test('concurrent requests show one prompt', async () => {
    nativeAudio.checkedPermission = 'Undetermined';

    const permissions = Promise.all([audio.requestPermission(), audio.requestPermission()]);
    await jest.advanceTimersByTimeAsync(TRANSITION_MS);

    expect(await permissions).toEqual(['granted', 'granted']);
    expect(nativeAudio.calls).toEqual(['requestRecordingPermissions']);
  });
});

describe('input and output', () => {
  test('samples carry the delivered rate, not the requested one', async () => {
    const { onSamples } = await openStream();

    emitInput(0.2, { sampleRateHz: 16_000 });

    expect(onSamples).toHaveBeenLastCalledWith(expect.any(Float32Array), 16_000);
  });

  test('a click is scheduled on the output clock, counted from the first delivered sample', async () => {
    const { onStart, onSamples } = await openStream('duplex');
    emitInput(1);
    const discardedSec = 1 - onSamples.mock.calls.length * BUFFER_SEC;

    onStart.mock.lastCall[0].scheduleSounds([{ kind: 'click', startTimeSec: 2, isAccented: true }]);

    expect(nativeAudio.sources[0].startTimeSec).toBeCloseTo(
      OUTPUT_CLOCK_ORIGIN_SEC + discardedSec + 2,
      4,
    );
  });

  test('a tone is rendered at the rate of the context, which does not resample', async () => {
    const { onStart } = await openStream('playback');

    onStart.mock.lastCall[0].scheduleSounds([
      { kind: 'tone', timbre: 'reference', hz: 220, startTimeSec: 1, durationSec: 3 },
    ]);

    expect(nativeAudio.sources[0]).toMatchObject({ loop: true, buffer: { sampleRate: 48_000 } });
  });

  test('closing cancels a click that has not sounded', async () => {
    const { onStart, close } = await openStream('playback');
    onStart.mock.lastCall[0].scheduleSounds([{ kind: 'click', startTimeSec: 1, isAccented: true }]);

    close();
    await jest.advanceTimersByTimeAsync(TRANSITION_MS);

    expect(nativeAudio.sources[0].stopTimeSec).toBe(0);
  });
});

describe('failures', () => {
  test.each(['setAudioSessionActivity(true)', 'recorder.start', 'context.resume'])(
    'a failure of %s reports a busy microphone and releases the session',
    async (failingCall) => {
      nativeAudio.failingCall = failingCall;

      const { onStop } = await openStream();

      expect(onStop.mock.calls).toEqual([['busy']]);
      expect(nativeAudio.calls.at(-1)).toBe('setAudioSessionActivity(false)');
    },
  );

  test.each([
    ['interruption', { type: 'began' }, [['interrupted']]],
    ['interruption', { type: 'ended' }, []],
    ['routeChange', { reason: 'CategoryChange' }, []],
  ])('the event %s %j gives the stops %j', async (name, event, expectedStops) => {
    const { onStop } = await openStream();

    emitSystemEvent(name, event);

    expect(onStop.mock.calls).toEqual(expectedStops);
  });

  test('connecting headphones stops the stream', async () => {
    const { onStop } = await openStream();

    nativeAudio.outputDeviceIds.push('headphones');
    if (Platform.OS === 'ios') {
      emitSystemEvent('routeChange', { reason: 'NewDeviceAvailable' });
    }
    await jest.advanceTimersByTimeAsync(300);

    expect(onStop.mock.calls).toEqual([['routeChanged']]);
  });

  test('unchanged devices do not stop the stream', async () => {
    const { onStop } = await openStream();

    await jest.advanceTimersByTimeAsync(1000);

    expect(onStop).not.toHaveBeenCalled();
  });

  test('a stream starts after the suspended output has been disconnected', async () => {
    (await openStream('playback')).close();
    nativeAudio.context.isDisconnected = true;

    expect((await openStream('playback')).onStart).toHaveBeenCalled();
  });

  test('the microphone starts after a failed attempt', async () => {
    nativeAudio.failingCall = 'recorder.start';
    await openStream();
    nativeAudio.failingCall = null;

    await openStream();

    expect(nativeAudio.recorder.isRecording).toBe(true);
  });

  test('a recorder error stops the stream', async () => {
    const { onStop } = await openStream();

    nativeAudio.recorder.errorCallback({ message: 'Disconnected' });

    expect(onStop).toHaveBeenCalledWith('stalled');
  });

  test('an input whose real rate differs from its label stops the stream', async () => {
    const { onStop } = await openStream();

    emitInput(5, { clockRatio: 44_100 / 48_000 });

    expect(onStop).toHaveBeenCalledWith('routeChanged');
  });

  test('input of only zeros means a busy microphone on Android alone', async () => {
    const { onStop } = await openStream();

    emitInput(3, { level: 0 });

    expect(onStop.mock.calls).toEqual(Platform.OS === 'android' ? [['busy']] : []);
  });

  test('zeros that follow sound are silence', async () => {
    const { onStop } = await openStream();

    emitInput(0.2);
    emitInput(3, { level: 0 });

    expect(onStop).not.toHaveBeenCalled();
  });
});
