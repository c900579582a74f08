import { screen } from '@testing-library/react-native';

import { listSongbookEntries, loadBundledScore } from '@/services/catalog/scoreCatalog';

import {
  createIdeaScore,
  createPlayedSession,
  saveAsIdea,
  SESSION_ID,
} from '../support/records/summary';
import { getDrawnVerdict, layOutNotation } from '../support/screens/notation';
import { renderPractice, startPerformance } from '../support/screens/practiceScreen';
import { advanceTime, pressButton, renderApp } from '../support/screens/renderApp';

const SUMMARY_URL = `/summary/${SESSION_ID}`;
const SCORE = createIdeaScore('D3 D3 E3 E3 F#3 F#3 G3 G3 A3 B3');
const FLAT = { centsOff: -18 };
const OUTCOMES = { 4: FLAT, 5: FLAT, 8: { onsetErrorMs: 130 } };

/** `storedScore` is the idea in storage when the Summary opens; null when there is none. */
function renderSummary(outcomes, { score = SCORE, storedScore = score, ...fields } = {}) {
  return renderApp(SUMMARY_URL, {
    async seedStorage(repositories) {
      if (storedScore?.kind === 'idea') await saveAsIdea(repositories, storedScore);
      await repositories.sessions.saveSessions([createPlayedSession(score, outcomes, fields)]);
    },
  });
}

async function openScore() {
  await pressButton(/See your notes on the score/);
  layOutNotation();
  await advanceTime(0);
}

test('pitch and timing accuracy are shown with their counts', async () => {
  await renderSummary(OUTCOMES);

  expect(screen.getByLabelText('Pitch, 80%, 8 of 10 in tune')).toBeOnTheScreen();
  expect(screen.getByLabelText('Timing, 90%, 9 of 10 on time')).toBeOnTheScreen();
});

test.each([
  ['Practise these notes', { fromBar: '2', toBar: '3', tempo: '54' }],
  [/Late in bar 3/, { fromBar: '3', toBar: '3', tempo: '54' }],
  ['Play again', { tempo: '72' }],
])('%s opens Practice with %j', async (buttonName, parameters) => {
  const app = await renderSummary(OUTCOMES);

  await pressButton(buttonName);

  expect(app.getSearchParams()).toEqual({ scoreId: SCORE.id, ...parameters });
});

test('faults beyond the main three appear on request', async () => {
  await renderSummary({ 2: FLAT, 4: FLAT, 6: FLAT, 9: { centsOff: 20 } });
  expect(screen.queryByText('Sharp in bar 3')).toBeNull();

  await pressButton('Show 1 more');

  expect(screen.getByText('Sharp in bar 3')).toBeOnTheScreen();
});

test.each([0, 1])('with %i notes heard, no percentage is shown', async (clearCount) => {
  await renderSummary(Array(10).fill('unsure', clearCount));

  expect(screen.getByText(/Too little was heard/)).toBeOnTheScreen();
  expect(screen.queryByText(/%/)).toBeNull();
});

test('a partial attempt says where it stopped', async () => {
  await renderSummary({}, { playedCount: 6 });

  expect(screen.getByText(/stopped in bar 2/)).toBeOnTheScreen();
});

test('timing without a measured latency is called steadiness only', async () => {
  await renderSummary({}, { timingMode: 'steadiness' });

  expect(screen.getByText(/assessed for steadiness only/)).toBeOnTheScreen();
});

test('notes too short to measure offer a tempo at which they are long enough', async () => {
  const score = createIdeaScore('D3 E3:0.25 F#3:0.25 G3');
  const app = await renderSummary({ 1: 'unsure', 2: 'unsure' }, { score, tempo: 150 });

  await pressButton('Try 75 BPM');

  expect(app.getSearchParams()).toMatchObject({ tempo: '75' });
});

test('an open string that is off offers the tuner', async () => {
  const app = await renderSummary({ 0: FLAT, 1: FLAT });

  await pressButton('Open tuner');

  expect(app.getPathname()).toBe('/tune');
});

describe('the coloured score', () => {
  test('draws each note’s verdict', async () => {
    await renderSummary({ ...OUTCOMES, 0: 'unsure' });

    await openScore();

    expect([0, 1, 4].map(getDrawnVerdict)).toEqual(['unsure', 'inTune', 'flat']);
  });

  test('shows the cents and milliseconds of a tapped note', async () => {
    await renderSummary({ ...OUTCOMES, 9: { centsOff: 4, onsetErrorMs: -120 } });
    await openScore();

    await pressButton(/^Bar 3, note 2/);

    expect(screen.getByLabelText('Pitch: In tune, +4 ¢')).toBeOnTheScreen();
    expect(screen.getByLabelText('Timing: Early, −120 ms')).toBeOnTheScreen();
  });

  test('steps from the first fault to the note before it', async () => {
    await renderSummary(OUTCOMES);
    await openScore();

    await pressButton('Previous note');

    expect(screen.getByText('E3 in bar 1')).toBeOnTheScreen();
  });

  test('of a Pro piece is locked without Pro', async () => {
    const score = loadBundledScore(listSongbookEntries().find(({ tier }) => tier === 'pro').id);
    const app = await renderSummary({}, { score });

    await pressButton(/See your notes on the score/);

    expect(app.getPathname()).toBe('/paywall');
  });
});

test.each([
  ['deleted', null, /no longer on your phone/],
  ['corrected', createIdeaScore('D3 E3'), /has been corrected/],
])('the faults of a %s score are listed without that score', async (_, storedScore, message) => {
  await renderSummary(OUTCOMES, { storedScore });

  expect(screen.getByText('Flat twice')).toBeOnTheScreen();
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Practise these|See your notes/ })).toBeNull();
});

test('an unreadable record is reported', async () => {
  const app = await renderSummary({});
  const key = [...app.storage.entries.keys()].find((candidate) => candidate.endsWith(SESSION_ID));
  app.storage.entries.set(key, '{');

  await app.relaunch(SUMMARY_URL);

  expect(screen.getByText('These results can’t be shown')).toBeOnTheScreen();
});

test('a failed read can be retried', async () => {
  const app = await renderSummary(OUTCOMES);
  app.storage.shouldFailRead = (key) => key.endsWith(SESSION_ID);
  await app.relaunch(SUMMARY_URL);
  app.storage.shouldFailRead = () => false;

  await pressButton('Try again');

  expect(screen.getByText('Flat twice')).toBeOnTheScreen();
});

test('a session that could not be saved is still shown, and a retry saves it', async () => {
  const score = createIdeaScore('D3 E3', { timeSig: '2/4', tempo: 120 });
  const { audio, storage, repositories } = await renderPractice(score);
  storage.shouldFailWrite = () => true;
  await (await startPerformance(audio, score)).advanceToEnd();
  expect(screen.getByText('2 of 2 in tune')).toBeOnTheScreen();
  storage.shouldFailWrite = () => false;

  await pressButton('Retry');

  expect((await repositories.sessions.listSessions({ limit: 2 })).sessions).toHaveLength(1);
});
