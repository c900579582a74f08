import { type Bar, getBarDurationBeats, getEndBeat, getSecondsPerQuarter } from '../music/bars';
import { BEAT_EPSILON } from '../music/limits';
import { getBeatTimeSec, type MelodyTiming } from '../synthesis/melody';
import type { Passage } from './barRange';

/** One click gives no tempo, so a bar that is counted in one is counted twice. */
const MIN_COUNT_IN_BEATS = 2;

export interface MetronomeBeat {
  timeSec: number;
  /** A count-in has the number of the bar that it leads into. */
  barNumber: number;
  /** 1 on the downbeat. */
  number: number;
  beatsPerBar: number;
  isCountIn: boolean;
}

/** A passage laid out on the audio stream's clock. */
export interface Timeline extends MelodyTiming {
  beats: readonly MetronomeBeat[];
  endTimeSec: number;
}

export interface TimelineOptions {
  tempo: number;
  beatUnit: number;
  /** When the count-in begins, or the passage itself if there is none. */
  startTimeSec: number;
  hasCountIn: boolean;
}

/** A metronome beat at its position in the score, in quarter notes. */
type ScoreBeat = Omit<MetronomeBeat, 'timeSec' | 'isCountIn'> & { startBeat: number };

export function createTimeline({ bars, notes }: Passage, options: TimelineOptions): Timeline {
  const { tempo, beatUnit, startTimeSec, hasCountIn } = options;
  const firstBeat = bars[0].startBeat;
  const paddedBars = bars.map(padPickupBar);
  const countedBars = [...listCountInBars(paddedBars[0], beatUnit), ...paddedBars];
  const originBeat = hasCountIn ? countedBars[0].startBeat : firstBeat;
  const secondsPerQuarter = getSecondsPerQuarter(tempo, beatUnit);
  const firstBeatTimeSec = startTimeSec + (firstBeat - originBeat) * secondsPerQuarter;
  const timing = { secondsPerQuarter, firstBeat, firstBeatTimeSec };

  const endBeat = getEndBeat(notes[notes.length - 1] ?? bars[bars.length - 1]);
  const beats = countedBars
    .flatMap((bar) => listScoreBeats(bar, beatUnit))
    .filter(({ startBeat }) => !isBefore(startBeat, originBeat) && isBefore(startBeat, endBeat))
    .map(({ startBeat, ...beat }) => ({
      ...beat,
      timeSec: getBeatTimeSec(timing, startBeat),
      isCountIn: isBefore(startBeat, firstBeat),
    }));

  return { ...timing, beats, endTimeSec: getBeatTimeSec(timing, endBeat) };
}

function isBefore(beat: number, otherBeat: number): boolean {
  return beat < otherBeat - BEAT_EPSILON;
}

/** A pickup is the end of a full bar, whose earlier beats join the count-in. */
function padPickupBar(bar: Bar): Bar {
  const durationBeats = getBarDurationBeats(bar.timeSig);
  return bar.number === 0
    ? { ...bar, durationBeats, startBeat: getEndBeat(bar) - durationBeats }
    : bar;
}

function listCountInBars(firstBar: Bar, beatUnit: number): Bar[] {
  const durationBeats = getBarDurationBeats(firstBar.timeSig);
  const barCount = Math.ceil(MIN_COUNT_IN_BEATS / countBeats(durationBeats, beatUnit));
  return Array.from({ length: barCount }, (_, barIndex) => ({
    ...firstBar,
    durationBeats,
    startBeat: firstBar.startBeat - (barCount - barIndex) * durationBeats,
  }));
}

function listScoreBeats(bar: Bar, beatUnit: number): ScoreBeat[] {
  const beatsPerBar = countBeats(bar.durationBeats, beatUnit);
  return Array.from({ length: beatsPerBar }, (_, beatIndex) => ({
    startBeat: bar.startBeat + beatIndex * beatUnit,
    barNumber: bar.number,
    number: beatIndex + 1,
    beatsPerBar,
  }));
}

function countBeats(durationBeats: number, beatUnit: number): number {
  return Math.ceil(durationBeats / beatUnit - BEAT_EPSILON);
}
