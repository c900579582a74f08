import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { loadBundledScore } from '@/services/catalog/scoreCatalog';

import { installFakeAppState } from '../support/fakes/fakeAppState';
import { createFakeAudio } from '../support/fakes/fakeAudio';
import { createTestScore } from '../support/music/scores';
import { getDrawnVerdict } from '../support/screens/notation';
import {
  listSessions,
  renderPractice,
  SHORT_SCORE,
  startPerformance,
} from '../support/screens/practiceScreen';
import { advanceTime, pressButton, renderApp } from '../support/screens/renderApp';

let appState;

beforeEach(() => {
  appState = installFakeAppState();
});

function renderWithHardware(hardware) {
  return renderPractice(SHORT_SCORE, { services: { audio: createFakeAudio(hardware) } });
}

describe('with the metronome', () => {
  test('the count-in shows its beat', async () => {
    const { audio } = await renderPractice(SHORT_SCORE);

    await (await startPerformance(audio, SHORT_SCORE)).advanceToBeat(-0.5);

    expect(screen.getByText('Count-in')).toBeOnTheScreen();
    expect(screen.getByLabelText('Beat 2 of 2')).toBeOnTheScreen();
  });

  test('notes take their colours while the piece is still playing', async () => {
    const { audio } = await renderPractice(SHORT_SCORE);
    const getDeviation = (noteIndex) => [{}, { centsOff: -25 }, { gain: 0 }][noteIndex];

    await (await startPerformance(audio, SHORT_SCORE, { getDeviation })).advanceToBeat(4.2);

    expect([0, 1, 2, 3].map(getDrawnVerdict)).toEqual(['inTune', 'flat', 'unsure', null]);
  });

  test('finishing opens the summary of the saved session', async () => {
    const app = await renderPractice(SHORT_SCORE);

    await (await startPerformance(app.audio, SHORT_SCORE)).advanceToEnd();

    const [session] = await listSessions(app);
    expect(app.getPathname()).toBe(`/summary/${session.id}`);
  });

  test('a correct performance is on time through 250 ms of latency at 48 kHz', async () => {
    const app = await renderWithHardware({ clickLatencyMs: 250, sampleRateHz: 48_000 });

    await (await startPerformance(app.audio, SHORT_SCORE)).advanceToEnd();

    expect(await listSessions(app)).toMatchObject([
      { timingMode: 'measured', unsureCount: 0, exerciseScore: 1 },
    ]);
  });

  test('the clicks follow the chosen tempo', async () => {
    const { audio } = await renderPractice(SHORT_SCORE);
    await pressButton(/^Tempo, 120 quarter notes/);
    await pressButton('Slow');
    await pressButton('Done');

    await pressButton('Play');
    await advanceTime(1000);

    expect(audio.sounds[1].startTimeSec - audio.sounds[0].startTimeSec).toBeCloseTo(60 / 72);
  });

  test('a long note shows how far off it is', async () => {
    const score = createTestScore('D3:4', { id: 'idea-1', tempo: 120 });
    const { audio } = await renderPractice(score);

    await (
      await startPerformance(audio, score, { getDeviation: () => ({ centsOff: -20 }) })
    ).advanceToBeat(2);

    expect(screen.getByText('−20 ¢')).toBeOnTheScreen();
  });
});

