import type { Verdict } from '@/utils/assessment/types';

import type { ColorName } from '../ui/theme';

interface VerdictStyle {
  color: ColorName;
  /** A stroked shape around the origin, in staff units, so that colour is not the only cue. */
  shapePath: string;
  label: string;
}

const TICK = 'M-3.5 0.5L-1 3L3.5 -3';
const ARROW_UP = 'M0 5V-5M-4 -1L0 -5L4 -1';
const ARROW_DOWN = 'M0 -5V5M-4 1L0 5L4 1';
const ARROW_LEFT = 'M5 0H-5M-1 -4L-5 0L-1 4';
const ARROW_RIGHT = 'M-5 0H5M1 -4L5 0L1 4';
const CROSS = 'M-3.5 -3.5L3.5 3.5M3.5 -3.5L-3.5 3.5';
const QUESTION_MARK = 'M-2.8 -2.6C-2.6 -6 2.8 -6 2.8 -2.6C2.8 -0.6 0 -0.6 0 1.6M0 4.8V5';

export const VERDICT_STYLES: Readonly<Record<Verdict, VerdictStyle>> = {
  inTune: { color: 'inTune', shapePath: TICK, label: 'in tune' },
  sharp: { color: 'offPitch', shapePath: ARROW_UP, label: 'too high' },
  flat: { color: 'offPitch', shapePath: ARROW_DOWN, label: 'too low' },
  early: { color: 'offPitch', shapePath: ARROW_LEFT, label: 'early' },
  late: { color: 'offPitch', shapePath: ARROW_RIGHT, label: 'late' },
  missed: { color: 'offPitch', shapePath: CROSS, label: 'missed' },
  unsure: { color: 'unsure', shapePath: QUESTION_MARK, label: 'unclear' },
};
