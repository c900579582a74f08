import type { SourcePart } from '@/utils/arrangement/types';
import type { CooperativeTask } from '@/utils/async/cooperativeTask';

export interface PartSummary {
  /** As written in the file; may be empty. */
  name: string;
  /** General MIDI program in [0, 127]. */
  program: number | null;
  /** Pitched notes. For MusicXML an upper bound, since it counts tied, grace and cue notes. */
  pitchCount: number;
}

/** An opened file. A part is parsed only when it is read. */
export interface ScoreFile {
  /** Empty when the file has none. */
  title: string;
  /** Empty when the file has none. */
  composer: string;
  parts: PartSummary[];
  readPart(partIndex: number, task: CooperativeTask): Promise<SourcePart>;
}