describe('stopping early', () => {
  describe.each([
    ['a pause', () => pressButton('Pause')],
    ['a call', (app) => act(async () => app.audio.interrupt())],
    ['leaving the app', () => appState.setStatus('background')],
    ['closing the screen', () => pressButton('Close')],
    ['a stalled microphone', (app) => Object.assign(app.audio.hardware, { isStalled: true })],
  ])('%s', (_, stopRun) => {
    async function stopAtBeat(beat) {
      const app = await renderPractice(SHORT_SCORE);
      await (await startPerformance(app.audio, SHORT_SCORE)).advanceToBeat(beat);
      await stopRun(app);
      await advanceTime(600);
      return app;
    }

    test('saves a partial session', async () => {
      const app = await stopAtBeat(3.2);

      expect(await listSessions(app)).toMatchObject([
        { isPartial: true, noteResults: { length: 3 } },
      ]);
    });

    test('releases the microphone', async () => {
      const { audio } = await stopAtBeat(-2);

      expect(audio.getActiveMode()).toBeNull();
    });
  });

  test('a call says what happened', async () => {
    const { audio } = await renderPractice(SHORT_SCORE);
    await (await startPerformance(audio, SHORT_SCORE)).advanceToBeat(3.2);

    await act(async () => audio.interrupt());

    expect(screen.getByText(/stopped the music\. Your notes so far are kept/)).toBeOnTheScreen();
  });

  test('Pro expiring in mid-play keeps what was played', async () => {
    const app = await renderApp('/practice/stepping-stones', {
      isPro: true,
      prefs: { level: 'experienced' },
    });
    await (
      await startPerformance(app.audio, loadBundledScore('stepping-stones'))
    ).advanceToBeat(2.2);

    await act(async () => app.entitlement.configure({ subscription: 'expired' }));
    await appState.setStatus('active');
    await advanceTime(0);

    expect(await listSessions(app)).toMatchObject([
      { isPartial: true, noteResults: { length: 2 } },
    ]);
  });

  test('a double tap on Play leaves the microphone off', async () => {
    const { audio } = await renderPractice(SHORT_SCORE);

    await pressButton('Play');
    await pressButton('Pause');
    await advanceTime(500);

    expect(audio.getActiveMode()).toBeNull();
  });

  test('resuming counts in to the paused bar and completes the same session', async () => {
    const app = await renderPractice(SHORT_SCORE);
    await (await startPerformance(app.audio, SHORT_SCORE)).advanceToBeat(3.2);
    await pressButton('Pause');
    const [{ id }] = await listSessions(app);

    await (
      await startPerformance(app.audio, SHORT_SCORE, { range: { fromBar: 2, toBar: 3 } })
    ).advanceToEnd();

    expect(await listSessions(app)).toMatchObject([{ id, isPartial: false, exerciseScore: 1 }]);
  });

  test('a pause goes back to where the playing stopped', async () => {
    const { audio } = await renderPractice(SHORT_SCORE);
    await (
      await startPerformance(audio, SHORT_SCORE, { range: { fromBar: 1, toBar: 1 } })
    ).advanceToBeat(4.8);

    await pressButton('Pause');

    expect(screen.getByText('Paused at bar 2')).toBeOnTheScreen();
  });

  test('Finish opens the summary of a partial session', async () => {
    const app = await renderPractice(SHORT_SCORE);
    await (await startPerformance(app.audio, SHORT_SCORE)).advanceToBeat(2);
    await pressButton('Pause');

    await pressButton('Finish');

    expect(app.getPathname()).toMatch(/^\/summary\//);
  });
});

describe('without the microphone', () => {
  test('the permission card opens the system settings', async () => {
    await renderWithHardware({ permission: 'denied' });

    await pressButton('Open Settings');

    expect(Linking.openSettings).toHaveBeenCalled();
  });

  test('the permission card goes once the microphone is allowed in the settings', async () => {
    const { audio } = await renderWithHardware({ permission: 'denied' });

    await appState.setStatus('background');
    audio.hardware.permission = 'granted';
    await appState.setStatus('active');

    expect(screen.queryByText('The microphone is off')).toBeNull();
  });

  describe('reading', () => {
    async function readToEnd() {
      const app = await renderWithHardware({ permission: 'denied' });
      await pressButton('Read silently');
      await pressButton('Play');
      await advanceTime(5000);
      return app;
    }

    test('reaches the end', async () => {
      await readToEnd();

      expect(screen.getByText('You reached the end')).toBeOnTheScreen();
    });

    test('makes no sound', async () => {
      expect((await readToEnd()).audio.sounds).toEqual([]);
    });

    test('saves no session', async () => {
      expect(await listSessions(await readToEnd())).toEqual([]);
    });
  });

  test('silent reading uses no audio hardware, so it works during a call', async () => {
    const { audio } = await renderWithHardware({ isBusy: true });
    await pressButton('Play');
    await pressButton('Read silently');

    await pressButton('Play');
    await advanceTime(3000);

    expect(screen.getByText('Bar 2 of 3')).toBeOnTheScreen();
    expect(audio.getActiveMode()).toBeNull();
  });

  test('a busy microphone can be tried again', async () => {
    const { audio } = await renderWithHardware({ isBusy: true });
    await pressButton('Play');

    audio.hardware.isBusy = false;
    await pressButton('Try again');

    expect(audio.getActiveMode()).toBe('duplex');
  });
});

describe('opening', () => {
  test('an unknown score says so', async () => {
    await renderApp('/practice/idea-deleted');

    expect(screen.getByText('This piece isn’t here')).toBeOnTheScreen();
  });

  test('a link to a Pro piece opens the paywall', async () => {
    const app = await renderApp('/practice/faure-elegie');

    expect(app.getPathname()).toBe('/paywall');
  });

  test('malformed query parameters are ignored', async () => {
    await renderPractice(SHORT_SCORE, { query: '?fromBar=x&tempo=1e9' });

    expect(screen.getByText('Bar 1 of 3')).toBeOnTheScreen();
  });
});
