import { listTunerReadings } from '../support/tunerReadings';
import { readWav } from '../support/wav';

export function analyzeFile(filePath: string): object {
  return { readings: listTunerReadings(readWav(filePath)) };
}
