import { installFakeAppState } from '../../../test/support/fakes/fakeAppState';
import { createFakeAudio } from '../../../test/support/fakes/fakeAudio';

let appState;
let audio;

beforeEach(() => {
  jest.useFakeTimers();
  appState = installFakeAppState();
  audio = createFakeAudio();
});

afterEach(() => jest.clearAllTimers());

async function openStream(mode = 'capture') {
  const listener = { onStart: jest.fn(), onSamples: jest.fn(), onStop: jest.fn() };
  const close = audio.openStream({ mode, ...listener });
  await jest.advanceTimersByTimeAsync(200);
  return { ...listener, close, stream: listener.onStart.mock.lastCall?.[0] };
}

function createClick(startTimeSec) {
  return { kind: 'click', startTimeSec, isAccented: true };
}

test('a click returns at its scheduled time on the input clock', async () => {
  const { stream, onSamples } = await openStream('duplex');

  stream.scheduleSounds([createClick(0.5)]);
  await jest.advanceTimersByTimeAsync(1000);

  const input = onSamples.mock.calls.flatMap(([samples]) => [...samples]);
  const clickIndex = input.findIndex((sample) => sample !== 0);
  expect(clickIndex / audio.hardware.sampleRateHz).toBeCloseTo(0.5, 2);
});

test('a long piece reaches the driver a few sounds at a time', async () => {
  const { stream } = await openStream('playback');

  stream.scheduleSounds(Array.from({ length: 1000 }, (_, index) => createClick(index + 1)));
  await jest.advanceTimersByTimeAsync(3000);

  expect(audio.sounds).toHaveLength(4);
});

test('playback stops the microphone', async () => {
  const { onStop } = await openStream('capture');

  await openStream('playback');

  expect(onStop.mock.calls).toEqual([['replaced']]);
  expect(audio.getActiveMode()).toBe('playback');
});

test('a stream that its owner closed reports nothing more', async () => {
  const { close, onSamples, onStop } = await openStream();
  onSamples.mockClear();

  close();
  await openStream();

  expect(onSamples).not.toHaveBeenCalled();
  expect(onStop).not.toHaveBeenCalled();
});

test('a stream closed while it waits for permission never starts', async () => {
  audio.openStream({ mode: 'capture', onStop() {} })();

  await jest.advanceTimersByTimeAsync(200);

  expect(audio.getActiveMode()).toBeNull();
});

test('the microphone does not start in the background', async () => {
  await appState.setStatus('background');

  const { onStop } = await openStream();

  expect(onStop).toHaveBeenCalledWith('backgrounded');
  expect(audio.getActiveMode()).toBeNull();
});

test.each([
  [400, []],
  [600, [['stalled']]],
])('%d ms without input gives the stops %j', async (durationMs, expectedStops) => {
  const { onStop } = await openStream();

  audio.hardware.isStalled = true;
  await jest.advanceTimersByTimeAsync(durationMs);

  expect(onStop.mock.calls).toEqual(expectedStops);
});

test('a microphone that starts but never delivers is busy', async () => {
  audio.hardware.isStalled = true;
  const { onStop } = await openStream();

  await jest.advanceTimersByTimeAsync(3000);

  expect(onStop).toHaveBeenCalledWith('busy');
});
