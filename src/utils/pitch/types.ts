/** The analysis of one window of microphone input. It holds no samples. */
export interface PitchFrame {
  /** Centre of the window, derived from the count of samples since capture started. */
  timeSec: number;
  /** Null when `confidence` is below the threshold or `levelDbfs` is below the minimum. */
  hz: number | null;
  /** In [0, 1]. */
  confidence: number;
  /** RMS level of the window below about 2.3 kHz, which leaves out the metronome click. */
  levelDbfs: number;
  /** Share of the tonal sound that belongs to `hz`: near 1 for a lone note, 0 when `hz` is null. */
  purity: number;
  /** Share of the tonal sound that only a second note, such as a neighbouring string, explains. */
  secondNoteFraction: number;
}

export interface PitchTrackerOptions {
  sampleRateHz: number;
  confidenceThreshold?: number;
}

export interface PitchTracker {
  /** Consumes a buffer of any length and returns the frames that it completes. */
  pushSamples(samples: Float32Array): PitchFrame[];
}
