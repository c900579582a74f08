export const DEFAULT_CONFIDENCE_THRESHOLD = 0.8;

/** Range of the microphone sensitivity setting. */
export const MIN_CONFIDENCE_THRESHOLD = 0.6;
export const MAX_CONFIDENCE_THRESHOLD = 0.95;

/** A frame below this level is unsure, whatever its confidence. */
export const MIN_LEVEL_DBFS = -50;
