/** The analysis of one window of microphone input. It holds no samples. */
export interface PitchFrame {
  /** Centre of the window, derived from the count of samples since capture started. */
  timeSec: number;
  /** Null when `confidence` is below the threshold or `levelDbfs` is below the minimum. */
  hz: number | null;
  /** In [0, 1]. */
  confidence: number;
  /** RMS level of the window. */
  levelDbfs: number;
}

export interface PitchTrackerOptions {
  sampleRateHz: number;
  confidenceThreshold?: number;
}

export interface PitchTracker {
  /** Consumes a buffer of any length and returns the frames that it completes. */
  pushSamples(samples: Float32Array): PitchFrame[];
}
