import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AccessibilityInfo } from 'react-native';

import * as tunerHooks from '@/hooks/tuner/useTuner';

import { generateNoise } from '../support/audio/signals';
import { installFakeAppState } from '../support/fakes/fakeAppState';
import { createFakeAudio } from '../support/fakes/fakeAudio';
import { advanceTime, pressButton, renderApp } from '../support/screens/renderApp';
import { renderTuner } from '../support/screens/tunerScreen';

test('the screen says that the microphone is starting', async () => {
  await renderApp('/tuner');

  expect(screen.getByText('Getting ready')).toBeOnTheScreen();
});

test('silence asks for a note', async () => {
  await renderTuner();

  await advanceTime(1000);

  expect(screen.getByText('It’s too quiet to hear a note.')).toBeOnTheScreen();
});

test('noise shows "Listening unclear"', async () => {
  const app = await renderTuner();

  app.audio.playInput(generateNoise({ durationSec: 2 }));
  await advanceTime(1000);

  expect(screen.getByText('Listening unclear')).toBeOnTheScreen();
});

test('a busy microphone can be tried again', async () => {
  const app = await renderTuner({ services: { audio: createFakeAudio({ isBusy: true }) } });

  app.audio.hardware.isBusy = false;
  await pressButton('Try again');
  await app.playTone(220);

  expect(screen.getByText('Hold it')).toBeOnTheScreen();
});

test('a tuned string gets a tick', async () => {
  const app = await renderTuner();

  await app.playTone(98, 1.5);

  expect(screen.getByRole('button', { name: 'G string, tuned' })).toBeOnTheScreen();
});

test('reaching "In tune" gives one haptic tap', async () => {
  const app = await renderTuner();

  await app.playTone(98, 3);

  expect(app.haptics.notifySuccess).toHaveBeenCalledTimes(1);
});

test.each([
  [214, /^The pegbox/],
  [218.5, /^The tailpiece/],
])('at %d Hz the drawing matches %s', async (hz, expectedLabel) => {
  const app = await renderTuner();

  await app.playTone(hz);

  expect(screen.getByRole('img')).toHaveAccessibleName(expectedLabel);
});

test.each([
  [214, 'From the front, roll the peg’s top away from you'],
  [226, 'From the front, roll the peg’s top towards you'],
])('at %d Hz the caption gives the direction of the turn', async (hz, expectedCaption) => {
  const app = await renderTuner();

  await app.playTone(hz);

  expect(screen.getByText(expectedCaption)).toBeOnTheScreen();
});

test('a string button answers "Which string?"', async () => {
  const app = await renderTuner();
  await app.playTone(170);

  await pressButton('A string');
  await app.playTone(170);

  expect(screen.getByText('Tighten the A peg a little, pressing it in.')).toBeOnTheScreen();
});

test('Auto returns to the nearest string after one was selected', async () => {
  const app = await renderTuner();
  await pressButton('A string');

  await pressButton('Auto');
  await app.playTone(98);

  expect(screen.getByRole('button', { name: 'G string' })).toBeSelected();
});

test('the reference tone sounds at the target of the selected string', async () => {
  const app = await renderTuner({ prefs: { temperament: 'pureFifths' } });
  await pressButton('D string');

  await pressButton('Hear D');
  await advanceTime(500);

  expect(app.audio.sounds).toMatchObject([{ hz: expect.closeTo(146.67, 2) }]);
});

test('the tuner does not tune to its own reference tone', async () => {
  const app = await renderTuner();

  await pressButton('Hear A');
  await app.playTone(220, 2.5);

  expect(screen.getByText('target 220.00 Hz')).toBeOnTheScreen();
  expect(app.haptics.notifySuccess).not.toHaveBeenCalled();
});

test('listening resumes after the reference tone', async () => {
  const app = await renderTuner();
  await pressButton('Hear A');
  await advanceTime(4000);

  await app.playTone(214);

  expect(screen.getByText('Turn peg up')).toBeOnTheScreen();
});

test('a new reference pitch removes the ticks', async () => {
  const app = await renderTuner();
  await app.playTone(220, 1.5);

  await pressButton(/^Reference pitch/);
  fireEvent.changeText(screen.getByDisplayValue('440'), '430');
  await pressButton('Save');

  expect(screen.getByRole('button', { name: 'A string' })).toBeOnTheScreen();
});

test('leaving the app removes the ticks', async () => {
  const appState = installFakeAppState();
  const app = await renderTuner();
  await app.playTone(220, 1.5);

  await act(async () => appState.setStatus('background'));

  expect(screen.getByRole('button', { name: 'A string' })).toBeOnTheScreen();
  await act(async () => appState.setStatus('active'));
});

test('a reference pitch above 445 Hz shows a note on tension', async () => {
  await renderTuner({ prefs: { a4Hz: 446 } });

  expect(screen.getByText(/extra tension/)).toBeOnTheScreen();
});

test('another screen releases the microphone', async () => {
  const app = await renderTuner();

  act(() => router.navigate('/privacy'));
  await advanceTime(100);

  expect(app.audio.getActiveMode()).toBeNull();
});

test('pitch frames do not re-render the screen', async () => {
  const useTuner = jest.spyOn(tunerHooks, 'useTuner');
  const app = await renderTuner();
  const renderCount = useTuner.mock.calls.length;

  await app.playTone(98, 2);

  expect(renderCount).toBeGreaterThan(0);
  expect(useTuner).toHaveBeenCalledTimes(renderCount);
});

describe('with a screen reader', () => {
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);

  beforeEach(() => announce.mockClear());

  test('at most one instruction is spoken in three seconds', async () => {
    const app = await renderTuner();

    await app.playTone(226);
    await app.playTone(222);
    await app.playTone(218);

    expect(announce.mock.calls).toEqual([
      ['Turn peg down. Loosen the A peg a little, pressing it in.'],
    ]);
  });

  test('a warning is spoken without that wait', async () => {
    const app = await renderTuner();

    await app.playTone(230);
    await app.playTone(235);

    expect(announce).toHaveBeenLastCalledWith(expect.stringContaining('too tight'));
  });

  test('nothing is spoken while no string sounds', async () => {
    await renderTuner();

    await advanceTime(4000);

    expect(announce).not.toHaveBeenCalled();
  });
});
