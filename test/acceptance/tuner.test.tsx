import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { shiftByCents } from '@/utils/music/tuning';

import { createFakeAudio } from '../support/fakes/fakeAudio';
import { pressButton } from '../support/screens/renderApp';
import { renderTuner } from '../support/screens/tunerScreen';

test('check 1: 98.0 Hz with the G string selected reads 0 ±2 cents and "In tune" within 1.5 s', async () => {
  const app = await renderTuner();
  await pressButton('G string');

  await app.playTone(98, 1.5);

  expect(screen.getByText(/^[+−]?[012] cents?$/)).toBeOnTheScreen();
  expect(screen.getByText('In tune')).toBeOnTheScreen();
});

test('check 2: a C 40 cents sharp shows +40 cents and "Turn peg down"', async () => {
  const app = await renderTuner();

  await app.playTone(shiftByCents(65.41, 40));

  expect(screen.getByText('+40 cents')).toBeOnTheScreen();
  expect(screen.getByText('Turn peg down')).toBeOnTheScreen();
});

test('check 3: a D 12 cents flat shows "Use fine tuner"', async () => {
  const app = await renderTuner();

  await app.playTone(shiftByCents(146.83, -12));

  expect(screen.getByText('Use fine tuner')).toBeOnTheScreen();
});

test('check 4: with A4 = 415 the target of the A string is 207.50 Hz', async () => {
  await renderTuner({ prefs: { a4Hz: 415 } });

  await pressButton('A string');

  expect(screen.getByText('target 207.50 Hz')).toBeOnTheScreen();
});

test('check 9: without permission, a card opens the system settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await renderTuner({ services: { audio: createFakeAudio({ permission: 'denied' }) } });

  await pressButton('Open Settings');

  expect(screen.getByText('The microphone is off')).toBeOnTheScreen();
  expect(openSettings).toHaveBeenCalledTimes(1);
});
