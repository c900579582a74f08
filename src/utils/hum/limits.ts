export const MAX_HUM_DURATION_SEC = 30;

/** Fewer notes are not offered as a melody. */
export const MIN_HUM_NOTE_COUNT = 3;
