import { screen } from '@testing-library/react-native';

import { parseNotes } from '../support/music/scores';
import { getDrawnVerdict } from '../support/screens/notation';
import {
  listSessions,
  renderPractice,
  selectMode,
  SHORT_SCORE,
  startPerformance,
} from '../support/screens/practiceScreen';
import { advanceTime, pressButton, renderApp } from '../support/screens/renderApp';

describe('Listen', () => {
  async function startListening() {
    await pressButton('Listen');
    await advanceTime(500);
  }

  test('plays from the selected bar', async () => {
    const { audio } = await renderPractice(SHORT_SCORE);
    await pressButton(/^Bar 2:/);

    await startListening();

    expect(audio.sounds.map(({ hz }) => Math.round(hz))).toEqual([185, 196, 220, 147]);
  });

  test('turns the microphone off in mid-play', async () => {
    const { audio } = await renderPractice(SHORT_SCORE);
    await (await startPerformance(audio, SHORT_SCORE)).advanceToBeat(1);

    await startListening();

    expect(audio.getActiveMode()).toBe('playback');
  });

  test('reports a busy output', async () => {
    const { audio } = await renderPractice(SHORT_SCORE);
    audio.hardware.isBusy = true;

    await startListening();

    expect(screen.getByText(/^Couldn’t play the notes/)).toBeOnTheScreen();
  });

  test('returns to the starting bar on Stop', async () => {
    await renderPractice(SHORT_SCORE);
    await startListening();
    await advanceTime(1200);

    await pressButton('Stop');

    expect(screen.getByText('Bar 1 of 3')).toBeOnTheScreen();
  });
});

describe('a loop over bar 2, played once', () => {
  async function playLoopUntilBeat(beat) {
    const app = await renderPractice(SHORT_SCORE, { query: '?fromBar=2&toBar=2' });
    const range = { fromBar: 2, toBar: 2 };
    await (await startPerformance(app.audio, SHORT_SCORE, { range })).advanceToBeat(beat);
    return app;
  }

  test('counts in again', async () => {
    await playLoopUntilBeat(7);

    expect(screen.getByText('Count-in')).toBeOnTheScreen();
  });

  test('keeps that pass through the silent ones that follow', async () => {
    const app = await playLoopUntilBeat(14);

    await pressButton('Pause');

    const expectedResult = { barNumber: 2, verdict: 'inTune' };
    expect(await listSessions(app)).toMatchObject([
      { noteResults: [expectedResult, expectedResult] },
    ]);
  });
});

describe('in the second bar of a three-bar rest', () => {
  const score = { ...SHORT_SCORE, notes: parseNotes('D3:2 r:6 A3:2') };

  beforeEach(async () => {
    const { audio } = await renderPractice(score);
    await (await startPerformance(audio, score)).advanceToBeat(5);
  });

  test('the header counts the bar', () => {
    expect(screen.getByText('Bar 3 of 5')).toBeOnTheScreen();
  });

  test('the helper shows the next note', () => {
    expect(screen.getByText('Open A string')).toBeOnTheScreen();
  });
});

test('the helper stays on a note that is tied over the bar line', async () => {
  const score = { ...SHORT_SCORE, notes: parseNotes('D3:4 A3:2') };
  const { audio } = await renderPractice(score);

  await (await startPerformance(audio, score)).advanceToBeat(3);

  expect(screen.getByText('Open D string')).toBeOnTheScreen();
});

describe('the edition note', () => {
  const editionNote = /^Chords are reduced to one line/;

  beforeEach(() => renderApp('/practice/bach-cello-suite-1-sarabande', { isPro: true }));

  test('is shown under the score', () => {
    expect(screen.getByText(editionNote)).toBeOnTheScreen();
  });

  test('is hidden while playing', async () => {
    await pressButton('Play');

    expect(screen.queryByText(editionNote)).toBeNull();
  });
});

describe('in wait mode', () => {
  async function startWaiting() {
    const app = await renderPractice(SHORT_SCORE);
    await selectMode(/^Wait for me/);
    await pressButton('Play');
    await advanceTime(200);
    return app;
  }

  test.each([
    ['the written note', 146.83, 'inTune'],
    ['a semitone too high', 155.56, null],
  ])('%s at %d Hz gives the verdict %s', async (_, hz, expectedVerdict) => {
    const { audio } = await startWaiting();

    audio.playTone(hz, 1);
    await advanceTime(1000);

    expect(getDrawnVerdict(0)).toBe(expectedVerdict);
  });

  test('a skipped note is unsure', async () => {
    await startWaiting();

    await pressButton('Skip this note');
    await advanceTime(50);

    expect(getDrawnVerdict(0)).toBe('unsure');
  });
});

describe('the fingerboard helper', () => {
  test('can be turned on', async () => {
    await renderPractice(SHORT_SCORE, { prefs: { fingerHelperDefault: false } });
    expect(screen.queryByText('Open D string')).toBeNull();

    await pressButton('Fingerboard helper');

    expect(screen.getByText('Open D string')).toBeOnTheScreen();
  });

  test('names no bow direction or position in the first, plucked exercise', async () => {
    await renderApp('/practice/first-steps');

    expect(screen.getByText('Open D string')).toBeOnTheScreen();
    expect(screen.queryByText(/bow|position/)).toBeNull();
  });
});
