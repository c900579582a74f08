import { screen } from '@testing-library/react-native';

import { createMusicXmlFile } from '../support/import/musicXmlFiles';
import { saveTestIdeas } from '../support/records/ideas';
import { advanceTime, pressButton, renderApp } from '../support/screens/renderApp';

test('check 6: a fourth import in one month opens the Paywall and creates no idea', async () => {
  const titles = ['One', 'Two', 'Three'].map((title) => ({ title }));
  const app = await renderApp('/ideas', {
    seedStorage: (repositories) => saveTestIdeas(repositories, titles),
  });
  app.files.setNextFile('four.musicxml', createMusicXmlFile('C3 D3 E3 F3'));

  await pressButton('Import a file');

  expect(app.getPathname()).toBe('/paywall');
  expect(app.files.pickFile).not.toHaveBeenCalled();
  expect((await app.repositories.ideas.listIdeas()).values).toHaveLength(3);
});

test('check 7: a file with one note at C1, moved up an octave, is saved and opens in Practice', async () => {
  const app = await renderApp('/ideas');
  expect(screen.getByText('Import a file or hum a melody')).toBeOnTheScreen();
  app.files.setNextFile('Low note.musicxml', createMusicXmlFile('C1:4'));

  await pressButton('Import a file');
  await pressButton('Fix the range');
  await pressButton(/^Move that note up an octave/, 'radio');
  await pressButton('Save');
  await advanceTime(100);

  const [{ scoreId }] = (await app.repositories.ideas.listIdeas()).values;
  const { score } = await app.repositories.ideas.getIdea(scoreId);
  expect(score.notes).toMatchObject([
    { midi: 36, spelling: 'C2', string: 'C', finger: 0, bow: 'down' },
  ]);
  expect(app.getPathname()).toBe(`/practice/${scoreId}`);
  expect(screen.getByRole('heading', { name: 'Low note' })).toBeOnTheScreen();
});
