import type { MicrophoneProblem } from '@/utils/practice/types';

import type { StreamStopReason } from './types';

const PROBLEMS: Readonly<Record<StreamStopReason, MicrophoneProblem | null>> = {
  denied: 'denied',
  busy: 'busy',
  interrupted: 'interrupted',
  routeChanged: 'interrupted',
  stalled: 'interrupted',
  backgrounded: null,
  replaced: null,
};

/** Returns what to tell the player, or null when their own action stopped the stream. */
export function getMicrophoneProblem(reason: StreamStopReason): MicrophoneProblem | null {
  return PROBLEMS[reason];
}
