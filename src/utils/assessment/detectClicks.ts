import { createSlidingWindow } from '../pitch/slidingWindow';
import { CLICK_DURATION_SEC, CLICK_FREQUENCY_HZ } from './click';

const BLOCK_DURATION_SEC = 0.005;
/** Blocks from the start of a click to its peak. */
const RISE_BLOCK_COUNT = Math.round(CLICK_DURATION_SEC / 2 / BLOCK_DURATION_SEC);
/** Blocks before a click that give the background level. */
const BACKGROUND_BLOCK_COUNT = 4;
/** Room reflections can delay the peak by this many blocks. */
const REFLECTION_BLOCK_COUNT = 3;
/** A click exceeds the background in its band by 10 dB. */
const MIN_POWER_RATIO = 10;
/** Share of a block's high-frequency power at the click frequency. White noise has about 0.005. */
const MIN_PURITY = 0.2;

interface Block {
  clickPower: number;
  totalPower: number;
}

export interface ClickDetector {
  /** Consumes a buffer of any length and returns the start times of the clicks in it, in seconds. */
  detectClicks(samples: Float32Array): number[];
}

export function createClickDetector(sampleRateHz: number): ClickDetector {
  const blockSize = Math.round(BLOCK_DURATION_SEC * sampleRateHz);
  const windows = createSlidingWindow(blockSize, blockSize);
  const coefficient = 2 * Math.cos((2 * Math.PI * CLICK_FREQUENCY_HZ) / sampleRateHz);
  const recentBlocks = new Array<Block>(
    BACKGROUND_BLOCK_COUNT + REFLECTION_BLOCK_COUNT + 2 * RISE_BLOCK_COUNT + 1,
  ).fill({ clickPower: 0, totalPower: 0 });
  let blockCount = 0;

  return {
    detectClicks(samples) {
      const clickTimesSec: number[] = [];
      windows.pushSamples(samples, (window) => {
        blockCount += 1;
        recentBlocks.shift();
        recentBlocks.push(measureBlock(window, coefficient));
        if (containsClickPeak(recentBlocks)) {
          const peakTimeSec = ((blockCount - RISE_BLOCK_COUNT - 0.5) * blockSize) / sampleRateHz;
          clickTimesSec.push(peakTimeSec - CLICK_DURATION_SEC / 2);
        }
      });
      return clickTimesSec;
    },
  };
}

/** Goertzel's algorithm on the first difference, which suppresses the cello and room rumble. */
function measureBlock(samples: Float32Array, coefficient: number): Block {
  const sampleCount = samples.length;
  let state = 0;
  let previousState = 0;
  let squareSum = 0;
  for (let index = 1; index < sampleCount; index += 1) {
    const difference = samples[index] - samples[index - 1];
    const nextState = difference + coefficient * state - previousState;
    previousState = state;
    state = nextState;
    squareSum += difference * difference;
  }
  const squaredMagnitude = state ** 2 + previousState ** 2 - coefficient * state * previousState;
  return {
    clickPower: (2 * squaredMagnitude) / sampleCount ** 2,
    totalPower: squareSum / sampleCount,
  };
}

function containsClickPeak(blocks: readonly Block[]): boolean {
  const peak = blocks[blocks.length - 1 - RISE_BLOCK_COUNT];
  return (
    peak.clickPower > MIN_PURITY * peak.totalPower &&
    blocks.every(({ clickPower }) => clickPower <= peak.clickPower) &&
    blocks
      .slice(0, BACKGROUND_BLOCK_COUNT)
      .every(({ clickPower }) => clickPower * MIN_POWER_RATIO < peak.clickPower)
  );
}
