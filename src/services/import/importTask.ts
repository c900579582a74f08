import type { CooperativeTask } from '@/utils/arrangement/types';
import { yieldToEventLoop } from '@/utils/async/yieldToEventLoop';

/**
 * Longest run of parsing between two turns of the event loop. A React Native timer can wait a
 * whole 16 ms frame, so a shorter slice would spend much of the import idle.
 */
const TIME_SLICE_MS = 50;

export interface ImportTaskOptions {
  signal?: Pick<AbortSignal, 'aborted'>;
  /** Receives the completed fraction, in [0, 1]. */
  onProgress?: (fraction: number) => void;
}

export function createImportTask({ signal, onProgress }: ImportTaskOptions = {}): CooperativeTask {
  let sliceStartMs = Date.now();
  return {
    shouldYield: () => Date.now() - sliceStartMs >= TIME_SLICE_MS,
    async yieldProgress(fraction) {
      onProgress?.(fraction);
      await yieldToEventLoop();
      if (signal?.aborted) {
        throw new Error('import was aborted by its signal');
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
