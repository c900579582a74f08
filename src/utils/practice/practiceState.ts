import { clampValue } from '../math/statistics';
import { listBars } from '../music/bars';
import { MAX_TEMPO_BPM, MIN_TEMPO_BPM } from '../music/limits';
import type { Score } from '../music/types';
import {
  clampBarNumber,
  clampBarRange,
  getActiveRange,
  getFullRange,
  getNoteBarNumber,
} from './barRange';
import { addPass, type PracticeAttempt } from './practiceAttempt';
import type {
  RunActivity,
  BarRange,
  BarredScore,
  MicrophoneProblem,
  PassResult,
  PracticeMode,
} from './types';

export interface PracticeState extends BarredScore {
  mode: PracticeMode;
  tempo: number;
  hasClicks: boolean;
  /** Where the player chose to begin. */
  originBar: number;
  /** Where the next run begins: `originBar`, or the bar of the last pause. */
  startBar: number;
  loopRange: BarRange | null;
  /** Null between runs. */
  activity: RunActivity | null;
  attempt: PracticeAttempt | null;
  /** True once the end was reached, or the player chose to finish. */
  isFinished: boolean;
  problem: MicrophoneProblem | null;
  /** True from a failure to start Listen, as during a call, until the next run. */
  isOutputBusy: boolean;
}

export type PracticeAction =
  | { type: 'modeSelected'; mode: PracticeMode }
  | { type: 'tempoChanged'; tempo: number }
  | { type: 'clicksChanged'; hasClicks: boolean }
  | { type: 'barSelected'; barNumber: number }
  | { type: 'loopChanged'; loopRange: BarRange | null }
  | { type: 'restarted' }
  | { type: 'playingStarted' }
  | { type: 'listeningStarted' }
  | { type: 'passEnded'; result: PassResult; attemptId: string; startedAt: Date }
  | { type: 'runStopped'; problem?: MicrophoneProblem | null }
  | { type: 'finishRequested' }
  | { type: 'permissionChecked'; isGranted: boolean };

type PassEndedAction = Extract<PracticeAction, { type: 'passEnded' }>;

export interface PracticeOptions extends Partial<BarRange> {
  tempo?: number;
}

export function createPracticeState(score: Score, options: PracticeOptions = {}): PracticeState {
  const bars = listBars(score);
  const { fromBar, toBar = Infinity, tempo = score.tempo } = options;
  const loopRange = fromBar === undefined ? null : clampBarRange({ fromBar, toBar }, bars);
  const startBar = getActiveRange({ bars, loopRange }).fromBar;
  return {
    score,
    bars,
    mode: 'metronome',
    tempo: clampTempo(tempo),
    hasClicks: true,
    originBar: startBar,
    startBar,
    loopRange,
    activity: null,
    attempt: null,
    isFinished: false,
    problem: null,
    isOutputBusy: false,
  };
}

export function reducePracticeState(state: PracticeState, action: PracticeAction): PracticeState {
  switch (action.type) {
    case 'modeSelected':
      return selectMode(state, action.mode);
    case 'tempoChanged':
      return { ...state, tempo: clampTempo(action.tempo) };
    case 'clicksChanged':
      return { ...state, hasClicks: action.hasClicks };
    case 'barSelected':
      return selectBar(state, action.barNumber);
    case 'loopChanged':
      return restartRange({
        ...state,
        loopRange: action.loopRange && clampBarRange(action.loopRange, state.bars),
      });
    case 'restarted':
      return restartRange(state);
    case 'playingStarted':
      return {
        ...(state.isFinished ? restartRange(state) : state),
        activity: state.mode,
        problem: null,
        isOutputBusy: false,
      };
    case 'listeningStarted':
      return { ...clearInterruption(state), activity: 'listen', isOutputBusy: false };
    case 'passEnded':
      return endPass(state, action);
    case 'runStopped':
      return stopRun(state, action.problem);
    case 'finishRequested':
      return { ...state, isFinished: true };
    case 'permissionChecked':
      return applyPermission(state, action.isGranted);
  }
}

function clampTempo(tempo: number): number {
  return clampValue(Math.round(tempo), MIN_TEMPO_BPM, MAX_TEMPO_BPM);
}

function clearInterruption(state: PracticeState): PracticeState {
  return state.problem === 'interrupted' ? { ...state, problem: null } : state;
}

/** The next pass starts a new practice session; the current one was saved after its last pass. */
function closeAttempt(state: PracticeState, startBar: number): PracticeState {
  return {
    ...clearInterruption(state),
    attempt: null,
    isFinished: false,
    originBar: startBar,
    startBar,
  };
}

function restartRange(state: PracticeState): PracticeState {
  return closeAttempt(state, getActiveRange(state).fromBar);
}

function selectMode(state: PracticeState, mode: PracticeMode): PracticeState {
  const isReading = mode === 'reading';
  const nextState = mode === state.mode ? state : closeAttempt(state, state.startBar);
  return {
    ...nextState,
    mode,
    hasClicks: !isReading,
    problem: isReading ? null : nextState.problem,
  };
}

/** A bar outside the loop ends the loop. A stray touch during a run changes nothing. */
function selectBar(state: PracticeState, barNumber: number): PracticeState {
  const startBar = clampBarNumber(barNumber, getFullRange(state.bars));
  if (state.activity !== null || startBar === state.startBar) {
    return state;
  }
  const isInRange = clampBarNumber(startBar, getActiveRange(state)) === startBar;
  return { ...closeAttempt(state, startBar), loopRange: isInRange ? state.loopRange : null };
}

function endPass(state: PracticeState, action: PassEndedAction): PracticeState {
  const { result, attemptId, startedAt } = action;
  const { resumeNoteIndex } = result;
  return {
    ...state,
    attempt: addPass(state.attempt, result, { id: attemptId, startedAt, tempo: state.tempo }),
    isFinished: resumeNoteIndex === null && state.loopRange === null,
    startBar:
      resumeNoteIndex === null
        ? getActiveRange(state).fromBar
        : getNoteBarNumber(state, resumeNoteIndex),
  };
}

function stopRun(state: PracticeState, problem?: MicrophoneProblem | null): PracticeState {
  return state.activity === 'listen' && problem === 'busy'
    ? { ...state, activity: null, isOutputBusy: true }
    : { ...state, activity: null, problem: problem ?? state.problem };
}

function applyPermission(state: PracticeState, isGranted: boolean): PracticeState {
  if (isGranted || state.mode === 'reading') {
    return state.problem === 'denied' ? { ...state, problem: null } : state;
  }
  return { ...state, problem: 'denied' };
}

/** An interruption blocks nothing, and listening needs no microphone. */
export function getBlockingProblem({ problem, activity }: PracticeState): MicrophoneProblem | null {
  return problem === 'interrupted' || activity !== null ? null : problem;
}
