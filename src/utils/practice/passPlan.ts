import { createMelodySounds } from '../synthesis/melody';
import { PLAYBACK_DELAY_SEC } from '../synthesis/tone';
import type { ClickSound, Sound } from '../synthesis/types';
import { type Passage, selectPassage } from './barRange';
import { createTimeline, type Timeline } from './timeline';
import type { BarRange, RunSettings } from './types';

/** Time to bring the bow to the string before the count-in. */
const PREPARATION_SEC = 0.8;

/** What one pass through a range of bars plays and expects. */
export interface PassPlan {
  passage: Passage;
  /** Null in wait mode, where the player sets the pace. */
  timeline: Timeline | null;
  sounds: readonly Sound[];
}

/** `timeSec` is the current time on the audio stream's clock. */
export function planPass(settings: RunSettings, range: BarRange, timeSec: number): PassPlan {
  const { activity, score, tempo, tuning } = settings;
  const passage = selectPassage(settings, range);
  if (activity === 'wait') {
    return { passage, timeline: null, sounds: [] };
  }
  const isListening = activity === 'listen';
  const timeline = createTimeline(passage, {
    tempo,
    beatUnit: score.beatUnit,
    startTimeSec: timeSec + (isListening ? PLAYBACK_DELAY_SEC : PREPARATION_SEC),
    hasCountIn: !isListening,
  });
  const sounds = isListening
    ? createMelodySounds(passage.notes, timeline, tuning.a4Hz)
    : listClicks(timeline, settings);
  return { passage, timeline, sounds };
}

/** An assessed count-in always sounds, because its clicks measure the latency. */
function listClicks({ beats }: Timeline, { activity, hasClicks }: RunSettings): ClickSound[] {
  return beats
    .filter(({ isCountIn }) => hasClicks || (isCountIn && activity === 'metronome'))
    .map(({ timeSec, number }) => ({
      kind: 'click',
      startTimeSec: timeSec,
      isAccented: number === 1,
    }));
}
