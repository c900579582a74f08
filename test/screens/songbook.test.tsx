import { fireEvent, screen } from '@testing-library/react-native';

import { createTestSession } from '../support/records/sessions';
import { advanceTime, pressButton, renderApp } from '../support/screens/renderApp';

async function typeQuery(query: string) {
  fireEvent.changeText(screen.getByLabelText('Search the songbook'), query);
  await advanceTime(0);
}

async function selectOption(facetLabel: string, optionLabel: string) {
  await pressButton(new RegExp(`^${facetLabel} filter`));
  await pressButton(new RegExp(`^${optionLabel}`), 'radio');
}

function listRowLabels(): string[] {
  return screen
    .queryAllByRole('button', { name: /(Beginner|Intermediate|Advanced), / })
    .map((row) => row.props.accessibilityLabel);
}

test('"faure" finds Fauré', async () => {
  await renderApp('/songbook');

  await typeQuery('faure');

  expect(listRowLabels()).toEqual(Array(4).fill(expect.stringContaining('Fauré')));
});

test.each([
  ['Clef', 'Tenor clef'],
  ['Level', 'Advanced'],
  ['Key', 'D minor'],
  ['Kind', 'Harmony chart'],
])('the %s filter lists only rows with "%s"', async (facetLabel, optionLabel) => {
  await renderApp('/songbook');

  await selectOption(facetLabel, optionLabel);

  expect(listRowLabels()).not.toEqual([]);
  expect(listRowLabels().filter((label) => !label.includes(optionLabel))).toEqual([]);
});

test('an option that would give no results is disabled', async () => {
  await renderApp('/songbook');
  await selectOption('Level', 'Beginner');

  await pressButton(/^Clef filter/);

  expect(screen.getByRole('radio', { name: /^Tenor clef/ })).toBeDisabled();
});

test('All clears the filters and keeps the query', async () => {
  await renderApp('/songbook');
  await selectOption('Level', 'Beginner');
  await typeQuery('swan');

  await pressButton('All');

  expect(listRowLabels()).toEqual([expect.stringMatching(/^The Swan/)]);
});

test('the no-results state leads back to the whole songbook', async () => {
  await renderApp('/songbook');
  await typeQuery('concerto');
  expect(screen.getByText('Nothing matches')).toBeOnTheScreen();

  await pressButton('Show everything');

  expect(screen.getByText('Ode to Joy')).toBeOnTheScreen();
});

test('a free player sees a lock on a Pro piece', async () => {
  await renderApp('/songbook');

  await typeQuery('swan');

  expect(screen.getByText('Pro')).toBeOnTheScreen();
});

test('a Pro player sees no lock', async () => {
  await renderApp('/songbook', { isPro: true });

  await typeQuery('swan');

  expect(listRowLabels()).toEqual(['The Swan, Saint-Saëns, Advanced, Tenor clef, G major']);
});

test('a row shows the best score', async () => {
  const session = createTestSession({ scoreId: 'beethoven-ode-to-joy', exerciseScore: 0.92 });

  await renderApp('/songbook', { seedStorage: ({ sessions }) => sessions.saveSessions([session]) });

  expect(screen.getByRole('button', { name: /^Ode to Joy/ })).toHaveTextContent(/Best 92%/);
});

test.each([
  ['a free piece', 'ode', /^Ode to Joy/, '/practice/beethoven-ode-to-joy'],
  ['a locked piece', 'swan', /^The Swan/, '/paywall'],
  ['My ideas', '', 'My ideas', '/ideas'],
])('pressing %s opens its screen', async (_, query, buttonName, expectedPathname) => {
  const app = await renderApp('/songbook');
  await typeQuery(query);

  await pressButton(buttonName);

  expect(app.getPathname()).toBe(expectedPathname);
});
