import { fireEvent, screen } from '@testing-library/react-native';

import {
  createMusicXmlFile,
  encodeUtf8,
  formatNotesXml,
  formatScoreXml,
} from '../support/import/musicXmlFiles';
import { formatMelody } from '../support/music/scores';
import { saveTestIdeas } from '../support/records/ideas';
import { layOutNotation } from '../support/screens/notation';
import { advanceTime, pressButton, renderApp } from '../support/screens/renderApp';
import { listSavedScores, pressSave } from '../support/screens/savedIdeas';

const TUNE = createMusicXmlFile('C3 D3 E3 F3');
const DUET = encodeUtf8(
  formatScoreXml([
    { name: 'Violin', measures: [formatNotesXml('E4:4')] },
    { name: 'Cello', measures: [formatNotesXml('C3:4')] },
  ]),
);

async function importFile(bytes, fileName = 'tune.musicxml', options = {}) {
  const app = await renderApp('/ideas', options);
  app.files.setNextFile(fileName, bytes);
  await pressButton('Import a file');
  return app;
}

const listSavedMelodies = async (app) =>
  (await listSavedScores(app)).map(({ notes }) => formatMelody(notes));
const seedIdeas = (count) => (repositories) =>
  saveTestIdeas(repositories, new Array(count).fill({ title: 'Air' }));

test('a cancelled picker stays on My ideas', async () => {
  const app = await renderApp('/ideas');

  await pressButton('Import a file');

  expect(app.getPathname()).toBe('/ideas');
});

test('a link cannot pass the monthly limit', async () => {
  const app = await renderApp('/import-review', { seedStorage: seedIdeas(3) });

  expect(app.getPathname()).toBe('/paywall');
});

test('saving the last free import opens Practice, not the Paywall', async () => {
  const app = await importFile(TUNE, 'tune.xml', { seedStorage: seedIdeas(2) });

  await pressSave();

  expect(app.getPathname()).toMatch(/^\/practice\//);
});

test('plain XML named .mxl is read by its content, and titled by its name', async () => {
  await importFile(TUNE, 'Slow_air.mxl');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Slow air');
});

test('the cello is preselected', async () => {
  await importFile(DUET);

  expect(screen.getByRole('button', { name: 'Part: Cello' })).toBeOnTheScreen();
});

test('the chosen part is saved in the chosen octave', async () => {
  const app = await importFile(DUET);

  await pressButton('Part: Cello');
  await pressButton('Violin', 'radio');
  await pressButton('Octave');
  await pressButton('Move down an octave', 'radio');
  await pressSave();

  expect(await listSavedMelodies(app)).toEqual(['E3:4']);
});

test('the chosen clef is saved', async () => {
  const app = await importFile(TUNE);

  await pressButton('Clef: Bass clef');
  await pressButton(/^Tenor clef/, 'radio');
  await pressSave();

  expect(await listSavedScores(app)).toMatchObject([{ clef: 'tenor' }]);
});

test('the notes left out of chords are counted', async () => {
  await importFile(createMusicXmlFile('G2+D3+B3:4'));

  expect(screen.getByText('Left out: 2 notes below the top line.')).toBeOnTheScreen();
});

test('a note out of range is highlighted and blocks Save', async () => {
  await importFile(createMusicXmlFile('C2 B1 C2:2'));
  layOutNotation();

  expect(screen.getByTestId('highlight-1')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('an unreadable file names the cause', async () => {
  await importFile(encodeUtf8('%PDF-1.7'), 'sonata.pdf');

  expect(screen.getByText("Couldn't read this file")).toBeOnTheScreen();
  expect(screen.getByText(/^This is a PDF/)).toBeOnTheScreen();
});

test('an unreadable file uses no import', async () => {
  await importFile(new Uint8Array());

  await pressButton('Close');

  expect(screen.getByText('3 of 3 left this month')).toBeOnTheScreen();
});

test('another file can be chosen after a failure', async () => {
  const app = await importFile(new Uint8Array());
  app.files.setNextFile('tune.xml', TUNE);

  await pressButton('Choose another file');
  await pressSave();

  expect(await listSavedMelodies(app)).toEqual(['C3 D3 E3 F3']);
});

test('a picker failure is reported', async () => {
  const app = await renderApp('/ideas');
  app.files.pickFile.mockRejectedValueOnce(new Error('copy failed'));

  await pressButton('Import a file');

  expect(screen.getByText(/^The file wouldn’t open/)).toBeOnTheScreen();
});

test('a failed save is reported', async () => {
  const app = await importFile(TUNE);
  app.storage.shouldFailWrite = () => true;

  await pressSave();

  expect(screen.getByText(/^Couldn’t save this idea/)).toBeOnTheScreen();
});

test('a failed save can be retried with the typed title', async () => {
  const app = await importFile(TUNE);
  fireEvent.changeText(screen.getByLabelText('Title'), 'Slow air');
  app.storage.shouldFailWrite = () => true;
  await pressSave();

  app.storage.shouldFailWrite = () => false;
  await pressSave();

  expect(await listSavedScores(app)).toMatchObject([{ title: 'Slow air' }]);
  expect(app.getPathname()).toMatch(/^\/practice\//);
});

test('a double tap on Save creates one idea', async () => {
  const app = await importFile(TUNE);

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await pressSave();

  expect(await listSavedScores(app)).toHaveLength(1);
});

test('closing with a typed title leaves only after a confirmation', async () => {
  const app = await importFile(TUNE);
  fireEvent.changeText(screen.getByLabelText('Title'), 'Slow air');

  await pressButton('Close');
  expect(app.getPathname()).toBe('/import-review');
  await pressButton('Leave');

  expect(app.getPathname()).toBe('/ideas');
});

describe('a long import', () => {
  async function startLongImport() {
    const app = await renderApp('/ideas');
    app.files.setNextFile('long.xml', createMusicXmlFile(new Array(500).fill('C3:4').join(' | ')));
    // Fake timers stop the clock, so each reading is made to take 10 ms.
    let nowMs = Date.now();
    const clock = jest.spyOn(Date, 'now').mockImplementation(() => (nowMs += 10));
    await pressButton('Import a file');
    clock.mockRestore();
  }

  test('shows its progress', async () => {
    await startLongImport();

    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  });

  test('uses no import when it is cancelled', async () => {
    await startLongImport();

    await pressButton('Cancel import');
    await advanceTime(1000);

    expect(screen.getByText('3 of 3 left this month')).toBeOnTheScreen();
  });
});
