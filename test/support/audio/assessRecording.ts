import type { Assessment } from '@/utils/assessment/assessor';
import {
  createPracticeAssessor,
  type PracticeAssessorOptions,
} from '@/utils/assessment/practiceAssessor';

import { splitSignal } from './signals';

const MICROPHONE_BUFFER_SIZE = 2048;

/** Streams a recording through the assessor, then silence until every note has a result. */
export function assessRecording(
  samples: Float32Array,
  options: PracticeAssessorOptions,
  bufferSize = MICROPHONE_BUFFER_SIZE,
): Assessment {
  const assessor = createPracticeAssessor(options);
  const silence = new Float32Array(bufferSize);
  let isComplete = false;
  for (const buffer of splitSignal(samples, bufferSize)) {
    isComplete = assessor.pushSamples(buffer).isComplete;
  }
  while (!isComplete) {
    isComplete = assessor.pushSamples(silence).isComplete;
  }
  return assessor.getAssessment();
}
