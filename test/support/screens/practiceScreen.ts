import type { Repositories } from '@/services/storage/repositories';
import { addFingeringAndBowing } from '@/utils/fingering/addFingeringAndBowing';
import { listBars } from '@/utils/music/bars';
import type { Score } from '@/utils/music/types';
import { getFullRange, selectPassage } from '@/utils/practice/barRange';
import { createTimeline } from '@/utils/practice/timeline';
import type { BarRange } from '@/utils/practice/types';
import { getBeatTimeSec } from '@/utils/synthesis/melody';

import {
  type PerformanceOptions,
  synthesizePerformance,
} from '../../../dev/audio/synthesizePerformance';
import type { FakeAudio } from '../fakes/fakeAudio';
import { createTestScore } from '../music/scores';
import { saveAsIdea } from '../records/summary';
import { layOutNotation } from './notation';
import { advanceTime, pressButton, renderApp } from './renderApp';

/** Long enough for the stream to start and schedule its first click. */
const STREAM_START_MS = 200;
/** Covers the device latency and the assessment of the last note. */
const ASSESSMENT_DELAY_MS = 800;

type RenderOptions = NonNullable<Parameters<typeof renderApp>[1]> & { query?: string };

/** Three bars of one second each. */
export const SHORT_SCORE = createTestScore('D3 E3 F#3 G3 A3 D3', {
  id: 'idea-1',
  kind: 'idea',
  timeSig: '2/4',
  tempo: 120,
});

export async function listSessions({ repositories }: { repositories: Repositories }) {
  return (await repositories.sessions.listSessions({ limit: 10 })).sessions;
}

export async function selectMode(name: RegExp) {
  await pressButton('Practice options');
  await pressButton(name, 'radio');
  await pressButton('Dismiss');
}

/** Stores `score` as an idea and opens it in Practice. */
export async function renderPractice(score: Score, { query = '', ...options }: RenderOptions = {}) {
  const app = await renderApp(`/practice/${score.id}${query}`, {
    ...options,
    seedStorage: (repositories) => saveAsIdea(repositories, addFingeringAndBowing(score)),
  });
  layOutNotation();
  await advanceTime(0);
  return app;
}

/**
 * Presses Play or Resume and has a cellist come in after the count-in that they hear. The
 * performance happens as the returned functions advance the timers.
 */
export async function startPerformance(
  audio: FakeAudio,
  score: Score,
  { range, getDeviation }: Pick<PerformanceOptions, 'getDeviation'> & { range?: BarRange } = {},
) {
  const earlierSoundCount = audio.sounds.length;
  await pressButton(/^(Play|Resume)$/);
  await advanceTime(STREAM_START_MS);

  const bars = listBars(score);
  const passage = selectPassage({ score, bars }, range ?? getFullRange(bars));
  const startTimeSec =
    audio.sounds[earlierSoundCount].startTimeSec + (audio.hardware.clickLatencyMs ?? 0) / 1000;
  const timeline = createTimeline(passage, { ...score, startTimeSec, hasCountIn: true });
  const getDelaySec = (timeSec: number) => timeSec - performance.now() / 1000;
  const firstBeatTimeSec = getDelaySec(getBeatTimeSec(timeline, 0));
  const { sampleRateHz } = audio.hardware;
  audio.playInput(
    synthesizePerformance(
      { ...score, notes: [...passage.notes] },
      { firstBeatTimeSec, sampleRateHz, getDeviation },
    ),
  );

  return {
    advanceToBeat: (beat: number) =>
      advanceTime(1000 * getDelaySec(getBeatTimeSec(timeline, beat))),
    advanceToEnd: () => advanceTime(1000 * getDelaySec(timeline.endTimeSec) + ASSESSMENT_DELAY_MS),
  };
}
