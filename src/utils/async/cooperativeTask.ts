import { yieldToEventLoop } from './yieldToEventLoop';

/** Lets long work share the JavaScript thread with the screen. */
export interface CooperativeTask {
  /** True once the current time slice is used up. */
  shouldYield(): boolean;
  /** Reports `fraction` and lets the event loop run. Rejects when the task was cancelled. */
  yieldProgress(fraction: number): Promise<void>;
}

/**
 * Longest run of work between two turns of the event loop. A React Native timer can wait a whole
 * 16 ms frame, so a shorter slice would leave the task idle for much of its time.
 */
const TIME_SLICE_MS = 50;

export interface CooperativeTaskOptions {
  signal?: Pick<AbortSignal, 'aborted'>;
  /** Receives the completed fraction, in [0, 1]. */
  onProgress?: (fraction: number) => void;
}

export function createCooperativeTask({
  signal,
  onProgress,
}: CooperativeTaskOptions = {}): CooperativeTask {
  let sliceStartMs = Date.now();
  return {
    shouldYield: () => Date.now() - sliceStartMs >= TIME_SLICE_MS,
    async yieldProgress(fraction) {
      onProgress?.(fraction);
      await yieldToEventLoop();
      if (signal?.aborted) {
        throw new Error('The task was aborted by its signal');
      }
      sliceStartMs = Date.now();
    },
  };
}

/** Returns a task whose progress in [0, 1] maps to [startFraction, endFraction] of `task`. */
export function createSubtask(
  task: CooperativeTask,
  startFraction: number,
  endFraction: number,
): CooperativeTask {
  return {
    shouldYield: task.shouldYield,
    yieldProgress: (fraction) =>
      task.yieldProgress(startFraction + fraction * (endFraction - startFraction)),
  };
}
