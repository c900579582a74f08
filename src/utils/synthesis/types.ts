export type Timbre = 'cello' | 'reference';

export interface ClickSound {
  kind: 'click';
  startTimeSec: number;
  /** True on the first beat of a bar. */
  isAccented: boolean;
}

export interface ToneSound {
  kind: 'tone';
  timbre: Timbre;
  hz: number;
  startTimeSec: number;
  durationSec: number;
}

export type Sound = ClickSound | ToneSound;
