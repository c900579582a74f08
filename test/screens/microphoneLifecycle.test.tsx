import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createSeededRandom } from '../../dev/random';
import { installFakeAppState } from '../support/fakes/fakeAppState';
import { advanceTime, renderApp } from '../support/screens/renderApp';

const mockWakeLocks = new Set();
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async (tag) => mockWakeLocks.add(tag),
  deactivateKeepAwake: async (tag) => mockWakeLocks.delete(tag),
}));

/** Each screen that uses audio, with a button that starts or stops it. */
const AUDIO_CONTROLS = [
  { path: '/tuner', label: /^Hear / },
  { path: '/practice/first-steps', label: 'Play' },
  { path: '/hum', label: 'Start humming' },
  { path: '/tuner', label: /^Hear / },
  { path: '/hum', label: 'Start humming' },
  { path: '/practice/first-steps', label: 'Listen' },
];
const SWITCH_COUNT = 50;
/** Spans a stream's start, so that switches land before, during and after it. */
const MAX_DELAY_MS = 150;

let appState;

beforeEach(() => {
  appState = installFakeAppState();
});

async function navigateTo(path) {
  await act(async () => router.canDismiss() && router.dismissAll());
  await act(async () => router.navigate(path));
}

function getRunningResources(audio) {
  return {
    streamMode: audio.getActiveMode(),
    timerCount: jest.getTimerCount(),
    appStateListenerCount: appState.getListenerCount(),
    wakeLockCount: mockWakeLocks.size,
  };
}

test('fifty quick switches with interruptions and double taps leave nothing running', async () => {
  const random = createSeededRandom(1);
  const { audio } = await renderApp('/tuner');
  await navigateTo('/');
  await advanceTime(2000);
  const idleResources = getRunningResources(audio);
  const usedModes = new Set();

  for (let switchIndex = 0; switchIndex < SWITCH_COUNT; switchIndex += 1) {
    const { path, label } = AUDIO_CONTROLS[switchIndex % AUDIO_CONTROLS.length];
    await navigateTo(path);
    const button = screen.getByLabelText(label);
    for (let tapCount = Math.floor(3 * random()); tapCount > 0; tapCount -= 1) {
      fireEvent.press(button);
    }
    await advanceTime(MAX_DELAY_MS * random());
    usedModes.add(audio.getActiveMode());
    if (random() < 0.3) {
      await act(async () => audio.interrupt());
    }
  }
  await navigateTo('/');
  await advanceTime(2000);

  expect(usedModes).toEqual(new Set([null, 'capture', 'duplex', 'playback']));
  expect(getRunningResources(audio)).toEqual({
    ...idleResources,
    streamMode: null,
    wakeLockCount: 0,
  });
});

test('the tuner keeps the display on while it listens', async () => {
  await renderApp('/tuner');

  await advanceTime(200);

  expect(mockWakeLocks.size).toBe(1);
});

test('a tone cut off by leaving the app does not open the microphone until the return', async () => {
  const { audio } = await renderApp('/tuner');
  fireEvent.press(screen.getByLabelText(/^Hear /));
  await advanceTime(200);

  await appState.setStatus('background');
  expect(audio.getActiveMode()).toBeNull();

  await appState.setStatus('active');
  expect(audio.getActiveMode()).toBe('capture');
});
