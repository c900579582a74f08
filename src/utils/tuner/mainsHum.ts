import { computeCents } from '../music/tuning';

/** The first four harmonics of the 50 Hz and 60 Hz grids. */
const HUM_FREQUENCIES_HZ = [50, 60, 100, 120, 150, 180, 200, 240];
/** A grid holds its frequency within about 0.3%. */
const HUM_TOLERANCE_CENTS = 6;

export function couldBeMainsHum(hz: number): boolean {
  return HUM_FREQUENCIES_HZ.some(
    (humHz) => Math.abs(computeCents(hz, humHz)) <= HUM_TOLERANCE_CENTS,
  );
}
