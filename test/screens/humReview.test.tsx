import { fireEvent, screen } from '@testing-library/react-native';

import { formatMelody } from '../support/music/scores';
import { humMelody, renderHum } from '../support/screens/humScreen';
import { layOutNotation } from '../support/screens/notation';
import { advanceTime, pressButton } from '../support/screens/renderApp';
import { listSavedScores, pressSave } from '../support/screens/savedIdeas';

async function renderReview() {
  const app = await renderHum({}, '/ideas');
  await pressButton('Hum an idea');
  await humMelody(app.audio, 'C3 E3 G3 C3');
  await pressButton('Finish humming');
  layOutNotation();
  return app;
}

async function saveScore(app) {
  await pressSave();
  const [score] = await listSavedScores(app);
  return score;
}

const saveMelody = async (app) => formatMelody((await saveScore(app)).notes);
const listPlayedHz = ({ audio }) => audio.sounds.map((sound) => Math.round(sound.hz));

test('"Hear it" plays the melody', async () => {
  const app = await renderReview();

  await pressButton('Hear it');
  await advanceTime(3000);

  expect(listPlayedHz(app)).toEqual([131, 165, 196, 131]);
});

test('a tapped note can be raised by a semitone', async () => {
  const app = await renderReview();

  await pressButton(/^Bar 1, note 2:/);
  await pressButton('Higher');

  expect(await saveMelody(app)).toBe('C3 F3 G3 C3');
});

test('a corrected note sounds at its new pitch', async () => {
  const app = await renderReview();

  await pressButton('Lower');

  expect(listPlayedHz(app)).toEqual([123]);
});

test('a note reached with the arrows can be deleted', async () => {
  const app = await renderReview();

  await pressButton('Next note');
  await pressButton('Delete');

  expect(await saveMelody(app)).toBe('C3:2 G3 C3');
});

test('deleting the last note selects the one before it', async () => {
  await renderReview();
  for (let index = 0; index < 3; index += 1) {
    await pressButton('Next note');
  }

  await pressButton('Delete');

  expect(screen.getByLabelText('Note 3 of 3: G')).toBeOnTheScreen();
});

test('Undo restores a deleted note', async () => {
  const app = await renderReview();
  await pressButton('Delete');

  await pressButton('Undo');

  expect(await saveMelody(app)).toBe('C3 E3 G3 C3');
});

test('saves the chosen tempo', async () => {
  const app = await renderReview();

  await pressButton(/^Tempo:/);
  const slider = screen.getByTestId('native-slider', { includeHiddenElements: true });
  fireEvent(slider, 'valueChange', 60);
  await pressButton('Done');

  expect(await saveScore(app)).toMatchObject({ tempo: 60, beatUnit: 1 });
});

test.each([3, 4])('saves %i beats in a bar when they are chosen', async (beatCount) => {
  const app = await renderReview();

  await pressButton(/^Tempo:/);
  await pressButton(`${beatCount} beats in a bar`);
  await pressButton('Done');

  expect((await saveScore(app)).timeSig).toBe(`${beatCount}/4`);
});

test('another key transposes the melody', async () => {
  const app = await renderReview();

  await pressButton('Key: C major');
  await pressButton('D major');
  await pressButton('Done');

  const { keySig, notes } = await saveScore(app);
  expect([keySig, formatMelody(notes)]).toEqual(['D', 'D3 F#3 A3 D3']);
});

test('the key signature can change alone', async () => {
  const app = await renderReview();

  await pressButton('Key: C major');
  await pressButton('Move the notes too', 'switch');
  await pressButton('F major');
  await pressButton('Done');

  const { keySig, notes } = await saveScore(app);
  expect([keySig, formatMelody(notes)]).toEqual(['F', 'C3 E3 G3 C3']);
});

test('the melody moves down by octaves as far as the open C string', async () => {
  await renderReview();

  await pressButton('Key: C major');
  await pressButton('Down an octave');

  expect(screen.getByText('C2 to G2, first position')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Down an octave' })).toBeDisabled();
});

test('saves a hummed idea under the typed title', async () => {
  const { repositories } = await renderReview();

  fireEvent.changeText(screen.getByLabelText('Title'), 'Morning tune');
  await pressSave();

  expect((await repositories.ideas.listIdeas()).values).toMatchObject([
    { title: 'Morning tune', source: 'hum' },
  ]);
});

test('an empty title is not saved', async () => {
  const app = await renderReview();

  fireEvent.changeText(screen.getByLabelText('Title'), ' ');
  await pressSave();

  expect(screen.getByText('Give it a title.')).toBeOnTheScreen();
  expect(await listSavedScores(app)).toEqual([]);
});

test('a failed save is shown and keeps the melody for another try', async () => {
  const app = await renderReview();
  app.storage.shouldFailWrite = () => true;
  await pressSave();
  expect(screen.getByText(/^Couldn’t save this idea/)).toBeOnTheScreen();

  app.storage.shouldFailWrite = () => false;

  expect(await saveMelody(app)).toBe('C3 E3 G3 C3');
});

test('closing leaves only after a confirmation', async () => {
  const app = await renderReview();

  await pressButton('Close');
  expect(app.getPathname()).toBe('/hum');

  await pressButton('Leave');
  expect(app.getPathname()).toBe('/ideas');
});

test('humming again uses no import', async () => {
  await renderReview();

  await pressButton('Hum again');
  await pressButton('Discard and hum again');

  expect(screen.getByRole('button', { name: 'Start humming' })).toBeOnTheScreen();
  expect(screen.getByText('3 of 3 left this month')).toBeOnTheScreen();
});
