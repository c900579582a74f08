import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { installFakeAppState } from '../support/fakes/fakeAppState';
import { saveTestIdeas } from '../support/records/ideas';
import { humMelody, renderHum } from '../support/screens/humScreen';
import { layOutNotation } from '../support/screens/notation';
import { advanceTime, pressButton } from '../support/screens/renderApp';

const TOO_FEW_NOTES_TITLE = 'Try humming louder or longer';

let appState;

beforeEach(() => {
  appState = installFakeAppState();
});

const seedIdeas = (count) => (repositories) =>
  saveTestIdeas(repositories, new Array(count).fill({ title: 'Air' }));

test('the microphone stays off until the player starts', async () => {
  const { audio } = await renderHum();
  await advanceTime(500);

  expect(audio.getActiveMode()).toBeNull();
});

test('shows the imports left this month', async () => {
  await renderHum({ seedStorage: seedIdeas(1) });

  expect(screen.getByText('2 of 3 left this month')).toBeOnTheScreen();
});

test('a fourth idea in a month opens the Paywall', async () => {
  const app = await renderHum({ seedStorage: seedIdeas(3) });

  expect(app.getPathname()).toBe('/paywall');
});

test('notes appear while the player hums', async () => {
  const { audio } = await renderHum();

  await humMelody(audio, 'D3 E3 F#3');
  layOutNotation();

  expect(screen.getByText('of 30 seconds · 3 notes so far')).toBeOnTheScreen();
  expect(screen.getAllByTestId('live-note')).toHaveLength(3);
});

test('the recording ends by itself at 30 seconds', async () => {
  const { audio } = await renderHum();
  await humMelody(audio, 'D3 E3 F#3');
  await advanceTime(26_500);
  expect(audio.getActiveMode()).toBe('capture');

  await advanceTime(1500);

  expect(screen.getByText('Note 1 of 3')).toBeOnTheScreen();
  expect(audio.getActiveMode()).toBeNull();
});

test('two notes ask for a louder or longer hum', async () => {
  const { audio } = await renderHum();

  await humMelody(audio, 'D3 E3');
  await pressButton('Finish humming');

  expect(screen.getByText(TOO_FEW_NOTES_TITLE)).toBeOnTheScreen();
});

test('a second attempt starts with no notes of the first', async () => {
  const { audio } = await renderHum();
  await humMelody(audio, 'D3 E3');
  await pressButton('Finish humming');

  await humMelody(audio, 'G3 A3 B3');
  await pressButton('Finish humming');

  expect(screen.getByLabelText('Note 1 of 3: G')).toBeOnTheScreen();
});

test.each([
  ['a call', (audio) => act(async () => audio.interrupt())],
  ['leaving the app', () => appState.setStatus('background')],
])('%s keeps what was hummed', async (_, interruptRecording) => {
  const { audio } = await renderHum();
  await humMelody(audio, 'D3 E3 F#3');

  await interruptRecording(audio);

  expect(screen.getByText(/^Listening was interrupted/)).toBeOnTheScreen();
  expect(screen.getByText('Note 1 of 3')).toBeOnTheScreen();
});

test('a call before the third note is not blamed on the hum', async () => {
  const { audio } = await renderHum();
  await humMelody(audio, 'D3');

  await act(async () => audio.interrupt());

  expect(screen.getByText('Listening paused')).toBeOnTheScreen();
  expect(screen.queryByText(TOO_FEW_NOTES_TITLE)).toBeNull();
});

test('a denied microphone offers the system settings', async () => {
  const { audio } = await renderHum();
  audio.hardware.permission = 'denied';

  await pressButton('Start humming');
  await pressButton('Open Settings');

  expect(Linking.openSettings).toHaveBeenCalled();
});

test('returning with the permission granted is ready to record', async () => {
  const { audio } = await renderHum();
  audio.hardware.permission = 'denied';
  await pressButton('Start humming');

  await appState.setStatus('background');
  audio.hardware.permission = 'granted';
  await appState.setStatus('active');

  expect(screen.getByRole('button', { name: 'Start humming' })).toBeOnTheScreen();
});

test('a busy microphone can be tried again', async () => {
  const { audio } = await renderHum();
  audio.hardware.isBusy = true;
  await pressButton('Start humming');

  audio.hardware.isBusy = false;
  await pressButton('Try again');

  expect(audio.getActiveMode()).toBe('capture');
});

test('closing in the middle of a melody asks first', async () => {
  const app = await renderHum({}, '/ideas');
  await pressButton('Hum an idea');
  await humMelody(app.audio, 'D3 E3 F#3');

  await pressButton('Close');

  expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
  expect(app.getPathname()).toBe('/hum');
});
