import { CLICK_DURATION_SEC, CLICK_FREQUENCY_HZ } from '../assessment/click';

/** An accent differs in gain only, because the analysis excludes just one frequency. */
const ACCENTED_GAIN = 0.9;
const UNACCENTED_GAIN = 0.5;

/** Renders a Hann-windowed sine. */
export function renderClick(isAccented: boolean, sampleRateHz: number): Float32Array<ArrayBuffer> {
  const gain = isAccented ? ACCENTED_GAIN : UNACCENTED_GAIN;
  const length = Math.round(CLICK_DURATION_SEC * sampleRateHz);
  return Float32Array.from({ length }, (_, index) => {
    const envelope = Math.sin((Math.PI * index) / length) ** 2;
    return gain * envelope * Math.sin((2 * Math.PI * CLICK_FREQUENCY_HZ * index) / sampleRateHz);
  });
}
