import { fireEvent, screen } from '@testing-library/react-native';

import { saveTestIdeas } from '../support/records/ideas';
import { pressButton, renderApp } from '../support/screens/renderApp';

const FOUR_TITLES = ['One', 'Two', 'Three', 'Four'];

function renderIdeas(titles, options = {}) {
  const ideas = titles.map((title) => ({ title }));
  return renderApp('/ideas', {
    seedStorage: (repositories) => saveTestIdeas(repositories, ideas),
    ...options,
  });
}

async function typeNewTitle(currentTitle, newTitle) {
  await pressButton(`Rename or delete ${currentTitle}`);
  await pressButton('Rename');
  fireEvent.changeText(screen.getByLabelText('Title'), newTitle);
}

async function deleteIdea(title) {
  await pressButton(`Rename or delete ${title}`);
  await pressButton('Delete');
  await pressButton('Delete');
}

test('a renamed idea shows its new title', async () => {
  await renderIdeas(['Air']);

  await typeNewTitle('Air', 'Slow air');
  await pressButton('Save');

  expect(screen.getByRole('button', { name: /^Slow air, Imported/ })).toBeOnTheScreen();
});

test.each([
  ['a blank title', '  ', 'Give it a title.'],
  ['a title of 81 characters', 'a'.repeat(81), 'Keep the title to 80 characters.'],
])('%s is refused', async (_, title, expectedMessage) => {
  await renderIdeas(['Air']);

  await typeNewTitle('Air', title);
  await pressButton('Save');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('a failed rename is reported and keeps the typed title', async () => {
  const app = await renderIdeas(['Air']);
  app.storage.shouldFailWrite = () => true;

  await typeNewTitle('Air', 'Slow air');
  await pressButton('Save');

  expect(screen.getByText(/^Couldn’t save the title/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Slow air');
});

test('dismissing a changed title asks first', async () => {
  await renderIdeas(['Air']);

  await typeNewTitle('Air', 'Slow air');
  await pressButton('Dismiss');

  expect(screen.getByText('Keep the new title?')).toBeOnTheScreen();
});

test.each([
  ['Rename', 'Rename idea'],
  ['Delete', 'Delete this idea?'],
])('the swipe action %s skips the menu', async (label, expectedHeading) => {
  await renderIdeas(['Air']);

  fireEvent.press(screen.getByLabelText(label, { includeHiddenElements: true }));

  expect(screen.getByText(expectedHeading)).toBeOnTheScreen();
});

test('deleting an idea does not give back its import', async () => {
  await renderIdeas(['Air']);

  await deleteIdea('Air');

  expect(screen.getByText('Import a file or hum a melody')).toBeOnTheScreen();
  expect(screen.getByText('2 of 3 left this month')).toBeOnTheScreen();
});

test('an idea that could not be read appears after a retry', async () => {
  const { storage, relaunch } = await renderIdeas(['Air']);
  storage.shouldFailRead = (key) => key.includes('idea-');
  await relaunch('/ideas');
  storage.shouldFailRead = () => false;

  await pressButton('Try again');

  expect(screen.getByText('Air')).toBeOnTheScreen();
});

test('a list whose only idea is unreadable is not called empty', async () => {
  const { storage, relaunch } = await renderIdeas(['Air']);
  storage.shouldFailRead = (key) => key.includes('idea-');

  await relaunch('/ideas');

  expect(screen.queryByText('No ideas yet')).toBeNull();
});

describe('an idea beyond the free limit', () => {
  test('can be played without Pro', async () => {
    const app = await renderIdeas(FOUR_TITLES);

    await pressButton(/^Four, /);

    expect(app.getPathname()).toBe('/practice/idea-4');
  });

  test('can be deleted without Pro', async () => {
    await renderIdeas(FOUR_TITLES);

    await deleteIdea('Four');

    expect(screen.queryByText('Four')).toBeNull();
  });

  test('cannot be renamed without Pro', async () => {
    await renderIdeas(FOUR_TITLES);

    await pressButton('Rename or delete Four');
    await pressButton('Rename, needs Pro');

    expect(screen.queryByLabelText('Title')).toBeNull();
  });

  test('can be renamed with Pro', async () => {
    await renderIdeas(FOUR_TITLES, { isPro: true });

    await typeNewTitle('Four', 'Finale');
    await pressButton('Save');

    expect(screen.getByText('Finale')).toBeOnTheScreen();
  });
});
