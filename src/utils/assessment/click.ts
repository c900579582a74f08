/**
 * The metronome click is a Hann-windowed sine. Its frequency is far above the band that pitch and
 * onset detection analyse, and below the Nyquist frequency of 16 kHz capture.
 */
export const CLICK_FREQUENCY_HZ = 5400;

/** Long enough to confine the click's energy to ±70 Hz. */
export const CLICK_DURATION_SEC = 0.03;
