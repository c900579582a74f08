export interface SlidingWindow {
  /** Calls `onWindow` for each window that `samples` completes. The window's memory is reused. */
  pushSamples(samples: Float32Array, onWindow: (window: Float32Array) => void): void;
}

/** Cuts a stream into windows of `windowSize` samples whose starts are `hopSize` apart. */
export function createSlidingWindow(windowSize: number, hopSize: number): SlidingWindow {
  const window = new Float32Array(windowSize);
  let filledCount = 0;

  return {
    pushSamples(samples, onWindow) {
      let offset = 0;
      while (offset < samples.length) {
        const chunk = samples.subarray(offset, offset + windowSize - filledCount);
        window.set(chunk, filledCount);
        filledCount += chunk.length;
        offset += chunk.length;
        if (filledCount === windowSize) {
          onWindow(window);
          window.set(window.subarray(hopSize));
          filledCount -= hopSize;
        }
      }
    },
  };
}
