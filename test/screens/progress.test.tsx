import { screen } from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';
import { subHours } from 'date-fns/subHours';

import type { PracticeSession } from '@/utils/assessment/types';
import type { Note } from '@/utils/music/types';
import { getDrillId } from '@/utils/progress/generateDrill';
import { formatLocalDate } from '@/utils/time/localDate';

import { simulateSessions } from '../../dev/history/simulateSessions';
import { createTestSession } from '../support/records/sessions';
import { createFirstPositionScore } from '../support/records/simulatedPlayers';
import { pressButton, renderApp } from '../support/screens/renderApp';

const score = createFirstPositionScore(4);

function simulateFlatNotes(isFlat = (note: Note) => note.midi === 54, sessionCount = 5) {
  return simulateSessions(
    { scatterCents: 0, biasMs: -50, getBiasCents: (note) => (isFlat(note) ? -18 : 0) },
    { scores: [score], sessionCount },
  );
}

/** Three a day, newest first. */
function createHistory(sessionCount: number) {
  return Array.from({ length: sessionCount }, (_, index) =>
    createTestSession({
      id: `session-${index}`,
      startedAt: subHours(new Date(), 8 * index).toISOString(),
    }),
  );
}

function renderProgress(sessions: PracticeSession[], isPro = false, url = '/progress') {
  return renderApp(url, {
    isPro,
    seedStorage: (repositories) => repositories.sessions.saveSessions(sessions),
  });
}

function getTodaysDrillId() {
  return getDrillId(formatLocalDate(new Date()));
}

test('a player with no practice is sent to the course', async () => {
  const app = await renderProgress([]);
  await pressButton('Open the course');

  expect(app.getPathname()).toBe('/course');
});

test('tapping a location shows its note count', async () => {
  await renderProgress(simulateFlatNotes());
  await pressButton('F sharp on the D string, 3rd finger, 18 cents flat');

  expect(screen.getByText('3rd finger · 20 notes in 5 sessions')).toBeOnTheScreen();
});

test('the arrow selects the next location on the map', async () => {
  await renderProgress(simulateFlatNotes());
  await pressButton(/^F sharp on the D string/);
  await pressButton('Next note');

  expect(screen.getByRole('button', { name: /^G on the D string/ })).toBeSelected();
});

test('the history rounds an accuracy down, as its summary does', async () => {
  await renderProgress([createTestSession({ pitchAccuracy: 0.796, timingAccuracy: 1 })]);

  expect(screen.getByText(/Pitch 79% · Timing 100%/)).toBeOnTheScreen();
});

test('after two practice sessions more playing is needed', async () => {
  await renderProgress(simulateFlatNotes(undefined, 2));

  expect(screen.getByText('More playing is needed')).toBeOnTheScreen();
});

test('a mistuned string is reported as tuning', async () => {
  await renderProgress(simulateFlatNotes((note) => note.string === 'G'));

  expect(screen.getByText(/^Your open G was usually 18 cents flat/)).toBeOnTheScreen();
});

test('a player who is always early is told that they rush', async () => {
  await renderProgress(simulateFlatNotes());

  expect(screen.getByText('You tend to rush')).toBeOnTheScreen();
});

test('a failed read of the recent practice sessions can be retried', async () => {
  const app = await renderProgress(simulateFlatNotes());
  app.storage.shouldFailRead = (key) => key.includes('simulated');
  await app.relaunch('/progress');
  app.storage.shouldFailRead = () => false;
  await pressButton('Try again');

  expect(screen.getByText('Where your fingers land')).toBeOnTheScreen();
});

describe('drill', () => {
  test('opens in Practice for a Pro player', async () => {
    const app = await renderProgress(simulateFlatNotes(), true);
    await pressButton('Start drill');

    expect(app.getPathname()).toBe(`/practice/${getTodaysDrillId()}`);
  });

  test('opens the Paywall for a free player', async () => {
    const app = await renderProgress(simulateFlatNotes());
    await pressButton('Unlock with Pro');

    expect(app.getPathname()).toBe('/paywall');
  });

  test('stays the same all day', async () => {
    const app = await renderProgress(simulateFlatNotes(), true);
    await app.repositories.drill.save({ ...score, id: getTodaysDrillId(), title: 'Morning drill' });
    await pressButton('Start drill');

    expect(await app.repositories.drill.load()).toMatchObject({ title: 'Morning drill' });
  });

  test('keeps its headline when later practice shows a larger tendency', async () => {
    const app = await renderProgress(simulateFlatNotes(), true);
    await pressButton('Start drill');

    await app.repositories.sessions.saveSessions(simulateFlatNotes((note) => note.midi === 52));
    await app.relaunch('/progress');

    expect(screen.getByText('Your F sharp on the D string sits low')).toBeOnTheScreen();
  });

  test('replaces that of an earlier day', async () => {
    const app = await renderProgress(simulateFlatNotes(), true);
    await app.repositories.drill.save({ ...score, id: getDrillId('2020-01-01') });
    await pressButton('Start drill');

    expect(await app.repositories.drill.load()).toMatchObject({ id: getTodaysDrillId() });
  });

  test('reports a failed save', async () => {
    const app = await renderProgress(simulateFlatNotes(), true);
    app.storage.shouldFailWrite = () => true;
    await pressButton('Start drill');

    expect(screen.getByText(/^Couldn’t save today’s drill/)).toBeOnTheScreen();
  });

  test('is compared with earlier practice in its summary', async () => {
    const [inTuneSession] = simulateFlatNotes(() => false, 1);
    const drillSession = { ...inTuneSession, id: 'attempt', scoreId: getTodaysDrillId() };
    await renderProgress(
      [...simulateFlatNotes().slice(0, -1), drillSession],
      true,
      '/summary/attempt',
    );

    expect(
      screen.getByLabelText('F sharp on the D string: −18 cents before, 0 in this drill. In tune.'),
    ).toBeOnTheScreen();
  });
});

describe('history', () => {
  test('opens the summary of a practice session whose idea was deleted', async () => {
    const startedAt = subDays(new Date(), 90).toISOString();
    const session = createTestSession({
      id: 'old',
      scoreId: 'idea-deleted',
      scoreTitle: 'Old idea',
      startedAt,
    });
    const app = await renderProgress([session]);
    await pressButton(/^Old idea/);

    expect(app.getPathname()).toBe('/summary/old');
  });

  test('reads earlier practice sessions on request', async () => {
    const app = await renderProgress(createHistory(25));
    const getItem = jest.spyOn(app.storage, 'getItem');
    await pressButton('Show earlier sessions');

    expect(getItem).toHaveBeenCalledWith(expect.stringContaining('session-24'));
  });

  test('reads no more with 5,000 stored practice sessions than with 500', async () => {
    const readCounts = [];
    for (const sessionCount of [500, 5000]) {
      const app = await renderProgress(createHistory(sessionCount));
      app.storage.readCount = 0;
      await app.relaunch('/progress');
      readCounts.push(app.storage.readCount);
      screen.unmount();
    }

    expect(readCounts[1]).toBe(readCounts[0]);
  });
});
